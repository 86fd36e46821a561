package media_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/audio"
	"ringwell/internal/media"
	"ringwell/internal/media/mediatest"
)

func TestConfigureLeg_PlaysRingback(t *testing.T) {
	t.Parallel()
	engine := mediatest.StartEngine(t)
	leg := engine.ConnectPhone(mediatest.PhoneOptions{})

	engine.ConfigureLeg(leg.ID, media.LegState{Tone: media.ToneRingback})

	mediatest.WaitForFrequencies(t, leg, 440, 480)
}

func TestConfigureLeg_ReplacesTheOtherPartyWithHoldMusic(t *testing.T) {
	t.Parallel()
	const highestNoteHz = 700
	call := startCall(t)

	call.engine.ConfigureLeg(call.callee.ID, media.LegState{Tone: media.ToneHoldMusic})

	require.Eventually(t, func() bool {
		frequenciesHz := call.callee.DetectFrequencies()
		return len(frequenciesHz) > 0 && slices.Max(frequenciesHz) <= highestNoteHz
	}, mediatest.Timeout, mediatest.PollInterval)
}

func TestPlayClip_PlaysOverTheBridgeToOneLeg(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	call.engine.PlayClip(call.callee.ID, "notice", audio.GenerateTone(mediatest.Timeout, thirdHz))

	mediatest.WaitForFrequencies(t, call.callee, callerHz, thirdHz)
	assert.NotContains(t, call.caller.DetectFrequencies(), thirdHz)
}

func TestPlayClip_WaitsForTheLegToConnect(t *testing.T) {
	t.Parallel()
	const frameCount = 20
	engine := mediatest.StartEngine(t)
	leg := engine.OpenPhoneLeg(uuid.New(), mediatest.PhoneOptions{})

	engine.PlayClip(leg.ID, "greeting", audio.GenerateTone(frameCount*20*time.Millisecond, thirdHz))

	finished := media.ClipFinished{LegID: leg.ID, ClipID: "greeting"}
	engine.Events.WaitFor(t, finished)
	events := engine.Events.List()
	assert.Equal(t, []media.Event{media.Connected{LegID: leg.ID}, finished}, events[len(events)-2:])
}

func TestStopClip_EndsPlayback(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	call.engine.PlayClip(call.callee.ID, "notice", audio.GenerateTone(2*mediatest.Timeout, thirdHz))
	mediatest.WaitForFrequencies(t, call.callee, callerHz, thirdHz)

	call.engine.StopClip(call.callee.ID)

	mediatest.WaitForFrequencies(t, call.callee, callerHz)
}
