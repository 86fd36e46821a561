package auth_test

import (
	"crypto"
	"crypto/rand"
	"crypto/rsa"
	"maps"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/organization"
	"ringwell/internal/testutil"
)

const (
	iosClientID     = "ios-client"
	androidClientID = "android-client"
	tenantID        = "11111111-1111-4111-8111-111111111111"
	otherTenantID   = "22222222-2222-4222-8222-222222222222"
)

var getProviderKey = sync.OnceValues(generateKey)

func generateKey() (*rsa.PrivateKey, error) {
	return rsa.GenerateKey(rand.Reader, 2048)
}

// ssoFixture uses the production providers, with a local key in place of their published ones.
type ssoFixture struct {
	*fixture
	signingKey *rsa.PrivateKey
}

func startWithProviders(t *testing.T) *ssoFixture {
	t.Helper()
	key, err := getProviderKey()
	require.NoError(t, err)
	clientIDs := auth.ClientIDs{IOS: iosClientID, Android: androidClientID}
	providers := []auth.IdentityProvider{auth.NewGoogleProvider(clientIDs), auth.NewMicrosoftProvider(clientIDs)}
	for index := range providers {
		providers[index].KeySet = &oidc.StaticKeySet{PublicKeys: []crypto.PublicKey{key.Public()}}
	}
	f := startFixture(t, func(setup *testutil.Setup) { setup.Options.IdentityProviders = providers })
	f.accounts.UpdateOrganization(t, func(tenant *organization.Organization) { tenant.MicrosoftTenantID = new(uuid.MustParse(tenantID)) })
	return &ssoFixture{fixture: f, signingKey: key}
}

func formatMicrosoftIssuer(tenant string) string {
	return "https://login.microsoftonline.com/" + tenant + "/v2.0"
}

func (f *fixture) postStart(provider string) testutil.Response {
	return f.anonymous.Post(f.t, "/auth/sso/start", map[string]string{"provider": provider, "platform": "android"})
}

func (f *ssoFixture) getNonce(provider string) string {
	return testutil.Decode[apitypes.SingleSignOnParameters](f.t, f.postStart(provider), http.StatusOK).Nonce
}

// postIDToken signs in with a valid token for Ben, changed by overrides.
func (f *ssoFixture) postIDToken(provider string, overrides jwt.MapClaims) testutil.Response {
	claims := jwt.MapClaims{"iss": "https://accounts.google.com", "email": f.ben.Email, "email_verified": true}
	if provider == "microsoft" {
		claims = jwt.MapClaims{"iss": formatMicrosoftIssuer(tenantID), "tid": tenantID, "preferred_username": f.ben.Email}
	}
	maps.Copy(claims, jwt.MapClaims{"aud": iosClientID, "sub": "ben", "nonce": f.getNonce(provider), "exp": f.Clock.Now().Add(time.Hour).Unix()})
	maps.Copy(claims, overrides)
	idToken, err := jwt.NewWithClaims(jwt.SigningMethodRS256, claims).SignedString(f.signingKey)
	require.NoError(f.t, err)
	return f.anonymous.Post(f.t, "/auth/sso/"+provider, apitypes.IDTokenSignInRequest{IDToken: idToken})
}

func requireInvalidIDToken(t *testing.T, response testutil.Response, expectedReason string) {
	t.Helper()
	require.Contains(t, response.RequireError(t, http.StatusUnauthorized, "invalid_id_token").Message, expectedReason)
}

func requireUnknownIdentity(t *testing.T, response testutil.Response) {
	t.Helper()
	response.RequireError(t, http.StatusUnauthorized, "unknown_identity")
}

func TestStartSSO_ReturnsThePlatformsClientID(t *testing.T) {
	f := startWithProviders(t)

	parameters := testutil.Decode[apitypes.SingleSignOnParameters](t, f.postStart("google"), http.StatusOK)

	require.Equal(t, androidClientID, parameters.ClientID)
}

func TestStartSSO_ReportsAProviderWithoutAClientID(t *testing.T) {
	startFixture(t).postStart("google").RequireError(t, http.StatusConflict, "sso_not_configured")
}

func TestGoogle_SignsAnExistingUserIn(t *testing.T) {
	f := startWithProviders(t)

	f.requireSignedInAsBen(f.postIDToken("google", nil))
}

func TestGoogle_AcceptsTheBoundAccountFromAnotherPlatform(t *testing.T) {
	f := startWithProviders(t)
	f.postIDToken("google", nil).RequireStatus(t, http.StatusOK)

	f.requireSignedInAsBen(f.postIDToken("google", jwt.MapClaims{"aud": androidClientID, "iss": "accounts.google.com"}))
}

