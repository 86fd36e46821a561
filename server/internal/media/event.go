package media

import "github.com/google/uuid"

// Event is something that happened to a leg.
type Event interface {
	GetLegID() uuid.UUID
}

// Offer asks the phone to answer SDP through Engine.ApplyAnswer.
type Offer struct {
	LegID uuid.UUID
	// ConnectionID changes when the phone must create a new peer connection.
	ConnectionID uuid.UUID
	// OfferID increases with every offer of the engine.
	OfferID int
	SDP     string
}

// Connected reports that media flows on a WebRTC leg, for the first time or after Disconnected.
type Connected struct {
	LegID uuid.UUID
}

// Disconnected reports that a connected WebRTC leg lost its transport. The leg stays open.
type Disconnected struct {
	LegID uuid.UUID
}

// Failed reports that a WebRTC leg could not be negotiated. The leg stays open.
type Failed struct {
	LegID uuid.UUID
	Err   error
}

// VideoSlotsChanged reports whose picture each video slot of a leg carries. uuid.Nil marks an empty slot.
type VideoSlotsChanged struct {
	LegID        uuid.UUID
	SourceLegIDs [VideoSlotCount]uuid.UUID
}

// SpeakingChanged reports that a leg in a bridge of three or more started or stopped talking.
type SpeakingChanged struct {
	LegID      uuid.UUID
	IsSpeaking bool
}

// ClipFinished reports that a clip played to its end.
type ClipFinished struct {
	LegID  uuid.UUID
	ClipID string
}

// DigitReceived reports a DTMF key press on an RTP leg.
type DigitReceived struct {
	LegID uuid.UUID
	Digit string
}

// GetLegID implements Event.
func (e Offer) GetLegID() uuid.UUID { return e.LegID }

// GetLegID implements Event.
func (e Connected) GetLegID() uuid.UUID { return e.LegID }

// GetLegID implements Event.
func (e Disconnected) GetLegID() uuid.UUID { return e.LegID }

// GetLegID implements Event.
func (e Failed) GetLegID() uuid.UUID { return e.LegID }

// GetLegID implements Event.
func (e VideoSlotsChanged) GetLegID() uuid.UUID { return e.LegID }

// GetLegID implements Event.
func (e SpeakingChanged) GetLegID() uuid.UUID { return e.LegID }

// GetLegID implements Event.
func (e ClipFinished) GetLegID() uuid.UUID { return e.LegID }

// GetLegID implements Event.
func (e DigitReceived) GetLegID() uuid.UUID { return e.LegID }
