package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apperror"
	"ringwell/internal/clock"
	"ringwell/internal/mail"
	"ringwell/internal/organization"
)

// PasswordPagePath is the path of the page that a password link opens.
const PasswordPagePath = "/password"

// The times for which a password link works. The mails state them.
const (
	ResetLinkLifetime      = 2 * time.Hour
	InvitationLinkLifetime = 7 * 24 * time.Hour
)

// MinResetDuration is the time that every accepted reset request takes. It far exceeds the few
// milliseconds of queueing a mail, which would otherwise reveal that an address has an account.
const MinResetDuration = 250 * time.Millisecond

// RequestPasswordReset mails a password link if email belongs to an active user.
// Its result and its duration are the same for any other address.
func (s *Service) RequestPasswordReset(ctx context.Context, email string, client Client) error {
	accountLimit := attemptLimit{key: "reset account", email: organization.NormalizeEmail(email), maxCount: maxResetsPerAccount}
	if err := s.countAttempt(ctx, buildAddressLimit("reset", client), accountLimit); err != nil {
		return err
	}
	// A client measures the system's time, whatever s.clock is.
	deadline := time.Now().Add(MinResetDuration)
	if err := s.sendResetMail(ctx, email); err != nil {
		return err
	}
	return clock.Sleep(ctx, clock.System{}, time.Until(deadline))
}

// sendResetMail does nothing unless email belongs to an active user.
func (s *Service) sendResetMail(ctx context.Context, email string) error {
	user, err := organization.FindUserByEmail(ctx, s.db, email)
	if errors.Is(err, apperror.ErrNotFound) || (err == nil && !user.IsActive) {
		return nil
	}
	if err != nil {
		return err
	}
	err = s.db.Transaction(func(tx *gorm.DB) error { return s.enqueueResetMail(ctx, tx, user) })
	if err != nil {
		return err
	}
	s.mailQueue.Wake()
	return nil
}

func (s *Service) enqueueResetMail(ctx context.Context, tx *gorm.DB, user organization.User) error {
	link, err := s.IssuePasswordLink(ctx, tx, user.ID, ResetLinkLifetime)
	if err != nil {
		return err
	}
	return s.mailQueue.Enqueue(ctx, tx, mail.Message{
		To:      user.Email,
		Subject: "Reset your Ringwell password",
		Paragraphs: []string{
			fmt.Sprintf("Hi %s,", user.Name),
			"We got a request to reset your Ringwell password. Choosing a new one signs you out on all your phones.",
		},
		Action:   &mail.Action{Label: "Choose a new password", URL: link},
		Footnote: "The link works once, for 2 hours. If you didn’t ask for it, ignore this email and your password stays the same.",
		Lifetime: ResetLinkLifetime,
	})
}

// IssuePasswordLink returns a single-use URL at which userID can set a password during lifetime.
func (s *Service) IssuePasswordLink(ctx context.Context, db *gorm.DB, userID uuid.UUID, lifetime time.Duration) (string, error) {
	code, err := issueCode(ctx, db, s.buildPasswordCode(userID, lifetime))
	if err != nil {
		return "", err
	}
	return s.formatPasswordLink(code), nil
}

func (s *Service) buildPasswordCode(userID uuid.UUID, lifetime time.Duration) oneTimeCode {
	return oneTimeCode{Purpose: purposePassword, UserID: &userID, ExpiresAt: s.clock.Now().Add(lifetime)}
}

func (s *Service) formatPasswordLink(code string) string {
	return s.publicURL + PasswordPagePath + "?code=" + code
}

// FindPasswordLinkUser returns the user for whom code was issued. It does not consume code, because
// mail scanners open links before the recipient does.
func (s *Service) FindPasswordLinkUser(ctx context.Context, code string) (organization.User, error) {
	record, err := s.findCode(ctx, purposePassword, code)
	if err != nil {
		return organization.User{}, err
	}
	return gorm.G[organization.User](s.db).Where("id = ?", record.UserID).Take(ctx)
}

// SetPassword consumes code, stores password for its user and signs out all their devices.
func (s *Service) SetPassword(ctx context.Context, code, password string) error {
	user, err := s.FindPasswordLinkUser(ctx, code)
	if err != nil {
		return err
	}
	passwordHash, err := s.HashPassword(ctx, password)
	if err != nil {
		return err
	}
	return s.revokeAccessAfter(ctx, user.ID, func(tx *gorm.DB) error {
		if err := s.consumeCode(ctx, tx, purposePassword, code); err != nil {
			return err
		}
		if err := clearAccountAttempts(ctx, tx, user.Email); err != nil {
			return err
		}
		return organization.SetPasswordHash(ctx, tx, user.ID, passwordHash)
	})
}
