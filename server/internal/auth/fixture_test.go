package auth_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/organization"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
)

const (
	password    = "correct horse battery"
	newPassword = "another long password"
)

// fixture is a server with one organization, in which Ben and Mei are signed in.
type fixture struct {
	*testutil.Server
	t         *testing.T
	accounts  *accounttest.Fixture
	ben, mei  accounttest.User
	anonymous *testutil.Client
}

func startFixture(t *testing.T, options ...testutil.Option) *fixture {
	t.Helper()
	server := testutil.StartServer(t, options...)
	accounts := accounttest.CreateOrganization(t, server.DB, 2)
	return &fixture{Server: server, t: t, accounts: accounts, ben: accounts.Users[0], mei: accounts.Users[1], anonymous: server.NewClient("")}
}

// startWithPassword returns a fixture in which Ben has password.
func startWithPassword(t *testing.T, options ...testutil.Option) *fixture {
	t.Helper()
	f := startFixture(t, options...)
	f.setPassword(password)
	return f
}

func (f *fixture) setPassword(value string) {
	hash, err := f.Auth.HashPassword(f.t.Context(), value)
	require.NoError(f.t, err)
	require.NoError(f.t, organization.SetPasswordHash(f.t.Context(), f.DB, f.ben.ID, hash))
}

func (f *fixture) postLogin(email, value string) testutil.Response {
	return f.anonymous.Post(f.t, "/auth/login", apitypes.PasswordSignInRequest{Email: email, Password: value})
}

func (f *fixture) getMe(user accounttest.User) testutil.Response {
	return f.SignIn(f.t, user).Get(f.t, "/me")
}

func (f *fixture) setPlan(status organization.SubscriptionStatus) {
	f.accounts.Organization.SubscriptionStatus = status
	require.NoError(f.t, f.Auth.SaveOrganization(f.t.Context(), &f.accounts.Organization))
}

func (f *fixture) deactivateBen() {
	require.NoError(f.t, f.Auth.DeactivateUser(f.t.Context(), f.ben.User))
}

// connectSocket returns a socket that the server has registered.
func (f *fixture) connectSocket(user accounttest.User) *testutil.Socket {
	socket := f.SignIn(f.t, user).Connect(f.t)
	socket.Drain(f.t)
	return socket
}

func (f *fixture) issueQRCode() auth.QRPayload {
	code, err := f.Auth.IssueOwnQRCode(f.t.Context(), f.ben.Actor)
	require.NoError(f.t, err)
	return code.Payload
}

func (f *fixture) requireSignedInAsBen(response testutil.Response) {
	f.t.Helper()
	token := testutil.Decode[apitypes.SignInResult](f.t, response, http.StatusOK).Token
	require.Equal(f.t, f.ben.ID, testutil.Decode[apitypes.User](f.t, f.NewClient(token).Get(f.t, "/me"), http.StatusOK).ID)
}

// countConcurrentSuccesses runs attempt on attemptCount goroutines at once.
func countConcurrentSuccesses(attemptCount int, attempt func() error) int {
	errs := make([]error, attemptCount)
	var attempts sync.WaitGroup
	for index := range attemptCount {
		attempts.Go(func() { errs[index] = attempt() })
	}
	attempts.Wait()
	successCount := 0
	for _, err := range errs {
		if err == nil {
			successCount++
		}
	}
	return successCount
}
