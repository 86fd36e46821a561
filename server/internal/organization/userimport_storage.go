package organization

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/database"
)

const insertBatchSize = 1000

// StartUserImport loads the stored users, extensions and departments that rows may refer to.
func StartUserImport(ctx context.Context, db *gorm.DB, organization Organization, rows []UserFields) (*UserImport, error) {
	var emails, numbers []string
	for _, fields := range rows {
		emails = append(emails, NormalizeEmail(fields.Email))
		numbers = append(numbers, fields.ExtensionNumbers...)
	}
	userImport := &UserImport{organization: organization}
	if err := userImport.loadUsers(ctx, db, emails); err != nil {
		return nil, fmt.Errorf("load users: %w", err)
	}
	if err := userImport.loadExtensions(ctx, db, numbers); err != nil {
		return nil, fmt.Errorf("load extensions: %w", err)
	}
	if err := userImport.loadDepartments(ctx, db); err != nil {
		return nil, fmt.Errorf("load departments: %w", err)
	}
	return userImport, nil
}

// buildKeyArray omits the unvalidated keys that PostgreSQL's text type cannot hold.
func buildKeyArray(keys []string) database.Array[string] {
	return slices.DeleteFunc(keys, func(key string) bool { return !utf8.ValidString(key) || strings.ContainsRune(key, 0) })
}

func (i *UserImport) loadUsers(ctx context.Context, db *gorm.DB, emails []string) error {
	users, err := gorm.G[User](db).Where("email = ANY(?)", buildKeyArray(emails)).Find(ctx)
	i.usersByEmail = make(map[string]User, len(users))
	for _, user := range users {
		i.usersByEmail[user.Email] = user
	}
	return err
}

func (i *UserImport) loadExtensions(ctx context.Context, db *gorm.DB, numbers []string) error {
	extensions, err := listExtensionSummaries(ctx, db,
		"extensions.organization_id = ? AND number = ANY(?)", i.organization.ID, buildKeyArray(numbers))
	i.ownerEmailsByExtension = make(map[string]string, len(extensions))
	for _, extension := range extensions {
		i.ownerEmailsByExtension[extension.Number] = extension.OwnerEmail
	}
	return err
}

func (i *UserImport) loadDepartments(ctx context.Context, db *gorm.DB) error {
	departments, err := gorm.G[Department](db).Where("organization_id = ?", i.organization.ID).Find(ctx)
	i.departmentIDsByName = make(map[string]uuid.UUID, len(departments))
	for _, department := range departments {
		i.departmentIDsByName[strings.ToLower(department.Name)] = department.ID
	}
	return err
}

// Save writes what Add collected, in the caller's transaction tx.
func (i *UserImport) Save(ctx context.Context, tx *gorm.DB) error {
	if err := gorm.G[Department](tx).CreateInBatches(ctx, &i.newDepartments, insertBatchSize); err != nil {
		return fmt.Errorf("insert departments: %w", err)
	}
	// A user and their default extension refer to each other, so saveDefaultExtensions sets that column last.
	if err := gorm.G[User](tx).Omit("default_extension_id").CreateInBatches(ctx, &i.newUsers, insertBatchSize); err != nil {
		return fmt.Errorf("insert users: %w", err)
	}
	for _, user := range i.changedUsers {
		if err := saveUserIdentity(ctx, tx, &user); err != nil {
			return fmt.Errorf("update user %s: %w", user.Email, err)
		}
	}
	if err := gorm.G[Extension](tx).CreateInBatches(ctx, &i.newExtensions, insertBatchSize); err != nil {
		return fmt.Errorf("insert extensions: %w", err)
	}
	return saveDefaultExtensions(ctx, tx, slices.Concat(i.newUsers, i.changedUsers))
}

// saveDefaultExtensions stores the DefaultExtensionID of those users whose row has none.
func saveDefaultExtensions(ctx context.Context, tx *gorm.DB, users []User) error {
	var extensionIDs database.Array[uuid.UUID]
	for _, user := range users {
		if user.DefaultExtensionID != nil {
			extensionIDs = append(extensionIDs, *user.DefaultExtensionID)
		}
	}
	err := tx.WithContext(ctx).Exec(`
		UPDATE users SET default_extension_id = extensions.id FROM extensions
		WHERE extensions.id = ANY(?) AND users.id = extensions.owner_user_id AND default_extension_id IS NULL`, extensionIDs).Error
	if err != nil {
		return fmt.Errorf("set default extensions: %w", err)
	}
	return nil
}
