// Package clock provides the current time and timers behind an interface, so that tests control both.
package clock

import (
	"context"
	"time"
)

// Clock tells the time and starts timers.
type Clock interface {
	// Now returns the current time in UTC, truncated to PostgreSQL's precision of one microsecond.
	Now() time.Time
	// AfterFunc calls callback once after delay, unless the returned Timer is stopped first.
	AfterFunc(delay time.Duration, callback func()) Timer
}

// Timer is a pending call scheduled by Clock.AfterFunc.
type Timer interface {
	// Stop cancels the call and reports whether it was still pending.
	Stop() bool
}

// System is the Clock of the operating system.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// AfterFunc implements Clock.
func (System) AfterFunc(delay time.Duration, callback func()) Timer {
	return time.AfterFunc(delay, callback)
}

// Sleep blocks until delay has passed on source, or returns the error of ctx if that ends first.
func Sleep(ctx context.Context, source Clock, delay time.Duration) error {
	elapsed := make(chan struct{})
	timer := source.AfterFunc(delay, func() { close(elapsed) })
	defer timer.Stop()
	select {
	case <-elapsed:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
