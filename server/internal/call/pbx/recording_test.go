package pbx_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
)

func TestVoicemail_AnswersAfterTheRingTimeout(t *testing.T) {
	f := newFixture(t)
	danaLegID := f.receiveCall(danaNumber, f.ben.toDestination())

	f.clock.Advance(timeouts.Ring)

	assert.True(t, f.getConnection(danaLegID).isAnswered)
	assert.Equal(t, f.ben.actor.UserID, f.getConnection(danaLegID).greetingOwnerID)
}

func TestVoicemail_AnswersADeclinedCall(t *testing.T) {
	f := newFixture(t)
	callID := f.mei.start(f.ben.toDestination())

	f.ben.decline()

	assert.Equal(t, apitypes.CallPurposeVoicemail, f.mei.calls[callID].Purpose)
	f.requireTone(callID, pbx.ToneNone)
}

func TestVoicemail_AnswersWithoutRingingInDoNotDisturb(t *testing.T) {
	f := newFixture(t)

	callID := f.mei.start(withDoNotDisturb(f.ben.toDestination()))

	assert.Equal(t, apitypes.CallPurposeVoicemail, f.mei.calls[callID].Purpose)
	assert.Empty(t, f.ben.calls)
}

func TestVoicemail_AnswersForAUserAtTheCallLimit(t *testing.T) {
	f := newFixture(t)
	for range pbx.MaxCallsPerUser {
		f.connectCustomer(danaNumber, f.ben)
	}

	callID := f.mei.start(f.ben.toDestination())

	assert.Equal(t, apitypes.CallPurposeVoicemail, f.mei.calls[callID].Purpose)
}

func TestVoicemail_IsDeliveredToEveryMemberOfARingGroup(t *testing.T) {
	f := newFixture(t)
	danaLegID := f.receiveCall(danaNumber, f.ben.toDestination(), f.mei.toDestination())
	f.clock.Advance(timeouts.Ring)
	f.finishPrompt(danaLegID)

	f.machine.HandleTrunkEnded(danaLegID, apitypes.CallEndReasonHungUp)

	require.Len(t, f.observer.unanswered, 1)
	assert.Len(t, f.observer.unanswered[0].Records, 2)
	assert.Equal(t, recordedAudio, f.observer.unanswered[0].Recording)
}

func TestVoicemail_HasNoRecordingAfterAHangUpDuringTheGreeting(t *testing.T) {
	f := newFixture(t)
	callID := f.mei.start(withDoNotDisturb(f.ben.toDestination()))

	f.mei.end(callID)

	require.Len(t, f.observer.unanswered, 1)
	assert.Nil(t, f.observer.unanswered[0].Recording)
}

func TestVoicemail_IsKeptAtTheDurationLimit(t *testing.T) {
	f := newFixture(t)
	callID := f.mei.start(withDoNotDisturb(f.ben.toDestination()))
	f.finishPrompt(callID)

	f.clock.Advance(pbx.MaxVoicemailDuration)

	assert.Equal(t, apitypes.CallEndReasonDurationLimit, f.mei.getEndReason(callID))
	assert.Equal(t, recordedAudio, f.observer.unanswered[0].Recording)
}

func TestVoicemail_CountsAsUnansweredForTheCaller(t *testing.T) {
	f := newFixture(t)
	callID := f.mei.start(withDoNotDisturb(f.ben.toDestination()))

	f.mei.end(callID)

	assert.Zero(t, f.observer.records[callID].AnsweredAt)
	assert.Equal(t, apitypes.CallEndReasonNoAnswer, f.observer.records[callID].EndReason)
}

// startGreeting returns Ben's call, in which the recording has started.
func (f *fixture) startGreeting() (callID uuid.UUID) {
	callID = f.connectMedia(f.machine.RecordGreeting(f.ben.describeNewCall()))
	f.finishPrompt(callID)
	return callID
}

func TestRecordGreeting_SavesOnHangUp(t *testing.T) {
	f := newFixture(t)

	f.ben.end(f.startGreeting())

	assert.Equal(t, recordedAudio, f.observer.greetings[f.ben.actor.UserID])
}

func TestRecordGreeting_LeavesNoHistoryRow(t *testing.T) {
	f := newFixture(t)

	f.ben.end(f.startGreeting())

	assert.Empty(t, f.observer.records)
}

func TestRecordGreeting_DiscardsAnInterruptedRecording(t *testing.T) {
	f := newFixture(t)
	callID := f.startGreeting()

	f.machine.HandleMediaFailed(callID)

	assert.Empty(t, f.observer.greetings)
}
