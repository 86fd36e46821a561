package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/testutil"
)

func TestRead_OnOneDeviceClearsTheOther(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	team.appendNumberedMessages(conversationID, team.ben, 4)
	phone, tablet := team.mei.connect(), team.signIn(t, team.accounts.AddDevice(t, team.mei.User)).connect()

	phone.Send(t, chat.FrameReadSet, apitypes.ReadCursor{ConversationID: conversationID, SequenceNumber: 4})

	update := testutil.Receive[apitypes.MembershipList](t, tablet, chat.FrameMembershipUpdate)
	require.Zero(t, update.Memberships[0].UnreadCount)
	team.ben.sendText(conversationID, "One more")
	require.Equal(t, 1, team.mei.getUnreadCount(conversationID))
}

func TestUnreadCount_ExcludesOwnDeletedAndSystemMessages(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.createGroup(team.mei)
	team.mei.sendText(conversationID, "Own")
	team.ben.deleteMessage(team.ben.sendText(conversationID, "Deleted").ID)
	team.ben.sendText(conversationID, "Counted")

	require.Equal(t, 1, team.mei.getUnreadCount(conversationID))
}

func TestUnreadCount_IsCappedAt100(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)

	team.appendNumberedMessages(conversationID, team.ben, 150)

	require.Equal(t, 100, team.mei.getUnreadCount(conversationID))
}

func TestUnreadMention_IsSetForMentionedMemberOnly(t *testing.T) {
	team := startTeam(t)
	request := buildText(team.ben.createGroup(team.mei, team.rosa), "@Mei")
	request.MentionedUserIDs = listIDs(team.mei)

	team.ben.send(request)

	require.True(t, team.mei.getConversation(request.ConversationID).Membership.HasUnreadMention)
	require.False(t, team.rosa.getConversation(request.ConversationID).Membership.HasUnreadMention)
}

func TestReadCursor_NeverDecreases(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	team.appendNumberedMessages(conversationID, team.ben, 4)
	team.mei.updateMembership(conversationID, apitypes.UpdateMembershipRequest{LastReadSequenceNumber: new(int64(3))})

	membership := team.mei.updateMembership(conversationID, apitypes.UpdateMembershipRequest{LastReadSequenceNumber: new(int64(1))})

	require.Equal(t, 1, membership.UnreadCount)
}

func TestReadCursor_DoesNotCoverFutureMessages(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	team.mei.updateMembership(conversationID, apitypes.UpdateMembershipRequest{LastReadSequenceNumber: new(int64(1000))})

	team.ben.sendText(conversationID, "Hello")

	require.Equal(t, 1, team.mei.getUnreadCount(conversationID))
}

func TestMarkedUnread_ClearsOnReading(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	require.True(t, team.mei.updateMembership(conversationID, apitypes.UpdateMembershipRequest{MarkedUnread: new(true)}).MarkedUnread)

	membership := team.mei.updateMembership(conversationID, apitypes.UpdateMembershipRequest{LastReadSequenceNumber: new(int64(0))})

	require.False(t, membership.MarkedUnread)
}

func TestPin_IsPersonal(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)

	team.mei.updateMembership(conversationID, apitypes.UpdateMembershipRequest{Pinned: new(true)})

	require.False(t, team.ben.getConversation(conversationID).Membership.Pinned)
}

func TestPin_SurvivesChangeOfAnotherSetting(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	team.mei.updateMembership(conversationID, apitypes.UpdateMembershipRequest{Pinned: new(true)})

	team.mei.updateMembership(conversationID, apitypes.UpdateMembershipRequest{Muted: new(true)})

	require.True(t, team.mei.getConversation(conversationID).Membership.Pinned)
}

func TestMarkAllRead_ClearsEveryConversation(t *testing.T) {
	team := startTeam(t)
	conversationIDs := []uuid.UUID{team.ben.openDirect(team.mei), team.ben.createGroup(team.mei), team.ben.createGroup(team.mei)}
	for _, conversationID := range conversationIDs {
		team.ben.sendText(conversationID, "Unread")
	}

	team.mei.post("/conversations/read-all", apitypes.MarkAllReadRequest{}).RequireStatus(t, http.StatusOK)

	for _, conversationID := range conversationIDs {
		require.Zero(t, team.mei.getUnreadCount(conversationID))
	}
}

func TestMarkAllRead_WithCursorsLeavesLaterMessagesUnread(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	team.appendNumberedMessages(conversationID, team.ben, 5)
	cursors := []apitypes.ReadCursor{{ConversationID: conversationID, SequenceNumber: 3}}

	team.mei.post("/conversations/read-all", apitypes.MarkAllReadRequest{Cursors: &cursors}).RequireStatus(t, http.StatusOK)

	require.Equal(t, 2, team.mei.getUnreadCount(conversationID))
}

func TestMarkAllRead_SetsLastReadAtOfReadConversationsToo(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	team.FakeClock.Advance(time.Minute)

	team.mei.post("/conversations/read-all", apitypes.MarkAllReadRequest{}).RequireStatus(t, http.StatusOK)

	require.Equal(t, team.Clock.Now(), team.mei.getConversation(conversationID).Membership.LastReadAt)
}
