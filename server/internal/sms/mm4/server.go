package mm4

import (
	"bytes"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/netip"
	"slices"
	"time"

	"github.com/emersion/go-smtp"
)

const (
	maxRecipientCount = 50
	ioTimeout         = 2 * time.Minute
	handlerTimeout    = 30 * time.Second
	shutdownTimeout   = 2 * time.Second
)

// ErrRefused marks a handler error that a retransmission cannot fix.
var ErrRefused = errors.New("MM4 message is refused")

var (
	errReplyTLSRequired = &smtp.SMTPError{Code: 530, EnhancedCode: smtp.EnhancedCode{5, 7, 0}, Message: "STARTTLS is required"}
	errReplyRefused     = &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 6, 0}, Message: "message is malformed or has no local recipient"}
	errReplyDeferred    = &smtp.SMTPError{Code: 451, EnhancedCode: smtp.EnhancedCode{4, 3, 0}, Message: "message could not be stored"}
)

// Server receives MM4 mail.
type Server struct {
	Domain string
	// AllowedNetworks are the only sources from which a connection is accepted.
	AllowedNetworks []netip.Prefix
	// TLS is nil for a plaintext link. Otherwise STARTTLS is required.
	TLS    *tls.Config
	Logger *slog.Logger
	// Handle stores a message for the numbers in its envelope. The mail is acknowledged only after
	// it returns nil. After an error other than ErrRefused, the sender is asked to retry.
	Handle func(ctx context.Context, m Message, recipients []string) error
}

// Serve accepts connections on listener until ctx ends.
func (s *Server) Serve(ctx context.Context, listener net.Listener) {
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &session{server: s, connection: connection}, nil
	}))
	server.Domain, server.TLSConfig = s.Domain, s.TLS
	// MaxMessageBytes stays unset: a carrier returns a mail over an advertised size without offering its header.
	// A binary part, or base64 that is not wrapped, is one long line.
	server.MaxLineLength, server.MaxRecipients = maxMailBytes, maxRecipientCount
	server.ReadTimeout, server.WriteTimeout = ioTimeout, ioTimeout
	server.ErrorLog = slog.NewLogLogger(s.Logger.Handler(), slog.LevelDebug)

	context.AfterFunc(ctx, func() { logCloseError(listener.Close()) })
	// Connections that outlast the shutdown are cut. Their mail is unacknowledged, so the carrier resends it.
	connectionContext, closeConnections := context.WithCancel(context.WithoutCancel(ctx))
	defer closeConnections()
	if err := server.Serve(&allowListener{listener, s, connectionContext}); ctx.Err() == nil {
		s.Logger.Error("MM4 listener stopped", "error", err)
	}
	shutdownContext, cancel := context.WithTimeout(connectionContext, shutdownTimeout)
	defer cancel()
	logCloseError(server.Shutdown(shutdownContext))
}

// allowListener closes connections from other networks before they are greeted.
type allowListener struct {
	net.Listener
	server            *Server
	connectionContext context.Context
}

func (l *allowListener) Accept() (net.Conn, error) {
	for {
		connection, err := l.Listener.Accept()
		if err != nil {
			return nil, err
		}
		source := connection.RemoteAddr().(*net.TCPAddr).AddrPort().Addr().Unmap()
		if slices.ContainsFunc(l.server.AllowedNetworks, func(network netip.Prefix) bool { return network.Contains(source) }) {
			stop := context.AfterFunc(l.connectionContext, func() { logCloseError(connection.Close()) })
			return trackedConn{connection, stop}, nil
		}
		l.server.Logger.Warn("refusing MM4 connection from outside MM4_CARRIER_NETWORKS", "source", source)
		logCloseError(connection.Close())
	}
}

type trackedConn struct {
	net.Conn
	stopTracking func() bool
}

func (c trackedConn) Close() error {
	c.stopTracking()
	return c.Conn.Close()
}

type session struct {
	server     *Server
	connection *smtp.Conn
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if _, isEncrypted := s.connection.TLSConnectionState(); s.server.TLS != nil && !isEncrypted {
		return errReplyTLSRequired
	}
	return nil
}

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, parseNumber(address))
	return nil
}

func (s *session) Data(reader io.Reader) error {
	// The mail is read to its end first, so that a broken connection is not taken for malformed content.
	// The one byte past maxMailBytes shows Decode that content is missing.
	content, err := io.ReadAll(io.LimitReader(reader, maxMailBytes+1))
	if err != nil {
		return err
	}
	if _, err := io.Copy(io.Discard, reader); err != nil {
		return err
	}
	switch err := s.handleMail(content); {
	case err == nil:
		return nil
	case errors.Is(err, ErrRefused):
		s.server.Logger.Warn("refusing MM4 mail", "error", err)
		return errReplyRefused
	default:
		s.server.Logger.Error("deferring MM4 mail", "error", err)
		return errReplyDeferred
	}
}

func (s *session) handleMail(content []byte) error {
	decoded, err := Decode(bytes.NewReader(content))
	if err != nil {
		return fmt.Errorf("%w: %w", ErrRefused, err)
	}
	ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
	defer cancel()
	return s.server.Handle(ctx, decoded, s.recipients)
}

func (s *session) Reset() {
	s.recipients = nil
}

func (s *session) Logout() error {
	return nil
}
