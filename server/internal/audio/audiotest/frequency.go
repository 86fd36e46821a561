// Package audiotest finds tones in audio, so that tests can tell who hears whom.
package audiotest

import (
	"cmp"
	"math"
	"slices"

	"ringwell/internal/audio"
)

const (
	minFrequencyHz  = 180
	maxFrequencyHz  = 3400
	frequencyStepHz = 10
	windowSamples   = audio.WidebandRate / 10
	// A peak counts when it reaches minAmplitude and minPeakRatio of the strongest peak.
	minAmplitude = 250
	minPeakRatio = 0.15
)

// DetectFrequencies returns the tones in clip, in Hz rounded to 10, strongest first.
func DetectFrequencies(clip audio.Clip) []int {
	amplitudes := measureSpectrum(clip)
	threshold := max(minAmplitude, minPeakRatio*slices.Max(amplitudes))
	var peakBins []int
	for bin := 1; bin < len(amplitudes)-1; bin++ {
		if amplitudes[bin] >= threshold && amplitudes[bin] > amplitudes[bin-1] && amplitudes[bin] >= amplitudes[bin+1] {
			peakBins = append(peakBins, bin)
		}
	}
	slices.SortFunc(peakBins, func(a, b int) int { return cmp.Compare(amplitudes[b], amplitudes[a]) })
	frequenciesHz := make([]int, len(peakBins))
	for index, bin := range peakBins {
		frequenciesHz[index] = getBinFrequency(bin)
	}
	return frequenciesHz
}

func getBinFrequency(bin int) int {
	return minFrequencyHz + bin*frequencyStepHz
}

// measureSpectrum returns the amplitude of each bin, averaged over the complete windows of clip.
func measureSpectrum(clip audio.Clip) []float64 {
	amplitudes := make([]float64, (maxFrequencyHz-minFrequencyHz)/frequencyStepHz+1)
	windowCount := len(clip) / windowSamples
	for windowIndex := range windowCount {
		window := applyHannWindow(clip[windowIndex*windowSamples:][:windowSamples])
		for bin := range amplitudes {
			amplitudes[bin] += measureAmplitude(window, getBinFrequency(bin)) / float64(windowCount)
		}
	}
	return amplitudes
}

// applyHannWindow scales the window to unit gain.
func applyHannWindow(samples []int16) []float64 {
	window := make([]float64, len(samples))
	for index, sample := range samples {
		window[index] = float64(sample) * (1 - math.Cos(2*math.Pi*float64(index)/float64(len(samples))))
	}
	return window
}

// measureAmplitude implements the Goertzel algorithm.
func measureAmplitude(window []float64, frequencyHz int) float64 {
	coefficient := 2 * math.Cos(2*math.Pi*float64(frequencyHz)/audio.WidebandRate)
	var current, previous float64
	for _, sample := range window {
		current, previous = sample+coefficient*current-previous, current
	}
	power := current*current + previous*previous - coefficient*current*previous
	return 2 * math.Sqrt(max(0, power)) / float64(len(window))
}
