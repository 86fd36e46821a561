package sms_test

import (
	"bytes"
	"image"
	"image/png"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/linxGnu/gosmpp/pdu"
	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
	"ringwell/dev/textcarrier/textcarriertest"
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

// fixture is a server with one user, to whom the company number routes.
type fixture struct {
	*testutil.Server
	t             testing.TB
	carrier       *textcarrier.Carrier
	user          accounttest.User
	client        *testutil.Client
	companyNumber string
}

// startFixture returns a fixture that is bound to a stand-in carrier.
func startFixture(t testing.TB, options ...testutil.Option) *fixture {
	t.Helper()
	carrier := textcarriertest.Start(t)
	configure := func(setup *testutil.Setup) { carrier.Configure(&setup.Config.SMSConfig) }
	f := startFixtureWithoutCarrier(t, append([]testutil.Option{configure}, options...)...)
	f.carrier = carrier
	f.waitForLink()
	return f
}

func startFixtureWithoutCarrier(t testing.TB, options ...testutil.Option) *fixture {
	t.Helper()
	server := testutil.StartServer(t, options...)
	accounts := accounttest.CreateOrganization(t, server.DB, 1)
	user := accounts.Users[0]
	return &fixture{Server: server, t: t, user: user, client: server.SignIn(t, user), companyNumber: accounts.AddCompanyNumber(t, user).E164}
}

func withoutMMS(setup *testutil.Setup) {
	setup.Config.MM4RelayAddress = ""
}

func (f *fixture) waitForLink() {
	if f.MM4Address != nil {
		f.carrier.SetServerMM4Address(f.MM4Address.String())
	}
	testutil.WaitUntil(f.t, "the SMPP link is up", f.SMS.IsBound)
}

func (f *fixture) restart() {
	f.Restart(f.t)
	f.waitForLink()
}

// beginOutage returns when the link has failed and waits for its first retry.
func (f *fixture) beginOutage() {
	f.carrier.SetDown(true)
	testutil.WaitUntil(f.t, "the link waits to reconnect", func() bool { return !f.SMS.IsBound() && f.FakeClock.HasTimer(time.Second) })
}

func (f *fixture) endOutage() {
	f.carrier.SetDown(false)
	testutil.WaitUntil(f.t, "the link is up again", func() bool {
		f.FakeClock.Advance(time.Second)
		return f.SMS.IsBound()
	})
	f.runOutboxAfter(maxRetryDelay)
}

// runOutbox returns when every due row has had its attempt.
func (f *fixture) runOutbox() {
	require.NoError(f.t, f.Jobs.RunNow(f.t.Context(), app.SubmitSMSJob))
	if f.Config.IsMMSEnabled() {
		require.NoError(f.t, f.Jobs.RunNow(f.t.Context(), app.SubmitMMSJob))
	}
}

func (f *fixture) runOutboxAfter(delay time.Duration) {
	f.runOutbox()
	f.FakeClock.Advance(delay)
	f.runOutbox()
}

func (f *fixture) sweepAfter(delay time.Duration) {
	f.runOutbox()
	f.FakeClock.Advance(delay)
	require.NoError(f.t, f.Jobs.RunNow(f.t.Context(), app.SweepTextsJob))
}

func (f *fixture) openThread(numbers ...string) uuid.UUID {
	request := apitypes.OpenSmsConversationRequest{CompanyNumber: f.companyNumber, ExternalNumbers: numbers}
	return testutil.Decode[apitypes.Conversation](f.t, f.client.Post(f.t, "/conversations/sms", request), http.StatusOK).ID
}

func (f *fixture) buildText(body string, numbers ...string) apitypes.SendMessageRequest {
	return apitypes.SendMessageRequest{ConversationID: f.openThread(numbers...), ClientID: uuid.New(), Kind: apitypes.MessageKindText, Body: body}
}

func (f *fixture) send(request apitypes.SendMessageRequest) apitypes.Message {
	return testutil.Decode[apitypes.Message](f.t, f.client.Post(f.t, "/messages", request), http.StatusOK)
}

// sendText returns after the text's first attempt.
func (f *fixture) sendText(body string, numbers ...string) apitypes.Message {
	message := f.send(f.buildText(body, numbers...))
	f.runOutbox()
	return message
}

func (f *fixture) sendPicture(content []byte, numbers ...string) apitypes.Message {
	file, err := f.Files.Store(f.t.Context(), files.Upload{
		OrganizationID: f.user.OrganizationID, UploaderID: &f.user.ID, Name: "site.png", Content: bytes.NewReader(content),
	})
	require.NoError(f.t, err)
	request := f.buildText("", numbers...)
	request.Kind, request.AttachmentKeys = apitypes.MessageKindImage, []uuid.UUID{file.ID}
	message := f.send(request)
	f.runOutbox()
	return message
}

func (f *fixture) resend(message apitypes.Message) {
	f.client.Post(f.t, "/messages/"+message.ID.String()+"/resend", nil).RequireStatus(f.t, http.StatusOK)
	f.runOutbox()
}

// getDelivery returns the status for number, followed by ": " and the reason if there is one.
func (f *fixture) getDelivery(message apitypes.Message, number string) string {
	current := testutil.Decode[apitypes.Message](f.t, f.client.Get(f.t, "/messages/"+message.ID.String()), http.StatusOK)
	for _, delivery := range current.Deliveries {
		if delivery.E164 == number && delivery.Reason != "" {
			return string(delivery.Status) + ": " + delivery.Reason
		} else if delivery.E164 == number {
			return string(delivery.Status)
		}
	}
	return ""
}

func (f *fixture) waitForDelivery(message apitypes.Message, number, expected string) {
	f.t.Helper()
	testutil.WaitUntil(f.t, "the delivery is "+expected, func() bool { return f.getDelivery(message, number) == expected })
}

// listCarrierBodies returns what the carrier took for delivery to number.
func (f *fixture) listCarrierBodies(number string) (bodies []string) {
	for _, text := range f.carrier.ListTexts(number) {
		if !text.IsFromCustomer {
			bodies = append(bodies, text.Body)
		}
	}
	return bodies
}

func (f *fixture) listCustomerMessages(numbers ...string) (messages []apitypes.Message) {
	response := f.client.Get(f.t, "/conversations/"+f.openThread(numbers...).String()+"/messages")
	for _, message := range testutil.Decode[apitypes.MessagePage](f.t, response, http.StatusOK).Messages {
		if message.Kind != apitypes.MessageKindSystem && len(message.Deliveries) == 0 {
			messages = append(messages, message)
		}
	}
	return messages
}

func (f *fixture) listCustomerBodies(numbers ...string) (bodies []string) {
	for _, message := range f.listCustomerMessages(numbers...) {
		bodies = append(bodies, message.Body)
	}
	return bodies
}

func (f *fixture) receiveText(from, body string) {
	require.NoError(f.t, f.carrier.SendText(f.t.Context(), textcarrier.Text{From: from, To: []string{f.companyNumber}, Body: body}))
}

func (f *fixture) buildDeliveries(body string) []*pdu.DeliverSM {
	const reference = 7
	deliveries, err := textcarrier.NewDeliveries(dana, f.companyNumber, body, reference)
	require.NoError(f.t, err)
	return deliveries
}

func (f *fixture) deliver(deliveries ...*pdu.DeliverSM) {
	for _, delivery := range deliveries {
		require.NoError(f.t, f.carrier.SendPDU(f.t.Context(), smpp.Encode(delivery)))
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
