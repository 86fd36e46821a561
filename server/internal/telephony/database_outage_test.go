package telephony_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/organization"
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

func TestDatabaseOutage_LetsAUserHangUp(t *testing.T) {
	f := calltest.Start(t)
	meiCallID := f.Mei.StartCall(t, f.Ben.ToTarget())
	benCallID := f.Ben.Answer(t)
	endOutage := startDatabaseOutage(t, f)
	defer endOutage()

	f.Ben.End(t, benCallID)

	assert.Equal(t, new(apitypes.CallEndReasonRemoteHungUp), f.Mei.WaitForState(t, meiCallID, apitypes.CallStateEnded).EndReason)
}

func TestDatabaseOutage_LetsAUserHoldACall(t *testing.T) {
	f := calltest.Start(t)
	f.Mei.StartCall(t, f.Ben.ToTarget())
	callID := f.Ben.Answer(t)
	endOutage := startDatabaseOutage(t, f)
	defer endOutage()

	held := f.Ben.SetHeld(t, callID, true)

	assert.Equal(t, apitypes.CallStateHeld, held.State)
}

func TestDatabaseOutage_LetsAUserAnswerACallThatRings(t *testing.T) {
	f := calltest.Start(t)
	meiCallID := f.Mei.StartCall(t, f.Ben.ToTarget())
	endOutage := startDatabaseOutage(t, f)
	defer endOutage()

	f.Ben.Answer(t)

	f.Mei.WaitForState(t, meiCallID, apitypes.CallStateActive)
}

func TestDatabaseOutage_RefusesToParkACallThatNobodyCouldRetrieve(t *testing.T) {
	f := calltest.Start(t)
	f.Mei.StartCall(t, f.Ben.ToTarget())
	callID := f.Ben.Answer(t)
	endOutage := startDatabaseOutage(t, f)
	defer endOutage()

	response := f.Ben.Post(t, calltest.GetPath(callID, "/park"), nil)

	response.RequireStatus(t, http.StatusServiceUnavailable)
}

func TestDatabaseOutage_RefusesACommandWithAnInvalidToken(t *testing.T) {
	f := calltest.Start(t)
	callID := f.Mei.StartCall(t, f.Ben.ToTarget())
	endOutage := startDatabaseOutage(t, f)
	defer endOutage()

	response := testutil.NewRemoteClient(f.Server.URL, "invalid").Post(t, calltest.GetPath(callID, "/end"), nil)

	response.RequireStatus(t, http.StatusUnauthorized)
}

// answerInOutage returns the response to Ben's answer of callID while the database is unavailable.
func answerInOutage(t *testing.T, f *calltest.Fixture, callID uuid.UUID) testutil.Response {
	t.Helper()
	endOutage := startDatabaseOutage(t, f)
	defer endOutage()
	return f.Ben.Post(t, calltest.GetPath(callID, "/answer"), apitypes.AnswerCallRequest{})
}

func ringBen(t *testing.T, f *calltest.Fixture) (callID uuid.UUID) {
	t.Helper()
	f.Mei.StartCall(t, f.Ben.ToTarget())
	return f.Ben.WaitForRing(t).ID
}

func savePlan(t *testing.T, f *calltest.Fixture, status organization.SubscriptionStatus) {
	t.Helper()
	f.Organization.SubscriptionStatus = status
	require.NoError(t, f.Server.Auth.SaveOrganization(t.Context(), &f.Organization))
}

func TestDatabaseOutage_RefusesTheAnswerOfADeactivatedUser(t *testing.T) {
	f := calltest.Start(t)
	callID := ringBen(t, f)
	require.NoError(t, f.Server.Auth.DeactivateUser(t.Context(), f.Ben.User.User))

	answerInOutage(t, f, callID).RequireStatus(t, http.StatusUnauthorized)
}

func TestDatabaseOutage_RefusesASessionThatFailedAnEarlierCheck(t *testing.T) {
	f := calltest.Start(t)
	callID := ringBen(t, f)
	require.NoError(t, f.Server.DB.Delete(&f.Ben.User.Session).Error)
	f.Ben.Get(t, "/me").RequireStatus(t, http.StatusUnauthorized)

	answerInOutage(t, f, callID).RequireStatus(t, http.StatusUnauthorized)
}

func TestDatabaseOutage_RefusesAnAnswerUnderALapsedPlan(t *testing.T) {
	f := calltest.Start(t)
	callID := ringBen(t, f)
	savePlan(t, f, organization.SubscriptionLapsed)

	answerInOutage(t, f, callID).RequireStatus(t, http.StatusPaymentRequired)
}

func TestDatabaseOutage_LetsAUserAnswerUnderARenewedPlan(t *testing.T) {
	f := calltest.Start(t)
	savePlan(t, f, organization.SubscriptionLapsed)
	savePlan(t, f, organization.SubscriptionActive)
	f.Mei = calltest.Connect(t, f.Server, f.Mei.User, calltest.MeiToneHz)
	f.Ben = calltest.Connect(t, f.Server, f.Ben.User, calltest.BenToneHz)

	answerInOutage(t, f, ringBen(t, f)).RequireStatus(t, http.StatusOK)
}

func TestStalledDatabase_LetsAUserHangUp(t *testing.T) {
	t.Parallel()
	f := calltest.Start(t)
	callID := f.Mei.StartCall(t, f.Ben.ToTarget())
	lock := f.Server.DB.Begin()
	defer lock.Rollback()
	require.NoError(t, lock.Exec("LOCK TABLE sessions").Error)

	f.Mei.End(t, callID)

	assert.Zero(t, f.Server.Telephony.CountLegs())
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
	f.SpeakAfterTone(t, customerPhone, pbx.MaxVoicemailDuration, calltest.CustomerToneHz)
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
