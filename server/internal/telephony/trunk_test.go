package telephony_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ringwell/internal/apitypes"
	"ringwell/internal/media"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
	"ringwell/internal/trunk"
)

// customerCall is an inbound call that Rosa has answered, with audio flowing.
type customerCall struct {
	*calltest.Fixture
	callID        uuid.UUID
	carrierLegID  uuid.UUID
	customerPhone *mediatest.Phone
	rosaPhone     *mediatest.Phone
}

func connectCustomer(t *testing.T) customerCall {
	t.Helper()
	f := calltest.StartWithTrunk(t)
	legID := f.Carrier.CallCompany(f.AddRoutedNumber(t, f.Rosa))
	connected := customerCall{
		Fixture: f, callID: f.Rosa.Answer(t), carrierLegID: legID, rosaPhone: f.Rosa.ConnectMedia(t), customerPhone: f.Carrier.ConnectPhone(legID),
	}
	mediatest.WaitForFrequencies(t, connected.customerPhone, calltest.RosaToneHz)
	mediatest.WaitForFrequencies(t, connected.rosaPhone, calltest.CustomerToneHz)
	return connected
}

func TestHold_SeparatesTheAudioOfBothParties(t *testing.T) {
	c := connectCustomer(t)

	c.Rosa.SetHeld(t, c.callID, true)

	mediatest.WaitForFrequencies(t, c.rosaPhone)
	testutil.WaitUntil(t, "the customer hears music in place of Rosa", func() bool {
		heardHz := c.customerPhone.DetectFrequencies()
		return len(heardHz) > 0 && !slices.Contains(heardHz, calltest.RosaToneHz)
	})
}

func TestPark_HandsTheCustomersAudioToTheRetriever(t *testing.T) {
	c := connectCustomer(t)
	slot := testutil.Decode[apitypes.ParkSlot](t, c.Rosa.Post(t, calltest.GetPath(c.callID, "/park"), nil), http.StatusOK)

	c.Ben.Post(t, "/parked-calls/"+slot.CallID.String()+"/retrieve", apitypes.NewCallRequest{ID: uuid.New()}).RequireStatus(t, http.StatusCreated)

	mediatest.WaitForFrequencies(t, c.Ben.ConnectMedia(t), calltest.CustomerToneHz)
	mediatest.WaitForFrequencies(t, c.customerPhone, calltest.BenToneHz)
}

func TestDigits_ReachTheCarrier(t *testing.T) {
	c := connectCustomer(t)

	c.Rosa.Post(t, calltest.GetPath(c.callID, "/digits"), apitypes.CallDigitsRequest{Digits: "7"}).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, "7", mediatest.WaitForEvents[media.DigitReceived](t, &c.Carrier.Engine.Events, 1)[0].Digit)
}

func TestOutbound_EndsWithTheCarriersReason(t *testing.T) {
	f := calltest.StartWithTrunk(t)
	f.AddRoutedNumber(t)
	callID := f.Ben.StartCall(t, calltest.ToNumber(calltest.CustomerNumber))

	f.Carrier.Reject(f.Carrier.WaitForCall(t).LegID, trunk.ReasonInvalidNumber)

	assert.Equal(t, new(apitypes.CallEndReasonNumberNotFound), f.Ben.WaitForState(t, callID, apitypes.CallStateEnded).EndReason)
}
