package audio_test

import (
	"math"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/audio"
	"ringwell/internal/audio/audiotest"
)

func TestDecodeWAV_ReadsWhatEncodeWAVWrote(t *testing.T) {
	clip := audio.Clip{0, math.MaxInt16, math.MinInt16, -1}

	decoded, err := audio.DecodeWAV(clip.EncodeWAV())

	require.NoError(t, err)
	assert.Equal(t, clip, decoded)
}

func TestDecodeWAV_RefusesATruncatedFile(t *testing.T) {
	file := audio.GenerateBeep().EncodeWAV()

	_, err := audio.DecodeWAV(file[:len(file)-2])

	require.ErrorIs(t, err, audio.ErrUnsupportedWAV)
}

func TestLoadPrompt_HasAudioForEveryPrompt(t *testing.T) {
	for _, prompt := range []audio.Prompt{
		audio.PromptVoicemailGreeting, audio.PromptRecordGreeting, audio.PromptTranscriptionNotice,
		audio.PromptPressOneToAccept, audio.PromptGoodbye, audio.PromptEnterVerificationCode,
	} {
		assert.Greater(t, audio.MeasureRMS(audio.LoadPrompt(prompt)), 500.0, prompt)
	}
}

func TestDownsample_KeepsSpeechAndRemovesWhatWouldAlias(t *testing.T) {
	narrowband := new(audio.Downsampler).Downsample(audio.GenerateTone(time.Second, 1000, 6500))

	assert.Equal(t, []int{1000}, audiotest.DetectFrequencies(new(audio.Upsampler).Upsample(narrowband)))
}

func TestDownsample_GivesTheSameResultFrameByFrame(t *testing.T) {
	clip := audio.GenerateBeep()
	var downsampler audio.Downsampler
	var joined []int16

	for frame := range slices.Chunk(clip, 320) {
		joined = append(joined, downsampler.Downsample(frame)...)
	}

	assert.Equal(t, new(audio.Downsampler).Downsample(clip), joined)
}

func TestMixInto_ClipsAtFullScale(t *testing.T) {
	mix := []int16{30000, -30000}

	audio.MixInto(mix, []int16{30000, -30000})

	assert.Equal(t, []int16{math.MaxInt16, math.MinInt16}, mix)
}

func TestGenerateHoldMusic_IsNeverSilent(t *testing.T) {
	for window := range slices.Chunk(audio.GenerateHoldMusic(), audio.CountSamples(100*time.Millisecond)) {
		require.Greater(t, audio.MeasureRMS(window), 500.0)
	}
}

func FuzzDecodeWAV(f *testing.F) {
	f.Add(audio.Clip{1, 2}.EncodeWAV())
	f.Fuzz(func(t *testing.T, file []byte) {
		if clip, err := audio.DecodeWAV(file); err == nil {
			assert.Equal(t, file, clip.EncodeWAV())
		}
	})
}
