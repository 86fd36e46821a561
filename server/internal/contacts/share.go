package contacts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/blocklist"
	"ringwell/internal/contactfile"
	"ringwell/internal/database"
)

// ErrAlreadyPublished is returned for an attempt to restrict a contact of the organization.
var ErrAlreadyPublished = apperror.New(apperror.KindConflict, "contact_already_published", "contact is shared with the whole organization")

// SetShares makes a personal contact readable by exactly userIDs, and revokes every other share.
func (s *Service) SetShares(ctx context.Context, actor auth.Actor, contactID uuid.UUID, userIDs []uuid.UUID) (apitypes.Contact, error) {
	return s.modifyContact(ctx, actor, contactID, func(tx *gorm.DB, contact *Contact) error {
		if contact.Scope == apitypes.ContactScopeShared {
			return ErrAlreadyPublished
		}
		addedIDs, revokedIDs := subtractIDs(userIDs, contact.RecipientUserIDs), subtractIDs(contact.RecipientUserIDs, userIDs)
		contact.RecipientUserIDs = userIDs
		if err := s.addShares(tx, actor, contactID, addedIDs); err != nil {
			return err
		}
		return s.revokeShares(tx, contactID, revokedIDs)
	})
}

// Publish moves a personal contact to the organization, under the same id.
func (s *Service) Publish(ctx context.Context, actor auth.Actor, contactID uuid.UUID) (apitypes.Contact, error) {
	return s.modifyContact(ctx, actor, contactID, func(tx *gorm.DB, contact *Contact) error {
		contact.Scope, contact.OwnerUserID, contact.RecipientUserIDs = apitypes.ContactScopeShared, nil, nil
		if err := tx.Exec("DELETE FROM contact_shares WHERE contact_id = ?", contactID).Error; err != nil {
			return fmt.Errorf("delete shares of contact %s: %w", contactID, err)
		}
		return nil
	})
}

// Export returns a visible contact as a vCard.
func (s *Service) Export(ctx context.Context, actor auth.Actor, contactID uuid.UUID) (string, error) {
	contact, err := findVisible(s.db.WithContext(ctx), actor, contactID)
	if err != nil {
		return "", err
	}
	card := contactfile.Card{
		FirstName: contact.FirstName, LastName: contact.LastName, Company: contact.Company, Emails: contact.Emails, Notes: contact.Notes,
	}
	for _, phone := range contact.Phones {
		card.Phones = append(card.Phones, contactfile.Phone{Label: phone.Label, Number: phone.E164 + phone.PostDialDigits})
	}
	return contactfile.EncodeVCard(card)
}

func (s *Service) addShares(tx *gorm.DB, actor auth.Actor, contactID uuid.UUID, userIDs database.Array[uuid.UUID]) error {
	result := tx.Exec(`
		INSERT INTO contact_shares (contact_id, recipient_user_id, shared_at)
		SELECT ?, id, ? FROM users WHERE id = ANY (?) AND organization_id = ? AND id <> ?
		ON CONFLICT (contact_id, recipient_user_id) DO UPDATE SET shared_at = excluded.shared_at, revoked_at = NULL`,
		contactID, s.clock.Now(), userIDs, actor.OrganizationID, actor.UserID)
	if result.Error != nil {
		return fmt.Errorf("share contact %s: %w", contactID, result.Error)
	}
	if result.RowsAffected != int64(len(userIDs)) {
		return apperror.ErrNotFound.WithMessagef("userIds contains an id that is not a colleague's")
	}
	return nil
}

func (s *Service) revokeShares(tx *gorm.DB, contactID uuid.UUID, userIDs database.Array[uuid.UUID]) error {
	err := tx.Exec("UPDATE contact_shares SET revoked_at = ? WHERE contact_id = ? AND recipient_user_id = ANY (?)",
		s.clock.Now(), contactID, userIDs).Error
	if err != nil {
		return fmt.Errorf("revoke shares of contact %s: %w", contactID, err)
	}
	// A former recipient's block must not follow, and so reveal, the contact's future numbers.
	return blocklist.DetachContact(tx, contactID, userIDs)
}
