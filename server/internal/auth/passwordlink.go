package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apperror"
	"ringwell/internal/mail"
	"ringwell/internal/organization"
)

// PasswordPagePath is the path of the page that a password link opens.
const PasswordPagePath = "/password"

// The times for which a password link works. The mails below state them.
const (
	ResetLinkLifetime      = 2 * time.Hour
	InvitationLinkLifetime = 7 * 24 * time.Hour
)

// RequestPasswordReset mails a password link if email belongs to an active user.
// Its result is the same for any other address.
func (s *Service) RequestPasswordReset(ctx context.Context, email string, client Client) error {
	accountLimit := attemptLimit{key: "reset account", email: organization.NormalizeEmail(email), maxCount: maxResetsPerAccount}
	if err := s.countAttempt(ctx, buildAddressLimit("reset", client), accountLimit); err != nil {
		return err
	}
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

// EnqueueInvitation queues the mail that lets user, a member of tenant, choose a first password.
func (s *Service) EnqueueInvitation(ctx context.Context, tx *gorm.DB, tenant organization.Organization, user organization.User) error {
	link, err := s.IssuePasswordLink(ctx, tx, user.ID, InvitationLinkLifetime)
	if err != nil {
		return err
	}
	return s.mailQueue.Enqueue(ctx, tx, mail.Message{
		To:      user.Email,
		Subject: fmt.Sprintf("Join %s on Ringwell", tenant.Name),
		Paragraphs: []string{
			fmt.Sprintf("Hi %s,", user.Name),
			fmt.Sprintf("%s uses Ringwell for calls, customer texts and team chat, and your account is ready.", tenant.Name),
			fmt.Sprintf("Choose a password, then sign in to the Ringwell app as %s. Your server address is %s", user.Email, s.publicURL),
		},
		Action:   &mail.Action{Label: "Choose your password", URL: link},
		Footnote: "The link works once, for 7 days. After that, tap “Forgot password” in the app to get a new one.",
		Lifetime: InvitationLinkLifetime,
	})
}

// IssuePasswordLink returns a single-use URL at which userID can set a password during lifetime.
func (s *Service) IssuePasswordLink(ctx context.Context, db *gorm.DB, userID uuid.UUID, lifetime time.Duration) (string, error) {
	code, err := issueCode(ctx, db, oneTimeCode{Purpose: purposePassword, UserID: &userID, ExpiresAt: s.clock.Now().Add(lifetime)})
	if err != nil {
		return "", err
	}
	return s.publicURL + PasswordPagePath + "?code=" + code, nil
}
