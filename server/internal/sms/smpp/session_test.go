package smpp_test

import (
	"crypto/tls"
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/linxGnu/gosmpp/data"
	"github.com/stretchr/testify/require"

	"ringwell/internal/clock"
	"ringwell/internal/sms/smpp"
	"ringwell/internal/testutil"
	"ringwell/internal/tlsconfig"
)

// answerRequests answers every request of one connection with status.
func answerRequests(t *testing.T, listener net.Listener, status data.CommandStatusType) {
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	go func() {
		connection, err := listener.Accept()
		for err == nil {
			var request smpp.Packet
			if request, err = smpp.ReadPacket(connection); err == nil {
				_, err = connection.Write(smpp.EncodeResponse(request.Header, status))
			}
		}
	}()
}

func bind(t *testing.T, listener net.Listener, tlsConfig *tls.Config, timeout time.Duration) error {
	settings := smpp.Settings{Address: listener.Addr().String(), SystemID: "ringwell", TLS: tlsConfig, ResponseTimeout: timeout}
	session, err := smpp.Bind(t.Context(), settings, nil, slog.New(slog.DiscardHandler))
	if err == nil {
		session.Close()
	}
	return err
}

func startTLSCarrier(t *testing.T) (listener net.Listener, certificateFile string) {
	certificateFile = testutil.WriteCertificate(t)
	serverConfig, err := tlsconfig.NewServer(certificateFile, certificateFile, clock.System{})
	require.NoError(t, err)
	listener = tls.NewListener(testutil.Listen(t), serverConfig)
	answerRequests(t, listener, data.ESME_ROK)
	return listener, certificateFile
}

func TestBind_SucceedsOverTLSWithATrustedCertificate(t *testing.T) {
	listener, certificateFile := startTLSCarrier(t)
	clientConfig, err := tlsconfig.NewClient("127.0.0.1", certificateFile)
	require.NoError(t, err)

	require.NoError(t, bind(t, listener, clientConfig, testutil.Timeout))
}

func TestBind_RefusesAnUntrustedCertificate(t *testing.T) {
	listener, _ := startTLSCarrier(t)
	clientConfig, err := tlsconfig.NewClient("127.0.0.1", "")
	require.NoError(t, err)

	require.ErrorContains(t, bind(t, listener, clientConfig, testutil.Timeout), "certificate")
}

func TestBind_ReportsTheCarriersRefusal(t *testing.T) {
	listener := testutil.Listen(t)
	answerRequests(t, listener, data.ESME_RINVPASWD)

	require.ErrorContains(t, bind(t, listener, nil, testutil.Timeout), "ESME_RINVPASWD")
}

func TestBind_TimesOutWithoutAResponse(t *testing.T) {
	listener := testutil.Listen(t)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })

	require.ErrorContains(t, bind(t, listener, nil, 200*time.Millisecond), "no response within")
}
