package organization

import (
	"context"
	"errors"
	"fmt"
	"slices"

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

// ImportOutcome says what ImportUser did.
type ImportOutcome string

// The outcomes of ImportUser.
const (
	OutcomeCreated   ImportOutcome = "created"
	OutcomeUpdated   ImportOutcome = "updated"
	OutcomeUnchanged ImportOutcome = "unchanged"
)

// CreateUser creates a user with their extensions and no password.
func CreateUser(ctx context.Context, db *gorm.DB, organization Organization, fields UserFields) (user User, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		var outcome ImportOutcome
		user, outcome, err = ImportUser(ctx, tx, organization, fields)
		if err == nil && outcome != OutcomeCreated {
			return apperror.ErrConflict.WithMessagef("user %q already exists", user.Email)
		}
		return err
	})
	return user, err
}

// ImportUser creates the user with fields.Email, or updates the existing one without removing their
// department or an extension. An *apperror.Error means that nothing was written, so the transaction
// tx can continue with the next user.
func ImportUser(ctx context.Context, tx *gorm.DB, organization Organization, fields UserFields) (User, ImportOutcome, error) {
	name, err := parseName("name", fields.Name)
	if err != nil {
		return User{}, "", err
	}
	user, err := findOrBuildUser(ctx, tx, organization.ID, fields.Email)
	if err != nil {
		return User{}, "", err
	}
	isNew := user.ID == uuid.Nil
	if isNew && len(fields.ExtensionNumbers) == 0 {
		return User{}, "", apperror.NewInvalidField("extension", "is required for a new user")
	}
	newNumbers, err := selectNewExtensionNumbers(ctx, tx, organization, user.ID, fields.ExtensionNumbers)
	if err != nil {
		return User{}, "", err
	}
	departmentID, err := ensureDepartment(ctx, tx, organization.ID, fields.DepartmentName)
	if err != nil {
		return User{}, "", err
	}
	isMoved := departmentID != nil && (user.DepartmentID == nil || *user.DepartmentID != *departmentID)
	if !isNew && !isMoved && user.Name == name && len(newNumbers) == 0 {
		return user, OutcomeUnchanged, nil
	}
	user.Name = name
	if isMoved {
		user.DepartmentID = departmentID
	}
	if isNew {
		err = insertUser(ctx, tx, &user, newNumbers)
		return user, OutcomeCreated, err
	}
	err = updateImportedUser(ctx, tx, &user, newNumbers)
	return user, OutcomeUpdated, err
}

// findOrBuildUser returns the user with emailInput, or an unsaved user when there is none.
func findOrBuildUser(ctx context.Context, db *gorm.DB, organizationID uuid.UUID, emailInput string) (User, error) {
	email, err := parseEmail(emailInput)
	if err != nil {
		return User{}, err
	}
	user, err := FindUserByEmail(ctx, db, email)
	if errors.Is(err, apperror.ErrNotFound) {
		return User{
			OrganizationID: organizationID,
			Email:          email,
			RingtoneID:     DefaultRingtoneID,
			ShowInRecents:  true,
			IsActive:       true,
		}, nil
	}
	if err == nil && user.OrganizationID != organizationID {
		return User{}, apperror.ErrConflict.WithMessagef("email %q belongs to a user of another organization", email)
	}
	return user, err
}

// selectNewExtensionNumbers returns the numbers that userID does not own yet, or an error if one is invalid or taken.
func selectNewExtensionNumbers(ctx context.Context, db *gorm.DB, organization Organization, userID uuid.UUID, numbers []string) ([]string, error) {
	var newNumbers []string
	for _, number := range numbers {
		if err := validateExtensionNumber(number, organization.Region); err != nil {
			return nil, err
		}
		extension, err := FindExtension(ctx, db, organization.ID, number)
		switch {
		case errors.Is(err, apperror.ErrNotFound):
			if !slices.Contains(newNumbers, number) {
				newNumbers = append(newNumbers, number)
			}
		case err != nil:
			return nil, err
		case extension.OwnerUserID != userID:
			return nil, describeTakenExtension(ctx, db, extension)
		}
	}
	return newNumbers, nil
}

func describeTakenExtension(ctx context.Context, db *gorm.DB, extension Extension) error {
	owner, err := GetUser(ctx, db, extension.OrganizationID, extension.OwnerUserID)
	if err != nil {
		return err
	}
	return apperror.ErrConflict.WithMessagef("extension %q already belongs to %s", extension.Number, owner.Email)
}

func insertUser(ctx context.Context, tx *gorm.DB, user *User, extensionNumbers []string) error {
	if err := gorm.G[User](tx).Create(ctx, user); err != nil {
		return fmt.Errorf("insert user: %w", err)
	}
	return insertExtensions(ctx, tx, user, extensionNumbers)
}

func updateImportedUser(ctx context.Context, tx *gorm.DB, user *User, extensionNumbers []string) error {
	if err := saveUserIdentity(ctx, tx, user); err != nil {
		return err
	}
	return insertExtensions(ctx, tx, user, extensionNumbers)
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
