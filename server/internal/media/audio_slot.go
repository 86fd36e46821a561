package media

import (
	"fmt"
	"time"

	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"

	"ringwell/internal/red"
)

const (
	// redundantFrameCount previous frames accompany each frame, so only three losses in a row are audible.
	redundantFrameCount = 2
	// maxREDDataSize keeps a packet within the path MTU that WebRTC assumes.
	maxREDDataSize = 1100
)

// audioSlot sends Opus frames, wrapped in RED unless the phone declined it.
type audioSlot struct {
	slot
	// history holds the newest frames of the current source, newest last.
	history [redundantFrameCount]frame
	// header and payload are reused between packets.
	header  rtp.Header
	payload []byte
}

func newAudioSlot(index int) *audioSlot {
	return &audioSlot{slot: slot{id: fmt.Sprintf("audio-%d", index), kind: webrtc.RTPCodecTypeAudio, clockRate: audioClockRate}}
}

// writeFrame sends frame if the slot carries source.
func (s *audioSlot) writeFrame(source *leg, next frame) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.source != source || s.writer == nil || len(next.opus) == 0 {
		return nil
	}
	startsTalkspurt := !s.isAligned
	if startsTalkspurt {
		clear(s.history[:])
	}
	var isAccepted bool
	if s.header, isAccepted = s.rewriteHeader(next.sequenceNumber, next.timestamp, time.Now()); !isAccepted {
		return nil
	}
	s.header.Marker = startsTalkspurt
	payload := next.opus
	if s.payloadType == redPayloadType {
		payload = s.wrapFrame(next)
	}
	if isNewest := s.header.SequenceNumber == s.lastHeader.SequenceNumber; isNewest {
		copy(s.history[:], s.history[1:])
		s.history[len(s.history)-1] = next
	}
	_, err := s.writer.WriteRTP(&s.header, payload)
	return err
}

// wrapFrame returns primary in RED with the frames of the history that directly precede it.
func (s *audioSlot) wrapFrame(primary frame) []byte {
	var blocks [redundantFrameCount]red.Block
	firstIndex, dataSize := len(blocks), len(primary.opus)
	for index := len(blocks) - 1; index >= 0; index-- {
		previous := s.history[index]
		block := red.Block{PayloadType: opusPayloadType, TimestampOffset: primary.timestamp - previous.timestamp, Data: previous.opus}
		dataSize += len(block.Data)
		isConsecutive := previous.opus != nil && primary.sequenceNumber-previous.sequenceNumber == uint16(len(blocks)-index)
		if !isConsecutive || block.TimestampOffset > red.MaxTimestampOffset || len(block.Data) > red.MaxBlockSize || dataSize > maxREDDataSize {
			break
		}
		blocks[index], firstIndex = block, index
	}
	s.payload = red.AppendPayload(s.payload[:0], blocks[firstIndex:], red.Block{PayloadType: opusPayloadType, Data: primary.opus})
	return s.payload
}
