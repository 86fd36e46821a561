package media_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/media/mediatest"
	"ringwell/internal/red"
)

func TestBridge_RepeatsTheTwoPreviousFramesInEachPacket(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	packets := call.callee.WaitForRecentPackets(t)

	blocks, err := red.AppendBlocks(nil, packets[len(packets)-1].Payload)
	require.NoError(t, err)
	require.Len(t, blocks, 3)
	assert.Equal(t, []uint32{1920, 960, 0}, []uint32{blocks[0].TimestampOffset, blocks[1].TimestampOffset, blocks[2].TimestampOffset})
}

func TestBridge_RecoversFramesLostOnTheSendersLink(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	call.caller.DropEveryNthPacket(3)

	call.callee.WaitForMorePackets(t, 30)
	packets := call.callee.WaitForRecentPackets(t)
	assert.EqualValues(t, len(packets)-1, packets[len(packets)-1].SequenceNumber-packets[0].SequenceNumber)
}

func TestBridge_RelaysTheListenersLossToTheSender(t *testing.T) {
	t.Parallel()
	const fractionLost = 51
	call := startCall(t)

	require.NoError(t, call.callee.ReportAudioLoss(fractionLost))

	require.Eventually(t, func() bool { return call.caller.GetReportedLoss() == fractionLost }, mediatest.Timeout, mediatest.PollInterval)
}
