// Package red reads and writes RTP payloads for redundant audio data (RFC 2198).
package red

import (
	"encoding/binary"
	"errors"
)

// MimeType names the payload format in SDP.
const MimeType = "audio/red"

// The widths of the header fields limit a redundant block.
const (
	MaxTimestampOffset = 1<<14 - 1
	MaxBlockSize       = 1<<10 - 1
)

const (
	redundantHeaderSize = 4
	followsFlag         = 0x80
	payloadTypeMask     = 0x7f
	blockSizeBits       = 10
)

// ErrTruncated reports a payload that is shorter than its headers declare.
var ErrTruncated = errors.New("red: payload is shorter than its block headers declare")

// Block is one encoded frame.
type Block struct {
	PayloadType uint8
	// TimestampOffset is the age of the frame relative to the RTP timestamp. It is zero for the primary block.
	TimestampOffset uint32
	Data            []byte
}

// AppendBlocks appends the blocks of payload to blocks, oldest first and the primary last. Their data aliases payload.
func AppendBlocks(blocks []Block, payload []byte) ([]Block, error) {
	headersSize := 0
	for headersSize < len(payload) && payload[headersSize]&followsFlag != 0 {
		headersSize += redundantHeaderSize
	}
	if headersSize >= len(payload) {
		return nil, ErrTruncated
	}
	data := payload[headersSize+1:]
	for offset := 0; offset < headersSize; offset += redundantHeaderSize {
		header := binary.BigEndian.Uint32(payload[offset:])
		blockSize := int(header & MaxBlockSize)
		if blockSize > len(data) {
			return nil, ErrTruncated
		}
		blocks = append(blocks, Block{
			PayloadType:     payload[offset] & payloadTypeMask,
			TimestampOffset: header >> blockSizeBits & MaxTimestampOffset,
			Data:            data[:blockSize],
		})
		data = data[blockSize:]
	}
	return append(blocks, Block{PayloadType: payload[headersSize], Data: data}), nil
}

// AppendPayload appends the encoding of redundant, oldest first, and primary to payload.
// Each redundant block must respect MaxTimestampOffset and MaxBlockSize.
func AppendPayload(payload []byte, redundant []Block, primary Block) []byte {
	for _, block := range redundant {
		header := uint32(followsFlag|block.PayloadType)<<24 | block.TimestampOffset<<blockSizeBits | uint32(len(block.Data))
		payload = binary.BigEndian.AppendUint32(payload, header)
	}
	payload = append(payload, primary.PayloadType)
	for _, block := range redundant {
		payload = append(payload, block.Data...)
	}
	return append(payload, primary.Data...)
}
