package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

// ListMembers returns the active members of a conversation in joining order.
// It returns ErrNotMember when actor has left it.
func (s *Service) ListMembers(ctx context.Context, actor auth.Actor, conversationID uuid.UUID) ([]uuid.UUID, error) {
	db := s.db.WithContext(ctx)
	membership, err := getMembership(db, conversationID, actor.UserID)
	if err != nil {
		return nil, err
	}
	if membership.hasLeft() {
		return nil, ErrNotMember
	}
	userIDs, err := listCountedMemberIDs(db, conversationID)
	if err != nil {
		return nil, err
	}
	return append([]uuid.UUID{}, userIDs...), nil
}

// JoinConversation joins a channel for the first time, with all its history, or rejoins any conversation from now on.
func (s *Service) JoinConversation(ctx context.Context, actor auth.Actor, conversationID uuid.UUID) (apitypes.Conversation, error) {
	return s.transactAndGet(ctx, actor, func(t *transaction) error {
		if err := t.lockConversation("id = ? AND organization_id = ?", conversationID, actor.OrganizationID); err != nil {
			return err
		}
		membership, err := getMembership(t.db, conversationID, actor.UserID)
		isFirstChannelJoin := errors.Is(err, ErrConversationNotFound) && t.conversation.Type == typeChannel
		switch {
		case membership.hasLeftWhilePending():
			return t.restorePendingMember(membership)
		case isFirstChannelJoin || membership.State == stateLeft:
			return t.joinConversation(actor.UserID)
		case membership.State == stateRemoved:
			return ErrInvitationRequired
		default:
			return err
		}
	})
}

func (t *transaction) joinConversation(userID uuid.UUID) error {
	if err := t.activateMembers([]uuid.UUID{userID}, 0); err != nil {
		return err
	}
	return t.recordMemberEvent(userID, apitypes.SystemEvent{Type: apitypes.SystemEventTypeMemberJoined})
}

// LeaveConversation stops delivery to actor, who keeps what was visible until now.
func (s *Service) LeaveConversation(ctx context.Context, actor auth.Actor, conversationID uuid.UUID) (apitypes.Conversation, error) {
	return s.changeConversation(ctx, actor, conversationID, func(t *transaction, membership Membership) error {
		if err := t.requireType(typeGroup, typeChannel, typeSMS); err != nil || membership.hasLeft() {
			return err
		}
		if membership.State == stateActive {
			if err := t.recordMemberEvent(actor.UserID, apitypes.SystemEvent{Type: apitypes.SystemEventTypeMemberLeft}); err != nil {
				return err
			}
		}
		return t.deactivateMember(actor.UserID, stateLeft)
	})
}

// AddMembers adds those of userIDs who are not active members. One who was a member before sees messages from now on.
func (s *Service) AddMembers(
	ctx context.Context, actor auth.Actor, conversationID uuid.UUID, userIDs []uuid.UUID,
) (apitypes.Conversation, error) {
	return s.changeConversation(ctx, actor, conversationID, func(t *transaction, membership Membership) error {
		if err := t.requireType(typeGroup, typeChannel, typeSMS); err != nil {
			return err
		}
		if membership.hasLeft() {
			return ErrNotMember
		}
		addedIDs, err := t.filterNonMembers(actor, userIDs)
		if err != nil || len(addedIDs) == 0 {
			return err
		}
		// A pending actor becomes active only together with a system line, which the other members see.
		if membership, err = t.requireWriter(membership); err != nil {
			return err
		}
		if t.conversation.Type == typeSMS {
			err = t.activateTeammates(ctx, membership, addedIDs)
		} else {
			err = t.activateMembers(addedIDs, 0)
		}
		if err != nil {
			return err
		}
		return t.recordMemberEvent(actor.UserID, apitypes.SystemEvent{Type: apitypes.SystemEventTypeMembersAdded, UserIDs: addedIDs})
	})
}

func (t *transaction) filterNonMembers(actor auth.Actor, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	colleagueIDs, err := getColleagueIDs(t.db, actor, userIDs)
	if err != nil {
		return nil, err
	}
	members, err := loadRoster(t.db, t.conversation.ID)
	if err != nil {
		return nil, err
	}
	return excludeIDs(colleagueIDs, members.UserIDs...), nil
}

// RemoveMember removes userID from a group. That user can return only by being added.
func (s *Service) RemoveMember(ctx context.Context, actor auth.Actor, conversationID, userID uuid.UUID) (apitypes.Conversation, error) {
	if userID == actor.UserID {
		return s.LeaveConversation(ctx, actor, conversationID)
	}
	return s.changeConversation(ctx, actor, conversationID, func(t *transaction, membership Membership) error {
		if err := t.requireType(typeGroup); err != nil {
			return err
		}
		if _, err := t.requireWriter(membership); err != nil {
			return err
		}
		target, err := getMembership(t.db, conversationID, userID)
		if errors.Is(err, ErrConversationNotFound) {
			return ErrUserNotFound.WithMessagef("user %s is not a member of the conversation", userID)
		}
		if err != nil || target.State == stateRemoved {
			return err
		}
		event := apitypes.SystemEvent{Type: apitypes.SystemEventTypeMemberRemoved, UserIDs: []uuid.UUID{userID}}
		if err := t.recordMemberEvent(actor.UserID, event); err != nil {
			return err
		}
		if err := t.createTitleSnapshot(userID); err != nil {
			return err
		}
		return t.deactivateMember(userID, stateRemoved)
	})
}
