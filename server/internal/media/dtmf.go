package media

import (
	"encoding/binary"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/audio"
)

const (
	// dtmfDigits is indexed by RFC 4733 event code.
	dtmfDigits = "0123456789*#ABCD"
	// dtmfKeypad has four rows of four keys, in the order of the frequency tables.
	dtmfKeypad = "123A456B789C*0#D"
	dtmfPause  = ','

	dtmfToneFrames = 6
	// dtmfEndFrames repeat the end of an event, as RFC 4733 section 2.5.1.4 recommends.
	dtmfEndFrames   = 3
	dtmfGapFrames   = 3
	dtmfPauseFrames = int(2 * time.Second / frameDuration)
	maxQueuedDigits = 256

	dtmfPayloadSize = 4
	dtmfEndFlag     = 0x80
	// dtmfVolume is in -dBm0.
	dtmfVolume = 10
)

var (
	dtmfRowFrequenciesHz    = [...]float64{697, 770, 852, 941}
	dtmfColumnFrequenciesHz = [...]float64{1209, 1336, 1477, 1633}
)

// SendDigits queues DTMF digits (0-9, *, #, A-D) on an RTP leg. A comma or a semicolon pauses for 2 s.
// Other characters are skipped.
func (e *Engine) SendDigits(legID uuid.UUID, digits string) {
	if session, isFound := findEndpoint[*RTPSession](e, legID); isFound {
		session.mutex.Lock()
		defer session.mutex.Unlock()
		session.digitSender.enqueueDigits(digits)
	}
}

// digitFrame is one 20 ms step of a key press.
type digitFrame struct {
	digit rune
	index int
}

// digitSender paces queued digits, one step per frame.
type digitSender struct {
	queue      []rune
	frameIndex int
}

func (s *digitSender) enqueueDigits(digits string) {
	for _, digit := range strings.ReplaceAll(digits, ";", string(dtmfPause)) {
		if (digit == dtmfPause || strings.ContainsRune(dtmfDigits, digit)) && len(s.queue) < maxQueuedDigits {
			s.queue = append(s.queue, digit)
		}
	}
}

// advanceFrame returns the step to send in place of audio, unless the sender is idle or between digits.
func (s *digitSender) advanceFrame() (step digitFrame, isPressed bool) {
	if len(s.queue) == 0 {
		return digitFrame{}, false
	}
	step = digitFrame{digit: s.queue[0], index: s.frameIndex}
	frameCount := dtmfToneFrames + dtmfEndFrames + dtmfGapFrames
	if step.digit == dtmfPause {
		frameCount = dtmfPauseFrames
	}
	if s.frameIndex++; s.frameIndex == frameCount {
		s.queue, s.frameIndex = s.queue[1:], 0
	}
	return step, step.digit != dtmfPause && step.index < dtmfToneFrames+dtmfEndFrames
}

// encodeEvent returns the RFC 4733 payload of the step.
func (f digitFrame) encodeEvent() []byte {
	flags := byte(dtmfVolume)
	if f.index >= dtmfToneFrames {
		flags |= dtmfEndFlag
	}
	durationSamples := min(f.index+1, dtmfToneFrames+1) * narrowbandFrameSamples
	return binary.BigEndian.AppendUint16([]byte{byte(strings.IndexRune(dtmfDigits, f.digit)), flags}, uint16(durationSamples))
}

// generateSamples returns the step as narrowband audio, for a carrier that did not negotiate RFC 4733.
func (f digitFrame) generateSamples() []int16 {
	keyIndex := strings.IndexRune(dtmfKeypad, f.digit)
	tone := audio.GenerateTone(time.Duration(f.index+1)*frameDuration, dtmfRowFrequenciesHz[keyIndex/4], dtmfColumnFrequenciesHz[keyIndex%4])
	return new(audio.Downsampler).Downsample(tone)[f.index*narrowbandFrameSamples:]
}

// digitReceiver reports each RFC 4733 event once. All packets of an event share one timestamp.
type digitReceiver struct {
	// recentTimestamps identify the last two events, since the repeated end of one may follow the start of the next.
	recentTimestamps []uint32
}

func (r *digitReceiver) decodeEvent(timestamp uint32, payload []byte) (digit string, isNew bool) {
	if len(payload) < dtmfPayloadSize || int(payload[0]) >= len(dtmfDigits) || slices.Contains(r.recentTimestamps, timestamp) {
		return "", false
	}
	r.recentTimestamps = append(r.recentTimestamps[max(0, len(r.recentTimestamps)-1):], timestamp)
	return string(dtmfDigits[payload[0]]), true
}
