package organization

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apperror"
)

// UserFields describes a user as a provider enters one.
type UserFields struct {
	Name  string
	Email string
	// DepartmentName is optional. A department that does not exist is created.
	DepartmentName string
	// ExtensionNumbers starts with the default extension.
	ExtensionNumbers []string
}

// UserChanges holds the values to change. A nil field stays as it is.
type UserChanges struct {
	Name  *string
	Email *string
	// DepartmentName removes the user from any department when it is empty.
	DepartmentName *string
}

// CreateUser creates a user with their extensions and no password.
func CreateUser(ctx context.Context, db *gorm.DB, organization Organization, fields UserFields) (User, error) {
	userImport, err := StartUserImport(ctx, db, organization, []UserFields{fields})
	if err != nil {
		return User{}, err
	}
	user, outcome, err := userImport.Add(fields)
	if err != nil {
		return User{}, err
	}
	if outcome != OutcomeCreated {
		return User{}, apperror.ErrConflict.WithMessagef("user %q already exists", user.Email)
	}
	return user, db.Transaction(func(tx *gorm.DB) error { return userImport.Save(ctx, tx) })
}

// UpdateUser applies changes to user.
func UpdateUser(ctx context.Context, db *gorm.DB, user *User, changes UserChanges) error {
	return db.Transaction(func(tx *gorm.DB) (err error) {
		if changes.Name != nil {
			if user.Name, err = parseName("name", *changes.Name); err != nil {
				return err
			}
		}
		if changes.Email != nil {
			if user.Email, err = parseEmail(*changes.Email); err != nil {
				return err
			}
		}
		if changes.DepartmentName != nil {
			if user.DepartmentID, err = ensureDepartment(ctx, tx, user.OrganizationID, *changes.DepartmentName); err != nil {
				return err
			}
		}
		return saveUserIdentity(ctx, tx, user)
	})
}

// saveUserIdentity writes only the provisioned columns, so that a concurrent password or settings change survives.
func saveUserIdentity(ctx context.Context, db *gorm.DB, user *User) error {
	err := db.WithContext(ctx).Model(user).Select("name", "email", "department_id").Updates(user).Error
	return describeConflict(err, "user", user.Email)
}

// SetUserActive activates or deactivates user. Activation requires an extension.
func SetUserActive(ctx context.Context, db *gorm.DB, user User, isActive bool) error {
	if isActive && user.DefaultExtensionID == nil {
		return apperror.ErrConflict.WithMessagef("user %q owns no extension: create one first", user.Email)
	}
	return db.WithContext(ctx).Model(&user).Update("is_active", isActive).Error
}

// SetPasswordHash replaces the password hash of userID.
func SetPasswordHash(ctx context.Context, db *gorm.DB, userID uuid.UUID, passwordHash string) error {
	return db.WithContext(ctx).Model(&User{ID: userID}).Update("password_hash", passwordHash).Error
}
