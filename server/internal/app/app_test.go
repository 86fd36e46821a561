package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/database"
	"ringwell/internal/realtime"
	"ringwell/internal/testutil"
)

func TestReadiness_SucceedsWhileTheDatabaseAnswers(t *testing.T) {
	server := testutil.StartServer(t)

	server.NewClient("").Get(t, "/health/ready").RequireStatus(t, http.StatusNoContent)
}

func TestReadiness_FailsWithoutTheDatabase(t *testing.T) {
	server := testutil.StartServer(t)
	database.Close(server.DB)

	server.NewClient("").Get(t, "/health/ready").RequireError(t, http.StatusServiceUnavailable, "unavailable")
}

func TestUnknownPath_AnswersWithTheErrorShape(t *testing.T) {
	server := testutil.StartServer(t)

	server.NewClient("").Get(t, "/unknown").RequireError(t, http.StatusNotFound, "not_found")
}

func TestSocket_ClosesWithSessionEndedForAForgedToken(t *testing.T) {
	server := testutil.StartServer(t)

	socket := server.NewClient("forged.token.value").Connect(t)

	require.Equal(t, realtime.CloseSessionEnded, socket.WaitForClose(t))
}
