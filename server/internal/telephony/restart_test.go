package telephony_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
	"ringwell/internal/testutil/calltest"
)

func TestShutdown_TellsThePartiesWhyTheirCallEnded(t *testing.T) {
	f := calltest.Start(t)
	callID := f.Mei.StartCall(t, f.Ben.ToTarget())
	f.Ben.Answer(t)

	f.Server.Stop()

	assert.Equal(t, new(apitypes.CallEndReasonServerRestart), f.Mei.WaitForState(t, callID, apitypes.CallStateEnded).EndReason)
}

func TestRestart_LeavesNoCallActiveAndNoSlotTaken(t *testing.T) {
	f := calltest.Start(t)
	f.Mei.StartCall(t, f.Ben.ToTarget())
	f.Ben.Post(t, calltest.GetPath(f.Ben.Answer(t), "/park"), nil).RequireStatus(t, http.StatusOK)

	f.Server.Restart(t)

	mei := calltest.Connect(t, f.Server, f.Mei.User, calltest.MeiToneHz)
	assert.Equal(t, apitypes.CallList{Calls: []apitypes.CallSnapshot{}, ParkSlots: []apitypes.ParkSlot{}}, mei.Synchronize(t))
	assert.Len(t, mei.ListHistory(t).Calls, 1)
}

func TestRestart_EndsTheRowsThatACrashLeftInProgress(t *testing.T) {
	f := calltest.Start(t)
	require.NoError(t, f.Server.CallHistory.Save(t.Context(), pbx.Record{
		CallID:         uuid.New(),
		OrganizationID: f.Organization.ID,
		User:           pbx.Party{UserID: f.Ben.User.ID},
		Direction:      apitypes.CallDirectionIn,
		State:          apitypes.CallStateRinging,
		StartedAt:      f.Server.FakeClock.Now(),
	}))

	f.Server.Restart(t)

	history := f.Ben.ListHistory(t).Calls
	require.Len(t, history, 1)
	assert.Equal(t, apitypes.CallDirectionMissed, history[0].Direction)
	assert.Equal(t, new(apitypes.CallEndReasonServerRestart), history[0].EndReason)
}
