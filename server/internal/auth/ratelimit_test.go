package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/organization"
)

const (
	maxFailuresPerAccountAndAddress = 10
	maxFailuresPerAccount           = 50
	maxFailuresPerAddress           = 1000
)

func (f *fixture) exhaustPasswordAttempts() {
	for range maxFailuresPerAccountAndAddress {
		f.postLogin(f.ben.Email, "wrong").RequireStatus(f.t, http.StatusUnauthorized)
	}
}

func (f *fixture) guessQRCode(login, address string) error {
	_, err := f.Auth.SignInWithQRCode(f.t.Context(), auth.QRPayload{Login: login, OTP: "guess"}, auth.Client{Address: address})
	return err
}

func TestLogin_IsRefusedAfterRepeatedFailures(t *testing.T) {
	f := startWithPassword(t)
	f.exhaustPasswordAttempts()

	response := f.postLogin(f.ben.Email, password)

	response.RequireError(t, http.StatusTooManyRequests, "rate_limited")
	require.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestLogin_IsAllowedAgainAfterTheWindow(t *testing.T) {
	f := startWithPassword(t)
	f.exhaustPasswordAttempts()

	f.FakeClock.Advance(15 * time.Minute)

	f.requireSignedInAsBen(f.postLogin(f.ben.Email, password))
}

func TestLogin_IsAllowedAgainAfterAReset(t *testing.T) {
	f := startWithPassword(t)
	f.exhaustPasswordAttempts()

	f.submitPassword(f.issuePasswordLink(), newPassword, newPassword).RequireStatus(t, http.StatusOK)

	f.requireSignedInAsBen(f.postLogin(f.ben.Email, newPassword))
}

func TestRateLimit_DoesNotCountSuccesses(t *testing.T) {
	f := startFixture(t)
	for range maxFailuresPerAccountAndAddress {
		f.postQRCode(f.issueQRCode()).RequireStatus(t, http.StatusOK)
	}

	f.requireSignedInAsBen(f.postQRCode(f.issueQRCode()))
}

func TestRateLimit_DoesNotCountAttemptsDuringALapsedPlan(t *testing.T) {
	f := startFixture(t)
	payload := f.issueQRCode()
	f.setPlan(organization.SubscriptionLapsed)
	for range maxFailuresPerAccountAndAddress {
		f.postQRCode(payload).RequireStatus(t, http.StatusPaymentRequired)
	}

	f.setPlan(organization.SubscriptionActive)

	f.requireSignedInAsBen(f.postQRCode(payload))
}

func TestRateLimit_OneAddressCannotLockAnAccount(t *testing.T) {
	f := startFixture(t)
	for range maxFailuresPerAccount + 1 {
		require.Error(t, f.guessQRCode(f.ben.Email, "192.0.2.1"))
	}

	f.requireSignedInAsBen(f.postQRCode(f.issueQRCode()))
}

func TestRateLimit_OneAccountCannotLockAnAddress(t *testing.T) {
	f := startFixture(t)
	for range maxFailuresPerAddress {
		require.Error(t, f.guessQRCode("colleague@example.com", "192.0.2.1"))
	}

	_, err := f.Auth.SignInWithQRCode(t.Context(), f.issueQRCode(), auth.Client{Address: "192.0.2.1"})

	require.NoError(t, err)
}

func TestRateLimit_CountsAnAccountAcrossAddresses(t *testing.T) {
	f := startFixture(t)
	for index := range maxFailuresPerAccount {
		require.ErrorIs(t, f.guessQRCode(f.ben.Email, fmt.Sprintf("192.0.2.%d", index)), auth.ErrInvalidCode)
	}

	require.ErrorIs(t, f.guessQRCode(f.ben.Email, "198.51.100.1"), apperror.ErrRateLimited)
}

func TestRateLimit_TreatsAnIPv6NetworkAsOneAddress(t *testing.T) {
	f := startFixture(t)
	for index := range maxFailuresPerAccountAndAddress {
		require.ErrorIs(t, f.guessQRCode(f.ben.Email, fmt.Sprintf("2001:db8::%d", index)), auth.ErrInvalidCode)
	}

	require.ErrorIs(t, f.guessQRCode(f.ben.Email, "2001:db8::ffff"), apperror.ErrRateLimited)
}

func TestRateLimit_AllowsAnOfficeFiveFailuresEach(t *testing.T) {
	const officeSize = 200
	f := startFixture(t)
	for index := range maxFailuresPerAddress {
		require.ErrorIs(t, f.guessQRCode(fmt.Sprintf("user%d@example.com", index%officeSize), "192.0.2.1"), auth.ErrInvalidCode)
	}

	require.ErrorIs(t, f.guessQRCode("another@example.com", "192.0.2.1"), apperror.ErrRateLimited)
}

func TestReset_IsLimitedPerAccount(t *testing.T) {
	f := startFixture(t)
	for range 5 {
		f.postReset(f.ben.Email).RequireStatus(t, http.StatusNoContent)
	}

	f.postReset(f.ben.Email).RequireError(t, http.StatusTooManyRequests, "rate_limited")
}
