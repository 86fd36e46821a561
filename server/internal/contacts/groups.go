package contacts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/database"
)

// EventGroupsChanged tells a device to call ListGroups.
const EventGroupsChanged = "contact-groups:changed"

// ErrGroupNotFound is returned for a group that does not exist or belongs to someone else.
var ErrGroupNotFound = apperror.New(apperror.KindNotFound, "contact_group_not_found", "contact group does not exist")

// ListGroups returns actor's groups, each with the contacts that actor can still see.
func (s *Service) ListGroups(ctx context.Context, actor auth.Actor) ([]apitypes.ContactGroup, error) {
	return findGroups(s.db.WithContext(ctx), actor)
}

// CreateGroup stores a group under the client's id, so that repeating the request creates one group.
func (s *Service) CreateGroup(ctx context.Context, actor auth.Actor, request apitypes.CreateContactGroupRequest) (apitypes.ContactGroup, error) {
	name, err := cleanGroupName(request.Name)
	if err != nil {
		return apitypes.ContactGroup{}, err
	}
	return s.modifyGroup(ctx, actor, request.ID, request.ContactIds, func(tx *gorm.DB) error {
		return tx.Exec("INSERT INTO contact_groups (id, owner_user_id, name) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
			request.ID, actor.UserID, name).Error
	})
}

// UpdateGroup renames a group, and adds and removes contacts.
func (s *Service) UpdateGroup(
	ctx context.Context, actor auth.Actor, groupID uuid.UUID, request apitypes.UpdateContactGroupRequest,
) (apitypes.ContactGroup, error) {
	return s.modifyGroup(ctx, actor, groupID, request.AddedContactIds, func(tx *gorm.DB) error {
		if request.Name != nil {
			name, err := cleanGroupName(*request.Name)
			if err != nil {
				return err
			}
			if err := tx.Exec("UPDATE contact_groups SET name = ? WHERE id = ?", name, groupID).Error; err != nil {
				return err
			}
		}
		return tx.Exec("DELETE FROM contact_group_members WHERE group_id = ? AND contact_id = ANY (?)",
			groupID, database.Array[uuid.UUID](request.RemovedContactIds)).Error
	})
}

// DeleteGroup deletes a group and keeps its contacts.
func (s *Service) DeleteGroup(ctx context.Context, actor auth.Actor, groupID uuid.UUID) error {
	result := s.db.WithContext(ctx).Exec("DELETE FROM contact_groups WHERE id = ? AND owner_user_id = ?", groupID, actor.UserID)
	if result.Error != nil {
		return fmt.Errorf("delete contact group %s: %w", groupID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrGroupNotFound
	}
	s.bus.SendToUser(actor.UserID, EventGroupsChanged, nil)
	return nil
}

// modifyGroup runs modify and adds those of addedContactIDs that actor can see.
// It rolls both back unless actor owns groupID afterwards.
func (s *Service) modifyGroup(
	ctx context.Context, actor auth.Actor, groupID uuid.UUID, addedContactIDs database.Array[uuid.UUID], modify func(tx *gorm.DB) error,
) (apitypes.ContactGroup, error) {
	var groups []apitypes.ContactGroup
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := modify(tx); err != nil {
			return err
		}
		err := tx.Exec(`
			INSERT INTO contact_group_members (group_id, contact_id)
			SELECT contact_groups.id, contacts.id FROM contact_groups, contacts
			WHERE contact_groups.id = ? AND contacts.id = ANY (?) AND ?
			ON CONFLICT DO NOTHING`, groupID, addedContactIDs, VisibleTo(actor.OrganizationID, actor.UserID)).Error
		if err != nil {
			return err
		}
		if groups, err = findGroups(tx.Where("id = ?", groupID), actor); err == nil && len(groups) == 0 {
			return ErrGroupNotFound
		}
		return err
	})
	if err != nil {
		return apitypes.ContactGroup{}, fmt.Errorf("modify contact group %s: %w", groupID, err)
	}
	s.bus.SendToUser(actor.UserID, EventGroupsChanged, nil)
	return groups[0], nil
}

func findGroups(db *gorm.DB, actor auth.Actor) ([]apitypes.ContactGroup, error) {
	var rows []struct {
		ID         uuid.UUID
		Name       string
		ContactIDs database.Array[uuid.UUID] `gorm:"column:contact_ids"`
	}
	err := db.Table("contact_groups").Select(`id, name, ARRAY(
		SELECT contact_id FROM contact_group_members JOIN contacts ON contacts.id = contact_id
		WHERE group_id = contact_groups.id AND ? ORDER BY contact_id) AS contact_ids`, VisibleTo(actor.OrganizationID, actor.UserID)).
		Where("owner_user_id = ?", actor.UserID).Order("lower(name), id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list contact groups of user %s: %w", actor.UserID, err)
	}
	groups := make([]apitypes.ContactGroup, len(rows))
	for index, row := range rows {
		groups[index] = apitypes.ContactGroup{ID: row.ID, OwnerUserID: actor.UserID, Name: row.Name, ContactIds: row.ContactIDs}
	}
	return groups, nil
}

func cleanGroupName(name string) (string, error) {
	if name = cleanLine(name); name == "" {
		return "", apperror.NewInvalidField("name", "must not be blank")
	}
	return name, nil
}
