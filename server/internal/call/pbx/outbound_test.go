package pbx_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
)

func TestOutbound_ConnectsWhenTheCarrierAnswers(t *testing.T) {
	f := newFixture(t)
	callID := f.ben.start(toOutside(danaNumber))

	f.machine.HandleTrunkAnswered(f.getLatestDialedLeg())

	f.requireBridged(callID, f.getLatestDialedLeg())
	assert.Equal(t, new(companyNumber), f.ben.calls[callID].CallerIDUsed)
}

func TestOutbound_ReplacesRingbackWithEarlyMedia(t *testing.T) {
	f := newFixture(t)
	callID := f.ben.start(toOutside(danaNumber))

	f.machine.HandleEarlyMedia(f.getLatestDialedLeg())

	f.requireBridged(callID, f.getLatestDialedLeg())
	assert.Equal(t, apitypes.CallStateRinging, f.ben.calls[callID].State)
}

func TestOutbound_ReportsTheCarriersReason(t *testing.T) {
	f := newFixture(t)
	callID := f.ben.start(toOutside(danaNumber))

	f.machine.HandleTrunkEnded(f.getLatestDialedLeg(), apitypes.CallEndReasonBusy)

	assert.Equal(t, apitypes.CallEndReasonBusy, f.ben.getEndReason(callID))
}

func TestOutbound_RingsLongerThanAColleague(t *testing.T) {
	f := newFixture(t)
	callID := f.ben.start(toOutside(danaNumber))

	f.clock.Advance(2 * timeouts.Ring)

	assert.Equal(t, apitypes.CallStateRinging, f.ben.calls[callID].State)
}

func TestOutbound_SendsPostDialDigitsAfterTheAnswer(t *testing.T) {
	f := newFixture(t)
	destination := toOutside(danaNumber)
	destination.Outbound.PostDialDigits = ",,204#"
	f.ben.start(destination)
	require.Empty(t, f.getConnection(f.getLatestDialedLeg()).sentDigits)

	f.machine.HandleTrunkAnswered(f.getLatestDialedLeg())

	assert.Equal(t, ",,204#", f.getConnection(f.getLatestDialedLeg()).sentDigits)
}

func TestOutbound_RejectsACallAboveTheOrganizationLimit(t *testing.T) {
	f := newFixture(t)
	for range maxOutboundCalls {
		f.ben.start(toOutside(danaNumber))
	}

	_, err := f.mei.tryStart(toOutside(luisNumber))

	require.ErrorIs(t, err, pbx.ErrTooManyCalls)
}

func TestSendDigits_ReachesTheOutsideParty(t *testing.T) {
	f := newFixture(t)
	danaLegID, callID := f.connectCustomer(danaNumber, f.ben)

	err := f.machine.SendDigits(pbx.DigitsCommand{CallRef: f.ben.getRef(callID), Digits: "12#"})

	require.NoError(t, err)
	assert.Equal(t, "12#", f.getConnection(danaLegID).sentDigits)
}
