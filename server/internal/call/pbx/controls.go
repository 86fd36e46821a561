package pbx

import "ringwell/internal/apitypes"

// End declines, cancels or leaves call. It does nothing if the call has ended or is on another device, so a
// late decline from a second device cannot end an answered call.
func (m *Machine) End(call CallRef) error {
	return m.runCommand(func() error {
		if l := m.legs[call.CallID]; l != nil && l.isVisibleTo(call.Actor) {
			m.disconnectLeg(l, l.getHangUpReason())
		}
		return nil
	})
}

func (l *leg) getHangUpReason() apitypes.CallEndReason {
	switch {
	case l.isInvited:
		return apitypes.CallEndReasonDeclined
	case l.hasAnswered():
		return apitypes.CallEndReasonHungUp
	default:
		return apitypes.CallEndReasonCanceled
	}
}

// ControlsCommand changes the controls that are not nil.
type ControlsCommand struct {
	CallRef
	Controls apitypes.CallControlsRequest
}

// UpdateControls changes hold, mute and video. Resuming a call holds the device's other calls.
func (m *Machine) UpdateControls(command ControlsCommand) (apitypes.CallSnapshot, error) {
	return m.runLegCommand(func() (*leg, error) {
		l, err := m.findJoinedLeg(command.CallRef)
		if err != nil {
			return nil, err
		}
		controls := command.Controls
		if controls.IsMuted != nil {
			l.isMuted = *controls.IsMuted
		}
		if controls.IsVideoEnabled != nil {
			l.isVideoEnabled = *controls.IsVideoEnabled
		}
		if controls.IsHeld != nil {
			l.isHolding = *controls.IsHeld
		}
		if !l.isHolding {
			m.activateLeg(l)
		}
		m.markChanged(l.bridge)
		return l, nil
	})
}

// activateLeg resumes active and holds the other calls of its device.
func (m *Machine) activateLeg(active *leg) {
	for _, l := range m.legsByUser[active.party.UserID] {
		if l.sessionID == active.sessionID {
			l.isHolding = l != active
			m.markChanged(l.bridge)
		}
	}
}

// DigitsCommand sends DTMF.
type DigitsCommand struct {
	CallRef
	Digits string
}

// SendDigits sends DTMF to the outside parties of a call that is not on hold.
func (m *Machine) SendDigits(command DigitsCommand) error {
	return m.runCommand(func() error {
		sender, err := m.findJoinedLeg(command.CallRef)
		if err != nil {
			return err
		}
		if sender.isHolding {
			return ErrInvalidState.WithMessagef("call %s is on hold", sender.id)
		}
		for _, l := range sender.bridge.legs {
			if l.isTrunk && !l.isMobile() && l.isAudible() {
				m.media.SendDigits(l.id, command.Digits)
			}
		}
		return nil
	})
}
