package audio

// halfBandFilter is a low-pass FIR filter that cuts off at a quarter of the sample rate.
var halfBandFilter = [...]float64{3, 0, -25, 0, 150, 256, 150, 0, -25, 0, 3}

const halfBandFilterGain = 512

// Downsampler converts consecutive wideband frames of one stream to narrowband.
type Downsampler struct {
	history [len(halfBandFilter) - 1]int16
}

// Downsample returns wideband, whose length must be even, at NarrowbandRate.
func (d *Downsampler) Downsample(wideband []int16) []int16 {
	input := append(d.history[:], wideband...)
	narrowband := make([]int16, len(wideband)/2)
	for index := range narrowband {
		var sum float64
		for tap, coefficient := range halfBandFilter {
			sum += coefficient * float64(input[2*index+tap])
		}
		narrowband[index] = clampSample(sum / halfBandFilterGain)
	}
	copy(d.history[:], input[len(wideband):])
	return narrowband
}

// Upsampler converts consecutive narrowband frames of one stream to wideband.
//
// It interpolates linearly and does not filter: the spectral image that remains above 4 kHz lowers
// the word error rate of recognizers that were trained on wideband speech.
type Upsampler struct {
	previous int16
}

// Upsample returns narrowband at WidebandRate.
func (u *Upsampler) Upsample(narrowband []int16) []int16 {
	wideband := make([]int16, 0, 2*len(narrowband))
	for _, sample := range narrowband {
		wideband = append(wideband, u.previous/2+sample/2, sample)
		u.previous = sample
	}
	return wideband
}
