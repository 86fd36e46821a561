package chat

import (
	"fmt"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

// appendMessage stores row under the conversation's next sequence number, and publishes it after the commit.
func (t *transaction) appendMessage(row *message) error {
	row.ConversationID = t.conversation.ID
	row.SentAt = t.now
	row.updateSearchVector()
	group := &appendGroup{rosterVersion: t.conversation.RosterVersion, rows: []*message{row}}
	if err := appendMessages(t.db, map[uuid.UUID]*appendGroup{t.conversation.ID: group}, t.now); err != nil {
		return err
	}
	t.conversation.Revision++
	return t.publishMessage(FrameMessageNew, row)
}

func (t *transaction) appendSystemMessage(actorID uuid.UUID, event apitypes.SystemEvent) error {
	return t.appendMessage(&message{
		ID:       createOrderedID(),
		SenderID: &actorID,
		Kind:     apitypes.MessageKindSystem,
		Details:  messageDetails{SystemEvent: &event},
	})
}

// saveMessage writes a changed row under the conversation's next revision.
func (t *transaction) saveMessage(row *message) error {
	t.conversation.Revision++
	if err := t.saveConversation(); err != nil {
		return err
	}
	row.Revision = t.conversation.Revision
	row.updateSearchVector()
	err := t.db.Select("revision", "body", "file_id", "reply_to_message_id", "details", "search_vector", "edited_at", "deleted_at").
		Updates(row).Error
	if err != nil {
		return fmt.Errorf("update message %s: %w", row.ID, err)
	}
	return t.publishMessage(FrameMessageUpdate, row)
}
