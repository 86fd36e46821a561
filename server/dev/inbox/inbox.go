// Package inbox is an SMTP server that keeps the mail it receives in memory, for development and tests.
package inbox

import (
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/netip"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"

	"ringwell/internal/config"
)

const codeServiceUnavailable = 421

// Mail is one received message.
type Mail struct {
	To         string    `json:"to"`
	Subject    string    `json:"subject"`
	Text       string    `json:"text"`
	ReceivedAt time.Time `json:"receivedAt"`
	// HTML has its embedded images inlined as data URLs.
	HTML string `json:"html"`
}

// Inbox is a running SMTP server.
type Inbox struct {
	// IsDown makes the server refuse every connection with a temporary error.
	IsDown atomic.Bool

	address netip.AddrPort
	mutex   sync.Mutex
	mails   []Mail
}

// Start serves SMTP on the TCP listener until ctx ends.
func Start(ctx context.Context, listener net.Listener) *Inbox {
	inbox := &Inbox{address: netip.MustParseAddrPort(listener.Addr().String())}
	server := smtp.NewServer(smtp.BackendFunc(inbox.openSession))
	server.EnableSMTPUTF8 = true
	context.AfterFunc(ctx, func() { logFailure(listener.Close()) })
	go func() { logFailure(server.Serve(listener)) }()
	return inbox
}

// Configure points the mail settings at i.
func (i *Inbox) Configure(settings *config.Config) {
	settings.SMTPHost = i.address.Addr().String()
	settings.SMTPPort = int(i.address.Port())
	settings.SMTPUsername = ""
	settings.MailFrom = "Ringwell <no-reply@ringwell.example>"
}

// ListMails returns the mail to recipient, or all mail if recipient is empty, newest first.
func (i *Inbox) ListMails(recipient string) []Mail {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	mails := []Mail{}
	for _, received := range slices.Backward(i.mails) {
		if recipient == "" || received.To == recipient {
			mails = append(mails, received)
		}
	}
	return mails
}

func (i *Inbox) openSession(*smtp.Conn) (smtp.Session, error) {
	if i.IsDown.Load() {
		return nil, &smtp.SMTPError{Code: codeServiceUnavailable, Message: "service is not available"}
	}
	return &session{inbox: i}, nil
}

func logFailure(err error) {
	if err != nil && !errors.Is(err, net.ErrClosed) {
		slog.Error("serve SMTP inbox", "error", err)
	}
}

type session struct {
	inbox     *Inbox
	recipient string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(source io.Reader) error {
	received, err := parseMail(source)
	if err != nil {
		return err
	}
	received.To = s.recipient
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.mails = append(s.inbox.mails, received)
	return nil
}

func parseMail(source io.Reader) (Mail, error) {
	reader, err := mail.CreateReader(source)
	if err != nil {
		return Mail{}, fmt.Errorf("parse header: %w", err)
	}
	received := Mail{ReceivedAt: time.Now()}
	if received.Subject, err = reader.Header.Subject(); err != nil {
		return Mail{}, fmt.Errorf("decode subject: %w", err)
	}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return received, nil
		}
		if err == nil {
			err = received.addPart(part)
		}
		if err != nil {
			return Mail{}, fmt.Errorf("parse part: %w", err)
		}
	}
}

func (m *Mail) addPart(part *mail.Part) error {
	content, err := io.ReadAll(part.Body)
	switch mediaType, _, _ := strings.Cut(part.Header.Get("Content-Type"), ";"); mediaType {
	case "text/plain":
		m.Text = string(content)
	case "text/html":
		m.HTML = string(content)
	default:
		reference := "cid:" + strings.Trim(part.Header.Get("Content-Id"), "<>")
		m.HTML = strings.ReplaceAll(m.HTML, reference, "data:"+mediaType+";base64,"+base64.StdEncoding.EncodeToString(content))
	}
	return err
}
