package pbx

import (
	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

// Synchronize sends the actor's device its calls and the park slots, then its outstanding offers.
func (m *Machine) Synchronize(actor auth.Actor) error {
	return m.runCommand(func() error {
		legs := filterItems(m.legsByUser[actor.UserID], func(l *leg) bool { return l.isVisibleTo(actor) })
		list := apitypes.CallList{Calls: []apitypes.CallSnapshot{}, ParkSlots: m.listParkSlots(actor.OrganizationID)}
		for _, l := range legs {
			list.Calls = append(list.Calls, m.getSnapshot(l))
		}
		m.bus.SendToSession(actor.UserID, actor.SessionID, FrameList, list)
		for _, l := range filterItems(legs, (*leg).hasJoined) {
			m.sendToDevices(l, FrameMedia, l.buildMediaState())
			m.media.ResendOffer(l.id)
		}
		return nil
	})
}

// GetRemoteParty returns the other end of a call that rings or is connected on the actor's device.
func (m *Machine) GetRemoteParty(call CallRef) (Party, error) {
	var remote Party
	err := m.runCommand(func() error {
		l, err := m.findLeg(call)
		if err == nil {
			remote = l.remote
		}
		return err
	})
	return remote, err
}

// SDPAnswerCommand carries a device's answer to an offer.
type SDPAnswerCommand struct {
	Actor  auth.Actor
	Answer apitypes.CallAnswer
}

// ApplyAnswer passes the answer to the media connection, provided that the call is on the actor's device.
func (m *Machine) ApplyAnswer(command SDPAnswerCommand) error {
	err := m.runCommand(func() error {
		_, err := m.findJoinedLeg(CallRef{Actor: command.Actor, CallID: command.Answer.CallID})
		return err
	})
	if err != nil {
		return err
	}
	return m.media.ApplyAnswer(command.Answer)
}

// ReconnectCommand renegotiates the media connection of a call.
type ReconnectCommand struct {
	CallRef
	IsNewConnection bool
}

// Reconnect restarts ICE, or replaces the connection of a device that has lost its own.
func (m *Machine) Reconnect(command ReconnectCommand) error {
	return m.runCommand(func() error {
		l, err := m.findJoinedLeg(command.CallRef)
		if err != nil {
			return err
		}
		if command.IsNewConnection {
			m.markDisconnected(l)
			m.media.OpenLeg(l.id)
		} else {
			m.media.RestartICE(l.id)
		}
		return nil
	})
}

// HandleOffer sends offer to the device of its call.
func (m *Machine) HandleOffer(offer apitypes.CallOffer) {
	m.updateLeg(offer.CallID, func(l *leg) { m.sendToDevices(l, FrameOffer, offer) })
}

// HandleConnected records that media flows on legID, for the first time or again.
func (m *Machine) HandleConnected(legID uuid.UUID) {
	m.updateDeviceLeg(legID, func(l *leg) {
		l.timer.stop()
		l.isReconnecting = false
		m.markChanged(l.bridge)
	})
}

// HandleDisconnected keeps the call of legID for the reconnect timeout.
func (m *Machine) HandleDisconnected(legID uuid.UUID) {
	m.updateDeviceLeg(legID, m.markDisconnected)
}

// HandleMediaFailed ends a leg whose connection cannot be negotiated.
func (m *Machine) HandleMediaFailed(legID uuid.UUID) {
	m.updateLeg(legID, func(l *leg) { m.disconnectLeg(l, apitypes.CallEndReasonConnectionLost) })
}

// HandleSpeakingChanged tells the participants that legID has started or stopped talking.
func (m *Machine) HandleSpeakingChanged(legID uuid.UUID, isSpeaking bool) {
	m.updateLeg(legID, func(l *leg) {
		l.isSpeaking = isSpeaking
		for _, listener := range l.bridge.legs {
			m.emitMediaState(listener)
		}
	})
}

// HandleVideoSlotsChanged tells the device of legID whose video it receives.
func (m *Machine) HandleVideoSlotsChanged(legID uuid.UUID, slots []apitypes.CallVideoSlot) {
	m.updateDeviceLeg(legID, func(l *leg) {
		l.videoSlots = slots
		m.emitMediaState(l)
	})
}

// updateDeviceLeg is updateLeg for events that concern only a leg with a WebRTC connection.
func (m *Machine) updateDeviceLeg(legID uuid.UUID, transition func(*leg)) {
	m.updateLeg(legID, func(l *leg) {
		if l.hasDevice() {
			transition(l)
		}
	})
}

func (m *Machine) markDisconnected(l *leg) {
	if !l.isReconnecting {
		l.isReconnecting = true
		m.startReconnectTimer(l)
		m.markChanged(l.bridge)
	}
}

func (m *Machine) startReconnectTimer(l *leg) {
	m.startTimer(&l.timer, l.bridge.organization.Timeouts.Reconnect, func() {
		m.disconnectLeg(l, apitypes.CallEndReasonConnectionLost)
	})
}
