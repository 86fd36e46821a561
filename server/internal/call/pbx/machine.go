// Package pbx is the call state machine. A leg is one WebRTC or SIP connection, and a bridge is a set of
// legs that hear each other. Hold, transfer, park and conferences move legs between bridges.
//
// The machine performs no I/O. Each command or event changes the state under one mutex; the machine then
// derives every snapshot, media route and history record from the new state and emits those that changed.
package pbx

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/clock"
	"ringwell/internal/events"
)

// Options holds the dependencies of a Machine.
type Options struct {
	Clock    clock.Clock
	Bus      *events.Bus
	Media    Media
	Trunk    Trunk
	Observer Observer
	// MaxOutboundCalls caps the simultaneous outbound trunk legs of each organization.
	MaxOutboundCalls int
}

// Machine holds every call in progress. It is safe for concurrent use.
type Machine struct {
	clock            clock.Clock
	bus              *events.Bus
	media            Media
	trunk            Trunk
	observer         Observer
	maxOutboundCalls int

	mutex    sync.Mutex
	isClosed bool
	legs     map[uuid.UUID]*leg
	// legsByUser omits users without a leg.
	legsByUser map[uuid.UUID][]*leg
	// parkedByOrganization omits organizations without a parked call.
	parkedByOrganization map[uuid.UUID][]*bridge
	// changedBridges lists the bridges that the running transition has modified.
	changedBridges []*bridge
}

// NewMachine returns a Machine without calls.
func NewMachine(options Options) *Machine {
	return &Machine{
		clock:                options.Clock,
		bus:                  options.Bus,
		media:                options.Media,
		trunk:                options.Trunk,
		observer:             options.Observer,
		maxOutboundCalls:     options.MaxOutboundCalls,
		legs:                 map[uuid.UUID]*leg{},
		legsByUser:           map[uuid.UUID][]*leg{},
		parkedByOrganization: map[uuid.UUID][]*bridge{},
	}
}

// Close ends every call with the reason server_restart and refuses further commands.
func (m *Machine) Close() {
	m.update(func() {
		m.isClosed = true
		// The loop does not visit the entries that closeBridge deletes.
		for _, l := range m.legs {
			m.closeBridge(l.bridge, apitypes.CallEndReasonServerRestart)
		}
	})
}

// CountLegs returns the number of legs that have not ended.
func (m *Machine) CountLegs() int {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return len(m.legs)
}

// ListLegIDs returns the id of each leg that has not ended.
func (m *Machine) ListLegIDs() []uuid.UUID {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Collect(maps.Keys(m.legs))
}

// update runs transition under the mutex and emits its effects.
func (m *Machine) update(transition func()) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	transition()
	m.emitChanges()
}

// updateLeg runs transition for legID. An event for a leg that has ended is ignored.
func (m *Machine) updateLeg(legID uuid.UUID, transition func(*leg)) {
	m.update(func() {
		if l := m.legs[legID]; l != nil {
			transition(l)
		}
	})
}

// runCommand runs command like update does. A command that fails must leave the state unchanged.
func (m *Machine) runCommand(command func() error) error {
	var err error = ErrShuttingDown
	m.update(func() {
		if !m.isClosed {
			err = command()
		}
	})
	return err
}

// runLegCommand runs command and returns the resulting snapshot of the leg that it returns.
func (m *Machine) runLegCommand(command func() (*leg, error)) (apitypes.CallSnapshot, error) {
	var snapshot apitypes.CallSnapshot
	err := m.runCommand(func() error {
		l, err := command()
		if err != nil {
			return err
		}
		m.emitChanges()
		snapshot = m.getSnapshot(l)
		return nil
	})
	return snapshot, err
}

func (m *Machine) markChanged(b *bridge) {
	if !slices.Contains(m.changedBridges, b) {
		m.changedBridges = append(m.changedBridges, b)
	}
}

// findLeg returns the leg of call if the actor's device is ringing for it or connected to it.
func (m *Machine) findLeg(call CallRef) (*leg, error) {
	l := m.legs[call.CallID]
	if l == nil || !l.isVisibleTo(call.Actor) {
		return nil, ErrCallNotFound.WithMessagef("call %s is not in progress on this device", call.CallID)
	}
	return l, nil
}

// findJoinedLeg is findLeg for commands that require the device to be connected.
func (m *Machine) findJoinedLeg(call CallRef) (*leg, error) {
	l, err := m.findLeg(call)
	if err == nil && l.isInvited {
		return nil, ErrInvalidState.WithMessagef("call %s has not been answered", call.CallID)
	}
	return l, err
}
