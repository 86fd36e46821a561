package chat

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

// transaction is a database transaction that holds one conversation's row lock.
// Every change to a conversation's messages or members is serialized by that lock.
type transaction struct {
	service      *Service
	db           *gorm.DB
	now          time.Time
	conversation Conversation
	afterCommit  []func()
}

// transact runs change in a database transaction and publishes its events after the commit.
func (s *Service) transact(ctx context.Context, change func(*transaction) error) error {
	t := &transaction{service: s}
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		t.db, t.now = db, s.clock.Now()
		return change(t)
	})
	if err != nil {
		return err
	}
	for _, callback := range t.afterCommit {
		callback()
	}
	return nil
}

// transactAsMember is transact with conversationID locked. actor has a membership of it, in any state.
func (s *Service) transactAsMember(
	ctx context.Context, actor auth.Actor, conversationID uuid.UUID, change func(*transaction, Membership) error,
) error {
	return s.transact(ctx, func(t *transaction) error {
		if err := t.lockConversation("id = ? AND organization_id = ?", conversationID, actor.OrganizationID); err != nil {
			return err
		}
		membership, err := getMembership(t.db, conversationID, actor.UserID)
		if err != nil {
			return err
		}
		return change(t, membership)
	})
}

// transactAndGet is transact for a change that returns the locked conversation as actor sees it afterwards.
func (s *Service) transactAndGet(ctx context.Context, actor auth.Actor, change func(*transaction) error) (apitypes.Conversation, error) {
	var conversationID uuid.UUID
	err := s.transact(ctx, func(t *transaction) error {
		err := change(t)
		conversationID = t.conversation.ID
		return err
	})
	if err != nil {
		return apitypes.Conversation{}, err
	}
	return s.GetConversation(ctx, actor, conversationID)
}

// changeConversation is transactAsMember for a change that returns the conversation as actor sees it afterwards.
func (s *Service) changeConversation(
	ctx context.Context, actor auth.Actor, conversationID uuid.UUID, change func(*transaction, Membership) error,
) (apitypes.Conversation, error) {
	if err := s.transactAsMember(ctx, actor, conversationID, change); err != nil {
		return apitypes.Conversation{}, err
	}
	return s.GetConversation(ctx, actor, conversationID)
}

func (t *transaction) onCommit(callback func()) {
	t.afterCommit = append(t.afterCommit, callback)
}

func (t *transaction) lockConversation(condition string, arguments ...any) error {
	err := t.db.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where(condition, arguments...).Take(&t.conversation).Error
	return replaceNotFound(err, ErrConversationNotFound)
}

// createConversation inserts conversation unless its UniqueKey is taken, and locks whichever row has that key.
func (t *transaction) createConversation(conversation Conversation) (isCreated bool, err error) {
	conversation.ID = createOrderedID()
	conversation.CreatedAt = t.now
	conversation.ChangedAt = t.now
	result := t.db.Clauses(clause.OnConflict{DoNothing: true}).Create(&conversation)
	if result.Error != nil {
		return false, fmt.Errorf("create conversation of type %s: %w", conversation.Type, result.Error)
	}
	if result.RowsAffected == 1 {
		t.conversation = conversation
		return true, nil
	}
	return false, t.lockConversation("organization_id = ? AND type = ? AND unique_key = ?",
		conversation.OrganizationID, conversation.Type, conversation.UniqueKey)
}

// saveConversation writes the mutable columns of t.conversation.
func (t *transaction) saveConversation() error {
	t.conversation.ChangedAt = t.now
	return t.db.Select("unique_key", "title", "description", "revision", "roster_version", "member_count", "changed_at").
		Updates(&t.conversation).Error
}

// saveRosterChange is saveConversation for a change that makes cached rosters stale.
func (t *transaction) saveRosterChange() error {
	t.conversation.RosterVersion++
	t.onCommit(func() { rosterChanged.Publish(t.service.bus, t.conversation.ID) })
	return t.saveConversation()
}

func getMembership(db *gorm.DB, conversationID, userID uuid.UUID) (Membership, error) {
	var membership Membership
	err := db.Where("user_id = ? AND conversation_id = ?", userID, conversationID).Take(&membership).Error
	return membership, replaceNotFound(err, ErrConversationNotFound)
}

func replaceNotFound(err, replacement error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return replacement
	}
	return err
}
