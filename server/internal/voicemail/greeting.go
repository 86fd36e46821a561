package voicemail

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apperror"
	"ringwell/internal/audio"
	"ringwell/internal/files"
)

// ErrNoGreeting means that the user has the default greeting.
var ErrNoGreeting = apperror.New(apperror.KindNotFound, "no_greeting", "user has no personal greeting")

// greeting is a user's personal greeting. UserID is also the id of its blob.
type greeting struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	DurationSec int
}

// SaveGreeting replaces the greeting of userID. A clip that is too short to be one is ignored.
func (s *Service) SaveGreeting(ctx context.Context, userID uuid.UUID, clip audio.Clip) error {
	if clip.Duration() < minDuration {
		return nil
	}
	durationSec, err := s.writeClip(userID, clip)
	if err != nil {
		return err
	}
	err = gorm.G[greeting](s.db, clause.OnConflict{UpdateAll: true}).Create(ctx, &greeting{UserID: userID, DurationSec: durationSec})
	if err != nil {
		return fmt.Errorf("store greeting of user %s: %w", userID, err)
	}
	_, err = s.reachability.Announce(ctx, userID)
	return err
}

// OpenGreeting returns the personal greeting of userID, or ErrNoGreeting. The caller closes it.
func (s *Service) OpenGreeting(ctx context.Context, userID uuid.UUID) (*files.Blob, error) {
	_, err := gorm.G[greeting](s.db).Where("user_id = ?", userID).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, ErrNoGreeting
	}
	if err != nil {
		return nil, fmt.Errorf("load greeting of user %s: %w", userID, err)
	}
	return s.blobs.Open(userID)
}

// LoadGreeting returns the decoded personal greeting of userID, or ErrNoGreeting.
func (s *Service) LoadGreeting(ctx context.Context, userID uuid.UUID) (audio.Clip, error) {
	blob, err := s.OpenGreeting(ctx, userID)
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(blob)
	if err := errors.Join(err, blob.Close()); err != nil {
		return nil, fmt.Errorf("read greeting of user %s: %w", userID, err)
	}
	return audio.DecodeWAV(content)
}

// DeleteGreeting returns userID to the default greeting.
func (s *Service) DeleteGreeting(ctx context.Context, userID uuid.UUID) error {
	if _, err := gorm.G[greeting](s.db).Where("user_id = ?", userID).Delete(ctx); err != nil {
		return fmt.Errorf("delete greeting of user %s: %w", userID, err)
	}
	_, err := s.reachability.Announce(ctx, userID)
	return errors.Join(err, s.blobs.Delete(userID))
}
