package voicemail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

func enableEmail(t *testing.T, device *calltest.Device) {
	t.Helper()
	device.UpdateReachability(t, apitypes.UpdateReachabilityRequest{EmailsMissedCalls: new(true)})
}

// countQueuedMails is exact only for a server without SMTP, which delivers nothing.
func countQueuedMails(t *testing.T, f *calltest.Fixture) (count int64) {
	t.Helper()
	require.NoError(t, f.Server.DB.Table("queued_mails").Count(&count).Error)
	return count
}

func TestEmail_ReportsAMissedCall(t *testing.T) {
	mailbox, withInbox := testutil.StartInbox(t)
	f := calltest.Start(t, withInbox)
	enableEmail(t, f.Ben)

	f.Mei.End(t, f.Mei.StartCall(t, f.Ben.ToTarget()))

	assert.Equal(t, "Missed call from "+f.Mei.User.Name, testutil.WaitForMail(t, mailbox, f.Ben.User.Email, 1).Subject)
}

func TestEmail_ReportsAVoicemailInTheOrganizationsTimeZone(t *testing.T) {
	mailbox, withInbox := testutil.StartInbox(t)
	f := calltest.Start(t, withInbox)
	enableEmail(t, f.Ben)

	storeVoicemail(t, f)

	received := testutil.WaitForMail(t, mailbox, f.Ben.User.Email, 1)
	assert.Equal(t, "Voicemail from (555) 123-0000", received.Subject)
	assert.Contains(t, received.Text, "Monday, January 11 at 9:05 AM EST")
}

func TestEmail_IsSentOnceForACallWithAVoicemail(t *testing.T) {
	f := calltest.Start(t)
	enableEmail(t, f.Ben)

	storeVoicemail(t, f)

	assert.EqualValues(t, 1, countQueuedMails(t, f))
}

func TestEmail_IsOffByDefault(t *testing.T) {
	f := calltest.Start(t)

	storeVoicemail(t, f)

	assert.Zero(t, countQueuedMails(t, f))
}

func TestEmail_SkipsADeclinedCall(t *testing.T) {
	f := calltest.Start(t)
	enableEmail(t, f.Ben)

	storeMissedCall(t, f, apitypes.CallEndReasonDeclined, nil)

	assert.Zero(t, countQueuedMails(t, f))
}
