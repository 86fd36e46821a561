package pbx_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
	"ringwell/internal/call/pbx"
)

// answerOnMobile returns the legs of Dana and of Ben's mobile, which has answered but not yet accepted.
func (f *fixture) answerOnMobile() (danaLegID, mobileLegID uuid.UUID) {
	danaLegID = f.receiveCall(danaNumber, withMobile(f.ben.toDestination()))
	f.machine.HandleTrunkAnswered(f.getLatestDialedLeg())
	return danaLegID, f.getLatestDialedLeg()
}

// answerVerification returns the answered leg of a verification call.
func (f *fixture) answerVerification(code string) uuid.UUID {
	verification := pbx.Verification{Organization: f.organization, Call: *toOutside(mobileNumber).Outbound, Code: code}
	require.NoError(f.t, f.machine.VerifyMobile(verification))
	f.machine.HandleTrunkAnswered(f.getLatestDialedLeg())
	return f.getLatestDialedLeg()
}

func TestMobile_IsNotConnectedBeforePressingOne(t *testing.T) {
	f := newFixture(t)

	danaLegID, mobileLegID := f.answerOnMobile()

	assert.Equal(t, audio.PromptPressOneToAccept, f.getConnection(mobileLegID).prompt)
	assert.Empty(t, f.listBridgedLegs(danaLegID))
}

func TestMobile_TakesTheCallAfterPressingOne(t *testing.T) {
	f := newFixture(t)
	danaLegID, mobileLegID := f.answerOnMobile()

	f.enterDigits(mobileLegID, "1")

	f.requireBridged(danaLegID, mobileLegID)
	assert.Equal(t, new(apitypes.CallEndReasonAnsweredOnMobile), f.ben.getLatestCall().EndReason)
}

func TestMobile_LeavesOneAnsweredHistoryRow(t *testing.T) {
	f := newFixture(t)
	_, mobileLegID := f.answerOnMobile()

	f.enterDigits(mobileLegID, "1")

	require.Len(t, f.ben.listRecords(), 1)
	assert.Equal(t, apitypes.CallStateActive, f.ben.listRecords()[0].State)
}

func TestMobile_OwnVoicemailDoesNotTakeTheCall(t *testing.T) {
	f := newFixture(t)
	danaLegID, mobileLegID := f.answerOnMobile()

	f.clock.Advance(timeouts.Ring)

	assert.NotContains(t, f.network.connections, mobileLegID)
	assert.Equal(t, f.ben.actor.UserID, f.getConnection(danaLegID).greetingOwnerID)
}

func TestMobile_StopsRingingWhenTheAppAnswers(t *testing.T) {
	f := newFixture(t)
	f.receiveCall(danaNumber, withMobile(f.ben.toDestination()))

	f.ben.answer()

	assert.NotContains(t, f.network.connections, f.getLatestDialedLeg())
}

func TestMobile_FailureLeavesTheAppRinging(t *testing.T) {
	f := newFixture(t)
	f.receiveCall(danaNumber, withMobile(f.ben.toDestination()))

	f.machine.HandleTrunkEnded(f.getLatestDialedLeg(), apitypes.CallEndReasonBusy)

	assert.Equal(t, apitypes.CallStateRinging, f.ben.getLatestCall().State)
}

func TestMobile_IsNotRungByItsOwnCall(t *testing.T) {
	f := newFixture(t)

	f.receiveCall(mobileNumber, withMobile(f.ben.toDestination()))

	assert.Empty(t, f.network.dialedLegIDs)
}

func TestMobile_IsNotRungInDoNotDisturb(t *testing.T) {
	f := newFixture(t)

	f.receiveCall(danaNumber, withDoNotDisturb(withMobile(f.ben.toDestination())))

	assert.Empty(t, f.network.dialedLegIDs)
}

func TestVerifyMobile_AcceptsTheCodeAfterAMistake(t *testing.T) {
	f := newFixture(t)
	legID := f.answerVerification("481516")

	f.enterDigits(legID, "489481516")
	f.finishPrompt(legID)

	assert.Equal(t, []bool{true}, f.observer.verificationResults)
	assert.Empty(t, f.network.connections)
}

func TestVerifyMobile_FailsAfterThreeWrongCodes(t *testing.T) {
	f := newFixture(t)
	legID := f.answerVerification("481516")

	f.enterDigits(legID, "111111222222333333481516")

	assert.Equal(t, []bool{false}, f.observer.verificationResults)
}

func TestMobile_IsNotRungByACallThatItForwardsBackToTheCompany(t *testing.T) {
	f := newFixture(t)
	f.receiveCall(danaNumber, withMobile(f.ben.toDestination()))

	f.receiveCall(companyNumber, withMobile(f.ben.toDestination()))

	assert.Len(t, f.network.dialedLegIDs, 1)
}
