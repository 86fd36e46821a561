package organization

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// UserSummary is a user with their department's name and extension numbers.
type UserSummary struct {
	ID             uuid.UUID
	Name           string
	Email          string
	DepartmentName *string
	// ExtensionList holds the extension numbers, separated by spaces, which scans faster than an array.
	ExtensionList string
	IsActive      bool
}

// GetExtensionNumbers returns the user's extension numbers in numeric order.
func (u UserSummary) GetExtensionNumbers() []string {
	return strings.Fields(u.ExtensionList)
}

// ListUsers returns the users of organizationID by name, deactivated ones included.
func ListUsers(ctx context.Context, db *gorm.DB, organizationID uuid.UUID) ([]UserSummary, error) {
	rows, err := db.WithContext(ctx).Raw(`
		SELECT users.id, users.name, email, is_active, departments.name AS department_name,
			coalesce(owned.extension_list, '') AS extension_list
		FROM users
		LEFT JOIN departments ON departments.id = users.department_id
		LEFT JOIN (
			SELECT owner_user_id, string_agg(number, ' ' ORDER BY `+extensionOrder+`) AS extension_list
			FROM extensions WHERE organization_id = ? GROUP BY owner_user_id
		) AS owned ON owned.owner_user_id = users.id
		WHERE users.organization_id = ?
		ORDER BY lower(users.name), email`, organizationID, organizationID).Rows()
	if err != nil {
		return nil, fmt.Errorf("list users of organization %s: %w", organizationID, err)
	}
	// At 2,000 users, GORM's reflective scan takes longer than the query.
	var users []UserSummary
	for rows.Next() {
		var user UserSummary
		if err := rows.Scan(&user.ID, &user.Name, &user.Email, &user.IsActive, &user.DepartmentName, &user.ExtensionList); err != nil {
			return nil, errors.Join(err, rows.Close())
		}
		users = append(users, user)
	}
	return users, errors.Join(rows.Err(), rows.Close())
}
