package sms_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
)

func TestText_ReachesTheCarrierFromTheCompanyNumber(t *testing.T) {
	o := startOffice(t)

	o.sendText("Your order is ready", dana)

	texts := o.carrier.ListTexts(dana)
	require.Len(t, texts, 1)
	require.Equal(t, []string{o.companyNumber, "Your order is ready"}, []string{texts[0].From, texts[0].Body})
}

func TestText_RetriedAfterARestartAWeekLaterIsSubmittedOnce(t *testing.T) {
	o := startOffice(t)
	request := o.buildText("See you Monday", dana)
	first := o.send(request)
	o.waitForDelivery(first, dana, "delivered")
	o.restart()
	o.sweepAfter(7*24*time.Hour + time.Minute)

	second := o.send(request)
	o.runOutbox()

	require.Equal(t, first.ID, second.ID)
	require.Equal(t, []string{"See you Monday"}, o.listCarrierBodies(dana))
}

func TestComment_NeverReachesTheCarrier(t *testing.T) {
	o := startOffice(t)
	request := o.buildText("She still owes us for March", dana)
	request.Kind = apitypes.MessageKindComment

	o.send(request)
	o.send(request)
	o.runOutbox()

	require.Empty(t, o.carrier.ListTexts(dana))
}

func TestTextsQueuedDuringAnOutage_GoOutInOrder(t *testing.T) {
	o := startOffice(t)
	o.beginOutage()
	expected := []string{"First", strings.Repeat("Second ", 50) + "!", "Third"}
	for _, body := range expected {
		o.sendText(body, dana)
	}

	o.endOutage()

	require.Equal(t, expected, o.listCarrierBodies(dana))
}

func TestTextQueuedForADay_ExpiresUnsent(t *testing.T) {
	o := startOffice(t)
	o.beginOutage()
	message := o.sendText("We close in an hour", dana)

	o.sweepAfter(24 * time.Hour)
	o.endOutage()

	require.Equal(t, "undelivered: expired", o.getDelivery(message, dana))
	require.Empty(t, o.listCarrierBodies(dana))
}

func TestThrottledText_IsRetriedBeforeLaterTextsToItsRecipient(t *testing.T) {
	o := startOffice(t)
	o.carrier.SetOutcome(dana, textcarrier.Throttled)
	o.sendText("First", dana)
	o.carrier.SetOutcome(dana, textcarrier.Delivered)
	o.sendText("Second", dana)

	o.runOutboxAfter(maxRetryDelay)

	require.Equal(t, []string{"First", "Second"}, o.listCarrierBodies(dana))
}

func TestPostponedText_DoesNotDelayOtherRecipients(t *testing.T) {
	o := startOffice(t)
	o.carrier.SetOutcome(dana, textcarrier.Throttled)
	o.sendText("For Dana", dana)

	o.sendText("For Luis", luis)

	require.Equal(t, []string{"For Luis"}, o.listCarrierBodies(luis))
}

func TestRefusedNumber_IsUndeliveredWithTheReason(t *testing.T) {
	o := startOffice(t)
	o.carrier.SetOutcome(dana, textcarrier.Rejected)

	message := o.sendText("Hello", dana)

	require.Equal(t, "undelivered: invalid_number", o.getDelivery(message, dana))
}

// sendUnansweredText drops the link after the carrier has taken the text and before it responds.
func sendUnansweredText(o *office) apitypes.Message {
	o.carrier.SetOutcome(dana, textcarrier.Unanswered)
	message := o.send(o.buildText("Hello", dana))
	testutil.WaitUntil(o.t, "the carrier has the text", func() bool { return len(o.listCarrierBodies(dana)) == 1 })
	o.beginOutage()
	o.carrier.SetOutcome(dana, textcarrier.Delivered)
	o.endOutage()
	return message
}

func TestUnansweredText_IsUnconfirmedAndNotSentAgain(t *testing.T) {
	o := startOffice(t)

	message := sendUnansweredText(o)

	require.Equal(t, "unconfirmed", o.getDelivery(message, dana))
	require.Len(t, o.listCarrierBodies(dana), 1)
}

func TestUnconfirmedText_IsSentAgainWhenTheUserAsks(t *testing.T) {
	o := startOffice(t)
	message := sendUnansweredText(o)

	o.resend(message)

	o.waitForDelivery(message, dana, "delivered")
	require.Len(t, o.listCarrierBodies(dana), 2)
}

func TestTextInterruptedByACrash_IsUnconfirmedAndNotSentAgain(t *testing.T) {
	o := startOffice(t)
	o.beginOutage()
	message := o.sendText("Hello", dana)
	require.NoError(t, o.DB.Exec("UPDATE text_submissions SET is_submitting = true").Error)

	o.endOutage()

	require.Equal(t, "unconfirmed", o.getDelivery(message, dana))
	require.Empty(t, o.listCarrierBodies(dana))
}

func TestQueuedText_IsDroppedWhenTheCustomerOptsOutMeanwhile(t *testing.T) {
	o := startOffice(t)
	o.carrier.SetOutcome(dana, textcarrier.Throttled)
	message := o.sendText("Half price today", dana)
	o.carrier.SetOutcome(dana, textcarrier.Delivered)
	o.receiveText(dana, "STOP")

	o.runOutboxAfter(maxRetryDelay)

	require.Equal(t, "undelivered: opted_out", o.getDelivery(message, dana))
	require.Empty(t, o.listCarrierBodies(dana))
}

func TestGroupText_GoesSeparatelyWithoutMMS(t *testing.T) {
	o := startOffice(t, withoutMMS)

	o.sendText("Hello both", dana, luis)

	require.Equal(t, []string{dana}, o.carrier.ListTexts(dana)[0].To)
	require.Equal(t, []string{luis}, o.carrier.ListTexts(luis)[0].To)
}

func TestCapabilities_ReportTheConfiguredLinks(t *testing.T) {
	o := startOffice(t, withoutMMS)

	user := testutil.Decode[apitypes.User](t, o.client.Get(t, "/me"), http.StatusOK)

	require.True(t, user.Capabilities.Sms)
	require.False(t, user.Capabilities.Mms)
}
