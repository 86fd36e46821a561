// Package notification decides who is notified of a message, missed call or voicemail.
// Blocked senders and a user's own messages never reach it: chat and call leave those recipients out.
package notification

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/call"
	"ringwell/internal/chat"
)

const maxPreviewLength = 200

// event is something that may notify its recipients.
type event struct {
	notification     apitypes.Notification
	recipientIDs     []uuid.UUID
	mutedUserIDs     []uuid.UUID
	mentionedUserIDs []uuid.UUID
}

// subscriber is a user who has a registered device and is not in do-not-disturb.
type subscriber struct {
	UserID      uuid.UUID
	Preferences apitypes.NotificationPreferences `gorm:"embedded"`
}

// selectNotification returns what recipient is told about e, and false if they are told nothing.
func (e event) selectNotification(recipient subscriber) (apitypes.Notification, bool) {
	notification, preferences := e.notification, recipient.Preferences
	if notification.Message == nil {
		return notification, preferences.Calls
	}
	isEnabled := preferences.Chats
	if notification.Message.ConversationType == apitypes.ConversationTypeSmsGroup {
		isEnabled = preferences.Texts
	}
	if slices.Contains(e.mentionedUserIDs, recipient.UserID) {
		notification.Category = apitypes.NotificationCategoryMention
	} else if slices.Contains(e.mutedUserIDs, recipient.UserID) {
		isEnabled = false
	}
	if !preferences.Previews {
		message := *notification.Message
		message.Preview = nil
		notification.Message = &message
	}
	return notification, isEnabled
}

func newMessageEvent(created chat.NewMessage) event {
	message := created.Message
	preview := apitypes.NotificationPreview{Kind: message.Kind, Body: fmt.Sprintf("%.*s", maxPreviewLength, message.Body)}
	if message.Attachment != nil {
		preview.AttachmentName = message.Attachment.Name
	}
	return event{
		recipientIDs:     created.RecipientIDs,
		mutedUserIDs:     created.MutedUserIDs,
		mentionedUserIDs: message.MentionedUserIDs,
		notification: apitypes.Notification{
			Category:   apitypes.NotificationCategoryMessage,
			OccurredAt: message.SentAt,
			Sender:     parseSender(message.SenderID),
			Message: &apitypes.NotificationMessage{
				ID:                message.ID,
				SequenceNumber:    message.SequenceNumber,
				ConversationID:    message.ConversationID,
				ConversationType:  created.ConversationType,
				ConversationTitle: created.ConversationTitle,
				Preview:           &preview,
			},
		},
	}
}

// parseSender reads a message's senderID, which is a user id or an outside number.
func parseSender(senderID string) apitypes.NotificationSender {
	if userID, err := uuid.Parse(senderID); err == nil {
		return apitypes.NotificationSender{UserID: &userID}
	}
	return apitypes.NotificationSender{E164: senderID}
}

func newCallEvent(category apitypes.NotificationCategory, missed call.MissedCall, occurredAt time.Time) event {
	return event{
		recipientIDs: []uuid.UUID{missed.UserID},
		notification: apitypes.Notification{
			Category:   category,
			OccurredAt: occurredAt,
			Sender:     apitypes.NotificationSender{UserID: missed.RemoteUserID, E164: missed.RemoteNumber, Name: missed.RemoteName},
			CallID:     &missed.CallID,
		},
	}
}
