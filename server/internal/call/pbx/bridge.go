package pbx

import (
	"slices"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

// bridge is a set of legs that hear each other once they have joined. Unless it is a conference, it has at
// most two joined legs, and the first invited leg to accept ends the other invitations.
type bridge struct {
	id           uuid.UUID
	organization Organization
	legs         []*leg
	// organizer is nil unless the bridge is a conference.
	organizer *leg
	// transferor is rung if the target of a pending transfer does not answer.
	transferor *Recipient
	park       *park
	recording  *recording
	// missedRecords collects the missed calls until it is known whether a voicemail follows.
	missedRecords       []Record
	transcribedSpeakers []Speaker
}

func newBridge(organization Organization) *bridge {
	return &bridge{id: uuid.New(), organization: organization}
}

func (b *bridge) isConference() bool {
	return b.organizer != nil
}

func (b *bridge) listJoinedLegs() []*leg {
	return filterItems(b.legs, (*leg).hasJoined)
}

func (b *bridge) hasRingingLeg() bool {
	return slices.ContainsFunc(b.legs, (*leg).isRinging)
}

func (b *bridge) hasParty(party Party) bool {
	return slices.ContainsFunc(b.legs, func(l *leg) bool { return l.party.isSameAs(party) })
}

func (b *bridge) getPurpose() apitypes.CallPurpose {
	if b.recording != nil {
		return b.recording.purpose
	}
	return apitypes.CallPurposeConversation
}

// findPeer returns the other party of l, provided that the two are connected and alone.
func (b *bridge) findPeer(l *leg) (*leg, error) {
	others := removeItem(b.legs, l)
	if len(others) != 1 || others[0].isInvited {
		return nil, ErrInvalidState.WithMessagef("call %s does not have exactly one connected party", l.id)
	}
	return others[0], nil
}

// moveLegs moves every leg of source into target.
func (m *Machine) moveLegs(source, target *bridge) {
	for _, l := range source.legs {
		l.bridge = target
	}
	target.legs = slices.Concat(target.legs, source.legs)
	target.missedRecords = append(target.missedRecords, source.missedRecords...)
	source.legs = nil
	m.markChanged(source)
	m.markChanged(target)
}

// disconnectLeg ends l and applies the consequences to the rest of its bridge.
func (m *Machine) disconnectLeg(l *leg, reason apitypes.CallEndReason) {
	m.endLeg(l, reason)
	if l.isInvited && !l.isTrunk {
		m.cancelMobileLeg(l)
	}
	switch {
	case l.bridge.isConference():
		m.updateConference(l.bridge, getRemoteReason(reason))
	case l.isInvited:
		m.handleUnanswered(l.bridge, getRemoteReason(reason))
	default:
		m.closeBridge(l.bridge, getRemoteReason(reason))
	}
}

// closeBridge ends the joined legs of b with reason and cancels its invitations.
func (m *Machine) closeBridge(b *bridge, reason apitypes.CallEndReason) {
	encodedRecording := b.stopRecording()
	for _, l := range b.legs {
		if l.isInvited {
			m.endLeg(l, apitypes.CallEndReasonCanceled)
		} else {
			m.endLeg(l, reason)
		}
	}
	m.releaseParkSlot(b)
	m.saveGreeting(b, encodedRecording, reason)
	m.reportUnanswered(b, encodedRecording)
}

// getRemoteReason translates the end reason of one leg into that of the legs that it leaves behind.
func getRemoteReason(reason apitypes.CallEndReason) apitypes.CallEndReason {
	switch reason {
	case apitypes.CallEndReasonHungUp, apitypes.CallEndReasonCanceled, apitypes.CallEndReasonSignedOut:
		return apitypes.CallEndReasonRemoteHungUp
	case apitypes.CallEndReasonConnectionLost:
		return apitypes.CallEndReasonRemoteConnectionLost
	case apitypes.CallEndReasonRemoved:
		return apitypes.CallEndReasonConferenceEnded
	default:
		return reason
	}
}
