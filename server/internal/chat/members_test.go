package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/testutil"
)

func TestFirstJoin_ShowsAllHistory(t *testing.T) {
	team := startTeam(t)
	channelID := team.ben.createChannel("field-team")
	team.appendNumberedMessages(channelID, team.ben, 3)

	team.mei.join(channelID)

	require.Equal(t, listNumberedBodies(1, 3), team.mei.readBodies(channelID))
}

func TestFirstJoin_CountsNoHistoryAsUnread(t *testing.T) {
	team := startTeam(t)
	channelID := team.ben.createChannel("field-team")
	team.appendNumberedMessages(channelID, team.ben, 3)

	team.mei.join(channelID)

	require.Zero(t, team.mei.getUnreadCount(channelID))
}

func TestJoin_TwiceKeepsHistory(t *testing.T) {
	team := startTeam(t)
	channelID := team.ben.createChannel("field-team")
	team.ben.sendText(channelID, "Earlier")

	team.ben.join(channelID)

	require.Equal(t, []string{"Earlier"}, team.ben.readBodies(channelID))
}

func TestLeaveAndRejoin_CountsOnlyMessagesAfterRejoin(t *testing.T) {
	team := startTeam(t)
	groupID := team.mei.createGroup(team.ben)
	team.appendNumberedMessages(groupID, team.mei, 2)

	team.ben.leave(groupID)
	afterLeaving := team.ben.getUnreadCount(groupID)
	team.appendNumberedMessages(groupID, team.mei, 3)
	whileAway := team.ben.getUnreadCount(groupID)
	team.ben.join(groupID)
	team.mei.sendText(groupID, "Welcome back")

	require.Equal(t, []int{0, 0, 1}, []int{afterLeaving, whileAway, team.ben.getUnreadCount(groupID)})
}

func TestLeave_KeepsEarlierMessagesAndHidesLaterOnes(t *testing.T) {
	team := startTeam(t)
	groupID := team.mei.createGroup(team.ben)
	team.mei.sendText(groupID, "Before")
	team.ben.leave(groupID)
	socket := team.ben.connect()

	later := team.mei.sendText(groupID, "After")

	require.Equal(t, []string{"Before"}, team.ben.readBodies(groupID))
	require.Equal(t, []string{"Before"}, listBodies(team.ben.getChanges(groupID, 0).Messages))
	require.Equal(t, apitypes.MessageKindSystem, team.ben.getConversation(groupID).LastMessage.Kind)
	require.Empty(t, socket.Drain(t, chat.FrameMessageNew))
	team.ben.get(buildMessagePath(later.ID, "")).RequireError(t, http.StatusNotFound, "message_not_found")
}

func TestLeave_MakesConversationReadOnly(t *testing.T) {
	team := startTeam(t)
	groupID := team.mei.createGroup(team.ben)
	sent := team.ben.sendText(groupID, "Before")

	team.ben.leave(groupID)

	team.ben.post("/messages", buildText(groupID, "After")).RequireError(t, http.StatusForbidden, "not_a_member")
	team.ben.editMessage(sent.ID, "After").RequireError(t, http.StatusForbidden, "not_a_member")
	team.ben.setReaction(sent.ID, "👍", true).RequireError(t, http.StatusForbidden, "not_a_member")
}

func TestLeave_RefusesDirectChat(t *testing.T) {
	team := startTeam(t)

	response := team.ben.post(buildConversationPath(team.ben.openDirect(team.mei), "/leave"), nil)

	response.RequireError(t, http.StatusBadRequest, "conversation_type_unsupported")
}

func TestRejoin_ShowsOnlyLaterMessages(t *testing.T) {
	team := startTeam(t)
	groupID := team.mei.createGroup(team.ben)
	team.mei.sendText(groupID, "Before")
	team.ben.leave(groupID)
	team.mei.sendText(groupID, "While away")

	team.ben.join(groupID)
	team.mei.sendText(groupID, "After")

	require.Equal(t, []string{"After"}, team.ben.readBodies(groupID))
}

func TestAddMembers_GivesNewMemberAllHistory(t *testing.T) {
	team := startTeam(t)
	groupID := team.ben.createGroup(team.mei)
	team.ben.sendText(groupID, "Earlier")

	team.mei.addMembers(groupID, team.rosa)

	require.Equal(t, []string{"Earlier"}, team.rosa.readBodies(groupID))
}

func TestAddMembers_RecordsOnlyThoseWhoWereNotMembers(t *testing.T) {
	team := startTeam(t)
	groupID := team.ben.createGroup(team.mei)

	team.mei.addMembers(groupID, team.rosa, team.ben)

	require.Equal(t, listIDs(team.rosa), team.rosa.getConversation(groupID).LastMessage.SystemEvent.UserIDs)
}

func TestAddMembers_StartsLiveDelivery(t *testing.T) {
	team := startTeam(t)
	channelID := team.ben.createChannel("field-team")
	team.ben.sendText(channelID, "This send caches the roster")
	socket := team.rosa.connect()

	team.ben.addMembers(channelID, team.rosa)
	team.ben.sendText(channelID, "Welcome")

	require.Equal(t, "Welcome", testutil.Receive[apitypes.Message](t, socket, chat.FrameMessageNew).Body)
}

func TestRemoveMember_RequiresNewInvitation(t *testing.T) {
	team := startTeam(t)
	groupID := team.ben.createGroup(team.mei, team.rosa)

	team.ben.removeMember(groupID, team.mei)

	require.False(t, team.mei.getConversation(groupID).Membership.CanRejoin)
	team.mei.post(buildConversationPath(groupID, "/join"), nil).RequireError(t, http.StatusForbidden, "invitation_required")
}

func TestRemoveMember_HidesParticipants(t *testing.T) {
	team := startTeam(t)
	groupID := team.ben.createGroup(team.mei, team.rosa)

	team.ben.removeMember(groupID, team.mei)

	require.Empty(t, team.mei.getConversation(groupID).ParticipantIDs)
}

func TestRemoveMember_ThenAddingShowsOnlyLaterMessages(t *testing.T) {
	team := startTeam(t)
	groupID := team.ben.createGroup(team.mei)
	team.ben.removeMember(groupID, team.mei)
	team.ben.sendText(groupID, "While removed")

	team.ben.addMembers(groupID, team.mei)
	team.ben.sendText(groupID, "After")

	require.Equal(t, []string{"After"}, team.mei.readBodies(groupID))
}

func TestListMembers_OmitsThoseWhoLeft(t *testing.T) {
	team := startTeam(t)
	groupID := team.ben.createGroup(team.mei, team.rosa)
	team.rosa.leave(groupID)

	response := team.ben.get(buildConversationPath(groupID, "/members"))

	require.ElementsMatch(t, listIDs(team.ben, team.mei), testutil.Decode[apitypes.ConversationMemberList](t, response, http.StatusOK).UserIDs)
}

func TestAddMembers_RefusesMoreThan250InGroup(t *testing.T) {
	team := startTeam(t)
	var userIDs []uuid.UUID
	require.NoError(t, team.DB.Raw(`
		INSERT INTO users (organization_id, name, email)
		SELECT ?, 'User', number || '@example.com' FROM generate_series(1, 249) AS number RETURNING id`,
		team.ben.OrganizationID).Scan(&userIDs).Error)

	response := team.ben.post(buildConversationPath(team.ben.createGroup(team.mei), "/members"), apitypes.AddConversationMembersRequest{UserIDs: userIDs})

	response.RequireError(t, http.StatusConflict, "group_full")
}
