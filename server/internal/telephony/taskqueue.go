package telephony

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"ringwell/internal/apperror"
	"ringwell/internal/clock"
	"ringwell/internal/database"
	"ringwell/internal/eventqueue"
	"ringwell/internal/jobs"
)

// maxTaskAttempts covers about two minutes. It does not apply while the database is unavailable: no call can
// start then, so the queue grows only by the results of the calls that were in progress.
const maxTaskAttempts = 20

var taskBackoff = jobs.Backoff{Initial: 100 * time.Millisecond, Max: 10 * time.Second}

type task = func(context.Context) error

// taskQueue runs tasks in order on one goroutine, so that a slow database never delays a call.
type taskQueue struct {
	logger *slog.Logger
	tasks  *eventqueue.Queue[task]
	cancel context.CancelFunc
}

func newTaskQueue(ctx context.Context, logger *slog.Logger) *taskQueue {
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	q := &taskQueue{logger: logger, cancel: cancel}
	q.tasks = eventqueue.New(func(next task) { q.runTask(ctx, next) })
	return q
}

// enqueue does not block. next is repeated if it fails, and so must be idempotent.
func (q *taskQueue) enqueue(next task) {
	q.tasks.Publish(next)
}

// close runs the pending tasks, and cancels those that remain when ctx ends.
func (q *taskQueue) close(ctx context.Context) {
	defer q.cancel()
	defer context.AfterFunc(ctx, q.cancel)()
	q.tasks.Close()
}

func (q *taskQueue) runTask(ctx context.Context, next task) {
	for attemptCount := 1; ; attemptCount++ {
		err := next(ctx)
		if err == nil {
			return
		}
		// The delay follows the database's recovery, not the injected clock.
		if !isRetryable(err, attemptCount) || clock.Sleep(ctx, clock.System{}, taskBackoff.GetDelay(attemptCount)) != nil {
			q.logger.Error("store result of call", "attempt_count", attemptCount, "error", err)
			return
		}
	}
}

func isRetryable(err error, attemptCount int) bool {
	if errors.Is(err, apperror.ErrNotFound) || database.GetViolatedConstraint(err) != "" || database.IsInvalidText(err) {
		return false
	}
	return attemptCount < maxTaskAttempts || database.ClassifyError(err).Code == apperror.ErrUnavailable.Code
}
