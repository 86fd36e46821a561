package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apperror"
	"ringwell/internal/events"
	"ringwell/internal/organization"
)

// SignOut revokes the session of a session token or a sign-out token, also while the plan is lapsed.
// It returns apperror.ErrUnauthorized if token is invalid or its session has already ended.
func (s *Service) SignOut(ctx context.Context, token string) error {
	actor, err := s.parseTokenWithKeys(token, s.signOutKey, s.tokenKey)
	if err != nil {
		return apperror.ErrUnauthorized
	}
	err = s.RevokeSession(ctx, actor, actor.SessionID)
	if errors.Is(err, apperror.ErrNotFound) {
		return apperror.ErrUnauthorized
	}
	return err
}

// RevokeSession signs out one device of actor's user and cancels the QR codes that it issued.
func (s *Service) RevokeSession(ctx context.Context, actor Actor, sessionID uuid.UUID) error {
	sessionIDs, err := deleteSessions(ctx, s.db, "id = ? AND user_id = ?", sessionID, actor.UserID)
	if err != nil {
		return err
	}
	if len(sessionIDs) == 0 {
		return apperror.ErrNotFound.WithMessagef("session %s does not exist", sessionID)
	}
	s.closeSockets(sessionIDs)
	return nil
}

// RevokeAccess signs out every device of userID and cancels their QR codes and password links.
func (s *Service) RevokeAccess(ctx context.Context, userID uuid.UUID) error {
	return s.revokeAccessAfter(ctx, userID, func(*gorm.DB) error { return nil })
}

// DeactivateUser refuses all further sign-ins of user and revokes their access.
func (s *Service) DeactivateUser(ctx context.Context, user organization.User) error {
	return s.revokeAccessAfter(ctx, user.ID, func(tx *gorm.DB) error {
		return organization.SetUserActive(ctx, tx, user, false)
	})
}

// SaveOrganization saves tenant, and closes its sockets if its plan has lapsed.
func (s *Service) SaveOrganization(ctx context.Context, tenant *organization.Organization) error {
	if err := organization.SaveOrganization(ctx, s.db, tenant); err != nil {
		return err
	}
	if tenant.SubscriptionStatus == organization.SubscriptionActive {
		return nil
	}
	var sessionIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&Session{}).Where("organization_id = ?", tenant.ID).Pluck("id", &sessionIDs).Error
	if err != nil {
		return fmt.Errorf("list sessions: %w", err)
	}
	events.SessionsEnded.Publish(s.bus, events.SessionEnd{SessionIDs: sessionIDs, IsPlanLapsed: true})
	return nil
}

// revokeAccessAfter runs change and the revocation of userID's sessions and codes in one transaction.
func (s *Service) revokeAccessAfter(ctx context.Context, userID uuid.UUID, change func(tx *gorm.DB) error) error {
	var sessionIDs []uuid.UUID
	err := s.db.Transaction(func(tx *gorm.DB) (err error) {
		if _, err := lockUser(ctx, tx, userID); err != nil {
			return err
		}
		if err := change(tx); err != nil {
			return err
		}
		if _, err := gorm.G[oneTimeCode](tx).Where("user_id = ?", userID).Delete(ctx); err != nil {
			return fmt.Errorf("delete codes: %w", err)
		}
		sessionIDs, err = deleteSessions(ctx, tx, "user_id = ?", userID)
		return err
	})
	if err != nil {
		return err
	}
	s.closeSockets(sessionIDs)
	return nil
}

// lockUser serializes sign-ins with revocations, so that no session outlives a concurrent password reset.
func lockUser(ctx context.Context, tx *gorm.DB, userID uuid.UUID) (organization.User, error) {
	user, err := gorm.G[organization.User](tx, clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", userID).Take(ctx)
	if err != nil {
		return user, fmt.Errorf("lock user: %w", err)
	}
	return user, nil
}

func deleteSessions(ctx context.Context, db *gorm.DB, condition string, arguments ...any) (sessionIDs []uuid.UUID, err error) {
	err = db.WithContext(ctx).Raw("DELETE FROM sessions WHERE "+condition+" RETURNING id", arguments...).Scan(&sessionIDs).Error
	if err != nil {
		return nil, fmt.Errorf("delete sessions: %w", err)
	}
	return sessionIDs, nil
}

func (s *Service) closeSockets(sessionIDs []uuid.UUID) {
	if len(sessionIDs) > 0 {
		events.SessionsEnded.Publish(s.bus, events.SessionEnd{SessionIDs: sessionIDs})
	}
}
