package chat

import (
	"context"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

// EditMessage replaces the body and mentions of actor's own text or comment.
func (s *Service) EditMessage(
	ctx context.Context, actor auth.Actor, messageID uuid.UUID, request apitypes.EditMessageRequest,
) (apitypes.Message, error) {
	if err := validateContent(request.Body, request.MentionedUserIDs); err != nil {
		return apitypes.Message{}, err
	}
	if isBlank(request.Body) {
		return apitypes.Message{}, ErrMessageEmpty
	}
	return s.changeMessage(ctx, actor, messageID, func(t *transaction, row *message) error {
		if err := checkRetractable(actor, row); err != nil {
			return err
		}
		if row.DeletedAt != nil || row.FileID != nil {
			return ErrMessageImmutable.WithMessagef("only an undeleted message of kind text or comment can be edited")
		}
		row.Body = request.Body
		row.EditedAt = &t.now
		if err := t.setMentions(row, request.MentionedUserIDs); err != nil {
			return err
		}
		if err := t.createSnapshots(row.ID); err != nil {
			return err
		}
		return t.saveMessage(row)
	})
}

// DeleteMessage erases the content and attachment of actor's own message. The row stays, so that
// catch-up reports the deletion and a repeated clientId does not bring the message back.
func (s *Service) DeleteMessage(ctx context.Context, actor auth.Actor, messageID uuid.UUID) (apitypes.Message, error) {
	return s.changeMessage(ctx, actor, messageID, func(t *transaction, row *message) error {
		if err := checkRetractable(actor, row); err != nil || row.DeletedAt != nil {
			return err
		}
		if row.FileID != nil {
			if err := s.files.Release(ctx, t.db, *row.FileID); err != nil {
				return err
			}
		}
		if err := t.deleteSnapshots(row.ID); err != nil {
			return err
		}
		row.Body = ""
		row.FileID = nil
		row.ReplyToMessageID = nil
		row.Details = messageDetails{}
		row.EditedAt = nil
		row.DeletedAt = &t.now
		return t.saveMessage(row)
	})
}

// changeMessage calls change with a message that actor may see, in a conversation where actor is an active member.
func (s *Service) changeMessage(
	ctx context.Context, actor auth.Actor, messageID uuid.UUID, change func(*transaction, *message) error,
) (apitypes.Message, error) {
	unlocked, err := getVisibleMessage(s.db.WithContext(ctx), actor.UserID, messageID)
	if err != nil {
		return apitypes.Message{}, err
	}
	var result apitypes.Message
	err = s.transactAsMember(ctx, actor, unlocked.ConversationID, func(t *transaction, membership Membership) error {
		if membership.State != stateActive {
			return ErrNotMember
		}
		row, err := getVisibleMessage(t.db, actor.UserID, messageID)
		if err != nil {
			return err
		}
		if err := change(t, row); err != nil {
			return err
		}
		result, err = presentMessage(t.db, actor.UserID, row)
		return err
	})
	return result, err
}

// checkRetractable returns an error unless actor may edit or delete row.
func checkRetractable(actor auth.Actor, row *message) error {
	switch {
	case !row.isSentBy(actor.UserID):
		return ErrNotSender
	case row.Kind == apitypes.MessageKindSystem:
		return ErrMessageImmutable.WithMessagef("a message of kind system cannot be edited or deleted")
	case len(row.Details.Deliveries) > 0:
		return ErrMessageImmutable.WithMessagef("a text to a customer cannot be edited or deleted")
	}
	return nil
}

func (t *transaction) setMentions(row *message, userIDs []uuid.UUID) error {
	row.Details.MentionedUserIDs = nil
	if len(userIDs) == 0 {
		return nil
	}
	members, err := loadRoster(t.db, t.conversation.ID)
	if err != nil {
		return err
	}
	row.Details.MentionedUserIDs = members.filterMembers(userIDs)
	return nil
}
