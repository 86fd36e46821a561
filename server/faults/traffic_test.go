//go:build faults

package faults_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
)

// traffic is every user of a deployment writing in one group.
type traffic struct {
	t          *testing.T
	deployment *deployment
	phones     []*phone
	totalCount int
}

// prepareTraffic queues totalCount messages of about bodyLength characters, spread over the phones.
func prepareTraffic(t *testing.T, d *deployment, totalCount, bodyLength int) *traffic {
	var group apitypes.CreateGroupConversationRequest
	for _, member := range d.accounts.Users[1:] {
		group.UserIDs = append(group.UserIDs, member.ID)
	}
	conversationID := testutil.Decode[apitypes.Conversation](t, d.newClient(0).Post(t, "/conversations/group", group), http.StatusCreated).ID
	load := &traffic{t: t, deployment: d, totalCount: totalCount}
	for index, token := range d.tokens {
		device := &phone{token: token, conversationID: conversationID}
		for offset := range d.nodes {
			device.addresses = append(device.addresses, d.nodes[(index+offset)%len(d.nodes)].Address)
		}
		load.phones = append(load.phones, device)
	}
	for index := range totalCount {
		device := load.phones[index%len(load.phones)]
		device.outbox = append(device.outbox, apitypes.SendMessageRequest{
			ConversationID: conversationID, ClientID: uuid.New(), Kind: apitypes.MessageKindText,
			Body: fmt.Sprintf("%06d %s", index, strings.Repeat("-", bodyLength)),
		})
	}
	return load
}

func (l *traffic) start() *traffic {
	var running sync.WaitGroup
	for _, device := range l.phones {
		running.Go(func() { device.run(l.t.Context()) })
	}
	l.t.Cleanup(running.Wait)
	return l
}

func (l *traffic) countAcknowledged() (count int) {
	for _, device := range l.phones {
		count += len(device.getState().acknowledged)
	}
	return count
}

// waitForAcknowledged fails only if the traffic makes no progress for testutil.Timeout.
func (l *traffic) waitForAcknowledged(expectedCount int) {
	for count := l.countAcknowledged(); count < expectedCount; count = l.countAcknowledged() {
		testutil.WaitUntil(l.t, fmt.Sprintf("more than %d messages are acknowledged", count), func() bool { return l.countAcknowledged() > count })
	}
}

// requireConvergence waits for the traffic to end. It checks that the server holds exactly the acknowledged
// messages, at their acknowledged positions and in each sender's order, and that every phone has that feed.
func (l *traffic) requireConvergence() {
	l.waitForAcknowledged(l.totalCount)
	reader := &phone{token: l.phones[0].token, conversationID: l.phones[0].conversationID}
	require.NoError(l.t, reader.catchUp(l.t.Context(), l.deployment.nodes[len(l.deployment.nodes)-1].Address))
	stored := summarizeMessages(reader.feed)
	texts := slices.DeleteFunc(slices.Clone(reader.feed), func(message apitypes.Message) bool { return message.Kind != apitypes.MessageKindText })
	require.Len(l.t, summarizeMessages(texts), l.totalCount)

	for index, device := range l.phones {
		testutil.WaitUntil(l.t, fmt.Sprintf("phone %d has caught up", index), func() bool { return len(device.getState().feed) >= len(stored) })
		state := device.getState()
		require.True(l.t, slices.Equal(stored, summarizeMessages(state.feed)), "feed of phone %d differs from the server's", index)
		previousSequenceNumber := int64(0)
		for _, message := range state.acknowledged {
			require.Greater(l.t, message.SequenceNumber, previousSequenceNumber)
			require.Equal(l.t, message.ID, reader.feed[message.SequenceNumber-1].ID)
			previousSequenceNumber = message.SequenceNumber
		}
	}
}

func summarizeMessages(messages []apitypes.Message) (summaries []string) {
	for _, message := range messages {
		summaries = append(summaries, fmt.Sprintf("%s %.6s", message.ID, message.Body))
	}
	return summaries
}
