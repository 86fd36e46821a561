package realtime

import (
	"context"
	"errors"
	"time"

	"ringwell/internal/auth"
)

const (
	// HeartbeatInterval is the period at which SendHeartbeats must be called.
	HeartbeatInterval = 25 * time.Second
	// CheckInterval is the period at which RunChecks must be called.
	CheckInterval = 30 * time.Second

	maxUnansweredHeartbeatCount = 2
)

// OnCheck registers a hook that receives the actors of this node's sockets every CheckInterval.
// It repairs the effect of an event that was lost between commit and publish.
func (h *Hub) OnCheck(hook func(context.Context, []auth.Actor) error) {
	h.checkHooks = append(h.checkHooks, hook)
}

// RunChecks runs every OnCheck hook once, unless no socket is open.
func (h *Hub) RunChecks(ctx context.Context) (err error) {
	actors := h.ListActors()
	if len(actors) == 0 {
		return nil
	}
	for _, hook := range h.checkHooks {
		err = errors.Join(err, hook(ctx, actors))
	}
	return err
}

// SendHeartbeats sends a heartbeat on each socket, and drops those that answered neither of the last two.
func (h *Hub) SendHeartbeats() {
	frame := []byte(heartbeatFrame)
	for _, socket := range h.listSockets() {
		if socket.unansweredHeartbeatCount.Add(1) > maxUnansweredHeartbeatCount {
			socket.abort("heartbeats are unanswered")
		} else {
			socket.enqueue(frame)
		}
	}
}
