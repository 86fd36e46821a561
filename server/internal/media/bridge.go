package media

import (
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/pion/rtp"
)

// minConferenceSize is the member count from which a bridge tracks who is speaking.
const minConferenceSize = 3

// bridge forwards each member's media to the others.
type bridge struct {
	id uuid.UUID

	// mutex is held while forwarding, so that no packet follows a member's removal.
	mutex sync.Mutex
	// members are in order of priority for slots, with the muted ones last.
	members  []*member
	rankedAt time.Time
}

type member struct {
	leg            *leg
	isMuted        bool
	isSendingVideo bool
	activity       voiceActivity
}

// updateMember adds leg, or applies state to it if it is already a member.
func (b *bridge) updateMember(leg *leg, state LegState) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	updated := b.findMember(leg)
	if updated == nil {
		updated = &member{leg: leg}
		b.members = append(b.members, updated)
		leg.bridge.Store(b)
	} else if updated.isMuted == state.IsMuted && updated.isSendingVideo == state.IsSendingVideo {
		return
	}
	updated.isMuted, updated.isSendingVideo = state.IsMuted, state.IsSendingVideo
	if updated.isMuted {
		updated.setSpeaking(false)
	}
	b.members = moveMutedLast(b.members)
	b.assignSources()
}

func (b *bridge) removeMember(leg *leg) (remainingCount int) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.findMember(leg).setSpeaking(false)
	b.members = slices.DeleteFunc(b.members, func(member *member) bool { return member.leg == leg })
	leg.bridge.Store(nil)
	leg.setBridgeSources(nil)
	leg.endpoint.selectVideoSources(nil)
	if len(b.members) < minConferenceSize {
		for _, member := range b.members {
			member.setSpeaking(false)
		}
	}
	b.assignSources()
	return len(b.members)
}

func (b *bridge) forwardAudio(source *leg, frame frame) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	speaker := b.findMember(source)
	if speaker == nil {
		return
	}
	if len(b.members) >= minConferenceSize {
		now := time.Now()
		speaker.activity.observeLevel(frame.level, now)
		b.updateSpeakers(now)
	}
	for _, listener := range b.members {
		if listener != speaker {
			listener.leg.endpoint.writeAudio(source, frame)
		}
	}
}

func (b *bridge) forwardVideo(source *leg, packet *rtp.Packet) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, viewer := range b.members {
		viewer.leg.endpoint.writeVideo(source, packet)
	}
}

func (b *bridge) updateSpeakers(now time.Time) {
	if now.Sub(b.rankedAt) < rankingInterval {
		return
	}
	b.rankedAt = now
	for _, member := range b.members {
		member.setSpeaking(!member.isMuted && member.activity.isActive(now))
	}
	if promoteSpeakers(b.members, now) {
		b.assignSources()
	}
}

// assignSources gives each member the highest-ranked others that fit its slots.
func (b *bridge) assignSources() {
	for _, receiver := range b.members {
		var audioSources, videoSources []*leg
		for _, sender := range b.members {
			if sender != receiver && !sender.isMuted && len(audioSources) < AudioSlotCount {
				audioSources = append(audioSources, sender.leg)
			}
			if sender != receiver && sender.isSendingVideo && len(videoSources) < VideoSlotCount {
				videoSources = append(videoSources, sender.leg)
			}
		}
		receiver.leg.setBridgeSources(audioSources)
		if len(videoSources) > 0 {
			receiver.leg.endpoint.enableVideo()
		}
		receiver.leg.endpoint.selectVideoSources(videoSources)
	}
}

func (b *bridge) findMember(leg *leg) *member {
	for _, member := range b.members {
		if member.leg == leg {
			return member
		}
	}
	return nil
}

func (m *member) setSpeaking(isSpeaking bool) {
	if m.activity.isSpeaking != isSpeaking {
		m.activity.isSpeaking = isSpeaking
		m.leg.publishEvent(SpeakingChanged{LegID: m.leg.id, IsSpeaking: isSpeaking})
	}
}

func moveMutedLast(members []*member) []*member {
	var unmuted, muted []*member
	for _, member := range members {
		if member.isMuted {
			muted = append(muted, member)
		} else {
			unmuted = append(unmuted, member)
		}
	}
	return append(unmuted, muted...)
}
