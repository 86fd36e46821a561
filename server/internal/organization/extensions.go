package organization

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apperror"
)

// ExtensionSummary is an extension with the names of its owner and department.
type ExtensionSummary struct {
	ID          uuid.UUID
	Number      string
	OwnerUserID uuid.UUID
	OwnerEmail  string
	// DepartmentName is the extension's own department, or else its owner's.
	DepartmentName *string
}

// ExtensionChanges holds the values to change. A nil field stays as it is.
type ExtensionChanges struct {
	Number *string
	Owner  *User
	// DepartmentName makes the extension follow its owner's department when it is empty.
	DepartmentName *string
}

// CreateExtension adds an extension for owner. departmentName is optional.
func CreateExtension(ctx context.Context, db *gorm.DB, organization Organization, owner User, number, departmentName string) error {
	changes := ExtensionChanges{Number: &number, Owner: &owner, DepartmentName: &departmentName}
	return db.Transaction(func(tx *gorm.DB) error {
		return saveExtension(ctx, tx, organization, Extension{OrganizationID: organization.ID}, changes)
	})
}

// UpdateExtension applies changes to extension. Its routes move with it.
func UpdateExtension(ctx context.Context, db *gorm.DB, organization Organization, extension Extension, changes ExtensionChanges) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := saveExtension(ctx, tx, organization, extension, changes); err != nil {
			return err
		}
		return repairDefaultExtension(ctx, tx, extension.OwnerUserID)
	})
}

// DeleteExtension deletes extension and removes it from every route.
func DeleteExtension(ctx context.Context, db *gorm.DB, extension Extension) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := tx.WithContext(ctx).Delete(&extension).Error; err != nil {
			return fmt.Errorf("delete extension: %w", err)
		}
		return repairDefaultExtension(ctx, tx, extension.OwnerUserID)
	})
}

// ListExtensions returns the extensions of organizationID in numeric order.
func ListExtensions(ctx context.Context, db *gorm.DB, organizationID uuid.UUID) ([]ExtensionSummary, error) {
	return listExtensionSummaries(ctx, db, "extensions.organization_id = ?", organizationID)
}

func listExtensionSummaries(ctx context.Context, db *gorm.DB, condition string, arguments ...any) (summaries []ExtensionSummary, err error) {
	err = db.WithContext(ctx).Table("extensions").
		Select("extensions.id, number, owner_user_id, users.email AS owner_email, departments.name AS department_name").
		Joins("JOIN users ON users.id = owner_user_id").
		Joins("LEFT JOIN departments ON departments.id = coalesce(extensions.department_id, users.department_id)").
		Where(condition, arguments...).Order(extensionOrder).Scan(&summaries).Error
	return summaries, err
}

func saveExtension(ctx context.Context, tx *gorm.DB, organization Organization, extension Extension, changes ExtensionChanges) (err error) {
	if changes.Number != nil {
		if err := validateExtensionNumber(*changes.Number, organization.Region); err != nil {
			return err
		}
		extension.Number = *changes.Number
	}
	if changes.Owner != nil {
		if err := requireMember(organization.ID, *changes.Owner); err != nil {
			return err
		}
		extension.OwnerUserID = changes.Owner.ID
	}
	if changes.DepartmentName != nil {
		if extension.DepartmentID, err = ensureDepartment(ctx, tx, organization.ID, *changes.DepartmentName); err != nil {
			return err
		}
	}
	if err := describeConflict(tx.WithContext(ctx).Save(&extension).Error, "extension", extension.Number); err != nil {
		return err
	}
	return repairDefaultExtension(ctx, tx, extension.OwnerUserID)
}

// repairDefaultExtension keeps the default extension of userID among those they own.
// It fails if an active user is left with none, since such a user could not call or be called.
func repairDefaultExtension(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	user, err := takeRow(ctx, gorm.G[User](tx).Where("id = ?", userID), "user", userID.String())
	if err != nil {
		return err
	}
	extensions, err := ListUserExtensions(ctx, tx, userID)
	if err != nil {
		return err
	}
	if len(extensions) == 0 && user.IsActive {
		return apperror.ErrConflict.WithMessagef(
			"active user %q would own no extension: give them another or deactivate them first", user.Email)
	}
	if len(extensions) == 0 {
		return setDefaultExtension(ctx, tx, userID, nil)
	}
	for _, extension := range extensions {
		if user.DefaultExtensionID != nil && extension.ID == *user.DefaultExtensionID {
			return nil
		}
	}
	return setDefaultExtension(ctx, tx, userID, &extensions[0].ID)
}

func setDefaultExtension(ctx context.Context, db *gorm.DB, userID uuid.UUID, extensionID *uuid.UUID) error {
	return db.WithContext(ctx).Model(&User{ID: userID}).Update("default_extension_id", extensionID).Error
}

func requireMember(organizationID uuid.UUID, user User) error {
	if user.OrganizationID != organizationID {
		return apperror.ErrNotFound.WithMessagef("user %q belongs to another organization", user.Email)
	}
	return nil
}
