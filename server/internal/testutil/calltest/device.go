package calltest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
)

// Device is a signed-in app with an open socket.
type Device struct {
	*testutil.Client
	User   accounttest.User
	Socket *testutil.Socket
	// Relay, if set, carries the media of the offers that the device answers.
	Relay  *Relay
	toneHz int
}

// Connect signs user in on server. The device's microphone captures toneHz.
func Connect(t testing.TB, server *testutil.Server, user accounttest.User, toneHz int) *Device {
	t.Helper()
	return ConnectClient(t, server.SignIn(t, user), user, toneHz)
}

// ConnectClient is Connect for a client that holds a token of user.
func ConnectClient(t testing.TB, client *testutil.Client, user accounttest.User, toneHz int) *Device {
	t.Helper()
	device := &Device{Client: client, User: user, Socket: client.Connect(t), toneHz: toneHz}
	// The round trip proves that the server has registered the socket.
	device.Socket.Drain(t, pbx.FrameIncoming)
	return device
}

// GetPath returns the path of callID, followed by suffix.
func GetPath(callID uuid.UUID, suffix string) string {
	return "/calls/" + callID.String() + suffix
}

// ToNumber returns the target for an extension or an outside number.
func ToNumber(number string) apitypes.CallTarget {
	return apitypes.CallTarget{Number: &number}
}

// ToTarget returns the target for the device's user.
func (d *Device) ToTarget() apitypes.CallTarget {
	return apitypes.CallTarget{UserID: &d.User.ID}
}

// RequestCall asks to call targets, and returns the response.
func (d *Device) RequestCall(t testing.TB, targets ...apitypes.CallTarget) testutil.Response {
	t.Helper()
	return d.Post(t, "/calls", apitypes.StartCallRequest{ID: uuid.New(), Targets: &targets})
}

// StartCall calls targets and returns the id of the call.
func (d *Device) StartCall(t testing.TB, targets ...apitypes.CallTarget) uuid.UUID {
	t.Helper()
	return testutil.Decode[apitypes.CallSnapshot](t, d.RequestCall(t, targets...), http.StatusCreated).ID
}

// WaitForRing returns the next incoming call.
func (d *Device) WaitForRing(t testing.TB) apitypes.CallSnapshot {
	t.Helper()
	return testutil.Receive[apitypes.CallSnapshot](t, d.Socket, pbx.FrameIncoming)
}

// Answer answers the next incoming call and returns its id.
func (d *Device) Answer(t testing.TB) uuid.UUID {
	t.Helper()
	callID := d.WaitForRing(t).ID
	d.Post(t, GetPath(callID, "/answer"), apitypes.AnswerCallRequest{}).RequireStatus(t, http.StatusOK)
	return callID
}

// End declines, cancels or leaves callID.
func (d *Device) End(t testing.TB, callID uuid.UUID) {
	t.Helper()
	d.Post(t, GetPath(callID, "/end"), nil).RequireStatus(t, http.StatusNoContent)
}

// SetHeld holds or resumes callID, and returns its snapshot.
func (d *Device) SetHeld(t testing.TB, callID uuid.UUID, isHeld bool) apitypes.CallSnapshot {
	t.Helper()
	response := d.Do(t, http.MethodPatch, GetPath(callID, "/controls"), apitypes.CallControlsRequest{IsHeld: &isHeld})
	return testutil.Decode[apitypes.CallSnapshot](t, response, http.StatusOK)
}

// ConnectMedia answers the next offer with a new phone.
func (d *Device) ConnectMedia(t testing.TB) *mediatest.Phone {
	t.Helper()
	phone := mediatest.NewPhone(t, mediatest.PhoneOptions{ToneHz: d.toneHz})
	d.AnswerOffer(t, phone)
	return phone
}

// AnswerOffer answers the next offer with phone.
func (d *Device) AnswerOffer(t testing.TB, phone *mediatest.Phone) {
	t.Helper()
	offer := testutil.Receive[apitypes.CallOffer](t, d.Socket, pbx.FrameOffer)
	if d.Relay != nil {
		offer.Sdp = d.Relay.redirectOffer(t, offer.Sdp)
	}
	sdp, err := phone.HandleOffer(offer.Sdp)
	require.NoError(t, err)
	d.Socket.Send(t, "call:answer", apitypes.CallAnswer{CallID: offer.CallID, ConnectionID: offer.ConnectionID, OfferID: offer.OfferID, Sdp: sdp})
}

// WaitForState returns the next snapshot of callID that has state.
func (d *Device) WaitForState(t testing.TB, callID uuid.UUID, state apitypes.CallState) apitypes.CallSnapshot {
	t.Helper()
	for {
		snapshot := testutil.Receive[apitypes.CallSnapshot](t, d.Socket, pbx.FrameState)
		if snapshot.ID == callID && snapshot.State == state {
			return snapshot
		}
	}
}

// WaitForHistory returns the next change of the history.
func (d *Device) WaitForHistory(t testing.TB) apitypes.CallHistoryUpdate {
	t.Helper()
	return testutil.Receive[apitypes.CallHistoryUpdate](t, d.Socket, call.FrameHistory)
}

// ListHistory returns the first page of the history.
func (d *Device) ListHistory(t testing.TB) apitypes.CallHistoryPage {
	t.Helper()
	return testutil.Decode[apitypes.CallHistoryPage](t, d.Get(t, "/calls"), http.StatusOK)
}

// Synchronize returns the device's calls and the park slots.
func (d *Device) Synchronize(t testing.TB) apitypes.CallList {
	t.Helper()
	d.Socket.Send(t, "call:sync", nil)
	return testutil.Receive[apitypes.CallList](t, d.Socket, pbx.FrameList)
}

// UpdateReachability changes the user's settings and returns all of them.
func (d *Device) UpdateReachability(t testing.TB, request apitypes.UpdateReachabilityRequest) apitypes.Reachability {
	t.Helper()
	return testutil.Decode[apitypes.Reachability](t, d.Do(t, http.MethodPatch, "/me/reachability", request), http.StatusOK)
}

// EnableDoNotDisturb turns do-not-disturb on without an end time.
func (d *Device) EnableDoNotDisturb(t testing.TB) {
	t.Helper()
	d.UpdateReachability(t, apitypes.UpdateReachabilityRequest{DoNotDisturb: &apitypes.DoNotDisturb{IsEnabled: true}})
}
