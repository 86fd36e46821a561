package sms_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
)

func TestText_ReachesTheCarrierFromTheCompanyNumber(t *testing.T) {
	f := startFixture(t)

	f.sendText("Your order is ready", dana)

	texts := f.carrier.ListTexts(dana)
	require.Len(t, texts, 1)
	require.Equal(t, []string{f.companyNumber, "Your order is ready"}, []string{texts[0].From, texts[0].Body})
}

func TestText_RetriedAfterARestartAWeekLaterIsSubmittedOnce(t *testing.T) {
	f := startFixture(t)
	request := f.buildText("See you Monday", dana)
	first := f.send(request)
	f.waitForDelivery(first, dana, "delivered")
	f.restart()
	f.sweepAfter(7*24*time.Hour + time.Minute)

	second := f.send(request)
	f.runOutbox()

	require.Equal(t, first.ID, second.ID)
	require.Equal(t, []string{"See you Monday"}, f.listCarrierBodies(dana))
}

func TestComment_NeverReachesTheCarrier(t *testing.T) {
	f := startFixture(t)
	request := f.buildText("She still owes us for March", dana)
	request.Kind = apitypes.MessageKindComment

	f.send(request)
	f.send(request)
	f.runOutbox()

	require.Empty(t, f.carrier.ListTexts(dana))
}

func TestTextQueuedForADay_ExpiresUnsent(t *testing.T) {
	f := startFixture(t)
	f.beginOutage()
	message := f.sendText("We close in an hour", dana)

	f.sweepAfter(24 * time.Hour)
	f.endOutage()

	require.Equal(t, "undelivered: expired", f.getDelivery(message, dana))
	require.Empty(t, f.listCarrierBodies(dana))
}

func TestRefusedNumber_IsUndeliveredWithTheReason(t *testing.T) {
	f := startFixture(t)
	f.carrier.SetOutcome(dana, textcarrier.Rejected)

	message := f.sendText("Hello", dana)

	require.Equal(t, "undelivered: invalid_number", f.getDelivery(message, dana))
}

// sendUnansweredText drops the link after the carrier has taken the text and before it responds.
func sendUnansweredText(f *fixture) apitypes.Message {
	f.carrier.SetOutcome(dana, textcarrier.Unanswered)
	message := f.send(f.buildText("Hello", dana))
	testutil.WaitUntil(f.t, "the carrier has the text", func() bool { return len(f.listCarrierBodies(dana)) == 1 })
	f.beginOutage()
	f.carrier.SetOutcome(dana, textcarrier.Delivered)
	f.endOutage()
	return message
}

func TestUnansweredText_IsUnconfirmedAndNotSentAgain(t *testing.T) {
	f := startFixture(t)

	message := sendUnansweredText(f)

	require.Equal(t, "unconfirmed", f.getDelivery(message, dana))
	require.Len(t, f.listCarrierBodies(dana), 1)
}

func TestUnconfirmedText_IsSentAgainWhenTheUserAsks(t *testing.T) {
	f := startFixture(t)
	message := sendUnansweredText(f)

	f.resend(message)

	f.waitForDelivery(message, dana, "delivered")
	require.Len(t, f.listCarrierBodies(dana), 2)
}

func TestTextInterruptedByACrash_IsUnconfirmedAndNotSentAgain(t *testing.T) {
	f := startFixture(t)
	f.beginOutage()
	message := f.sendText("Hello", dana)
	require.NoError(t, f.DB.Exec("UPDATE text_submissions SET is_submitting = true").Error)

	f.endOutage()

	require.Equal(t, "unconfirmed", f.getDelivery(message, dana))
	require.Empty(t, f.listCarrierBodies(dana))
}

func TestQueuedText_IsDroppedWhenTheCustomerOptsOutMeanwhile(t *testing.T) {
	f := startFixture(t)
	f.carrier.SetOutcome(dana, textcarrier.Throttled)
	message := f.sendText("Half price today", dana)
	f.carrier.SetOutcome(dana, textcarrier.Delivered)
	f.receiveText(dana, "STOP")

	f.runOutboxAfter(maxRetryDelay)

	require.Equal(t, "undelivered: opted_out", f.getDelivery(message, dana))
	require.Empty(t, f.listCarrierBodies(dana))
}

func TestGroupText_GoesSeparatelyWithoutMMS(t *testing.T) {
	f := startFixture(t, withoutMMS)

	f.sendText("Hello both", dana, luis)

	require.Equal(t, []string{dana}, f.carrier.ListTexts(dana)[0].To)
	require.Equal(t, []string{luis}, f.carrier.ListTexts(luis)[0].To)
}

func TestCapabilities_ReportTheConfiguredLinks(t *testing.T) {
	f := startFixture(t, withoutMMS)

	user := testutil.Decode[apitypes.User](t, f.client.Get(t, "/me"), http.StatusOK)

	require.True(t, user.Capabilities.Sms)
	require.False(t, user.Capabilities.Mms)
}
