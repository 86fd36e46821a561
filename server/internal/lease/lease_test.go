package lease_test

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"ringwell/internal/database/databasetest"
	"ringwell/internal/lease"
	"ringwell/internal/testutil"
)

type contender struct {
	isHolding        atomic.Bool
	acquisitionCount atomic.Int32
	stop             func()
}

func startContender(t *testing.T, databaseURL string) *contender {
	ctx, cancel := context.WithCancel(t.Context())
	var running sync.WaitGroup
	node := &contender{stop: func() { cancel(); running.Wait() }}
	running.Go(func() {
		lease.Lease{DatabaseURL: databaseURL, Name: "test", Logger: slog.New(slog.DiscardHandler)}.Run(ctx, func(ctx context.Context) error {
			node.acquisitionCount.Add(1)
			node.isHolding.Store(true)
			defer node.isHolding.Store(false)
			<-ctx.Done()
			return nil
		})
	})
	t.Cleanup(node.stop)
	return node
}

func countSessions(t *testing.T, databaseURL, query string) (sessionCount int) {
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	require.NoError(t, connection.QueryRow(t.Context(), query).Scan(&sessionCount))
	require.NoError(t, connection.Close(t.Context()))
	return sessionCount
}

const otherSessions = "FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()"

func TestRun_PassesTheLeaseOnOnlyWhenItsHolderStops(t *testing.T) {
	databaseURL := databasetest.CreateURL(t)
	first := startContender(t, databaseURL)
	testutil.WaitUntil(t, "the first node holds the lease", first.isHolding.Load)
	second := startContender(t, databaseURL)
	testutil.WaitUntil(t, "the second node has asked for the lease", func() bool {
		return countSessions(t, databaseURL, "SELECT count(*) "+otherSessions+" AND state = 'idle' AND query NOT LIKE '%set_config%' AND query <> ''") == 2
	})
	require.False(t, second.isHolding.Load())

	first.stop()

	testutil.WaitUntil(t, "the second node holds the lease", second.isHolding.Load)
}

func TestRun_RestartsTheTaskAfterLosingTheConnection(t *testing.T) {
	databaseURL := databasetest.CreateURL(t)
	node := startContender(t, databaseURL)
	testutil.WaitUntil(t, "the node holds the lease", node.isHolding.Load)

	countSessions(t, databaseURL, "SELECT count(pg_terminate_backend(pid)) "+otherSessions)

	testutil.WaitUntil(t, "the task runs again", func() bool { return node.acquisitionCount.Load() == 2 })
}
