package pbx_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
)

func TestDisconnect_ShowsReconnectingToTheOtherParty(t *testing.T) {
	f := newFixture(t)
	meiCallID, benCallID := f.connectColleagues(f.mei, f.ben)

	f.machine.HandleDisconnected(benCallID)

	assert.True(t, f.mei.calls[meiCallID].Participants[1].IsReconnecting)
}

func TestDisconnect_KeepsTheCallAfterEightSeconds(t *testing.T) {
	f := newFixture(t)
	meiCallID, benCallID := f.connectColleagues(f.mei, f.ben)
	f.machine.HandleDisconnected(benCallID)
	f.clock.Advance(8 * time.Second)

	f.machine.HandleConnected(benCallID)
	f.clock.Advance(time.Minute)

	f.requireBridged(meiCallID, benCallID)
	assert.False(t, f.mei.calls[meiCallID].Participants[1].IsReconnecting)
}

func TestDisconnect_EndsTheCallForBothAfterTheTimeout(t *testing.T) {
	f := newFixture(t)
	meiCallID, benCallID := f.connectColleagues(f.mei, f.ben)
	f.machine.HandleDisconnected(benCallID)

	f.clock.Advance(45 * time.Second)

	assert.Equal(t, apitypes.CallEndReasonConnectionLost, f.ben.getEndReason(benCallID))
	assert.Equal(t, apitypes.CallEndReasonRemoteConnectionLost, f.mei.getEndReason(meiCallID))
}

func TestConnect_EndsALegThatNeverConnects(t *testing.T) {
	f := newFixture(t)
	snapshot, err := f.mei.tryStart(toOutside(danaNumber))
	require.NoError(t, err)

	f.clock.Advance(timeouts.Reconnect)

	assert.Equal(t, apitypes.CallEndReasonConnectionLost, f.mei.getEndReason(snapshot.ID))
}

func TestReconnect_RestartsICE(t *testing.T) {
	f := newFixture(t)
	callID, _ := f.connectColleagues(f.mei, f.ben)

	err := f.machine.Reconnect(pbx.ReconnectCommand{CallRef: f.mei.getRef(callID)})

	require.NoError(t, err)
	assert.Equal(t, 1, f.getConnection(callID).restartCount)
}

func TestReconnect_ReplacesALostConnection(t *testing.T) {
	f := newFixture(t)
	callID, _ := f.connectColleagues(f.mei, f.ben)

	err := f.machine.Reconnect(pbx.ReconnectCommand{CallRef: f.mei.getRef(callID), IsNewConnection: true})

	require.NoError(t, err)
	assert.Equal(t, 2, f.getConnection(callID).openCount)
}

func TestApplyAnswer_RejectsAnotherDeviceOfTheUser(t *testing.T) {
	f := newFixture(t)
	callID := f.mei.start(f.ben.toDestination())
	tablet := f.addDevice(f.mei.party)

	err := f.machine.ApplyAnswer(pbx.SDPAnswerCommand{Actor: tablet.actor, Answer: apitypes.CallAnswer{CallID: callID}})

	require.ErrorIs(t, err, pbx.ErrCallNotFound)
}

func TestSynchronize_ListsARingingCallWithItsRemainingTime(t *testing.T) {
	f := newFixture(t)
	f.mei.start(f.ben.toDestination())
	f.clock.Advance(10 * time.Second)
	tablet := f.addDevice(f.ben.party)

	require.NoError(t, f.machine.Synchronize(tablet.actor))

	require.Len(t, tablet.list.Calls, 1)
	assert.Equal(t, new(15_000), tablet.list.Calls[0].RingTimeoutMs)
}

func TestSynchronize_OmitsTheCallOfAnotherDevice(t *testing.T) {
	f := newFixture(t)
	f.connectColleagues(f.mei, f.ben)
	tablet := f.addDevice(f.ben.party)

	require.NoError(t, f.machine.Synchronize(tablet.actor))

	assert.Equal(t, []apitypes.CallSnapshot{}, tablet.list.Calls)
}

func TestSynchronize_ResendsTheOffer(t *testing.T) {
	f := newFixture(t)
	callID := f.mei.start(f.ben.toDestination())

	require.NoError(t, f.machine.Synchronize(f.mei.actor))

	assert.Equal(t, 1, f.getConnection(callID).resendCount)
}
