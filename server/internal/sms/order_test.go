package sms_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
	"ringwell/internal/testutil"
)

func TestTextsQueuedDuringAnOutage_GoOutInOrder(t *testing.T) {
	f := startFixture(t)
	f.beginOutage()
	expected := []string{"First", strings.Repeat("Second ", 50) + "!", "Third"}
	for _, body := range expected {
		f.sendText(body, dana)
	}

	f.endOutage()

	require.Equal(t, expected, f.listCarrierBodies(dana))
}

func TestThrottledText_IsRetriedBeforeLaterTextsToItsRecipient(t *testing.T) {
	f := startFixture(t)
	f.carrier.SetOutcome(dana, textcarrier.Throttled)
	f.sendText("First", dana)
	f.carrier.SetOutcome(dana, textcarrier.Delivered)
	f.sendText("Second", dana)

	f.runOutboxAfter(maxRetryDelay)

	require.Equal(t, []string{"First", "Second"}, f.listCarrierBodies(dana))
}

func TestPostponedText_DoesNotDelayOtherRecipients(t *testing.T) {
	f := startFixture(t)
	f.carrier.SetOutcome(dana, textcarrier.Throttled)
	f.sendText("For Dana", dana)

	f.sendText("For Luis", luis)

	require.Equal(t, []string{"For Luis"}, f.listCarrierBodies(luis))
}

func TestGroupTextsQueuedDuringAnOutage_GoOutInOrder(t *testing.T) {
	f := startFixture(t)
	f.beginOutage()
	f.sendText("First", dana, luis)
	f.sendText("Second", dana, luis)

	f.endOutage()

	require.Equal(t, []string{"First", "Second"}, f.listCarrierBodies(luis))
}

func waitForCarrierBodies(f *fixture, number string, expectedCount int) []string {
	testutil.WaitUntil(f.t, "the carrier has every text", func() bool { return len(f.listCarrierBodies(number)) >= expectedCount })
	return f.listCarrierBodies(number)
}

func TestThrottledSMS_IsRetriedBeforeALaterMMSToItsRecipient(t *testing.T) {
	f := startFixture(t)
	f.carrier.SetOutcome(dana, textcarrier.Throttled)
	f.sendText("By SMS", dana)
	f.carrier.SetOutcome(dana, textcarrier.Delivered)
	f.sendText("By MMS", dana, luis)

	f.runOutboxAfter(maxRetryDelay)

	require.Equal(t, []string{"By SMS", "By MMS"}, waitForCarrierBodies(f, dana, 2))
}

func TestThrottledMMS_IsRetriedBeforeALaterSMSToItsRecipient(t *testing.T) {
	f := startFixture(t)
	f.carrier.SetOutcome(dana, textcarrier.Throttled)
	f.sendText("By MMS", dana, luis)
	f.carrier.SetOutcome(dana, textcarrier.Delivered)
	f.sendText("By SMS", dana)

	f.runOutboxAfter(maxRetryDelay)

	require.Equal(t, []string{"By MMS", "By SMS"}, waitForCarrierBodies(f, dana, 2))
}

func TestMMSThatKeepsFailing_DelaysALaterSMSForTenMinutesOnly(t *testing.T) {
	f := startFixture(t)
	f.carrier.SetOutcome(luis, textcarrier.Throttled)
	f.sendText("By MMS", dana, luis)
	f.sendText("By SMS", dana)

	f.runOutboxAfter(10 * time.Minute)

	require.Equal(t, []string{"By SMS"}, f.listCarrierBodies(dana))
}
