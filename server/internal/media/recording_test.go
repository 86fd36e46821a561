package media_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/audio/audiotest"
	"ringwell/internal/media"
)

func TestStartRecording_CapturesOnlyWhatTheLegSays(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	var buffer bytes.Buffer

	recording := call.engine.StartRecording(call.caller.ID, &buffer)
	call.callee.WaitForMorePackets(t, 40)
	require.NoError(t, recording.Stop())

	clip, err := media.DecodeRecording(&buffer)
	require.NoError(t, err)
	assert.Equal(t, []int{callerHz}, audiotest.DetectFrequencies(clip))
}

func TestStartRecording_CapturesNothingWhileMuted(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	call.engine.ConfigureLeg(call.caller.ID, media.LegState{BridgeID: call.bridgeID, IsMuted: true})
	var buffer bytes.Buffer

	recording := call.engine.StartRecording(call.caller.ID, &buffer)
	call.caller.WaitForMorePackets(t, 20)
	require.NoError(t, recording.Stop())

	assert.Zero(t, buffer.Len())
}
