package eventqueue_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringwell/internal/eventqueue"
)

func TestQueue_HandlesEventsInOrderWhileTheHandlerLags(t *testing.T) {
	var handled []int
	release := make(chan struct{})
	queue := eventqueue.New(func(event int) {
		<-release
		handled = append(handled, event)
	})

	for event := range 3 {
		queue.Publish(event)
	}
	close(release)
	queue.Close()

	assert.Equal(t, []int{0, 1, 2}, handled)
}

func TestQueue_DiscardsEventsAfterClose(t *testing.T) {
	handledCount := 0
	queue := eventqueue.New(func(int) { handledCount++ })
	queue.Close()

	queue.Publish(1)
	queue.Close()

	assert.Zero(t, handledCount)
}
