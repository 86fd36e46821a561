package mediatest

import (
	"maps"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/pion/opus"
	"github.com/pion/rtp"
	"github.com/stretchr/testify/require"

	"ringwell/internal/audio"
	"ringwell/internal/audio/audiotest"
	"ringwell/internal/red"
)

const (
	// detectionFrameCount frames of each slot are analyzed.
	detectionFrameCount = 15
	// slotIdleTimeout is the time without packets after which a slot counts as silent.
	slotIdleTimeout = time.Second
)

// Speaker keeps the newest packets of each audio slot.
type Speaker struct {
	mutex       sync.Mutex
	slots       map[uint32]*receivedSlot
	packetCount int
}

type receivedSlot struct {
	packets    []*rtp.Packet
	receivedAt time.Time
}

func newSpeaker() *Speaker {
	return &Speaker{slots: make(map[uint32]*receivedSlot)}
}

// CountAudioPackets returns the number of audio packets received so far.
func (s *Speaker) CountAudioPackets() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.packetCount
}

// WaitForRecentPackets returns the newest packets of a slot that is not silent.
func (s *Speaker) WaitForRecentPackets(t testing.TB) []*rtp.Packet {
	t.Helper()
	var packetsBySlot [][]*rtp.Packet
	require.Eventually(t, func() bool {
		packetsBySlot = s.listRecentPackets()
		return len(packetsBySlot) > 0
	}, Timeout, PollInterval)
	return packetsBySlot[0]
}

// WaitForMorePackets waits until packetCount further audio packets have arrived.
func (s *Speaker) WaitForMorePackets(t testing.TB, packetCount int) {
	t.Helper()
	expectedCount := s.CountAudioPackets() + packetCount
	require.Eventually(t, func() bool { return s.CountAudioPackets() >= expectedCount }, Timeout, PollInterval)
}

// listRecentPackets returns the newest packets of each slot that is not silent.
func (s *Speaker) listRecentPackets() [][]*rtp.Packet {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var packetsBySlot [][]*rtp.Packet
	for _, slot := range s.slots {
		if len(slot.packets) == detectionFrameCount && time.Since(slot.receivedAt) < slotIdleTimeout {
			packetsBySlot = append(packetsBySlot, slices.Clone(slot.packets))
		}
	}
	return packetsBySlot
}

// DetectFrequencies returns the tones that the phone hears now, in Hz and in ascending order.
func (s *Speaker) DetectFrequencies() []int {
	var frequenciesHz []int
	for _, packets := range s.listRecentPackets() {
		frequenciesHz = append(frequenciesHz, audiotest.DetectFrequencies(decodePackets(packets))...)
	}
	slices.Sort(frequenciesHz)
	return frequenciesHz
}

func (s *Speaker) listSSRCs() []uint32 {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Collect(maps.Keys(s.slots))
}

func (s *Speaker) receiveAudio(packet *rtp.Packet) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.packetCount++
	if s.slots[packet.SSRC] == nil {
		s.slots[packet.SSRC] = &receivedSlot{}
	}
	slot := s.slots[packet.SSRC]
	slot.packets = append(slot.packets[max(0, len(slot.packets)+1-detectionFrameCount):], packet)
	slot.receivedAt = time.Now()
}

// decodePackets returns nothing if a packet is not valid Opus.
func decodePackets(packets []*rtp.Packet) audio.Clip {
	decoder, err := opus.NewDecoderWithOutput(audio.WidebandRate, 1)
	if err != nil {
		return nil
	}
	var clip audio.Clip
	samples := make([]int16, frameSamples)
	for _, packet := range packets {
		sampleCount, err := decoder.DecodeToInt16(getPrimaryFrame(packet), samples)
		if err != nil {
			return nil
		}
		clip = append(clip, samples[:sampleCount]...)
	}
	return clip
}

func getPrimaryFrame(packet *rtp.Packet) []byte {
	if packet.PayloadType != redPayloadType {
		return packet.Payload
	}
	blocks, err := red.AppendBlocks(nil, packet.Payload)
	if err != nil {
		return nil
	}
	return blocks[len(blocks)-1].Data
}
