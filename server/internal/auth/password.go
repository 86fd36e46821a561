package auth

import (
	"context"
	"errors"
	"fmt"
	"unicode/utf8"

	"gorm.io/gorm"

	"ringwell/internal/apperror"
	"ringwell/internal/organization"
)

// The length of a new password, in characters.
const (
	MinPasswordLength = 10
	MaxPasswordLength = 256
)

var (
	// ErrInvalidCredentials does not distinguish an unknown address, a deactivated user and a wrong password.
	ErrInvalidCredentials = apperror.New(apperror.KindUnauthorized, "invalid_credentials", "email or password is incorrect")
	// ErrPasswordLength refuses a new password.
	ErrPasswordLength = apperror.New(apperror.KindInvalid, "invalid_password_length",
		fmt.Sprintf("password must have %d to %d characters", MinPasswordLength, MaxPasswordLength))
)

// SignInWithPassword starts a session for the active user with email and password.
func (s *Service) SignInWithPassword(ctx context.Context, email, password string, client Client) (Session, error) {
	return s.limitFailures(ctx, buildSignInLimits("password", email, client), func() (session Session, err error) {
		user, err := s.verifyCredentials(ctx, email, password)
		if err != nil {
			return Session{}, err
		}
		err = s.db.Transaction(func(tx *gorm.DB) error {
			current, err := lockUser(ctx, tx, user.ID)
			if err != nil {
				return err
			}
			if !current.IsActive || *current.PasswordHash != *user.PasswordHash {
				return ErrInvalidCredentials
			}
			session, err = s.StartSession(ctx, tx, current, client.DeviceName)
			return err
		})
		return session, err
	})
}

func (s *Service) verifyCredentials(ctx context.Context, email, password string) (organization.User, error) {
	user, err := organization.FindUserByEmail(ctx, s.db, email)
	if err != nil && !errors.Is(err, apperror.ErrNotFound) {
		return user, err
	}
	isMatch, err := s.hasher.verifyPassword(ctx, password, user.PasswordHash)
	if err != nil {
		return user, err
	}
	if !isMatch {
		return user, ErrInvalidCredentials
	}
	return user, nil
}

// HashPassword validates a new password and returns its hash for organization.SetPasswordHash.
func (s *Service) HashPassword(ctx context.Context, password string) (string, error) {
	length := utf8.RuneCountInString(password)
	if length < MinPasswordLength || length > MaxPasswordLength {
		return "", ErrPasswordLength
	}
	return s.hasher.hashPassword(ctx, password)
}
