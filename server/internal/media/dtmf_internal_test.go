package media

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringwell/internal/audio"
	"ringwell/internal/audio/audiotest"
)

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

func FuzzDigitReceiver(f *testing.F) {
	f.Add(digitFrame{digit: '#'}.encodeEvent())
	f.Fuzz(func(t *testing.T, payload []byte) {
		if digit, isNew := new(digitReceiver).decodeEvent(0, payload); isNew {
			assert.Regexp(t, `^[0-9*#A-D]$`, digit)
		}
	})
}
