package events

import "encoding/json"

// Topic names a stream of values of type T, which must survive a JSON round trip.
//
//	const UserDeactivated = events.Topic[uuid.UUID]("user.deactivated")
type Topic[T any] string

// Publish calls this node's subscribers before it returns, and sends value to those of the other nodes.
func (t Topic[T]) Publish(bus *Bus, value T) {
	t.PublishLocally(bus, value)
	if bus.transport == nil {
		return
	}
	payload, err := json.Marshal(value)
	if err == nil {
		err = bus.transport.Publish(string(t), payload)
	}
	if err != nil {
		bus.logger.Error("publish event to other nodes", "topic", string(t), "error", err)
	}
}

// PublishLocally calls this node's subscribers only. Use it when a subscriber's effect must happen once.
func (t Topic[T]) PublishLocally(bus *Bus, value T) {
	for _, subscriber := range bus.getSubscriptions(string(t)) {
		if handler, ok := subscriber.handler.(func(T)); ok {
			handler(value)
		}
	}
}

// Subscribe calls handler for each value published on any node. handler runs on the publisher's
// goroutine, so it must be safe for concurrent use and must not block.
func (t Topic[T]) Subscribe(bus *Bus, handler func(T)) (unsubscribe func()) {
	unsubscribeLocal := bus.addSubscription(string(t), handler)
	if bus.transport == nil {
		return unsubscribeLocal
	}
	unsubscribeRemote, err := bus.transport.Subscribe(string(t), func(payload []byte) {
		var value T
		if err := json.Unmarshal(payload, &value); err != nil {
			bus.logger.Error("decode event from another node", "topic", string(t), "error", err)
			return
		}
		handler(value)
	})
	if err != nil {
		bus.logger.Error("subscribe to other nodes", "topic", string(t), "error", err)
		return unsubscribeLocal
	}
	return func() {
		unsubscribeLocal()
		unsubscribeRemote()
	}
}
