package smpp

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"sync"
	"time"

	"github.com/linxGnu/gosmpp/data"
	"github.com/linxGnu/gosmpp/pdu"
)

const enquireLinkInterval = 30 * time.Second

// ErrNotSent means that the session had ended before any byte of a request was written.
var ErrNotSent = errors.New("SMPP session has ended")

// StatusError is the carrier's refusal of a request.
type StatusError struct {
	Status data.CommandStatusType
}

func (e StatusError) Error() string {
	return fmt.Sprintf("carrier answered with command_status %s", e.Status)
}

// Settings identifies an account at an SMSC.
type Settings struct {
	Address                        string
	SystemID, Password, SystemType string
	// TLS is nil for a plaintext link.
	TLS *tls.Config
	// ResponseTimeout limits the connection attempt, each write and each wait for a response.
	ResponseTimeout time.Duration
}

// Session is one bound connection. It ends at the first timeout or framing error.
type Session struct {
	settings   Settings
	handler    Handler
	logger     *slog.Logger
	connection net.Conn
	writeMutex sync.Mutex
	// ctx ends with the session, and its cause says why.
	ctx        context.Context
	end        context.CancelCauseFunc
	goroutines sync.WaitGroup

	mutex            sync.Mutex
	pendingResponses map[int32]chan Packet
}

// Bind connects and binds as a transceiver. ctx limits only that; the caller must Close the session.
func Bind(ctx context.Context, settings Settings, handler Handler, logger *slog.Logger) (*Session, error) {
	connection, err := dial(ctx, settings)
	if err != nil {
		return nil, fmt.Errorf("connect to SMSC %s: %w", settings.Address, err)
	}
	session := &Session{settings: settings, handler: handler, logger: logger, connection: connection, pendingResponses: map[int32]chan Packet{}}
	session.ctx, session.end = context.WithCancelCause(context.Background())
	session.goroutines.Go(func() { session.end(session.readPackets()) })
	session.goroutines.Go(session.keepAlive)

	stopWatching := context.AfterFunc(ctx, func() { session.end(ctx.Err()) })
	defer stopWatching()
	request := pdu.NewBindRequest(pdu.Transceiver)
	request.SystemID, request.Password, request.SystemType = settings.SystemID, settings.Password, settings.SystemType
	if _, err := session.exchange(request); err != nil {
		session.end(err)
		session.goroutines.Wait()
		return nil, fmt.Errorf("bind as %q: %w", settings.SystemID, err)
	}
	return session, nil
}

func dial(ctx context.Context, settings Settings) (net.Conn, error) {
	dialer := &net.Dialer{Timeout: settings.ResponseTimeout}
	if settings.TLS == nil {
		return dialer.DialContext(ctx, "tcp", settings.Address)
	}
	return (&tls.Dialer{NetDialer: dialer, Config: settings.TLS}).DialContext(ctx, "tcp", settings.Address)
}

// Done is closed when the session has ended.
func (s *Session) Done() <-chan struct{} {
	return s.ctx.Done()
}

// Err returns why the session ended, or nil while it is bound.
func (s *Session) Err() error {
	return context.Cause(s.ctx)
}

// Close unbinds, if the session is still bound, and waits until no Handler call is in progress.
func (s *Session) Close() {
	if _, err := s.exchange(pdu.NewUnbind()); err != nil {
		s.logger.Debug("unbind", "error", err)
	}
	s.end(net.ErrClosed)
	s.goroutines.Wait()
}

// NewSubmission returns the submit_sm of one segment, which asks for a receipt.
func NewSubmission(from, to string, segment pdu.ShortMessage) (*pdu.SubmitSM, error) {
	source, sourceError := EncodeAddress(from)
	destination, destinationError := EncodeAddress(to)
	request := pdu.NewSubmitSM().(*pdu.SubmitSM)
	request.SourceAddr, request.DestAddr, request.Message = source, destination, segment
	request.RegisteredDelivery = data.SM_SMSC_RECEIPT_REQUESTED
	if segment.UDH() != nil {
		request.EsmClass |= data.SM_UDH_GSM
	}
	return request, errors.Join(sourceError, destinationError)
}

// Submit sends request and returns the carrier's id for it. After ErrNotSent or a StatusError the
// carrier does not have the segment. After any other error it may have it.
func (s *Session) Submit(request *pdu.SubmitSM) (carrierMessageID string, err error) {
	packet, err := s.exchange(request)
	if err != nil {
		return "", err
	}
	decoded, err := packet.Decode()
	if response, ok := decoded.(*pdu.SubmitSMResp); ok {
		return normalizeMessageID(response.MessageID), nil
	}
	return "", errors.Join(fmt.Errorf("submit_sm was answered with an unusable %s", packet.CommandID), err)
}

func (s *Session) exchange(request pdu.PDU) (Packet, error) {
	if s.Err() != nil {
		return Packet{}, ErrNotSent
	}
	responses := make(chan Packet, 1)
	s.mutex.Lock()
	s.pendingResponses[request.GetSequenceNumber()] = responses
	s.mutex.Unlock()
	timeout := time.AfterFunc(s.settings.ResponseTimeout, func() {
		s.end(fmt.Errorf("no response within %s", s.settings.ResponseTimeout))
	})
	defer timeout.Stop()
	s.write(Encode(request))

	var response Packet
	select {
	case response = <-responses:
	case <-s.Done():
		// The carrier may have answered just before it closed the connection.
		if len(responses) == 0 {
			return Packet{}, s.Err()
		}
		response = <-responses
	}
	if response.CommandStatus != data.ESME_ROK {
		return response, StatusError{response.CommandStatus}
	}
	return response, nil
}

func (s *Session) routeResponse(response Packet) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if responses, ok := s.pendingResponses[response.SequenceNumber]; ok {
		delete(s.pendingResponses, response.SequenceNumber)
		responses <- response
	}
}

// write ends the session if it fails.
func (s *Session) write(content []byte) {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	err := s.connection.SetWriteDeadline(time.Now().Add(s.settings.ResponseTimeout))
	if err == nil {
		_, err = s.connection.Write(content)
	}
	if err != nil {
		s.end(fmt.Errorf("write PDU: %w", err))
	}
}

// keepAlive detects a half-open connection, and closes the connection when the session ends.
func (s *Session) keepAlive() {
	ticker := time.NewTicker(enquireLinkInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			if _, err := s.exchange(pdu.NewEnquireLink()); err != nil {
				s.end(fmt.Errorf("enquire_link: %w", err))
			}
		case <-s.Done():
			if err := s.connection.Close(); err != nil {
				s.logger.Debug("close SMPP connection", "error", err)
			}
			return
		}
	}
}
