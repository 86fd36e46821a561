package pbx_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

func TestVideo_IsRouted(t *testing.T) {
	f := newFixture(t)
	meiCallID, _ := f.connectColleagues(f.mei, f.ben)

	f.mei.updateControls(meiCallID, apitypes.CallControlsRequest{IsVideoEnabled: new(true)})

	assert.True(t, f.getConnection(meiCallID).route.IsSendingVideo)
}

func TestVideo_IsShownToTheOtherParty(t *testing.T) {
	f := newFixture(t)
	meiCallID, benCallID := f.connectColleagues(f.mei, f.ben)

	f.mei.updateControls(meiCallID, apitypes.CallControlsRequest{IsVideoEnabled: new(true)})

	assert.True(t, f.ben.calls[benCallID].IsVideo)
}

func TestVideo_SlotsReachTheDevice(t *testing.T) {
	f := newFixture(t)
	meiCallID, benCallID := f.connectColleagues(f.mei, f.ben)
	slots := []apitypes.CallVideoSlot{{Mid: "3", ParticipantID: meiCallID}}

	f.machine.HandleVideoSlotsChanged(benCallID, slots)

	assert.Equal(t, slots, f.ben.media.VideoSlots)
}

func TestEnd_IgnoresALateDeclineFromAnotherDevice(t *testing.T) {
	f := newFixture(t)
	tablet := f.addDevice(f.rosa.party)
	meiCallID, rosaCallID := f.connectColleagues(f.mei, f.rosa)
	f.clock.Advance(200 * time.Millisecond)

	tablet.end(rosaCallID)

	f.requireBridged(meiCallID, rosaCallID)
	require.Len(t, f.rosa.listRecords(), 1)
	assert.Equal(t, apitypes.CallDirectionIn, f.rosa.listRecords()[0].Direction)
}

func TestEnd_BeforeTheAnswerLeavesOneMissedCall(t *testing.T) {
	f := newFixture(t)
	callID := f.mei.start(f.ben.toDestination())
	f.clock.Advance(3 * time.Second)

	f.mei.end(callID)

	assert.Empty(t, f.ben.listOpenCalls())
	require.Len(t, f.ben.listRecords(), 1)
	assert.Equal(t, apitypes.CallDirectionMissed, f.ben.listRecords()[0].Direction)
}

func TestEnd_TellsTheOtherPartyWhoHungUp(t *testing.T) {
	f := newFixture(t)
	meiCallID, benCallID := f.connectColleagues(f.mei, f.ben)

	f.ben.end(benCallID)

	assert.Equal(t, apitypes.CallEndReasonHungUp, f.ben.getEndReason(benCallID))
	assert.Equal(t, apitypes.CallEndReasonRemoteHungUp, f.mei.getEndReason(meiCallID))
}
