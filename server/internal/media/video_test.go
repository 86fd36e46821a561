package media_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/media"
	"ringwell/internal/media/mediatest"
)

func (c testCall) startVideo(leg mediatest.Leg, label string) {
	leg.StartCamera(label)
	c.engine.ConfigureLeg(leg.ID, media.LegState{BridgeID: c.bridgeID, IsSendingVideo: true})
}

func waitForVideoFrame(t *testing.T, viewer mediatest.Leg, slotIndex int, expected mediatest.VideoFrame) {
	t.Helper()
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.Contains(collect, viewer.ListVideoFrames(slotIndex), expected)
	}, mediatest.Timeout, mediatest.PollInterval)
}

func TestVideo_StartsMidCallWithAKeyframe(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	call.startVideo(call.caller, "caller")

	waitForVideoFrame(t, call.callee, 0, mediatest.VideoFrame{Label: "caller"})
	assert.True(t, call.callee.ListVideoFrames(0)[0].IsKeyframe)
}

func TestVideo_GivesEachSenderTheSlotThatTheEventNames(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	call.startVideo(call.caller, "caller")
	call.startVideo(call.callee, "callee")

	third := call.addPhone(thirdHz)

	call.engine.Events.WaitFor(t, media.VideoSlotsChanged{LegID: third.ID, SourceLegIDs: [4]uuid.UUID{call.caller.ID, call.callee.ID}})
	waitForVideoFrame(t, third, 0, mediatest.VideoFrame{Label: "caller"})
	waitForVideoFrame(t, third, 1, mediatest.VideoFrame{Label: "callee"})
}

func TestVideo_EmptiesTheSlotOfASenderWhoStops(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	call.startVideo(call.caller, "caller")

	call.engine.ConfigureLeg(call.caller.ID, media.LegState{BridgeID: call.bridgeID})

	call.engine.Events.WaitFor(t, media.VideoSlotsChanged{LegID: call.callee.ID})
}

func TestVideo_PausesForAPhoneThatLosesAudio(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	call.startVideo(call.caller, "caller")
	waitForVideoFrame(t, call.callee, 0, mediatest.VideoFrame{Label: "caller"})

	require.NoError(t, call.callee.ReportAudioLoss(51))

	call.engine.Events.WaitFor(t, media.VideoSlotsChanged{LegID: call.callee.ID})
}
