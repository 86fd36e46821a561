package media

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func rewriteSequenceNumbers(output *slot, sequenceNumbers ...uint16) (rewritten []uint16) {
	for _, sequenceNumber := range sequenceNumbers {
		if header, isAccepted := output.rewriteHeader(sequenceNumber, 0, time.Now()); isAccepted {
			rewritten = append(rewritten, header.SequenceNumber)
		}
	}
	return rewritten
}

func TestSlot_KeepsGapsAndLatePacketsAcrossTheWrap(t *testing.T) {
	assert.Equal(t, []uint16{1, 4, 2}, rewriteSequenceNumbers(&slot{}, 65534, 1, 65535))
}

func TestSlot_ContinuesItsNumberingWithANewSource(t *testing.T) {
	output := &slot{}
	rewriteSequenceNumbers(output, 100, 101)

	output.setSource(&leg{})

	assert.Equal(t, []uint16{3, 4}, rewriteSequenceNumbers(output, 9000, 8999, 9001))
}
