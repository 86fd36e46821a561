package reachability_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/reachability"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
	"ringwell/internal/trunk"
)

const mobileNumber = "+15551239999"

func enableDoNotDisturbFor(t *testing.T, f *calltest.Fixture, duration time.Duration) {
	t.Helper()
	requested := apitypes.DoNotDisturb{IsEnabled: true, Until: new(f.Server.FakeClock.Now().Add(duration))}
	f.Ben.UpdateReachability(t, apitypes.UpdateReachabilityRequest{DoNotDisturb: &requested})
	f.Ben.Socket.Drain(t, reachability.FrameUpdate)
}

func getSettings(t *testing.T, device *calltest.Device) apitypes.Reachability {
	t.Helper()
	return testutil.Decode[apitypes.Reachability](t, device.Get(t, "/me/reachability"), http.StatusOK)
}

// startWithVerifiedMobile returns a fixture in which companyNumber rings Ben and Ben's mobile.
func startWithVerifiedMobile(t *testing.T) (f *calltest.Fixture, companyNumber string) {
	t.Helper()
	f = calltest.StartWithTrunk(t)
	verification := pbx.Verification{UserID: f.Ben.User.ID, Call: pbx.OutboundCall{To: mobileNumber}}
	require.NoError(t, f.Server.Reachability.CompleteVerification(t.Context(), verification, true))
	return f, f.AddRoutedNumber(t, f.Ben)
}

func requestVerification(t *testing.T, device *calltest.Device) testutil.Response {
	t.Helper()
	return device.Post(t, "/me/mobile", apitypes.VerifyMobileRequest{Number: mobileNumber})
}

// answerMobile answers the server's next call, and enters digits once its prompt is audible.
func answerMobile(t *testing.T, carrier *calltest.Carrier, digits string) *mediatest.Phone {
	t.Helper()
	legID := carrier.WaitForCall(t).LegID
	carrier.Answer(legID)
	phone := carrier.ConnectPhone(legID)
	testutil.WaitUntil(t, "the prompt plays", func() bool { return len(phone.DetectFrequencies()) > 0 })
	carrier.Engine.SendDigits(legID, digits)
	return phone
}

func TestDoNotDisturb_SendsTheCallerToVoicemail(t *testing.T) {
	f := calltest.Start(t)
	enableDoNotDisturbFor(t, f, time.Hour)

	started := testutil.Decode[apitypes.CallSnapshot](t, f.Mei.RequestCall(t, f.Ben.ToTarget()), http.StatusCreated)

	assert.Equal(t, apitypes.CallPurposeVoicemail, started.Purpose)
	assert.Empty(t, f.Ben.Socket.Drain(t, pbx.FrameIncoming))
}

func TestDoNotDisturb_RingsAgainFromItsEndTime(t *testing.T) {
	f := calltest.Start(t)
	enableDoNotDisturbFor(t, f, time.Hour)
	f.Server.FakeClock.Advance(time.Hour)

	f.Mei.StartCall(t, f.Ben.ToTarget())

	assert.Equal(t, apitypes.CallStateRinging, f.Ben.WaitForRing(t).State)
}

func TestDoNotDisturb_AnnouncesItsExpiry(t *testing.T) {
	f := calltest.Start(t)
	enableDoNotDisturbFor(t, f, time.Hour)
	f.Server.FakeClock.Advance(time.Hour)

	require.NoError(t, f.Server.Reachability.ExpireDoNotDisturb(t.Context()))

	assert.False(t, testutil.Receive[apitypes.Reachability](t, f.Ben.Socket, reachability.FrameUpdate).DoNotDisturb.IsEnabled)
}

func TestDoNotDisturb_RejectsAnEndTimeInThePast(t *testing.T) {
	f := calltest.Start(t)
	requested := apitypes.DoNotDisturb{IsEnabled: true, Until: new(f.Server.FakeClock.Now().Add(-time.Minute))}

	response := f.Ben.Do(t, http.MethodPatch, "/me/reachability", apitypes.UpdateReachabilityRequest{DoNotDisturb: &requested})

	response.RequireError(t, http.StatusBadRequest, "invalid_request")
}

