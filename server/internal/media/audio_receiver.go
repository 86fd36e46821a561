package media

import (
	"slices"

	"github.com/pion/rtp"

	"ringwell/internal/red"
)

const (
	duplicateWindowPackets = 64
	audioLevelMask         = 0x7f
)

// audioReceiver turns a phone's packets into Opus frames. It unwraps RED, which recovers lost frames,
// and passes each frame on once.
type audioReceiver struct {
	levelExtensionID uint8
	publish          func(frame)

	blocks               []red.Block
	newestSequenceNumber uint16
	// seenMask has bit n set when the frame n before newestSequenceNumber was published.
	seenMask uint64
}

func (r *audioReceiver) handlePacket(packet *rtp.Packet) error {
	r.blocks = append(r.blocks[:0], red.Block{PayloadType: packet.PayloadType, Data: packet.Payload})
	if packet.PayloadType == redPayloadType {
		blocks, err := red.AppendBlocks(r.blocks[:0], packet.Payload)
		if err != nil {
			return err
		}
		r.blocks = blocks
	}
	level := r.readLevel(packet)
	for index, block := range r.blocks {
		sequenceNumber := packet.SequenceNumber - uint16(len(r.blocks)-1-index)
		if block.PayloadType == opusPayloadType && len(block.Data) > 0 && r.markSeen(sequenceNumber) {
			r.publish(frame{
				sequenceNumber: sequenceNumber,
				timestamp:      packet.Timestamp - block.TimestampOffset,
				level:          level,
				opus:           slices.Clone(block.Data),
			})
		}
	}
	return nil
}

// readLevel treats a packet without the RFC 6464 extension as quiet speech, so that its sender can gain a slot.
func (r *audioReceiver) readLevel(packet *rtp.Packet) uint8 {
	if extension := packet.GetExtension(r.levelExtensionID); len(extension) > 0 {
		return extension[0] & audioLevelMask
	}
	return speechLevel
}

func (r *audioReceiver) markSeen(sequenceNumber uint16) (isNew bool) {
	advance := int(int16(sequenceNumber - r.newestSequenceNumber))
	if r.seenMask == 0 || advance > 0 {
		r.newestSequenceNumber, r.seenMask = sequenceNumber, r.seenMask<<max(0, advance)|1
		return true
	}
	if -advance >= duplicateWindowPackets || r.seenMask&(1<<-advance) != 0 {
		return false
	}
	r.seenMask |= 1 << -advance
	return true
}
