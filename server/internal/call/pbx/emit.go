package pbx

import (
	"reflect"
	"slices"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
)

// The types of the WebSocket frames that the machine sends.
const (
	FrameIncoming   = "call:incoming"
	FrameState      = "call:state"
	FrameList       = "call:list"
	FrameOffer      = "call:offer"
	FrameMedia      = "call:media"
	FrameParkUpdate = "park:update"
)

// emittedState is what has last been emitted for a leg.
type emittedState struct {
	snapshot    apitypes.CallSnapshot
	media       apitypes.CallMedia
	route       Route
	recordState apitypes.CallState
	hasJoined   bool
	hasNotice   bool
}

// emitChanges emits the derived state of the bridges that the transition has modified.
func (m *Machine) emitChanges() {
	for _, b := range m.changedBridges {
		for _, l := range b.legs {
			m.updateHistory(l)
			m.emitRoute(l)
			m.emitLeg(l)
			m.emitMediaState(l)
		}
		m.emitTranscription(b)
	}
	m.changedBridges = nil
}

func (m *Machine) emitLeg(l *leg) {
	m.emitSnapshot(l)
	m.emitRecord(l)
	m.emitPresence(l)
}

func (m *Machine) emitRoute(l *leg) {
	if route := l.buildRoute(); route != l.emitted.route {
		l.emitted.route = route
		m.media.RouteLeg(l.id, route)
	}
}

func (m *Machine) emitSnapshot(l *leg) {
	if !l.isShownInApp() {
		return
	}
	snapshot := l.buildSnapshot()
	if reflect.DeepEqual(snapshot, l.emitted.snapshot) {
		return
	}
	snapshot.Version++
	l.emitted.snapshot = snapshot
	frameType := FrameState
	if snapshot.Version == 1 && l.isInvited {
		frameType = FrameIncoming
	}
	m.sendToDevices(l, frameType, m.getSnapshot(l))
}

// emitAnsweredElsewhere stops l from ringing on every device except sessionID.
func (m *Machine) emitAnsweredElsewhere(l *leg, sessionID uuid.UUID) {
	ended := *l
	ended.endReason = apitypes.CallEndReasonAnsweredElsewhere
	snapshot := ended.buildSnapshot()
	snapshot.Version++
	m.bus.SendToOtherSessions(l.party.UserID, sessionID, FrameState, snapshot)
}

func (m *Machine) emitMediaState(l *leg) {
	if !l.hasDevice() {
		return
	}
	state := l.buildMediaState()
	if !slices.Equal(state.SpeakingParticipantIds, l.emitted.media.SpeakingParticipantIds) ||
		!slices.Equal(state.VideoSlots, l.emitted.media.VideoSlots) {
		l.emitted.media = state
		m.sendToDevices(l, FrameMedia, state)
	}
}

func (m *Machine) emitPresence(l *leg) {
	hasJoined := l.hasJoined() && !l.hasEnded()
	if l.isColleague() && hasJoined != l.emitted.hasJoined {
		l.emitted.hasJoined = hasJoined
		isOnCall := slices.ContainsFunc(m.legsByUser[l.party.UserID], (*leg).hasJoined)
		m.observer.SetOnCall(l.party.UserID, isOnCall)
	}
}

// emitTranscription reports who hears whom in b, and announces the transcription once to each phone line.
// A call between outside parties is not transcribed, since nobody could read the result.
func (m *Machine) emitTranscription(b *bridge) {
	talking := filterItems(b.listJoinedLegs(), (*leg).isAudible)
	if !b.organization.IsTranscriptionEnabled || len(talking) < 2 || !slices.ContainsFunc(talking, (*leg).isColleague) {
		talking = nil
	}
	var speakers []Speaker
	for _, l := range talking {
		speakers = append(speakers, Speaker{LegID: l.id, Party: l.party})
		if l.isTrunk && !l.emitted.hasNotice {
			l.emitted.hasNotice = true
			m.media.PlayPrompt(l.id, audio.PromptTranscriptionNotice)
		}
	}
	if !slices.Equal(speakers, b.transcribedSpeakers) {
		b.transcribedSpeakers = speakers
		m.observer.UpdateTranscription(b.organization.ID, b.id, speakers)
	}
}

// sendToDevices sends a frame to every device of the user while l is invited, and afterwards to its own device.
func (m *Machine) sendToDevices(l *leg, frameType string, data any) {
	if l.isInvited {
		m.bus.SendToUser(l.party.UserID, frameType, data)
	} else {
		m.bus.SendToSession(l.party.UserID, l.sessionID, frameType, data)
	}
}
