package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/auth"
	"ringwell/internal/database"
	"ringwell/internal/files"
)

// VisibleMessages starts a query over the messages that userID may see, in any conversation.
// The rule itself is the SQL function list_visible_messages.
func VisibleMessages(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("visible_messages").Where("viewer_id = ?", userID)
}

// OpenAttachment returns the file of a message that actor may see, or an upload of actor that is not yet sent.
// The caller closes the blob.
func (s *Service) OpenAttachment(ctx context.Context, actor auth.Actor, key uuid.UUID) (files.File, *files.Blob, error) {
	var messageCount int64
	if err := VisibleMessages(s.db.WithContext(ctx), actor.UserID).Where("file_id = ?", key).Count(&messageCount).Error; err != nil {
		return files.File{}, nil, fmt.Errorf("check access to file %s: %w", key, err)
	}
	if messageCount == 0 {
		return s.files.OpenUpload(ctx, actor, key)
	}
	return s.files.OpenContent(ctx, key)
}

func getVisibleMessage(db *gorm.DB, userID, messageID uuid.UUID) (*message, error) {
	var row message
	err := VisibleMessages(db, userID).Select(messageColumns).Where("id = ?", messageID).Take(&row).Error
	return &row, replaceNotFound(err, ErrMessageNotFound)
}

func listVisibleMessages(db *gorm.DB, userID uuid.UUID, messageIDs []uuid.UUID) ([]*message, error) {
	if len(messageIDs) == 0 {
		return nil, nil
	}
	var rows []*message
	err := VisibleMessages(db, userID).Select(messageColumns).Where("id = ANY(?)", database.Array[uuid.UUID](messageIDs)).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list %d messages by id: %w", len(messageIDs), err)
	}
	return rows, nil
}
