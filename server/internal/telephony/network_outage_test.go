package telephony_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

// interruptedCall is a call between Mei and Ben, whose network drops every packet.
type interruptedCall struct {
	*calltest.Fixture
	benCallID          uuid.UUID
	benPhone, meiPhone *mediatest.Phone
}

// interruptCall returns during the outage, once Mei has been told that Ben is reconnecting.
func interruptCall(t *testing.T) interruptedCall {
	t.Helper()
	f := calltest.Start(t)
	f.Ben.Relay = calltest.StartRelay(t)
	f.Mei.StartCall(t, f.Ben.ToTarget())
	c := interruptedCall{Fixture: f, meiPhone: f.Mei.ConnectMedia(t), benCallID: f.Ben.Answer(t), benPhone: f.Ben.ConnectMedia(t)}
	c.waitForAudioBothWays(t)

	f.Ben.Relay.StartOutage()

	mediatest.WaitForFrequencies(t, c.benPhone)
	mediatest.WaitForFrequencies(t, c.meiPhone)
	c.waitUntilReconnecting(t, true)
	return c
}

func (c interruptedCall) waitForAudioBothWays(t *testing.T) {
	t.Helper()
	mediatest.WaitForFrequencies(t, c.benPhone, calltest.MeiToneHz)
	mediatest.WaitForFrequencies(t, c.meiPhone, calltest.BenToneHz)
}

func (c interruptedCall) waitUntilReconnecting(t *testing.T, expected bool) {
	t.Helper()
	testutil.WaitUntil(t, "Mei sees the state of Ben's connection", func() bool {
		snapshot := testutil.Receive[apitypes.CallSnapshot](t, c.Mei.Socket, pbx.FrameState)
		return slices.ContainsFunc(snapshot.Participants, func(participant apitypes.CallParticipant) bool {
			return participant.ID == c.benCallID && participant.IsReconnecting == expected
		})
	})
}

func TestNetworkOutage_EndsInTheSameCallWithAudioBothWays(t *testing.T) {
	t.Parallel()
	c := interruptCall(t)

	c.Ben.Relay.EndOutage()

	c.waitUntilReconnecting(t, false)

	c.waitForAudioBothWays(t)
}

func TestNetworkChange_KeepsTheCallWithAudioBothWays(t *testing.T) {
	t.Parallel()
	c := interruptCall(t)
	c.Ben.Relay = calltest.StartRelay(t)

	c.Ben.Socket.Send(t, "call:reconnect", apitypes.CallReconnect{CallID: c.benCallID})
	c.Ben.AnswerOffer(t, c.benPhone)

	c.waitUntilReconnecting(t, false)
	c.waitForAudioBothWays(t)
}
