package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apperror"
	"ringwell/internal/database"
	"ringwell/internal/organization"
)

const (
	// SessionLifetime is the time after its last renewal at which a session expires.
	SessionLifetime = 30 * 24 * time.Hour
	renewalInterval = 24 * time.Hour
)

// Session is one signed-in device.
type Session struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	OrganizationID uuid.UUID
	UserID         uuid.UUID
	DeviceName     string
	PushToken      *string
	CreatedAt      time.Time
	RenewedAt      time.Time
	ExpiresAt      time.Time
}

// GetActor returns the Actor of requests made with s.
func (s Session) GetActor() Actor {
	return Actor{UserID: s.UserID, OrganizationID: s.OrganizationID, SessionID: s.ID}
}

// NewSession returns an unsaved session for user that starts at now.
func NewSession(user organization.User, deviceName string, now time.Time) Session {
	return Session{
		OrganizationID: user.OrganizationID,
		UserID:         user.ID,
		DeviceName:     deviceName,
		CreatedAt:      now,
		RenewedAt:      now,
		ExpiresAt:      now.Add(SessionLifetime),
	}
}

// StartSession creates a session for user, whose identity the caller has verified.
// It returns apperror.ErrPaymentRequired when the organization's plan has lapsed.
func (s *Service) StartSession(ctx context.Context, tx *gorm.DB, user organization.User, deviceName string) (Session, error) {
	tenant, err := organization.GetOrganization(ctx, tx, user.OrganizationID)
	if err != nil {
		return Session{}, err
	}
	if tenant.SubscriptionStatus != organization.SubscriptionActive {
		return Session{}, apperror.ErrPaymentRequired
	}
	session := NewSession(user, deviceName, s.clock.Now())
	if err := gorm.G[Session](tx).Create(ctx, &session); err != nil {
		return Session{}, fmt.Errorf("insert session: %w", err)
	}
	return session, nil
}

// Authenticate returns the Actor of token. It fails with apperror.ErrUnauthorized for a forged, expired
// or revoked token or a deactivated user, and with apperror.ErrPaymentRequired for a lapsed plan.
func (s *Service) Authenticate(ctx context.Context, token string) (Actor, error) {
	actor, err := s.parseToken(token)
	if err != nil {
		return Actor{}, apperror.ErrUnauthorized
	}
	failures, err := s.CheckSessions(ctx, []uuid.UUID{actor.SessionID})
	if err != nil {
		return Actor{}, err
	}
	if failure := failures[actor.SessionID]; failure != nil {
		return Actor{}, failure
	}
	return actor, nil
}

// CheckSessions returns the sessions among sessionIDs that are no longer valid, each with the error
// that Authenticate gives for it.
func (s *Service) CheckSessions(ctx context.Context, sessionIDs []uuid.UUID) (map[uuid.UUID]error, error) {
	type sessionPlan struct {
		ID                 uuid.UUID
		SubscriptionStatus organization.SubscriptionStatus
	}
	plans, err := gorm.G[sessionPlan](s.db).Raw(`
		SELECT sessions.id, organizations.subscription_status
		FROM sessions
		JOIN users ON users.id = sessions.user_id AND users.is_active
		JOIN organizations ON organizations.id = sessions.organization_id
		WHERE sessions.id = ANY(?) AND sessions.expires_at > ?`,
		database.Array[uuid.UUID](sessionIDs), s.clock.Now()).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("check sessions: %w", err)
	}
	failures := make(map[uuid.UUID]error, len(sessionIDs))
	for _, sessionID := range sessionIDs {
		failures[sessionID] = apperror.ErrUnauthorized
	}
	for _, plan := range plans {
		if plan.SubscriptionStatus == organization.SubscriptionActive {
			delete(failures, plan.ID)
		} else {
			failures[plan.ID] = apperror.ErrPaymentRequired
		}
	}
	for _, sessionID := range sessionIDs {
		s.cacheCheckResult(sessionID, failures[sessionID])
	}
	return failures, nil
}

// GetSession returns the session of actor.
func (s *Service) GetSession(ctx context.Context, actor Actor) (Session, error) {
	sessions, err := gorm.G[Session](s.db).Where("id = ?", actor.SessionID).Find(ctx)
	if err != nil {
		return Session{}, fmt.Errorf("load session: %w", err)
	}
	if len(sessions) == 0 {
		return Session{}, apperror.ErrUnauthorized
	}
	return sessions[0], nil
}

// RenewSession extends the session of actor by SessionLifetime, at most once per renewalInterval.
func (s *Service) RenewSession(ctx context.Context, actor Actor) (Session, error) {
	now := s.clock.Now()
	_, err := gorm.G[Session](s.db).
		Where("id = ? AND renewed_at <= ?", actor.SessionID, now.Add(-renewalInterval)).
		Updates(ctx, Session{RenewedAt: now, ExpiresAt: now.Add(SessionLifetime)})
	if err != nil {
		return Session{}, fmt.Errorf("renew session: %w", err)
	}
	return s.GetSession(ctx, actor)
}

// ListSessions returns the unexpired sessions of actor's user, newest first.
func (s *Service) ListSessions(ctx context.Context, actor Actor) ([]Session, error) {
	return gorm.G[Session](s.db).
		Where("user_id = ? AND expires_at > ?", actor.UserID, s.clock.Now()).
		Order("created_at DESC").
		Find(ctx)
}

// SetPushToken stores pushToken on the session of actor. A push token identifies one installation, so any
// other session that holds it belongs to a sign-out that never reached the server, and is revoked.
func (s *Service) SetPushToken(ctx context.Context, actor Actor, pushToken string) error {
	staleIDs, err := deleteSessions(ctx, s.db, "push_token = ? AND id <> ?", pushToken, actor.SessionID)
	if err != nil {
		return err
	}
	s.closeSockets(staleIDs)
	_, err = gorm.G[Session](s.db).
		Where("id = ? AND push_token IS DISTINCT FROM ?", actor.SessionID, pushToken).
		Update(ctx, "push_token", pushToken)
	return err
}
