package transcript

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io/fs"
	"time"

	"gorm.io/gorm"

	"ringwell/internal/audio"
	"ringwell/internal/jobs"
	"ringwell/internal/media"
	"ringwell/internal/optional"
	"ringwell/internal/speech"
)

const (
	maxAttemptCount    = 5
	recognitionTimeout = 15 * time.Minute
	// claimLease is when the attempt of a server that crashed is repeated.
	claimLease = recognitionTimeout + time.Minute
)

var retryBackoff = jobs.Backoff{Initial: 30 * time.Second, Max: 10 * time.Minute}

// transcribeDueRecordings takes one recording at a time, which leaves the other cores to live calls.
// The end of ctx interrupts recognition alone: an interrupted write would leave the recording claimed for claimLease.
func (s *Service) transcribeDueRecordings(ctx context.Context) error {
	for ctx.Err() == nil {
		claimed, err := jobs.ClaimNext[recording](context.WithoutCancel(ctx), s.db, s.clock.Now(), claimLease)
		if claimed == nil {
			return err
		}
		if err := s.transcribeRecording(ctx, claimed); err != nil {
			return fmt.Errorf("transcribe recording %s: %w", claimed.ID, err)
		}
	}
	return nil
}

func (s *Service) transcribeRecording(ctx context.Context, claimed *recording) error {
	phrases, err := s.recognizeRecording(ctx, claimed)
	isShuttingDown := ctx.Err() != nil
	ctx = context.WithoutCancel(ctx)
	if isShuttingDown {
		// A shutdown is not the recording's fault, so it costs no attempt.
		return s.rescheduleRecording(ctx, claimed, claimed.AttemptCount-1, 0)
	}
	if err == nil {
		return s.finishRecording(ctx, claimed, func(tx *gorm.DB, transcripts []Transcript) ([]Transcript, error) {
			return addPhrases(ctx, tx, transcripts, claimed, phrases)
		})
	}
	s.logger.Warn("speech recognition failed", "recording_id", claimed.ID, "attempt_count", claimed.AttemptCount, "error", err)
	if claimed.AttemptCount < maxAttemptCount && !errors.Is(err, speech.ErrPermanent) {
		return s.rescheduleRecording(ctx, claimed, claimed.AttemptCount, retryBackoff.GetDelay(claimed.AttemptCount))
	}
	return s.finishRecording(ctx, claimed, func(tx *gorm.DB, transcripts []Transcript) ([]Transcript, error) {
		return failTranscripts(ctx, tx, transcripts)
	})
}

func (s *Service) recognizeRecording(ctx context.Context, claimed *recording) ([]speech.Phrase, error) {
	if claimed.AttemptCount > maxAttemptCount {
		return nil, fmt.Errorf("%w: the last of %d attempts was interrupted", speech.ErrPermanent, maxAttemptCount)
	}
	if targetCount, err := selectTargets(s.db, claimed.ID).Count(ctx, "*"); targetCount == 0 {
		return nil, err
	}
	clip, err := s.loadClip(claimed)
	if err != nil {
		return nil, err
	}
	request := speech.Request{
		OrganizationID: claimed.OrganizationID, SpeakerUserID: optional.GetValue(claimed.SpeakerUserID), SpeakerNumber: claimed.SpeakerNumber, Clip: clip,
	}
	ctx, cancel := context.WithTimeout(ctx, recognitionTimeout)
	defer cancel()
	return s.engine.Recognize(ctx, request)
}

func (s *Service) loadClip(claimed *recording) (audio.Clip, error) {
	data, err := s.spool.Read(claimed.ID)
	switch {
	case errors.Is(err, fs.ErrNotExist):
		return nil, fmt.Errorf("%w: the audio was never stored", speech.ErrPermanent)
	case err != nil:
		return nil, fmt.Errorf("read audio: %w", err)
	case claimed.Format == formatWAV:
		return audio.DecodeWAV(data)
	default:
		return media.DecodeRecording(bytes.NewReader(data))
	}
}

func (s *Service) rescheduleRecording(ctx context.Context, claimed *recording, attemptCount int, delay time.Duration) error {
	_, err := gorm.G[recording](s.db).Where("id = ?", claimed.ID).Select("attempt_count", "next_attempt_at").
		Updates(ctx, recording{AttemptCount: attemptCount, NextAttemptAt: s.clock.Now().Add(delay)})
	return err
}
