package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/call"
	"ringwell/internal/chat"
)

const maxMissedCount = 50

// ListMissed returns the notifications for what arrived after since and is still unread, as a push vendor
// would replay them to a device that was unreachable. A nil since lists none.
func (s *Service) ListMissed(ctx context.Context, actor auth.Actor, since *time.Time) (apitypes.NotificationList, error) {
	list := apitypes.NotificationList{Notifications: []apitypes.Notification{}, CheckedAt: s.clock.Now()}
	if since == nil {
		return list, nil
	}
	subscribersByID, err := s.loadSubscribers(ctx, []uuid.UUID{actor.UserID})
	if err != nil || len(subscribersByID) == 0 {
		return list, err
	}
	messageEvents, err := s.loadUnreadMessages(ctx, actor.UserID, *since)
	if err != nil {
		return list, fmt.Errorf("load unread messages: %w", err)
	}
	callEvents, err := s.loadUnseenCalls(ctx, actor.UserID, *since)
	if err != nil {
		return list, fmt.Errorf("load unseen calls: %w", err)
	}
	for _, missed := range slices.Concat(messageEvents, callEvents) {
		if notification, isNotified := missed.selectNotification(subscribersByID[actor.UserID]); isNotified {
			list.Notifications = append(list.Notifications, notification)
		}
	}
	slices.SortFunc(list.Notifications, func(a, b apitypes.Notification) int { return a.OccurredAt.Compare(b.OccurredAt) })
	return list, nil
}

type unreadMessage struct {
	ID                uuid.UUID
	SequenceNumber    int64
	ConversationID    uuid.UUID
	ConversationType  apitypes.ConversationType
	ConversationTitle string
	SenderID          string
	Kind              apitypes.MessageKind
	Body              string
	AttachmentName    string
	SentAt            time.Time
	IsMention         bool
}

// loadUnreadMessages returns one unread message per conversation: the newest mention, or else, unless
// the conversation is muted, the newest message. It inspects the 100 newest unread messages of each.
func (s *Service) loadUnreadMessages(ctx context.Context, userID uuid.UUID, since time.Time) ([]event, error) {
	messages, err := gorm.G[unreadMessage](s.db).Raw(`
		SELECT selected.*, conversations.type AS conversation_type, conversations.title AS conversation_title
		FROM memberships
		JOIN conversations ON conversations.id = memberships.conversation_id AND conversations.changed_at > @since
		CROSS JOIN LATERAL (
			SELECT * FROM (
				SELECT id, sequence_number, conversation_id, kind, body, sent_at, deleted_at,
					coalesce(CAST(sender_id AS text), sender_number) AS sender_id,
					coalesce(details -> 'attachment' ->> 'name', '') AS attachment_name,
					coalesce(jsonb_exists(details -> 'mentionedUserIds', CAST(memberships.user_id AS text)), false) AS is_mention
				FROM list_visible_messages(memberships)
				WHERE sequence_number > memberships.last_read_sequence_number
				ORDER BY sequence_number DESC LIMIT 100
			) AS unread
			WHERE sent_at > @since AND deleted_at IS NULL AND kind <> 'system'
				AND sender_id <> CAST(memberships.user_id AS text) AND (is_mention OR NOT memberships.muted)
			ORDER BY is_mention DESC, sequence_number DESC LIMIT 1
		) AS selected
		WHERE memberships.user_id = @userID AND memberships.state = 'active'
		ORDER BY selected.sent_at DESC LIMIT @limit`,
		map[string]any{"userID": userID, "since": since, "limit": maxMissedCount}).Find(ctx)
	missed := make([]event, len(messages))
	for index, message := range messages {
		missed[index] = message.toEvent(userID)
	}
	return missed, err
}

func (m unreadMessage) toEvent(userID uuid.UUID) event {
	message := apitypes.Message{
		ID:             m.ID,
		SequenceNumber: m.SequenceNumber,
		ConversationID: m.ConversationID,
		SenderID:       m.SenderID,
		Kind:           m.Kind,
		Body:           m.Body,
		Attachment:     &apitypes.Attachment{Name: m.AttachmentName},
		SentAt:         m.SentAt,
	}
	if m.IsMention {
		message.MentionedUserIDs = []uuid.UUID{userID}
	}
	return newMessageEvent(chat.NewMessage{ConversationType: m.ConversationType, ConversationTitle: m.ConversationTitle, Message: message})
}

type unseenCall struct {
	call.MissedCall
	HasVoicemail bool
	OccurredAt   time.Time
}

// loadUnseenCalls returns the unseen missed calls and the unheard voicemail, which dates from the end of its recording.
func (s *Service) loadUnseenCalls(ctx context.Context, userID uuid.UUID, since time.Time) ([]event, error) {
	calls, err := gorm.G[unseenCall](s.db).Raw(`
		SELECT * FROM (
			SELECT calls.id AS call_id, calls.user_id, remote_user_id, remote_number, remote_name,
				voicemails.call_id IS NOT NULL AS has_voicemail,
				ended_at + make_interval(secs => coalesce(voicemails.duration_sec, 0)) AS occurred_at
			FROM calls LEFT JOIN voicemails ON voicemails.call_id = calls.id
			WHERE calls.user_id = ? AND direction = 'missed'
				AND started_at > CAST(? AS timestamptz) - interval '1 hour'
				AND coalesce(NOT voicemails.is_heard, NOT is_seen AND end_reason IS DISTINCT FROM ?)
		) AS unseen
		WHERE occurred_at > ? ORDER BY occurred_at DESC LIMIT ?`,
		userID, since, apitypes.CallEndReasonDeclined, since, maxMissedCount).Find(ctx)
	missed := make([]event, len(calls))
	for index, unseen := range calls {
		category := apitypes.NotificationCategoryMissedCall
		if unseen.HasVoicemail {
			category = apitypes.NotificationCategoryVoicemail
		}
		missed[index] = newCallEvent(category, unseen.MissedCall, unseen.OccurredAt)
	}
	return missed, err
}
