package telephony

import (
	"context"
	"io"
	"log/slog"
	"slices"
	"testing"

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
