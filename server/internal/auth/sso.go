package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apperror"
	"ringwell/internal/organization"
)

// NonceLifetime is the time that a user has to sign in at the provider.
const NonceLifetime = 15 * time.Minute

var (
	// ErrProviderNotConfigured means that the server has no client id for the provider and platform.
	ErrProviderNotConfigured = apperror.New(apperror.KindConflict, "sso_not_configured", "provider is not configured")
	// ErrInvalidIDToken means that an ID token or its nonce failed verification.
	ErrInvalidIDToken = apperror.New(apperror.KindUnauthorized, "invalid_id_token", "idToken is invalid")
	// ErrUnknownIdentity means that a valid ID token may not sign in any user.
	ErrUnknownIdentity = apperror.New(apperror.KindUnauthorized, "unknown_identity", "idToken matches no active user")
)

// Authorization holds the parameters of the app's authorization request.
type Authorization struct {
	AuthorizationEndpoint string
	TokenEndpoint         string
	ClientID              string
	Nonce                 string
}

// identityBinding ties a user to the account that first signed in as them at a provider.
type identityBinding struct {
	UserID   uuid.UUID    `gorm:"primaryKey"`
	Provider ProviderName `gorm:"primaryKey"`
	Issuer   string
	Subject  string
}

// StartAuthorization issues a single-use nonce, which the provider copies into the ID token.
func (s *Service) StartAuthorization(ctx context.Context, name ProviderName, platform string, client Client) (Authorization, error) {
	provider, err := s.findProvider(name)
	if err != nil {
		return Authorization{}, err
	}
	clientID := provider.ClientIDs.getForPlatform(platform)
	if clientID == "" {
		return Authorization{}, ErrProviderNotConfigured.WithMessagef("provider %s has no client id for platform %s", name, platform)
	}
	if err := s.countAttempt(ctx, buildAddressLimit("nonce", client)); err != nil {
		return Authorization{}, err
	}
	nonce, err := issueCode(ctx, s.db, oneTimeCode{Purpose: purposeNonce, ExpiresAt: s.clock.Now().Add(NonceLifetime)})
	return Authorization{
		AuthorizationEndpoint: provider.AuthorizationEndpoint,
		TokenEndpoint:         provider.TokenEndpoint,
		ClientID:              clientID,
		Nonce:                 nonce,
	}, err
}

// SignInWithIDToken starts a session for the existing user whom idToken identifies.
func (s *Service) SignInWithIDToken(ctx context.Context, name ProviderName, idToken string, client Client) (Session, error) {
	limits := []attemptLimit{buildAddressLimit("sso", client)}
	return s.limitFailures(ctx, limits, func() (session Session, err error) {
		verified, err := s.verifyIdentity(ctx, name, idToken)
		if err != nil {
			return Session{}, err
		}
		err = s.db.Transaction(func(tx *gorm.DB) error {
			user, err := lockIdentifiedUser(ctx, tx, verified)
			if err != nil {
				return err
			}
			if err := bindIdentity(ctx, tx, user.ID, verified); err != nil {
				return err
			}
			session, err = s.StartSession(ctx, tx, user, client.DeviceName)
			return err
		})
		return session, err
	})
}

func (s *Service) findProvider(name ProviderName) (IdentityProvider, error) {
	for _, provider := range s.identityProviders {
		if provider.Name == name && provider.ClientIDs != (ClientIDs{}) {
			return provider, nil
		}
	}
	return IdentityProvider{}, ErrProviderNotConfigured.WithMessagef("provider %s is not configured", name)
}

// verifyIdentity verifies idToken and consumes its nonce.
func (s *Service) verifyIdentity(ctx context.Context, name ProviderName, idToken string) (identity, error) {
	provider, err := s.findProvider(name)
	if err != nil {
		return identity{}, err
	}
	verified, err := provider.verifyIDToken(ctx, idToken, s.clock.Now)
	if err != nil {
		return identity{}, ErrInvalidIDToken.WithMessagef("idToken is invalid: %v", err)
	}
	err = s.consumeCode(ctx, s.db, purposeNonce, verified.nonce)
	if errors.Is(err, ErrInvalidCode) {
		return identity{}, ErrInvalidIDToken.WithMessagef("idToken has an unknown, used or expired nonce")
	}
	return verified, err
}

// lockIdentifiedUser returns the active user with verified's address, if their organization trusts its tenant.
func lockIdentifiedUser(ctx context.Context, tx *gorm.DB, verified identity) (organization.User, error) {
	user, err := organization.FindUserByEmail(ctx, tx, verified.email)
	if errors.Is(err, apperror.ErrNotFound) {
		return user, ErrUnknownIdentity
	}
	if err != nil {
		return user, err
	}
	if user, err = lockUser(ctx, tx, user.ID); err != nil {
		return user, err
	}
	tenant, err := organization.GetOrganization(ctx, tx, user.OrganizationID)
	if err != nil {
		return user, err
	}
	isTrustedTenant := tenant.MicrosoftTenantID != nil && *tenant.MicrosoftTenantID == verified.tenantID
	if !user.IsActive || (verified.provider == ProviderMicrosoft && !isTrustedTenant) {
		return user, ErrUnknownIdentity
	}
	return user, nil
}

// bindIdentity binds verified to userID on first use, and fails if either is already bound to another.
func bindIdentity(ctx context.Context, tx *gorm.DB, userID uuid.UUID, verified identity) error {
	binding := identityBinding{UserID: userID, Provider: verified.provider, Issuer: verified.issuer, Subject: verified.subject}
	if err := gorm.G[identityBinding](tx, clause.OnConflict{DoNothing: true}).Create(ctx, &binding); err != nil {
		return fmt.Errorf("insert identity binding: %w", err)
	}
	matchCount, err := gorm.G[identityBinding](tx).Where(binding).Count(ctx, "*")
	if err != nil {
		return fmt.Errorf("load identity binding: %w", err)
	}
	if matchCount == 0 {
		return ErrUnknownIdentity
	}
	return nil
}

// UnlinkIdentities removes the single sign-on bindings of userID, so that the next sign-in binds again.
func (s *Service) UnlinkIdentities(ctx context.Context, userID uuid.UUID) error {
	return s.revokeAccessAfter(ctx, userID, func(tx *gorm.DB) error {
		_, err := gorm.G[identityBinding](tx).Where("user_id = ?", userID).Delete(ctx)
		return err
	})
}
