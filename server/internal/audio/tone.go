package audio

import (
	"math"
	"slices"
	"time"
)

// toneAmplitude is the peak of each sine component, about -18 dBFS.
const toneAmplitude = 4000

// GenerateTone returns the sum of sine waves at frequenciesHz.
func GenerateTone(duration time.Duration, frequenciesHz ...float64) Clip {
	clip := GenerateSilence(duration)
	for index := range clip {
		var sum float64
		for _, frequencyHz := range frequenciesHz {
			sum += sampleSine(frequencyHz, index)
		}
		clip[index] = clampSample(sum * toneAmplitude)
	}
	return clip
}

// GenerateBeep returns the signal that precedes a recording.
func GenerateBeep() Clip {
	return GenerateTone(400*time.Millisecond, 1000)
}

// GenerateRingback returns one cycle of the North American ringback cadence.
func GenerateRingback() Clip {
	return slices.Concat(GenerateTone(2*time.Second, 440, 480), GenerateSilence(4*time.Second))
}

func sampleSine(frequencyHz float64, sampleIndex int) float64 {
	return math.Sin(2 * math.Pi * frequencyHz * float64(sampleIndex) / WidebandRate)
}
