package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
)

// sendBeforeBenLeaves returns a message of Mei in a group with Rosa, which Ben has since left.
func sendBeforeBenLeaves(team *team, body string) apitypes.Message {
	sent := team.mei.sendText(team.mei.createGroup(team.ben, team.rosa), body)
	team.ben.leave(sent.ConversationID)
	return sent
}

func TestEditAfterLeaving_IsHiddenFromFormerMember(t *testing.T) {
	team := startTeam(t)
	sent := sendBeforeBenLeaves(team, "At 9")

	team.mei.editMessage(sent.ID, "At 10").RequireStatus(t, http.StatusOK)
	team.mei.editMessage(sent.ID, "At 11").RequireStatus(t, http.StatusOK)

	require.Equal(t, []string{"At 9"}, team.ben.readBodies(sent.ConversationID))
	require.Equal(t, []string{"At 9"}, listBodies(team.ben.getChanges(sent.ConversationID, sent.Revision).Messages))
	require.Nil(t, team.ben.getMessage(sent.ID).EditedAt)
}

func TestEditAfterLeaving_ReachesActiveMember(t *testing.T) {
	team := startTeam(t)
	sent := sendBeforeBenLeaves(team, "At 9")

	team.mei.editMessage(sent.ID, "At 10").RequireStatus(t, http.StatusOK)

	require.Equal(t, "At 10", team.rosa.getMessage(sent.ID).Body)
}

func TestEditAfterLeaving_IsHiddenFromFormerMembersSearch(t *testing.T) {
	team := startTeam(t)
	sent := sendBeforeBenLeaves(team, "The estimate")

	team.mei.editMessage(sent.ID, "The invoice").RequireStatus(t, http.StatusOK)

	require.Empty(t, team.ben.searchBodies("invoice"))
}

func TestEditAfterRemoval_IsHiddenInQuote(t *testing.T) {
	team := startTeam(t)
	question := team.mei.sendText(team.mei.createGroup(team.ben), "At 9?")
	reply := team.ben.send(buildReply(question, "Yes"))
	team.mei.removeMember(question.ConversationID, team.ben)

	team.mei.editMessage(question.ID, "At 10?").RequireStatus(t, http.StatusOK)

	require.Equal(t, "At 9?", team.ben.getMessage(reply.ID).ReplyTo.Body)
}

func TestEditBetweenTwoDepartures_ReachesOnlyMemberWhoLeftLater(t *testing.T) {
	team := startTeam(t)
	sent := sendBeforeBenLeaves(team, "At 9")
	team.mei.editMessage(sent.ID, "At 10").RequireStatus(t, http.StatusOK)
	team.rosa.leave(sent.ConversationID)

	team.mei.editMessage(sent.ID, "At 11").RequireStatus(t, http.StatusOK)

	require.Equal(t, "At 9", team.ben.getMessage(sent.ID).Body)
	require.Equal(t, "At 10", team.rosa.getMessage(sent.ID).Body)
}

func TestReactionAfterLeaving_IsHiddenFromFormerMember(t *testing.T) {
	team := startTeam(t)
	sent := sendBeforeBenLeaves(team, "Done")

	team.rosa.setReaction(sent.ID, "👍", true).RequireStatus(t, http.StatusOK)

	require.Empty(t, team.ben.getMessage(sent.ID).Reactions)
}

func TestReactionAfterLeaving_IsHiddenFromRetriedSend(t *testing.T) {
	team := startTeam(t)
	request := buildText(team.ben.createGroup(team.mei), "Goodbye")
	sent := team.ben.send(request)
	team.ben.leave(sent.ConversationID)

	team.mei.setReaction(sent.ID, "🎉", true).RequireStatus(t, http.StatusOK)

	require.Empty(t, team.ben.send(request).Reactions)
}

func TestDeletionAfterLeaving_ErasesFormerMembersVersion(t *testing.T) {
	team := startTeam(t)
	sent := sendBeforeBenLeaves(team, "The password is swordfish")
	team.mei.editMessage(sent.ID, "Wrong chat").RequireStatus(t, http.StatusOK)

	deleted := team.mei.deleteMessage(sent.ID)

	require.Equal(t, deleted, team.ben.getMessage(sent.ID))
}

func TestDeliveryAfterLeaving_ReachesFormerMember(t *testing.T) {
	team := startTextingTeam(t)
	sent := team.ben.sendText(team.openThread(team.ben, danaNumber), "Hello")
	team.ben.leave(sent.ConversationID)
	delivered := apitypes.TextDelivery{E164: danaNumber, Status: apitypes.TextDeliveryStatusDelivered}

	team.setDelivery(sent.ID, delivered)

	require.Equal(t, []apitypes.TextDelivery{delivered}, team.ben.getMessage(sent.ID).Deliveries)
}

func TestRenameAfterRemoval_IsHiddenFromRemovedMember(t *testing.T) {
	team := startTeam(t)
	conversationID := team.mei.createGroup(team.ben)
	team.mei.rename(conversationID, "Budget").RequireStatus(t, http.StatusOK)
	team.mei.removeMember(conversationID, team.ben)

	update := apitypes.UpdateConversationRequest{Title: new("Layoffs"), Description: new("Confidential")}
	team.mei.patch(buildConversationPath(conversationID, ""), update).RequireStatus(t, http.StatusOK)

	conversation := team.ben.getConversation(conversationID)
	require.Equal(t, "Budget", conversation.Title)
	require.Empty(t, conversation.Description)
}

func TestRenameAfterRemoval_ReachesMemberWhoIsAddedAgain(t *testing.T) {
	team := startTeam(t)
	conversationID := team.mei.createGroup(team.ben)
	team.mei.removeMember(conversationID, team.ben)
	team.mei.rename(conversationID, "Forecast").RequireStatus(t, http.StatusOK)

	team.mei.addMembers(conversationID, team.ben)

	require.Equal(t, "Forecast", team.ben.getConversation(conversationID).Title)
}
