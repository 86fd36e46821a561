package pbx

import (
	"time"

	"ringwell/internal/clock"
)

// timer holds at most one pending timeout. The zero value is stopped.
type timer struct {
	pending  clock.Timer
	deadline time.Time
}

func (t *timer) stop() {
	if t.pending != nil {
		t.pending.Stop()
		t.pending = nil
	}
}

// startTimer replaces the pending timeout of t. onExpiry runs as a transition of its own, and never after
// stop, even if the clock has already fired.
func (m *Machine) startTimer(t *timer, delay time.Duration, onExpiry func()) {
	t.stop()
	var started clock.Timer
	started = m.clock.AfterFunc(delay, func() {
		m.update(func() {
			if t.pending == started {
				t.pending = nil
				onExpiry()
			}
		})
	})
	t.pending = started
	t.deadline = m.clock.Now().Add(delay)
}
