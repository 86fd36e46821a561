package media

import (
	"bytes"
	"fmt"
	"net/netip"

	"github.com/pion/srtp/v3"
	"github.com/zaf/g711"
)

// G711Codec is a G.711 variant, identified by its static RTP payload type.
type G711Codec uint8

// The codecs of an RTP leg.
const (
	CodecPCMU G711Codec = 0
	CodecPCMA G711Codec = 8
)

const (
	srtpKeySize = 16
	// SRTPKeyingSize is the length of a master key followed by its salt.
	SRTPKeyingSize          = 30
	srtpReplayWindowPackets = 64
)

// RTPParameters are the outcome of an SDP exchange with the carrier.
type RTPParameters struct {
	// RemoteAddress is where RTP is sent, and the only source from which it is accepted.
	RemoteAddress netip.AddrPort
	Codec         G711Codec
	// DTMFPayloadType is zero when the carrier does not support RFC 4733.
	DTMFPayloadType uint8
	// IsRemoteOnHold stops sending while the carrier declares that it does not receive.
	IsRemoteOnHold bool
	// LocalKeying and RemoteKeying are zero for plain RTP.
	LocalKeying  SRTPKeying
	RemoteKeying SRTPKeying
}

// SRTPKeying protects one direction.
type SRTPKeying struct {
	Profile    srtp.ProtectionProfile
	KeyAndSalt []byte
}

// Equal reports whether both select the same profile and key.
func (k SRTPKeying) Equal(other SRTPKeying) bool {
	return k.Profile == other.Profile && bytes.Equal(k.KeyAndSalt, other.KeyAndSalt)
}

// createContext returns nil for plain RTP.
func (k SRTPKeying) createContext() (*srtp.Context, error) {
	if k.KeyAndSalt == nil {
		return nil, nil
	}
	if len(k.KeyAndSalt) != SRTPKeyingSize {
		return nil, fmt.Errorf("SRTP key and salt have %d bytes, expected %d", len(k.KeyAndSalt), SRTPKeyingSize)
	}
	context, err := srtp.CreateContext(
		k.KeyAndSalt[:srtpKeySize], k.KeyAndSalt[srtpKeySize:], k.Profile, srtp.SRTPReplayProtection(srtpReplayWindowPackets))
	if err != nil {
		return nil, fmt.Errorf("create SRTP context: %w", err)
	}
	return context, nil
}

func (c G711Codec) encode(samples []int16) []byte {
	encodeSample := g711.EncodeUlawFrame
	if c == CodecPCMA {
		encodeSample = g711.EncodeAlawFrame
	}
	payload := make([]byte, len(samples))
	for index, sample := range samples {
		payload[index] = encodeSample(sample)
	}
	return payload
}

func (c G711Codec) decode(payload []byte) []int16 {
	decodeSample := g711.DecodeUlawFrame
	if c == CodecPCMA {
		decodeSample = g711.DecodeAlawFrame
	}
	samples := make([]int16, len(payload))
	for index, value := range payload {
		samples[index] = decodeSample(value)
	}
	return samples
}
