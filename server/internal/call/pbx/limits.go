package pbx

import (
	"slices"

	"github.com/google/uuid"
)

// Limits of the machine.
const (
	MaxCallsPerUser   = 4
	MaxConferenceSize = 50
	ParkSlotCount     = 10
)

// checkInvitations returns destinations without duplicates, or the reason why inviter cannot add them to b.
func (m *Machine) checkInvitations(b *bridge, inviter Party, destinations []Destination) ([]Destination, error) {
	var distinct []Destination
	outboundCount := 0
	for _, destination := range destinations {
		party := destination.getParty()
		switch {
		case party.isSameAs(inviter):
			return nil, ErrCannotCallSelf
		case b.hasParty(party):
			return nil, ErrAlreadyInCall
		case hasDestination(distinct, party):
			continue
		case destination.Outbound != nil:
			outboundCount++
		}
		distinct = append(distinct, destination)
	}
	// A new bridge does not hold the inviter yet.
	if err := checkConferenceSize(max(len(b.legs), 1) + len(distinct)); err != nil {
		return nil, err
	}
	return distinct, m.checkOutboundCapacity(b.organization.ID, outboundCount)
}

func hasDestination(destinations []Destination, party Party) bool {
	return slices.ContainsFunc(destinations, func(destination Destination) bool { return destination.getParty().isSameAs(party) })
}

func (m *Machine) checkOutboundCapacity(organizationID uuid.UUID, addedCount int) error {
	if addedCount == 0 {
		return nil
	}
	outboundCount := addedCount
	for _, l := range m.legs {
		if l.isOutbound() && l.bridge.organization.ID == organizationID {
			outboundCount++
		}
	}
	if outboundCount > m.maxOutboundCalls {
		return ErrTooManyCalls.WithMessagef("an organization can have at most %d outbound calls", m.maxOutboundCalls)
	}
	return nil
}

func checkConferenceSize(size int) error {
	if size > MaxConferenceSize {
		return ErrConferenceFull.WithMessagef("%d participants exceed the limit of %d", size, MaxConferenceSize)
	}
	return nil
}

func (m *Machine) isAtCallLimit(userID uuid.UUID, isCounted func(*leg) bool) bool {
	return len(filterItems(m.legsByUser[userID], isCounted)) >= MaxCallsPerUser
}
