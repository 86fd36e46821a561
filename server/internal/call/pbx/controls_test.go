package pbx_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
)

func TestHold_PlaysMusicToTheOtherParty(t *testing.T) {
	f := newFixture(t)
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)

	f.rosa.setHeld(callID, true)

	f.requireTone(danaLegID, pbx.ToneHoldMusic)
	f.requireTone(callID, pbx.ToneNone)
	assert.Equal(t, apitypes.CallStateHeld, f.rosa.calls[callID].State)
}

func TestHold_LastsUntilBothPartiesResume(t *testing.T) {
	f := newFixture(t)
	meiCallID, benCallID := f.connectColleagues(f.mei, f.ben)
	f.mei.setHeld(meiCallID, true)
	f.ben.setHeld(benCallID, true)

	f.mei.setHeld(meiCallID, false)

	f.requireTone(meiCallID, pbx.ToneHoldMusic)
}

func TestCallWaiting_AnsweringHoldsTheFirstCall(t *testing.T) {
	f := newFixture(t)
	danaLegID, _ := f.connectCustomer(danaNumber, f.rosa)

	luisLegID, luisCallID := f.connectCustomer(luisNumber, f.rosa)

	f.requireBridged(luisLegID, luisCallID)
	f.requireTone(danaLegID, pbx.ToneHoldMusic)
}

func TestCallWaiting_ResumingSwapsTheCalls(t *testing.T) {
	f := newFixture(t)
	danaLegID, danaCallID := f.connectCustomer(danaNumber, f.rosa)
	luisLegID, _ := f.connectCustomer(luisNumber, f.rosa)

	f.rosa.setHeld(danaCallID, false)

	f.requireBridged(danaLegID, danaCallID)
	f.requireTone(luisLegID, pbx.ToneHoldMusic)
}

func TestCallWaiting_DecliningKeepsTheFirstCall(t *testing.T) {
	f := newFixture(t)
	danaLegID, danaCallID := f.connectCustomer(danaNumber, f.rosa)
	f.receiveCall(luisNumber, f.rosa.toDestination())

	f.rosa.decline()

	f.requireBridged(danaLegID, danaCallID)
}

func TestMute_SurvivesHoldAndASecondCall(t *testing.T) {
	f := newFixture(t)
	danaLegID, danaCallID := f.connectCustomer(danaNumber, f.rosa)
	f.rosa.updateControls(danaCallID, apitypes.CallControlsRequest{IsMuted: new(true)})
	f.rosa.setHeld(danaCallID, true)
	_, luisCallID := f.connectCustomer(luisNumber, f.rosa)
	f.rosa.end(luisCallID)

	f.rosa.setHeld(danaCallID, false)

	f.requireBridged(danaLegID, danaCallID)
	assert.True(t, f.getConnection(danaCallID).route.IsMuted)
}

func TestVideo_IsRoutedAndShownToTheOtherParty(t *testing.T) {
	f := newFixture(t)
	meiCallID, benCallID := f.connectColleagues(f.mei, f.ben)

	f.mei.updateControls(meiCallID, apitypes.CallControlsRequest{IsVideoEnabled: new(true)})

	assert.True(t, f.getConnection(meiCallID).route.IsSendingVideo)
	assert.True(t, f.ben.calls[benCallID].IsVideo)
}

func TestVideo_SlotsReachTheDevice(t *testing.T) {
	f := newFixture(t)
	meiCallID, benCallID := f.connectColleagues(f.mei, f.ben)
	slots := []apitypes.CallVideoSlot{{Mid: "3", ParticipantID: meiCallID}}

	f.machine.HandleVideoSlotsChanged(benCallID, slots)

	assert.Equal(t, slots, f.ben.media.VideoSlots)
}
