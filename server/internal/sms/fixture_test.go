package sms_test

import (
	"bytes"
	"image"
	"image/png"
	"log/slog"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/linxGnu/gosmpp/pdu"
	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
	"ringwell/internal/apitypes"
	"ringwell/internal/app"
	"ringwell/internal/files"
	"ringwell/internal/sms/smpp"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
)

const (
	dana = "+12025550143"
	luis = "+12025550177"

	// maxRetryDelay is at least the longest backoff of the outbox and of the link.
	maxRetryDelay = time.Minute
)

// office is a server with one user, to whom the company number routes.
type office struct {
	*testutil.Server
	t             testing.TB
	carrier       *textcarrier.Carrier
	user          accounttest.User
	client        *testutil.Client
	companyNumber string
}

// startOffice returns an office that is bound to a stand-in carrier.
func startOffice(t testing.TB, options ...testutil.Option) *office {
	t.Helper()
	carrier, err := textcarrier.Start(slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(carrier.Close)
	configure := func(setup *testutil.Setup) { carrier.Configure(&setup.Config.SMSConfig) }
	o := startOfficeWithoutCarrier(t, append([]testutil.Option{configure}, options...)...)
	o.carrier = carrier
	o.waitForLink()
	return o
}

func startOfficeWithoutCarrier(t testing.TB, options ...testutil.Option) *office {
	t.Helper()
	server := testutil.StartServer(t, options...)
	accounts := accounttest.CreateOrganization(t, server.DB, 1)
	user := accounts.Users[0]
	return &office{Server: server, t: t, user: user, client: server.SignIn(t, user), companyNumber: accounts.AddCompanyNumber(t, user).E164}
}

func withoutMMS(setup *testutil.Setup) {
	setup.Config.MM4RelayAddress = ""
}

func (o *office) waitForLink() {
	if o.MM4Address != nil {
		o.carrier.SetServerMM4Address(o.MM4Address.String())
	}
	testutil.WaitUntil(o.t, "the SMPP link is up", o.SMS.IsBound)
}

func (o *office) restart() {
	o.Restart(o.t)
	o.waitForLink()
}

// beginOutage returns when the link has failed and waits for its first retry.
func (o *office) beginOutage() {
	o.carrier.SetDown(true)
	testutil.WaitUntil(o.t, "the link waits to reconnect", func() bool { return !o.SMS.IsBound() && o.FakeClock.HasTimer(time.Second) })
}

func (o *office) endOutage() {
	o.carrier.SetDown(false)
	testutil.WaitUntil(o.t, "the link is up again", func() bool {
		o.FakeClock.Advance(time.Second)
		return o.SMS.IsBound()
	})
	o.runOutboxAfter(maxRetryDelay)
}

// runOutbox returns when every due row has had its attempt.
func (o *office) runOutbox() {
	require.NoError(o.t, o.Jobs.RunNow(o.t.Context(), app.SubmitSMSJob))
	if o.Config.IsMMSEnabled() {
		require.NoError(o.t, o.Jobs.RunNow(o.t.Context(), app.SubmitMMSJob))
	}
}

func (o *office) runOutboxAfter(delay time.Duration) {
	o.runOutbox()
	o.FakeClock.Advance(delay)
	o.runOutbox()
}

func (o *office) sweepAfter(delay time.Duration) {
	o.runOutbox()
	o.FakeClock.Advance(delay)
	require.NoError(o.t, o.Jobs.RunNow(o.t.Context(), app.SweepTextsJob))
}

func (o *office) openThread(numbers ...string) uuid.UUID {
	request := apitypes.OpenSmsConversationRequest{CompanyNumber: o.companyNumber, ExternalNumbers: numbers}
	return testutil.Decode[apitypes.Conversation](o.t, o.client.Post(o.t, "/conversations/sms", request), http.StatusOK).ID
}

func (o *office) buildText(body string, numbers ...string) apitypes.SendMessageRequest {
	return apitypes.SendMessageRequest{ConversationID: o.openThread(numbers...), ClientID: uuid.New(), Kind: apitypes.MessageKindText, Body: body}
}

func (o *office) send(request apitypes.SendMessageRequest) apitypes.Message {
	return testutil.Decode[apitypes.Message](o.t, o.client.Post(o.t, "/messages", request), http.StatusOK)
}

// sendText returns after the text's first attempt.
func (o *office) sendText(body string, numbers ...string) apitypes.Message {
	message := o.send(o.buildText(body, numbers...))
	o.runOutbox()
	return message
}

func (o *office) sendPicture(content []byte, numbers ...string) apitypes.Message {
	file, err := o.Files.Store(o.t.Context(), files.Upload{
		OrganizationID: o.user.OrganizationID, UploaderID: &o.user.ID, Name: "site.png", Content: bytes.NewReader(content),
	})
	require.NoError(o.t, err)
	request := o.buildText("", numbers...)
	request.Kind, request.AttachmentKeys = apitypes.MessageKindImage, []uuid.UUID{file.ID}
	message := o.send(request)
	o.runOutbox()
	return message
}

func (o *office) resend(message apitypes.Message) {
	o.client.Post(o.t, "/messages/"+message.ID.String()+"/resend", nil).RequireStatus(o.t, http.StatusOK)
	o.runOutbox()
}

// getDelivery returns the status for number, followed by ": " and the reason if there is one.
func (o *office) getDelivery(message apitypes.Message, number string) string {
	current := testutil.Decode[apitypes.Message](o.t, o.client.Get(o.t, "/messages/"+message.ID.String()), http.StatusOK)
	for _, delivery := range current.Deliveries {
		if delivery.E164 == number && delivery.Reason != "" {
			return string(delivery.Status) + ": " + delivery.Reason
		} else if delivery.E164 == number {
			return string(delivery.Status)
		}
	}
	return ""
}

func (o *office) waitForDelivery(message apitypes.Message, number, expected string) {
	o.t.Helper()
	testutil.WaitUntil(o.t, "the delivery is "+expected, func() bool { return o.getDelivery(message, number) == expected })
}

// listCarrierBodies returns what the carrier took for delivery to number.
func (o *office) listCarrierBodies(number string) (bodies []string) {
	for _, text := range o.carrier.ListTexts(number) {
		if !text.IsFromCustomer {
			bodies = append(bodies, text.Body)
		}
	}
	return bodies
}

func (o *office) listCustomerMessages(numbers ...string) (messages []apitypes.Message) {
	response := o.client.Get(o.t, "/conversations/"+o.openThread(numbers...).String()+"/messages")
	for _, message := range testutil.Decode[apitypes.MessagePage](o.t, response, http.StatusOK).Messages {
		if message.Kind != apitypes.MessageKindSystem && len(message.Deliveries) == 0 {
			messages = append(messages, message)
		}
	}
	return messages
}

func (o *office) listCustomerBodies(numbers ...string) (bodies []string) {
	for _, message := range o.listCustomerMessages(numbers...) {
		bodies = append(bodies, message.Body)
	}
	return bodies
}

func (o *office) receiveText(from, body string) {
	require.NoError(o.t, o.carrier.SendText(o.t.Context(), textcarrier.Text{From: from, To: []string{o.companyNumber}, Body: body}))
}

func (o *office) buildDeliveries(body string) []*pdu.DeliverSM {
	const reference = 7
	deliveries, err := textcarrier.NewDeliveries(dana, o.companyNumber, body, reference)
	require.NoError(o.t, err)
	return deliveries
}

func (o *office) deliver(deliveries ...*pdu.DeliverSM) {
	for _, delivery := range deliveries {
		require.NoError(o.t, o.carrier.SendPDU(o.t.Context(), smpp.Encode(delivery)))
	}
}

// createNoisePicture returns a PNG that does not compress.
func createNoisePicture(t testing.TB, width, height int) []byte {
	picture := image.NewGray(image.Rect(0, 0, width, height))
	_, err := rand.NewChaCha8([32]byte{}).Read(picture.Pix)
	require.NoError(t, err)
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, picture))
	return encoded.Bytes()
}
