// Package eventqueue delivers events in order on one goroutine, so that a producer may publish while it holds a lock.
package eventqueue

import "sync"

// Queue is an unbounded first-in, first-out queue with a single handler.
type Queue[Event any] struct {
	mutex    sync.Mutex
	pending  []Event
	isClosed bool
	wakeup   chan struct{}
	done     chan struct{}
}

// New starts a queue that passes each published event to handle.
func New[Event any](handle func(Event)) *Queue[Event] {
	queue := &Queue[Event]{wakeup: make(chan struct{}, 1), done: make(chan struct{})}
	go func() {
		defer close(queue.done)
		for range queue.wakeup {
			for _, event := range queue.takePending() {
				handle(event)
			}
		}
	}()
	return queue
}

// Publish enqueues event without blocking. After Close it discards event.
func (q *Queue[Event]) Publish(event Event) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.isClosed {
		return
	}
	q.pending = append(q.pending, event)
	select {
	case q.wakeup <- struct{}{}:
	default:
	}
}

// Close returns once every event published before it has been handled. The handler must not call it.
func (q *Queue[Event]) Close() {
	q.mutex.Lock()
	if !q.isClosed {
		q.isClosed = true
		close(q.wakeup)
	}
	q.mutex.Unlock()
	<-q.done
}

func (q *Queue[Event]) takePending() []Event {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	events := q.pending
	q.pending = nil
	return events
}
