package media

import (
	"slices"
	"sync"
	"time"

	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"
)

// slot is one outgoing stream of a WebRTC leg. It carries one source at a time, and rewrites sequence
// numbers and timestamps so that the phone sees a single stream. It implements webrtc.TrackLocal.
type slot struct {
	id        string
	kind      webrtc.RTPCodecType
	clockRate int64

	mutex       sync.Mutex
	writer      webrtc.TrackLocalWriter
	ssrc        uint32
	payloadType uint8
	source      *leg

	// isAligned is false from a change of source until the offsets are computed from its first packet.
	isAligned       bool
	sequenceOffset  uint16
	timestampOffset uint32
	// sentSpan counts the sequence numbers, up to maxReorderPackets, that the current source has covered.
	sentSpan   int
	lastHeader rtp.Header
	lastSentAt time.Time
}

// maxReorderPackets is how far behind the newest packet a late or retransmitted one is still forwarded.
const maxReorderPackets = 1024

// Bind selects the first codec of the answer, which is RED where the phone supports it.
func (s *slot) Bind(context webrtc.TrackLocalContext) (webrtc.RTPCodecParameters, error) {
	codecs := context.CodecParameters()
	if len(codecs) == 0 {
		return webrtc.RTPCodecParameters{}, webrtc.ErrUnsupportedCodec
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.writer, s.ssrc, s.payloadType = context.WriteStream(), uint32(context.SSRC()), uint8(codecs[0].PayloadType)
	return codecs[0], nil
}

// Unbind implements webrtc.TrackLocal.
func (s *slot) Unbind(webrtc.TrackLocalContext) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.writer = nil
	return nil
}

// ID implements webrtc.TrackLocal.
func (s *slot) ID() string { return s.id }

// StreamID gives each slot its own stream, so that a phone does not synchronize unrelated sources.
func (s *slot) StreamID() string { return s.id }

// RID implements webrtc.TrackLocal.
func (s *slot) RID() string { return "" }

// Kind implements webrtc.TrackLocal.
func (s *slot) Kind() webrtc.RTPCodecType { return s.kind }

func (s *slot) getSource() *leg {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.source
}

func (s *slot) setSource(source *leg) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.source, s.isAligned = source, false
}

// rewriteHeader maps a packet of the source into the slot's stream. It keeps gaps, so that the phone
// detects loss, and rejects a late packet whose number the previous source has used.
func (s *slot) rewriteHeader(sequenceNumber uint16, timestamp uint32, now time.Time) (header rtp.Header, isAccepted bool) {
	if !s.isAligned {
		pause := frameDuration
		if !s.lastSentAt.IsZero() {
			pause = max(pause, now.Sub(s.lastSentAt).Round(frameDuration))
		}
		s.sequenceOffset = s.lastHeader.SequenceNumber + 1 - sequenceNumber
		s.timestampOffset = s.lastHeader.Timestamp + uint32(convertToTicks(pause, s.clockRate)) - timestamp
		s.isAligned, s.sentSpan = true, 0
	}
	header = rtp.Header{
		Version:        2,
		PayloadType:    s.payloadType,
		SSRC:           s.ssrc,
		SequenceNumber: sequenceNumber + s.sequenceOffset,
		Timestamp:      timestamp + s.timestampOffset,
	}
	advance := int(int16(header.SequenceNumber - s.lastHeader.SequenceNumber))
	if advance <= 0 {
		return header, -advance < s.sentSpan
	}
	s.sentSpan = min(maxReorderPackets, s.sentSpan+advance)
	s.lastHeader, s.lastSentAt = header, now
	return header, true
}

// sourceHolder is a slot of any kind.
type sourceHolder interface {
	getSource() *leg
	setSource(source *leg)
}

// assignSlots makes slots carry exactly sources, which must fit. A source that remains keeps its slot.
func assignSlots[Slot sourceHolder](slots []Slot, sources []*leg) {
	for _, slot := range slots {
		if source := slot.getSource(); source != nil && !slices.Contains(sources, source) {
			slot.setSource(nil)
		}
	}
	findSlot := func(source *leg) int {
		return slices.IndexFunc(slots, func(slot Slot) bool { return slot.getSource() == source })
	}
	for _, source := range sources {
		if findSlot(source) < 0 {
			slots[findSlot(nil)].setSource(source)
		}
	}
}
