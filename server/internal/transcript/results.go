package transcript

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apitypes"
	"ringwell/internal/database"
	"ringwell/internal/searchtext"
	"ringwell/internal/speech"
)

const (
	updateFrameType = "transcript:update"
	insertBatchSize = 1000
)

// applyResult changes the pending transcripts of a recording, and returns those that are no longer pending.
type applyResult func(tx *gorm.DB, transcripts []Transcript) (finished []Transcript, err error)

// finishRecording deletes a recording and its audio, and applies its result once.
func (s *Service) finishRecording(ctx context.Context, claimed *recording, apply applyResult) error {
	var finished []Transcript
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		transcripts, err := selectTargets(tx, claimed.ID, clause.Locking{Strength: clause.LockingStrengthUpdate}).Order("call_id").Find(ctx)
		if err != nil {
			return fmt.Errorf("lock transcripts: %w", err)
		}
		if deletedCount, err := gorm.G[recording](tx).Where("id = ?", claimed.ID).Delete(ctx); deletedCount == 0 {
			return err // Another attempt has finished it.
		}
		if finished, err = apply(tx, transcripts); err != nil {
			return err
		}
		// Deleting before the commit means that a crash can lose a transcript, but never keep a recording.
		return s.spool.Delete(claimed.ID)
	})
	if err != nil {
		return err
	}
	for _, transcript := range finished {
		s.bus.SendToUser(transcript.UserID, updateFrameType,
			apitypes.TranscriptUpdateEvent{CallID: transcript.CallID, TranscriptID: transcript.ID, Status: transcript.Status})
	}
	return nil
}

// selectTargets selects the pending transcripts that receive the segments of recordingID.
func selectTargets(db *gorm.DB, recordingID uuid.UUID, clauses ...clause.Expression) gorm.ChainInterface[Transcript] {
	return gorm.G[Transcript](db, clauses...).Where(
		"status = ? AND id IN (SELECT transcript_id FROM transcript_recording_targets WHERE recording_id = ?)",
		apitypes.TranscriptStatusPending, recordingID)
}

func addPhrases(ctx context.Context, tx *gorm.DB, transcripts []Transcript, source *recording, phrases []speech.Phrase) ([]Transcript, error) {
	var finished []Transcript
	for _, transcript := range transcripts {
		if segments := createSegments(transcript, source, phrases); len(segments) > 0 {
			if err := gorm.G[segment](tx).CreateInBatches(ctx, &segments, insertBatchSize); err != nil {
				return nil, fmt.Errorf("insert segments: %w", err)
			}
		}
		var waitingCount int64
		if err := tx.Table("transcript_recording_targets").Where("transcript_id = ?", transcript.ID).Count(&waitingCount).Error; err != nil {
			return nil, fmt.Errorf("count waiting recordings: %w", err)
		}
		if waitingCount > 0 {
			continue
		}
		if err := completeTranscript(ctx, tx, &transcript); err != nil {
			return nil, fmt.Errorf("complete transcript %s: %w", transcript.ID, err)
		}
		finished = append(finished, transcript)
	}
	return finished, nil
}

func createSegments(transcript Transcript, source *recording, phrases []speech.Phrase) []segment {
	var segments []segment
	for _, phrase := range phrases {
		segments = append(segments, segment{
			TranscriptID:  transcript.ID,
			SpeakerUserID: source.SpeakerUserID,
			SpeakerNumber: source.SpeakerNumber,
			StartMs:       max(0, int(source.StartedAt.Add(phrase.Start).Sub(transcript.StartedAt).Milliseconds())),
			Text:          phrase.Text,
			SearchVector:  searchtext.BuildVector(phrase.Text),
		})
	}
	return segments
}

// completeTranscript summarizes transcript and makes it ready.
func completeTranscript(ctx context.Context, tx *gorm.DB, transcript *Transcript) error {
	segments, err := gorm.G[segment](tx).Select("id", "text").Where("transcript_id = ?", transcript.ID).Order("start_ms, id").Find(ctx)
	if err != nil {
		return err
	}
	texts := make([]string, len(segments))
	for index, segment := range segments {
		texts[index] = segment.Text
	}
	excerptIDs, excerpts := database.Array[int64]{}, []string(nil)
	for _, index := range selectExcerpts(texts) {
		excerptIDs, excerpts = append(excerptIDs, segments[index].ID), append(excerpts, texts[index])
	}
	err = tx.Exec("UPDATE transcript_segments SET is_in_summary = id = ANY(?) WHERE transcript_id = ? AND (is_in_summary OR id = ANY(?))",
		excerptIDs, transcript.ID, excerptIDs).Error
	if err != nil {
		return err
	}
	transcript.Status, transcript.Summary = apitypes.TranscriptStatusReady, nil
	if len(excerpts) > 0 {
		transcript.Summary = new(strings.Join(excerpts, "\n"))
	}
	return tx.Select("status", "summary").Updates(transcript).Error
}

// failTranscripts also deletes what was recognized, since a transcript that lacks a speaker would mislead.
func failTranscripts(ctx context.Context, tx *gorm.DB, transcripts []Transcript) ([]Transcript, error) {
	for index := range transcripts {
		transcript := &transcripts[index]
		if _, err := gorm.G[segment](tx).Where("transcript_id = ?", transcript.ID).Delete(ctx); err != nil {
			return nil, fmt.Errorf("delete segments of transcript %s: %w", transcript.ID, err)
		}
		transcript.Status, transcript.Summary = apitypes.TranscriptStatusFailed, nil
		if err := tx.Select("status", "summary").Updates(transcript).Error; err != nil {
			return nil, fmt.Errorf("fail transcript %s: %w", transcript.ID, err)
		}
	}
	return transcripts, nil
}
