package transcript

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apitypes"
	"ringwell/internal/database"
	"ringwell/internal/optional"
	"ringwell/internal/spool"
)

const (
	// maxPeriodDuration bounds the audio of one job.
	maxPeriodDuration = 5 * time.Minute
	// abandonedPeriodDelay is when the worker takes a period that was never submitted. It outlasts a database outage.
	abandonedPeriodDelay = 24 * time.Hour
	// handoverDelay lets a node that has lost the telephony lease submit its last periods itself.
	handoverDelay = 10 * time.Second
)

// period is a stretch of a call during which the same parties were present.
type period struct {
	organizationID uuid.UUID
	startedAt      time.Time
	// listeners each receive what all speakers said.
	listeners []listener
	speakers  []*speaker
	// isRegistered is true once its rows are committed.
	isRegistered bool
}

type listener struct {
	callID, userID uuid.UUID
}

type speaker struct {
	recordingID uuid.UUID
	userID      uuid.UUID
	number      string
	format      audioFormat
	audio       *spool.Writer
}

// ResumeInterruptedPeriods schedules the jobs of the periods that a crashed node left in progress. Only the node
// that is about to run the calls may use it.
func (s *Service) ResumeInterruptedPeriods(ctx context.Context) error {
	dueAt := s.clock.Now().Add(handoverDelay)
	_, err := gorm.G[recording](s.db).Where("attempt_count = 0 AND next_attempt_at > ?", dueAt).Update(ctx, "next_attempt_at", dueAt)
	if err != nil {
		return fmt.Errorf("resume interrupted recordings: %w", err)
	}
	return nil
}

// openPeriod stores the audio of period from now on. The rows come first, so that no audio exists without a job
// that deletes it. It may be repeated after an error.
func (s *Service) openPeriod(ctx context.Context, period *period) error {
	if err := s.registerPeriod(ctx, period); err != nil {
		return err
	}
	for _, speaker := range period.speakers {
		speaker.audio.StartFlushing()
	}
	return nil
}

// registerPeriod makes the listeners' transcripts pending, and adds jobs that are not yet due. It is idempotent.
func (s *Service) registerPeriod(ctx context.Context, period *period) error {
	// An open period must close its audio without the database, and must not recreate jobs that another node has finished.
	if period.isRegistered {
		return nil
	}
	err := s.insertPeriod(ctx, period)
	period.isRegistered = err == nil
	return err
}

func (s *Service) insertPeriod(ctx context.Context, period *period) error {
	transcripts, recordings := period.createTranscripts(), period.createRecordings()
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		reopenReady := clause.OnConflict{
			Columns:   []clause.Column{{Name: "call_id"}},
			Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("transcripts.status = ?", apitypes.TranscriptStatusReady)}},
			DoUpdates: clause.AssignmentColumns([]string{"status"}),
		}
		if err := tx.Clauses(reopenReady).Create(&transcripts).Error; err != nil {
			return fmt.Errorf("create transcripts: %w", err)
		}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&recordings).Error; err != nil {
			return fmt.Errorf("create recordings: %w", err)
		}
		return tx.Exec(`
			INSERT INTO transcript_recording_targets (recording_id, transcript_id)
			SELECT recording_id, transcripts.id FROM unnest(?::uuid[]) AS recording_id, transcripts
			WHERE transcripts.call_id = ANY(?) AND transcripts.status = ?
			ON CONFLICT DO NOTHING`, period.listRecordingIDs(), period.listCallIDs(), apitypes.TranscriptStatusPending).Error
	})
}

// submitPeriod stores the rest of a period that has ended, and makes its jobs due. It may be repeated after an error.
func (s *Service) submitPeriod(ctx context.Context, period *period) error {
	if err := s.registerPeriod(ctx, period); err != nil {
		return err
	}
	for _, speaker := range period.speakers {
		if err := speaker.audio.Close(); err != nil {
			// A job without audio fails its transcripts, where one with some of it would leave a gap in them.
			s.logger.Error("store recording", "recording_id", speaker.recordingID, "error", errors.Join(err, s.spool.Delete(speaker.recordingID)))
		}
	}
	_, err := gorm.G[recording](s.db).Where("id = ANY(?)", period.listRecordingIDs()).Update(ctx, "next_attempt_at", s.clock.Now())
	s.wakeWorker()
	return err
}

// createTranscripts returns them in order of call id, the order in which every transaction locks transcripts.
func (p *period) createTranscripts() []Transcript {
	var transcripts []Transcript
	for _, listener := range p.listeners {
		transcripts = append(transcripts, Transcript{
			ID: uuid.New(), OrganizationID: p.organizationID, CallID: listener.callID, UserID: listener.userID,
			Status: apitypes.TranscriptStatusPending, StartedAt: p.startedAt,
		})
	}
	slices.SortFunc(transcripts, func(a, b Transcript) int { return bytes.Compare(a.CallID[:], b.CallID[:]) })
	return transcripts
}

func (p *period) createRecordings() []recording {
	var recordings []recording
	for _, speaker := range p.speakers {
		recordings = append(recordings, recording{
			ID: speaker.recordingID, OrganizationID: p.organizationID, SpeakerUserID: optional.OmitZero(speaker.userID), SpeakerNumber: speaker.number,
			StartedAt: p.startedAt, Format: speaker.format, NextAttemptAt: p.startedAt.Add(abandonedPeriodDelay),
		})
	}
	return recordings
}

func (p *period) listRecordingIDs() (ids database.Array[uuid.UUID]) {
	for _, speaker := range p.speakers {
		ids = append(ids, speaker.recordingID)
	}
	return ids
}

func (p *period) listCallIDs() (ids database.Array[uuid.UUID]) {
	for _, listener := range p.listeners {
		ids = append(ids, listener.callID)
	}
	return ids
}
