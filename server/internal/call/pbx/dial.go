package pbx

import (
	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

// StartCommand places a call. Several Destinations start a conference.
type StartCommand struct {
	NewCall
	Destinations   []Destination
	IsVideoEnabled bool
}

// Start places a call from the actor's device and holds the device's other calls.
func (m *Machine) Start(command StartCommand) (apitypes.CallSnapshot, error) {
	return m.runNewCallCommand(command.NewCall, func() (*leg, error) {
		b := newBridge(command.Organization)
		destinations, err := m.checkInvitations(b, command.Caller, command.Destinations)
		if err != nil {
			return nil, err
		}
		caller := m.addDeviceLeg(b, command.NewCall)
		caller.isCaller = true
		caller.isVideoEnabled = command.IsVideoEnabled
		caller.remote = destinations[0].getParty()
		if len(destinations) > 1 {
			b.organizer = caller
		}
		for _, destination := range destinations {
			if destination.Outbound != nil {
				caller.callerID = destination.Outbound.From
			}
			m.inviteDestination(b, destination, invitation{caller: caller.party})
		}
		m.handleSilencedInvitations(b)
		return caller, nil
	})
}

// InboundCall is a trunk call that has been routed to at least one colleague.
type InboundCall struct {
	LegID        uuid.UUID
	Organization Organization
	Caller       Party
	Recipients   []Recipient
}

// ReceiveCall rings every recipient of call. The first to answer gets it.
func (m *Machine) ReceiveCall(call InboundCall) error {
	return m.runCommand(func() error {
		b := newBridge(call.Organization)
		m.addLeg(b, &leg{id: call.LegID, party: call.Caller, isTrunk: true, isCaller: true})
		m.trunk.Ring(call.LegID)
		for _, recipient := range call.Recipients {
			m.inviteRecipient(b, recipient, invitation{caller: call.Caller})
		}
		m.handleSilencedInvitations(b)
		return nil
	})
}

// runNewCallCommand runs command unless call repeats an earlier request, whose leg it returns instead.
func (m *Machine) runNewCallCommand(call NewCall, command func() (*leg, error)) (apitypes.CallSnapshot, error) {
	return m.runLegCommand(func() (*leg, error) {
		if existing := m.legs[call.CallID]; existing != nil && existing.isVisibleTo(call.Actor) {
			return existing, nil
		} else if existing != nil || call.CallID == uuid.Nil {
			return nil, ErrInvalidState.WithMessagef("call id %s is not available", call.CallID)
		}
		// Calls that only ring do not count, so that callers cannot keep the user from transferring or retrieving.
		if m.isAtCallLimit(call.Actor.UserID, (*leg).hasJoined) {
			return nil, ErrTooManyCalls.WithMessagef("a user can have at most %d calls", MaxCallsPerUser)
		}
		return command()
	})
}

func (m *Machine) addDeviceLeg(b *bridge, call NewCall) *leg {
	l := m.addLeg(b, &leg{id: call.CallID, party: call.Caller})
	m.connectDevice(l, call.Actor.SessionID)
	return l
}

// connectDevice makes l the active call of sessionID and opens its media connection.
func (m *Machine) connectDevice(l *leg, sessionID uuid.UUID) {
	l.sessionID = sessionID
	m.activateLeg(l)
	m.media.OpenLeg(l.id)
	m.startReconnectTimer(l)
}
