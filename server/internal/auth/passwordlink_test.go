package auth_test

import (
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/mail"
	"ringwell/internal/testutil"
)

const expiredHeading = "This link no longer works"

var linkPathPattern = regexp.MustCompile(`/password\?code=(\w+)`)

func (f *fixture) postReset(email string) testutil.Response {
	return f.anonymous.Post(f.t, "/auth/reset", apitypes.PasswordResetRequest{Email: email})
}

// issuePasswordLink returns the path and query of a reset link for Ben.
func (f *fixture) issuePasswordLink() string {
	link, err := f.Auth.IssuePasswordLink(f.t.Context(), f.DB, f.ben.ID, auth.ResetLinkLifetime)
	require.NoError(f.t, err)
	return linkPathPattern.FindString(link)
}

func (f *fixture) submitPassword(linkPath, value, confirmation string) testutil.Response {
	form := url.Values{"password": {value}, "confirmation": {confirmation}}
	request := f.anonymous.NewRequest(f.t, http.MethodPost, linkPath, strings.NewReader(form.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return f.anonymous.Send(f.t, request)
}

func (f *fixture) countRows(table string) (rowCount int64) {
	require.NoError(f.t, f.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}

func requireRefusalPage(t *testing.T, response testutil.Response, expectedText string) {
	t.Helper()
	response.RequireStatus(t, http.StatusBadRequest)
	require.Contains(t, string(response.Body), expectedText)
}

func TestReset_MailsALinkThatSetsThePassword(t *testing.T) {
	mailbox, withInbox := testutil.StartInbox(t)
	f := startFixture(t, withInbox)

	f.postReset(f.ben.Email).RequireStatus(t, http.StatusNoContent)
	linkPath := linkPathPattern.FindString(testutil.WaitForMail(t, mailbox, f.ben.Email, 1).Text)
	f.submitPassword(linkPath, newPassword, newPassword).RequireStatus(t, http.StatusOK)

	f.requireSignedInAsBen(f.postLogin(f.ben.Email, newPassword))
}

func TestReset_MailArrivesOnceSMTPIsBack(t *testing.T) {
	mailbox, withInbox := testutil.StartInbox(t)
	mailbox.IsDown.Store(true)
	f := startFixture(t, withInbox)
	f.postReset(f.ben.Email).RequireStatus(t, http.StatusNoContent)
	testutil.WaitUntil(t, "a delivery has failed", func() bool {
		return f.DB.Exec("SELECT FROM queued_mails WHERE attempt_count > 0").RowsAffected > 0
	})
	f.Restart(t)

	mailbox.IsDown.Store(false)
	f.FakeClock.Advance(10 * time.Minute)
	require.NoError(t, f.Jobs.RunNow(t.Context(), mail.JobName))

	require.Equal(t, "Reset your Ringwell password", testutil.WaitForMail(t, mailbox, f.ben.Email, 1).Subject)
}

func TestReset_AcceptsAnUnknownAddressWithoutMail(t *testing.T) {
	f := startFixture(t)

	f.postReset("nobody@example.com").RequireStatus(t, http.StatusNoContent)

	require.Zero(t, f.countRows("queued_mails"))
}

func TestReset_AnswersNoSoonerForAnUnknownAddress(t *testing.T) {
	f := startFixture(t)
	start := time.Now()

	f.postReset("nobody@example.com").RequireStatus(t, http.StatusNoContent)

	require.GreaterOrEqual(t, time.Since(start), auth.MinResetDuration)
}

func TestReset_SendsNoMailToADeactivatedUser(t *testing.T) {
	f := startFixture(t)
	f.deactivateBen()

	f.postReset(f.ben.Email).RequireStatus(t, http.StatusNoContent)

	require.Zero(t, f.countRows("queued_mails"))
}

func TestPasswordLink_IsNotConsumedByOpeningIt(t *testing.T) {
	f := startFixture(t)
	linkPath := f.issuePasswordLink()

	f.anonymous.Get(t, linkPath).RequireStatus(t, http.StatusOK)

	f.submitPassword(linkPath, newPassword, newPassword).RequireStatus(t, http.StatusOK)
}

func TestPasswordLink_IsRefusedWhenReused(t *testing.T) {
	f := startFixture(t)
	linkPath := f.issuePasswordLink()
	f.submitPassword(linkPath, newPassword, newPassword).RequireStatus(t, http.StatusOK)

	requireRefusalPage(t, f.submitPassword(linkPath, password, password), expiredHeading)
}

func TestPasswordLink_IsRefusedWhenExpired(t *testing.T) {
	f := startFixture(t)
	linkPath := f.issuePasswordLink()

	f.FakeClock.Advance(auth.ResetLinkLifetime)

	requireRefusalPage(t, f.submitPassword(linkPath, newPassword, newPassword), expiredHeading)
}

func TestPasswordLink_IsCancelledByUsingAnother(t *testing.T) {
	f := startFixture(t)
	olderLinkPath := f.issuePasswordLink()

	f.submitPassword(f.issuePasswordLink(), newPassword, newPassword).RequireStatus(t, http.StatusOK)

	requireRefusalPage(t, f.anonymous.Get(t, olderLinkPath), expiredHeading)
}

func TestPasswordLink_RefusesAQRCode(t *testing.T) {
	f := startFixture(t)

	requireRefusalPage(t, f.submitPassword("/password?code="+f.issueQRCode().OTP, newPassword, newPassword), expiredHeading)
}

func TestPasswordLink_HasOneWinnerAmongSimultaneousUses(t *testing.T) {
	f := startFixture(t)
	code := linkPathPattern.FindStringSubmatch(f.issuePasswordLink())[1]

	successCount := countConcurrentSuccesses(4, func() error { return f.Auth.SetPassword(t.Context(), code, newPassword) })

	require.Equal(t, 1, successCount)
}

func TestPasswordPage_RefusesAShortPassword(t *testing.T) {
	f := startFixture(t)

	requireRefusalPage(t, f.submitPassword(f.issuePasswordLink(), "too short", "too short"), "Use between 10 and 256 characters.")
}

func TestPasswordPage_RefusesADifferentConfirmation(t *testing.T) {
	f := startFixture(t)

	requireRefusalPage(t, f.submitPassword(f.issuePasswordLink(), newPassword, password), "don’t match")
}

func TestSetPassword_SignsOutEveryDevice(t *testing.T) {
	f := startFixture(t)
	tablet := f.accounts.AddDevice(t, f.ben)

	f.submitPassword(f.issuePasswordLink(), newPassword, newPassword).RequireStatus(t, http.StatusOK)

	f.getMe(f.ben).RequireStatus(t, http.StatusUnauthorized)
	f.getMe(tablet).RequireStatus(t, http.StatusUnauthorized)
}
