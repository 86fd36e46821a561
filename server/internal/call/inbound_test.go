package call_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call"
	"ringwell/internal/call/pbx"
	"ringwell/internal/organization"
	"ringwell/internal/testutil/calltest"
	"ringwell/internal/trunk"
)

func blockCustomer(t *testing.T, device *calltest.Device) {
	t.Helper()
	number := apitypes.BlockNumberRequest{Number: calltest.CustomerNumber}
	device.Post(t, "/blocks", number).RequireStatus(t, http.StatusCreated)
}

func routeCustomerCall(t *testing.T, f *calltest.Fixture, to string) (pbx.InboundCall, error) {
	t.Helper()
	return f.Server.Calls.RouteInbound(t.Context(), call.InboundRequest{From: calltest.CustomerNumber, To: to})
}

func TestInbound_RingsTheRouteWithItsLabel(t *testing.T) {
	f, companyNumber := startWithCompanyNumber(t)

	f.Carrier.CallCompany(companyNumber)

	ringing := f.Rosa.WaitForRing(t)
	assert.Equal(t, new(calltest.CustomerNumber), ringing.Remote.E164)
	assert.Equal(t, new("Main line"), ringing.LineLabel)
}

func TestInbound_RefusesANumberThatNoOrganizationOwns(t *testing.T) {
	f, _ := startWithCompanyNumber(t)

	legID := f.Carrier.CallCompany("+12025550199")

	f.Carrier.Events.WaitFor(t, trunk.Ended{LegID: legID, Reason: trunk.ReasonInvalidNumber})
}

func TestInbound_DropsABlockedCallerWithoutRingOrHistory(t *testing.T) {
	f, companyNumber := startWithCompanyNumber(t)
	blockCustomer(t, f.Rosa)

	legID := f.Carrier.CallCompany(companyNumber)

	f.Carrier.Events.WaitFor(t, trunk.Ended{LegID: legID, Reason: trunk.ReasonBusy})
	assert.Empty(t, f.Rosa.Socket.Drain(t, pbx.FrameIncoming))
	assert.Empty(t, f.Rosa.ListHistory(t).Calls)
}

func TestRouteInbound_LogsABlockedCall(t *testing.T) {
	f := calltest.Start(t)
	blockCustomer(t, f.Ben)

	_, err := routeCustomerCall(t, f, f.AddRoutedNumber(t, f.Ben))

	require.ErrorIs(t, err, call.ErrNoRecipient)
	assert.Contains(t, string(f.Ben.Get(t, "/blocked-attempts").Body), calltest.CustomerNumber)
}

func TestRouteInbound_StillRingsTheColleaguesOfABlockingUser(t *testing.T) {
	f := calltest.Start(t)
	blockCustomer(t, f.Ben)

	routed, err := routeCustomerCall(t, f, f.AddRoutedNumber(t, f.Ben, f.Mei))

	require.NoError(t, err)
	require.Len(t, routed.Recipients, 1)
	assert.Equal(t, f.Mei.User.ID, routed.Recipients[0].Party.UserID)
}

func TestRouteInbound_RingsAUserWithTwoRoutedExtensionsOnce(t *testing.T) {
	f := calltest.Start(t)
	f.AddExtension(t, f.Ben.User, "310")
	number := f.AddCompanyNumber(t)
	require.NoError(t, organization.SetRoute(t.Context(), f.Server.DB, number, []string{"201", "310"}))

	routed, err := routeCustomerCall(t, f, number.E164)

	require.NoError(t, err)
	assert.Len(t, routed.Recipients, 1)
}

func TestRouteInbound_AcceptsEachFormOfTheCalledNumber(t *testing.T) {
	f := calltest.Start(t)
	e164 := f.AddRoutedNumber(t, f.Ben)

	for _, to := range []string{e164, strings.TrimPrefix(e164, "+"), strings.TrimPrefix(e164, "+1")} {
		_, err := routeCustomerCall(t, f, to)
		require.NoError(t, err, to)
	}
}

func TestRouteInbound_RefusesALapsedOrganization(t *testing.T) {
	f := calltest.Start(t)
	number := f.AddRoutedNumber(t, f.Ben)
	f.UpdateOrganization(t, func(changed *organization.Organization) { changed.SubscriptionStatus = organization.SubscriptionLapsed })

	_, err := routeCustomerCall(t, f, number)

	require.ErrorIs(t, err, call.ErrUnknownCompanyNumber)
}

func TestRouteInbound_AcceptsAWithheldCallerWithAMalformedName(t *testing.T) {
	f := calltest.Start(t)

	routed, err := f.Server.Calls.RouteInbound(t.Context(), call.InboundRequest{FromName: "Da\x00na\xff", To: f.AddRoutedNumber(t, f.Ben)})

	require.NoError(t, err)
	assert.Equal(t, pbx.Party{Name: "Dana\ufffd"}, routed.Caller)
}
