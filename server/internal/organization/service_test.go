package organization_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/organization"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
)

// startAsBen returns a client of the first of two colleagues.
func startAsBen(t *testing.T) (*testutil.Server, *accounttest.Fixture, *testutil.Client) {
	t.Helper()
	server := testutil.StartServer(t)
	accounts := accounttest.CreateOrganization(t, server.DB, 2)
	return server, accounts, server.SignIn(t, accounts.Users[0])
}

func updateMe(t *testing.T, client *testutil.Client, update apitypes.UserUpdate) apitypes.User {
	t.Helper()
	return testutil.Decode[apitypes.User](t, client.Do(t, http.MethodPatch, "/me", update), http.StatusOK)
}

func TestGetMe_OmitsANumberAssignedToAColleague(t *testing.T) {
	server, accounts, ben := startAsBen(t)
	shared, assigned := accounts.AddCompanyNumber(t), accounts.AddCompanyNumber(t)
	require.NoError(t, organization.SetAssignees(t.Context(), server.DB, &assigned, []string{accounts.Users[1].Email}))

	user := testutil.Decode[apitypes.User](t, ben.Get(t, "/me"), http.StatusOK)

	require.Equal(t, []apitypes.CompanyNumber{{E164: shared.E164, Label: shared.Label}}, user.CompanyNumbers)
}

func TestUpdateMe_KeepsTheFieldsThatAreNotSent(t *testing.T) {
	_, _, ben := startAsBen(t)
	expected := updateMe(t, ben, apitypes.UserUpdate{ShowInRecents: new(false)})
	expected.RingtoneID = "chime"

	user := updateMe(t, ben, apitypes.UserUpdate{RingtoneID: new("chime")})

	require.False(t, user.ShowInRecents)
	require.Equal(t, expected, user)
}

func TestUpdateMe_ChangesTheDefaultExtension(t *testing.T) {
	_, accounts, ben := startAsBen(t)
	extension := accounts.AddExtension(t, accounts.Users[0], "305")

	user := updateMe(t, ben, apitypes.UserUpdate{DefaultExtensionID: &extension.ID})

	require.Equal(t, &extension.ID, user.DefaultExtensionID)
}

func TestUpdateMe_RefusesAColleaguesExtension(t *testing.T) {
	_, accounts, ben := startAsBen(t)

	response := ben.Do(t, http.MethodPatch, "/me", apitypes.UserUpdate{DefaultExtensionID: &accounts.Users[1].Extension.ID})

	response.RequireError(t, http.StatusNotFound, "not_found")
}

func TestListColleagues_ListsOnlyTheCallersOrganization(t *testing.T) {
	server, accounts, ben := startAsBen(t)
	first, second := accounts.Users[0], accounts.Users[1]
	accounts.AddExtension(t, first, "1000")
	accounttest.CreateOrganization(t, server.DB, 1)

	list := testutil.Decode[apitypes.ColleagueList](t, ben.Get(t, "/colleagues"), http.StatusOK)

	require.Equal(t, []apitypes.Colleague{
		{ID: first.ID, Name: first.Name, Email: first.Email, Extensions: []string{"201", "1000"}, IsActive: true},
		{ID: second.ID, Name: second.Name, Email: second.Email, Extensions: []string{"202"}, IsActive: true},
	}, list.Colleagues)
}

func TestListRouteExtensions_OmitsADeactivatedUser(t *testing.T) {
	server, accounts, _ := startAsBen(t)
	number := accounts.AddCompanyNumber(t, accounts.Users...)
	require.NoError(t, organization.SetUserActive(t.Context(), server.DB, accounts.Users[0].User, false))

	extensions, err := organization.ListRouteExtensions(t.Context(), server.DB, number.ID)

	require.NoError(t, err)
	require.Equal(t, []organization.Extension{accounts.Users[1].Extension}, extensions)
}
