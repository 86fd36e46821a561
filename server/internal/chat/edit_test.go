package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/searchtext"
	"ringwell/internal/testutil"
)

func (m *team) searchBodies(viewer *colleague, text string) []string {
	var bodies []string
	query := chat.VisibleMessages(m.DB, viewer.ID).Where("search_vector @@ ?::tsquery", searchtext.BuildQuery(text))
	require.NoError(viewer.t, query.Pluck("body", &bodies).Error)
	return bodies
}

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

	require.Empty(t, team.searchBodies(team.mei, "estimate"))
	require.Equal(t, []string{"The invoice"}, team.searchBodies(team.mei, "invoice"))
}

func TestEditAndDelete_RefuseMessageOfAnotherSender(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "Mine")

	team.mei.editMessage(sent.ID, "Hers").RequireError(t, http.StatusForbidden, "not_message_sender")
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
	require.Empty(t, team.searchBodies(team.mei, "swordfish"))
}

func TestDelete_IsNotUndoneByRetriedSend(t *testing.T) {
	team := startTeam(t)
	request := buildText(team.ben.openDirect(team.mei), "Wrong chat")
	deleted := team.ben.deleteMessage(team.ben.send(request).ID)

	require.Equal(t, deleted, team.ben.send(request))
}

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

func TestReaction_CountsEachUserOnce(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "Done")

	for _, reactor := range []*colleague{team.mei, team.ben, team.mei} {
		reactor.setReaction(sent.ID, "👍🏽", true).RequireStatus(t, http.StatusOK)
	}

	require.Equal(t, []apitypes.Reaction{{Emoji: "👍🏽", UserIDs: listIDs(team.mei, team.ben)}}, team.ben.getMessage(sent.ID).Reactions)
}

func TestReaction_DisappearsWithItsLastUser(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "Done")
	team.mei.setReaction(sent.ID, "❤️", true).RequireStatus(t, http.StatusOK)

	team.mei.setReaction(sent.ID, "❤️", false).RequireStatus(t, http.StatusOK)

	require.Empty(t, team.ben.getMessage(sent.ID).Reactions)
}

func TestReaction_RefusesAnythingButOneEmoji(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "Done")

	for _, text := range []string{"ok", "a", "👍👍", "👍 yes"} {
		team.mei.setReaction(sent.ID, text, true).RequireError(t, http.StatusBadRequest, "reaction_invalid")
	}
}

func TestReaction_RefusesTwentyFirstEmoji(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "Done")
	for offset := range rune(20) {
		team.mei.setReaction(sent.ID, string('😀'+offset), true).RequireStatus(t, http.StatusOK)
	}

	team.mei.setReaction(sent.ID, "👍", true).RequireError(t, http.StatusConflict, "too_many_reactions")
}
