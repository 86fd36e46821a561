package pbx

import (
	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

// BlindTransferCommand sends the other party of a call to Destination.
type BlindTransferCommand struct {
	CallRef
	Destination Destination
}

// TransferBlind ends the actor's leg and rings the destination. If that is not answered, the call returns.
func (m *Machine) TransferBlind(command BlindTransferCommand) error {
	return m.runCommand(func() error {
		transferor, transferee, err := m.findTwoPartyCall(command.CallRef)
		if err != nil {
			return err
		}
		b := transferor.bridge
		if _, err := m.checkInvitations(b, transferor.party, []Destination{command.Destination}); err != nil {
			return err
		}
		if !m.isReachable(command.Destination) {
			return ErrTargetUnavailable
		}
		m.leaveCall(transferor, apitypes.CallEndReasonTransferred)
		b.transferor = new(transferor.toRecipient())
		m.inviteDestination(b, command.Destination, invitation{caller: transferee.party, transferredBy: &transferor.party})
		return nil
	})
}

// AttendedTransferCommand connects the other party of a call to that of the consultation call.
type AttendedTransferCommand struct {
	CallRef
	ConsultationCallID uuid.UUID
}

// TransferAttended ends both of the actor's legs and connects the remaining parties. The consulted party
// may still be ringing; if it does not answer, the call returns.
func (m *Machine) TransferAttended(command AttendedTransferCommand) error {
	return m.runCommand(func() error {
		transferor, transferee, err := m.findTwoPartyCall(command.CallRef)
		if err != nil {
			return err
		}
		consultation, err := m.findJoinedLeg(CallRef{Actor: command.Actor, CallID: command.ConsultationCallID})
		if err != nil {
			return err
		}
		if err := checkConsultation(consultation, transferee); err != nil {
			return err
		}
		m.leaveCall(transferor, apitypes.CallEndReasonTransferred)
		m.leaveCall(consultation, apitypes.CallEndReasonTransferred)
		m.moveLegs(consultation.bridge, transferee.bridge)
		transferee.bridge.markTransferred(transferee, transferor.toRecipient())
		return nil
	})
}

func checkConsultation(consultation, transferee *leg) error {
	b := consultation.bridge
	targets := filterItems(removeItem(b.legs, consultation), (*leg).isListed)
	isOwnInvitation := !consultation.hasAnswered() && !b.isConference()
	switch {
	case b == transferee.bridge || len(targets) != 1 || (targets[0].isInvited && !isOwnInvitation):
		return ErrInvalidState.WithMessagef("call %s is not a consultation with one party", consultation.id)
	case b.hasParty(transferee.party):
		return ErrAlreadyInCall
	default:
		return nil
	}
}

// markTransferred presents transferee as the caller of the other legs of b. While those ring, the call can
// still return to transferor.
func (b *bridge) markTransferred(transferee *leg, transferor Recipient) {
	for _, target := range removeItem(b.legs, transferee) {
		target.transferredBy = &transferor.Party
		target.remote = transferee.party
	}
	if b.hasRingingLeg() {
		b.transferor = &transferor
	}
}

func (m *Machine) findTwoPartyCall(call CallRef) (own, peer *leg, err error) {
	own, err = m.findJoinedLeg(call)
	if err != nil {
		return nil, nil, err
	}
	peer, err = own.bridge.findPeer(own)
	return own, peer, err
}

// leaveCall ends l while its peer stays connected.
func (m *Machine) leaveCall(l *leg, reason apitypes.CallEndReason) {
	m.endLeg(l, reason)
	l.bridge.organizer = nil
}

func (m *Machine) returnTransfer(b *bridge) {
	transferor := *b.transferor
	b.transferor = nil
	m.reportUnanswered(b, nil)
	m.returnCall(b, transferor, apitypes.CallReturnReasonTransferFailed)
}

// returnCall rings recipient for the only leg of b.
func (m *Machine) returnCall(b *bridge, recipient Recipient, reason apitypes.CallReturnReason) {
	m.inviteRecipient(b, recipient, invitation{caller: b.legs[0].party, returnReason: reason})
}
