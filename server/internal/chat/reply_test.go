package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/testutil"
)

func TestReply_QuotesTarget(t *testing.T) {
	team := startTeam(t)
	question := team.ben.sendText(team.ben.openDirect(team.mei), "Thursday?")

	reply := team.mei.send(buildReply(question, "Yes"))

	require.Equal(t, &apitypes.MessageQuote{
		ID: question.ID, SequenceNumber: question.SequenceNumber, SenderID: team.ben.ID.String(), Kind: question.Kind, Body: "Thursday?",
	}, reply.ReplyTo)
}

func TestReply_HidesQuoteFromMemberWhoCannotSeeTarget(t *testing.T) {
	team := startTeam(t)
	groupID := team.mei.createGroup(team.ben, team.rosa)
	team.ben.leave(groupID)
	hidden := team.mei.sendText(groupID, "While Ben was away")
	team.ben.join(groupID)
	benSocket, rosaSocket := team.ben.connect(), team.rosa.connect()

	reply := team.mei.send(buildReply(hidden, "As I said"))

	require.NotNil(t, testutil.Receive[apitypes.Message](t, rosaSocket, chat.FrameMessageNew).ReplyTo)
	require.Nil(t, testutil.Receive[apitypes.Message](t, benSocket, chat.FrameMessageNew).ReplyTo)
	require.Nil(t, team.ben.getMessage(reply.ID).ReplyTo)
}

func TestReply_RefusesTargetInAnotherConversation(t *testing.T) {
	team := startTeam(t)
	request := buildReply(team.ben.sendText(team.ben.openDirect(team.mei), "Private"), "Look")
	request.ConversationID = team.ben.openDirect(team.rosa)

	team.ben.post("/messages", request).RequireError(t, http.StatusNotFound, "reply_target_not_found")
}
