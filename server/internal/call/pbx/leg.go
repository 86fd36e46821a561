package pbx

import (
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

// leg is one party's part in a call.
type leg struct {
	id     uuid.UUID
	bridge *bridge
	party  Party
	// remote is the party that the leg's user sees as the other end.
	remote Party
	// sessionID is the device that placed or answered an app leg.
	sessionID uuid.UUID
	// isTrunk is true for an outside party and for a colleague's mobile.
	isTrunk bool
	// isCaller is true when the party placed the call.
	isCaller bool
	// isInvited is true until the called party accepts. A leg that is not invited has joined its bridge.
	isInvited bool
	// silenceReason is set on an invited leg that does not ring: do_not_disturb or busy.
	silenceReason apitypes.CallEndReason

	lineLabel      string
	callerID       string
	postDialDigits string
	transferredBy  *Party
	returnReason   apitypes.CallReturnReason
	challenge      *challenge

	isHolding      bool
	isMuted        bool
	isVideoEnabled bool
	isReconnecting bool
	isSpeaking     bool
	hasEarlyMedia  bool
	videoSlots     []apitypes.CallVideoSlot

	startedAt  time.Time
	answeredAt time.Time
	endedAt    time.Time
	endReason  apitypes.CallEndReason
	// timer is the ring timeout of an invited leg and the reconnect timeout of a joined one.
	timer timer

	wasConference bool
	wasVideo      bool
	wasParked     bool
	peers         []Peer
	emitted       emittedState
}

func (l *leg) hasEnded() bool    { return l.endReason != "" }
func (l *leg) hasJoined() bool   { return !l.isInvited }
func (l *leg) hasAnswered() bool { return !l.answeredAt.IsZero() }
func (l *leg) isSilenced() bool  { return l.silenceReason != "" }
func (l *leg) isRinging() bool   { return l.isInvited && !l.isSilenced() }
func (l *leg) isColleague() bool { return l.party.IsColleague() }
func (l *leg) isMobile() bool    { return l.isTrunk && l.isColleague() }
func (l *leg) isOutbound() bool  { return l.isTrunk && !l.isCaller }

// hasDevice reports whether the leg is connected to an app.
func (l *leg) hasDevice() bool {
	return !l.isTrunk && l.hasJoined()
}

// isListed reports whether the leg appears among the participants of its call.
func (l *leg) isListed() bool {
	return l.hasJoined() || (l.isRinging() && !l.isMobile())
}

// isShownInApp reports whether the user's devices receive snapshots of the leg.
func (l *leg) isShownInApp() bool {
	return !l.isTrunk && !l.isSilenced()
}

func (l *leg) isVisibleTo(actor auth.Actor) bool {
	return l.isShownInApp() && l.party.UserID == actor.UserID && (l.isInvited || l.sessionID == actor.SessionID)
}

func (l *leg) wasAnsweredElsewhere() bool {
	return l.endReason == apitypes.CallEndReasonAnsweredElsewhere || l.endReason == apitypes.CallEndReasonAnsweredOnMobile
}

func (l *leg) wasMissed() bool {
	return l.hasEnded() && l.isInvited && !l.isTrunk && !l.wasAnsweredElsewhere()
}

// toRecipient returns the user of l as the recipient of a call that comes back.
func (l *leg) toRecipient() Recipient {
	return Recipient{Party: l.party, LineLabel: l.lineLabel}
}

// addLeg registers l as the last member of b.
func (m *Machine) addLeg(b *bridge, l *leg) *leg {
	l.bridge = b
	l.startedAt = m.clock.Now()
	b.legs = append(b.legs, l)
	m.legs[l.id] = l
	if l.isColleague() {
		m.legsByUser[l.party.UserID] = append(m.legsByUser[l.party.UserID], l)
	}
	m.markChanged(b)
	return l
}

// endLeg releases l and emits its final state. It leaves the other legs of the bridge alone; see disconnectLeg.
func (m *Machine) endLeg(l *leg, reason apitypes.CallEndReason) {
	l.endReason = reason
	l.endedAt = m.clock.Now()
	l.timer.stop()
	m.unregisterLeg(l)
	switch {
	case l.isTrunk:
		m.trunk.HangUp(l.id)
	case l.hasJoined():
		m.media.CloseLeg(l.id)
	}
	m.emitLeg(l)
	if l.wasMissed() {
		l.bridge.missedRecords = append(l.bridge.missedRecords, l.buildRecord())
	}
	m.reportFailedVerification(l)
}

func (m *Machine) unregisterLeg(l *leg) {
	l.bridge.legs = removeItem(l.bridge.legs, l)
	m.markChanged(l.bridge)
	delete(m.legs, l.id)
	removeFromIndex(m.legsByUser, l.party.UserID, l)
}
