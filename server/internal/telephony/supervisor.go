package telephony

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"ringwell/internal/auth"
	"ringwell/internal/lease"
)

// closeTimeout is how long a Runtime that stops may spend on storing its last results.
const closeTimeout = 5 * time.Second

// Supervisor owns the Runtime of this node, if it has one.
type Supervisor struct {
	runtime atomic.Pointer[Runtime]
	cancel  context.CancelFunc
	tasks   sync.WaitGroup
}

// StartWithoutLease starts the Runtime of a deployment with one node, where calls survive a database outage.
func StartWithoutLease(ctx context.Context, options Options) (*Supervisor, error) {
	runtime, err := startRuntime(ctx, options)
	if err != nil {
		return nil, err
	}
	s := &Supervisor{cancel: func() {}}
	s.runtime.Store(runtime)
	return s, nil
}

// StartWithLease runs a Runtime whenever this node holds telephonyLease. Losing the lease ends the calls.
func StartWithLease(ctx context.Context, options Options, telephonyLease lease.Lease) *Supervisor {
	ctx, cancel := context.WithCancel(ctx)
	s := &Supervisor{cancel: cancel}
	s.tasks.Go(func() {
		telephonyLease.Run(ctx, func(leaseContext context.Context) error { return s.runUntilDone(leaseContext, options) })
	})
	return s
}

// IsRunning reports whether this node runs the calls.
func (s *Supervisor) IsRunning() bool {
	return s.runtime.Load() != nil
}

// CountLegs returns the number of ringing and connected legs on this node.
func (s *Supervisor) CountLegs() int {
	if runtime := s.runtime.Load(); runtime != nil {
		return runtime.machine.CountLegs()
	}
	return 0
}

// ListActors returns the devices that are connected to a call on this node.
func (s *Supervisor) ListActors() []auth.Actor {
	if runtime := s.runtime.Load(); runtime != nil {
		return runtime.machine.ListActors()
	}
	return nil
}

// EndLapsedCalls ends the calls on this node of every organization whose plan has lapsed.
func (s *Supervisor) EndLapsedCalls(ctx context.Context) error {
	runtime := s.runtime.Load()
	if runtime == nil {
		return nil
	}
	lapsedIDs, err := runtime.options.Calls.FilterLapsedOrganizations(ctx, runtime.machine.ListOrganizationIDs())
	if err != nil {
		return err
	}
	runtime.machine.EndOrganizationCalls(lapsedIDs)
	return nil
}

// SaveProgress stores how long the calls on this node have lasted, so that a crash does not lose their duration.
func (s *Supervisor) SaveProgress(ctx context.Context) error {
	runtime := s.runtime.Load()
	if runtime == nil {
		return nil
	}
	return runtime.options.History.SaveProgress(ctx, runtime.machine.ListLegIDs(), runtime.options.Clock.Now())
}

// Close ends the calls of this node and gives up the lease.
func (s *Supervisor) Close(ctx context.Context) error {
	s.cancel()
	s.tasks.Wait()
	return s.closeRuntime(ctx)
}

func (s *Supervisor) runUntilDone(ctx context.Context, options Options) error {
	runtime, err := startRuntime(ctx, options)
	if err != nil {
		return err
	}
	s.runtime.Store(runtime)
	<-ctx.Done()
	return s.closeRuntime(context.WithoutCancel(ctx))
}

func (s *Supervisor) closeRuntime(ctx context.Context) error {
	runtime := s.runtime.Swap(nil)
	if runtime == nil {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, closeTimeout)
	defer cancel()
	return runtime.close(ctx)
}
