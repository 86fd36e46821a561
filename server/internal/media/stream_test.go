package media

import (
	"bytes"
	"slices"
	"testing"
	"time"

	"github.com/pion/rtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/audio"
	"ringwell/internal/audio/audiotest"
	"ringwell/internal/red"
)

// createMarkedFrame returns frame number index of a stream, with every sample equal to index.
func createMarkedFrame(index int) frame {
	return frame{timestamp: uint32(index * frameTicks), narrowband: slices.Repeat([]int16{int16(index)}, narrowbandFrameSamples)}
}

// playFrames writes the marked frames in the given order, and returns the marks of what is then played.
func playFrames(readCount int, indexes ...int) (marks []int16) {
	buffer := newJitterBuffer()
	for _, index := range indexes {
		buffer.writeFrame(createMarkedFrame(index))
	}
	for range jitterDelayFrames - 1 + readCount {
		marks = append(marks, buffer.readSamples()[0])
	}
	return marks[jitterDelayFrames-1:]
}

func TestJitterBuffer_ReordersFramesAndDropsDuplicates(t *testing.T) {
	assert.Equal(t, []int16{1, 2, 3, 0}, playFrames(4, 2, 1, 3, 2))
}

func TestJitterBuffer_KeepsTheTimeOfALostFrame(t *testing.T) {
	assert.Equal(t, []int16{1, 0, 3}, playFrames(3, 1, 3))
}

func TestJitterBuffer_FollowsAJumpOfTheSendersClock(t *testing.T) {
	assert.Equal(t, []int16{5000, 5001}, playFrames(2, 1, 5000, 5001))
	assert.Equal(t, []int16{1, 2}, playFrames(2, 5000, 1, 2))
}

func TestJitterBuffer_BoundsItsDelayAfterABurst(t *testing.T) {
	var indexes []int
	for index := range 100 {
		indexes = append(indexes, index+1)
	}

	assert.Equal(t, []int16{100 - maxBufferedTicks/frameTicks}, playFrames(1, indexes...))
}

func rewriteSequenceNumbers(output *slot, sequenceNumbers ...uint16) (rewritten []uint16) {
	for _, sequenceNumber := range sequenceNumbers {
		if header, isAccepted := output.rewriteHeader(sequenceNumber, 0, time.Now()); isAccepted {
			rewritten = append(rewritten, header.SequenceNumber)
		}
	}
	return rewritten
}

func TestSlot_KeepsGapsAndLatePacketsAcrossTheWrap(t *testing.T) {
	assert.Equal(t, []uint16{1, 4, 2}, rewriteSequenceNumbers(&slot{}, 65534, 1, 65535))
}

func TestSlot_ContinuesItsNumberingWithANewSource(t *testing.T) {
	output := &slot{}
	rewriteSequenceNumbers(output, 100, 101)

	output.setSource(&leg{})

	assert.Equal(t, []uint16{3, 4}, rewriteSequenceNumbers(output, 9000, 8999, 9001))
}

func TestPromoteSpeakers_KeepsAnActiveSpeakerAgainstOneOfSimilarLoudness(t *testing.T) {
	now := time.Now()
	members := createSpeakers(now, 30, 30, 30, 28)

	assert.False(t, promoteSpeakers(members, now))
}

func TestPromoteSpeakers_ReplacesTheQuietestSpeakerWithAMuchLouderOne(t *testing.T) {
	now := time.Now()
	members := createSpeakers(now, 30, 40, 30, 20)
	loudest := members[3]

	require.True(t, promoteSpeakers(members, now))

	assert.Same(t, loudest, members[1])
}

func createSpeakers(now time.Time, levels ...uint8) (members []*member) {
	for _, level := range levels {
		speaker := &member{}
		speaker.activity.observeLevel(level, now)
		members = append(members, speaker)
	}
	return members
}

func TestDigitFrame_GeneratesBothTonesOfTheKey(t *testing.T) {
	var samples []int16
	for index := range dtmfToneFrames {
		samples = append(samples, digitFrame{digit: '6', index: index}.generateSamples()...)
	}

	assert.ElementsMatch(t, []int{770, 1480}, audiotest.DetectFrequencies(new(audio.Upsampler).Upsample(samples)))
}

func TestDigitSender_PausesTwoSecondsForEachCommaOrSemicolon(t *testing.T) {
	var sender digitSender
	sender.enqueueDigits(",;1")
	idleFrameCount := 0

	for _, isPressed := sender.advanceFrame(); !isPressed; _, isPressed = sender.advanceFrame() {
		idleFrameCount++
	}

	assert.Equal(t, 200, idleFrameCount)
}

func TestRecording_PlacesAudioByTheServersClockWhenTimestampsJump(t *testing.T) {
	var buffer bytes.Buffer
	recording := &Recording{writer: &buffer}
	require.NoError(t, recording.writeFrame(createMarkedFrame(1), 0))
	require.NoError(t, recording.writeFrame(createMarkedFrame(30000), time.Second))

	clip, err := DecodeRecording(&buffer)

	require.NoError(t, err)
	assert.Equal(t, time.Second+frameDuration, clip.Duration())
}

func FuzzAudioReceiver(f *testing.F) {
	block := red.Block{PayloadType: opusPayloadType, Data: []byte{0x48, 1}}
	f.Add(red.AppendPayload(nil, []red.Block{block}, block), uint16(7))
	f.Fuzz(func(t *testing.T, payload []byte, sequenceNumber uint16) {
		publishedCounts := map[uint16]int{}
		buffer := newJitterBuffer()
		receiver := audioReceiver{publish: func(published frame) {
			publishedCounts[published.sequenceNumber]++
			buffer.writeFrame(published)
		}}
		packet := &rtp.Packet{Header: rtp.Header{PayloadType: redPayloadType, SequenceNumber: sequenceNumber}, Payload: payload}

		firstErr := receiver.handlePacket(packet)
		duplicateErr := receiver.handlePacket(packet)

		assert.Equal(t, firstErr, duplicateErr)
		for _, publishedCount := range publishedCounts {
			assert.Equal(t, 1, publishedCount)
		}
		for range 2 * jitterDelayFrames {
			assert.Len(t, buffer.readSamples(), narrowbandFrameSamples)
		}
	})
}

func FuzzDecodeRecording(f *testing.F) {
	f.Add([]byte{encodingOpus, 0, 0, 3, 192, 0, 2, 0x48, 1, encodingNarrowbandPCM, 0, 0, 3, 192, 0, 2, 1, 1})
	f.Fuzz(func(t *testing.T, data []byte) {
		if clip, err := DecodeRecording(bytes.NewReader(data)); err == nil {
			assert.LessOrEqual(t, clip.Duration(), maxRecordingDuration+time.Minute)
		}
	})
}

func FuzzDigitReceiver(f *testing.F) {
	f.Add(digitFrame{digit: '#'}.encodeEvent())
	f.Fuzz(func(t *testing.T, payload []byte) {
		if digit, isNew := new(digitReceiver).decodeEvent(0, payload); isNew {
			assert.Regexp(t, `^[0-9*#A-D]$`, digit)
		}
	})
}
