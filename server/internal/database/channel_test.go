package database_test

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ringwell/internal/database"
	"ringwell/internal/database/databasetest"
	"ringwell/internal/testutil"
)

const testChannel = database.Channel("test")

// startListener returns once the listener has connected. callCount includes the call for that connection.
func startListener(t *testing.T) (db *gorm.DB, callCount *atomic.Int32) {
	databaseURL := databasetest.CreateURL(t)
	db, err := database.Open(t.Context(), databaseURL, database.Options{})
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	callCount = new(atomic.Int32)
	var listening sync.WaitGroup
	listening.Go(func() {
		testChannel.Listen(t.Context(), databaseURL, slog.New(slog.DiscardHandler), func(context.Context) error {
			callCount.Add(1)
			return nil
		})
	})
	t.Cleanup(listening.Wait)
	testutil.WaitUntil(t, "the listener connects", func() bool { return callCount.Load() == 1 })
	return db, callCount
}

func TestListen_CallsTheHandlerForANotification(t *testing.T) {
	db, callCount := startListener(t)

	require.NoError(t, testChannel.Notify(t.Context(), db))

	testutil.WaitUntil(t, "the handler runs again", func() bool { return callCount.Load() == 2 })
}

func TestListen_CallsTheHandlerAfterReconnecting(t *testing.T) {
	db, callCount := startListener(t)

	err := db.Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'").Error

	require.NoError(t, err)
	testutil.WaitUntil(t, "the handler runs again", func() bool { return callCount.Load() == 2 })
}
