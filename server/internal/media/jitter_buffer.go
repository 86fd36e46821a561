package media

import (
	"slices"

	"ringwell/internal/audio"
)

const (
	// jitterDelayFrames is how many reads, of 20 ms each, a stream is delayed when it starts.
	jitterDelayFrames = 3
	// maxBufferedTicks bounds the delay that clock drift or a burst after a stall can add.
	maxBufferedTicks = 12 * frameTicks
	// maxBufferedFrames bounds memory whatever timestamps the sender chooses.
	maxBufferedFrames = 32
)

// jitterBuffer reorders the frames of one source and plays them out as narrowband PCM, 20 ms at a time.
type jitterBuffer struct {
	// frames are ordered by timestamp.
	frames  []frame
	decoder opusDecoder
	decoded []int16

	isPlaying       bool
	waitedReadCount int
	nextTimestamp   uint32
}

func newJitterBuffer() *jitterBuffer {
	return &jitterBuffer{decoder: opusDecoder{sampleRate: audio.NarrowbandRate}}
}

func (b *jitterBuffer) writeFrame(next frame) {
	if age := int32(b.nextTimestamp - next.timestamp); b.isPlaying && age > 0 && age <= maxBufferedTicks {
		return // Its time has been played or concealed.
	}
	if len(b.frames) > 0 && int32(b.frames[0].timestamp-next.timestamp) > maxBufferedTicks {
		b.frames = b.frames[:0] // The sender restarted its clock.
	}
	index, isDuplicate := slices.BinarySearchFunc(b.frames, next.timestamp, func(buffered frame, timestamp uint32) int {
		return int(int32(buffered.timestamp - timestamp))
	})
	if isDuplicate {
		return
	}
	b.frames = slices.Insert(b.frames, index, next)
	newestTimestamp := b.frames[len(b.frames)-1].timestamp
	for len(b.frames) > maxBufferedFrames || newestTimestamp-b.frames[0].timestamp > maxBufferedTicks {
		b.frames = slices.Delete(b.frames, 0, 1)
		b.nextTimestamp = b.frames[0].timestamp
	}
}

// readSamples returns the next 20 ms, which is silence while the buffer fills.
func (b *jitterBuffer) readSamples() []int16 {
	samples := make([]int16, narrowbandFrameSamples)
	if !b.isPlaying && len(b.frames) > 0 {
		b.waitedReadCount++
		b.isPlaying, b.nextTimestamp = b.waitedReadCount >= jitterDelayFrames, b.frames[0].timestamp
	}
	for b.isPlaying && len(b.decoded) < len(samples) {
		decoded := b.decodeNext()
		b.decoded = append(b.decoded, decoded...)
		b.nextTimestamp += uint32(len(decoded) * ticksPerNarrowband)
	}
	b.decoded = slices.Delete(b.decoded, 0, copy(samples, b.decoded))
	return samples
}

// decodeNext returns the audio at nextTimestamp, concealing a frame that is missing.
func (b *jitterBuffer) decodeNext() []int16 {
	if len(b.frames) == 0 {
		b.isPlaying, b.waitedReadCount = false, 0
		return b.decoder.conceal(nil)
	}
	next := b.frames[0]
	switch gapTicks := int32(next.timestamp - b.nextTimestamp); {
	case gapTicks == frameTicks:
		return b.decoder.conceal(next.opus)
	case gapTicks > frameTicks && gapTicks <= maxBufferedTicks:
		return b.decoder.conceal(nil)
	}
	b.frames, b.nextTimestamp = slices.Delete(b.frames, 0, 1), next.timestamp
	if next.narrowband != nil {
		return next.narrowband
	}
	return b.decoder.decode(next.opus)
}
