package pbx

import (
	"slices"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

// InviteCommand adds Destinations to a call.
type InviteCommand struct {
	CallRef
	Destinations []Destination
}

// Invite rings the destinations. A two-party call becomes a conference that the actor organizes.
// It returns ErrTargetUnavailable if none of them can be rung.
func (m *Machine) Invite(command InviteCommand) (apitypes.CallSnapshot, error) {
	return m.runLegCommand(func() (*leg, error) {
		inviter, err := m.findExtensibleCall(command.CallRef)
		if err != nil {
			return nil, err
		}
		b := inviter.bridge
		destinations, err := m.checkInvitations(b, inviter.party, command.Destinations)
		if err != nil {
			return nil, err
		}
		if !slices.ContainsFunc(destinations, m.isReachable) {
			return nil, ErrTargetUnavailable
		}
		b.organizer = inviter
		for _, destination := range destinations {
			m.inviteDestination(b, destination, invitation{caller: inviter.party})
		}
		m.handleSilencedInvitations(b)
		return inviter, nil
	})
}

// MergeCommand moves the parties of OtherCallID into a call.
type MergeCommand struct {
	CallRef
	OtherCallID uuid.UUID
}

// Merge joins two calls of the actor's device into one conference, which the actor organizes.
func (m *Machine) Merge(command MergeCommand) (apitypes.CallSnapshot, error) {
	return m.runLegCommand(func() (*leg, error) {
		kept, err := m.findExtensibleCall(command.CallRef)
		if err != nil {
			return nil, err
		}
		merged, err := m.findExtensibleCall(CallRef{Actor: command.Actor, CallID: command.OtherCallID})
		if err != nil {
			return nil, err
		}
		if err := checkMerge(kept, merged); err != nil {
			return nil, err
		}
		m.leaveCall(merged, apitypes.CallEndReasonMerged)
		m.moveLegs(merged.bridge, kept.bridge)
		kept.bridge.organizer = kept
		m.activateLeg(kept)
		return kept, nil
	})
}

func checkMerge(kept, merged *leg) error {
	if kept == merged || !kept.hasAnswered() || !merged.hasAnswered() {
		return ErrInvalidState.WithMessagef("calls %s and %s are not two answered calls", kept.id, merged.id)
	}
	added := removeItem(merged.bridge.legs, merged)
	if slices.ContainsFunc(added, func(l *leg) bool { return kept.bridge.hasParty(l.party) }) {
		return ErrAlreadyInCall
	}
	return checkConferenceSize(len(kept.bridge.legs) + len(added))
}

// RemoveCommand disconnects ParticipantID from a conference.
type RemoveCommand struct {
	CallRef
	ParticipantID uuid.UUID
}

// RemoveParticipant disconnects a participant or cancels its invitation. A participant who has already left
// is not an error. It returns ErrNotOrganizer unless the actor is the organizer.
func (m *Machine) RemoveParticipant(command RemoveCommand) error {
	return m.runCommand(func() error {
		organizer, err := m.findOrganizer(command.CallRef)
		if err != nil {
			return err
		}
		removed := m.legs[command.ParticipantID]
		switch {
		case removed == nil || removed.bridge != organizer.bridge:
		case removed == organizer:
			return ErrInvalidState.WithMessagef("participant %s is the organizer", removed.id)
		case removed.isInvited:
			m.disconnectLeg(removed, apitypes.CallEndReasonCanceled)
		default:
			m.recordRemoval(removed)
			m.disconnectLeg(removed, apitypes.CallEndReasonRemoved)
		}
		return nil
	})
}

// EndConference disconnects every participant. It returns ErrNotOrganizer unless the actor is the organizer.
func (m *Machine) EndConference(call CallRef) error {
	return m.runCommand(func() error {
		organizer, err := m.findOrganizer(call)
		if err != nil {
			return err
		}
		m.endLeg(organizer, organizer.getHangUpReason())
		m.closeBridge(organizer.bridge, apitypes.CallEndReasonConferenceEnded)
		return nil
	})
}

func (m *Machine) findOrganizer(call CallRef) (*leg, error) {
	l, err := m.findJoinedLeg(call)
	if err == nil && l.bridge.organizer != l {
		return nil, ErrNotOrganizer
	}
	return l, err
}

// findExtensibleCall returns the actor's leg if it may add parties: as the organizer, or in a two-party call.
func (m *Machine) findExtensibleCall(call CallRef) (*leg, error) {
	l, err := m.findJoinedLeg(call)
	if err != nil {
		return nil, err
	}
	if l.bridge.isConference() {
		return m.findOrganizer(call)
	}
	_, err = l.bridge.findPeer(l)
	return l, err
}

// updateConference runs after a leg has left b. It ends the conference with reason when one party remains,
// and also when only outside parties remain, so that they cannot keep trunk calls open.
func (m *Machine) updateConference(b *bridge, reason apitypes.CallEndReason) {
	m.reportUnanswered(b, nil)
	joined := b.listJoinedLegs()
	joinedColleagues := filterItems(joined, (*leg).isColleague)
	switch {
	case len(joinedColleagues) == 0 && len(joined) == 1 && slices.ContainsFunc(b.legs, (*leg).isColleague):
		// The organizer has left one outside party with a colleague who still rings, which is a transfer.
		b.markTransferred(joined[0], b.organizer.toRecipient())
		b.organizer = nil
	case len(joinedColleagues) == 0:
		m.closeBridge(b, apitypes.CallEndReasonConferenceEnded)
	case len(b.legs) == 1:
		m.closeBridge(b, reason)
	case b.organizer.hasEnded():
		b.organizer = selectOrganizer(joinedColleagues)
	}
}

// selectOrganizer returns the earliest of colleagues. It prefers those in the app, since a mobile has no controls.
func selectOrganizer(colleagues []*leg) *leg {
	if inApp := filterItems(colleagues, (*leg).hasDevice); len(inApp) > 0 {
		colleagues = inApp
	}
	return slices.MinFunc(colleagues, func(a, b *leg) int { return a.answeredAt.Compare(b.answeredAt) })
}
