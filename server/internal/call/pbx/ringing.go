package pbx

import (
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

// outboundRingTimeout is long enough for the called party's own voicemail to answer.
const outboundRingTimeout = 90 * time.Second

// invitation is what an invited colleague is told about the call.
type invitation struct {
	caller        Party
	transferredBy *Party
	returnReason  apitypes.CallReturnReason
}

func (m *Machine) inviteDestination(b *bridge, destination Destination, details invitation) {
	if destination.Recipient != nil {
		m.inviteRecipient(b, *destination.Recipient, details)
		return
	}
	m.dialOutbound(b, destination.getParty(), *destination.Outbound)
}

// inviteRecipient rings the devices and the mobile of recipient. A recipient who cannot be rung still gets
// a silenced leg, which becomes a missed call unless a colleague answers.
func (m *Machine) inviteRecipient(b *bridge, recipient Recipient, details invitation) {
	l := &leg{
		id:            uuid.New(),
		party:         recipient.Party,
		remote:        details.caller,
		isInvited:     true,
		lineLabel:     recipient.LineLabel,
		transferredBy: details.transferredBy,
		returnReason:  details.returnReason,
	}
	// A returning call always rings, since the user is responsible for it.
	if details.returnReason == "" {
		l.silenceReason = m.getSilenceReason(recipient)
	}
	m.addLeg(b, l)
	if l.isRinging() {
		m.startRingTimer(l, b.organization.Timeouts.Ring)
		m.ringMobile(l, recipient.Mobile)
	}
}

func (m *Machine) getSilenceReason(recipient Recipient) apitypes.CallEndReason {
	switch {
	case recipient.IsDoNotDisturb:
		return apitypes.CallEndReasonDoNotDisturb
	case m.isAtCallLimit(recipient.Party.UserID, (*leg).isListed):
		return apitypes.CallEndReasonBusy
	default:
		return ""
	}
}

func (m *Machine) isReachable(destination Destination) bool {
	return destination.Recipient == nil || m.getSilenceReason(*destination.Recipient) == ""
}

func (m *Machine) dialOutbound(b *bridge, party Party, call OutboundCall) *leg {
	l := m.addLeg(b, &leg{id: uuid.New(), party: party, isTrunk: true, isInvited: true, postDialDigits: call.PostDialDigits})
	m.startRingTimer(l, outboundRingTimeout)
	m.trunk.Dial(l.id, call)
	return l
}

func (m *Machine) startRingTimer(l *leg, timeout time.Duration) {
	m.startTimer(&l.timer, timeout, func() { m.disconnectLeg(l, apitypes.CallEndReasonNoAnswer) })
}

// AnswerCommand accepts a ringing call on the actor's device.
type AnswerCommand struct {
	CallRef
	IsVideoEnabled bool
}

// Answer connects the call to the actor's device and holds the device's other calls.
// Repeating it on that device changes nothing.
func (m *Machine) Answer(command AnswerCommand) (apitypes.CallSnapshot, error) {
	return m.runLegCommand(func() (*leg, error) {
		l, err := m.findLeg(command.CallRef)
		if err != nil || l.hasJoined() {
			return l, err
		}
		m.emitAnsweredElsewhere(l, command.Actor.SessionID)
		l.isVideoEnabled = command.IsVideoEnabled
		m.joinBridge(l)
		m.connectDevice(l, command.Actor.SessionID)
		return l, nil
	})
}

// joinBridge connects l to the legs that are waiting in its bridge.
func (m *Machine) joinBridge(l *leg) {
	b := l.bridge
	l.isInvited = false
	l.timer.stop()
	if !b.isConference() {
		m.endCompetingInvitations(l)
		b.transferor = nil
		m.releaseParkSlot(b)
		m.retractMissedCalls(b)
	}
	for _, joined := range b.listJoinedLegs() {
		m.markAnswered(joined)
	}
	m.markChanged(b)
}

func (m *Machine) endCompetingInvitations(accepted *leg) {
	for _, l := range accepted.bridge.legs {
		switch {
		case l.hasJoined():
		case accepted.isMobile() && l.party.isSameAs(accepted.party):
			m.endLeg(l, apitypes.CallEndReasonAnsweredOnMobile)
		default:
			m.endLeg(l, apitypes.CallEndReasonAnsweredElsewhere)
		}
	}
}

// retractMissedCalls corrects the rows of ring group members who declined before a colleague answered.
func (m *Machine) retractMissedCalls(b *bridge) {
	for _, record := range b.missedRecords {
		record.Direction = apitypes.CallDirectionIn
		m.observer.SaveRecord(record)
	}
	b.missedRecords = nil
}

func (m *Machine) markAnswered(l *leg) {
	if l.hasAnswered() {
		return
	}
	l.answeredAt = m.clock.Now()
	if l.isTrunk && l.isCaller {
		m.trunk.Answer(l.id)
	}
}

// handleSilencedInvitations concludes the invitations just added to b that will not ring.
func (m *Machine) handleSilencedInvitations(b *bridge) {
	if !b.isConference() {
		m.handleUnanswered(b, apitypes.CallEndReasonNoAnswer)
		return
	}
	m.endSilencedLegs(b)
	m.updateConference(b, apitypes.CallEndReasonDoNotDisturb)
}

func (m *Machine) endSilencedLegs(b *bridge) {
	for _, l := range filterItems(b.legs, (*leg).isSilenced) {
		m.endLeg(l, l.silenceReason)
	}
}

// handleUnanswered decides what happens to the waiting party of b once nobody is ringing any more:
// the call returns to its transferor, goes to voicemail, or ends with reason.
func (m *Machine) handleUnanswered(b *bridge, reason apitypes.CallEndReason) {
	if b.hasRingingLeg() {
		return
	}
	m.endSilencedLegs(b)
	switch {
	case b.transferor != nil:
		m.returnTransfer(b)
	case len(b.missedRecords) > 0:
		m.releaseParkSlot(b)
		m.startVoicemail(b)
	default:
		m.closeBridge(b, reason)
	}
}
