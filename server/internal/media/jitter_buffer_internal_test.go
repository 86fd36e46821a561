package media

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

// createMarkedFrame returns frame number index of a stream, with every sample equal to index.
func createMarkedFrame(index int) frame {
	return frame{timestamp: uint32(index * frameTicks), narrowband: slices.Repeat([]int16{int16(index)}, narrowbandFrameSamples)}
}

// playFrames writes the marked frames in the given order, and returns the marks of what is then played.
func playFrames(readCount int, indexes ...int) (marks []int16) {
	buffer := newJitterBuffer()
	for _, index := range indexes {
		buffer.writeFrame(createMarkedFrame(index))
	}
	for range jitterDelayFrames - 1 + readCount {
		marks = append(marks, buffer.readSamples()[0])
	}
	return marks[jitterDelayFrames-1:]
}

func TestJitterBuffer_ReordersFrames(t *testing.T) {
	assert.Equal(t, []int16{1, 2, 3, 0}, playFrames(4, 2, 1, 3))
}

func TestJitterBuffer_DropsADuplicate(t *testing.T) {
	assert.Equal(t, []int16{1, 2, 3, 0}, playFrames(4, 1, 2, 3, 2))
}

func TestJitterBuffer_KeepsTheTimeOfALostFrame(t *testing.T) {
	assert.Equal(t, []int16{1, 0, 3}, playFrames(3, 1, 3))
}

func TestJitterBuffer_FollowsAForwardJumpOfTheSendersClock(t *testing.T) {
	assert.Equal(t, []int16{5000, 5001}, playFrames(2, 1, 5000, 5001))
}

func TestJitterBuffer_FollowsABackwardJumpOfTheSendersClock(t *testing.T) {
	assert.Equal(t, []int16{1, 2}, playFrames(2, 5000, 1, 2))
}

func TestJitterBuffer_BoundsItsDelayAfterABurst(t *testing.T) {
	var indexes []int
	for index := range 100 {
		indexes = append(indexes, index+1)
	}

	assert.Equal(t, []int16{100 - maxBufferedTicks/frameTicks}, playFrames(1, indexes...))
}
