package pbx_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
)

func TestTransferBlind_ShowsTheCustomerAndTheTransferor(t *testing.T) {
	f := newFixture(t)
	_, callID := f.connectCustomer(danaNumber, f.rosa)

	require.NoError(t, f.rosa.tryTransferBlind(callID, f.ben.toDestination()))

	assert.Equal(t, new(danaNumber), f.ben.getLatestCall().Remote.E164)
	assert.Equal(t, new(f.rosa.party.ToAPI()), f.ben.getLatestCall().TransferredBy)
}

func TestTransferBlind_ConnectsTheCustomerToTheTarget(t *testing.T) {
	f := newFixture(t)
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)
	require.NoError(t, f.rosa.tryTransferBlind(callID, f.ben.toDestination()))

	benCallID := f.ben.answer()

	f.requireBridged(danaLegID, benCallID)
	assert.Equal(t, apitypes.CallEndReasonTransferred, f.rosa.getEndReason(callID))
}

func TestTransferBlind_UpdatesTheRemotePartyOfATransferredColleague(t *testing.T) {
	f := newFixture(t)
	meiCallID, rosaCallID := f.connectColleagues(f.mei, f.rosa)
	require.NoError(t, f.rosa.tryTransferBlind(rosaCallID, f.ben.toDestination()))

	f.ben.answer()

	assert.Equal(t, f.ben.party.ToAPI(), f.mei.calls[meiCallID].Remote)
}

func TestTransferBlind_ReturnsAfterTheRingTimeout(t *testing.T) {
	f := newFixture(t)
	_, callID := f.connectCustomer(danaNumber, f.rosa)
	require.NoError(t, f.rosa.tryTransferBlind(callID, f.ben.toDestination()))

	f.clock.Advance(timeouts.Ring)

	assert.Equal(t, new(apitypes.CallReturnReasonTransferFailed), f.rosa.getLatestCall().ReturnReason)
}

func TestTransferBlind_ReturnsWhenTheOutsideNumberIsBusy(t *testing.T) {
	f := newFixture(t)
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)
	require.NoError(t, f.rosa.tryTransferBlind(callID, toOutside(luisNumber)))

	f.machine.HandleTrunkEnded(f.getLatestDialedLeg(), apitypes.CallEndReasonBusy)

	f.requireBridged(danaLegID, f.rosa.answer())
}

func TestTransferBlind_ReachesTheTransferorsVoicemailWhenTheReturnIsMissed(t *testing.T) {
	f := newFixture(t)
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)
	require.NoError(t, f.rosa.tryTransferBlind(callID, f.ben.toDestination()))

	f.clock.Advance(2 * timeouts.Ring)

	assert.Equal(t, f.rosa.actor.UserID, f.getConnection(danaLegID).greetingOwnerID)
}

func TestTransferBlind_KeepsTheCallWhenTheTargetIsInDoNotDisturb(t *testing.T) {
	f := newFixture(t)
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)

	err := f.rosa.tryTransferBlind(callID, withDoNotDisturb(f.ben.toDestination()))

	require.ErrorIs(t, err, pbx.ErrTargetUnavailable)
	f.requireBridged(danaLegID, callID)
}

func TestTransferBlind_RejectsAnUnansweredCall(t *testing.T) {
	f := newFixture(t)
	callID := f.rosa.start(f.mei.toDestination())

	err := f.rosa.tryTransferBlind(callID, f.ben.toDestination())

	require.ErrorIs(t, err, pbx.ErrInvalidState)
}

func TestTransferAttended_ConnectsTheCustomerToTheConsultedParty(t *testing.T) {
	f := newFixture(t)
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)
	consultationID, benCallID := f.connectColleagues(f.rosa, f.ben)

	require.NoError(t, f.rosa.tryTransferAttended(callID, consultationID))

	f.requireBridged(danaLegID, benCallID)
	assert.Equal(t, new(danaNumber), f.ben.calls[benCallID].Remote.E164)
	assert.Empty(t, f.rosa.listOpenCalls())
}

func TestTransferAttended_WhileRingingReturnsWhenTheTargetDeclines(t *testing.T) {
	f := newFixture(t)
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)
	require.NoError(t, f.rosa.tryTransferAttended(callID, f.rosa.start(f.ben.toDestination())))

	f.ben.decline()

	f.requireBridged(danaLegID, f.rosa.answer())
	assert.Len(t, f.rosa.listOpenCalls(), 1)
	assert.Empty(t, f.ben.listOpenCalls())
}

func TestTransferAttended_WhileRingingConnectsWhenTheTargetAnswers(t *testing.T) {
	f := newFixture(t)
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)
	require.NoError(t, f.rosa.tryTransferAttended(callID, f.rosa.start(f.ben.toDestination())))

	benCallID := f.ben.answer()

	f.requireBridged(danaLegID, benCallID)
	assert.Empty(t, f.rosa.listOpenCalls())
}

func TestTransferAttended_RejectsAConsultationThatReachedVoicemail(t *testing.T) {
	f := newFixture(t)
	_, callID := f.connectCustomer(danaNumber, f.rosa)
	consultationID := f.rosa.start(f.ben.toDestination())
	f.ben.decline()

	err := f.rosa.tryTransferAttended(callID, consultationID)

	require.ErrorIs(t, err, pbx.ErrInvalidState)
}

func TestTransferAttended_IsPossibleWhileOtherCallersRing(t *testing.T) {
	f := newFixture(t)
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)
	for range pbx.MaxCallsPerUser - 1 {
		f.receiveCall(luisNumber, f.rosa.toDestination())
	}
	consultationID, benCallID := f.connectColleagues(f.rosa, f.ben)

	require.NoError(t, f.rosa.tryTransferAttended(callID, consultationID))

	f.requireBridged(danaLegID, benCallID)
}
