package pbx

import (
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
)

// The machine calls Media, Trunk and Observer under its mutex. Their methods must not block, and must not
// call the machine on the same goroutine.

// Media carries the audio and video of legs.
type Media interface {
	// OpenLeg creates the WebRTC connection of legID, or replaces it.
	OpenLeg(legID uuid.UUID)
	CloseLeg(legID uuid.UUID)
	// ApplyAnswer is the one method that is called without the mutex.
	ApplyAnswer(answer apitypes.CallAnswer) error
	ResendOffer(legID uuid.UUID)
	RestartICE(legID uuid.UUID)
	RouteLeg(legID uuid.UUID, route Route)
	// PlayPrompt plays prompt to legID and reports its end to Machine.HandlePromptFinished.
	PlayPrompt(legID uuid.UUID, prompt audio.Prompt)
	// PlayGreeting is PlayPrompt for audio.PromptVoicemailGreeting, with the personal greeting of ownerID if one exists.
	PlayGreeting(legID, ownerID uuid.UUID)
	StopPrompt(legID uuid.UUID)
	SendDigits(legID uuid.UUID, digits string)
	// StartRecording records what legID says until stop, which returns the encoded recording.
	StartRecording(legID uuid.UUID) (stop func() []byte)
}

// Trunk signals calls to and from the carrier.
type Trunk interface {
	Dial(legID uuid.UUID, call OutboundCall)
	Ring(legID uuid.UUID)
	Answer(legID uuid.UUID)
	HangUp(legID uuid.UUID)
}

// Observer receives the results that outlive a call or concern other packages.
type Observer interface {
	SaveRecord(record Record)
	DiscardRecord(record Record)
	// StartVoicemailDraft stores what legID says while it leaves a voicemail for records, until discard. The
	// machine calls discard after ReportUnanswered, so that a crash finds either the draft or the voicemail.
	StartVoicemailDraft(legID uuid.UUID, records []Record) (discard func())
	ReportUnanswered(unanswered Unanswered)
	SaveGreeting(userID uuid.UUID, recording []byte)
	ReportVerification(verification Verification, isVerified bool)
	SetOnCall(userID uuid.UUID, isOnCall bool)
	// UpdateTranscription lists the legs that hear each other in bridgeID. An empty list stops the recording.
	UpdateTranscription(organizationID, bridgeID uuid.UUID, speakers []Speaker)
}

// Tone is audio that loops to one leg.
type Tone int

// The values of Tone.
const (
	ToneNone Tone = iota
	ToneRingback
	ToneHoldMusic
)

// Route is what a leg hears and sends.
type Route struct {
	// BridgeID is uuid.Nil for a leg that hears nobody and is heard by nobody.
	BridgeID       uuid.UUID
	Tone           Tone
	IsMuted        bool
	IsSendingVideo bool
}

// Speaker is a leg whose audio is transcribed.
type Speaker struct {
	LegID uuid.UUID
	Party Party
}

// Record is the history row of a user's leg.
type Record struct {
	CallID         uuid.UUID
	OrganizationID uuid.UUID
	User           Party
	Remote         Party
	Direction      apitypes.CallDirection
	State          apitypes.CallState
	CallerID       string
	StartedAt      time.Time
	// AnsweredAt is zero unless the user was connected to another party.
	AnsweredAt   time.Time
	EndedAt      time.Time
	EndReason    apitypes.CallEndReason
	IsConference bool
	IsVideo      bool
	// Peers is set once the call has ended.
	Peers []Peer
}

// WasDeclined reports whether the user refused the call, and so needs no notice of having missed it.
func (r Record) WasDeclined() bool {
	return r.Direction == apitypes.CallDirectionMissed && r.EndReason == apitypes.CallEndReasonDeclined
}

// Peer is a party that was in a call together with the user.
type Peer struct {
	LegID    uuid.UUID
	Party    Party
	JoinedAt time.Time
	// RemovedAt is zero unless the organizer removed the party.
	RemovedAt time.Time
}

// Unanswered is the outcome of a call that nobody answered.
type Unanswered struct {
	// Records holds the missed call of each user who was called.
	Records []Record
	// Recording is the encoded voicemail, or nil.
	Recording []byte
}
