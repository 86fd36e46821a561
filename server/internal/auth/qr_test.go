package auth_test

import (
	"bytes"
	"crypto/sha256"
	"image/png"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/app"
	"ringwell/internal/auth"
	"ringwell/internal/organization"
	"ringwell/internal/testutil"
)

func (f *fixture) postQRCode(payload auth.QRPayload) testutil.Response {
	return f.anonymous.Post(f.t, "/auth/qr", payload)
}

func (f *fixture) requireInvalidCode(payload auth.QRPayload) {
	f.t.Helper()
	f.postQRCode(payload).RequireError(f.t, http.StatusBadRequest, "invalid_code")
}

func TestCreateQRCode_ReturnsAPNGImage(t *testing.T) {
	f := startFixture(t)

	code := testutil.Decode[apitypes.SignInQRCode](t, f.SignIn(t, f.ben).Post(t, "/me/qr-code", nil), http.StatusCreated)

	_, err := png.Decode(bytes.NewReader(code.Image))
	require.NoError(t, err)
}

func TestQRCode_SignsItsUserIn(t *testing.T) {
	f := startFixture(t)

	f.requireSignedInAsBen(f.postQRCode(f.issueQRCode()))
}

func TestQRCode_IsRefusedWhenReused(t *testing.T) {
	f := startFixture(t)
	payload := f.issueQRCode()
	f.postQRCode(payload).RequireStatus(t, http.StatusOK)

	f.requireInvalidCode(payload)
}

func TestQRCode_IsRefusedWhenExpired(t *testing.T) {
	f := startFixture(t)
	payload := f.issueQRCode()

	f.FakeClock.Advance(auth.QRCodeLifetime)

	f.requireInvalidCode(payload)
}

func TestQRCode_IsRefusedWhenAFieldIsAltered(t *testing.T) {
	f := startFixture(t)
	valid := f.issueQRCode()

	for name, payload := range map[string]auth.QRPayload{
		"org":   {Org: uuid.NewString(), Login: valid.Login, OTP: valid.OTP},
		"login": {Org: valid.Org, Login: f.mei.Email, OTP: valid.OTP},
		"otp":   {Org: valid.Org, Login: valid.Login, OTP: "garbled"},
	} {
		t.Run(name, func(t *testing.T) {
			f.anonymous.Post(t, "/auth/qr", payload).RequireError(t, http.StatusBadRequest, "invalid_code")
		})
	}
}

func TestQRCode_HasOneWinnerAmongSimultaneousUses(t *testing.T) {
	f := startFixture(t)
	payload := f.issueQRCode()

	successCount := countConcurrentSuccesses(8, func() error {
		_, err := f.Auth.SignInWithQRCode(t.Context(), payload, auth.Client{})
		return err
	})

	require.Equal(t, 1, successCount)
}

func TestQRCode_IsCancelledBySignOutOfTheIssuingDevice(t *testing.T) {
	f := startFixture(t)
	payload := f.issueQRCode()

	f.SignIn(t, f.ben).Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	f.requireInvalidCode(payload)
}

func TestQRCode_IsCancelledByTheDevicesNextCode(t *testing.T) {
	f := startFixture(t)
	payload := f.issueQRCode()

	f.issueQRCode()

	f.requireInvalidCode(payload)
}

func TestQRCode_IsCancelledByAReset(t *testing.T) {
	f := startFixture(t)
	code, err := f.Auth.IssueQRCode(t.Context(), f.ben.User, nil)
	require.NoError(t, err)

	f.submitPassword(f.issuePasswordLink(), newPassword, newPassword).RequireStatus(t, http.StatusOK)

	f.requireInvalidCode(code.Payload)
}

func TestQRCode_IsCancelledByDeactivation(t *testing.T) {
	f := startFixture(t)
	code, err := f.Auth.IssueQRCode(t.Context(), f.ben.User, nil)
	require.NoError(t, err)

	f.deactivateBen()

	f.requireInvalidCode(code.Payload)
}

func TestQRCode_ReportsALapsedPlan(t *testing.T) {
	f := startFixture(t)
	payload := f.issueQRCode()

	f.setPlan(organization.SubscriptionLapsed)

	f.postQRCode(payload).RequireError(t, http.StatusPaymentRequired, "plan_lapsed")
}

func TestQRCode_IsStoredAsAHash(t *testing.T) {
	f := startFixture(t)
	expectedHash := sha256.Sum256([]byte(f.issueQRCode().OTP))

	var storedHashes [][]byte
	require.NoError(t, f.DB.Table("one_time_codes").Pluck("code_hash", &storedHashes).Error)

	require.Equal(t, [][]byte{expectedHash[:]}, storedHashes)
}

func TestExpiryJob_DeletesOnlyExpiredCodes(t *testing.T) {
	f := startFixture(t)
	f.issueQRCode()
	f.issuePasswordLink()
	f.FakeClock.Advance(auth.QRCodeLifetime)

	require.NoError(t, f.Jobs.RunNow(t.Context(), app.ExpiryJobName))

	require.EqualValues(t, 1, f.countRows("one_time_codes"))
}
