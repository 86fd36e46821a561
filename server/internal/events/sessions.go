package events

import "github.com/google/uuid"

// SessionsEnded announces sessions that are no longer valid. The WebSocket hub closes their sockets.
const SessionsEnded = Topic[SessionEnd]("session.ended")

// SessionEnd lists the sessions that a sign-out, reset, deactivation or lapsed plan has ended.
type SessionEnd struct {
	SessionIDs []uuid.UUID `json:"sessionIds"`
	// IsPlanLapsed selects close code 4402 instead of 4401.
	IsPlanLapsed bool `json:"isPlanLapsed"`
}
