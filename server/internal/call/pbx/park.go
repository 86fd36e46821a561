package pbx

import (
	"slices"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

// park is the state of a parked bridge. The slot stays occupied while the call rings the parker back.
type park struct {
	slot  apitypes.ParkSlot
	timer timer
}

// Park ends the actor's leg and puts the other party in the lowest free slot.
func (m *Machine) Park(call CallRef) (apitypes.ParkSlot, error) {
	var slot apitypes.ParkSlot
	err := m.runCommand(func() error {
		parker, parked, err := m.findTwoPartyCall(call)
		if err != nil {
			return err
		}
		slotNumber, err := m.findFreeSlot(parker.bridge.organization.ID)
		if err != nil {
			return err
		}
		slot = apitypes.ParkSlot{
			Slot:     slotNumber,
			CallID:   parked.id,
			Party:    parked.party.ToAPI(),
			ParkedBy: parker.party.ToAPI(),
			ParkedAt: m.clock.Now(),
		}
		parked.wasParked = true
		m.occupyParkSlot(parker, slot)
		return nil
	})
	return slot, err
}

// RetrieveCommand takes the parked call ParkedCallID as a new call of the actor's device.
type RetrieveCommand struct {
	NewCall
	ParkedCallID uuid.UUID
}

// Retrieve connects the actor's device to a parked call. It names the call and not the slot, so a reused
// slot never yields another party.
func (m *Machine) Retrieve(command RetrieveCommand) (apitypes.CallSnapshot, error) {
	return m.runNewCallCommand(command.NewCall, func() (*leg, error) {
		parked := m.legs[command.ParkedCallID]
		switch {
		case parked == nil || !parked.wasParked || parked.bridge.organization.ID != command.Actor.OrganizationID:
			return nil, ErrCallNotFound.WithMessagef("parked call %s does not exist or has ended", command.ParkedCallID)
		case !parked.isParked():
			return nil, ErrAlreadyRetrieved.WithMessagef("call %s is no longer parked", command.ParkedCallID)
		case parked.party.isSameAs(command.Caller):
			return nil, ErrCannotCallSelf
		}
		retriever := m.addLeg(parked.bridge, &leg{id: command.CallID, party: command.Caller})
		m.joinBridge(retriever)
		m.connectDevice(retriever, command.Actor.SessionID)
		return retriever, nil
	})
}

func (l *leg) isParked() bool {
	return l.hasJoined() && l.bridge.park != nil
}

func (m *Machine) findFreeSlot(organizationID uuid.UUID) (int, error) {
	parkedBridges := m.parkedByOrganization[organizationID]
	for slot := 1; slot <= ParkSlotCount; slot++ {
		if !slices.ContainsFunc(parkedBridges, func(b *bridge) bool { return b.park.slot.Slot == slot }) {
			return slot, nil
		}
	}
	return 0, ErrNoFreeParkSlot.WithMessagef("all %d park slots are occupied", ParkSlotCount)
}

func (m *Machine) occupyParkSlot(parker *leg, slot apitypes.ParkSlot) {
	b := parker.bridge
	m.leaveCall(parker, apitypes.CallEndReasonParked)
	b.park = &park{slot: slot}
	m.startTimer(&b.park.timer, b.organization.Timeouts.Park, func() {
		m.returnCall(b, parker.toRecipient(), apitypes.CallReturnReasonParkTimeout)
	})
	m.parkedByOrganization[b.organization.ID] = append(m.parkedByOrganization[b.organization.ID], b)
	m.emitParkSlots(b.organization.ID)
}

func (m *Machine) releaseParkSlot(b *bridge) {
	if b.park == nil {
		return
	}
	b.park.timer.stop()
	b.park = nil
	removeFromIndex(m.parkedByOrganization, b.organization.ID, b)
	m.emitParkSlots(b.organization.ID)
}

func (m *Machine) listParkSlots(organizationID uuid.UUID) []apitypes.ParkSlot {
	slots := []apitypes.ParkSlot{}
	for _, b := range m.parkedByOrganization[organizationID] {
		slots = append(slots, b.park.slot)
	}
	slices.SortFunc(slots, func(a, b apitypes.ParkSlot) int { return a.Slot - b.Slot })
	return slots
}

func (m *Machine) emitParkSlots(organizationID uuid.UUID) {
	m.bus.SendToOrganization(organizationID, FrameParkUpdate, apitypes.ParkUpdate{ParkSlots: m.listParkSlots(organizationID)})
}
