package mail

import (
	"context"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"

	"ringwell/internal/config"
	"ringwell/internal/tlsconfig"
)

const (
	smtpTimeout     = 20 * time.Second
	implicitTLSPort = 465
)

// SMTPOptions locates the SMTP server. Username is empty for a server without authentication.
type SMTPOptions struct {
	Host     string
	Port     int
	Username string
	Password string
	// CAFile is a PEM file that replaces the system's certificate authorities, or empty.
	CAFile string
	// From is an address with an optional display name.
	From string
}

// Sender submits messages to one SMTP server.
type Sender struct {
	client     *gomail.Client
	from       string
	fromDomain string
}

// NewSender returns a Sender that requires TLS, unless options.Host is a loopback address and options.CAFile is empty.
func NewSender(options SMTPOptions) (*Sender, error) {
	from, err := netmail.ParseAddress(options.From)
	if err != nil {
		return nil, fmt.Errorf("sender address %q is invalid: %w", options.From, err)
	}
	tlsConfig, err := tlsconfig.NewClient(options.Host, options.CAFile)
	if err != nil {
		return nil, err
	}
	client, err := gomail.NewClient(options.Host, append(buildClientOptions(options), gomail.WithTLSConfig(tlsConfig))...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: options.From, fromDomain: from.Address[strings.LastIndex(from.Address, "@")+1:]}, nil
}

func buildClientOptions(options SMTPOptions) []gomail.Option {
	clientOptions := []gomail.Option{gomail.WithPort(options.Port), gomail.WithTimeout(smtpTimeout)}
	switch {
	case options.Port == implicitTLSPort:
		clientOptions = append(clientOptions, gomail.WithSSL())
	case config.IsLoopbackHost(options.Host) && options.CAFile == "":
		clientOptions = append(clientOptions, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		clientOptions = append(clientOptions, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if options.Username == "" {
		return clientOptions
	}
	// SMTPAuthAutoDiscover prefers NTLM and CRAM-MD5, which servers advertise also for accounts that cannot
	// use them, and never selects PLAIN on loopback.
	return append(clientOptions,
		gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin),
		gomail.WithUsername(options.Username),
		gomail.WithPassword(options.Password),
	)
}

// send submits message. id becomes its Message-ID, which lets a mailbox discard a repeated submission.
func (s *Sender) send(ctx context.Context, id uuid.UUID, message Message) error {
	rendered, err := message.render(s.from)
	if err != nil {
		return err
	}
	rendered.SetMessageIDWithValue(id.String() + "@" + s.fromDomain)
	err = s.client.DialAndSendWithContext(ctx, rendered)
	if rendered.IsDelivered() {
		// A failure to close the connection does not undo the server's acceptance.
		return nil
	}
	return err
}
