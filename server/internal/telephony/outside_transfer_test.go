package telephony_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/app"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/organization"
	"ringwell/internal/testutil/calltest"
	"ringwell/internal/trunk"
	"ringwell/internal/trunk/trunktest"
)

const outsideTargetNumber = "+15551230001"

// outsideCall is a customer's call that Rosa has transferred to an outside number, so that no device is in it.
type outsideCall struct {
	*calltest.Fixture
	customerLegID, targetLegID uuid.UUID
}

func transferCustomerOutside(t *testing.T) outsideCall {
	t.Helper()
	c := connectCustomer(t)
	request := apitypes.TransferCallRequest{Target: new(calltest.ToNumber(outsideTargetNumber))}
	c.Rosa.Post(t, calltest.GetPath(c.callID, "/transfer"), request).RequireStatus(t, http.StatusNoContent)
	targetLegID := c.Carrier.WaitForCall(t).LegID
	c.Carrier.Answer(targetLegID)
	c.customerPhone.SetTone(calltest.MeiToneHz)
	mediatest.WaitForFrequencies(t, c.Carrier.ConnectPhone(targetLegID), calltest.MeiToneHz)
	return outsideCall{Fixture: c.Fixture, customerLegID: c.carrierLegID, targetLegID: targetLegID}
}

func (c outsideCall) waitForBothHangUps(t *testing.T) {
	t.Helper()
	c.Carrier.Events.WaitFor(t, trunk.Ended{LegID: c.customerLegID, Reason: trunk.ReasonHungUp})
	c.Carrier.Events.WaitFor(t, trunk.Ended{LegID: c.targetLegID, Reason: trunk.ReasonHungUp})
}

func TestOutsideTransfer_EndsWhenThePlanLapses(t *testing.T) {
	c := transferCustomerOutside(t)
	c.UpdateOrganization(t, func(changed *organization.Organization) { changed.SubscriptionStatus = organization.SubscriptionLapsed })

	require.NoError(t, c.Server.Jobs.RunNow(t.Context(), app.CallCheckJobName))

	c.waitForBothHangUps(t)
}

func TestOutsideTransfer_ContinuesWhileThePlanIsActive(t *testing.T) {
	c := transferCustomerOutside(t)

	require.NoError(t, c.Server.Jobs.RunNow(t.Context(), app.CallCheckJobName))

	assert.Equal(t, 2, c.Server.Telephony.CountLegs())
}

func TestOutsideTransfer_EndsAtTheDurationLimit(t *testing.T) {
	c := transferCustomerOutside(t)

	c.Server.FakeClock.Advance(trunktest.MaxCallDuration)

	c.waitForBothHangUps(t)
}
