package chat

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
)

const maxQuoteLength = 200

// presentMessages maps rows to the API, with the quotes that viewerID may see.
func presentMessages(db *gorm.DB, viewerID uuid.UUID, rows []*message) ([]apitypes.Message, error) {
	var quotedIDs []uuid.UUID
	for _, row := range rows {
		if row.ReplyToMessageID != nil {
			quotedIDs = append(quotedIDs, *row.ReplyToMessageID)
		}
	}
	quotedRows, err := listVisibleMessages(db, viewerID, quotedIDs)
	if err != nil {
		return nil, err
	}
	quotesByID := map[uuid.UUID]*apitypes.MessageQuote{}
	for _, quoted := range quotedRows {
		quotesByID[quoted.ID] = quoted.toQuote()
	}
	messages := make([]apitypes.Message, len(rows))
	for index, row := range rows {
		messages[index] = row.toAPI()
		if row.ReplyToMessageID != nil {
			messages[index].ReplyTo = quotesByID[*row.ReplyToMessageID]
		}
	}
	return messages, nil
}

func presentMessage(db *gorm.DB, viewerID uuid.UUID, row *message) (apitypes.Message, error) {
	messages, err := presentMessages(db, viewerID, []*message{row})
	if err != nil {
		return apitypes.Message{}, err
	}
	return messages[0], nil
}

// toAPI maps everything but the quote, which depends on the viewer.
func (m *message) toAPI() apitypes.Message {
	result := apitypes.Message{
		ID:               m.ID,
		ConversationID:   m.ConversationID,
		ClientID:         m.ClientID,
		SequenceNumber:   m.SequenceNumber,
		Revision:         m.Revision,
		SenderID:         m.getSender(),
		IsExternal:       m.SenderID == nil,
		Kind:             m.Kind,
		Body:             m.Body,
		Attachment:       m.Details.Attachment,
		AlbumID:          m.Details.AlbumID,
		DurationSec:      m.Details.DurationSec,
		Waveform:         m.Details.Waveform,
		MentionedUserIDs: m.Details.MentionedUserIDs,
		ReplyToMessageID: m.ReplyToMessageID,
		Reactions:        m.Details.Reactions,
		SystemEvent:      m.Details.SystemEvent,
		Deliveries:       m.Details.Deliveries,
		SentAt:           m.SentAt,
		EditedAt:         m.EditedAt,
		DeletedAt:        m.DeletedAt,
		Status:           apitypes.MessageStatusSent,
	}
	if m.FileID != nil {
		result.AttachmentKeys = []uuid.UUID{*m.FileID}
	}
	return result
}

func (m *message) toQuote() *apitypes.MessageQuote {
	body := []rune(m.Body)
	return &apitypes.MessageQuote{
		ID:             m.ID,
		SequenceNumber: m.SequenceNumber,
		SenderID:       m.getSender(),
		IsExternal:     m.SenderID == nil,
		Kind:           m.Kind,
		Body:           string(body[:min(len(body), maxQuoteLength)]),
		AttachmentName: m.getAttachmentName(),
		IsDeleted:      m.DeletedAt != nil,
	}
}

func (m *message) getSender() string {
	if m.SenderID == nil {
		return *m.SenderNumber
	}
	return m.SenderID.String()
}
