package voicemail

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/audio"
	"ringwell/internal/call"
	"ringwell/internal/call/pbx"
	"ringwell/internal/events"
	"ringwell/internal/organization"
	"ringwell/internal/transcript"
)

// Received announces, on the node that stored it, each missed call on which a voicemail was left.
const Received = events.Topic[call.MissedCall]("voicemail.received")

// ConcludeMissedCall stores message, if the caller left one, on the stored missed call record, and queues
// one email for both if the user wants it. message may be empty.
func (s *Service) ConcludeMissedCall(ctx context.Context, record pbx.Record, message audio.Clip) error {
	defer s.mail.Wake()
	switch {
	case message.Duration() >= minDuration:
		return s.deposit(ctx, record, message)
	case record.WasDeclined():
		return nil
	default:
		return s.enqueueEmail(ctx, s.db, record, 0)
	}
}

// deposit may be repeated after a failure.
func (s *Service) deposit(ctx context.Context, record pbx.Record, message audio.Clip) error {
	durationSec, err := s.writeClip(record.CallID, message)
	if err != nil {
		return err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row := voicemail{CallID: record.CallID, UserID: record.User.UserID, DurationSec: durationSec}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return s.enqueueEmail(ctx, tx, record, durationSec)
	})
	if err != nil {
		return fmt.Errorf("store voicemail of call %s: %w", record.CallID, err)
	}
	if err := s.submitTranscript(ctx, record, message); err != nil {
		return err
	}
	if err := s.history.AnnounceRecord(ctx, record.User.UserID, record.CallID); err != nil {
		return err
	}
	Received.PublishLocally(s.bus, call.NewMissedCall(record))
	return nil
}

func (s *Service) submitTranscript(ctx context.Context, record pbx.Record, message audio.Clip) error {
	owner, err := organization.GetOrganization(ctx, s.db, record.OrganizationID)
	if err != nil || !owner.TranscriptionEnabled {
		return err
	}
	return s.transcripts.SubmitVoicemail(ctx, transcript.Voicemail{
		OrganizationID: record.OrganizationID,
		CallID:         record.CallID,
		UserID:         record.User.UserID,
		CallerUserID:   record.Remote.UserID,
		CallerNumber:   record.Remote.Number,
		Clip:           message,
	})
}
