package pbx_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
)

func TestStart_RingsEveryDeviceOfTheCallee(t *testing.T) {
	f := newFixture(t)
	tablet := f.addDevice(f.ben.party)

	f.mei.start(f.ben.toDestination())

	for _, ringing := range []*device{f.ben, tablet} {
		assert.Equal(t, 1, ringing.ringCount)
		assert.Equal(t, f.mei.party.ToAPI(), ringing.getLatestCall().Remote)
		assert.Equal(t, new(25_000), ringing.getLatestCall().RingTimeoutMs)
	}
}

func TestStart_PlaysRingbackToTheCaller(t *testing.T) {
	f := newFixture(t)

	callID := f.mei.start(f.ben.toDestination())

	f.requireTone(callID, pbx.ToneRingback)
}

func TestStart_ReturnsTheSameCallForARepeatedID(t *testing.T) {
	f := newFixture(t)
	command := pbx.StartCommand{NewCall: f.mei.describeNewCall(), Destinations: []pbx.Destination{f.ben.toDestination()}}
	first := f.connectMedia(f.machine.Start(command))

	second := f.connectMedia(f.machine.Start(command))

	assert.Equal(t, first, second)
	assert.Equal(t, 1, f.ben.ringCount)
}

func TestStart_RejectsTheIDOfAnotherUsersCall(t *testing.T) {
	f := newFixture(t)
	newCall := f.rosa.describeNewCall()
	newCall.CallID = f.mei.start(f.ben.toDestination())

	_, err := f.machine.Start(pbx.StartCommand{NewCall: newCall, Destinations: []pbx.Destination{f.ben.toDestination()}})

	require.ErrorIs(t, err, pbx.ErrInvalidState)
}

func TestStart_RejectsTheCallerAsTarget(t *testing.T) {
	f := newFixture(t)

	_, err := f.mei.tryStart(f.mei.toDestination())

	require.ErrorIs(t, err, pbx.ErrCannotCallSelf)
}

func TestStart_RejectsACallAboveTheUserLimit(t *testing.T) {
	f := newFixture(t)
	for range pbx.MaxCallsPerUser {
		f.mei.start(f.ben.toDestination())
	}

	_, err := f.mei.tryStart(f.rosa.toDestination())

	require.ErrorIs(t, err, pbx.ErrTooManyCalls)
}

func TestAnswer_BridgesBothParties(t *testing.T) {
	f := newFixture(t)

	meiCallID, benCallID := f.connectColleagues(f.mei, f.ben)

	f.requireBridged(meiCallID, benCallID)
	assert.Equal(t, apitypes.CallStateActive, f.mei.calls[meiCallID].State)
	assert.Equal(t, apitypes.CallStateActive, f.ben.calls[benCallID].State)
}

func TestAnswer_StopsRingingOnTheOtherDevices(t *testing.T) {
	f := newFixture(t)
	tablet := f.addDevice(f.rosa.party)

	_, callID := f.connectColleagues(f.mei, f.rosa)

	assert.Equal(t, apitypes.CallEndReasonAnsweredElsewhere, tablet.getEndReason(callID))
}

func TestAnswer_RejectsASecondDevice(t *testing.T) {
	f := newFixture(t)
	tablet := f.addDevice(f.rosa.party)
	_, callID := f.connectColleagues(f.mei, f.rosa)

	_, err := f.machine.Answer(pbx.AnswerCommand{CallRef: tablet.getRef(callID)})

	require.ErrorIs(t, err, pbx.ErrCallNotFound)
}

func TestAnswer_RejectsAnotherUser(t *testing.T) {
	f := newFixture(t)
	f.mei.start(f.ben.toDestination())

	_, err := f.machine.Answer(pbx.AnswerCommand{CallRef: f.rosa.getRef(f.ben.getLatestCall().ID)})

	require.ErrorIs(t, err, pbx.ErrCallNotFound)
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

func TestRecord_CountsTheDurationFromTheAnswer(t *testing.T) {
	f := newFixture(t)
	callID := f.mei.start(f.ben.toDestination())
	f.clock.Advance(5 * time.Second)
	f.ben.answer()
	f.clock.Advance(time.Minute)

	f.mei.end(callID)

	record := f.observer.records[callID]
	assert.Equal(t, time.Minute, record.EndedAt.Sub(record.AnsweredAt))
}

func TestRingGroup_ConnectsTheFirstToAnswer(t *testing.T) {
	f := newFixture(t)
	danaLegID := f.receiveCall(danaNumber, f.ben.toDestination(), f.mei.toDestination())

	meiCallID := f.mei.answer()

	f.requireBridged(danaLegID, meiCallID)
	assert.True(t, f.getConnection(danaLegID).isAnswered)
	assert.Empty(t, f.ben.listOpenCalls())
}

func TestRingGroup_LogsNoMissedCallForTheOthers(t *testing.T) {
	f := newFixture(t)
	f.receiveCall(danaNumber, f.ben.toDestination(), f.mei.toDestination(), withDoNotDisturb(f.rosa.toDestination()))

	f.mei.answer()

	assert.Empty(t, f.ben.listRecords())
	assert.Empty(t, f.rosa.listRecords())
}

func TestRingGroup_LogsNoMissedCallForAMemberWhoDeclined(t *testing.T) {
	f := newFixture(t)
	f.receiveCall(danaNumber, f.ben.toDestination(), f.mei.toDestination())
	f.ben.decline()

	f.mei.answer()

	require.Len(t, f.ben.listRecords(), 1)
	assert.Equal(t, apitypes.CallDirectionIn, f.ben.listRecords()[0].Direction)
}

func TestRingGroup_KeepsRingingAfterOneDecline(t *testing.T) {
	f := newFixture(t)
	danaLegID := f.receiveCall(danaNumber, f.ben.toDestination(), f.mei.toDestination())

	f.ben.decline()

	assert.Equal(t, apitypes.CallStateRinging, f.mei.getLatestCall().State)
	assert.False(t, f.getConnection(danaLegID).isAnswered)
}

func TestPresence_StaysOnCallUntilTheLastCallEnds(t *testing.T) {
	f := newFixture(t)
	_, firstCallID := f.connectCustomer(danaNumber, f.rosa)
	_, secondCallID := f.connectCustomer(luisNumber, f.rosa)

	f.rosa.end(firstCallID)
	isOnCallAfterFirst := f.observer.usersOnCall[f.rosa.actor.UserID]
	f.rosa.end(secondCallID)

	assert.True(t, isOnCallAfterFirst)
	assert.Empty(t, f.observer.usersOnCall)
}
