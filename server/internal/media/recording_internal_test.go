package media

import (
	"bytes"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRecording_PlacesAudioByTheServersClockWhenTimestampsJump(t *testing.T) {
	var buffer bytes.Buffer
	recording := &Recording{writer: &buffer}
	require.NoError(t, recording.writeFrame(createMarkedFrame(1), 0))
	require.NoError(t, recording.writeFrame(createMarkedFrame(30000), time.Second))

	clip, err := DecodeRecording(&buffer)

	require.NoError(t, err)
	assert.Equal(t, time.Second+frameDuration, clip.Duration())
}

func FuzzDecodeRecording(f *testing.F) {
	f.Add([]byte{encodingOpus, 0, 0, 3, 192, 0, 2, 0x48, 1, encodingNarrowbandPCM, 0, 0, 3, 192, 0, 2, 1, 1})
	f.Fuzz(func(t *testing.T, data []byte) {
		if clip, err := DecodeRecording(bytes.NewReader(data)); err == nil {
			assert.LessOrEqual(t, clip.Duration(), maxRecordingDuration+time.Minute)
		}
	})
}
