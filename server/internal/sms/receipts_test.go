package sms_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
	"ringwell/internal/apitypes"
)

var twoSegmentBody = strings.Repeat("a", 161)

func sendPendingText(f *fixture, body string) (message apitypes.Message, carrierMessageIDs []string) {
	f.carrier.SetOutcome(dana, textcarrier.Pending)
	message = f.sendText(body, dana)
	return message, f.carrier.ListTexts(dana)[0].CarrierMessageIDs
}

func TestText_StaysSentUntilEverySegmentIsDelivered(t *testing.T) {
	f := startFixture(t)
	message, ids := sendPendingText(f, twoSegmentBody)
	f.deliver(textcarrier.NewReceipt(ids[1], "DELIVRD"))
	require.Equal(t, "sent", f.getDelivery(message, dana))

	f.deliver(textcarrier.NewReceipt(ids[0], "DELIVRD"))

	require.Equal(t, "delivered", f.getDelivery(message, dana))
}

func TestText_IsUndeliveredWhenOneSegmentIs(t *testing.T) {
	f := startFixture(t)
	message, ids := sendPendingText(f, twoSegmentBody)

	f.deliver(textcarrier.NewReceipt(ids[0], "DELIVRD"), textcarrier.NewReceipt(ids[1], "EXPIRED"))

	require.Equal(t, "undelivered: expired", f.getDelivery(message, dana))
}

func TestUndeliveredText_StaysUndeliveredAfterALateAcceptance(t *testing.T) {
	f := startFixture(t)
	message, ids := sendPendingText(f, "Hello")

	f.deliver(textcarrier.NewReceipt(ids[0], "UNDELIV"), textcarrier.NewReceipt(ids[0], "ACCEPTD"))

	require.Equal(t, "undelivered: unreachable", f.getDelivery(message, dana))
}

func TestResentText_IgnoresLateReceiptsOfItsFirstAttempt(t *testing.T) {
	f := startFixture(t)
	message, ids := sendPendingText(f, twoSegmentBody)
	f.deliver(textcarrier.NewReceipt(ids[0], "UNDELIV"))
	f.resend(message)

	f.deliver(textcarrier.NewReceipt(ids[1], "UNDELIV"))

	require.Equal(t, "sent", f.getDelivery(message, dana))
}

func TestReceiptThatPrecedesTheResponse_IsApplied(t *testing.T) {
	f := startFixture(t)
	f.carrier.SetOutcome(dana, textcarrier.Throttled)
	message := f.sendText("Hello", dana)
	f.deliver(textcarrier.NewReceipt("early", "DELIVRD"))

	require.NoError(t, f.DB.Exec("UPDATE text_submissions SET carrier_message_ids = '{early}'").Error)
	f.runOutboxAfter(maxRetryDelay)

	require.Equal(t, "delivered", f.getDelivery(message, dana))
}
