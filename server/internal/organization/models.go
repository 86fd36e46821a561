// Package organization holds the tenants and their departments, users, extensions and company numbers.
package organization

import (
	"time"

	"github.com/google/uuid"
)

// SubscriptionStatus is the state of an organization's plan.
type SubscriptionStatus string

// Users can sign in only while the status is SubscriptionActive.
const (
	SubscriptionActive SubscriptionStatus = "active"
	SubscriptionLapsed SubscriptionStatus = "lapsed"
)

// DefaultRingtoneID is the ringtone of a new user.
const DefaultRingtoneID = "marimba"

// Organization is a tenant.
type Organization struct {
	ID   uuid.UUID `gorm:"default:gen_random_uuid()"`
	Name string
	// Region is the ISO 3166-1 code in which national numbers are parsed.
	Region string
	// TimeZone is an IANA time zone name.
	TimeZone             string
	SubscriptionStatus   SubscriptionStatus
	TranscriptionEnabled bool
	// MicrosoftTenantID is nil when Microsoft sign-in is disabled for the organization.
	MicrosoftTenantID *uuid.UUID
	// AllowedCountries lists the regions that may be dialed in addition to Region.
	AllowedCountries   []string `gorm:"serializer:json"`
	PremiumRateAllowed bool
	CreatedAt          time.Time
}

// Department groups users and extensions.
type Department struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	OrganizationID uuid.UUID
	Name           string
}

// User is a team member.
type User struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	OrganizationID uuid.UUID
	Name           string
	Email          string
	// PasswordHash is nil until the user sets a password.
	PasswordHash *string
	DepartmentID *uuid.UUID
	// DefaultExtensionID is nil only while the user owns no extension.
	DefaultExtensionID *uuid.UUID
	RingtoneID         string
	ShowInRecents      bool
	IsActive           bool
	CreatedAt          time.Time
}

// Extension is an internal number of 3 to 6 digits that rings its owner.
type Extension struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	OrganizationID uuid.UUID
	Number         string
	OwnerUserID    uuid.UUID
	DepartmentID   *uuid.UUID
}

// CompanyNumber is a public phone number of an organization.
type CompanyNumber struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	OrganizationID uuid.UUID
	E164           string `gorm:"column:e164"`
	Label          string
	// IsAssignedToEveryone is false when only the users in CompanyNumberAssignment may use the number.
	IsAssignedToEveryone bool
	CreatedAt            time.Time
}

// CompanyNumberAssignment permits a user to call and text from a company number.
type CompanyNumberAssignment struct {
	CompanyNumberID uuid.UUID `gorm:"primaryKey"`
	UserID          uuid.UUID `gorm:"primaryKey"`
}

// CompanyNumberRoute delivers a company number's inbound calls and texts to an extension.
type CompanyNumberRoute struct {
	CompanyNumberID uuid.UUID `gorm:"primaryKey"`
	ExtensionID     uuid.UUID `gorm:"primaryKey"`
}