func TestGoogle_RefusesAnUnverifiedAddress(t *testing.T) {
	requireInvalidIDToken(t, startWithProviders(t).postIDToken("google", jwt.MapClaims{"email_verified": false}), "email_verified")
}

func TestIDToken_IsRefusedWithTheWrongAudience(t *testing.T) {
	requireInvalidIDToken(t, startWithProviders(t).postIDToken("google", jwt.MapClaims{"aud": "another-app"}), "aud")
}

func TestIDToken_IsRefusedWithTheWrongIssuer(t *testing.T) {
	requireInvalidIDToken(t, startWithProviders(t).postIDToken("google", jwt.MapClaims{"iss": "https://issuer.example"}), "different provider")
}

func TestIDToken_IsRefusedWithTheWrongSignature(t *testing.T) {
	f := startWithProviders(t)
	otherKey, err := generateKey()
	require.NoError(t, err)
	f.signingKey = otherKey

	requireInvalidIDToken(t, f.postIDToken("google", nil), "signature")
}

func TestIDToken_IsRefusedWhenExpired(t *testing.T) {
	f := startWithProviders(t)

	requireInvalidIDToken(t, f.postIDToken("google", jwt.MapClaims{"exp": f.Clock.Now().Add(-time.Minute).Unix()}), "expired")
}

func TestIDToken_IsRefusedWithTheWrongNonce(t *testing.T) {
	requireInvalidIDToken(t, startWithProviders(t).postIDToken("google", jwt.MapClaims{"nonce": "chosen by the client"}), "nonce")
}

func TestIDToken_IsRefusedWithAUsedNonce(t *testing.T) {
	f := startWithProviders(t)
	claims := jwt.MapClaims{"nonce": f.getNonce("google")}
	f.postIDToken("google", claims).RequireStatus(t, http.StatusOK)

	requireInvalidIDToken(t, f.postIDToken("google", claims), "nonce")
}

func TestSSO_CreatesNoUser(t *testing.T) {
	requireUnknownIdentity(t, startWithProviders(t).postIDToken("google", jwt.MapClaims{"email": "stranger@example.com"}))
}

func TestSSO_RefusesADeactivatedUser(t *testing.T) {
	f := startWithProviders(t)
	f.deactivateBen()

	requireUnknownIdentity(t, f.postIDToken("google", nil))
}

func TestSSO_ReportsALapsedPlan(t *testing.T) {
	f := startWithProviders(t)
	f.setPlan(organization.SubscriptionLapsed)

	f.postIDToken("google", nil).RequireError(t, http.StatusPaymentRequired, "plan_lapsed")
}

func TestSSO_NeverReplacesABinding(t *testing.T) {
	f := startWithProviders(t)
	f.postIDToken("google", nil).RequireStatus(t, http.StatusOK)

	requireUnknownIdentity(t, f.postIDToken("google", jwt.MapClaims{"sub": "new owner of the address"}))
}

func TestSSO_BindsAnAccountToOneUser(t *testing.T) {
	f := startWithProviders(t)
	f.postIDToken("google", nil).RequireStatus(t, http.StatusOK)

	requireUnknownIdentity(t, f.postIDToken("google", jwt.MapClaims{"email": f.mei.Email}))
}

func TestSSO_BindsAgainAfterUnlinking(t *testing.T) {
	f := startWithProviders(t)
	f.postIDToken("google", nil).RequireStatus(t, http.StatusOK)

	require.NoError(t, f.Auth.UnlinkIdentities(t.Context(), f.ben.ID))

	f.requireSignedInAsBen(f.postIDToken("google", jwt.MapClaims{"sub": "recreated account"}))
}

func TestMicrosoft_IdentifiesByPreferredUsernameAndNotEmail(t *testing.T) {
	f := startWithProviders(t)

	f.requireSignedInAsBen(f.postIDToken("microsoft", jwt.MapClaims{"email": f.mei.Email}))
}

func TestMicrosoft_RefusesTheWrongTenant(t *testing.T) {
	claims := jwt.MapClaims{"tid": otherTenantID, "iss": formatMicrosoftIssuer(otherTenantID)}

	requireUnknownIdentity(t, startWithProviders(t).postIDToken("microsoft", claims))
}

func TestMicrosoft_RefusesTheIssuerOfAnotherTenant(t *testing.T) {
	claims := jwt.MapClaims{"iss": formatMicrosoftIssuer(otherTenantID)}

	requireInvalidIDToken(t, startWithProviders(t).postIDToken("microsoft", claims), "iss")
}

func TestMicrosoft_RefusesAnOrganizationWithoutATenant(t *testing.T) {
	f := startWithProviders(t)
	f.accounts.UpdateOrganization(t, func(tenant *organization.Organization) { tenant.MicrosoftTenantID = nil })

	requireUnknownIdentity(t, f.postIDToken("microsoft", nil))
}
