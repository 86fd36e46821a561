package pbx_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ringwell/internal/apitypes"
)

func TestEndSessions_EndsTheCallOfASignedOutDevice(t *testing.T) {
	f := newFixture(t)
	meiCallID, _ := f.connectColleagues(f.mei, f.ben)

	f.machine.EndSessions([]uuid.UUID{f.ben.actor.SessionID})

	assert.Equal(t, apitypes.CallEndReasonRemoteHungUp, f.mei.getEndReason(meiCallID))
}

func TestClose_EndsEveryCall(t *testing.T) {
	f := newFixture(t)
	meiCallID, _ := f.connectColleagues(f.mei, f.ben)
	f.parkCustomer(danaNumber)

	f.machine.Close()

	assert.Equal(t, apitypes.CallEndReasonServerRestart, f.mei.getEndReason(meiCallID))
	assert.Empty(t, f.network.connections)
}

func TestClose_FreesEverySlot(t *testing.T) {
	f := newFixture(t)
	f.parkCustomer(danaNumber)

	f.machine.Close()

	assert.Empty(t, f.ben.parkSlots)
}

func TestEndOrganizationCalls_EndsAParkedCall(t *testing.T) {
	f := newFixture(t)
	f.parkCustomer(danaNumber)

	f.machine.EndOrganizationCalls([]uuid.UUID{f.organization.ID})

	assert.Empty(t, f.network.connections)
}

func TestEndOrganizationCalls_KeepsTheCallsOfOtherOrganizations(t *testing.T) {
	f := newFixture(t)
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)

	f.machine.EndOrganizationCalls([]uuid.UUID{uuid.New()})

	f.requireBridged(danaLegID, callID)
}
