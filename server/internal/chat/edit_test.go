package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/testutil"
)

func TestEdit_PublishesNextRevisionAtSameSequenceNumber(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "At 9")
	socket := team.mei.connect()

	team.ben.editMessage(sent.ID, "At 10").RequireStatus(t, http.StatusOK)

	updated := testutil.Receive[apitypes.Message](t, socket, chat.FrameMessageUpdate)
	require.Equal(t, "At 10", updated.Body)
	require.Equal(t, sent.SequenceNumber, updated.SequenceNumber)
	require.Equal(t, sent.Revision+1, updated.Revision)
	require.NotNil(t, updated.EditedAt)
}

func TestEdit_ReplacesSearchVector(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "The estimate")

	team.ben.editMessage(sent.ID, "The invoice").RequireStatus(t, http.StatusOK)

	require.Empty(t, team.mei.searchBodies("estimate"))
	require.Equal(t, []string{"The invoice"}, team.mei.searchBodies("invoice"))
}

func TestEdit_RefusesMessageOfAnotherSender(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "Mine")

	team.mei.editMessage(sent.ID, "Hers").RequireError(t, http.StatusForbidden, "not_message_sender")
}

func TestDelete_RefusesMessageOfAnotherSender(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "Mine")

	team.mei.delete(buildMessagePath(sent.ID, "")).RequireError(t, http.StatusForbidden, "not_message_sender")
}

func TestEdit_RefusesDeletedMessage(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "Wrong chat")
	team.ben.deleteMessage(sent.ID)

	team.ben.editMessage(sent.ID, "Back").RequireError(t, http.StatusConflict, "message_immutable")
}

func TestDelete_ErasesContentFromMessageQuoteAndSearch(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "The password is swordfish")
	team.mei.setReaction(sent.ID, "😮", true).RequireStatus(t, http.StatusOK)
	reply := team.mei.send(buildReply(sent, "Wrong chat?"))

	team.ben.deleteMessage(sent.ID)

	require.Empty(t, team.mei.getMessage(sent.ID).Body)
	require.Empty(t, team.mei.getMessage(sent.ID).Reactions)
	require.Empty(t, team.mei.getMessage(reply.ID).ReplyTo.Body)
	require.Empty(t, team.mei.searchBodies("swordfish"))
}

func TestDelete_IsNotUndoneByRetriedSend(t *testing.T) {
	team := startTeam(t)
	request := buildText(team.ben.openDirect(team.mei), "Wrong chat")
	deleted := team.ben.deleteMessage(team.ben.send(request).ID)

	require.Equal(t, deleted, team.ben.send(request))
}

func TestEdit_IsNotPublishedToMemberWhoCannotSeeMessage(t *testing.T) {
	team := startTeam(t)
	groupID := team.mei.createGroup(team.ben)
	team.ben.leave(groupID)
	hidden := team.mei.sendText(groupID, "While Ben was away")
	team.ben.join(groupID)
	socket := team.ben.connect()

	team.mei.editMessage(hidden.ID, "Still hidden").RequireStatus(t, http.StatusOK)

	require.Empty(t, socket.Drain(t, chat.FrameMessageUpdate))
}
