package pbx

import (
	"slices"

	"ringwell/internal/apitypes"
)

// updateHistory accumulates what the history keeps of the current state of l.
func (m *Machine) updateHistory(l *leg) {
	if !l.isColleague() {
		return
	}
	b := l.bridge
	l.wasConference = l.wasConference || b.isConference()
	l.wasVideo = l.wasVideo || b.hasVideo()
	if l.isInvited {
		return
	}
	others := removeItem(b.legs, l)
	for _, other := range others {
		if other.hasJoined() && l.findPeerIndex(other) < 0 {
			l.peers = append(l.peers, Peer{LegID: other.id, Party: other.party, JoinedAt: m.clock.Now()})
		}
	}
	if len(others) == 1 && others[0].hasJoined() {
		l.remote = others[0].party
	}
}

func (l *leg) findPeerIndex(other *leg) int {
	return slices.IndexFunc(l.peers, func(peer Peer) bool { return peer.LegID == other.id })
}

func (m *Machine) recordRemoval(removed *leg) {
	for _, l := range removed.bridge.legs {
		if index := l.findPeerIndex(removed); index >= 0 {
			l.peers[index].RemovedAt = m.clock.Now()
		}
	}
}

// hasRecord is false for outside parties, for a mobile that has not accepted, and for recording a greeting.
func (l *leg) hasRecord() bool {
	isUnacceptedMobile := l.isMobile() && l.isInvited
	return l.isColleague() && !isUnacceptedMobile && l.bridge.getPurpose() != apitypes.CallPurposeGreeting
}

func (m *Machine) emitRecord(l *leg) {
	if !l.hasRecord() || l.getState() == l.emitted.recordState {
		return
	}
	l.emitted.recordState = l.getState()
	if l.wasAnsweredElsewhere() {
		m.observer.DiscardRecord(l.buildRecord())
	} else {
		m.observer.SaveRecord(l.buildRecord())
	}
}

func (l *leg) buildRecord() Record {
	record := Record{
		CallID:         l.id,
		OrganizationID: l.bridge.organization.ID,
		User:           l.party,
		Remote:         l.remote,
		Direction:      l.getDirection(),
		State:          l.getState(),
		CallerID:       l.callerID,
		StartedAt:      l.startedAt,
		EndedAt:        l.endedAt,
		EndReason:      l.endReason,
		IsConference:   l.wasConference || l.bridge.isConference(),
		IsVideo:        l.wasVideo,
	}
	if len(l.peers) > 0 {
		record.AnsweredAt = l.answeredAt
	}
	if l.hasEnded() {
		record.Peers = l.peers
	}
	// A caller who reached only voicemail was not answered, however the message ended.
	if l.hasEnded() && len(l.peers) == 0 && l.bridge.recording != nil {
		record.EndReason = apitypes.CallEndReasonNoAnswer
	}
	return record
}
