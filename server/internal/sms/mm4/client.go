package mm4

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

// sendTimeout limits one call of Client.Send.
const sendTimeout = time.Minute

var (
	// ErrUnconfirmed means that the whole mail was written and the carrier did not answer.
	ErrUnconfirmed = errors.New("carrier did not answer the end of DATA")
	// ErrRejected means that the carrier refused the message permanently.
	ErrRejected = errors.New("carrier rejected the message")
)

// Client sends messages to the carrier's MM4 relay, with one connection per message.
type Client struct {
	Address                   string
	LocalDomain, RemoteDomain string
	// Username and Password are optional.
	Username, Password string
	// TLS is nil for a plaintext link. Otherwise STARTTLS is required.
	TLS *tls.Config
}

// Send delivers m to recipients, and returns those that the carrier refused permanently.
// beforeData runs when the carrier is ready for the content, and its error cancels the message.
// After any error but ErrUnconfirmed the carrier does not have the message.
func (c Client) Send(ctx context.Context, m Message, recipients []string, beforeData func() error) (refused []string, err error) {
	content, err := Encode(m, c.LocalDomain, c.RemoteDomain)
	if err != nil {
		return nil, errors.Join(ErrRejected, err)
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	client, err := c.connect(ctx)
	if err != nil {
		return nil, fmt.Errorf("connect to MM4 relay %s: %w", c.Address, err)
	}
	defer func() { logCloseError(client.Quit()) }()

	if err := client.Mail(formatAddress(m.From, c.LocalDomain), nil); err != nil {
		return nil, classifyReply(err)
	}
	for _, recipient := range recipients {
		err := classifyReply(client.Rcpt(formatAddress(recipient, c.RemoteDomain), nil))
		if errors.Is(err, ErrRejected) {
			refused = append(refused, recipient)
		} else if err != nil {
			return nil, err
		}
	}
	if len(refused) == len(recipients) {
		return refused, nil
	}
	if err := beforeData(); err != nil {
		return nil, err
	}
	return refused, writeData(client, content)
}

// connect returns a client whose connection closes when ctx ends.
func (c Client) connect(ctx context.Context) (client *smtp.Client, err error) {
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", c.Address)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { logCloseError(connection.Close()) })
	if c.TLS == nil {
		client = smtp.NewClient(connection)
	} else if client, err = smtp.NewClientStartTLS(connection, c.TLS); err != nil {
		return nil, err
	}
	if err := client.Hello(c.LocalDomain); err != nil {
		return nil, err
	}
	if c.Username != "" {
		return client, client.Auth(sasl.NewPlainClient("", c.Username, c.Password))
	}
	return client, nil
}

func writeData(client *smtp.Client, content []byte) error {
	writer, err := client.Data()
	if err != nil {
		return classifyReply(err)
	}
	if _, err := writer.Write(content); err != nil {
		return err
	}
	err = writer.Close()
	if _, isReply := errors.AsType[*smtp.SMTPError](err); err != nil && !isReply {
		return fmt.Errorf("%w: %w", ErrUnconfirmed, err)
	}
	return classifyReply(err)
}

func classifyReply(err error) error {
	if reply, ok := errors.AsType[*smtp.SMTPError](err); ok && !reply.Temporary() {
		return fmt.Errorf("%w: %w", ErrRejected, err)
	}
	return err
}

func logCloseError(err error) {
	if err != nil && !errors.Is(err, net.ErrClosed) {
		slog.Debug("close MM4 connection", "error", err)
	}
}
