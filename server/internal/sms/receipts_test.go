package sms_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ringwell/dev/textcarrier"
	"ringwell/internal/apitypes"
	"ringwell/internal/sms/smpp"
	"ringwell/internal/testutil"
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

func waitForBlockedQueries(f *fixture, expectedCount int) {
	testutil.WaitUntil(f.t, "the queries wait for a lock", func() bool {
		var count int
		query := "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
		require.NoError(f.t, f.DB.Raw(query).Scan(&count).Error)
		return count == expectedCount
	})
}

func TestResentText_IgnoresAFailureReceiptThatRacesWithTheResend(t *testing.T) {
	f := startFixture(t)
	message, ids := sendPendingText(f, twoSegmentBody)
	f.deliver(textcarrier.NewReceipt(ids[0], "UNDELIV"))
	var racers errgroup.Group

	// The lock holds both back, and releases them in the order of their arrival.
	require.NoError(t, f.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, tx.Exec("SELECT FROM conversations FOR UPDATE").Error)
		racers.Go(func() error {
			_, err := f.Chat.ResendText(t.Context(), f.user.Actor, message.ID)
			return err
		})
		waitForBlockedQueries(f, 1)
		racers.Go(func() error {
			return f.carrier.SendPDU(t.Context(), smpp.Encode(textcarrier.NewReceipt(ids[1], "UNDELIV")))
		})
		waitForBlockedQueries(f, 2)
		return nil
	}))

	require.NoError(t, racers.Wait())
	f.runOutbox()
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
