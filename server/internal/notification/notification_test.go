package notification_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/notification"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

func TestMessage_NotifiesARecipient(t *testing.T) {
	f := startFixture(t)

	message := f.sendFromMei("Lunch?")

	require.Equal(t, apitypes.Notification{
		Category:   apitypes.NotificationCategoryMessage,
		OccurredAt: message.SentAt,
		Sender:     apitypes.NotificationSender{UserID: &f.Mei.User.ID},
		Message: &apitypes.NotificationMessage{
			ID:               message.ID,
			SequenceNumber:   message.SequenceNumber,
			ConversationID:   f.groupID,
			ConversationType: apitypes.ConversationTypeGroup,
			Preview:          &apitypes.NotificationPreview{Kind: apitypes.MessageKindText, Body: "Lunch?"},
		},
	}, f.requireNotified(f.Ben, apitypes.NotificationCategoryMessage))
}

func TestMessage_DoesNotNotifyItsSender(t *testing.T) {
	f := startFixture(t)

	f.sendFromMei("Lunch?")

	f.requireNotNotified(f.Mei)
}

func TestMessage_DoesNotNotifyAUserWithoutAPushToken(t *testing.T) {
	f := startFixture(t)

	f.sendFromMei("Lunch?")

	f.requireNotNotified(f.Rosa)
}

func TestMessage_DoesNotNotifyInAMutedConversation(t *testing.T) {
	f := startFixture(t)
	f.updateBensMembership(apitypes.UpdateMembershipRequest{Muted: new(true)})

	f.sendFromMei("Lunch?")

	f.requireNotNotified(f.Ben)
}

func TestMention_NotifiesInAMutedConversation(t *testing.T) {
	f := startFixture(t)
	f.updateBensMembership(apitypes.UpdateMembershipRequest{Muted: new(true)})

	f.sendFromMei("@Ben lunch?", f.Ben.User.ID)
	f.sendFromMei("Anyone else?")

	f.requireNotified(f.Ben, apitypes.NotificationCategoryMention)
}

func TestMention_DoesNotNotifyInDoNotDisturb(t *testing.T) {
	f := startFixture(t)
	f.Ben.EnableDoNotDisturb(t)

	f.sendFromMei("@Ben lunch?", f.Ben.User.ID)

	f.requireNotNotified(f.Ben)
}

func TestMessage_DoesNotNotifyWithChatsOff(t *testing.T) {
	f := startFixture(t)
	f.updateBensPreferences(apitypes.NotificationPreferencesUpdate{Chats: new(false)})

	f.sendFromMei("Lunch?")

	f.requireNotNotified(f.Ben)
}

func TestPreview_IsOmittedOnlyForTheUserWhoTurnedItOff(t *testing.T) {
	f := startFixture(t)
	f.updateBensPreferences(apitypes.NotificationPreferencesUpdate{Previews: new(false)})

	f.receiveText()

	require.Nil(t, f.requireNotified(f.Ben, apitypes.NotificationCategoryMessage).Message.Preview)
	require.NotNil(t, f.requireNotified(f.Mei, apitypes.NotificationCategoryMessage).Message.Preview)
}

func TestPreview_IsTruncatedTo200Characters(t *testing.T) {
	f := startFixture(t)

	f.sendFromMei(strings.Repeat("é", 201))

	require.Equal(t, strings.Repeat("é", 200), f.requireNotified(f.Ben, apitypes.NotificationCategoryMessage).Message.Preview.Body)
}

func TestText_NotifiesWithChatsOff(t *testing.T) {
	f := startFixture(t)
	f.updateBensPreferences(apitypes.NotificationPreferencesUpdate{Chats: new(false)})

	f.receiveText()

	require.Equal(t, calltest.CustomerNumber, f.requireNotified(f.Ben, apitypes.NotificationCategoryMessage).Sender.E164)
}

func TestText_DoesNotNotifyWithTextsOff(t *testing.T) {
	f := startFixture(t)
	f.updateBensPreferences(apitypes.NotificationPreferencesUpdate{Texts: new(false)})

	f.receiveText()

	f.requireNotNotified(f.Ben)
}

func TestText_NotifiesOnlyTheColleagueWhoHasNotBlockedItsSender(t *testing.T) {
	f := startFixture(t)
	f.blockCustomerForBen()

	f.receiveText()

	f.requireNotified(f.Mei, apitypes.NotificationCategoryMessage)
	f.requireNotNotified(f.Ben)
}

func TestMissedCall_Notifies(t *testing.T) {
	f := startFixture(t)

	record := f.missCall()

	require.Equal(t, &record.CallID, f.requireNotified(f.Ben, apitypes.NotificationCategoryMissedCall).CallID)
}

func TestMissedCall_NamesTheColleagueWhoCancelled(t *testing.T) {
	f := startFixture(t)

	f.Mei.End(t, f.Mei.StartCall(t, f.Ben.ToTarget()))

	pushed := testutil.Receive[apitypes.Notification](t, f.Ben.Socket, notification.FrameNotificationNew)
	require.Equal(t, &f.Mei.User.ID, pushed.Sender.UserID)
}

func TestMissedCall_DoesNotNotifyWithCallsOff(t *testing.T) {
	f := startFixture(t)
	f.updateBensPreferences(apitypes.NotificationPreferencesUpdate{Calls: new(false)})

	f.missCall()

	f.requireNotNotified(f.Ben)
}

func TestVoicemail_NotifiesAfterItsMissedCall(t *testing.T) {
	f := startFixture(t)

	f.leaveVoicemail()

	pushed := f.listPushed(f.Ben)
	require.Len(t, pushed, 2)
	require.Equal(t, apitypes.NotificationCategoryVoicemail, pushed[1].Category)
}

func TestListMissed_GivesAVoicemailInPlaceOfItsMissedCall(t *testing.T) {
	f := startFixture(t)

	f.leaveVoicemail()

	missed := f.listMissed(f.Ben, f.startedAt)
	require.Len(t, missed, 1)
	require.Equal(t, apitypes.NotificationCategoryVoicemail, missed[0].Category)
}

func TestListMissed_GivesTheNewestMessageOfAConversation(t *testing.T) {
	f := startFixture(t)
	f.sendFromMei("First")

	newest := f.sendFromMei("Second")

	missed := f.listMissed(f.Ben, f.startedAt)
	require.Len(t, missed, 1)
	require.Equal(t, newest.ID, missed[0].Message.ID)
}

func TestListMissed_OmitsAMessageThatWasRead(t *testing.T) {
	f := startFixture(t)
	message := f.sendFromMei("Lunch?")

	f.updateBensMembership(apitypes.UpdateMembershipRequest{LastReadSequenceNumber: &message.SequenceNumber})

	require.Empty(t, f.listMissed(f.Ben, f.startedAt))
}

func TestListMissed_OmitsWhatArrivedUpToSince(t *testing.T) {
	f := startFixture(t)
	f.sendFromMei("Lunch?")
	f.missCall()

	require.Empty(t, f.listMissed(f.Ben, f.Server.Clock.Now()))
}

func TestUpdatePreferences_KeepsTheFieldsThatAreNotSent(t *testing.T) {
	f := startFixture(t)
	f.updateBensPreferences(apitypes.NotificationPreferencesUpdate{Calls: new(false)})

	f.updateBensPreferences(apitypes.NotificationPreferencesUpdate{Previews: new(false)})

	preferences := testutil.Decode[apitypes.NotificationPreferences](t, f.Ben.Get(t, "/me/notification-preferences"), http.StatusOK)
	require.Equal(t, apitypes.NotificationPreferences{Chats: true, Texts: true}, preferences)
}
