package sms_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
	"ringwell/internal/apitypes"
	"ringwell/internal/sms/mm4"
	"ringwell/internal/testutil"
)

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

func TestMMSOverTenMiB_ShowsANoticeInItsThread(t *testing.T) {
	f := startFixture(t)
	video := mm4.Attachment{Name: "leak.mp4", ContentType: "video/mp4", Content: make([]byte, 8<<20)}

	require.NoError(t, f.carrier.SendText(t.Context(), textcarrier.Text{From: dana, To: []string{f.companyNumber}, Pictures: []mm4.Attachment{video}}))

	require.Equal(t, []string{"[Part of this message was too large or unreadable. Ask the sender to send it again.]"}, f.listCustomerBodies(dana))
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

func TestMMSToMoreThanFiftyNumbers_ReachesItsSendersOwnThread(t *testing.T) {
	f := startFixture(t)
	request := mm4.Message{Type: mm4.ForwardRequest, MessageID: "m1", From: dana, To: []string{f.companyNumber}, Text: "To everyone"}
	for index := range 50 {
		request.To = append(request.To, fmt.Sprintf("+131255501%02d", index))
	}
	carrier := mm4.Client{Address: f.MM4Address.String(), LocalDomain: "carrier.test", RemoteDomain: "ringwell.test"}

	_, err := carrier.Send(t.Context(), request, []string{f.companyNumber}, func() error { return nil })

	require.NoError(t, err)
	require.Equal(t, []string{"To everyone"}, f.listCustomerBodies(dana))
}
