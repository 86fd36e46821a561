package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/organization"
)

func TestLogin_ReturnsAWorkingToken(t *testing.T) {
	f := startWithPassword(t)

	f.requireSignedInAsBen(f.postLogin(f.ben.Email, password))
}

func TestLogin_IgnoresCaseAndWhitespaceInTheEmail(t *testing.T) {
	f := startWithPassword(t)

	f.requireSignedInAsBen(f.postLogin("\u200e "+strings.ToUpper(f.ben.Email)+"\u00a0", password))
}

func TestLogin_AcceptsEitherEncodingOfAnAccent(t *testing.T) {
	f := startFixture(t)
	f.setPassword("caf\u00e9 au lait")

	f.requireSignedInAsBen(f.postLogin(f.ben.Email, "cafe\u0301 au lait"))
}

func TestLogin_AnswersTheSameForAWrongPasswordAndAnUnknownEmail(t *testing.T) {
	f := startWithPassword(t)

	wrongPassword := f.postLogin(f.ben.Email, "wrong").RequireError(t, http.StatusUnauthorized, "invalid_credentials")
	unknownEmail := f.postLogin("nobody@example.com", password).RequireError(t, http.StatusUnauthorized, "invalid_credentials")

	require.Equal(t, wrongPassword, unknownEmail)
}

func TestLogin_RefusesAUserWithoutAPassword(t *testing.T) {
	f := startFixture(t)

	f.postLogin(f.ben.Email, password).RequireError(t, http.StatusUnauthorized, "invalid_credentials")
}

func TestLogin_RefusesADeactivatedUser(t *testing.T) {
	f := startWithPassword(t)
	f.deactivateBen()

	f.postLogin(f.ben.Email, password).RequireError(t, http.StatusUnauthorized, "invalid_credentials")
}

func TestLogin_ReportsALapsedPlan(t *testing.T) {
	f := startWithPassword(t)
	f.setPlan(organization.SubscriptionLapsed)

	f.postLogin(f.ben.Email, password).RequireError(t, http.StatusPaymentRequired, "plan_lapsed")
}

func TestLogin_HidesALapsedPlanFromAWrongPassword(t *testing.T) {
	f := startWithPassword(t)
	f.setPlan(organization.SubscriptionLapsed)

	f.postLogin(f.ben.Email, "wrong").RequireError(t, http.StatusUnauthorized, "invalid_credentials")
}

func TestHashPassword_UsesArgon2id(t *testing.T) {
	f := startFixture(t)

	hash, err := f.Auth.HashPassword(t.Context(), password)

	require.NoError(t, err)
	require.Contains(t, hash, "$argon2id$v=19$m=19456,t=2,p=1$")
}
