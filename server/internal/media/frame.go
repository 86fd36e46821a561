package media

import (
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/pion/opus"

	"ringwell/internal/audio"
)

const (
	// audioClockRate is the RTP clock of Opus. Every frame's timestamp uses it, whatever its source.
	audioClockRate = 48000

	frameDuration          = 20 * time.Millisecond
	frameTicks             = audioClockRate / 50
	widebandFrameSamples   = audio.WidebandRate / 50
	narrowbandFrameSamples = audio.NarrowbandRate / 50
	ticksPerNarrowband     = audioClockRate / audio.NarrowbandRate
	ticksPerWideband       = audioClockRate / audio.WidebandRate

	maxOpusPacketSize    = 1275
	maxOpusPacketSamples = 6 * widebandFrameSamples

	// silentLevel is the lowest audio level of RFC 6464, in -dBov.
	silentLevel = 127
)

// frame is one packet of audio from one source. It holds Opus, narrowband PCM or both, and is immutable.
type frame struct {
	sequenceNumber uint16
	timestamp      uint32
	level          uint8
	opus           []byte
	narrowband     []int16
}

// convertToTicks returns duration in units of clockRate.
func convertToTicks(duration time.Duration, clockRate int64) int64 {
	return duration.Milliseconds() * clockRate / 1000
}

// measureLevel returns the RFC 6464 audio level of samples.
func measureLevel(samples []int16) uint8 {
	return uint8(min(silentLevel, max(0, -20*math.Log10(audio.MeasureRMS(samples)/math.MaxInt16))))
}

// opusEncoder encodes the 20 ms frames of one stream. It allocates the codec on first use.
type opusEncoder struct {
	codec *opus.Encoder
}

func (e *opusEncoder) encode(samples []int16, bandwidth opus.Bandwidth) ([]byte, error) {
	if e.codec == nil {
		codec, err := opus.NewEncoder()
		if err != nil {
			return nil, fmt.Errorf("create Opus encoder: %w", err)
		}
		e.codec = codec
	}
	var packet [maxOpusPacketSize]byte
	size, err := e.codec.EncodeSILK(samples, bandwidth, packet[:])
	if err != nil {
		return nil, fmt.Errorf("encode %d samples as Opus: %w", len(samples), err)
	}
	return slices.Clone(packet[:size]), nil
}

// opusDecoder decodes the packets of one stream. It allocates the codec on first use.
// Loss and corruption are expected from a network, so both yield audio and neither is an error.
type opusDecoder struct {
	sampleRate int
	codec      *opus.Decoder
	output     []int16
}

// decode returns the samples of packet, valid until the next call. A corrupt packet is concealed.
func (d *opusDecoder) decode(packet []byte) []int16 {
	if d.codec == nil {
		codec, err := opus.NewDecoderWithOutput(d.sampleRate, 1)
		if err != nil {
			panic(fmt.Errorf("create Opus decoder at the constant rate %d: %w", d.sampleRate, err))
		}
		d.codec, d.output = &codec, make([]int16, maxOpusPacketSamples)
	}
	sampleCount, err := d.codec.DecodeToInt16(packet, d.output)
	if err != nil {
		return d.conceal(nil)
	}
	return d.output[:sampleCount]
}

// conceal returns 20 ms in place of a lost packet, from the FEC data of nextPacket unless that is nil.
func (d *opusDecoder) conceal(nextPacket []byte) []int16 {
	samples := make([]int16, d.sampleRate/50)
	if d.codec == nil {
		return samples
	}
	if nextPacket != nil && d.codec.DecodeFEC(nextPacket, samples) == nil {
		return samples
	}
	if d.codec.DecodePLC(samples) != nil {
		clear(samples)
	}
	return samples
}
