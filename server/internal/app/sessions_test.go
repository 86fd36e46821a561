package app_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/app"
	"ringwell/internal/auth"
	"ringwell/internal/database"
	"ringwell/internal/organization"
	"ringwell/internal/realtime"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
)

// commandFixture is a server with one connected user, and the Auth service of a separate command process.
type commandFixture struct {
	server      *testutil.Server
	accounts    *accounttest.Fixture
	socket      *testutil.Socket
	commandAuth *auth.Service
}

func startCommandFixture(t *testing.T) commandFixture {
	server := testutil.StartServer(t, withMetrics)
	accounts := accounttest.CreateOrganization(t, server.DB, 1)
	command, err := app.OpenAccounts(t.Context(), server.Config)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(command.DB) })
	return commandFixture{server, accounts, server.SignIn(t, accounts.Users[0]).Connect(t), command.Auth}
}

func (f commandFixture) requireCloseBeforeThePeriodicCheck(t *testing.T, expectedCode int) {
	t.Helper()
	require.Equal(t, expectedCode, f.socket.WaitForClose(t))
	require.NotContains(t, scrapeMetrics(t, f.server), "check sockets")
}

func TestCommand_ClosesTheSocketOfADeactivatedUserAtOnce(t *testing.T) {
	f := startCommandFixture(t)

	require.NoError(t, f.commandAuth.DeactivateUser(t.Context(), f.accounts.Users[0].User))

	f.requireCloseBeforeThePeriodicCheck(t, realtime.CloseSessionEnded)
}

func TestCommand_ClosesTheSocketsOfALapsedPlanAtOnce(t *testing.T) {
	f := startCommandFixture(t)
	f.accounts.Organization.SubscriptionStatus = organization.SubscriptionLapsed

	require.NoError(t, f.commandAuth.SaveOrganization(t.Context(), &f.accounts.Organization))

	f.requireCloseBeforeThePeriodicCheck(t, realtime.ClosePlanLapsed)
}
