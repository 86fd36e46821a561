// Package reachability holds each user's do-not-disturb, mobile number and missed-call email settings.
package reachability

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/clock"
	"ringwell/internal/database"
	"ringwell/internal/events"
)

// FrameUpdate is the type of the frame that carries a user's changed settings.
const FrameUpdate = "reachability:update"

// DoNotDisturbChanged announces, on the node that stored it, the id of a user whose do-not-disturb has changed.
const DoNotDisturbChanged = events.Topic[uuid.UUID]("reachability.do_not_disturb_changed")

// ErrMobileNotVerified refuses ringsMobile for a user without a verified number.
var ErrMobileNotVerified = apperror.New(apperror.KindConflict, "mobile_not_verified", "ringsMobile requires a verified mobile number")

// IsDoNotDisturbAt returns the condition on reachability_settings, which may be outer-joined, for
// do-not-disturb being on at now.
func IsDoNotDisturbAt(now time.Time) clause.Expr {
	return gorm.Expr("coalesce(is_do_not_disturb AND (do_not_disturb_until IS NULL OR do_not_disturb_until > ?), false)", now)
}

// Service reads and changes the settings.
type Service struct {
	db       *gorm.DB
	bus      *events.Bus
	clock    clock.Clock
	verifier Verifier
}

// NewService returns a Service.
func NewService(db *gorm.DB, bus *events.Bus, timeSource clock.Clock, verifier Verifier) *Service {
	return &Service{db: db, bus: bus, clock: timeSource, verifier: verifier}
}

type settingsRow struct {
	UserID              uuid.UUID
	IsDoNotDisturb      bool
	DoNotDisturbUntil   *time.Time
	MobileNumber        *string
	RingsMobile         bool
	EmailsMissedCalls   bool
	GreetingDurationSec *int `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (settingsRow) TableName() string { return "reachability_settings" }

// Get returns the settings of userID.
func (s *Service) Get(ctx context.Context, userID uuid.UUID) (apitypes.Reachability, error) {
	row, err := gorm.G[settingsRow](s.db).Raw(`
		SELECT ? AS is_do_not_disturb, do_not_disturb_until, mobile_number, rings_mobile, emails_missed_calls,
			greetings.duration_sec AS greeting_duration_sec
		FROM users
		LEFT JOIN reachability_settings ON reachability_settings.user_id = users.id
		LEFT JOIN greetings ON greetings.user_id = users.id
		WHERE users.id = ?`, IsDoNotDisturbAt(s.clock.Now()), userID).Take(ctx)
	if err != nil {
		return apitypes.Reachability{}, fmt.Errorf("load reachability of user %s: %w", userID, err)
	}
	settings := apitypes.Reachability{
		MobileNumber:        row.MobileNumber,
		RingsMobile:         row.RingsMobile,
		EmailsMissedCalls:   row.EmailsMissedCalls,
		GreetingDurationSec: row.GreetingDurationSec,
	}
	if row.IsDoNotDisturb {
		settings.DoNotDisturb = apitypes.DoNotDisturb{IsEnabled: true, Until: row.DoNotDisturbUntil}
	}
	return settings, nil
}

// Update changes the settings that request names.
func (s *Service) Update(ctx context.Context, userID uuid.UUID, request apitypes.UpdateReachabilityRequest) (apitypes.Reachability, error) {
	var changes []clause.Assigner
	if requested := request.DoNotDisturb; requested != nil {
		if requested.IsEnabled && requested.Until != nil && !requested.Until.After(s.clock.Now()) {
			return apitypes.Reachability{}, apperror.NewInvalidField("doNotDisturb.until", "must be in the future")
		}
		changes = append(changes, assignColumn("is_do_not_disturb", requested.IsEnabled), assignColumn("do_not_disturb_until", requested.Until))
	}
	if request.RingsMobile != nil {
		changes = append(changes, assignColumn("rings_mobile", *request.RingsMobile))
	}
	if request.EmailsMissedCalls != nil {
		changes = append(changes, assignColumn("emails_missed_calls", *request.EmailsMissedCalls))
	}
	if len(changes) == 0 {
		return s.Get(ctx, userID)
	}
	settings, err := s.applyChanges(ctx, userID, changes...)
	if request.DoNotDisturb != nil {
		DoNotDisturbChanged.PublishLocally(s.bus, userID)
	}
	return settings, err
}

// ExpireDoNotDisturb turns do-not-disturb off where its end time has passed, and announces that.
// Calls ring from the end time on even before it has run.
func (s *Service) ExpireDoNotDisturb(ctx context.Context) error {
	expired, err := gorm.G[settingsRow](s.db).Raw(`
		UPDATE reachability_settings SET is_do_not_disturb = false, do_not_disturb_until = NULL
		WHERE is_do_not_disturb AND do_not_disturb_until <= ?
		RETURNING user_id`, s.clock.Now()).Find(ctx)
	if err != nil {
		return fmt.Errorf("expire do-not-disturb: %w", err)
	}
	for _, row := range expired {
		DoNotDisturbChanged.PublishLocally(s.bus, row.UserID)
		if _, err := s.Announce(ctx, row.UserID); err != nil {
			return err
		}
	}
	return nil
}

// Announce sends the current settings of userID to all of the user's devices, and returns them.
func (s *Service) Announce(ctx context.Context, userID uuid.UUID) (apitypes.Reachability, error) {
	settings, err := s.Get(ctx, userID)
	if err == nil {
		s.bus.SendToUser(userID, FrameUpdate, settings)
	}
	return settings, err
}

func (s *Service) applyChanges(ctx context.Context, userID uuid.UUID, changes ...clause.Assigner) (apitypes.Reachability, error) {
	err := gorm.G[settingsRow](s.db, clause.OnConflict{DoNothing: true}).Create(ctx, &settingsRow{UserID: userID})
	if err == nil {
		_, err = gorm.G[settingsRow](s.db).Where("user_id = ?", userID).Set(changes...).Update(ctx)
	}
	if database.GetViolatedConstraint(err) == "reachability_mobile_is_verified" {
		return apitypes.Reachability{}, ErrMobileNotVerified
	}
	if err != nil {
		return apitypes.Reachability{}, fmt.Errorf("update reachability of user %s: %w", userID, err)
	}
	return s.Announce(ctx, userID)
}

func assignColumn[T any](column string, value T) clause.Assignment {
	return clause.Assignment{Column: clause.Column{Name: column}, Value: value}
}
