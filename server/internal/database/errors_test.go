package database_test

import (
	"context"
	"database/sql"
	"fmt"
	"net"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apperror"
	"ringwell/internal/database"
	"ringwell/internal/database/databasetest"
)

func TestClassifyError_ReportsATerminatedConnectionAsUnavailable(t *testing.T) {
	db := databasetest.Open(t)
	transaction := db.Begin()
	var processID int
	require.NoError(t, transaction.Raw("SELECT pg_backend_pid()").Scan(&processID).Error)
	require.NoError(t, db.Exec("SELECT pg_terminate_backend(?::integer, 30000)", processID).Error)

	err := transaction.Exec("SELECT 1").Error

	require.Equal(t, apperror.ErrUnavailable, database.ClassifyError(err), "error: %v", err)
	require.Error(t, transaction.Rollback().Error)
}

func TestClassifyError_ReportsADeadConnectionAsUnavailable(t *testing.T) {
	for name, cause := range map[string]error{
		"keep-alive timeout": &net.OpError{Op: "read", Net: "tcp", Err: syscall.ETIMEDOUT},
		"unreachable host":   &net.OpError{Op: "write", Net: "tcp", Err: syscall.EHOSTUNREACH},
		"query deadline":     context.DeadlineExceeded,
		"released by pool":   sql.ErrConnDone,
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, apperror.ErrUnavailable, database.ClassifyError(fmt.Errorf("load user: %w", cause)))
		})
	}
}
