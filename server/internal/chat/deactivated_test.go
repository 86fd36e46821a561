package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
)

func (m *team) deactivateUser(t *testing.T, user *colleague) {
	require.NoError(t, m.DB.Exec("UPDATE users SET is_active = false WHERE id = ?", user.ID).Error)
}

func TestListChannels_DoesNotCountADeactivatedMember(t *testing.T) {
	team := startTeam(t)
	team.mei.join(team.ben.createChannel("sales"))

	team.deactivateUser(t, team.mei)

	list := testutil.Decode[apitypes.ChannelList](t, team.ben.get("/channels"), http.StatusOK)
	require.Equal(t, 1, list.Channels[0].MemberCount)
}

func TestGetConversation_OmitsADeactivatedMemberOfAGroup(t *testing.T) {
	team := startTeam(t)
	groupID := team.ben.createGroup(team.mei, team.rosa)

	team.deactivateUser(t, team.mei)

	group := team.ben.getConversation(groupID)
	require.Equal(t, 2, group.MemberCount)
	require.ElementsMatch(t, listIDs(team.ben, team.rosa), group.ParticipantIDs)
}

func TestGetConversation_KeepsADeactivatedMemberOfADirectChat(t *testing.T) {
	team := startTeam(t)
	chatID := team.ben.openDirect(team.mei)

	team.deactivateUser(t, team.mei)

	direct := team.ben.getConversation(chatID)
	require.Equal(t, 2, direct.MemberCount)
	require.ElementsMatch(t, listIDs(team.ben, team.mei), direct.ParticipantIDs)
}

func TestListMembers_OmitsADeactivatedMember(t *testing.T) {
	team := startTeam(t)
	channelID := team.ben.createChannel("sales")
	team.mei.join(channelID)

	team.deactivateUser(t, team.mei)

	response := team.ben.get(buildConversationPath(channelID, "/members"))
	require.Equal(t, listIDs(team.ben), testutil.Decode[apitypes.ConversationMemberList](t, response, http.StatusOK).UserIDs)
}

func TestAddMembers_DoesNotCountADeactivatedMemberTowardsTheGroupLimit(t *testing.T) {
	team := startTeam(t)
	groupID := team.ben.createGroup(team.mei)
	team.deactivateUser(t, team.mei)
	var userIDs []uuid.UUID
	require.NoError(t, team.DB.Raw(`
		INSERT INTO users (organization_id, name, email)
		SELECT ?, 'User', number || '@example.com' FROM generate_series(1, 249) AS number RETURNING id`,
		team.ben.OrganizationID).Scan(&userIDs).Error)

	response := team.ben.post(buildConversationPath(groupID, "/members"), apitypes.AddConversationMembersRequest{UserIDs: userIDs})

	require.Equal(t, 250, testutil.Decode[apitypes.Conversation](t, response, http.StatusOK).MemberCount)
}