func TestUpdate_KeepsTheSettingsThatItDoesNotName(t *testing.T) {
	f := calltest.Start(t)
	f.Ben.EnableDoNotDisturb(t)

	settings := f.Ben.UpdateReachability(t, apitypes.UpdateReachabilityRequest{EmailsMissedCalls: new(true)})

	assert.Equal(t, apitypes.Reachability{DoNotDisturb: apitypes.DoNotDisturb{IsEnabled: true}, EmailsMissedCalls: true}, settings)
}

func TestUpdate_RejectsRingingAnUnverifiedMobile(t *testing.T) {
	f := calltest.Start(t)

	response := f.Ben.Do(t, http.MethodPatch, "/me/reachability", apitypes.UpdateReachabilityRequest{RingsMobile: new(true)})

	response.RequireError(t, http.StatusConflict, "mobile_not_verified")
}

func TestVerifyMobile_StoresTheNumberOnceTheCodeIsEntered(t *testing.T) {
	f := calltest.StartWithTrunk(t)
	f.AddRoutedNumber(t)
	verification := testutil.Decode[apitypes.MobileVerification](t, requestVerification(t, f.Ben), http.StatusAccepted)

	answerMobile(t, f.Carrier, verification.Code)

	require.True(t, testutil.Receive[apitypes.MobileVerificationResult](t, f.Ben.Socket, reachability.FrameVerification).IsVerified)
	assert.Equal(t, apitypes.Reachability{MobileNumber: new(mobileNumber), RingsMobile: true}, getSettings(t, f.Ben))
}

func TestVerifyMobile_StoresNothingWhenTheCallFails(t *testing.T) {
	f := calltest.StartWithTrunk(t)
	f.AddRoutedNumber(t)
	requestVerification(t, f.Ben).RequireStatus(t, http.StatusAccepted)

	f.Carrier.Reject(f.Carrier.WaitForCall(t).LegID, trunk.ReasonBusy)

	require.False(t, testutil.Receive[apitypes.MobileVerificationResult](t, f.Ben.Socket, reachability.FrameVerification).IsVerified)
	assert.Zero(t, getSettings(t, f.Ben))
}

// exhaustVerifications returns a fixture in which Ben has used up the verification calls of this hour.
func exhaustVerifications(t *testing.T) *calltest.Fixture {
	t.Helper()
	f := calltest.StartWithTrunk(t)
	f.AddRoutedNumber(t)
	for range reachability.MaxVerificationsPerHour {
		requestVerification(t, f.Ben).RequireStatus(t, http.StatusAccepted)
	}
	return f
}

func TestVerifyMobile_IsLimitedPerHour(t *testing.T) {
	f := exhaustVerifications(t)

	response := requestVerification(t, f.Ben)

	response.RequireError(t, http.StatusTooManyRequests, "rate_limited")
}

func TestVerifyMobile_IsAllowedAgainAfterAnHour(t *testing.T) {
	f := exhaustVerifications(t)

	f.Server.FakeClock.Advance(time.Hour)

	requestVerification(t, f.Ben).RequireStatus(t, http.StatusAccepted)
}

func TestMobile_HearsTheCustomerAfterPressingOne(t *testing.T) {
	f, companyNumber := startWithVerifiedMobile(t)
	customerLegID := f.Carrier.CallCompany(companyNumber)

	mobilePhone := answerMobile(t, f.Carrier, "1")

	f.Carrier.ConnectPhone(customerLegID)
	mediatest.WaitForFrequencies(t, mobilePhone, calltest.CustomerToneHz)
}

func TestDeleteMobile_StopsRingingIt(t *testing.T) {
	f, companyNumber := startWithVerifiedMobile(t)

	f.Ben.Do(t, http.MethodDelete, "/me/mobile", nil).RequireStatus(t, http.StatusOK)

	routed, err := f.Server.Calls.RouteInbound(t.Context(), call.InboundRequest{To: companyNumber})
	require.NoError(t, err)
	assert.Nil(t, routed.Recipients[0].Mobile)
}
