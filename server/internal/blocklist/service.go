package blocklist

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/clock"
	"ringwell/internal/database"
	"ringwell/internal/events"
	"ringwell/internal/organization"
	"ringwell/internal/phonenumber"
)

// EventBlocksChanged tells a device to call ListEntries.
const EventBlocksChanged = "blocks:changed"

const attemptPageSize = 50

// senderPattern matches the inbound identities that are not phone numbers: a short code or a sender name.
var senderPattern = regexp.MustCompile(`^([0-9]{3,8}|.*\pL.*)$`)

// Service implements the operations on a user's block list.
type Service struct {
	db    *gorm.DB
	bus   *events.Bus
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, bus *events.Bus, timeSource clock.Clock) *Service {
	return &Service{db: db, bus: bus, clock: timeSource}
}

// ListEntries returns actor's blocked numbers, newest first.
func (s *Service) ListEntries(ctx context.Context, actor auth.Actor) ([]apitypes.BlockEntry, error) {
	entries := []apitypes.BlockEntry{}
	err := s.db.WithContext(ctx).Where("user_id = ?", actor.UserID).Order("created_at DESC, e164").Find(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("list block entries of user %s: %w", actor.UserID, err)
	}
	return entries, nil
}

// BlockNumber blocks a phone number, short code or sender name. Blocking it again returns the same entry.
func (s *Service) BlockNumber(ctx context.Context, actor auth.Actor, input string) (apitypes.BlockEntry, error) {
	tenant, err := organization.GetOrganization(ctx, s.db, actor.OrganizationID)
	if err != nil {
		return apitypes.BlockEntry{}, err
	}
	identity := phonenumber.NormalizeInbound(input, tenant.Region)
	if !strings.HasPrefix(identity, "+") && !senderPattern.MatchString(identity) {
		return apitypes.BlockEntry{}, apperror.NewInvalidField("number", "must be a phone number with its area code, a short code or a sender name")
	}
	var entry apitypes.BlockEntry
	err = s.db.WithContext(ctx).Raw(`
		INSERT INTO block_entries (user_id, e164, created_at) VALUES (?, ?, ?)
		ON CONFLICT (user_id, e164) DO UPDATE SET e164 = excluded.e164
		RETURNING *`, actor.UserID, identity, s.clock.Now()).Scan(&entry).Error
	if err != nil {
		return apitypes.BlockEntry{}, fmt.Errorf("block a number for user %s: %w", actor.UserID, err)
	}
	s.PublishChange(actor.UserID)
	return entry, nil
}

// BlockContact blocks numbers and links them to contactID, so that ExtendContactBlocks applies to actor.
func (s *Service) BlockContact(ctx context.Context, actor auth.Actor, contactID uuid.UUID, numbers database.Array[string]) error {
	err := s.db.WithContext(ctx).Exec(`
		INSERT INTO block_entries (user_id, e164, contact_id, created_at)
		SELECT DISTINCT ?::uuid, unnest(?::text[]), ?::uuid, ?::timestamptz
		ON CONFLICT (user_id, e164) DO UPDATE SET contact_id = excluded.contact_id`,
		actor.UserID, numbers, contactID, s.clock.Now()).Error
	if err != nil {
		return fmt.Errorf("block contact %s: %w", contactID, err)
	}
	s.PublishChange(actor.UserID)
	return nil
}

// DeleteEntry unblocks one number. The other numbers of its contact stay blocked, each on its own.
func (s *Service) DeleteEntry(ctx context.Context, actor auth.Actor, entryID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var deleted []apitypes.BlockEntry
		if err := tx.Raw("DELETE FROM block_entries WHERE id = ? AND user_id = ? RETURNING *", entryID, actor.UserID).Scan(&deleted).Error; err != nil {
			return err
		}
		if len(deleted) == 0 {
			return apperror.ErrNotFound.WithMessagef("block entry %s does not exist", entryID)
		}
		if deleted[0].ContactID == nil {
			return nil
		}
		return DetachContact(tx, *deleted[0].ContactID, []uuid.UUID{actor.UserID})
	})
	if err != nil {
		return fmt.Errorf("delete block entry %s: %w", entryID, err)
	}
	s.PublishChange(actor.UserID)
	return nil
}

// ListAttempts returns one page of actor's log, newest first. cursor is nil for the first page.
func (s *Service) ListAttempts(ctx context.Context, actor auth.Actor, cursor *int64) (apitypes.BlockedAttemptPage, error) {
	query := s.db.WithContext(ctx).Where("user_id = ?", actor.UserID).Order("id DESC").Limit(attemptPageSize + 1)
	if cursor != nil {
		query = query.Where("id < ?", *cursor)
	}
	page := apitypes.BlockedAttemptPage{Attempts: []apitypes.BlockedAttempt{}}
	if err := query.Find(&page.Attempts).Error; err != nil {
		return page, fmt.Errorf("list blocked attempts of user %s: %w", actor.UserID, err)
	}
	if len(page.Attempts) > attemptPageSize {
		page.Attempts = page.Attempts[:attemptPageSize]
		page.NextCursor = &page.Attempts[attemptPageSize-1].ID
	}
	return page, nil
}

// ExtendContactBlocks blocks numbers for each user who blocks contactID as a whole.
// It returns the users whose list changed; pass them to PublishChange after tx commits.
func (s *Service) ExtendContactBlocks(tx *gorm.DB, contactID uuid.UUID, numbers database.Array[string]) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := tx.Raw(`
		INSERT INTO block_entries (user_id, e164, contact_id, created_at)
		SELECT user_id, unnest(?::text[]), contact_id, ? FROM block_entries WHERE contact_id = ?
		ON CONFLICT DO NOTHING
		RETURNING user_id`, numbers, s.clock.Now(), contactID).Scan(&userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("extend blocks of contact %s: %w", contactID, err)
	}
	return userIDs, nil
}

// DetachContact keeps the blocked numbers of contactID for userIDs, but stops following that contact.
func DetachContact(tx *gorm.DB, contactID uuid.UUID, userIDs database.Array[uuid.UUID]) error {
	if err := tx.Exec("UPDATE block_entries SET contact_id = NULL WHERE contact_id = ? AND user_id = ANY (?)", contactID, userIDs).Error; err != nil {
		return fmt.Errorf("detach blocks from contact %s: %w", contactID, err)
	}
	return nil
}

// PublishChange tells the devices of userIDs to list their entries again.
func (s *Service) PublishChange(userIDs ...uuid.UUID) {
	s.bus.SendToUsers(userIDs, EventBlocksChanged, nil)
}
