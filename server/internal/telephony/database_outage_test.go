package telephony_test

import (
	"context"
	"fmt"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

// startDatabaseOutage makes PostgreSQL drop and refuse every connection to the fixture's database until end is called.
func startDatabaseOutage(t *testing.T, f *calltest.Fixture) (end func()) {
	t.Helper()
	settings, err := pgx.ParseConfig(f.Server.Config.DatabaseURL)
	require.NoError(t, err)
	databaseName := settings.Database
	settings.Database = "postgres"
	maintenance, err := pgx.ConnectConfig(t.Context(), settings)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, maintenance.Close(context.Background())) })
	allowConnections := func(isAllowed bool) {
		_, err := maintenance.Exec(t.Context(), fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", pgx.Identifier{databaseName}.Sanitize(), isAllowed))
		require.NoError(t, err)
	}

	allowConnections(false)
	_, err = maintenance.Exec(t.Context(),
		"SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity WHERE datname = $1 AND backend_type = 'client backend'",
		databaseName, testutil.Timeout.Milliseconds())
	require.NoError(t, err)
	require.Error(t, f.Server.DB.Exec("SELECT").Error)
	return func() { allowConnections(true) }
}

func TestDatabaseOutage_KeepsTheAudioOfACall(t *testing.T) {
	c := connectCustomer(t)
	endOutage := startDatabaseOutage(t, c.Fixture)
	defer endOutage()

	c.rosaPhone.SetTone(calltest.BenToneHz)
	c.customerPhone.SetTone(calltest.MeiToneHz)

	mediatest.WaitForFrequencies(t, c.customerPhone, calltest.BenToneHz)
	mediatest.WaitForFrequencies(t, c.rosaPhone, calltest.MeiToneHz)
}

func TestDatabaseOutage_IsFollowedByTheHistoryOfACallThatEndedInIt(t *testing.T) {
	c := connectCustomer(t)
	endOutage := startDatabaseOutage(t, c.Fixture)
	c.Server.FakeClock.Advance(12 * time.Second)
	c.Carrier.HangUp(c.carrierLegID)
	c.Rosa.WaitForState(t, c.callID, apitypes.CallStateEnded)

	endOutage()

	record := c.Rosa.WaitForHistory(t).Call
	assert.Equal(t, c.callID, record.ID)
	assert.Equal(t, 12, record.DurationSec)
}

func TestDatabaseOutage_IsFollowedByAVoicemailThatWasLeftInIt(t *testing.T) {
	t.Parallel()
	f := calltest.StartWithTrunk(t)
	legID := f.Carrier.CallCompany(f.AddRoutedNumber(t, f.Rosa))
	f.Rosa.WaitForRing(t)
	customerPhone := f.Carrier.ConnectPhone(legID)
	endOutage := startDatabaseOutage(t, f)
	f.Server.FakeClock.Advance(pbx.GetDefaultTimeouts().Ring)
	testutil.WaitUntil(t, "the recording starts", func() bool { return f.Server.FakeClock.HasTimer(pbx.MaxVoicemailDuration) })
	customerPhone.Speak(audio.GenerateTone(2*time.Second, calltest.CustomerToneHz))
	testutil.WaitUntil(t, "the customer has spoken", func() bool { return !customerPhone.IsSpeaking() })
	f.Carrier.HangUp(legID)
	testutil.WaitUntil(t, "the call has ended", func() bool { return f.Server.Telephony.CountLegs() == 0 })

	endOutage()

	testutil.WaitUntil(t, "Rosa has the voicemail", func() bool { return f.Rosa.WaitForHistory(t).Call.Voicemail != nil })
}

func TestSlowRouting_DoesNotDelayTheEndOfAnotherCall(t *testing.T) {
	c := connectCustomer(t)
	benNumber := c.AddRoutedNumber(t, c.Ben)
	lock := c.Server.DB.Begin()
	defer lock.Rollback()
	require.NoError(t, lock.Exec("LOCK TABLE company_number_routes").Error)
	c.Carrier.CallCompany(benNumber)
	testutil.WaitUntil(t, "routing waits for the lock", func() (isWaiting bool) {
		require.NoError(t, lock.Raw("SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))").Scan(&isWaiting).Error)
		return isWaiting
	})

	c.Carrier.HangUp(c.carrierLegID)

	c.Rosa.WaitForState(t, c.callID, apitypes.CallStateEnded)
	require.NoError(t, lock.Commit().Error)
	assert.Equal(t, new(calltest.CustomerNumber), c.Ben.WaitForRing(t).Remote.E164, "the slow call has not timed out meanwhile")
}
