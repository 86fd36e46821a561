package transcript

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
)

// Voicemail is a message that a caller left for UserID on the missed call CallID.
type Voicemail struct {
	OrganizationID uuid.UUID
	CallID         uuid.UUID
	UserID         uuid.UUID
	// CallerUserID is uuid.Nil for an outside caller.
	CallerUserID uuid.UUID
	CallerNumber string
	Clip         audio.Clip
}

// SubmitVoicemail gives the missed call a pending transcript of voicemail. It is idempotent.
func (s *Service) SubmitVoicemail(ctx context.Context, voicemail Voicemail) error {
	finishedCount, err := gorm.G[Transcript](s.db).Where("call_id = ? AND status <> ?", voicemail.CallID, apitypes.TranscriptStatusPending).Count(ctx, "*")
	if err != nil || finishedCount > 0 {
		return err
	}
	wav := s.spool.NewWriter(voicemail.CallID)
	if _, err := wav.Write(voicemail.Clip.EncodeWAV()); err != nil {
		return err
	}
	return s.submitPeriod(ctx, &period{
		organizationID: voicemail.OrganizationID,
		startedAt:      s.clock.Now(),
		listeners:      []listener{{callID: voicemail.CallID, userID: voicemail.UserID}},
		speakers: []*speaker{{
			recordingID: voicemail.CallID, userID: voicemail.CallerUserID, number: voicemail.CallerNumber,
			format: formatWAV, audio: wav,
		}},
	})
}

// DeleteVoicemailTranscript deletes the transcript of callID within tx. The worker discards audio that still waits.
func (s *Service) DeleteVoicemailTranscript(ctx context.Context, tx *gorm.DB, callID uuid.UUID) error {
	if _, err := gorm.G[Transcript](tx).Where("call_id = ?", callID).Delete(ctx); err != nil {
		return fmt.Errorf("delete transcript of call %s: %w", callID, err)
	}
	return nil
}
