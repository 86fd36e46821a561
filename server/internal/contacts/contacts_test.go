package contacts_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/contacttest"
)

func listChanges(t *testing.T, user contacttest.User, afterRevision int64) apitypes.ContactChanges {
	t.Helper()
	return testutil.Decode[apitypes.ContactChanges](t, user.Get(t, fmt.Sprintf("/contacts?afterRevision=%d", afterRevision)), http.StatusOK)
}

func listContacts(t *testing.T, user contacttest.User) []apitypes.Contact {
	t.Helper()
	return listChanges(t, user, 0).Contacts
}

func TestCreate_NormalizesNumbers(t *testing.T) {
	f := contacttest.CreateFixture(t)

	contact := f.Ben.CreateContact(t, "Dana", "(202) 555-0143 x7")

	require.Equal(t, apitypes.ContactPhones{{Label: "Mobile", E164: "+12025550143", PostDialDigits: ",7"}}, contact.Phones)
}

func TestCreate_NamesTheInvalidField(t *testing.T) {
	f := contacttest.CreateFixture(t)
	for field, request := range map[string]apitypes.CreateContactRequest{
		"firstName":     {FirstName: "  "},
		"phones.1.e164": {FirstName: "Dana", Phones: contacttest.NewPhones(contacttest.DanaNumber, "555-0143")},
		"emails.0":      {FirstName: "Dana", Emails: &[]string{"dana at harbor"}},
	} {
		t.Run(field, func(t *testing.T) {
			request.ID = uuid.New()

			response := f.Ben.Post(t, "/contacts", request)

			response.RequireError(t, http.StatusBadRequest, "invalid_request")
			require.Contains(t, string(response.Body), `"field":"`+field+`"`)
		})
	}
}

func TestCreate_RetryKeepsLaterEdits(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana")
	edited := f.Ben.UpdateContact(t, contact, apitypes.UpdateContactRequest{FirstName: new("Dani")})

	f.Ben.Post(t, "/contacts", apitypes.CreateContactRequest{ID: contact.ID, FirstName: "Dana"}).RequireStatus(t, http.StatusCreated)

	require.Equal(t, []apitypes.Contact{edited}, listContacts(t, f.Ben))
}

func TestCreate_DoesNotReturnAColleaguesContactWithTheSameID(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana")

	response := f.Mei.Post(t, "/contacts", apitypes.CreateContactRequest{ID: contact.ID, FirstName: "Other"})

	response.RequireError(t, http.StatusNotFound, "contact_not_found")
}

func TestUpdate_MergesEditsOfDifferentFields(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana")
	f.Ben.Publish(t, contact)

	f.Ben.UpdateContact(t, contact, apitypes.UpdateContactRequest{Company: new("Harbor")})
	f.Mei.UpdateContact(t, contact, apitypes.UpdateContactRequest{Notes: new("Prefers mornings")})

	merged := listContacts(t, f.Rosa)[0]
	require.Equal(t, []string{"Harbor", "Prefers mornings"}, []string{merged.Company, merged.Notes})
}

func TestUpdate_ClearsAField(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana", contacttest.DanaNumber)

	f.Ben.UpdateContact(t, contact, apitypes.UpdateContactRequest{Phones: contacttest.NewPhones()})

	require.Empty(t, listContacts(t, f.Ben)[0].Phones)
}

func TestDelete_IsNotUndoneByLateWrites(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana")
	f.Ben.DeleteContact(t, contact)

	f.Ben.Do(t, http.MethodPatch, contacttest.GetPath(contact), `{"company":"Harbor"}`).RequireError(t, http.StatusNotFound, "contact_not_found")
	f.Ben.Post(t, "/contacts", apitypes.CreateContactRequest{ID: contact.ID, FirstName: "Dana"}).RequireError(t, http.StatusNotFound, "contact_not_found")

	require.Empty(t, listContacts(t, f.Ben))
}

func TestDelete_RemovesASharedContactForEveryone(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana")
	f.Ben.Publish(t, contact)
	revision := listChanges(t, f.Rosa, 0).ThroughRevision

	f.Mei.DeleteContact(t, contact)

	require.Equal(t, []uuid.UUID{contact.ID}, listChanges(t, f.Rosa, revision).RemovedIds)
}

func TestListChanges_ReturnsOnlyLaterChanges(t *testing.T) {
	f := contacttest.CreateFixture(t)
	first := f.Ben.CreateContact(t, "Dana")
	second := f.Ben.CreateContact(t, "Luis")

	require.Equal(t, []apitypes.Contact{second}, listChanges(t, f.Ben, first.Revision).Contacts)
}

func TestListChanges_OmitsAColleaguesPersonalContacts(t *testing.T) {
	f := contacttest.CreateFixture(t)
	f.Ben.CreateContact(t, "Dana")

	require.Equal(t, apitypes.ContactChanges{Contacts: []apitypes.Contact{}, RemovedIds: []uuid.UUID{}}, listChanges(t, f.Mei, 0))
}

func TestOperations_HideAContactFromUsersWhoCannotSeeIt(t *testing.T) {
	f := contacttest.CreateFixture(t)
	personal, published := f.Ben.CreateContact(t, "Dana"), f.Ben.CreateContact(t, "Luis")
	f.Ben.Publish(t, published)

	for path, user := range map[string]contacttest.User{contacttest.GetPath(personal): f.Mei, contacttest.GetPath(published): f.CreateOutsider(t)} {
		for _, response := range []testutil.Response{
			user.Do(t, http.MethodPatch, path, `{}`),
			user.Do(t, http.MethodDelete, path, nil),
			user.Do(t, http.MethodPut, path+"/shares", `{"userIds":[]}`),
			user.Do(t, http.MethodPut, path+"/publication", nil),
			user.Do(t, http.MethodPut, path+"/block", nil),
			user.Get(t, path+"/vcard"),
		} {
			response.RequireError(t, http.StatusNotFound, "contact_not_found")
		}
	}
}
