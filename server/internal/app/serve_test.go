package app_test

import (
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/testutil"
)

func TestShutdown_FinishesTheRequestInProgress(t *testing.T) {
	server := testutil.StartServer(t)
	address := strings.TrimPrefix(server.URL, "http://")
	transaction := server.DB.Begin()
	require.NoError(t, transaction.Exec("LOCK TABLE users").Error)
	responses := make(chan testutil.Response, 1)
	go func() {
		responses <- server.NewClient("").Post(t, "/auth/login", map[string]string{"email": "ben@example.com", "password": "wrong password"})
	}()
	testutil.WaitUntil(t, "the request waits for the lock", func() (isWaiting bool) {
		require.NoError(t, transaction.Raw("SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid)))").Scan(&isWaiting).Error)
		return isWaiting
	})

	go server.Stop()
	testutil.WaitUntil(t, "the listener closes", func() bool {
		connection, err := net.Dial("tcp", address)
		return err != nil || connection.Close() != nil
	})
	require.NoError(t, transaction.Commit().Error)

	(<-responses).RequireStatus(t, http.StatusUnauthorized)
}
