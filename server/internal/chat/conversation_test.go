package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/testutil"
)

func TestListConversations_StartsEmpty(t *testing.T) {
	require.Empty(t, startTeam(t).ben.listConversations())
}

func TestListConversations_ShowsParticipants(t *testing.T) {
	team := startTeam(t)
	team.ben.openDirect(team.mei)

	conversations := team.mei.listConversations()

	require.Len(t, conversations, 1)
	require.ElementsMatch(t, listIDs(team.ben, team.mei), conversations[0].ParticipantIDs)
}

func TestListConversations_ShowsLastMessage(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	team.ben.sendText(conversationID, "First")
	last := team.ben.sendText(conversationID, "Last")

	require.Equal(t, &last, team.mei.listConversations()[0].LastMessage)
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

	for _, nonMember := range []*colleague{team.rosa, team.signInOutsider(t)} {
		for _, suffix := range []string{"", "/messages", "/changes?afterRevision=0", "/attachments", "/members"} {
			nonMember.get(buildConversationPath(conversationID, suffix)).RequireError(t, http.StatusNotFound, "conversation_not_found")
		}
		nonMember.post(buildConversationPath(conversationID, "/join"), nil).RequireError(t, http.StatusNotFound, "conversation_not_found")
	}
}

func TestCreateGroup_NotifiesMembers(t *testing.T) {
	team := startTeam(t)
	socket := team.mei.connect()

	conversationID := team.ben.createGroup(team.mei)

	require.Equal(t, conversationID, testutil.Receive[apitypes.ConversationReference](t, socket, chat.FrameConversationUpdate).ConversationID)
}

func TestRename_CollapsesWhiteSpaceInTitle(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.createGroup(team.mei)

	team.mei.rename(conversationID, " Quarter  close ").RequireStatus(t, http.StatusOK)

	require.Equal(t, "Quarter close", team.ben.getConversation(conversationID).Title)
}

func TestRename_RecordsSystemLine(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.createGroup(team.mei)

	team.mei.rename(conversationID, "Quarter close").RequireStatus(t, http.StatusOK)

	expected := &apitypes.SystemEvent{Type: apitypes.SystemEventTypeRenamed, Title: "Quarter close"}
	require.Equal(t, expected, team.ben.getConversation(conversationID).LastMessage.SystemEvent)
}

func TestRename_RefusesDirectChat(t *testing.T) {
	team := startTeam(t)

	response := team.ben.rename(team.ben.openDirect(team.mei), "Us")

	response.RequireError(t, http.StatusBadRequest, "conversation_type_unsupported")
}
