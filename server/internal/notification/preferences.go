package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/database"
	"ringwell/internal/reachability"
)

// GetPreferences returns the preferences of actor's user.
func (s *Service) GetPreferences(ctx context.Context, actor auth.Actor) (preferences apitypes.NotificationPreferences, err error) {
	err = s.selectPreferences(ctx).Where("users.id = ?", actor.UserID).Scan(&preferences).Error
	return preferences, err
}

// UpdatePreferences applies the fields that update sets, and returns the result.
func (s *Service) UpdatePreferences(
	ctx context.Context, actor auth.Actor, update apitypes.NotificationPreferencesUpdate,
) (preferences apitypes.NotificationPreferences, err error) {
	err = s.db.WithContext(ctx).Raw(`
		INSERT INTO notification_preferences AS stored (user_id, calls, chats, texts, previews)
		VALUES (@userID, coalesce(@calls, true), coalesce(@chats, true), coalesce(@texts, true), coalesce(@previews, true))
		ON CONFLICT (user_id) DO UPDATE SET
			calls = coalesce(@calls, stored.calls), chats = coalesce(@chats, stored.chats),
			texts = coalesce(@texts, stored.texts), previews = coalesce(@previews, stored.previews)
		RETURNING calls, chats, texts, previews`,
		map[string]any{"userID": actor.UserID, "calls": update.Calls, "chats": update.Chats, "texts": update.Texts, "previews": update.Previews},
	).Scan(&preferences).Error
	return preferences, err
}

// loadSubscribers returns those of userIDs who can be notified now, by user id.
func (s *Service) loadSubscribers(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID]subscriber, error) {
	var subscribers []subscriber
	err := s.selectPreferences(ctx).
		Joins("LEFT JOIN reachability_settings ON reachability_settings.user_id = users.id").
		Where("users.id IN (SELECT user_id FROM sessions WHERE push_token IS NOT NULL AND user_id = ANY(?))", database.Array[uuid.UUID](userIDs)).
		Where("NOT ?", reachability.IsDoNotDisturbAt(s.clock.Now())).
		Scan(&subscribers).Error
	if err != nil {
		return nil, fmt.Errorf("load subscribers: %w", err)
	}
	subscribersByID := make(map[uuid.UUID]subscriber, len(subscribers))
	for _, loaded := range subscribers {
		subscribersByID[loaded.UserID] = loaded
	}
	return subscribersByID, nil
}

func (s *Service) selectPreferences(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("users").
		Select(`users.id AS user_id, coalesce(calls, true) AS calls, coalesce(chats, true) AS chats,
			coalesce(texts, true) AS texts, coalesce(previews, true) AS previews`).
		Joins("LEFT JOIN notification_preferences ON notification_preferences.user_id = users.id")
}
