package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/organization"
	"ringwell/internal/realtime"
	"ringwell/internal/testutil"
)

// createSignOutClient returns a client that holds the sign-out token of Ben's session.
func (f *fixture) createSignOutClient() *testutil.Client {
	renewal := f.SignIn(f.t, f.ben).Post(f.t, "/auth/renew", nil)
	return f.NewClient(testutil.Decode[apitypes.SignInResult](f.t, renewal, http.StatusOK).SignOutToken)
}

func TestLogout_RevokesTheToken(t *testing.T) {
	f := startFixture(t)

	f.SignIn(t, f.ben).Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	f.getMe(f.ben).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestLogout_KeepsOtherDevicesSignedIn(t *testing.T) {
	f := startFixture(t)
	tablet := f.accounts.AddDevice(t, f.ben)

	f.SignIn(t, f.ben).Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	f.getMe(tablet).RequireStatus(t, http.StatusOK)
}

func TestLogout_ClosesTheSocket(t *testing.T) {
	f := startFixture(t)
	socket := f.connectSocket(f.ben)

	f.SignIn(t, f.ben).Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	require.Equal(t, realtime.CloseSessionEnded, socket.WaitForClose(t))
}

func TestLogout_RevokesASessionOfALapsedPlan(t *testing.T) {
	f := startFixture(t)
	f.setPlan(organization.SubscriptionLapsed)

	f.SignIn(t, f.ben).Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	f.getMe(f.ben).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestLogout_RefusesAnEndedSession(t *testing.T) {
	f := startFixture(t)
	client := f.SignIn(t, f.ben)
	client.Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	client.Post(t, "/auth/logout", nil).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestSignOutToken_RevokesItsSession(t *testing.T) {
	f := startFixture(t)

	f.createSignOutClient().Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	f.getMe(f.ben).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestSignOutToken_IsRefusedByOtherOperations(t *testing.T) {
	startFixture(t).createSignOutClient().Post(t, "/auth/renew", nil).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestSignOutToken_OpensNoSocket(t *testing.T) {
	require.Equal(t, realtime.CloseSessionEnded, startFixture(t).createSignOutClient().Connect(t).WaitForClose(t))
}

func TestRevokeSession_SignsOutAnotherDevice(t *testing.T) {
	f := startFixture(t)
	tablet := f.accounts.AddDevice(t, f.ben)

	f.SignIn(t, f.ben).Do(t, http.MethodDelete, "/me/sessions/"+tablet.Session.ID.String(), nil).RequireStatus(t, http.StatusNoContent)

	f.getMe(tablet).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestRevokeSession_RefusesAColleaguesSession(t *testing.T) {
	f := startFixture(t)

	response := f.SignIn(t, f.ben).Do(t, http.MethodDelete, "/me/sessions/"+f.mei.Session.ID.String(), nil)

	response.RequireError(t, http.StatusNotFound, "not_found")
}

func TestSetPushToken_RevokesThePreviousSessionOfThatPhone(t *testing.T) {
	f := startFixture(t)
	request := apitypes.PushTokenRequest{PushToken: "token-of-the-shared-phone"}
	f.SignIn(t, f.ben).Do(t, http.MethodPut, "/me/push-token", request).RequireStatus(t, http.StatusNoContent)

	f.SignIn(t, f.mei).Do(t, http.MethodPut, "/me/push-token", request).RequireStatus(t, http.StatusNoContent)

	f.getMe(f.ben).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestDeactivation_RevokesTheToken(t *testing.T) {
	f := startFixture(t)

	f.deactivateBen()

	f.getMe(f.ben).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestDeactivation_ClosesTheOpenSocket(t *testing.T) {
	f := startFixture(t)
	socket := f.connectSocket(f.ben)

	f.deactivateBen()

	require.Equal(t, realtime.CloseSessionEnded, socket.WaitForClose(t))
}

func TestSocketCheck_ClosesAUserDeactivatedByAnotherProcess(t *testing.T) {
	f := startFixture(t)
	socket := f.connectSocket(f.ben)
	require.NoError(t, organization.SetUserActive(t.Context(), f.DB, f.ben.User, false))

	require.NoError(t, f.Hub.RunChecks(t.Context()))

	require.Equal(t, realtime.CloseSessionEnded, socket.WaitForClose(t))
}

func TestSocketCheck_ClosesAPlanLapsedByAnotherProcess(t *testing.T) {
	f := startFixture(t)
	socket := f.connectSocket(f.ben)
	f.accounts.UpdateOrganization(t, func(tenant *organization.Organization) { tenant.SubscriptionStatus = organization.SubscriptionLapsed })

	require.NoError(t, f.Hub.RunChecks(t.Context()))

	require.Equal(t, realtime.ClosePlanLapsed, socket.WaitForClose(t))
}

func TestLapsedPlan_RefusesTheNextRequest(t *testing.T) {
	f := startFixture(t)

	f.setPlan(organization.SubscriptionLapsed)

	f.getMe(f.ben).RequireError(t, http.StatusPaymentRequired, "plan_lapsed")
}

func TestLapsedPlan_ClosesTheOpenSocket(t *testing.T) {
	f := startFixture(t)
	socket := f.connectSocket(f.ben)

	f.setPlan(organization.SubscriptionLapsed)

	require.Equal(t, realtime.ClosePlanLapsed, socket.WaitForClose(t))
}
