package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/testutil"
)

func TestListConversations_StartsEmpty(t *testing.T) {
	require.Empty(t, startTeam(t).ben.listConversations())
}

func TestListConversations_ShowsParticipantsAndLastMessage(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	team.ben.sendText(conversationID, "First")
	last := team.ben.sendText(conversationID, "Last")

	conversations := team.mei.listConversations()

	require.Len(t, conversations, 1)
	require.ElementsMatch(t, listIDs(team.ben, team.mei), conversations[0].ParticipantIDs)
	require.Equal(t, &last, conversations[0].LastMessage)
}

func TestListConversations_PagesByID(t *testing.T) {
	team := startTeam(t)
	team.ben.createGroup(team.mei)
	team.ben.createGroup(team.mei)
	lastID := team.ben.createGroup(team.mei)
	first := testutil.Decode[apitypes.ConversationPage](t, team.ben.get("/conversations?limit=2"), http.StatusOK)

	response := team.ben.get("/conversations?limit=2&afterId=" + first.NextAfterID.String())

	second := testutil.Decode[apitypes.ConversationPage](t, response, http.StatusOK)
	require.Len(t, second.Conversations, 1)
	require.Equal(t, lastID, second.Conversations[0].ID)
	require.Nil(t, second.NextAfterID)
}

func TestOpenDirect_FromBothSidesAtOnceCreatesOneConversation(t *testing.T) {
	team := startTeam(t)
	var openers errgroup.Group

	for index := range 10 {
		opener, other := team.accounts.Users[index%2], team.accounts.Users[1-index%2]
		openers.Go(func() error {
			_, err := team.Chat.OpenDirectConversation(t.Context(), opener.Actor, other.ID)
			return err
		})
	}

	require.NoError(t, openers.Wait())
	require.Len(t, team.ben.listConversations(), 1)
}

func TestOpenDirect_RefusesSelf(t *testing.T) {
	team := startTeam(t)

	response := team.ben.post("/conversations/direct", apitypes.OpenDirectConversationRequest{UserID: team.ben.ID})

	response.RequireError(t, http.StatusBadRequest, "cannot_message_self")
}

func TestOpenDirect_RefusesUserOfAnotherOrganization(t *testing.T) {
	team := startTeam(t)

	response := team.ben.post("/conversations/direct", apitypes.OpenDirectConversationRequest{UserID: team.signInOutsider(t).ID})

	response.RequireError(t, http.StatusNotFound, "user_not_found")
}

func TestConversation_IsNotFoundForNonMembers(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.createGroup(team.mei)

	for _, stranger := range []*colleague{team.rosa, team.signInOutsider(t)} {
		for _, suffix := range []string{"", "/messages", "/changes?afterRevision=0", "/attachments", "/members"} {
			stranger.get(buildConversationPath(conversationID, suffix)).RequireError(t, http.StatusNotFound, "conversation_not_found")
		}
		stranger.post(buildConversationPath(conversationID, "/join"), nil).RequireError(t, http.StatusNotFound, "conversation_not_found")
	}
}

func TestCreateGroup_NotifiesMembers(t *testing.T) {
	team := startTeam(t)
	socket := team.mei.connect()

	conversationID := team.ben.createGroup(team.mei)

	require.Equal(t, conversationID, testutil.Receive[apitypes.ConversationReference](t, socket, chat.FrameConversationUpdate).ConversationID)
}

func TestRename_ChangesTitleAndRecordsSystemLine(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.createGroup(team.mei)

	team.mei.patch(buildConversationPath(conversationID, ""), apitypes.UpdateConversationRequest{Title: new(" Quarter  close ")}).
		RequireStatus(t, http.StatusOK)

	conversation := team.ben.getConversation(conversationID)
	require.Equal(t, "Quarter close", conversation.Title)
	require.Equal(t, &apitypes.SystemEvent{Type: apitypes.SystemEventTypeRenamed, Title: "Quarter close"}, conversation.LastMessage.SystemEvent)
}

func TestRename_RefusesDirectChat(t *testing.T) {
	team := startTeam(t)

	response := team.ben.patch(buildConversationPath(team.ben.openDirect(team.mei), ""), apitypes.UpdateConversationRequest{Title: new("Us")})

	response.RequireError(t, http.StatusBadRequest, "conversation_type_unsupported")
}

func TestRename_RefusesNameOfAnotherChannel(t *testing.T) {
	team := startTeam(t)
	team.ben.createChannel("sales")

	response := team.ben.patch(buildConversationPath(team.ben.createChannel("support"), ""), apitypes.UpdateConversationRequest{Title: new("Sales")})

	response.RequireError(t, http.StatusConflict, "channel_name_taken")
}

func TestCreateChannel_RefusesNameThatDiffersOnlyInCase(t *testing.T) {
	team := startTeam(t)
	team.ben.createChannel("équipe")

	response := team.mei.post("/channels", apitypes.CreateChannelRequest{Title: "#E\u0301QUIPE"})

	response.RequireError(t, http.StatusConflict, "channel_name_taken")
}

func TestCreateChannel_RefusesNameThatIsTooShortWhenTrimmed(t *testing.T) {
	response := startTeam(t).ben.post("/channels", apitypes.CreateChannelRequest{Title: " ab "})

	response.RequireError(t, http.StatusBadRequest, "title_invalid")
}

func TestListChannels_ShowsOwnOrganizationWithMemberCounts(t *testing.T) {
	team := startTeam(t)
	salesID, fieldID := team.ben.createChannel("Sales"), team.ben.createChannel("field-team")
	team.signInOutsider(t).createChannel("Sales")
	team.mei.join(fieldID)

	list := testutil.Decode[apitypes.ChannelList](t, team.mei.get("/channels"), http.StatusOK)

	require.Equal(t, []apitypes.Channel{
		{ID: fieldID, Title: "field-team", MemberCount: 2, MembershipState: new(apitypes.MembershipStateActive)},
		{ID: salesID, Title: "Sales", MemberCount: 1},
	}, list.Channels)
}

func TestJoinChannel_RefusesAnotherOrganization(t *testing.T) {
	team := startTeam(t)

	response := team.signInOutsider(t).post(buildConversationPath(team.ben.createChannel("sales"), "/join"), nil)

	response.RequireError(t, http.StatusNotFound, "conversation_not_found")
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
