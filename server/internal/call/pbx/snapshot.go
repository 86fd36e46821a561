package pbx

import (
	"slices"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/optional"
)

// getSnapshot returns the last emitted snapshot of l with the ring time that is left now.
func (m *Machine) getSnapshot(l *leg) apitypes.CallSnapshot {
	snapshot := l.emitted.snapshot
	if l.isInvited && !l.hasEnded() {
		snapshot.RingTimeoutMs = new(int(l.timer.deadline.Sub(m.clock.Now()).Milliseconds()))
	}
	return snapshot
}

// buildSnapshot returns the current state of l under the last emitted version.
func (l *leg) buildSnapshot() apitypes.CallSnapshot {
	b := l.bridge
	snapshot := apitypes.CallSnapshot{
		ID:             l.id,
		Version:        l.emitted.snapshot.Version,
		State:          l.getState(),
		Direction:      l.getDirection(),
		Purpose:        b.getPurpose(),
		Remote:         l.remote.ToAPI(),
		Extension:      l.party.Number,
		LineLabel:      optional.OmitZero(l.lineLabel),
		CallerIDUsed:   optional.OmitZero(l.callerID),
		Participants:   l.listParticipants(),
		IsConference:   b.isConference(),
		IsVideo:        b.hasVideo(),
		IsTranscribing: b.organization.IsTranscriptionEnabled && l.hasAnswered() && b.recording == nil,
		ReturnReason:   optional.OmitZero(l.returnReason),
		StartedAt:      l.startedAt,
		AnsweredAt:     optional.OmitZero(l.answeredAt),
		EndReason:      optional.OmitZero(l.endReason),
	}
	if l.transferredBy != nil {
		snapshot.TransferredBy = new(l.transferredBy.ToAPI())
	}
	return snapshot
}

func (l *leg) getState() apitypes.CallState {
	switch {
	case l.hasEnded():
		return apitypes.CallStateEnded
	case !l.hasAnswered():
		return apitypes.CallStateRinging
	case l.isHolding:
		return apitypes.CallStateHeld
	case l.isParked():
		return apitypes.CallStateParked
	default:
		return apitypes.CallStateActive
	}
}

func (l *leg) getDirection() apitypes.CallDirection {
	switch {
	case l.isCaller:
		return apitypes.CallDirectionOut
	case l.wasMissed():
		return apitypes.CallDirectionMissed
	default:
		return apitypes.CallDirectionIn
	}
}

func (b *bridge) hasVideo() bool {
	return slices.ContainsFunc(b.legs, func(l *leg) bool { return l.isVideoEnabled })
}

func (l *leg) listParticipants() []apitypes.CallParticipant {
	participants := []apitypes.CallParticipant{}
	if l.hasEnded() {
		return participants
	}
	for _, member := range filterItems(l.bridge.legs, (*leg).isListed) {
		participants = append(participants, apitypes.CallParticipant{
			ID:             member.id,
			Party:          member.party.ToAPI(),
			IsRinging:      member.isInvited,
			IsOrganizer:    member == l.bridge.organizer,
			IsMuted:        member.isMuted,
			IsHolding:      member.isHolding,
			IsReconnecting: member.isReconnecting,
			IsVideoEnabled: member.isVideoEnabled,
		})
	}
	return participants
}

func (l *leg) buildMediaState() apitypes.CallMedia {
	state := apitypes.CallMedia{
		CallID:                 l.id,
		SpeakingParticipantIds: []uuid.UUID{},
		VideoSlots:             append([]apitypes.CallVideoSlot{}, l.videoSlots...),
	}
	for _, member := range l.bridge.legs {
		if member.isSpeaking && member.isAudible() && !member.isMuted {
			state.SpeakingParticipantIds = append(state.SpeakingParticipantIds, member.id)
		}
	}
	return state
}
