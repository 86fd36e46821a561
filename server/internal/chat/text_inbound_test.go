package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/organization"
	"ringwell/internal/testutil"
)

func TestReceiveText_ReachesRouteMembersOnly(t *testing.T) {
	team := startTextingTeam(t)
	socket := team.mei.connect()

	team.receiveText(danaNumber, "Hello")

	received := testutil.Receive[apitypes.Message](t, socket, chat.FrameMessageNew)
	require.Equal(t, danaNumber, received.SenderID)
	require.True(t, received.IsExternal)
	require.Equal(t, 1, team.ben.getUnreadCount(received.ConversationID))
	require.Empty(t, team.rosa.listConversations())
}

func TestReceiveText_JoinsGroupWhateverTheRecipientOrder(t *testing.T) {
	team := startTextingTeam(t)
	groupID := team.openThread(team.ben, danaNumber, luisNumber)
	reply := team.buildInbound(luisNumber, "To all")
	reply.To = []string{danaNumber, team.companyNumber}

	team.receive(reply)

	require.Equal(t, []string{"To all"}, team.ben.readBodies(groupID))
}

func TestReceiveText_ToCompanyAloneOpensItsOwnThread(t *testing.T) {
	team := startTextingTeam(t)
	team.openThread(team.ben, danaNumber, luisNumber)

	team.receiveText(luisNumber, "Just you")

	require.Equal(t, []string{"Just you"}, team.ben.readBodies(team.openThread(team.ben, luisNumber)))
}

func TestReceiveText_KeepsGroupOfMoreThanNineNumbers(t *testing.T) {
	team := startTextingTeam(t)

	thread := team.receiveGroupText(10, "To everyone")

	require.Equal(t, "To everyone", thread.LastMessage.Body)
	require.Len(t, thread.ExternalNumbers, 10)
}

func TestReceiveText_StoresRepeatedIDOnce(t *testing.T) {
	team := startTextingTeam(t)
	text := team.buildInbound(danaNumber, "Yes")

	team.receive(text)
	team.receive(text)

	require.Equal(t, []string{"Yes"}, team.ben.readBodies(team.openThread(team.ben, danaNumber)))
}

func TestReceiveText_StoresRepeatedBodyTwice(t *testing.T) {
	team := startTextingTeam(t)

	team.receiveText(danaNumber, "Yes")
	team.receiveText(danaNumber, "Yes")

	require.Equal(t, []string{"Yes", "Yes"}, team.ben.readBodies(team.openThread(team.ben, danaNumber)))
}

func TestReceiveText_RefusesUnknownCompanyNumber(t *testing.T) {
	team := startTextingTeam(t)
	text := team.buildInbound(danaNumber, "Hello")
	text.To = []string{luisNumber}

	require.ErrorIs(t, team.Chat.ReceiveText(t.Context(), text), chat.ErrUnknownCompanyNumber)
}

func TestReceiveText_AcceptsWithheldSender(t *testing.T) {
	team := startTextingTeam(t)

	team.receiveText("", "Who am I?")

	require.Equal(t, "Who am I?", team.ben.listConversations()[0].LastMessage.Body)
}

func TestReceiveText_StoresPictureThenBody(t *testing.T) {
	team := startTextingTeam(t)
	text := team.buildInbound(danaNumber, "The damage")
	text.Attachments = []chat.InboundAttachment{{Name: "damage.png", Content: encodePNG(t)}}

	team.receive(text)

	messages := team.ben.getPage(team.openThread(team.ben, danaNumber), "").Messages
	require.Equal(t, []string{"", "The damage"}, listBodies(messages))
	require.Equal(t, apitypes.MessageKindImage, messages[0].Kind)
	require.Equal(t, encodePNG(t), team.ben.download(messages[0].Attachment.Key).Body)
}

func TestReceiveText_DoesNotBringBackOneWhoLeft(t *testing.T) {
	team := startTextingTeam(t)
	team.receiveText(danaNumber, "First")
	threadID := team.openThread(team.ben, danaNumber)
	team.ben.leave(threadID)

	team.receiveText(danaNumber, "Second")

	require.Equal(t, []string{"First"}, team.ben.readBodies(threadID))
}

func TestReceiveText_BringsBackRouteWhenEveryoneLeft(t *testing.T) {
	team := startTextingTeam(t)
	team.receiveText(danaNumber, "First")
	threadID := team.openThread(team.ben, danaNumber)
	team.ben.leave(threadID)
	team.mei.leave(threadID)

	team.receiveText(danaNumber, "Second")

	require.Equal(t, []string{"Second"}, team.ben.readBodies(threadID))
	require.Equal(t, 1, team.mei.getUnreadCount(threadID))
}

func TestReceiveText_BringsBackRouteWhenOnlyDeactivatedMemberRemains(t *testing.T) {
	team := startTextingTeam(t)
	team.receiveText(danaNumber, "First")
	threadID := team.openThread(team.ben, danaNumber)
	team.ben.leave(threadID)
	require.NoError(t, organization.SetUserActive(t.Context(), team.DB, team.mei.User.User, false))

	team.receiveText(danaNumber, "Second")

	require.Equal(t, []string{"Second"}, team.ben.readBodies(threadID))
}

func TestReceiveText_IsHiddenFromMemberWhoBlocksSender(t *testing.T) {
	team := startTextingTeam(t)
	threadID := team.openThread(team.ben, danaNumber)
	team.ben.sendText(threadID, "Before the block")
	team.blockNumber(team.ben, danaNumber)
	socket := team.ben.connect()
	announcements := make(chan chat.NewMessage, 1)
	team.Chat.OnMessage(func(message chat.NewMessage) { announcements <- message })

	team.receiveText(danaNumber, "Blocked")

	require.Empty(t, socket.Drain(t, chat.FrameMessageNew))
	require.Equal(t, []string{"Before the block"}, team.ben.readBodies(threadID))
	require.Zero(t, team.ben.getUnreadCount(threadID))
	require.Equal(t, "Before the block", team.ben.getConversation(threadID).LastMessage.Body)
	require.Equal(t, listIDs(team.mei), (<-announcements).RecipientIDs)
	require.Equal(t, []string{"Before the block", "Blocked"}, team.mei.readBodies(threadID))
}

func TestReceiveText_IsDiscardedWhenEveryRecipientBlocksSender(t *testing.T) {
	team := startTextingTeam(t)
	team.blockNumber(team.ben, danaNumber)
	team.blockNumber(team.mei, danaNumber)

	team.receiveText(danaNumber, "Blocked")

	var messageCount int64
	require.NoError(t, team.DB.Table("messages").Count(&messageCount).Error)
	require.Zero(t, messageCount)
	require.Empty(t, team.ben.listConversations())
}

func TestReceiveText_IsLoggedForMemberWhoBlocksSender(t *testing.T) {
	team := startTextingTeam(t)
	team.blockNumber(team.ben, danaNumber)
	team.blockNumber(team.mei, danaNumber)

	team.receiveText(danaNumber, "Blocked")

	attempts := testutil.Decode[apitypes.BlockedAttemptPage](t, team.ben.get("/blocked-attempts"), http.StatusOK).Attempts
	require.Len(t, attempts, 1)
	require.Equal(t, danaNumber, attempts[0].E164)
}
