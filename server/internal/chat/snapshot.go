package chat

import (
	"fmt"

	"github.com/google/uuid"
)

// createSnapshots keeps the stored content of messageID for each former member who sees it and has no snapshot yet.
// Call it before saving a change that those members must not see.
func (t *transaction) createSnapshots(messageID uuid.UUID) error {
	err := t.db.Exec(`
		INSERT INTO message_snapshots (message_id, user_id, body, details, search_vector, edited_at)
		SELECT id, user_id, body, details, search_vector, edited_at
		FROM memberships, list_visible_messages(memberships)
		WHERE id = ? AND state IN ('left', 'removed')
		ON CONFLICT DO NOTHING`, messageID).Error
	if err != nil {
		return fmt.Errorf("create snapshots of message %s: %w", messageID, err)
	}
	return nil
}

func (t *transaction) deleteSnapshots(messageID uuid.UUID) error {
	if err := t.db.Exec("DELETE FROM message_snapshots WHERE message_id = ?", messageID).Error; err != nil {
		return fmt.Errorf("delete snapshots of message %s: %w", messageID, err)
	}
	return nil
}

// createTitleSnapshot keeps the current title and description for userID, who is being removed.
func (t *transaction) createTitleSnapshot(userID uuid.UUID) error {
	err := t.db.Exec("UPDATE memberships SET title_at_removal = ?, description_at_removal = ? WHERE user_id = ? AND conversation_id = ?",
		t.conversation.Title, t.conversation.Description, userID, t.conversation.ID).Error
	if err != nil {
		return fmt.Errorf("create title snapshot for user %s: %w", userID, err)
	}
	return nil
}
