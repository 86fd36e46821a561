package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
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
