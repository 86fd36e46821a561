package testutil

import (
	"bytes"
	"encoding/json"
	"errors"
	"reflect"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"ringwell"
)

// barrierFrameType has no handler, so the server answers it with an error that names it.
const barrierFrameType = "test:barrier"

// Frame is a WebSocket frame from the server.
type Frame struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data,omitempty"`
}

// Socket is a WebSocket client that keeps every frame until the test takes it, and answers heartbeats.
type Socket struct {
	connection *websocket.Conn
	writeMutex sync.Mutex

	mutex     sync.Mutex
	frames    []Frame
	readError error
}

// Connect opens a socket with the client's token. It is closed when the test ends.
func (c *Client) Connect(t testing.TB) *Socket {
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", c.Token}, HandshakeTimeout: Timeout}
	connection, response, err := dialer.DialContext(t.Context(), strings.Replace(*c.baseURL, "http", "ws", 1)+"/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	socket := &Socket{connection: connection}
	go socket.readFrames()
	t.Cleanup(socket.Close)
	return socket
}

// Close drops the connection without a close frame. It may be called more than once.
func (s *Socket) Close() {
	s.setReadError(s.connection.Close())
}

// Send sends one frame. A string data is inserted as JSON text.
func (s *Socket) Send(t testing.TB, frameType string, data any) {
	t.Helper()
	s.SendRaw(t, encodeJSON(t, Frame{Type: frameType, Data: encodeJSON(t, data)}))
}

// SendRaw sends content as one text frame.
func (s *Socket) SendRaw(t testing.TB, content []byte) {
	t.Helper()
	require.NoError(t, s.write(content))
}

// Receive waits for the oldest frame of frameType and returns its data. Frames of other types stay
// queued. If T is a schema of openapi.yaml, the data is validated against it.
func Receive[T any](t testing.TB, socket *Socket, frameType string) T {
	t.Helper()
	frame := socket.takeFrame(t, frameType, func(frame Frame) bool { return frame.Type == frameType })
	var data T
	if len(frame.Data) > 0 {
		requireDataMatchesSchema(t, reflect.TypeFor[T]().Name(), frame.Data)
		require.NoError(t, json.Unmarshal(frame.Data, &data))
	}
	return data
}

// Drain waits for one round trip, then removes and returns the queued frames of frameTypes, or all
// frames if none is given. Use it to assert that a frame was not sent.
func (s *Socket) Drain(t testing.TB, frameTypes ...string) []Frame {
	t.Helper()
	s.Send(t, barrierFrameType, nil)
	s.takeFrame(t, barrierFrameType, func(frame Frame) bool { return bytes.Contains(frame.Data, []byte(barrierFrameType)) })
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var drained []Frame
	s.frames = slices.DeleteFunc(s.frames, func(frame Frame) bool {
		isSelected := len(frameTypes) == 0 || slices.Contains(frameTypes, frame.Type)
		if isSelected {
			drained = append(drained, frame)
		}
		return isSelected
	})
	return drained
}

// WaitForClose waits until the connection ends, and returns the close code.
func (s *Socket) WaitForClose(t testing.TB) int {
	t.Helper()
	WaitUntil(t, "the socket closes", func() bool { return s.getReadError() != nil })
	if closeError, ok := errors.AsType[*websocket.CloseError](s.getReadError()); ok {
		return closeError.Code
	}
	return websocket.CloseAbnormalClosure
}

func (s *Socket) takeFrame(t testing.TB, description string, matches func(Frame) bool) (frame Frame) {
	t.Helper()
	WaitUntil(t, "a frame of type "+description+" arrives", func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		index := slices.IndexFunc(s.frames, matches)
		if index < 0 {
			require.NoError(t, s.readError, "socket ended before a frame of type %s arrived; queued: %s", description, s.frames)
			return false
		}
		frame = s.frames[index]
		s.frames = slices.Delete(s.frames, index, index+1)
		return true
	})
	return frame
}

func (s *Socket) readFrames() {
	for s.getReadError() == nil {
		var frame Frame
		switch err := s.connection.ReadJSON(&frame); {
		case err != nil:
			s.setReadError(err)
		case frame.Type == "heartbeat":
			s.setReadError(s.write([]byte(`{"type":"heartbeat"}`)))
		default:
			s.mutex.Lock()
			s.frames = append(s.frames, frame)
			s.mutex.Unlock()
		}
	}
}

func (s *Socket) write(content []byte) error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	return s.connection.WriteMessage(websocket.TextMessage, content)
}

func (s *Socket) getReadError() error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.readError
}

func (s *Socket) setReadError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.readError == nil {
		s.readError = err
	}
}

func requireDataMatchesSchema(t testing.TB, typeName string, data json.RawMessage) {
	t.Helper()
	contract, err := ringwell.LoadContract()
	require.NoError(t, err)
	for schemaName, schema := range contract.Components.Schemas {
		// Go names differ from schema names in the case of initialisms.
		if strings.EqualFold(schemaName, typeName) {
			var value any
			require.NoError(t, json.Unmarshal(data, &value))
			require.NoError(t, schema.Value.VisitJSON(value), "frame violates schema %s", schemaName)
		}
	}
}
