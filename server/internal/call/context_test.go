package call_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

// getContextOfNextCall lets the customer ring callee, and returns what the ringing screen shows.
func getContextOfNextCall(t *testing.T, f *calltest.Fixture, callee *calltest.Device) apitypes.CallerContext {
	t.Helper()
	f.Carrier.CallCompany(f.AddRoutedNumber(t, callee))
	response := callee.Get(t, calltest.GetPath(callee.WaitForRing(t).ID, "/context"))
	return testutil.Decode[apitypes.CallerContext](t, response, http.StatusOK)
}

// storeSummarizedCall gives Rosa an answered call with the customer, whose transcript has summary.
func storeSummarizedCall(t *testing.T, f *calltest.Fixture, companyNumber, summary string) {
	t.Helper()
	f.Carrier.CallCompany(companyNumber)
	callID := f.Rosa.Answer(t)
	f.Rosa.End(t, callID)
	f.Rosa.WaitForHistory(t)
	require.NoError(t, f.Server.DB.Exec(`
INSERT INTO transcripts (id, organization_id, call_id, user_id, status, summary, started_at)
VALUES (gen_random_uuid(), ?, ?, ?, 'ready', ?, now())`, f.Organization.ID, callID, f.Rosa.User.ID, summary).Error)
	f.Server.FakeClock.Advance(time.Minute)
}

func receiveCustomerText(t *testing.T, f *calltest.Fixture, companyNumber, body string) {
	t.Helper()
	text := chat.InboundText{ID: uuid.New(), From: calltest.CustomerNumber, To: []string{companyNumber}, Body: body}
	require.NoError(t, f.Server.Chat.ReceiveText(t.Context(), text))
}

func TestCallerContext_QuotesTheSummaryOfTheLastCall(t *testing.T) {
	f, companyNumber := startWithCompanyNumber(t)
	storeSummarizedCall(t, f, companyNumber, "I will send a corrected invoice.")

	shown := getContextOfNextCall(t, f, f.Rosa)

	assert.Equal(t, new(apitypes.CallerContextKindCall), shown.Kind)
	assert.Equal(t, new("I will send a corrected invoice."), shown.Excerpt)
}

func TestCallerContext_PrefersANewerText(t *testing.T) {
	f, companyNumber := startWithCompanyNumber(t)
	storeSummarizedCall(t, f, companyNumber, "I will send a corrected invoice.")
	receiveCustomerText(t, f, companyNumber, "Calling you in a minute")

	shown := getContextOfNextCall(t, f, f.Rosa)

	assert.Equal(t, new(apitypes.CallerContextKindText), shown.Kind)
	assert.Equal(t, new("Calling you in a minute"), shown.Excerpt)
}

func TestCallerContext_OmitsTheCallsAndTextsOfAColleague(t *testing.T) {
	f, companyNumber := startWithCompanyNumber(t)
	storeSummarizedCall(t, f, companyNumber, "I will send a corrected invoice.")
	receiveCustomerText(t, f, companyNumber, "Calling you in a minute")

	shown := getContextOfNextCall(t, f, f.Ben)

	assert.Zero(t, shown)
}
