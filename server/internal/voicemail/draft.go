package voicemail

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/audio"
	"ringwell/internal/call/pbx"
	"ringwell/internal/database"
	"ringwell/internal/media"
	"ringwell/internal/spool"
)

// RecoveryDelay is how long a node that takes over the calls waits before RecoverDraft. A node that has lost the
// telephony lease stores its voicemail itself within that time, and two nodes must not write the same one.
const RecoveryDelay = 10 * time.Second

// draftRow lists the missed calls that receive the recording with the same id.
type draftRow struct {
	ID      uuid.UUID
	CallIDs database.Array[uuid.UUID]
}

// TableName implements GORM's Tabler.
func (draftRow) TableName() string { return "voicemail_drafts" }

// Draft is a stored copy of a voicemail in progress, which RecoverDraft delivers after a crash.
type Draft struct {
	row   draftRow
	audio *spool.Writer
}

// Write takes the output of media.Engine.StartRecording. It does not block.
func (d *Draft) Write(data []byte) (int, error) {
	return d.audio.Write(data)
}

// NewDraft returns the Draft of the voicemail for records. It stays in memory until OpenDraft.
func (s *Service) NewDraft(records []pbx.Record) *Draft {
	row := draftRow{ID: uuid.New()}
	for _, record := range records {
		row.CallIDs = append(row.CallIDs, record.CallID)
	}
	return &Draft{row: row, audio: s.drafts.NewWriter(row.ID)}
}

// OpenDraft stores draft from now on. It may be repeated after an error.
func (s *Service) OpenDraft(ctx context.Context, draft *Draft) error {
	if err := gorm.G[draftRow](s.db, clause.OnConflict{DoNothing: true}).Create(ctx, &draft.row); err != nil {
		return fmt.Errorf("open voicemail draft %s: %w", draft.row.ID, err)
	}
	draft.audio.StartFlushing()
	return nil
}

// DiscardDraft deletes draft, once its missed calls are concluded. If ctx has ended, that may have failed too, and
// draft stays for RecoverDraft.
func (s *Service) DiscardDraft(ctx context.Context, draft *Draft) error {
	if err := draft.audio.Close(); err != nil {
		s.logger.Warn("close voicemail draft", "draft_id", draft.row.ID, "error", err)
	}
	if err := ctx.Err(); err != nil {
		return err
	}
	return s.deleteDraft(ctx, draft.row.ID)
}

// ListDraftIDs returns every stored draft. Before this node runs a call, those are what a crash left behind.
func (s *Service) ListDraftIDs(ctx context.Context) ([]uuid.UUID, error) {
	var draftIDs []uuid.UUID
	if err := s.db.WithContext(ctx).Model(&draftRow{}).Pluck("id", &draftIDs).Error; err != nil {
		return nil, fmt.Errorf("list voicemail drafts: %w", err)
	}
	return draftIDs, nil
}

// RecoverDraft concludes the missed calls of draftID with what had been stored of its audio, and deletes it.
// It may be repeated after an error.
func (s *Service) RecoverDraft(ctx context.Context, draftID uuid.UUID) error {
	records, err := s.history.ListMissedRecords(ctx, gorm.Expr(`
		id IN (SELECT unnest(call_ids) FROM voicemail_drafts WHERE id = ?)
		AND NOT EXISTS (SELECT FROM voicemails WHERE call_id = calls.id)`, draftID))
	if err != nil {
		return err
	}
	message := s.decodeDraft(draftID)
	for _, record := range records {
		if err := s.ConcludeMissedCall(ctx, record, message); err != nil {
			return err
		}
	}
	return s.deleteDraft(ctx, draftID)
}

// decodeDraft returns an empty clip for a draft that is missing or damaged, so that the missed call is still reported.
func (s *Service) decodeDraft(draftID uuid.UUID) (message audio.Clip) {
	recording, err := s.drafts.Read(draftID)
	if err == nil {
		message, err = media.DecodeRecording(bytes.NewReader(recording))
	}
	if err != nil {
		s.logger.Error("decode voicemail draft", "draft_id", draftID, "error", err)
	}
	return message
}

// deleteDraft deletes the row last, so that no audio exists without one.
func (s *Service) deleteDraft(ctx context.Context, draftID uuid.UUID) error {
	if err := s.drafts.Delete(draftID); err != nil {
		return err
	}
	if _, err := gorm.G[draftRow](s.db).Where("id = ?", draftID).Delete(ctx); err != nil {
		return fmt.Errorf("delete voicemail draft %s: %w", draftID, err)
	}
	return nil
}
