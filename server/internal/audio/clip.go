// Package audio holds PCM clips and the sounds that the server plays: tones, hold music and spoken prompts.
package audio

import (
	"math"
	"time"
)

// Sample rates in Hz. A Clip is wideband; G.711 is narrowband.
const (
	WidebandRate   = 16000
	NarrowbandRate = 8000
)

// Clip is mono PCM at WidebandRate.
type Clip []int16

// Duration returns the playing time of the clip.
func (c Clip) Duration() time.Duration {
	return time.Duration(len(c)) * time.Second / WidebandRate
}

// CountSamples returns the length of a clip that lasts duration.
func CountSamples(duration time.Duration) int {
	return int(duration * WidebandRate / time.Second)
}

// GenerateSilence returns a silent clip.
func GenerateSilence(duration time.Duration) Clip {
	return make(Clip, CountSamples(duration))
}

// MeasureRMS returns the root mean square amplitude of samples.
func MeasureRMS(samples []int16) float64 {
	if len(samples) == 0 {
		return 0
	}
	var sum float64
	for _, sample := range samples {
		sum += float64(sample) * float64(sample)
	}
	return math.Sqrt(sum / float64(len(samples)))
}

// MixInto adds samples to mix, clipping at full scale. mix must be at least as long as samples.
func MixInto(mix, samples []int16) {
	for index, sample := range samples {
		mix[index] = clampSample(float64(mix[index]) + float64(sample))
	}
}

func clampSample(value float64) int16 {
	return int16(max(math.MinInt16, min(math.MaxInt16, value)))
}
