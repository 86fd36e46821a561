package red_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/red"
)

var (
	redundantBlock = red.Block{PayloadType: 111, TimestampOffset: 960, Data: []byte{1, 2}}
	primaryBlock   = red.Block{PayloadType: 111, Data: []byte{3}}
	// encodedPayload follows RFC 2198 section 3: F=1, type 111, offset 960, length 2; F=0, type 111; the data.
	encodedPayload = []byte{0xef, 0x0f, 0x00, 0x02, 0x6f, 1, 2, 3}
)

func TestAppendPayload_WritesTheRFCLayout(t *testing.T) {
	assert.Equal(t, encodedPayload, red.AppendPayload(nil, []red.Block{redundantBlock}, primaryBlock))
}

func TestAppendBlocks_ReadsTheRFCLayout(t *testing.T) {
	blocks, err := red.AppendBlocks(nil, encodedPayload)

	require.NoError(t, err)
	assert.Equal(t, []red.Block{redundantBlock, primaryBlock}, blocks)
}

func TestAppendBlocks_RefusesATruncatedPayload(t *testing.T) {
	for size := range len(encodedPayload) - len(primaryBlock.Data) {
		_, err := red.AppendBlocks(nil, encodedPayload[:size])

		require.ErrorIs(t, err, red.ErrTruncated, "size %d", size)
	}
}

func FuzzAppendBlocks(f *testing.F) {
	f.Add(encodedPayload)
	f.Fuzz(func(t *testing.T, payload []byte) {
		if blocks, err := red.AppendBlocks(nil, payload); err == nil {
			assert.Equal(t, payload, red.AppendPayload(nil, blocks[:len(blocks)-1], blocks[len(blocks)-1]))
		}
	})
}
