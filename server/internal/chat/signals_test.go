package chat_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/testutil"
)

func TestTyping_ReachesOtherMembersOnly(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	benSocket, meiSocket := team.ben.connect(), team.mei.connect()

	benSocket.Send(t, chat.FrameTyping, apitypes.ConversationReference{ConversationID: conversationID})

	expected := apitypes.TypingEvent{ConversationID: conversationID, UserID: team.ben.ID}
	require.Equal(t, expected, testutil.Receive[apitypes.TypingEvent](t, meiSocket, chat.FrameTyping))
	require.Empty(t, benSocket.Drain(t, chat.FrameTyping))
}

func TestTyping_IgnoresNonMember(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	meiSocket, rosaSocket := team.mei.connect(), team.rosa.connect()

	rosaSocket.Send(t, chat.FrameTyping, apitypes.ConversationReference{ConversationID: conversationID})
	rosaSocket.Drain(t)

	require.Empty(t, meiSocket.Drain(t, chat.FrameTyping))
}

func TestRevisionCheck_RevealsMessageWhoseEventWasLost(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	socket := team.ben.connect()
	// The peer shares the database and not the event bus.
	sent, err := team.StartPeer(t).Chat.SendMessage(t.Context(), team.mei.Actor, buildText(conversationID, "Lost"))
	require.NoError(t, err)

	require.NoError(t, team.Hub.RunChecks(t.Context()))

	event := testutil.Receive[apitypes.ConversationRevisionsEvent](t, socket, chat.FrameConversationRevisions)
	require.Equal(t, []apitypes.ConversationRevision{{ConversationID: conversationID, Revision: sent.Revision}}, event.Revisions)
}

func TestRevisionCheck_OmitsIdleConversations(t *testing.T) {
	team := startTeam(t)
	team.mei.sendText(team.ben.openDirect(team.mei), "Old")
	socket := team.ben.connect()
	team.FakeClock.Advance(2 * time.Minute)

	require.NoError(t, team.Hub.RunChecks(t.Context()))

	require.Empty(t, socket.Drain(t, chat.FrameConversationRevisions))
}
