package chat_test

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
)

func TestListMessages_ReturnsRequestedWindow(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	team.appendNumberedMessages(conversationID, team.mei, 20)
	for _, testCase := range []struct {
		query              string
		first, last        int
		hasOlder, hasNewer bool
	}{
		{"limit=5", 16, 20, true, false},
		{"limit=20", 1, 20, false, false},
		{"limit=5&beforeSequenceNumber=16", 11, 15, true, true},
		{"limit=5&beforeSequenceNumber=3", 1, 2, false, true},
		{"limit=5&afterSequenceNumber=10", 11, 15, true, true},
		{"limit=5&afterSequenceNumber=15", 16, 20, true, false},
		{"limit=5&aroundSequenceNumber=10", 8, 12, true, true},
	} {
		t.Run(testCase.query, func(t *testing.T) {
			page := team.ben.getPage(conversationID, testCase.query)

			require.Equal(t, listNumberedBodies(testCase.first, testCase.last), listBodies(page.Messages))
			require.Equal(t, testCase.hasOlder, page.HasOlder)
			require.Equal(t, testCase.hasNewer, page.HasNewer)
		})
	}
}

func TestListMessages_RefusesTwoPositions(t *testing.T) {
	team := startTeam(t)
	path := buildConversationPath(team.ben.openDirect(team.mei), "/messages?beforeSequenceNumber=9&afterSequenceNumber=1")

	team.ben.get(path).RequireError(t, http.StatusBadRequest, "invalid_request")
}

func TestListMessages_PagesBackThroughEqualTimestampsOnceEach(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	team.appendNumberedMessages(conversationID, team.mei, 250)
	team.mei.sendText(conversationID, "Message 251")

	page := team.ben.getPage(conversationID, "")
	bodies := listBodies(page.Messages)
	for page.HasOlder {
		page = team.ben.getPage(conversationID, fmt.Sprintf("beforeSequenceNumber=%d", page.Messages[0].SequenceNumber))
		bodies = append(listBodies(page.Messages), bodies...)
	}

	require.Equal(t, listNumberedBodies(1, 251), bodies)
}

func TestListChanges_ReturnsEditsDeletionsAndNewMessages(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	edited, deleted := team.mei.sendText(conversationID, "At 9"), team.mei.sendText(conversationID, "Wrong chat")
	cursor := team.mei.sendText(conversationID, "Unchanged").Revision
	team.mei.editMessage(edited.ID, "At 10").RequireStatus(t, http.StatusOK)
	team.mei.deleteMessage(deleted.ID)
	last := team.mei.sendText(conversationID, "See you")

	changes := team.ben.getChanges(conversationID, cursor)

	require.Equal(t, []string{"At 10", "", "See you"}, listBodies(changes.Messages))
	require.NotNil(t, changes.Messages[1].DeletedAt)
	require.Equal(t, last.Revision, changes.ThroughRevision)
}

func TestListChanges_ConvergesWhileMessagesAreSentAndEdited(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	const writerCount, messagesPerWriter = 4, 20
	var writers errgroup.Group
	for range writerCount {
		writers.Go(func() error { return sendAndEdit(t.Context(), team, conversationID, messagesPerWriter) })
	}

	messagesByID := map[uuid.UUID]apitypes.Message{}
	var cursor int64
	testutil.WaitUntil(t, "the cursor covers every send and edit", func() bool {
		changes := team.ben.getChanges(conversationID, cursor)
		for _, message := range changes.Messages {
			messagesByID[message.ID] = message
		}
		cursor = changes.ThroughRevision
		return cursor == 2*writerCount*messagesPerWriter
	})

	require.NoError(t, writers.Wait())
	require.ElementsMatch(t, team.ben.getPage(conversationID, "limit=200").Messages, slices.Collect(maps.Values(messagesByID)))
}

func sendAndEdit(ctx context.Context, team *team, conversationID uuid.UUID, messageCount int) error {
	for range messageCount {
		sent, err := team.Chat.SendMessage(ctx, team.mei.Actor, buildText(conversationID, "Draft"))
		if err != nil {
			return err
		}
		if _, err := team.Chat.EditMessage(ctx, team.mei.Actor, sent.ID, apitypes.EditMessageRequest{Body: "Final"}); err != nil {
			return err
		}
	}
	return nil
}

func TestListChanges_TruncatesAbove200Changes(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	team.appendNumberedMessages(conversationID, team.mei, 201)

	require.Len(t, team.ben.getChanges(conversationID, 1).Messages, 200)
	require.True(t, team.ben.getChanges(conversationID, 0).IsTruncated)
}

func TestListChanges_TruncatesForCursorAheadOfServer(t *testing.T) {
	team := startTeam(t)

	require.True(t, team.ben.getChanges(team.ben.openDirect(team.mei), 7).IsTruncated)
}
