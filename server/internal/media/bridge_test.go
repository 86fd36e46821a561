package media_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/media"
	"ringwell/internal/media/mediatest"
)

const (
	callerHz = 800
	calleeHz = 1300
	thirdHz  = 1900
)

// testCall is two phones that hear each other.
type testCall struct {
	engine         *mediatest.Engine
	caller, callee mediatest.Leg
	bridgeID       uuid.UUID
}

func startCall(t *testing.T) testCall {
	t.Helper()
	return startCallWithCallee(t, mediatest.PhoneOptions{ToneHz: calleeHz})
}

func startCallWithCallee(t *testing.T, calleeOptions mediatest.PhoneOptions) testCall {
	t.Helper()
	engine := mediatest.StartEngine(t)
	call := testCall{engine: engine, caller: engine.ConnectPhone(mediatest.PhoneOptions{ToneHz: callerHz}), callee: engine.ConnectPhone(calleeOptions)}
	call.bridgeID = engine.BridgeLegs(call.caller.ID, call.callee.ID)
	mediatest.WaitForFrequencies(t, call.callee, callerHz)
	return call
}

func (c testCall) addPhone(toneHz int) mediatest.Leg {
	leg := c.engine.ConnectPhone(mediatest.PhoneOptions{ToneHz: toneHz})
	c.engine.ConfigureLeg(leg.ID, media.LegState{BridgeID: c.bridgeID})
	return leg
}

func TestBridge_CarriesEachPartysToneToTheOther(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	mediatest.WaitForFrequencies(t, call.caller, calleeHz)
	mediatest.WaitForFrequencies(t, call.callee, callerHz)
}

func TestBridge_CarriesAudioForAPhoneWithoutRED(t *testing.T) {
	t.Parallel()
	call := startCallWithCallee(t, mediatest.PhoneOptions{ToneHz: calleeHz, DeclinesRED: true})

	mediatest.WaitForFrequencies(t, call.caller, calleeHz)
	assert.EqualValues(t, 111, call.callee.WaitForRecentPackets(t)[0].PayloadType)
}

func TestBridge_CarriesAudioOverTCP(t *testing.T) {
	t.Parallel()
	call := startCallWithCallee(t, mediatest.PhoneOptions{ToneHz: calleeHz, UsesTCP: true})

	mediatest.WaitForFrequencies(t, call.caller, calleeHz)
}

func TestBridge_GivesEachOtherMemberASlot(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	third := call.addPhone(thirdHz)

	mediatest.WaitForFrequencies(t, third, callerHz, calleeHz)
	mediatest.WaitForFrequencies(t, call.caller, calleeHz, thirdHz)
}

func TestBridge_PromotesASpeakerWhoJoinedAFullBridge(t *testing.T) {
	t.Parallel()
	call := startCallWithCallee(t, mediatest.PhoneOptions{})
	call.addPhone(0)
	call.addPhone(0)

	call.addPhone(thirdHz)

	mediatest.WaitForFrequencies(t, call.callee, callerHz, thirdHz)
}

func TestBridge_ReportsWhenAConferenceMemberStartsSpeaking(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	third := call.addPhone(thirdHz)

	call.engine.Events.WaitFor(t, media.SpeakingChanged{LegID: third.ID, IsSpeaking: true})
}

func TestBridge_ReportsWhenAConferenceMemberStopsSpeaking(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	third := call.addPhone(thirdHz)
	call.engine.Events.WaitFor(t, media.SpeakingChanged{LegID: third.ID, IsSpeaking: true})

	third.SetTone(0)

	call.engine.Events.WaitFor(t, media.SpeakingChanged{LegID: third.ID, IsSpeaking: false})
}

func TestConfigureLeg_IsolatesALegThatLeavesItsBridge(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	third := call.addPhone(thirdHz)
	mediatest.WaitForFrequencies(t, third, callerHz, calleeHz)

	call.engine.ConfigureLeg(third.ID, media.LegState{})

	mediatest.WaitForFrequencies(t, third)
	mediatest.WaitForFrequencies(t, call.caller, calleeHz)
}

func TestConfigureLeg_SilencesAMutedLegThatKeepsSending(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	call.engine.ConfigureLeg(call.caller.ID, media.LegState{BridgeID: call.bridgeID, IsMuted: true})

	mediatest.WaitForFrequencies(t, call.callee)
	mediatest.WaitForFrequencies(t, call.caller, calleeHz)
}

func TestConfigureLeg_RestoresAudioAfterHold(t *testing.T) {
	t.Parallel()
	call := startCall(t)
	call.engine.ConfigureLeg(call.callee.ID, media.LegState{})
	mediatest.WaitForFrequencies(t, call.callee)

	call.engine.ConfigureLeg(call.callee.ID, media.LegState{BridgeID: call.bridgeID})

	mediatest.WaitForFrequencies(t, call.callee, callerHz)
}

func TestCloseLeg_RemovesTheLegFromItsBridge(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	call.engine.CloseLeg(call.caller.ID)

	require.Equal(t, 1, call.engine.CountLegs())
	mediatest.WaitForFrequencies(t, call.callee)
}
