package events

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
)

// Deliveries carries frames to the WebSocket hub of every node.
const Deliveries = Topic[Delivery]("socket.delivery")

// Delivery is one encoded WebSocket frame and the sockets that receive it.
type Delivery struct {
	// UserIDs selects every socket of these users.
	UserIDs []uuid.UUID `json:"userIds,omitempty"`
	// SessionID, if set, narrows UserIDs to the sockets of one session.
	SessionID uuid.UUID `json:"sessionId,omitzero"`
	// ExceptSessionID, if set, excludes the sockets of one session.
	ExceptSessionID uuid.UUID `json:"exceptSessionId,omitzero"`
	// OrganizationID, if set, selects every socket of that organization.
	OrganizationID uuid.UUID       `json:"organizationId,omitzero"`
	Frame          json.RawMessage `json:"frame"`
}

// EncodeFrame returns the WebSocket frame {"type": frameType, "data": data}. A nil data is omitted.
func EncodeFrame(frameType string, data any) ([]byte, error) {
	frame, err := json.Marshal(struct {
		Type string `json:"type"`
		Data any    `json:"data,omitempty"`
	}{frameType, data})
	if err != nil {
		return nil, fmt.Errorf("encode frame of type %s: %w", frameType, err)
	}
	return frame, nil
}

// SendToUsers sends a frame to every socket of userIDs. data is encoded once. The call does not block.
func (b *Bus) SendToUsers(userIDs []uuid.UUID, frameType string, data any) {
	if len(userIDs) > 0 {
		b.send(Delivery{UserIDs: userIDs}, frameType, data)
	}
}

// SendToUser sends a frame to every socket of userID.
func (b *Bus) SendToUser(userID uuid.UUID, frameType string, data any) {
	b.SendToUsers([]uuid.UUID{userID}, frameType, data)
}

// SendToSession sends a frame to one device of userID.
func (b *Bus) SendToSession(userID, sessionID uuid.UUID, frameType string, data any) {
	b.send(Delivery{UserIDs: []uuid.UUID{userID}, SessionID: sessionID}, frameType, data)
}

// SendToOtherSessions sends a frame to every device of userID except that of sessionID.
func (b *Bus) SendToOtherSessions(userID, sessionID uuid.UUID, frameType string, data any) {
	b.send(Delivery{UserIDs: []uuid.UUID{userID}, ExceptSessionID: sessionID}, frameType, data)
}

// SendToOrganization sends a frame to every socket of organizationID.
func (b *Bus) SendToOrganization(organizationID uuid.UUID, frameType string, data any) {
	b.send(Delivery{OrganizationID: organizationID}, frameType, data)
}

func (b *Bus) send(delivery Delivery, frameType string, data any) {
	frame, err := EncodeFrame(frameType, data)
	if err != nil {
		b.logger.Error("send frame", "error", err)
		return
	}
	delivery.Frame = frame
	Deliveries.Publish(b, delivery)
}
