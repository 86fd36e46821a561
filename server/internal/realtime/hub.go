// Package realtime serves the WebSocket. docs/realtime-protocol.md describes the protocol.
package realtime

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"ringwell/internal/auth"
	"ringwell/internal/events"
)

// Close codes that tell the app not to reconnect with the same token.
const (
	CloseSessionEnded = 4401
	ClosePlanLapsed   = 4402
)

// Hub holds the sockets of this node. Register handlers and hooks before it serves.
type Hub struct {
	logger          *slog.Logger
	observeFrame    func(frameType string, duration time.Duration)
	frameHandlers   map[string]frameHandler
	connectHooks    []func(context.Context, auth.Actor)
	disconnectHooks []func(context.Context, auth.Actor)
	checkHooks      []func(context.Context, []auth.Actor) error

	mutex                 sync.RWMutex
	socketsByUser         socketIndex
	socketsByOrganization socketIndex
	isClosed              bool
	openSockets           sync.WaitGroup
}

// NewHub returns a Hub that writes the deliveries of bus to its sockets.
// observeFrame receives the time that each frame handler took.
func NewHub(bus *events.Bus, logger *slog.Logger, observeFrame func(frameType string, duration time.Duration)) *Hub {
	hub := &Hub{
		logger:                logger,
		observeFrame:          observeFrame,
		frameHandlers:         map[string]frameHandler{},
		socketsByUser:         socketIndex{},
		socketsByOrganization: socketIndex{},
	}
	events.Deliveries.Subscribe(bus, hub.Deliver)
	events.SessionsEnded.Subscribe(bus, hub.closeSessions)
	events.Interrupted.Subscribe(bus, func(struct{}) { hub.requestResync() })
	return hub
}

// OnConnect registers a hook that runs for each new socket, before its first frame is read.
func (h *Hub) OnConnect(hook func(context.Context, auth.Actor)) {
	h.connectHooks = append(h.connectHooks, hook)
}

// OnDisconnect registers a hook that runs once for each socket for which the OnConnect hooks ran.
func (h *Hub) OnDisconnect(hook func(context.Context, auth.Actor)) {
	h.disconnectHooks = append(h.disconnectHooks, hook)
}

// Deliver queues a frame on the matching sockets of this node only.
func (h *Hub) Deliver(delivery events.Delivery) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	deliverToSockets(h.socketsByOrganization[delivery.OrganizationID], delivery)
	for _, userID := range delivery.UserIDs {
		deliverToSockets(h.socketsByUser[userID], delivery)
	}
}

func deliverToSockets(sockets []*Socket, delivery events.Delivery) {
	for _, socket := range sockets {
		sessionID := socket.Actor.SessionID
		if sessionID != delivery.ExceptSessionID && (delivery.SessionID == uuid.Nil || sessionID == delivery.SessionID) {
			socket.enqueue(delivery.Frame)
		}
	}
}

// requestResync asks every device that is connected to this node to catch up.
func (h *Hub) requestResync() {
	frame := []byte(resyncFrame)
	for _, socket := range h.listSockets() {
		socket.enqueue(frame)
	}
}

// ListActors returns the actor of each socket on this node.
func (h *Hub) ListActors() []auth.Actor {
	var actors []auth.Actor
	for _, socket := range h.listSockets() {
		actors = append(actors, socket.Actor)
	}
	return actors
}

// Close refuses new sockets, closes the open ones, and waits for their handlers and hooks.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	for _, socket := range h.listSockets() {
		socket.close(websocket.CloseServiceRestart, "server is shutting down")
	}
	h.openSockets.Wait()
}

func (h *Hub) closeSessions(end events.SessionEnd) {
	isEnded := make(map[uuid.UUID]bool, len(end.SessionIDs))
	for _, sessionID := range end.SessionIDs {
		isEnded[sessionID] = true
	}
	for _, socket := range h.listSockets() {
		if isEnded[socket.Actor.SessionID] {
			socket.close(getSessionCloseStatus(end.IsPlanLapsed))
		}
	}
}

func getSessionCloseStatus(isPlanLapsed bool) (code int, reason string) {
	if isPlanLapsed {
		return ClosePlanLapsed, "organization has no active plan"
	}
	return CloseSessionEnded, "token is invalid or its session has ended"
}

func (h *Hub) listSockets() []*Socket {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	var sockets []*Socket
	for _, organizationSockets := range h.socketsByOrganization {
		sockets = append(sockets, organizationSockets...)
	}
	return sockets
}

// addSocket reports false once the Hub is closed. Otherwise the caller must call openSockets.Done.
func (h *Hub) addSocket(socket *Socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		return false
	}
	h.openSockets.Add(1)
	h.socketsByUser.add(socket.Actor.UserID, socket)
	h.socketsByOrganization.add(socket.Actor.OrganizationID, socket)
	return true
}

func (h *Hub) removeSocket(socket *Socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketsByUser.remove(socket.Actor.UserID, socket)
	h.socketsByOrganization.remove(socket.Actor.OrganizationID, socket)
}

type socketIndex map[uuid.UUID][]*Socket

func (i socketIndex) add(key uuid.UUID, socket *Socket) {
	i[key] = append(i[key], socket)
}

func (i socketIndex) remove(key uuid.UUID, socket *Socket) {
	i[key] = slices.DeleteFunc(i[key], func(other *Socket) bool { return other == socket })
	if len(i[key]) == 0 {
		delete(i, key)
	}
}
