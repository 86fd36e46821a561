// Package accounttest provisions organizations with signed-in users for tests. It hashes no password.
package accounttest

import (
	"fmt"
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ringwell/internal/auth"
	"ringwell/internal/organization"
)

const firstExtensionNumber = 201

var userNames = []string{"Ben Carter", "Mei Tanaka", "Rosa Alvarez", "Omar Haddad", "Priya Nair"}

// companyNumberCount makes company numbers unique among the organizations of a test binary.
var companyNumberCount atomic.Int32

// User is a provisioned user with one extension and one session.
type User struct {
	organization.User
	Extension organization.Extension
	Session   auth.Session
	Actor     auth.Actor
}

// Fixture is an organization in region US with an active plan.
type Fixture struct {
	Organization organization.Organization
	Users        []User
	db           *gorm.DB
}

// CreateOrganization provisions an organization with userCount users, whose extensions count up from 201.
func CreateOrganization(t testing.TB, db *gorm.DB, userCount int) *Fixture {
	t.Helper()
	fixture := &Fixture{db: db, Organization: organization.Organization{
		Name:               "Northwind " + uuid.NewString()[:8],
		Region:             "US",
		TimeZone:           "America/New_York",
		SubscriptionStatus: organization.SubscriptionActive,
	}}
	require.NoError(t, organization.SaveOrganization(t.Context(), db, &fixture.Organization))
	for index := range userCount {
		name := fmt.Sprintf("User %d", index+1)
		if index < len(userNames) {
			name = userNames[index]
		}
		fixture.AddUser(t, name)
	}
	return fixture
}

// AddUser appends a signed-in user with the next free extension to Users.
func (f *Fixture) AddUser(t testing.TB, name string) User {
	t.Helper()
	number := strconv.Itoa(firstExtensionNumber + len(f.Users))
	user, err := organization.CreateUser(t.Context(), f.db, f.Organization, organization.UserFields{
		Name:             name,
		Email:            fmt.Sprintf("user%s@%s.example", number, f.Organization.ID),
		ExtensionNumbers: []string{number},
	})
	require.NoError(t, err)
	extension, err := organization.FindExtension(t.Context(), f.db, f.Organization.ID, number)
	require.NoError(t, err)
	signedIn := f.AddDevice(t, User{User: user, Extension: extension})
	f.Users = append(f.Users, signedIn)
	return signedIn
}

// AddDevice returns user as signed in with another session.
func (f *Fixture) AddDevice(t testing.TB, user User) User {
	t.Helper()
	user.Session = auth.NewSession(user.User, "", f.db.NowFunc())
	require.NoError(t, gorm.G[auth.Session](f.db).Create(t.Context(), &user.Session))
	user.Actor = user.Session.GetActor()
	return user
}

// AddExtension gives user a further extension.
func (f *Fixture) AddExtension(t testing.TB, user User, number string) organization.Extension {
	t.Helper()
	require.NoError(t, organization.CreateExtension(t.Context(), f.db, f.Organization, user.User, number, ""))
	extension, err := organization.FindExtension(t.Context(), f.db, f.Organization.ID, number)
	require.NoError(t, err)
	return extension
}

// AddCompanyNumber adds a number that everyone may use and that routes to routedUsers.
func (f *Fixture) AddCompanyNumber(t testing.TB, routedUsers ...User) organization.CompanyNumber {
	t.Helper()
	fields := organization.CompanyNumberFields{Number: fmt.Sprintf("+1415555%04d", companyNumberCount.Add(1)), Label: "Main line"}
	for _, user := range routedUsers {
		fields.ExtensionNumbers = append(fields.ExtensionNumbers, user.Extension.Number)
	}
	number, err := organization.CreateCompanyNumber(t.Context(), f.db, f.Organization, fields)
	require.NoError(t, err)
	return number
}

// UpdateOrganization applies change to Organization and saves it.
func (f *Fixture) UpdateOrganization(t testing.TB, change func(*organization.Organization)) {
	t.Helper()
	change(&f.Organization)
	require.NoError(t, organization.SaveOrganization(t.Context(), f.db, &f.Organization))
}
