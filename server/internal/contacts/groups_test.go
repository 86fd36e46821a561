package contacts_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/contacttest"
)

func createGroup(t *testing.T, user contacttest.User, contactIDs ...uuid.UUID) (path string) {
	t.Helper()
	request := apitypes.CreateContactGroupRequest{ID: uuid.New(), Name: "Dentists", ContactIds: append([]uuid.UUID{}, contactIDs...)}
	user.Post(t, "/contact-groups", request).RequireStatus(t, http.StatusCreated)
	return "/contact-groups/" + request.ID.String()
}

func listGroups(t *testing.T, user contacttest.User) []apitypes.ContactGroup {
	t.Helper()
	return testutil.Decode[apitypes.ContactGroupList](t, user.Get(t, "/contact-groups"), http.StatusOK).Groups
}

func TestCreateGroup_HoldsOnlyContactsThatTheOwnerCanSee(t *testing.T) {
	f := contacttest.CreateFixture(t)
	own, published, private := f.Ben.CreateContact(t, "Dana"), f.Mei.CreateContact(t, "Luis"), f.Mei.CreateContact(t, "Owen")
	f.Mei.Publish(t, published)

	createGroup(t, f.Ben, own.ID, published.ID, private.ID)

	require.ElementsMatch(t, []uuid.UUID{own.ID, published.ID}, listGroups(t, f.Ben)[0].ContactIds)
}

func TestCreateGroup_RejectsAnInvalidName(t *testing.T) {
	f := contacttest.CreateFixture(t)
	for _, name := range []string{" ", strings.Repeat("a", 41)} {
		response := f.Ben.Post(t, "/contact-groups", apitypes.CreateContactGroupRequest{ID: uuid.New(), Name: name, ContactIds: []uuid.UUID{}})

		response.RequireError(t, http.StatusBadRequest, "invalid_request")
	}
}

func TestUpdateGroup_AddsAndRemovesContacts(t *testing.T) {
	f := contacttest.CreateFixture(t)
	dana, luis := f.Ben.CreateContact(t, "Dana"), f.Ben.CreateContact(t, "Luis")
	changes := apitypes.UpdateContactGroupRequest{AddedContactIds: []uuid.UUID{luis.ID}, RemovedContactIds: []uuid.UUID{dana.ID}}

	f.Ben.Do(t, http.MethodPatch, createGroup(t, f.Ben, dana.ID), changes).RequireStatus(t, http.StatusOK)

	require.Equal(t, []uuid.UUID{luis.ID}, listGroups(t, f.Ben)[0].ContactIds)
}

func TestGroups_CannotBeChangedByAColleague(t *testing.T) {
	f := contacttest.CreateFixture(t)
	path := createGroup(t, f.Ben)

	f.Mei.Do(t, http.MethodPatch, path, `{"name":"Mine"}`).RequireError(t, http.StatusNotFound, "contact_group_not_found")
	f.Mei.Do(t, http.MethodDelete, path, nil).RequireError(t, http.StatusNotFound, "contact_group_not_found")

	require.Equal(t, "Dentists", listGroups(t, f.Ben)[0].Name)
}

func TestListGroups_OmitsARevokedContact(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Mei.CreateContact(t, "Dana")
	f.Mei.SetShares(t, contact, f.Ben)
	createGroup(t, f.Ben, contact.ID)

	f.Mei.SetShares(t, contact)

	require.Empty(t, listGroups(t, f.Ben)[0].ContactIds)
}

func TestDeleteGroup_RemovesItFromTheList(t *testing.T) {
	f := contacttest.CreateFixture(t)

	f.Ben.Do(t, http.MethodDelete, createGroup(t, f.Ben), nil).RequireStatus(t, http.StatusNoContent)

	require.Empty(t, listGroups(t, f.Ben))
}

func TestDeleteGroup_KeepsItsContacts(t *testing.T) {
	f := contacttest.CreateFixture(t)
	path := createGroup(t, f.Ben, f.Ben.CreateContact(t, "Dana").ID)

	f.Ben.Do(t, http.MethodDelete, path, nil).RequireStatus(t, http.StatusNoContent)

	require.Len(t, listContacts(t, f.Ben), 1)
}
