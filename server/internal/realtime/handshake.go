package realtime

import (
	"context"
	"errors"
	"net/http"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"

	"ringwell/internal/apperror"
	"ringwell/internal/auth"
)

const (
	bearerSubprotocol = "bearer"
	// An idle socket holds only its read buffer. Larger frames are read in several steps.
	readBufferBytes = 512
)

// AuthenticateFunc resolves a bearer token to its actor.
type AuthenticateFunc func(ctx context.Context, token string) (auth.Actor, error)

// NewHandler returns the handler of GET /ws, which takes the subprotocols ["bearer", token].
// It returns after the handshake, so that the HTTP server frees its buffers and goroutine.
func (h *Hub) NewHandler(authenticate AuthenticateFunc) echo.HandlerFunc {
	upgrader := &websocket.Upgrader{
		ReadBufferSize:  readBufferBytes,
		WriteBufferPool: &sync.Pool{},
		Subprotocols:    []string{bearerSubprotocol},
		// The credential is a token that no browser attaches by itself, so the origin grants nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		// The error of Upgrade is answered by the router's error handler.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
	return func(c *echo.Context) error {
		subprotocols := websocket.Subprotocols(c.Request())
		if len(subprotocols) != 2 || subprotocols[0] != bearerSubprotocol {
			return apperror.ErrUnauthorized.WithMessagef(`subprotocols must be ["bearer", token]`)
		}
		actor, err := authenticate(c.Request().Context(), subprotocols[1])
		switch {
		case errors.Is(err, apperror.ErrUnauthorized), errors.Is(err, apperror.ErrPaymentRequired):
			return h.refuseSocket(c, upgrader, errors.Is(err, apperror.ErrPaymentRequired))
		case err != nil:
			return err
		default:
			return h.acceptSocket(c, upgrader, actor)
		}
	}
}

// acceptSocket registers the socket before it answers the handshake, so a client that catches up
// as soon as it is connected misses no event.
func (h *Hub) acceptSocket(c *echo.Context, upgrader *websocket.Upgrader, actor auth.Actor) error {
	socket := newSocket(actor, h.logger)
	if !h.addSocket(socket) {
		return apperror.ErrUnavailable.WithMessagef("server is shutting down")
	}
	if err := socket.upgrade(c, upgrader); err != nil {
		h.removeSocket(socket)
		h.openSockets.Done()
		return err
	}
	go h.serveSocket(socket)
	return nil
}

// refuseSocket answers with a close code, because the WebSocket API hides a handshake's HTTP status.
func (h *Hub) refuseSocket(c *echo.Context, upgrader *websocket.Upgrader, isPlanLapsed bool) error {
	socket := newSocket(auth.Actor{}, h.logger)
	socket.close(getSessionCloseStatus(isPlanLapsed))
	if err := socket.upgrade(c, upgrader); err != nil {
		return err
	}
	h.readFrames(c.Request().Context(), socket)
	return nil
}

func (h *Hub) serveSocket(socket *Socket) {
	defer h.openSockets.Done()
	// A frame that was read is handled to the end, even if its socket closes meanwhile.
	ctx := context.Background()
	for _, hook := range h.connectHooks {
		hook(ctx, socket.Actor)
	}
	h.readFrames(ctx, socket)
	h.removeSocket(socket)
	for _, hook := range h.disconnectHooks {
		hook(ctx, socket.Actor)
	}
}
