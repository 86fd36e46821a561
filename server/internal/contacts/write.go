package contacts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

// Create stores a contact under the client's id. Repeating the id returns the stored contact,
// or ErrNotFound once it is deleted.
func (s *Service) Create(ctx context.Context, actor auth.Actor, request apitypes.CreateContactRequest) (apitypes.Contact, error) {
	region, err := s.getRegion(ctx, actor)
	if err != nil {
		return apitypes.Contact{}, err
	}
	fields := newFields()
	err = fields.applyChanges(apitypes.UpdateContactRequest{
		FirstName: &request.FirstName, LastName: request.LastName, Company: request.Company,
		Phones: request.Phones, Emails: request.Emails, Notes: request.Notes,
	}, region)
	if err != nil {
		return apitypes.Contact{}, err
	}
	contact := s.newPersonalContact(actor, request.ID, fields, region)
	if request.Scope != nil && *request.Scope == apitypes.ContactScopeShared {
		contact.Scope, contact.OwnerUserID = apitypes.ContactScopeShared, nil
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if contact.Revision, err = allocateRevisions(tx, actor.OrganizationID, 1); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&contact).Error; err != nil {
			return fmt.Errorf("insert contact %s: %w", request.ID, err)
		}
		contact, err = findVisible(tx, actor, request.ID)
		return err
	})
	if err != nil {
		return apitypes.Contact{}, err
	}
	s.publishChange(&contact, nil)
	return contact.toAPI(actor.UserID), nil
}

// Update changes the fields that changes contains, so that edits of different fields merge.
func (s *Service) Update(ctx context.Context, actor auth.Actor, contactID uuid.UUID, changes apitypes.UpdateContactRequest) (apitypes.Contact, error) {
	region, err := s.getRegion(ctx, actor)
	if err != nil {
		return apitypes.Contact{}, err
	}
	var blockingUserIDs []uuid.UUID
	contact, err := s.modifyContact(ctx, actor, contactID, func(tx *gorm.DB, contact *Contact) (err error) {
		if err := contact.applyChanges(changes, region); err != nil {
			return err
		}
		contact.SearchVector = contact.buildSearchVector(region)
		if err := saveFields(tx, contact); err != nil {
			return err
		}
		blockingUserIDs, err = s.blocks.ExtendContactBlocks(tx, contact.ID, contact.listNumbers())
		return err
	})
	if err != nil {
		return apitypes.Contact{}, err
	}
	s.blocks.PublishChange(blockingUserIDs...)
	return contact, nil
}

// Delete erases the contact's fields for everyone who sees it. Its numbers stay blocked.
func (s *Service) Delete(ctx context.Context, actor auth.Actor, contactID uuid.UUID) error {
	_, err := s.modifyContact(ctx, actor, contactID, func(tx *gorm.DB, contact *Contact) error {
		contact.Fields, contact.DeletedAt = newFields(), new(s.clock.Now())
		return saveFields(tx, contact)
	})
	return err
}

// Block blocks every number of a visible contact for actor.
func (s *Service) Block(ctx context.Context, actor auth.Actor, contactID uuid.UUID) error {
	contact, err := findVisible(s.db.WithContext(ctx), actor, contactID)
	if err != nil {
		return err
	}
	return s.blocks.BlockContact(ctx, actor, contactID, contact.listNumbers())
}

func (s *Service) newPersonalContact(actor auth.Actor, id uuid.UUID, fields Fields, region string) Contact {
	now := s.clock.Now()
	return Contact{
		ID: id, OrganizationID: actor.OrganizationID, OwnerUserID: &actor.UserID, Scope: apitypes.ContactScopePersonal,
		Fields: fields, SearchVector: fields.buildSearchVector(region), CreatedAt: now, UpdatedAt: now,
	}
}

// modifyContact runs modify on a contact that actor may change, gives the contact a new revision,
// and publishes the change after commit.
func (s *Service) modifyContact(
	ctx context.Context, actor auth.Actor, contactID uuid.UUID, modify func(tx *gorm.DB, contact *Contact) error,
) (apitypes.Contact, error) {
	var contact Contact
	var formerRecipientIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		revision, err := allocateRevisions(tx, actor.OrganizationID, 1)
		if err != nil {
			return err
		}
		if contact, err = findVisible(tx, actor, contactID); err != nil {
			return err
		}
		if contact.Scope == apitypes.ContactScopePersonal && !contact.isOwnedBy(actor.UserID) {
			return ErrReadOnly
		}
		formerRecipientIDs = contact.RecipientUserIDs
		if err := modify(tx, &contact); err != nil {
			return err
		}
		contact.Revision, contact.UpdatedAt = revision, s.clock.Now()
		return saveColumns(tx, &contact, "owner_user_id", "scope", "revision", "updated_at", "deleted_at")
	})
	if err != nil {
		return apitypes.Contact{}, err
	}
	s.publishChange(&contact, formerRecipientIDs)
	return contact.toAPI(actor.UserID), nil
}

func saveFields(tx *gorm.DB, contact *Contact) error {
	return saveColumns(tx, contact, "first_name", "last_name", "company", "phones", "emails", "notes", "search_vector")
}

func saveColumns(tx *gorm.DB, contact *Contact, columns ...string) error {
	if err := tx.Select(columns).UpdateColumns(contact).Error; err != nil {
		return fmt.Errorf("update contact %s: %w", contact.ID, err)
	}
	return nil
}
