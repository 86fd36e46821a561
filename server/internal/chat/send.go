package chat

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

// SendMessage stores a message and publishes it. It returns after the commit.
// A repeated request.ClientID returns the message stored the first time and has no other effect.
func (s *Service) SendMessage(ctx context.Context, actor auth.Actor, request apitypes.SendMessageRequest) (apitypes.Message, error) {
	if err := validateSend(request); err != nil {
		return apitypes.Message{}, err
	}
	if request.Kind == apitypes.MessageKindText && request.ReplyToMessageID == nil {
		row, err := s.sendInBatch(ctx, actor, request)
		if err != nil {
			return apitypes.Message{}, err
		}
		if row != nil {
			return row.toAPI(), nil
		}
	}
	return s.sendInTransaction(ctx, actor, request)
}

// sendInBatch is the fast path of a plain text between colleagues. It returns nil when the send needs
// sendInTransaction: in an SMS thread, for a non-member, for a repeated clientId, or after a roster change.
func (s *Service) sendInBatch(ctx context.Context, actor auth.Actor, request apitypes.SendMessageRequest) (*message, error) {
	members, err := s.getCachedRoster(ctx, request.ConversationID, actor.UserID)
	if members == nil || members.Type == typeSMS {
		return nil, err
	}
	row := buildMessage(actor, request)
	row.Details.MentionedUserIDs = members.filterMembers(request.MentionedUserIDs)
	row.SentAt = s.clock.Now()
	row.updateSearchVector()
	if !s.sendQueue.submit(row, members) {
		return nil, nil
	}
	return row, nil
}

func (s *Service) sendInTransaction(ctx context.Context, actor auth.Actor, request apitypes.SendMessageRequest) (apitypes.Message, error) {
	var result apitypes.Message
	err := s.transactAsMember(ctx, actor, request.ConversationID, func(t *transaction, membership Membership) error {
		row, err := t.getSentMessage(actor, request)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			row, err = t.storeMessage(ctx, actor, membership, request)
		} else if err == nil && membership.hasLeft() && row.SequenceNumber > membership.VisibleAfterSequenceNumber {
			// A former member gets their snapshot, without later reactions.
			row, err = getVisibleMessage(t.db, actor.UserID, row.ID)
		}
		if err != nil {
			return err
		}
		result, err = presentMessage(t.db, actor.UserID, row)
		return err
	})
	return result, err
}

func (t *transaction) getSentMessage(actor auth.Actor, request apitypes.SendMessageRequest) (*message, error) {
	var row message
	err := t.db.Select(messageColumns).Where("sender_id = ? AND client_id = ?", actor.UserID, request.ClientID).Take(&row).Error
	if err == nil && row.ConversationID != request.ConversationID {
		return nil, ErrClientIDConflict
	}
	return &row, err
}

func (t *transaction) storeMessage(
	ctx context.Context, actor auth.Actor, membership Membership, request apitypes.SendMessageRequest,
) (*message, error) {
	if request.Kind == apitypes.MessageKindComment && t.conversation.Type != typeSMS {
		return nil, ErrCommentNotAllowed
	}
	if _, err := t.requireWriter(membership); err != nil {
		return nil, err
	}
	row := buildMessage(actor, request)
	if err := t.checkReplyTarget(actor, row); err != nil {
		return nil, err
	}
	if err := t.attachFile(ctx, actor, row, request); err != nil {
		return nil, err
	}
	if t.conversation.Type == typeSMS && row.Kind != apitypes.MessageKindComment {
		return row, t.sendText(ctx, row)
	}
	if err := t.setMentions(row, request.MentionedUserIDs); err != nil {
		return nil, err
	}
	return row, t.appendMessage(row)
}

func buildMessage(actor auth.Actor, request apitypes.SendMessageRequest) *message {
	return &message{
		ID:               createOrderedID(),
		ConversationID:   request.ConversationID,
		SenderID:         &actor.UserID,
		ClientID:         &request.ClientID,
		Kind:             request.Kind,
		Body:             request.Body,
		ReplyToMessageID: request.ReplyToMessageID,
	}
}

func (t *transaction) checkReplyTarget(actor auth.Actor, row *message) error {
	if row.ReplyToMessageID == nil {
		return nil
	}
	target, err := getVisibleMessage(t.db, actor.UserID, *row.ReplyToMessageID)
	if errors.Is(err, ErrMessageNotFound) || (err == nil && target.ConversationID != row.ConversationID) {
		return ErrReplyTargetNotFound
	}
	return err
}

func (t *transaction) attachFile(ctx context.Context, actor auth.Actor, row *message, request apitypes.SendMessageRequest) error {
	if len(request.AttachmentKeys) == 0 {
		return nil
	}
	file, err := t.service.files.Claim(ctx, t.db, &actor.UserID, request.AttachmentKeys[0])
	if err != nil {
		return err
	}
	if (row.Kind == apitypes.MessageKindImage && !file.IsImage()) || (row.Kind == apitypes.MessageKindAudio && !file.IsRecording()) {
		return ErrAttachmentInvalid.WithMessagef("kind %s does not accept a file of type %s", row.Kind, file.ContentType)
	}
	row.FileID = &file.ID
	row.Details.Attachment = new(file.ToAttachment())
	if row.Kind == apitypes.MessageKindImage {
		row.Details.AlbumID = request.AlbumID
	}
	if row.Kind == apitypes.MessageKindAudio {
		row.Details.DurationSec = request.DurationSec
		row.Details.Waveform = request.Waveform
	}
	return nil
}
