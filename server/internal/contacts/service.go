package contacts

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/blocklist"
	"ringwell/internal/clock"
	"ringwell/internal/database"
	"ringwell/internal/events"
	"ringwell/internal/organization"
)

// EventContactsChanged tells a device to call ListChanges.
const EventContactsChanged = "contacts:changed"

// The errors of operations on one contact.
var (
	ErrNotFound = apperror.New(apperror.KindNotFound, "contact_not_found", "contact does not exist")
	ErrReadOnly = apperror.New(apperror.KindForbidden, "contact_read_only", "only the owner may change a personal contact")
)

// Service implements the operations on contacts and contact groups.
type Service struct {
	db     *gorm.DB
	bus    *events.Bus
	clock  clock.Clock
	blocks *blocklist.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, bus *events.Bus, timeSource clock.Clock, blocks *blocklist.Service) *Service {
	return &Service{db: db, bus: bus, clock: timeSource, blocks: blocks}
}

// Contact is a row of the contacts table.
type Contact struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	// OwnerUserID is nil for a contact of the organization.
	OwnerUserID *uuid.UUID
	Scope       apitypes.ContactScope
	Fields
	SearchVector string `gorm:"->:false;<-"`
	Revision     int64
	CreatedAt    time.Time
	UpdatedAt    time.Time
	DeletedAt    *time.Time
	// RecipientUserIDs are the colleagues with an unrevoked share. selectContacts fills it.
	RecipientUserIDs database.Array[uuid.UUID] `gorm:"->"`
}

func selectContacts(db *gorm.DB) *gorm.DB {
	return db.Model(&Contact{}).Select(`
		id, organization_id, owner_user_id, scope, first_name, last_name, company, phones, emails, notes,
		revision, created_at, updated_at, deleted_at,
		ARRAY(SELECT recipient_user_id FROM contact_shares WHERE contact_id = contacts.id AND revoked_at IS NULL
			ORDER BY shared_at, recipient_user_id) AS recipient_user_ids`)
}

func findVisible(db *gorm.DB, actor auth.Actor, contactID uuid.UUID) (Contact, error) {
	var contact Contact
	err := selectContacts(db).Where(VisibleTo(actor.OrganizationID, actor.UserID)).Take(&contact, "id = ?", contactID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Contact{}, ErrNotFound
	}
	if err != nil {
		return Contact{}, fmt.Errorf("find contact %s: %w", contactID, err)
	}
	return contact, nil
}

func (c *Contact) isOwnedBy(userID uuid.UUID) bool {
	return c.OwnerUserID != nil && *c.OwnerUserID == userID
}

// toAPI returns the contact as viewerID may see it.
func (c *Contact) toAPI(viewerID uuid.UUID) apitypes.Contact {
	sharedWithUserIDs := []uuid.UUID{}
	if c.isOwnedBy(viewerID) {
		sharedWithUserIDs = append(sharedWithUserIDs, c.RecipientUserIDs...)
	}
	return apitypes.Contact{
		ID: c.ID, OrgID: c.OrganizationID, OwnerUserID: c.OwnerUserID, Scope: c.Scope,
		FirstName: c.FirstName, LastName: c.LastName, Company: c.Company,
		Phones: c.Phones, Emails: c.Emails, Notes: c.Notes,
		SharedWithUserIds: sharedWithUserIDs, Revision: c.Revision, CreatedAt: c.CreatedAt, UpdatedAt: c.UpdatedAt,
	}
}

// allocateRevisions reserves count revisions and returns the last. It holds the organization's
// counter until tx ends, which serializes the organization's contact writes.
func allocateRevisions(tx *gorm.DB, organizationID uuid.UUID, count int) (int64, error) {
	var revision int64
	err := tx.Raw(`
		INSERT INTO contact_revisions (organization_id, revision) VALUES (?, ?)
		ON CONFLICT (organization_id) DO UPDATE SET revision = contact_revisions.revision + excluded.revision
		RETURNING revision`, organizationID, count).Scan(&revision).Error
	if err != nil {
		return 0, fmt.Errorf("allocate %d contact revisions: %w", count, err)
	}
	return revision, nil
}

// publishChange tells everyone who can see contact, and formerRecipientIDs, to list changes.
func (s *Service) publishChange(contact *Contact, formerRecipientIDs []uuid.UUID) {
	if contact.OwnerUserID == nil {
		s.bus.SendToOrganization(contact.OrganizationID, EventContactsChanged, nil)
		return
	}
	userIDs := append([]uuid.UUID{*contact.OwnerUserID}, formerRecipientIDs...)
	s.bus.SendToUsers(append(userIDs, subtractIDs(contact.RecipientUserIDs, formerRecipientIDs)...), EventContactsChanged, nil)
}

func (s *Service) getRegion(ctx context.Context, actor auth.Actor) (string, error) {
	tenant, err := organization.GetOrganization(ctx, s.db, actor.OrganizationID)
	return tenant.Region, err
}

// subtractIDs returns the ids that excludedIDs lacks.
func subtractIDs(ids, excludedIDs []uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool { return slices.Contains(excludedIDs, id) })
}
