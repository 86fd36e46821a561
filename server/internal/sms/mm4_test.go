package sms_test

import (
	"bytes"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
	"ringwell/internal/apitypes"
	"ringwell/internal/sms/mm4"
	"ringwell/internal/testutil"
)

func TestGroupText_GoesAsOneMMS(t *testing.T) {
	o := startOffice(t)

	o.sendText("Hello both 👋", dana, luis)

	texts := o.carrier.ListTexts(o.companyNumber)
	require.Len(t, texts, 1)
	require.Equal(t, []string{dana, luis}, texts[0].To)
	require.Equal(t, "Hello both 👋", texts[0].Body)
}

func TestGroupText_HasAStatusPerRecipient(t *testing.T) {
	o := startOffice(t)
	o.carrier.SetOutcome(luis, textcarrier.Undelivered)

	message := o.sendText("Hello both", dana, luis)

	o.waitForDelivery(message, dana, "delivered")
	o.waitForDelivery(message, luis, "undelivered: unreachable")
}

func TestResentGroupText_ReachesOnlyTheFailedRecipientAndNamesTheGroup(t *testing.T) {
	o := startOffice(t)
	o.carrier.SetOutcome(luis, textcarrier.Undelivered)
	message := o.sendText("Hello both", dana, luis)
	o.waitForDelivery(message, luis, "undelivered: unreachable")

	o.resend(message)

	resent := o.carrier.ListTexts(luis)[1]
	require.Equal(t, []string{luis}, resent.To)
	require.Equal(t, []string{dana, luis}, resent.Participants)
}

func TestQueuedGroupText_LeavesOutACustomerWhoOptsOutMeanwhile(t *testing.T) {
	o := startOffice(t)
	o.carrier.SetOutcome(dana, textcarrier.Throttled)
	message := o.sendText("Half price today", dana, luis)
	o.carrier.SetOutcome(dana, textcarrier.Delivered)
	o.receiveText(luis, "STOP")

	o.runOutboxAfter(maxRetryDelay)

	require.Equal(t, []string{dana}, o.carrier.ListTexts(dana)[0].To)
	require.Equal(t, "undelivered: opted_out", o.getDelivery(message, luis))
}

func TestGroupTextsQueuedDuringAnOutage_GoOutInOrder(t *testing.T) {
	o := startOffice(t)
	o.beginOutage()
	o.sendText("First", dana, luis)
	o.sendText("Second", dana, luis)

	o.endOutage()

	require.Equal(t, []string{"First", "Second"}, o.listCarrierBodies(luis))
}

func TestSmallPicture_IsSentUnchanged(t *testing.T) {
	o := startOffice(t)
	content := createNoisePicture(t, 40, 30)

	o.sendPicture(content, dana)

	require.Equal(t, content, o.carrier.ListTexts(dana)[0].Pictures[0].Content)
}

func TestLargePicture_IsReducedToTheCarriersLimit(t *testing.T) {
	const limitBytes = 60_000
	o := startOffice(t, func(setup *testutil.Setup) { setup.Config.MM4MaxPictureBytes = limitBytes })

	o.sendPicture(createNoisePicture(t, 800, 400), dana)

	content := o.carrier.ListTexts(dana)[0].Pictures[0].Content
	size, err := jpeg.DecodeConfig(bytes.NewReader(content))
	require.NoError(t, err)
	require.LessOrEqual(t, len(content), limitBytes)
	require.InDelta(t, 2, float64(size.Width)/float64(size.Height), 0.02)
}

func TestPictureThatCannotBeReducedEnough_IsUndelivered(t *testing.T) {
	o := startOffice(t, func(setup *testutil.Setup) { setup.Config.MM4MaxPictureBytes = 100 })

	message := o.sendPicture(createNoisePicture(t, 40, 30), dana)

	require.Equal(t, "undelivered: too_large", o.getDelivery(message, dana))
}

func TestRefusingForwardResponse_MakesTheTextUndelivered(t *testing.T) {
	o := startOffice(t)
	o.carrier.SetOutcome(dana, textcarrier.Pending)
	message := o.sendPicture(createNoisePicture(t, 4, 3), dana)

	require.NoError(t, o.carrier.SendMM4(t.Context(), mm4.Message{
		Type: mm4.ForwardResponse, MessageID: o.carrier.ListTexts(dana)[0].CarrierMessageIDs[0],
		To: []string{"system-user@ringwell.test"}, Status: "Error-content-not-accepted",
	}))

	require.Equal(t, "undelivered: rejected", o.getDelivery(message, dana))
}

func TestGroupReply_JoinsTheGroupWhateverTheRecipientOrder(t *testing.T) {
	o := startOffice(t)
	o.sendText("Hello both", dana, luis)

	require.NoError(t, o.carrier.SendText(t.Context(), textcarrier.Text{From: luis, To: []string{dana, o.companyNumber}, Body: "To all"}))
	o.receiveText(luis, "To you alone")

	require.Equal(t, []string{"To all"}, o.listCustomerBodies(dana, luis))
	require.Equal(t, []string{"To you alone"}, o.listCustomerBodies(luis))
}

func TestCustomersPicture_BecomesAnImageMessage(t *testing.T) {
	o := startOffice(t)
	content := createNoisePicture(t, 40, 30)
	picture := mm4.Attachment{Name: "leak.png", ContentType: "image/png", Content: content}

	require.NoError(t, o.carrier.SendText(t.Context(), textcarrier.Text{From: dana, To: []string{o.companyNumber}, Pictures: []mm4.Attachment{picture}}))

	message := o.listCustomerMessages(dana)[0]
	require.Equal(t, apitypes.MessageKindImage, message.Kind)
	require.Equal(t, content, o.client.Get(t, "/files/"+message.AttachmentKeys[0].String()).Body)
}

func TestRetransmittedMMS_IsStoredOnce(t *testing.T) {
	o := startOffice(t)
	request := mm4.Message{Type: mm4.ForwardRequest, MessageID: "m1", From: dana, To: []string{o.companyNumber}, Text: "Hello"}

	require.NoError(t, o.carrier.SendMM4(t.Context(), request))
	require.NoError(t, o.carrier.SendMM4(t.Context(), request))

	require.Equal(t, []string{"Hello"}, o.listCustomerBodies(dana))
}

func TestMMSThatRequestsAnAcknowledgement_GetsAForwardResponse(t *testing.T) {
	o := startOffice(t)

	require.NoError(t, o.carrier.SendMM4(t.Context(), mm4.Message{
		Type: mm4.ForwardRequest, TransactionID: "t1", MessageID: "m1", From: dana, To: []string{o.companyNumber},
		ResponseAddress: "system-user@carrier.test", Text: "Hello",
	}))

	testutil.WaitUntil(t, "the response arrives", func() bool { return len(o.carrier.ListMM4Responses()) == 1 })
	response := o.carrier.ListMM4Responses()[0]
	require.Equal(t, []string{"MM4_forward.RES", "t1", "Ok"}, []string{string(response.Type), response.TransactionID, response.Status})
}
