package telephony_test

import (
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/app"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
	"ringwell/internal/trunk"
)

func TestShutdown_TellsThePartiesWhyTheirCallEnded(t *testing.T) {
	f := calltest.Start(t)
	callID := f.Mei.StartCall(t, f.Ben.ToTarget())
	f.Ben.Answer(t)

	f.Server.Stop()

	assert.Equal(t, new(apitypes.CallEndReasonServerRestart), f.Mei.WaitForState(t, callID, apitypes.CallStateEnded).EndReason)
}

// restartWithParkedCall returns Mei's device after a restart at which she was parked.
func restartWithParkedCall(t *testing.T) *calltest.Device {
	t.Helper()
	f := calltest.Start(t)
	f.Mei.StartCall(t, f.Ben.ToTarget())
	f.Ben.Post(t, calltest.GetPath(f.Ben.Answer(t), "/park"), nil).RequireStatus(t, http.StatusOK)
	f.Server.Restart(t)
	return calltest.Connect(t, f.Server, f.Mei.User, calltest.MeiToneHz)
}

func TestRestart_LeavesNoCallActiveAndNoSlotTaken(t *testing.T) {
	mei := restartWithParkedCall(t)

	assert.Equal(t, apitypes.CallList{Calls: []apitypes.CallSnapshot{}, ParkSlots: []apitypes.ParkSlot{}}, mei.Synchronize(t))
}

func TestRestart_KeepsTheHistoryOfAnInterruptedCall(t *testing.T) {
	mei := restartWithParkedCall(t)

	assert.Len(t, mei.ListHistory(t).Calls, 1)
}

func storeRingingCall(t *testing.T, f *calltest.Fixture) {
	t.Helper()
	require.NoError(t, f.Server.CallHistory.Save(t.Context(), pbx.Record{
		CallID:         uuid.New(),
		OrganizationID: f.Organization.ID,
		User:           pbx.Party{UserID: f.Ben.User.ID},
		Direction:      apitypes.CallDirectionIn,
		State:          apitypes.CallStateRinging,
		StartedAt:      f.Server.FakeClock.Now(),
	}))
}

func TestRestart_EndsTheRowsThatACrashLeftInProgress(t *testing.T) {
	f := calltest.Start(t)
	storeRingingCall(t, f)

	f.Server.Restart(t)

	history := f.Ben.ListHistory(t).Calls
	require.Len(t, history, 1)
	assert.Equal(t, apitypes.CallDirectionMissed, history[0].Direction)
	assert.Equal(t, new(apitypes.CallEndReasonServerRestart), history[0].EndReason)
}

func TestCrash_KeepsTheDurationOfACallUpToItsLastCheck(t *testing.T) {
	f := calltest.Start(t)
	f.Mei.StartCall(t, f.Ben.ToTarget())
	f.Ben.Answer(t)
	testutil.WaitUntil(t, "both rows are answered", func() (isAnswered bool) {
		require.NoError(t, f.Server.DB.Raw("SELECT count(answered_at) = 2 FROM calls").Scan(&isAnswered).Error)
		return isAnswered
	})
	f.Server.FakeClock.Advance(12 * time.Second)
	require.NoError(t, f.Server.Jobs.RunNow(t.Context(), app.CallProgressJobName))

	// A second node finds the data as after a crash of the first.
	f.Server.StartPeer(t)

	history := f.Ben.ListHistory(t).Calls
	require.Len(t, history, 1)
	assert.Equal(t, 12, history[0].DurationSec)
}

func TestShutdown_LetsTheCarrierRerouteACallThatStillRings(t *testing.T) {
	f := calltest.StartWithTrunk(t)
	legID := f.Carrier.CallCompany(f.AddRoutedNumber(t, f.Rosa))
	f.Rosa.WaitForRing(t)

	f.Server.Stop()

	ended := mediatest.WaitForEvents[trunk.Ended](t, &f.Carrier.Events, 1)[0]
	assert.Equal(t, trunk.Ended{LegID: legID, Reason: trunk.ReasonUnavailable}, ended)
}

func TestStart_LeavesTheCallsAloneWhenAnotherServerHasTheMediaPort(t *testing.T) {
	mediaPort := netip.MustParseAddrPort(testutil.ReserveAddress(t)).Port()
	f := calltest.Start(t, func(setup *testutil.Setup) { setup.Config.Media.Port = mediaPort })
	storeRingingCall(t, f)

	_, err := app.New(t.Context(), f.Server.Config, f.Server.Options)

	require.ErrorContains(t, err, "MEDIA_PORT")
	assert.Empty(t, f.Ben.ListHistory(t).Calls)
}
