package chat

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/database"
	"ringwell/internal/organization"
)

// DirectKey returns the unique_key of the direct chat between two users, in either order.
func DirectKey(firstUserID, secondUserID uuid.UUID) string {
	first, second := firstUserID.String(), secondUserID.String()
	return min(first, second) + "," + max(first, second)
}

// OpenDirectConversation returns the one direct chat between actor and userID, and creates it if needed.
func (s *Service) OpenDirectConversation(ctx context.Context, actor auth.Actor, userID uuid.UUID) (apitypes.Conversation, error) {
	if userID == actor.UserID {
		return apitypes.Conversation{}, ErrCannotMessageSelf
	}
	return s.transactAndGet(ctx, actor, func(t *transaction) error {
		isCreated, err := t.createConversation(Conversation{
			OrganizationID: actor.OrganizationID,
			Type:           typeDirect,
			UniqueKey:      new(DirectKey(actor.UserID, userID)),
		})
		if err != nil || !isCreated {
			return err
		}
		if _, err := getColleagueIDs(t.db, actor, []uuid.UUID{userID}); err != nil {
			return err
		}
		return t.activateMembers([]uuid.UUID{actor.UserID, userID}, 0)
	})
}

// CreateGroupConversation creates a group of actor and request.UserIDs.
func (s *Service) CreateGroupConversation(
	ctx context.Context, actor auth.Actor, request apitypes.CreateGroupConversationRequest,
) (apitypes.Conversation, error) {
	return s.transactAndGet(ctx, actor, func(t *transaction) error {
		colleagueIDs, err := getColleagueIDs(t.db, actor, request.UserIDs)
		if err != nil {
			return err
		}
		if len(colleagueIDs) == 0 {
			return ErrCannotMessageSelf
		}
		group := Conversation{OrganizationID: actor.OrganizationID, Type: typeGroup}
		if err := group.setTitle(request.Title); err != nil {
			return err
		}
		if _, err := t.createConversation(group); err != nil {
			return err
		}
		return t.addInitialMembers(actor, colleagueIDs)
	})
}

// addInitialMembers makes actor and colleagueIDs the members of a new group or channel, and records its creation.
func (t *transaction) addInitialMembers(actor auth.Actor, colleagueIDs []uuid.UUID) error {
	if err := t.activateMembers(append(colleagueIDs, actor.UserID), 0); err != nil {
		return err
	}
	return t.appendSystemMessage(actor.UserID, apitypes.SystemEvent{Type: apitypes.SystemEventTypeCreated, Title: t.conversation.Title})
}

// getColleagueIDs returns userIDs without actor and without repeats.
// It returns ErrUserNotFound unless each is an active user of actor's organization.
func getColleagueIDs(db *gorm.DB, actor auth.Actor, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	var foundIDs []uuid.UUID
	err := db.Model(&organization.User{}).Order("name").
		Where("organization_id = ? AND is_active AND id = ANY(?)", actor.OrganizationID, database.Array[uuid.UUID](userIDs)).
		Pluck("id", &foundIDs).Error
	if err != nil {
		return nil, fmt.Errorf("look up %d users: %w", len(userIDs), err)
	}
	for _, userID := range userIDs {
		if !slices.Contains(foundIDs, userID) {
			return nil, ErrUserNotFound.WithMessagef("user %s is not an active user of the organization", userID)
		}
	}
	return excludeIDs(foundIDs, actor.UserID), nil
}
