package media

import (
	"fmt"
	"time"

	"github.com/pion/rtp"
	"github.com/pion/rtp/codecs"
	"github.com/pion/webrtc/v4"
)

// videoSlot sends VP8 packets, starting each source at a keyframe.
type videoSlot struct {
	slot
}

func newVideoSlot(index int) *videoSlot {
	return &videoSlot{slot: slot{id: fmt.Sprintf("video-%d", index), kind: webrtc.RTPCodecTypeVideo, clockRate: videoClockRate}}
}

// writePacket sends packet if the slot carries source. needsKeyframe reports that the slot still waits for one.
func (s *videoSlot) writePacket(source *leg, packet *rtp.Packet) (needsKeyframe bool, err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.source != source || s.writer == nil {
		return false, nil
	}
	if !s.isAligned && !startsKeyframe(packet.Payload) {
		return true, nil
	}
	header, isAccepted := s.rewriteHeader(packet.SequenceNumber, packet.Timestamp, time.Now())
	if !isAccepted {
		return false, nil
	}
	header.Marker, header.Padding, header.PaddingSize = packet.Marker, packet.Padding, packet.Header.PaddingSize
	_, err = s.writer.WriteRTP(&header, packet.Payload)
	return false, err
}

// startsKeyframe reports whether payload is the first packet of a VP8 keyframe (RFC 7741, section 4.3).
func startsKeyframe(payload []byte) bool {
	const interframeFlag = 0x01
	var descriptor codecs.VP8Packet
	data, err := descriptor.Unmarshal(payload)
	return err == nil && descriptor.S == 1 && descriptor.PID == 0 && len(data) > 0 && data[0]&interframeFlag == 0
}
