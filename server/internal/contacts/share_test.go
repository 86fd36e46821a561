package contacts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/contacts"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/contacttest"
)

func findName(t *testing.T, f *contacttest.Fixture, user contacttest.User) string {
	t.Helper()
	name, err := contacts.FindName(t.Context(), f.DB, user.OrganizationID, user.ID, contacttest.DanaNumber)
	require.NoError(t, err)
	return name
}

func TestSetShares_ReachesOnlyTheChosenColleague(t *testing.T) {
	f := contacttest.CreateFixture(t)

	f.Ben.SetShares(t, f.Ben.CreateContact(t, "Dana"), f.Mei)

	require.Len(t, listContacts(t, f.Mei), 1)
	require.Empty(t, listContacts(t, f.Rosa))
}

func TestSetShares_ShowsTheRecipientsOnlyToTheOwner(t *testing.T) {
	f := contacttest.CreateFixture(t)

	f.Ben.SetShares(t, f.Ben.CreateContact(t, "Dana"), f.Mei, f.Rosa)

	require.ElementsMatch(t, []uuid.UUID{f.Mei.ID, f.Rosa.ID}, listContacts(t, f.Ben)[0].SharedWithUserIds)
	require.Empty(t, listContacts(t, f.Mei)[0].SharedWithUserIds)
}

func TestSetShares_GrantsReadOnlyAccess(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana")
	f.Ben.SetShares(t, contact, f.Mei)
	path := contacttest.GetPath(contact)

	for _, response := range []testutil.Response{
		f.Mei.Do(t, http.MethodPatch, path, `{}`),
		f.Mei.Do(t, http.MethodDelete, path, nil),
		f.Mei.Do(t, http.MethodPut, path+"/shares", `{"userIds":[]}`),
		f.Mei.Do(t, http.MethodPut, path+"/publication", nil),
	} {
		response.RequireError(t, http.StatusForbidden, "contact_read_only")
	}
}

func TestSetShares_RevocationRemovesTheContactFromTheRecipient(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana")
	f.Ben.SetShares(t, contact, f.Mei)
	revision := listChanges(t, f.Mei, 0).ThroughRevision

	f.Ben.SetShares(t, contact)

	require.Equal(t, []uuid.UUID{contact.ID}, listChanges(t, f.Mei, revision).RemovedIds)
}

func TestSetShares_NotifiesARevokedRecipient(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana")
	f.Ben.SetShares(t, contact, f.Mei)
	socket := f.Mei.Connect(t)

	f.Ben.SetShares(t, contact)

	require.Len(t, socket.Drain(t, contacts.EventContactsChanged), 1)
}

func TestSetShares_RejectsAUserOfAnotherOrganization(t *testing.T) {
	f := contacttest.CreateFixture(t)
	request := apitypes.SetContactSharesRequest{UserIds: []uuid.UUID{f.CreateOutsider(t).ID}}

	response := f.Ben.Do(t, http.MethodPut, contacttest.GetPath(f.Ben.CreateContact(t, "Dana"))+"/shares", request)

	response.RequireError(t, http.StatusNotFound, "not_found")
}

func TestPublish_ListsTheContactOnceForAFormerRecipient(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana")
	f.Ben.SetShares(t, contact, f.Mei)

	f.Ben.Publish(t, contact)

	require.Len(t, listContacts(t, f.Mei), 1)
}

func TestPublish_MovesTheContactToSharedUnderItsID(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana")
	f.Ben.SetShares(t, contact, f.Mei)

	f.Ben.Publish(t, contact)

	listed := listContacts(t, f.Mei)
	require.Equal(t, contact.ID, listed[0].ID)
	require.Equal(t, apitypes.ContactScopeShared, listed[0].Scope)
}

func TestFindName_PrefersOwnThenReceivedThenOrganization(t *testing.T) {
	f := contacttest.CreateFixture(t)
	f.Rosa.Publish(t, f.Rosa.CreateContact(t, "Harbor Dental", contacttest.DanaNumber))
	f.Ben.SetShares(t, f.Ben.CreateContact(t, "Dana from Ben", contacttest.DanaNumber), f.Mei)
	received := findName(t, f, f.Mei)
	f.Mei.CreateContact(t, "My Dana", contacttest.DanaNumber)

	require.Equal(t, []string{"My Dana", "Dana from Ben", "Harbor Dental"}, []string{findName(t, f, f.Mei), received, findName(t, f, f.Rosa)})
}

func TestFindName_NeverUsesAColleaguesPrivateName(t *testing.T) {
	f := contacttest.CreateFixture(t)
	f.Ben.CreateContact(t, "Difficult customer", contacttest.DanaNumber)

	require.Empty(t, findName(t, f, f.Mei))
}
