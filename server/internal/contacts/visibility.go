// Package contacts holds personal and shared contacts, their shares and their groups.
package contacts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// VisibleTo returns the condition on the contacts table for the rows that userID may read:
// their own, those shared with them, and the organization's.
func VisibleTo(organizationID, userID uuid.UUID) clause.Expr {
	return gorm.Expr(`contacts.organization_id = ? AND contacts.deleted_at IS NULL AND (
		contacts.scope = 'shared' OR contacts.owner_user_id = ? OR contacts.id = ANY (ARRAY(
			SELECT contact_id FROM contact_shares WHERE recipient_user_id = ? AND revoked_at IS NULL)))`,
		organizationID, userID, userID)
}

// FindName returns the name that userID sees for e164, or "" when no visible contact has that number.
// Their own contact comes first, then one shared with them, then the organization's.
// With uuid.Nil as userID, only the organization's contacts count.
func FindName(ctx context.Context, db *gorm.DB, organizationID, userID uuid.UUID, e164 string) (string, error) {
	var name string
	err := db.WithContext(ctx).Raw(`
		SELECT trim(first_name || ' ' || last_name) FROM contacts
		WHERE ? AND phones @> jsonb_build_array(jsonb_build_object('e164', ?::text))
		ORDER BY scope = 'shared', owner_user_id <> ?, id
		LIMIT 1`,
		VisibleTo(organizationID, userID), e164, userID).Scan(&name).Error
	if err != nil {
		return "", fmt.Errorf("find contact name for user %s: %w", userID, err)
	}
	return name, nil
}
