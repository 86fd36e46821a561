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
	var started *transaction
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		started = s.wrapTransaction(db)
		return change(started)
	})
	if err == nil {
		started.publish()
	}
	return err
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

func (s *Service) wrapTransaction(db *gorm.DB) *transaction {
	return &transaction{service: s, db: db, now: s.clock.Now()}
}

func (t *transaction) onCommit(callback func()) {
	t.afterCommit = append(t.afterCommit, callback)
}

func (t *transaction) publish() {
	for _, callback := range t.afterCommit {
		callback()
	}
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

// insertMessages appends rows without publishing them.
func (t *transaction) insertMessages(rows ...*message) error {
	for _, row := range rows {
		row.ConversationID = t.conversation.ID
		row.SentAt = t.now
		row.updateSearchVector()
	}
	group := &appendGroup{rosterVersion: t.conversation.RosterVersion, rows: rows}
	t.conversation.Revision += int64(len(rows))
	return appendMessages(t.db, map[uuid.UUID]*appendGroup{t.conversation.ID: group}, t.now)
}

func (t *transaction) appendMessage(row *message) error {
	if err := t.insertMessages(row); err != nil {
		return err
	}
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
