// Package events carries events between the packages of one node and, through a Transport, between nodes.
//
// Delivery is at most once: publish after commit, and let the database be the record.
package events

import (
	"context"
	"log/slog"
	"sync"
)

// Transport connects a Bus to the buses of other nodes. It never echoes a node's own messages.
type Transport interface {
	// Publish sends payload to the other nodes' subscribers of subject.
	Publish(subject string, payload []byte) error
	// Subscribe calls handler, in order, for each payload that another node publishes on subject.
	Subscribe(subject string, handler func(payload []byte)) (unsubscribe func(), err error)
	// Request sends payload to the node that serves subject. It returns ErrNoHandler if there is none.
	Request(ctx context.Context, subject string, payload []byte) ([]byte, error)
	// Serve answers the requests that other nodes send to subject.
	Serve(subject string, handler func(payload []byte) []byte) (stop func(), err error)
}

// Bus delivers published values to subscribers. Use it through Topic, Procedure and the Send methods.
type Bus struct {
	logger    *slog.Logger
	transport Transport

	mutex         sync.RWMutex
	subscriptions map[string][]*subscription
}

// subscription holds a handler whose type the Topic or Procedure of that name determines.
type subscription struct {
	handler any
}

// NewBus returns a Bus that delivers within this process only.
func NewBus() *Bus {
	return &Bus{logger: slog.Default(), subscriptions: map[string][]*subscription{}}
}

// addSubscription never modifies a slice that getSubscriptions has returned.
func (b *Bus) addSubscription(name string, handler any) (remove func()) {
	added := &subscription{handler: handler}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscriptions[name] = append(b.subscriptions[name], added)
	return func() { b.removeSubscription(name, added) }
}

func (b *Bus) removeSubscription(name string, removed *subscription) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	var remaining []*subscription
	for _, existing := range b.subscriptions[name] {
		if existing != removed {
			remaining = append(remaining, existing)
		}
	}
	b.subscriptions[name] = remaining
}

func (b *Bus) getSubscriptions(name string) []*subscription {
	b.mutex.RLock()
	defer b.mutex.RUnlock()
	return b.subscriptions[name]
}
