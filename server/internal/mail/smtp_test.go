package mail_test

import (
	"crypto/tls"
	"io"
	"net"
	"net/netip"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"ringwell/internal/clock"
	"ringwell/internal/mail"
	"ringwell/internal/testutil"
	"ringwell/internal/tlsconfig"
)

const (
	relayUsername = "ringwell"
	relayPassword = "relay password"
)

// relay is an SMTP server that accepts mail only after AUTH PLAIN.
type relay struct {
	// mechanisms is the list that the server advertises.
	mechanisms []string
	// certificateFile enables STARTTLS, and makes the server refuse AUTH without it.
	certificateFile string
	acceptedCount   atomic.Int32
}

// start returns the options of a sender that trusts r's certificate and has the right password.
func (r *relay) start(t *testing.T) mail.SMTPOptions {
	t.Helper()
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &relaySession{relay: r}, nil }))
	server.AllowInsecureAuth = r.certificateFile == ""
	if r.certificateFile != "" {
		var err error
		server.TLSConfig, err = tlsconfig.NewServer(r.certificateFile, r.certificateFile, clock.System{})
		require.NoError(t, err)
	}
	listener := testutil.Listen(t)
	serveResult := make(chan error)
	go func() { serveResult <- server.Serve(listener) }()
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		require.ErrorIs(t, <-serveResult, net.ErrClosed)
	})
	address := netip.MustParseAddrPort(listener.Addr().String())
	return mail.SMTPOptions{
		Host:     address.Addr().String(),
		Port:     int(address.Port()),
		Username: relayUsername,
		Password: relayPassword,
		CAFile:   r.certificateFile,
		From:     "no-reply@ringwell.example",
	}
}

type relaySession struct {
	relay           *relay
	isAuthenticated bool
}

func (s *relaySession) AuthMechanisms() []string           { return s.relay.mechanisms }
func (*relaySession) Mail(string, *smtp.MailOptions) error { return nil }
func (*relaySession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*relaySession) Reset()                               {}
func (*relaySession) Logout() error                        { return nil }

func (s *relaySession) Auth(mechanism string) (sasl.Server, error) {
	if mechanism != sasl.Plain {
		return nil, smtp.ErrAuthFailed
	}
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != relayUsername || password != relayPassword {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *relaySession) Data(io.Reader) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	s.relay.acceptedCount.Add(1)
	return nil
}

func deliverWith(t *testing.T, options mail.SMTPOptions) error {
	t.Helper()
	f := createFixture(t)
	f.enqueue(mail.Message{Subject: "Hello"})
	sender, err := mail.NewSender(options)
	require.NoError(t, err)
	return f.queue.DeliverDue(t.Context(), sender)
}

func TestSender_Authenticates(t *testing.T) {
	for name, server := range map[string]*relay{
		"after STARTTLS":          {mechanisms: []string{sasl.Plain}, certificateFile: testutil.WriteCertificate(t)},
		"on loopback without TLS": {mechanisms: []string{sasl.Plain}},
		"with PLAIN where challenge-response mechanisms are advertised too": {
			mechanisms: []string{"NTLM", "CRAM-MD5", sasl.Plain}, certificateFile: testutil.WriteCertificate(t),
		},
	} {
		t.Run(name, func(t *testing.T) {
			require.NoError(t, deliverWith(t, server.start(t)))

			require.EqualValues(t, 1, server.acceptedCount.Load())
		})
	}
}

func TestSender_ReportsAWrongPassword(t *testing.T) {
	options := (&relay{mechanisms: []string{sasl.Plain}, certificateFile: testutil.WriteCertificate(t)}).start(t)
	options.Password = "wrong password"

	require.ErrorContains(t, deliverWith(t, options), "Authentication failed")
}

func TestSender_RefusesAServerWithoutSTARTTLS(t *testing.T) {
	options := (&relay{mechanisms: []string{sasl.Plain}}).start(t)
	options.CAFile = testutil.WriteCertificate(t)

	require.ErrorContains(t, deliverWith(t, options), "does not support STARTTLS")
}

func TestSender_RefusesAnUntrustedCertificate(t *testing.T) {
	options := (&relay{mechanisms: []string{sasl.Plain}, certificateFile: testutil.WriteCertificate(t)}).start(t)
	options.CAFile = testutil.WriteCertificate(t)

	var verificationErr *tls.CertificateVerificationError
	require.ErrorAs(t, deliverWith(t, options), &verificationErr)
}
