package sms_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
	"ringwell/internal/sms/mm4"
)

func TestGroupText_GoesAsOneMMS(t *testing.T) {
	f := startFixture(t)

	f.sendText("Hello both 👋", dana, luis)

	texts := f.carrier.ListTexts(f.companyNumber)
	require.Len(t, texts, 1)
	require.Equal(t, []string{dana, luis}, texts[0].To)
	require.Equal(t, "Hello both 👋", texts[0].Body)
}

func TestGroupText_HasAStatusPerRecipient(t *testing.T) {
	f := startFixture(t)
	f.carrier.SetOutcome(luis, textcarrier.Undelivered)

	message := f.sendText("Hello both", dana, luis)

	f.waitForDelivery(message, dana, "delivered")
	f.waitForDelivery(message, luis, "undelivered: unreachable")
}

func TestResentGroupText_ReachesOnlyTheFailedRecipientAndNamesTheGroup(t *testing.T) {
	f := startFixture(t)
	f.carrier.SetOutcome(luis, textcarrier.Undelivered)
	message := f.sendText("Hello both", dana, luis)
	f.waitForDelivery(message, luis, "undelivered: unreachable")

	f.resend(message)

	resent := f.carrier.ListTexts(luis)[1]
	require.Equal(t, []string{luis}, resent.To)
	require.Equal(t, []string{dana, luis}, resent.Participants)
}

func TestQueuedGroupText_LeavesOutACustomerWhoOptsOutMeanwhile(t *testing.T) {
	f := startFixture(t)
	f.carrier.SetOutcome(dana, textcarrier.Throttled)
	message := f.sendText("Half price today", dana, luis)
	f.carrier.SetOutcome(dana, textcarrier.Delivered)
	f.receiveText(luis, "STOP")

	f.runOutboxAfter(maxRetryDelay)

	require.Equal(t, []string{dana}, f.carrier.ListTexts(dana)[0].To)
	require.Equal(t, "undelivered: opted_out", f.getDelivery(message, luis))
}

func TestRefusingForwardResponse_MakesTheTextUndelivered(t *testing.T) {
	f := startFixture(t)
	f.carrier.SetOutcome(dana, textcarrier.Pending)
	message := f.sendPicture(createNoisePicture(t, 4, 3), dana)

	require.NoError(t, f.carrier.SendMM4(t.Context(), mm4.Message{
		Type: mm4.ForwardResponse, MessageID: f.carrier.ListTexts(dana)[0].CarrierMessageIDs[0],
		To: []string{"system-user@ringwell.test"}, Status: "Error-content-not-accepted",
	}))

	require.Equal(t, "undelivered: rejected", f.getDelivery(message, dana))
}
