package jobs_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ringwell/internal/database/databasetest"
	"ringwell/internal/jobs"
)

type task struct {
	ID            int
	AttemptCount  int
	NextAttemptAt *time.Time
}

var start = time.Date(2030, time.January, 1, 0, 0, 0, 0, time.UTC)

func createTasks(t *testing.T, taskCount int) *gorm.DB {
	db := databasetest.Open(t)
	require.NoError(t, db.Exec("CREATE TABLE tasks (id serial PRIMARY KEY, attempt_count integer DEFAULT 0, next_attempt_at timestamptz)").Error)
	require.NoError(t, db.Exec("INSERT INTO tasks (next_attempt_at) SELECT ?::timestamptz FROM generate_series(1, ?::integer)", start, taskCount).Error)
	return db
}

func claimTask(t *testing.T, db *gorm.DB, now time.Time) *task {
	claimed, err := jobs.ClaimNext[task](t.Context(), db, now, time.Minute)
	require.NoError(t, err)
	return claimed
}

func TestClaimNext_GivesEachRowToOneWorker(t *testing.T) {
	const taskCount = 100
	db := createTasks(t, taskCount)
	var mutex sync.Mutex
	claimCounts := map[int]int{}

	var workers errgroup.Group
	for range 4 {
		workers.Go(func() error {
			for {
				claimed, err := jobs.ClaimNext[task](t.Context(), db, start, time.Minute)
				if claimed == nil {
					return err
				}
				mutex.Lock()
				claimCounts[claimed.ID]++
				mutex.Unlock()
			}
		})
	}

	require.NoError(t, workers.Wait())
	for id := 1; id <= taskCount; id++ {
		require.Equal(t, 1, claimCounts[id], "task %d", id)
	}
}

func TestClaimNext_ReturnsARowAgainOnlyAfterItsLease(t *testing.T) {
	db := createTasks(t, 1)
	claimTask(t, db, start)

	require.Nil(t, claimTask(t, db, start.Add(59*time.Second)))
	require.Equal(t, 2, claimTask(t, db, start.Add(time.Minute)).AttemptCount)
}

func TestBackoff_DoublesUpToItsMaximum(t *testing.T) {
	backoff := jobs.Backoff{Initial: time.Second, Max: 5 * time.Second}
	for attemptCount, expectedSeconds := range map[int]time.Duration{1: 1, 2: 2, 3: 4, 4: 5, 1000: 5} {
		require.Equal(t, expectedSeconds*time.Second, backoff.GetDelay(attemptCount))
	}
}
