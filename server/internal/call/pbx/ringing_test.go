package pbx_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
)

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

func TestRingGroup_ConnectsTheFirstToAnswer(t *testing.T) {
	f := newFixture(t)
	danaLegID := f.receiveCall(danaNumber, f.ben.toDestination(), f.mei.toDestination())

	meiCallID := f.mei.answer()

	f.requireBridged(danaLegID, meiCallID)
	assert.True(t, f.getConnection(danaLegID).isAnswered)
	assert.Empty(t, f.ben.listOpenCalls())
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
