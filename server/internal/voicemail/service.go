// Package voicemail stores voicemail and personal greetings, and sends the missed-call email.
package voicemail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apperror"
	"ringwell/internal/audio"
	"ringwell/internal/call"
	"ringwell/internal/clock"
	"ringwell/internal/events"
	"ringwell/internal/files"
	"ringwell/internal/mail"
	"ringwell/internal/reachability"
	"ringwell/internal/spool"
	"ringwell/internal/transcript"
)

// minDuration discards the recording of a caller who hangs up at the tone.
const minDuration = time.Second

// Options holds the dependencies of a Service.
type Options struct {
	DB           *gorm.DB
	Bus          *events.Bus
	Clock        clock.Clock
	Logger       *slog.Logger
	Blobs        *files.BlobStore
	History      *call.History
	Reachability *reachability.Service
	Mail         *mail.Queue
	Transcripts  *transcript.Service
}

// Service stores and serves voicemail and greetings. Their audio is WAV in encrypted blobs.
type Service struct {
	db           *gorm.DB
	bus          *events.Bus
	logger       *slog.Logger
	blobs        *files.BlobStore
	drafts       *spool.Store
	history      *call.History
	reachability *reachability.Service
	mail         *mail.Queue
	transcripts  *transcript.Service
}

// NewService returns a Service.
func NewService(options Options) *Service {
	return &Service{
		db:           options.DB,
		bus:          options.Bus,
		logger:       options.Logger,
		blobs:        options.Blobs,
		drafts:       spool.NewStore(options.Blobs, options.Clock, options.Logger),
		history:      options.History,
		reachability: options.Reachability,
		mail:         options.Mail,
		transcripts:  options.Transcripts,
	}
}

// voicemail belongs to the missed call CallID, which is also the id of its blob.
type voicemail struct {
	CallID      uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID
	DurationSec int
	IsHeard     bool
}

// OpenAudio returns the voicemail that was left for userID on callID. The caller closes it.
func (s *Service) OpenAudio(ctx context.Context, userID, callID uuid.UUID) (*files.Blob, error) {
	if _, err := selectVoicemail(s.db, userID, callID).Take(ctx); err != nil {
		return nil, mapVoicemailError(err, callID)
	}
	return s.blobs.Open(callID)
}

// SetHeard marks a voicemail heard or unheard on every device of userID.
func (s *Service) SetHeard(ctx context.Context, userID, callID uuid.UUID, isHeard bool) error {
	if err := requireRow(selectVoicemail(s.db, userID, callID).Update(ctx, "is_heard", isHeard)); err != nil {
		return mapVoicemailError(err, callID)
	}
	return s.history.AnnounceRecord(ctx, userID, callID)
}

// Delete removes a voicemail and its transcript. The missed call stays in the history.
func (s *Service) Delete(ctx context.Context, userID, callID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := requireRow(selectVoicemail(tx, userID, callID).Delete(ctx)); err != nil {
			return err
		}
		return s.transcripts.DeleteVoicemailTranscript(ctx, tx, callID)
	})
	if err != nil {
		return mapVoicemailError(err, callID)
	}
	return errors.Join(s.blobs.Delete(callID), s.history.AnnounceRecord(ctx, userID, callID))
}

func selectVoicemail(db *gorm.DB, userID, callID uuid.UUID) gorm.ChainInterface[voicemail] {
	return gorm.G[voicemail](db).Where("call_id = ? AND user_id = ?", callID, userID)
}

func requireRow(rowCount int, err error) error {
	if err == nil && rowCount == 0 {
		return gorm.ErrRecordNotFound
	}
	return err
}

func mapVoicemailError(err error, callID uuid.UUID) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.ErrNotFound.WithMessagef("call %s has no voicemail", callID)
	}
	return fmt.Errorf("access voicemail of call %s: %w", callID, err)
}

// writeClip stores clip as the blob id and returns its length in whole seconds.
func (s *Service) writeClip(id uuid.UUID, clip audio.Clip) (durationSec int, err error) {
	if _, err := s.blobs.Write(id, bytes.NewReader(clip.EncodeWAV())); err != nil {
		return 0, fmt.Errorf("write audio %s: %w", id, err)
	}
	return int(clip.Duration().Round(time.Second).Seconds()), nil
}
