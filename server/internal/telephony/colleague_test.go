package telephony_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/app"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/organization"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

func TestCall_CarriesAudioBothWays(t *testing.T) {
	f := calltest.Start(t)
	f.Mei.StartCall(t, f.Ben.ToTarget())
	meiPhone := f.Mei.ConnectMedia(t)

	f.Ben.Answer(t)
	benPhone := f.Ben.ConnectMedia(t)

	mediatest.WaitForFrequencies(t, meiPhone, calltest.BenToneHz)
	mediatest.WaitForFrequencies(t, benPhone, calltest.MeiToneHz)
}

func TestCall_ContinuesOnANewConnectionAfterARelaunch(t *testing.T) {
	f := calltest.Start(t)
	f.Mei.StartCall(t, f.Ben.ToTarget())
	meiPhone := f.Mei.ConnectMedia(t)
	callID := f.Ben.Answer(t)
	require.NoError(t, f.Ben.ConnectMedia(t).Close())
	relaunched := calltest.Connect(t, f.Server, f.Ben.User, calltest.RosaToneHz)

	relaunched.Socket.Send(t, "call:reconnect", apitypes.CallReconnect{CallID: callID, IsNewConnection: new(true)})

	mediatest.WaitForFrequencies(t, relaunched.ConnectMedia(t), calltest.MeiToneHz)
	mediatest.WaitForFrequencies(t, meiPhone, calltest.RosaToneHz)
}

func TestCall_EndsWhenTheDeviceSignsOut(t *testing.T) {
	f := calltest.Start(t)
	callID := f.Mei.StartCall(t, f.Ben.ToTarget())
	f.Ben.Answer(t)

	f.Ben.Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	ended := f.Mei.WaitForState(t, callID, apitypes.CallStateEnded)
	assert.Equal(t, new(apitypes.CallEndReasonRemoteHungUp), ended.EndReason)
}

func TestSDPAnswer_ReportsAnInvalidDescription(t *testing.T) {
	f := calltest.Start(t)
	f.Mei.StartCall(t, f.Ben.ToTarget())
	offer := testutil.Receive[apitypes.CallOffer](t, f.Mei.Socket, pbx.FrameOffer)

	f.Mei.Socket.Send(t, "call:answer", apitypes.CallAnswer{CallID: offer.CallID, OfferID: offer.OfferID, Sdp: "not SDP"})

	assert.Equal(t, "invalid_request", testutil.Receive[apitypes.Error](t, f.Mei.Socket, "error").Code)
}

func TestRemoveParticipant_SilencesThatPartyForTheOthers(t *testing.T) {
	f := calltest.Start(t)
	callID := f.Rosa.StartCall(t, f.Ben.ToTarget(), f.Mei.ToTarget())
	rosaPhone := f.Rosa.ConnectMedia(t)
	f.Ben.Answer(t)
	f.Ben.ConnectMedia(t)
	meiCallID := f.Mei.Answer(t)
	meiPhone := f.Mei.ConnectMedia(t)
	mediatest.WaitForFrequencies(t, rosaPhone, calltest.BenToneHz, calltest.MeiToneHz)

	f.Rosa.Do(t, http.MethodDelete, calltest.GetPath(callID, "/participants/"+meiCallID.String()), nil).RequireStatus(t, http.StatusNoContent)

	mediatest.WaitForFrequencies(t, rosaPhone, calltest.BenToneHz)
	mediatest.WaitForFrequencies(t, meiPhone)
}

func TestCall_EndsWhenADeactivatedUserHasNoSocket(t *testing.T) {
	f := calltest.Start(t)
	callID := f.Mei.StartCall(t, f.Ben.ToTarget())
	f.Ben.Answer(t)
	f.Ben.Socket.Close()
	require.NoError(t, organization.SetUserActive(t.Context(), f.Server.DB, f.Ben.User.User, false))

	require.NoError(t, f.Server.Jobs.RunNow(t.Context(), app.CallCheckJobName))

	ended := f.Mei.WaitForState(t, callID, apitypes.CallStateEnded)
	assert.Equal(t, new(apitypes.CallEndReasonRemoteHungUp), ended.EndReason)
}

func TestAnswerCall_RefusesASessionThatHasSignedOut(t *testing.T) {
	f := calltest.Start(t)
	f.Mei.StartCall(t, f.Ben.ToTarget())
	callID := f.Ben.WaitForRing(t).ID
	f.Ben.Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	response := f.Ben.Post(t, calltest.GetPath(callID, "/answer"), apitypes.AnswerCallRequest{})

	response.RequireStatus(t, http.StatusUnauthorized)
}
