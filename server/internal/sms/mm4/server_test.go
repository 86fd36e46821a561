package mm4_test

import (
	"context"
	"errors"
	"log/slog"
	"net/netip"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"ringwell/internal/clock"
	"ringwell/internal/sms/mm4"
	"ringwell/internal/testutil"
	"ringwell/internal/tlsconfig"
)

type receiver struct {
	address      string
	messageCount atomic.Int32
}

func startReceiver(t *testing.T, configure func(*mm4.Server)) *receiver {
	listener := testutil.Listen(t)
	started := &receiver{address: listener.Addr().String()}
	server := &mm4.Server{
		Domain: "ringwell.test", AllowedNetworks: []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}, Logger: slog.New(slog.DiscardHandler),
		Handle: func(context.Context, mm4.Message, []string) error {
			started.messageCount.Add(1)
			return nil
		},
	}
	configure(server)
	var serving sync.WaitGroup
	serving.Go(func() { server.Serve(t.Context(), listener) })
	t.Cleanup(serving.Wait)
	return started
}

func sendMessage(ctx context.Context, client mm4.Client) error {
	client.LocalDomain, client.RemoteDomain = "carrier.test", "ringwell.test"
	message := mm4.Message{Type: mm4.ForwardRequest, MessageID: "m1", From: "+12025550143", To: []string{"+14155550100"}, Text: "Hello"}
	_, err := client.Send(ctx, message, message.To, func() error { return nil })
	return err
}

func TestServer_RefusesASourceOutsideTheAllowedNetworks(t *testing.T) {
	target := startReceiver(t, func(server *mm4.Server) { server.AllowedNetworks[0] = netip.MustParsePrefix("127.0.0.2/32") })

	require.Error(t, sendMessage(t.Context(), mm4.Client{Address: target.address}))
	require.Zero(t, target.messageCount.Load())
}

func TestServer_RefusesPlaintextWhenItHasACertificate(t *testing.T) {
	certificateFile := testutil.WriteCertificate(t)
	serverConfig, err := tlsconfig.NewServer(certificateFile, certificateFile, clock.System{})
	require.NoError(t, err)
	target := startReceiver(t, func(server *mm4.Server) { server.TLS = serverConfig })

	require.ErrorContains(t, sendMessage(t.Context(), mm4.Client{Address: target.address}), "STARTTLS is required")
}

func TestClient_RefusesARelayWithoutSTARTTLS(t *testing.T) {
	clientConfig, err := tlsconfig.NewClient("127.0.0.1", "")
	require.NoError(t, err)
	target := startReceiver(t, func(*mm4.Server) {})

	require.ErrorContains(t, sendMessage(t.Context(), mm4.Client{Address: target.address, TLS: clientConfig}), "STARTTLS")
}

func TestServer_DefersAMessageThatCannotBeStored(t *testing.T) {
	target := startReceiver(t, func(server *mm4.Server) {
		server.Handle = func(context.Context, mm4.Message, []string) error { return errors.New("database is down") }
	})

	var reply *smtp.SMTPError
	require.ErrorAs(t, sendMessage(t.Context(), mm4.Client{Address: target.address}), &reply)
	require.True(t, reply.Temporary())
}

func TestClient_ReportsUnconfirmedWhenTheConnectionEndsBeforeTheReply(t *testing.T) {
	ctx, closeConnection := context.WithCancel(t.Context())
	target := startReceiver(t, func(server *mm4.Server) {
		server.Handle = func(context.Context, mm4.Message, []string) error {
			closeConnection()
			<-t.Context().Done()
			return nil
		}
	})

	require.ErrorIs(t, sendMessage(ctx, mm4.Client{Address: target.address}), mm4.ErrUnconfirmed)
}

func TestServer_RefusesAMalformedHeaderAndKeepsTheConnection(t *testing.T) {
	target := startReceiver(t, func(*mm4.Server) {})
	client, err := smtp.Dial(target.address)
	require.NoError(t, err)
	sendMail := func(mail string) error {
		return client.SendMail("system-user@carrier.test", []string{"+14155550100/TYPE=PLMN@ringwell.test"}, strings.NewReader(mail))
	}

	require.ErrorContains(t, sendMail("no colon\r\n"+carrierMail), "554")

	require.NoError(t, sendMail(carrierMail))
	require.NoError(t, client.Quit())
}

func TestServer_AcceptsBase64ThatIsNotWrapped(t *testing.T) {
	client, err := smtp.Dial(startReceiver(t, func(*mm4.Server) {}).address)
	require.NoError(t, err)
	mail := strings.Replace(carrierMail, "AQID", strings.Repeat("AQID", 10_000), 1)

	err = client.SendMail("system-user@carrier.test", []string{"+14155550100/TYPE=PLMN@ringwell.test"}, strings.NewReader(mail))

	require.NoError(t, err)
	require.NoError(t, client.Quit())
}
