package sms_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
	"ringwell/internal/apitypes"
)

var twoSegmentBody = strings.Repeat("a", 161)

func sendPendingText(o *office, body string) (message apitypes.Message, carrierMessageIDs []string) {
	o.carrier.SetOutcome(dana, textcarrier.Pending)
	message = o.sendText(body, dana)
	return message, o.carrier.ListTexts(dana)[0].CarrierMessageIDs
}

func TestText_StaysSentUntilEverySegmentIsDelivered(t *testing.T) {
	o := startOffice(t)
	message, ids := sendPendingText(o, twoSegmentBody)
	o.deliver(textcarrier.NewReceipt(ids[1], "DELIVRD"))
	require.Equal(t, "sent", o.getDelivery(message, dana))

	o.deliver(textcarrier.NewReceipt(ids[0], "DELIVRD"))

	require.Equal(t, "delivered", o.getDelivery(message, dana))
}

func TestText_IsUndeliveredWhenOneSegmentIs(t *testing.T) {
	o := startOffice(t)
	message, ids := sendPendingText(o, twoSegmentBody)

	o.deliver(textcarrier.NewReceipt(ids[0], "DELIVRD"), textcarrier.NewReceipt(ids[1], "EXPIRED"))

	require.Equal(t, "undelivered: expired", o.getDelivery(message, dana))
}

func TestUndeliveredText_StaysUndeliveredAfterALateAcceptance(t *testing.T) {
	o := startOffice(t)
	message, ids := sendPendingText(o, "Hello")

	o.deliver(textcarrier.NewReceipt(ids[0], "UNDELIV"), textcarrier.NewReceipt(ids[0], "ACCEPTD"))

	require.Equal(t, "undelivered: unreachable", o.getDelivery(message, dana))
}

func TestResentText_IgnoresLateReceiptsOfItsFirstAttempt(t *testing.T) {
	o := startOffice(t)
	message, ids := sendPendingText(o, twoSegmentBody)
	o.deliver(textcarrier.NewReceipt(ids[0], "UNDELIV"))
	o.resend(message)

	o.deliver(textcarrier.NewReceipt(ids[1], "UNDELIV"))

	require.Equal(t, "sent", o.getDelivery(message, dana))
}

func TestReceiptThatPrecedesTheResponse_IsApplied(t *testing.T) {
	o := startOffice(t)
	o.carrier.SetOutcome(dana, textcarrier.Throttled)
	message := o.sendText("Hello", dana)
	o.deliver(textcarrier.NewReceipt("early", "DELIVRD"))

	require.NoError(t, o.DB.Exec("UPDATE text_submissions SET carrier_message_ids = '{early}'").Error)
	o.runOutboxAfter(maxRetryDelay)

	require.Equal(t, "delivered", o.getDelivery(message, dana))
}
