package contacts

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/database"
)

const changesPageSize = 500

// ListChanges returns one page of the contacts that changed for actor after afterRevision.
func (s *Service) ListChanges(ctx context.Context, actor auth.Actor, afterRevision int64) (apitypes.ContactChanges, error) {
	// Each branch reads one index in revision order. Deleted contacts and revoked shares are included.
	changedIDs := gorm.Expr(`ARRAY(SELECT id FROM (
		(SELECT id, revision FROM contacts WHERE organization_id = ? AND owner_user_id = ? AND revision > ? ORDER BY revision LIMIT ?)
		UNION ALL
		(SELECT id, revision FROM contacts WHERE organization_id = ? AND scope = 'shared' AND revision > ? ORDER BY revision LIMIT ?)
		UNION ALL
		(SELECT id, revision FROM contacts JOIN contact_shares ON contact_id = id WHERE recipient_user_id = ? AND revision > ?)
	) AS changes ORDER BY revision LIMIT ?)`,
		actor.OrganizationID, actor.UserID, afterRevision, changesPageSize,
		actor.OrganizationID, afterRevision, changesPageSize,
		actor.UserID, afterRevision, changesPageSize)
	var rows []Contact
	if err := selectContacts(s.db.WithContext(ctx)).Where("id = ANY (?)", changedIDs).Order("revision").Find(&rows).Error; err != nil {
		return apitypes.ContactChanges{}, fmt.Errorf("list contact changes after revision %d: %w", afterRevision, err)
	}
	changes := apitypes.ContactChanges{
		Contacts: []apitypes.Contact{}, RemovedIds: []uuid.UUID{}, ThroughRevision: afterRevision, HasMore: len(rows) == changesPageSize,
	}
	for _, contact := range rows {
		changes.ThroughRevision = contact.Revision
		if contact.isVisibleTo(actor.UserID) {
			changes.Contacts = append(changes.Contacts, contact.toAPI(actor.UserID))
		} else {
			changes.RemovedIds = append(changes.RemovedIds, contact.ID)
		}
	}
	return changes, nil
}

// FindByIDs returns those of contactIDs that actor may see, in the order of contactIDs.
func (s *Service) FindByIDs(ctx context.Context, actor auth.Actor, contactIDs database.Array[uuid.UUID]) ([]apitypes.Contact, error) {
	var rows []Contact
	err := selectContacts(s.db.WithContext(ctx)).Where(VisibleTo(actor.OrganizationID, actor.UserID)).Find(&rows, "id = ANY (?)", contactIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find %d contacts: %w", len(contactIDs), err)
	}
	slices.SortFunc(rows, func(a, b Contact) int { return slices.Index(contactIDs, a.ID) - slices.Index(contactIDs, b.ID) })
	found := make([]apitypes.Contact, len(rows))
	for index, contact := range rows {
		found[index] = contact.toAPI(actor.UserID)
	}
	return found, nil
}

// isVisibleTo is VisibleTo for a loaded contact of userID's organization.
func (c *Contact) isVisibleTo(userID uuid.UUID) bool {
	return c.DeletedAt == nil &&
		(c.Scope == apitypes.ContactScopeShared || c.isOwnedBy(userID) || slices.Contains(c.RecipientUserIDs, userID))
}
