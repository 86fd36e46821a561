package trunk

import "github.com/google/uuid"

// Event is something that happened to a call on the trunk.
type Event interface {
	GetLegID() uuid.UUID
}

// Incoming reports a call from the carrier. Its media leg is open, and it waits for Ring, Answer or Reject.
type Incoming struct {
	LegID uuid.UUID
	// From is the caller's number as the carrier sent it, or empty when it is withheld.
	From     string
	FromName string
	To       string
}

// Ringing reports that the dialed phone is alerting.
type Ringing struct {
	LegID uuid.UUID
}

// EarlyMedia reports that the carrier plays audio, such as an announcement, before the answer.
type EarlyMedia struct {
	LegID uuid.UUID
}

// Answered reports that a dialed call was answered.
type Answered struct {
	LegID uuid.UUID
}

// Ended is the last event of every call, whichever side ended it. The media leg is closed.
type Ended struct {
	LegID  uuid.UUID
	Reason Reason
}

// GetLegID implements Event.
func (e Incoming) GetLegID() uuid.UUID { return e.LegID }

// GetLegID implements Event.
func (e Ringing) GetLegID() uuid.UUID { return e.LegID }

// GetLegID implements Event.
func (e EarlyMedia) GetLegID() uuid.UUID { return e.LegID }

// GetLegID implements Event.
func (e Answered) GetLegID() uuid.UUID { return e.LegID }

// GetLegID implements Event.
func (e Ended) GetLegID() uuid.UUID { return e.LegID }
