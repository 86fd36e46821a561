package sms_test

import (
	"bytes"
	"image/jpeg"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
	"ringwell/internal/apitypes"
	"ringwell/internal/sms/mm4"
	"ringwell/internal/testutil"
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

func TestGroupTextsQueuedDuringAnOutage_GoOutInOrder(t *testing.T) {
	f := startFixture(t)
	f.beginOutage()
	f.sendText("First", dana, luis)
	f.sendText("Second", dana, luis)

	f.endOutage()

	require.Equal(t, []string{"First", "Second"}, f.listCarrierBodies(luis))
}

func TestSmallPicture_IsSentUnchanged(t *testing.T) {
	f := startFixture(t)
	content := createNoisePicture(t, 40, 30)

	f.sendPicture(content, dana)

	require.Equal(t, content, f.carrier.ListTexts(dana)[0].Pictures[0].Content)
}

func TestLargePicture_IsReducedToTheCarriersLimit(t *testing.T) {
	const limitBytes = 60_000
	f := startFixture(t, func(setup *testutil.Setup) { setup.Config.MM4MaxPictureBytes = limitBytes })

	f.sendPicture(createNoisePicture(t, 800, 400), dana)

	content := f.carrier.ListTexts(dana)[0].Pictures[0].Content
	size, err := jpeg.DecodeConfig(bytes.NewReader(content))
	require.NoError(t, err)
	require.LessOrEqual(t, len(content), limitBytes)
	require.InDelta(t, 2, float64(size.Width)/float64(size.Height), 0.02)
}

func TestPictureThatCannotBeReducedEnough_IsUndelivered(t *testing.T) {
	f := startFixture(t, func(setup *testutil.Setup) { setup.Config.MM4MaxPictureBytes = 100 })

	message := f.sendPicture(createNoisePicture(t, 40, 30), dana)

	require.Equal(t, "undelivered: too_large", f.getDelivery(message, dana))
}

// queuePictureWithoutContent returns a queued picture message whose stored file is gone.
func queuePictureWithoutContent(f *fixture) apitypes.Message {
	f.beginOutage()
	message := f.sendPicture(createNoisePicture(f.t, 4, 3), dana, luis)
	require.NoError(f.t, os.RemoveAll(f.Config.DataDirectory))
	return message
}

func TestUnreadablePicture_IsUndelivered(t *testing.T) {
	f := startFixture(t)
	message := queuePictureWithoutContent(f)

	f.endOutage()

	require.Equal(t, "undelivered: unknown", f.getDelivery(message, dana))
}

func TestUnreadablePicture_DoesNotDelayLaterTexts(t *testing.T) {
	f := startFixture(t)
	queuePictureWithoutContent(f)
	f.sendText("Did you get it?", dana, luis)

	f.endOutage()

	require.Equal(t, []string{"Did you get it?"}, f.listCarrierBodies(dana))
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

func TestGroupReply_JoinsTheGroupWhateverTheRecipientOrder(t *testing.T) {
	f := startFixture(t)
	f.sendText("Hello both", dana, luis)

	require.NoError(t, f.carrier.SendText(t.Context(), textcarrier.Text{From: luis, To: []string{dana, f.companyNumber}, Body: "To all"}))

	require.Equal(t, []string{"To all"}, f.listCustomerBodies(dana, luis))
}

func TestGroupMembersTextToTheCompanyAlone_OpensItsOwnThread(t *testing.T) {
	f := startFixture(t)
	f.sendText("Hello both", dana, luis)

	f.receiveText(luis, "To you alone")

	require.Empty(t, f.listCustomerBodies(dana, luis))
	require.Equal(t, []string{"To you alone"}, f.listCustomerBodies(luis))
}

func TestCustomersPicture_BecomesAnImageMessage(t *testing.T) {
	f := startFixture(t)
	content := createNoisePicture(t, 40, 30)
	picture := mm4.Attachment{Name: "leak.png", ContentType: "image/png", Content: content}

	require.NoError(t, f.carrier.SendText(t.Context(), textcarrier.Text{From: dana, To: []string{f.companyNumber}, Pictures: []mm4.Attachment{picture}}))

	message := f.listCustomerMessages(dana)[0]
	require.Equal(t, apitypes.MessageKindImage, message.Kind)
	require.Equal(t, content, f.client.Get(t, "/files/"+message.AttachmentKeys[0].String()).Body)
}

func TestRetransmittedMMS_IsStoredOnce(t *testing.T) {
	f := startFixture(t)
	request := mm4.Message{Type: mm4.ForwardRequest, MessageID: "m1", From: dana, To: []string{f.companyNumber}, Text: "Hello"}

	require.NoError(t, f.carrier.SendMM4(t.Context(), request))
	require.NoError(t, f.carrier.SendMM4(t.Context(), request))

	require.Equal(t, []string{"Hello"}, f.listCustomerBodies(dana))
}

func TestMMSThatRequestsAnAcknowledgement_GetsAForwardResponse(t *testing.T) {
	f := startFixture(t)

	require.NoError(t, f.carrier.SendMM4(t.Context(), mm4.Message{
		Type: mm4.ForwardRequest, TransactionID: "t1", MessageID: "m1", From: dana, To: []string{f.companyNumber},
		ResponseAddress: "system-user@carrier.test", Text: "Hello",
	}))

	testutil.WaitUntil(t, "the response arrives", func() bool { return len(f.carrier.ListMM4Responses()) == 1 })
	response := f.carrier.ListMM4Responses()[0]
	require.Equal(t, []string{"MM4_forward.RES", "t1", "Ok"}, []string{string(response.Type), response.TransactionID, response.Status})
}
