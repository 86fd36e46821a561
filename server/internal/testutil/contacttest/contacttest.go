// Package contacttest starts a server with three colleagues and creates contacts through the API.
package contacttest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
)

// The numbers of two customers.
const (
	DanaNumber = "+12025550143"
	LuisNumber = "+14155550188"
)

// User is a signed-in user.
type User struct {
	accounttest.User
	*testutil.Client
}

// Fixture is a server with one organization.
type Fixture struct {
	*testutil.Server
	Accounts       *accounttest.Fixture
	Ben, Mei, Rosa User
}

// CreateFixture starts a server and signs Ben, Mei and Rosa in.
func CreateFixture(t testing.TB) *Fixture {
	t.Helper()
	server := testutil.StartServer(t)
	fixture := &Fixture{Server: server, Accounts: accounttest.CreateOrganization(t, server.DB, 3)}
	users := fixture.Accounts.Users
	fixture.Ben, fixture.Mei, fixture.Rosa = fixture.signIn(t, users[0]), fixture.signIn(t, users[1]), fixture.signIn(t, users[2])
	return fixture
}

// CreateOutsider signs in a user of another organization.
func (f *Fixture) CreateOutsider(t testing.TB) User {
	t.Helper()
	return f.signIn(t, accounttest.CreateOrganization(t, f.DB, 1).Users[0])
}

func (f *Fixture) signIn(t testing.TB, user accounttest.User) User {
	t.Helper()
	return User{User: user, Client: f.SignIn(t, user)}
}

// NewPhones returns numbers, each labelled Mobile.
func NewPhones(numbers ...string) *apitypes.ContactPhones {
	phones := apitypes.ContactPhones{}
	for _, number := range numbers {
		phones = append(phones, apitypes.ContactPhone{Label: "Mobile", E164: number})
	}
	return &phones
}

// GetPath returns the path of contact.
func GetPath(contact apitypes.Contact) string {
	return "/contacts/" + contact.ID.String()
}

// CreateContact creates a personal contact.
func (u User) CreateContact(t testing.TB, firstName string, numbers ...string) apitypes.Contact {
	t.Helper()
	request := apitypes.CreateContactRequest{ID: uuid.New(), FirstName: firstName, Phones: NewPhones(numbers...)}
	return testutil.Decode[apitypes.Contact](t, u.Post(t, "/contacts", request), http.StatusCreated)
}

// UpdateContact applies changes to contact.
func (u User) UpdateContact(t testing.TB, contact apitypes.Contact, changes apitypes.UpdateContactRequest) apitypes.Contact {
	t.Helper()
	return testutil.Decode[apitypes.Contact](t, u.Do(t, http.MethodPatch, GetPath(contact), changes), http.StatusOK)
}

// DeleteContact deletes contact.
func (u User) DeleteContact(t testing.TB, contact apitypes.Contact) {
	t.Helper()
	u.Do(t, http.MethodDelete, GetPath(contact), nil).RequireStatus(t, http.StatusNoContent)
}

// SetShares shares contact with exactly recipients.
func (u User) SetShares(t testing.TB, contact apitypes.Contact, recipients ...User) {
	t.Helper()
	request := apitypes.SetContactSharesRequest{UserIds: []uuid.UUID{}}
	for _, recipient := range recipients {
		request.UserIds = append(request.UserIds, recipient.ID)
	}
	u.Do(t, http.MethodPut, GetPath(contact)+"/shares", request).RequireStatus(t, http.StatusOK)
}

// Publish shares contact with the organization.
func (u User) Publish(t testing.TB, contact apitypes.Contact) {
	t.Helper()
	u.Do(t, http.MethodPut, GetPath(contact)+"/publication", nil).RequireStatus(t, http.StatusOK)
}
