package transcript

import (
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

// Transcript is what one user heard and said in one call.
type Transcript struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	CallID         uuid.UUID
	UserID         uuid.UUID
	Status         apitypes.TranscriptStatus
	Summary        *string
	StartedAt      time.Time
}

type segment struct {
	ID            int64
	TranscriptID  uuid.UUID
	SpeakerUserID *uuid.UUID
	SpeakerNumber string
	StartMs       int
	Text          string
	IsInSummary   bool
	SearchVector  string `gorm:"->:false;<-:create"`
}

// TableName implements schema.Tabler.
func (segment) TableName() string { return "transcript_segments" }

type audioFormat string

const (
	// formatFrames is the output of media.Engine.StartRecording.
	formatFrames audioFormat = "frames"
	formatWAV    audioFormat = "wav"
)

// recording is a transcription job. Its audio is in the spool under the same id.
type recording struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	SpeakerUserID  *uuid.UUID
	SpeakerNumber  string
	StartedAt      time.Time
	Format         audioFormat
	AttemptCount   int
	NextAttemptAt  time.Time
}

// TableName implements schema.Tabler.
func (recording) TableName() string { return "transcript_recordings" }
