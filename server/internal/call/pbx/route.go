package pbx

import "slices"

// isAudible reports whether l takes part in the audio of its bridge. Early media counts only for a direct
// call: a conference, or a customer being transferred, must not hear the carrier's announcements.
func (l *leg) isAudible() bool {
	if l.isInvited {
		return l.hasEarlyMedia && l.challenge == nil && !l.bridge.isConference() && l.bridge.transferor == nil
	}
	return !l.isHolding
}

func (l *leg) buildRoute() Route {
	route := Route{IsMuted: l.isMuted || l.isHolding, IsSendingVideo: l.isVideoEnabled}
	if !l.isAudible() {
		return route
	}
	if slices.ContainsFunc(l.bridge.legs, func(other *leg) bool { return other != l && other.isAudible() }) {
		route.BridgeID = l.bridge.id
	} else {
		route.Tone = l.getWaitingTone()
	}
	return route
}

// getWaitingTone returns what l hears while nobody else in its bridge is audible.
func (l *leg) getWaitingTone() Tone {
	switch {
	case l.isInvited || l.bridge.recording != nil:
		return ToneNone
	case l.isParked() || len(l.bridge.listJoinedLegs()) > 1:
		return ToneHoldMusic
	case l.isTrunk && !l.hasAnswered():
		// The carrier plays its own ringback until the call is answered.
		return ToneNone
	default:
		return ToneRingback
	}
}
