package search_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/searchtext"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/contacttest"
)

const (
	danaNumber = contacttest.DanaNumber
	luisNumber = contacttest.LuisNumber
)

var danaNumberQueries = []string{"(202) 555-0143", "2025550143", "0143", "+1 202 555 0143", "202555"}

// fixture advances the clock before each message and call, so that their order is known.
type fixture struct {
	*contacttest.Fixture
	t *testing.T
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	return fixture{contacttest.CreateFixture(t), t}
}

func (f fixture) openDirectChat(user, other contacttest.User) uuid.UUID {
	conversation, err := f.Chat.OpenDirectConversation(f.t.Context(), user.Actor, other.ID)
	require.NoError(f.t, err)
	return conversation.ID
}

func (f fixture) createChannel(members ...contacttest.User) uuid.UUID {
	channelID := testutil.Decode[apitypes.Conversation](f.t, members[0].Post(f.t, "/channels", `{"title":"field-team"}`), http.StatusCreated).ID
	for _, member := range members[1:] {
		f.changeMembership(member, channelID, "join")
	}
	return channelID
}

// changeMembership takes "join" or "leave" as action.
func (f fixture) changeMembership(user contacttest.User, conversationID uuid.UUID, action string) {
	user.Post(f.t, "/conversations/"+conversationID.String()+"/"+action, nil).RequireStatus(f.t, http.StatusOK)
}

func (f fixture) sendMessage(user contacttest.User, request apitypes.SendMessageRequest) apitypes.Message {
	f.FakeClock.Advance(time.Second)
	request.ClientID = uuid.New()
	return testutil.Decode[apitypes.Message](f.t, user.Post(f.t, "/messages", request), http.StatusOK)
}

func (f fixture) sendText(user contacttest.User, conversationID uuid.UUID, body string) apitypes.Message {
	return f.sendMessage(user, apitypes.SendMessageRequest{ConversationID: conversationID, Kind: apitypes.MessageKindText, Body: body})
}

func (f fixture) receiveText(from, companyNumber, body string) {
	f.FakeClock.Advance(time.Second)
	require.NoError(f.t, f.Chat.ReceiveText(f.t.Context(), chat.InboundText{ID: uuid.New(), From: from, To: []string{companyNumber}, Body: body}))
}

func (f fixture) insertCall(user contacttest.User, remoteNumber, remoteName string) uuid.UUID {
	f.FakeClock.Advance(time.Second)
	callID := uuid.New()
	require.NoError(f.t, f.DB.Exec(`
		INSERT INTO calls (id, organization_id, user_id, extension_number, direction, state, remote_number, remote_name,
			started_at, duration_sec, is_conference, is_video)
		VALUES (?, ?, ?, '201', 'in', 'ended', ?, ?, ?, 60, false, false)`,
		callID, user.OrganizationID, user.ID, remoteNumber, remoteName, f.Clock.Now()).Error)
	return callID
}

// insertTranscript stores lines one second apart.
func (f fixture) insertTranscript(user contacttest.User, callID uuid.UUID, lines ...string) {
	require.NoError(f.t, f.DB.Exec(`
		INSERT INTO transcripts (id, organization_id, call_id, user_id, status, started_at) VALUES (?, ?, ?, ?, 'ready', now())`,
		callID, user.OrganizationID, callID, user.ID).Error)
	for index, line := range lines {
		require.NoError(f.t, f.DB.Exec(`
			INSERT INTO transcript_segments (transcript_id, speaker_number, start_ms, text, search_vector) VALUES (?, '', ?, ?, ?::tsvector)`,
			callID, index*1000, line, searchtext.BuildVector(line)).Error)
	}
}

func (f fixture) searchWith(user contacttest.User, parameters url.Values) apitypes.SearchResults {
	return testutil.Decode[apitypes.SearchResults](f.t, user.Get(f.t, "/search?"+parameters.Encode()), http.StatusOK)
}

func (f fixture) search(user contacttest.User, query string) apitypes.SearchResults {
	return f.searchWith(user, url.Values{"query": {query}})
}

func listBodies(results apitypes.SearchResults) []string {
	var bodies []string
	for _, message := range results.Messages.Items {
		bodies = append(bodies, message.Body)
	}
	return bodies
}

func listCallIDs(results apitypes.SearchResults) []uuid.UUID {
	var ids []uuid.UUID
	for _, match := range results.Calls.Items {
		ids = append(ids, match.Call.ID)
	}
	return ids
}
