// Package auth signs users in and verifies their session tokens.
package auth

import "github.com/google/uuid"

// Actor identifies the user and device behind an authenticated request.
type Actor struct {
	UserID         uuid.UUID
	OrganizationID uuid.UUID
	SessionID      uuid.UUID
}
