package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/mail"
	"ringwell/internal/organization"
)

// EnqueueInvitations queues the mail that lets each of users, members of tenant, choose a first password.
func (s *Service) EnqueueInvitations(ctx context.Context, tx *gorm.DB, tenant organization.Organization, users ...organization.User) error {
	records := make([]oneTimeCode, len(users))
	for index, user := range users {
		records[index] = s.buildPasswordCode(user.ID, InvitationLinkLifetime)
	}
	codes, err := issueCodes(ctx, tx, records)
	if err != nil {
		return err
	}
	messages := make([]mail.Message, len(users))
	for index, user := range users {
		messages[index] = s.buildInvitation(tenant, user, codes[index])
	}
	return s.mailQueue.Enqueue(ctx, tx, messages...)
}

func (s *Service) buildInvitation(tenant organization.Organization, user organization.User, code string) mail.Message {
	return mail.Message{
		To:      user.Email,
		Subject: fmt.Sprintf("Join %s on Ringwell", tenant.Name),
		Paragraphs: []string{
			fmt.Sprintf("Hi %s,", user.Name),
			fmt.Sprintf("%s uses Ringwell for calls, customer texts and team chat, and your account is ready.", tenant.Name),
			fmt.Sprintf("Choose a password, then sign in to the Ringwell app as %s. Your server address is %s", user.Email, s.publicURL),
		},
		Action:   &mail.Action{Label: "Choose your password", URL: s.formatPasswordLink(code)},
		Footnote: "The link works once, for 7 days. After that, tap “Forgot password” in the app to get a new one.",
		Lifetime: InvitationLinkLifetime,
	}
}

// FindInvitedUserIDs returns the set of organizationID's active users who have no password, no single
// sign-on binding and no session.
func (s *Service) FindInvitedUserIDs(ctx context.Context, organizationID uuid.UUID) (map[uuid.UUID]bool, error) {
	var userIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		SELECT id FROM users WHERE organization_id = ? AND is_active AND password_hash IS NULL
			AND NOT EXISTS (SELECT FROM identity_bindings WHERE user_id = users.id)
			AND NOT EXISTS (SELECT FROM sessions WHERE user_id = users.id)`, organizationID).Scan(&userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list invited users: %w", err)
	}
	idSet := make(map[uuid.UUID]bool, len(userIDs))
	for _, userID := range userIDs {
		idSet[userID] = true
	}
	return idSet, nil
}
