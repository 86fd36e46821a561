package pbx_test

import (
	"errors"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
)

// parkCustomer has Rosa answer and park a call from callerNumber.
func (f *fixture) parkCustomer(callerNumber string) apitypes.ParkSlot {
	_, callID := f.connectCustomer(callerNumber, f.rosa)
	return f.rosa.park(callID)
}

func TestPark_ShowsTheSlotToTheOrganization(t *testing.T) {
	f := newFixture(t)

	slot := f.parkCustomer(danaNumber)

	assert.Equal(t, []apitypes.ParkSlot{slot}, f.ben.parkSlots)
	assert.Equal(t, new(danaNumber), slot.Party.E164)
}

func TestPark_PlaysMusicToTheParkedParty(t *testing.T) {
	f := newFixture(t)

	slot := f.parkCustomer(danaNumber)

	f.requireTone(slot.CallID, pbx.ToneHoldMusic)
}

func TestPark_TakesTheLowestFreeSlot(t *testing.T) {
	f := newFixture(t)
	first := f.parkCustomer(danaNumber)
	f.parkCustomer(luisNumber)
	f.ben.retrieve(first.CallID)

	third := f.parkCustomer(mobileNumber)

	assert.Equal(t, 1, third.Slot)
}

func TestPark_KeepsTheCallWhenNoSlotIsFree(t *testing.T) {
	f := newFixture(t)
	for range pbx.ParkSlotCount {
		f.parkCustomer(luisNumber)
	}
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)

	_, err := f.machine.Park(f.rosa.getRef(callID))

	require.ErrorIs(t, err, pbx.ErrNoFreeParkSlot)
	f.requireBridged(danaLegID, callID)
}

func TestPark_TellsAParkedColleague(t *testing.T) {
	f := newFixture(t)
	meiCallID, rosaCallID := f.connectColleagues(f.mei, f.rosa)

	f.rosa.park(rosaCallID)

	assert.Equal(t, apitypes.CallStateParked, f.mei.calls[meiCallID].State)
}

func TestPark_FreesTheSlotWhenTheCallerHangsUp(t *testing.T) {
	f := newFixture(t)
	slot := f.parkCustomer(danaNumber)

	f.machine.HandleTrunkEnded(slot.CallID, apitypes.CallEndReasonHungUp)

	assert.Empty(t, f.ben.parkSlots)
}

func TestPark_RingsTheParkerBackAfterTheTimeout(t *testing.T) {
	f := newFixture(t)
	f.parkCustomer(danaNumber)

	f.clock.Advance(timeouts.Park)

	assert.Equal(t, new(apitypes.CallReturnReasonParkTimeout), f.rosa.getLatestCall().ReturnReason)
	assert.Len(t, f.ben.parkSlots, 1)
}

func TestPark_GoesToVoicemailWhenTheRingBackIsMissed(t *testing.T) {
	f := newFixture(t)
	slot := f.parkCustomer(danaNumber)

	f.clock.Advance(timeouts.Park + timeouts.Ring)

	assert.Equal(t, f.rosa.actor.UserID, f.getConnection(slot.CallID).greetingOwnerID)
	assert.Empty(t, f.ben.parkSlots)
}

func TestRetrieve_ConnectsAColleague(t *testing.T) {
	f := newFixture(t)
	slot := f.parkCustomer(danaNumber)

	callID := f.ben.retrieve(slot.CallID)

	f.requireBridged(slot.CallID, callID)
	assert.Equal(t, new(danaNumber), f.ben.calls[callID].Remote.E164)
}

func TestRetrieve_FreesTheSlot(t *testing.T) {
	f := newFixture(t)
	slot := f.parkCustomer(danaNumber)

	f.ben.retrieve(slot.CallID)

	assert.Empty(t, f.mei.parkSlots)
}

func TestRetrieve_StopsTheRingBack(t *testing.T) {
	f := newFixture(t)
	slot := f.parkCustomer(danaNumber)
	f.clock.Advance(timeouts.Park)

	f.ben.retrieve(slot.CallID)

	assert.Empty(t, f.rosa.listOpenCalls())
}

func TestRetrieve_GivesTheCallToOneOfTwoSimultaneousColleagues(t *testing.T) {
	f := newFixture(t)
	slot := f.parkCustomer(danaNumber)
	var benErr, meiErr error
	var retrievals sync.WaitGroup

	retrievals.Go(func() { _, benErr = f.ben.tryRetrieve(slot.CallID) })
	retrievals.Go(func() { _, meiErr = f.mei.tryRetrieve(slot.CallID) })
	retrievals.Wait()

	require.ErrorIs(t, errors.Join(benErr, meiErr), pbx.ErrAlreadyRetrieved)
	assert.Len(t, f.listBridgedLegs(slot.CallID), 1)
}

func TestRetrieve_NeverYieldsTheNextCallOfAReusedSlot(t *testing.T) {
	f := newFixture(t)
	danaSlot := f.parkCustomer(danaNumber)
	f.ben.retrieve(danaSlot.CallID)
	require.Equal(t, danaSlot.Slot, f.parkCustomer(luisNumber).Slot)

	_, err := f.mei.tryRetrieve(danaSlot.CallID)

	require.ErrorIs(t, err, pbx.ErrAlreadyRetrieved)
}

func TestRetrieve_RejectsAnotherOrganization(t *testing.T) {
	f := newFixture(t)
	slot := f.parkCustomer(danaNumber)
	f.ben.actor.OrganizationID = uuid.New()

	_, err := f.ben.tryRetrieve(slot.CallID)

	require.ErrorIs(t, err, pbx.ErrCallNotFound)
}

func TestRetrieve_DoesNotFindACallerWhoHasHungUp(t *testing.T) {
	f := newFixture(t)
	slot := f.parkCustomer(danaNumber)
	f.machine.HandleTrunkEnded(slot.CallID, apitypes.CallEndReasonHungUp)

	_, err := f.ben.tryRetrieve(slot.CallID)

	require.ErrorIs(t, err, pbx.ErrCallNotFound)
}

func TestRetrieve_DoesNotFindACallThatWasNeverParked(t *testing.T) {
	f := newFixture(t)
	danaLegID, _ := f.connectCustomer(danaNumber, f.rosa)

	_, err := f.ben.tryRetrieve(danaLegID)

	require.ErrorIs(t, err, pbx.ErrCallNotFound)
}

func TestRetrieve_IsPossibleWhileOtherCallersRing(t *testing.T) {
	f := newFixture(t)
	slot := f.parkCustomer(danaNumber)
	for range pbx.MaxCallsPerUser {
		f.receiveCall(luisNumber, f.ben.toDestination())
	}

	callID := f.ben.retrieve(slot.CallID)

	f.requireBridged(slot.CallID, callID)
}
