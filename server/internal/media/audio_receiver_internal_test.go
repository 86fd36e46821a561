package media

import (
	"testing"

	"github.com/pion/rtp"
	"github.com/stretchr/testify/assert"

	"ringwell/internal/red"
)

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
