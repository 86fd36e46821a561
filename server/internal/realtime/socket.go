package realtime

import (
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"

	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/events"
)

const (
	// maxQueuedBytes bounds the memory of a client that stops reading. It catches up when it reconnects.
	maxQueuedBytes = 2 << 20
	writeTimeout   = 20 * time.Second
	// closeTimeout limits the wait for the client's answer to a close frame.
	closeTimeout = 2 * time.Second
)

// Socket is the WebSocket of one device. Its writer goroutine exists only while frames are queued.
type Socket struct {
	Actor auth.Actor

	logger                   *slog.Logger
	unansweredHeartbeatCount atomic.Int32

	mutex       sync.Mutex
	connection  *websocket.Conn
	transport   *batchingConn
	queue       [][]byte
	queuedBytes int
	// closeMessage, if set, is written after the queue.
	closeMessage []byte
	isClosing    bool
	hasWriter    bool
}

func newSocket(actor auth.Actor, logger *slog.Logger) *Socket {
	return &Socket{Actor: actor, logger: logger}
}

// Send queues a frame on this socket only. It does not block, and is safe for concurrent use.
func (s *Socket) Send(frameType string, data any) {
	frame, err := events.EncodeFrame(frameType, data)
	if err != nil {
		s.logger.Error("send frame", "error", err)
		return
	}
	s.enqueue(frame)
}

func (s *Socket) upgrade(c *echo.Context, upgrader *websocket.Upgrader) error {
	response := &batchingResponse{ResponseWriter: c.Response()}
	connection, err := upgrader.Upgrade(response, c.Request(), nil)
	if err != nil {
		return apperror.ErrInvalid.WithMessagef("%s", err)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.connection, s.transport = connection, response.conn
	if s.isClosing && s.closeMessage == nil {
		go s.closeConnection(connection)
	}
	s.startWriter()
	return nil
}

func (s *Socket) isOpen() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return !s.isClosing
}

func (s *Socket) enqueue(frame []byte) {
	if !s.tryEnqueue(frame) {
		s.abort("send queue is full")
	}
}

func (s *Socket) tryEnqueue(frame []byte) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isClosing {
		return true
	}
	if s.queuedBytes > maxQueuedBytes {
		return false
	}
	s.queue = append(s.queue, frame)
	s.queuedBytes += len(frame)
	s.startWriter()
	return true
}

// close sends the queued frames, then a close frame. Frames that arrive afterwards are discarded.
func (s *Socket) close(code int, reason string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !s.isClosing {
		s.isClosing = true
		s.closeMessage = websocket.FormatCloseMessage(code, reason)
		s.startWriter()
	}
}

// abort ends the connection without a close frame and discards the queue.
func (s *Socket) abort(reason string) {
	s.logger.Debug("socket ended", "userId", s.Actor.UserID, "reason", reason)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isClosing, s.queue, s.closeMessage = true, nil, nil
	if s.connection != nil {
		// Closing a TLS connection writes to it, and publishers must not block.
		go s.closeConnection(s.connection)
	}
}

func (s *Socket) closeConnection(connection *websocket.Conn) {
	if err := connection.Close(); err != nil {
		s.logger.Debug("close socket", "error", err)
	}
}

// startWriter requires the mutex to be held.
func (s *Socket) startWriter() {
	if s.connection != nil && !s.hasWriter {
		s.hasWriter = true
		go s.writeQueue()
	}
}

func (s *Socket) writeQueue() {
	for {
		frames, closeMessage := s.takeQueue()
		if frames == nil && closeMessage == nil {
			return
		}
		if err := s.writeFrames(frames, closeMessage); err != nil {
			s.abort(err.Error())
		}
	}
}

func (s *Socket) takeQueue() (frames [][]byte, closeMessage []byte) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	frames, closeMessage = s.queue, s.closeMessage
	s.queue, s.queuedBytes, s.closeMessage = nil, 0, nil
	s.hasWriter = frames != nil || closeMessage != nil
	return frames, closeMessage
}

func (s *Socket) writeFrames(frames [][]byte, closeMessage []byte) error {
	err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout))
	s.transport.beginBatch()
	for _, frame := range frames {
		if err == nil {
			err = s.connection.WriteMessage(websocket.TextMessage, frame)
		}
	}
	if err = errors.Join(err, s.transport.flushBatch()); err != nil || closeMessage == nil {
		return err
	}
	deadline := time.Now().Add(closeTimeout)
	return errors.Join(s.connection.WriteControl(websocket.CloseMessage, closeMessage, deadline), s.transport.SetReadDeadline(deadline))
}
