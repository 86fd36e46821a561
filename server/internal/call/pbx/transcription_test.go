package pbx_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/audio"
)

func (f *fixture) listTranscribedLegs() []uuid.UUID {
	var legIDs []uuid.UUID
	for _, speakers := range f.observer.speakersByBridge {
		for _, speaker := range speakers {
			legIDs = append(legIDs, speaker.LegID)
		}
	}
	return legIDs
}

func TestTranscription_IsOffByDefault(t *testing.T) {
	f := newFixture(t)

	danaLegID, _ := f.connectCustomer(danaNumber, f.rosa)

	assert.Empty(t, f.listTranscribedLegs())
	assert.Zero(t, f.getConnection(danaLegID).promptCount)
}

func TestTranscription_TellsEveryParty(t *testing.T) {
	f := newFixture(t)
	f.organization.IsTranscriptionEnabled = true

	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)

	assert.True(t, f.rosa.calls[callID].IsTranscribing)
	assert.Equal(t, audio.PromptTranscriptionNotice, f.getConnection(danaLegID).prompt)
}

func TestTranscription_IsAnnouncedOnceToAPhoneLine(t *testing.T) {
	f := newFixture(t)
	f.organization.IsTranscriptionEnabled = true
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)

	f.rosa.setHeld(callID, true)
	f.rosa.setHeld(callID, false)

	assert.Equal(t, 1, f.getConnection(danaLegID).promptCount)
}

func TestTranscription_ExcludesHeldTime(t *testing.T) {
	f := newFixture(t)
	f.organization.IsTranscriptionEnabled = true
	_, callID := f.connectCustomer(danaNumber, f.rosa)

	f.rosa.setHeld(callID, true)

	assert.Empty(t, f.listTranscribedLegs())
}

func TestTranscription_IncludesATransferTargetOnlyFromTheAnswer(t *testing.T) {
	f := newFixture(t)
	f.organization.IsTranscriptionEnabled = true
	danaLegID, callID := f.connectCustomer(danaNumber, f.rosa)
	require.NoError(t, f.rosa.tryTransferBlind(callID, f.ben.toDestination()))
	require.Empty(t, f.listTranscribedLegs())

	benCallID := f.ben.answer()

	assert.Equal(t, []uuid.UUID{danaLegID, benCallID}, f.listTranscribedLegs())
}

func TestTranscription_IsNotAnnouncedBetweenTwoOutsideParties(t *testing.T) {
	f := newFixture(t)
	f.organization.IsTranscriptionEnabled = true
	_, callID := f.connectCustomer(danaNumber, f.rosa)
	require.NoError(t, f.rosa.tryTransferBlind(callID, toOutside(luisNumber)))

	f.machine.HandleTrunkAnswered(f.getLatestDialedLeg())

	assert.Zero(t, f.getConnection(f.getLatestDialedLeg()).promptCount)
}
