package call_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/organization"
	"ringwell/internal/testutil/calltest"
	"ringwell/internal/trunk"
)

const (
	premiumRateNumber = "+19005550123"
	jamaicanNumber    = "+18765550123"
)

// startWithCompanyNumber returns a fixture with a trunk and a number that rings Rosa.
func startWithCompanyNumber(t *testing.T) (f *calltest.Fixture, companyNumber string) {
	t.Helper()
	f = calltest.StartWithTrunk(t)
	return f, f.AddRoutedNumber(t, f.Rosa)
}

func TestOutbound_PresentsTheCompanyNumberAndName(t *testing.T) {
	f, companyNumber := startWithCompanyNumber(t)

	f.Ben.StartCall(t, calltest.ToNumber("(555) 123-0000"))

	presented := f.Carrier.WaitForCall(t)
	assert.Equal(t, trunk.Incoming{LegID: presented.LegID, From: companyNumber, FromName: f.Organization.Name, To: calltest.CustomerNumber}, presented)
}

func TestOutbound_PresentsTheChosenCallerID(t *testing.T) {
	f, _ := startWithCompanyNumber(t)
	chosen := f.AddRoutedNumber(t)
	targets := []apitypes.CallTarget{calltest.ToNumber(calltest.CustomerNumber)}

	f.Ben.Post(t, "/calls", apitypes.StartCallRequest{ID: uuid.New(), Targets: &targets, CallerID: &chosen}).RequireStatus(t, http.StatusCreated)

	assert.Equal(t, chosen, f.Carrier.WaitForCall(t).From)
}

func TestOutbound_RejectsACallerIDAssignedToSomeoneElse(t *testing.T) {
	f, _ := startWithCompanyNumber(t)
	private := f.AddCompanyNumber(t)
	require.NoError(t, organization.SetAssignees(t.Context(), f.Server.DB, &private, []string{f.Rosa.User.Email}))
	targets := []apitypes.CallTarget{calltest.ToNumber(calltest.CustomerNumber)}

	response := f.Ben.Post(t, "/calls", apitypes.StartCallRequest{ID: uuid.New(), Targets: &targets, CallerID: &private.E164})

	response.RequireError(t, http.StatusForbidden, "invalid_caller_id")
}

func TestPolicy_RefusesADestinationInEveryOperationThatDials(t *testing.T) {
	f, _ := startWithCompanyNumber(t)
	callID := f.Mei.StartCall(t, f.Ben.ToTarget())
	f.Ben.Answer(t)
	for _, number := range []string{premiumRateNumber, jamaicanNumber} {
		target := calltest.ToNumber(number)
		for path, body := range map[string]any{
			"/calls":                                  apitypes.StartCallRequest{ID: uuid.New(), Targets: &[]apitypes.CallTarget{target}},
			calltest.GetPath(callID, "/transfer"):     apitypes.TransferCallRequest{Target: &target},
			calltest.GetPath(callID, "/participants"): apitypes.InviteParticipantsRequest{Targets: []apitypes.CallTarget{target}},
			"/me/mobile":                              apitypes.VerifyMobileRequest{Number: number},
		} {
			f.Mei.Post(t, path, body).RequireError(t, http.StatusForbidden, "destination_not_allowed")
		}
	}
}

func TestPolicy_PermitsACountryThatTheProviderAllows(t *testing.T) {
	f, _ := startWithCompanyNumber(t)
	f.UpdateOrganization(t, func(changed *organization.Organization) { changed.AllowedCountries = []string{"JM"} })

	f.Ben.StartCall(t, calltest.ToNumber(jamaicanNumber))

	assert.Equal(t, jamaicanNumber, f.Carrier.WaitForCall(t).To)
}

func TestPolicy_PermitsPremiumRateWhenTheProviderAllowsIt(t *testing.T) {
	f, _ := startWithCompanyNumber(t)
	f.UpdateOrganization(t, func(changed *organization.Organization) { changed.PremiumRateAllowed = true })

	f.Ben.StartCall(t, calltest.ToNumber(premiumRateNumber))

	assert.Equal(t, premiumRateNumber, f.Carrier.WaitForCall(t).To)
}
