package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"runtime/debug"
	"time"

	"github.com/gorilla/websocket"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/database"
)

// MaxFrameBytes limits a frame that a client sends.
const MaxFrameBytes = 128 << 10

const (
	errorFrameType     = "error"
	heartbeatFrameType = "heartbeat"
	heartbeatFrame     = `{"type":"heartbeat"}`
	resyncFrame        = `{"type":"resync"}`
)

var (
	errInvalidFrame     = apperror.New(apperror.KindInvalid, "invalid_frame", `frame must be JSON of the form {"type", "data"}`)
	errUnknownFrameType = apperror.New(apperror.KindInvalid, "unknown_frame_type", "frame type has no handler")
	errFrameTooLarge    = apperror.New(apperror.KindTooLarge, "frame_too_large", fmt.Sprintf("frame exceeds the limit of %d bytes", MaxFrameBytes))
)

type frameHandler func(ctx context.Context, socket *Socket, data json.RawMessage) error

// HandleFrame registers the handler of the client frames of frameType. A socket's frames are handled
// one at a time, in order. A returned error is sent to that socket as an `error` frame.
func HandleFrame[T any](hub *Hub, frameType string, handler func(context.Context, auth.Actor, T) error) {
	HandleSocketFrame(hub, frameType, func(ctx context.Context, socket *Socket, data T) error {
		return handler(ctx, socket.Actor, data)
	})
}

// HandleSocketFrame is HandleFrame for a handler that replies to the sending socket.
func HandleSocketFrame[T any](hub *Hub, frameType string, handler func(context.Context, *Socket, T) error) {
	hub.frameHandlers[frameType] = func(ctx context.Context, socket *Socket, encoded json.RawMessage) error {
		var data T
		if len(encoded) > 0 {
			if err := json.Unmarshal(encoded, &data); err != nil {
				return errInvalidFrame.WithMessagef("data of frame %s is invalid: %s", frameType, err)
			}
		}
		return handler(ctx, socket, data)
	}
}

// readFrames returns when the connection has ended.
func (h *Hub) readFrames(ctx context.Context, socket *Socket) {
	for {
		frame, err := readFrame(socket.connection)
		switch {
		case errors.Is(err, errFrameTooLarge):
			h.sendError(socket, err)
			socket.close(websocket.CloseMessageTooBig, err.Error())
		case err != nil:
			socket.abort(err.Error())
			return
		case socket.isOpen():
			socket.unansweredHeartbeatCount.Store(0)
			if err := h.dispatchFrame(ctx, socket, frame); err != nil {
				h.sendError(socket, err)
			}
		}
	}
}

func readFrame(connection *websocket.Conn) ([]byte, error) {
	_, reader, err := connection.NextReader()
	if err != nil {
		return nil, err
	}
	frame, err := io.ReadAll(io.LimitReader(reader, MaxFrameBytes+1))
	if len(frame) > MaxFrameBytes {
		return nil, errFrameTooLarge
	}
	return frame, err
}

func (h *Hub) dispatchFrame(ctx context.Context, socket *Socket, encoded []byte) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("frame handler panicked: %v\n%s", recovered, debug.Stack())
		}
	}()
	var frame struct {
		Type string          `json:"type"`
		Data json.RawMessage `json:"data"`
	}
	if json.Unmarshal(encoded, &frame) != nil {
		return errInvalidFrame
	}
	if frame.Type == heartbeatFrameType {
		return nil
	}
	handler, ok := h.frameHandlers[frame.Type]
	if !ok {
		return errUnknownFrameType.WithMessagef("frame type %.64q has no handler", frame.Type)
	}
	defer func(start time.Time) { h.observeFrame(frame.Type, time.Since(start)) }(time.Now())
	return handler(ctx, socket, frame.Data)
}

func (h *Hub) sendError(socket *Socket, err error) {
	coded := database.ClassifyError(err)
	if coded.Kind == apperror.KindInternal || coded.Kind == apperror.KindUnavailable {
		h.logger.Error("frame failed", "userId", socket.Actor.UserID, "error", err)
	}
	socket.Send(errorFrameType, apitypes.NewError(coded))
}
