package jobs_test

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"ringwell/internal/clock"
	"ringwell/internal/jobs"
)

func newRunner() *jobs.Runner {
	return jobs.NewRunner(slog.New(slog.DiscardHandler), func(string, error) {})
}

func TestWorker_RunsOnceMoreWhenWokenDuringARun(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		runner, release := newRunner(), make(chan struct{})
		var runCount atomic.Int32
		wake := runner.AddWorker("work", time.Hour, func(context.Context) error {
			runCount.Add(1)
			<-release
			return nil
		})
		go runner.Run(t.Context())
		synctest.Wait()

		wake()
		wake()
		close(release)
		synctest.Wait()

		require.EqualValues(t, 2, runCount.Load())
	})
}

func TestScheduledJob_RunsAgainAfterAPanic(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		runner := newRunner()
		var runCount atomic.Int32
		require.NoError(t, runner.Schedule("work", "@every 1m", func(context.Context) error {
			runCount.Add(1)
			panic("failure")
		}))
		go runner.Run(t.Context())

		// Time is simulated inside synctest.Test.
		require.NoError(t, clock.Sleep(t.Context(), clock.System{}, 150*time.Second))

		require.EqualValues(t, 2, runCount.Load())
	})
}
