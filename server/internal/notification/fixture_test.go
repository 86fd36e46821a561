package notification_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
	"ringwell/internal/call/pbx"
	"ringwell/internal/chat"
	"ringwell/internal/notification"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

// fixture has a group of Ben, Mei and Rosa. Ben and Mei have registered a push token.
type fixture struct {
	*calltest.Fixture
	t         *testing.T
	groupID   uuid.UUID
	startedAt time.Time
}

func startFixture(t *testing.T) *fixture {
	t.Helper()
	started := calltest.Start(t)
	f := &fixture{Fixture: started, t: t, startedAt: started.Server.Clock.Now()}
	f.Server.FakeClock.Advance(time.Second)
	for _, device := range []*calltest.Device{f.Ben, f.Mei} {
		request := apitypes.PushTokenRequest{PushToken: uuid.NewString()}
		device.Do(t, http.MethodPut, "/me/push-token", request).RequireStatus(t, http.StatusNoContent)
	}
	request := apitypes.CreateGroupConversationRequest{UserIDs: []uuid.UUID{f.Ben.User.ID, f.Rosa.User.ID}}
	f.groupID = testutil.Decode[apitypes.Conversation](t, f.Mei.Post(t, "/conversations/group", request), http.StatusCreated).ID
	return f
}

// sendFromMei sends a message to the group, and returns after the server has announced it.
func (f *fixture) sendFromMei(body string, mentionedUserIDs ...uuid.UUID) apitypes.Message {
	request := apitypes.SendMessageRequest{
		ConversationID:   f.groupID,
		ClientID:         uuid.New(),
		Kind:             apitypes.MessageKindText,
		Body:             body,
		MentionedUserIDs: mentionedUserIDs,
	}
	announced := make(chan struct{}, 1)
	f.Server.Chat.OnMessage(func(created chat.NewMessage) {
		if created.Message.ClientID != nil && *created.Message.ClientID == request.ClientID {
			announced <- struct{}{}
		}
	})
	message := testutil.Decode[apitypes.Message](f.t, f.Mei.Post(f.t, "/messages", request), http.StatusOK)
	<-announced
	return message
}

// receiveText delivers a customer's text to a number that routes to Ben and Mei.
func (f *fixture) receiveText() {
	companyNumber := f.AddRoutedNumber(f.t, f.Ben, f.Mei)
	text := chat.InboundText{ID: uuid.New(), From: calltest.CustomerNumber, To: []string{companyNumber}, Body: "Is Thursday free?"}
	require.NoError(f.t, f.Server.Chat.ReceiveText(f.t.Context(), text))
}

// missCall stores a customer's unanswered call to Ben.
func (f *fixture) missCall() pbx.Record {
	record := f.BuildMissedCall()
	require.NoError(f.t, f.Server.CallHistory.Save(f.t.Context(), record))
	return record
}

func (f *fixture) leaveVoicemail() {
	message := audio.GenerateTone(3*time.Second, calltest.CustomerToneHz)
	require.NoError(f.t, f.Server.Voicemail.ConcludeMissedCall(f.t.Context(), f.missCall(), message))
}

func (f *fixture) blockCustomerForBen() {
	response := f.Ben.Post(f.t, "/blocks", apitypes.BlockNumberRequest{Number: calltest.CustomerNumber})
	require.Less(f.t, response.Status, http.StatusMultipleChoices)
}

func (f *fixture) updateBensMembership(request apitypes.UpdateMembershipRequest) {
	f.Ben.Do(f.t, http.MethodPatch, "/conversations/"+f.groupID.String()+"/membership", request).RequireStatus(f.t, http.StatusOK)
}

func (f *fixture) updateBensPreferences(update apitypes.NotificationPreferencesUpdate) {
	f.Ben.Do(f.t, http.MethodPatch, "/me/notification-preferences", update).RequireStatus(f.t, http.StatusOK)
}

// listPushed returns the notifications that device's socket has received.
func (f *fixture) listPushed(device *calltest.Device) []apitypes.Notification {
	require.NoError(f.t, f.Server.Notifications.DispatchQueue(f.t.Context()))
	frames := device.Socket.Drain(f.t, notification.FrameNotificationNew)
	notifications := make([]apitypes.Notification, len(frames))
	for index, frame := range frames {
		require.NoError(f.t, json.Unmarshal(frame.Data, &notifications[index]))
	}
	return notifications
}

func (f *fixture) listMissed(device *calltest.Device, since time.Time) []apitypes.Notification {
	response := device.Get(f.t, "/me/notifications?since="+url.QueryEscape(since.Format(time.RFC3339Nano)))
	return testutil.Decode[apitypes.NotificationList](f.t, response, http.StatusOK).Notifications
}

// requireNotified checks both paths to a device: the socket, and the replay after a reconnect.
func (f *fixture) requireNotified(device *calltest.Device, expected apitypes.NotificationCategory) apitypes.Notification {
	f.t.Helper()
	pushed := f.listPushed(device)
	require.Len(f.t, pushed, 1)
	require.Equal(f.t, expected, pushed[0].Category)
	require.Equal(f.t, pushed, f.listMissed(device, f.startedAt))
	return pushed[0]
}

func (f *fixture) requireNotNotified(device *calltest.Device) {
	f.t.Helper()
	require.Empty(f.t, f.listPushed(device))
	require.Empty(f.t, f.listMissed(device, f.startedAt))
}
