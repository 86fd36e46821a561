package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

const importBatchSize = 2000

// ImportedMessage is a plain message of a colleague, for ImportMessages.
type ImportedMessage struct {
	SenderID uuid.UUID
	Body     string
}

// ImportMessages appends messages to a conversation in bulk. They raise no notification and reach no carrier;
// connected members are told to fetch the conversation again.
func (s *Service) ImportMessages(ctx context.Context, conversationID uuid.UUID, messages []ImportedMessage) error {
	return s.transact(ctx, func(t *transaction) error {
		if err := t.lockConversation("id = ?", conversationID); err != nil {
			return err
		}
		for batch := range slices.Chunk(messages, importBatchSize) {
			rows := make([]*message, len(batch))
			for index, imported := range batch {
				rows[index] = &message{ID: createOrderedID(), SenderID: &imported.SenderID, Kind: apitypes.MessageKindText, Body: imported.Body}
			}
			if err := t.insertMessages(rows...); err != nil {
				return err
			}
		}
		return t.publishConversationToMembers()
	})
}
