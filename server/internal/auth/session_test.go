package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/organization"
	"ringwell/internal/realtime"
	"ringwell/internal/testutil"
)

func (f *fixture) buildClaims() jwt.MapClaims {
	return jwt.MapClaims{"uid": f.ben.ID, "org": f.ben.OrganizationID, "sid": f.ben.Session.ID, "exp": f.ben.Session.ExpiresAt.Unix()}
}

func TestToken_IsRefusedWhenSignedWithAnotherKey(t *testing.T) {
	f := startFixture(t)
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, f.buildClaims()).SignedString([]byte("another key"))
	require.NoError(t, err)

	f.NewClient(token).Get(t, "/me").RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestToken_IsRefusedWithoutASignature(t *testing.T) {
	f := startFixture(t)
	token, err := jwt.NewWithClaims(jwt.SigningMethodNone, f.buildClaims()).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	f.NewClient(token).Get(t, "/me").RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestToken_ExpiresWithoutRenewal(t *testing.T) {
	f := startFixture(t)

	f.FakeClock.Advance(auth.SessionLifetime)

	f.getMe(f.ben).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestRenew_ExtendsTheSession(t *testing.T) {
	f := startFixture(t)
	f.FakeClock.Advance(auth.SessionLifetime - time.Hour)

	renewal := f.SignIn(t, f.ben).Post(t, "/auth/renew", nil)
	f.FakeClock.Advance(auth.SessionLifetime - time.Hour)

	f.requireSignedInAsBen(renewal)
}

func TestRenew_KeepsTheTokenWithinADay(t *testing.T) {
	f := startFixture(t)
	client := f.SignIn(t, f.ben)
	f.FakeClock.Advance(time.Hour)

	renewed := testutil.Decode[apitypes.SignInResult](t, client.Post(t, "/auth/renew", nil), http.StatusOK)

	require.Equal(t, client.Token, renewed.Token)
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

func TestListSessions_MarksTheCurrentDeviceAmongTheUsersOwn(t *testing.T) {
	f := startFixture(t)
	f.FakeClock.Advance(time.Minute)
	tablet := f.accounts.AddDevice(t, f.ben)

	list := testutil.Decode[apitypes.SessionList](t, f.SignIn(t, f.ben).Get(t, "/me/sessions"), http.StatusOK)

	require.Equal(t, []apitypes.Session{
		{ID: tablet.Session.ID, CreatedAt: tablet.Session.CreatedAt},
		{ID: f.ben.Session.ID, CreatedAt: f.ben.Session.CreatedAt, IsCurrent: true},
	}, list.Sessions)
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
