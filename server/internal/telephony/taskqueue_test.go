package telephony

import (
	"context"
	"database/sql/driver"
	"io"
	"io/fs"
	"log/slog"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"ringwell/internal/apperror"
)

// runTasks returns the indexes of results in the order of their attempts. Task i fails once with results[i].
func runTasks(t *testing.T, results ...error) (attempts []int) {
	t.Helper()
	queue := newTaskQueue(t.Context(), slog.New(slog.DiscardHandler))
	for index, firstResult := range results {
		queue.enqueue(func(context.Context) error {
			isRetry := slices.Contains(attempts, index)
			attempts = append(attempts, index)
			if isRetry {
				return nil
			}
			return firstResult
		})
	}
	queue.close(t.Context())
	return attempts
}

func TestTaskQueue_RetriesAFailedTaskBeforeTheNext(t *testing.T) {
	attempts := runTasks(t, io.ErrUnexpectedEOF, nil)

	assert.Equal(t, []int{0, 0, 1}, attempts)
}

func TestTaskQueue_DropsATaskThatCannotSucceed(t *testing.T) {
	attempts := runTasks(t, apperror.ErrNotFound, nil)

	assert.Equal(t, []int{0, 1}, attempts)
}

// runFailingTask runs a task that fails with cause for failureDuration, on a simulated clock.
func runFailingTask(t *testing.T, cause error, failureDuration time.Duration) (attemptCount int, hasSucceeded bool) {
	t.Helper()
	synctest.Test(t, func(t *testing.T) {
		queue := newTaskQueue(t.Context(), slog.New(slog.DiscardHandler))
		recoversAt := time.Now().Add(failureDuration)
		queue.enqueue(func(context.Context) error {
			attemptCount++
			if hasSucceeded = time.Now().After(recoversAt); hasSucceeded {
				return nil
			}
			return cause
		})
		queue.close(t.Context())
	})
	return attemptCount, hasSucceeded
}

func TestTaskQueue_OutlastsALongDatabaseOutage(t *testing.T) {
	_, hasSucceeded := runFailingTask(t, driver.ErrBadConn, time.Hour)

	assert.True(t, hasSucceeded)
}

func TestTaskQueue_GivesUpOnAnyOtherLastingFailure(t *testing.T) {
	attemptCount, _ := runFailingTask(t, fs.ErrPermission, time.Hour)

	assert.Equal(t, maxTaskAttempts, attemptCount)
}
