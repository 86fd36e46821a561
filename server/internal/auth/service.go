package auth

import (
	"context"
	"fmt"
	"runtime"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"

	"ringwell/internal/clock"
	"ringwell/internal/events"
	"ringwell/internal/mail"
)

// Options holds the dependencies of a Service.
type Options struct {
	DB        *gorm.DB
	Bus       *events.Bus
	Clock     clock.Clock
	MailQueue *mail.Queue
	// TokenKey signs the session tokens.
	TokenKey []byte
	// SignOutKey signs the sign-out tokens.
	SignOutKey []byte
	// PublicURL is the server's address in password links, without a trailing slash.
	PublicURL string
	// IdentityProviders lists the configured single sign-on providers.
	IdentityProviders []IdentityProvider
}

// Service signs users in, and issues, verifies and revokes their sessions.
type Service struct {
	db                *gorm.DB
	bus               *events.Bus
	clock             clock.Clock
	mailQueue         *mail.Queue
	hasher            *passwordHasher
	tokenKey          []byte
	signOutKey        []byte
	publicURL         string
	identityProviders []IdentityProvider
	// knownFailures maps each session that this node knows to have ended to its error, for a database outage.
	knownFailures *lru.Cache[uuid.UUID, error]
}

// NewService returns a Service.
func NewService(options Options) (*Service, error) {
	knownFailures, err := lru.New[uuid.UUID, error](failureCacheSize)
	if err != nil {
		return nil, fmt.Errorf("create session failure cache: %w", err)
	}
	service := &Service{
		db:                options.DB,
		bus:               options.Bus,
		clock:             options.Clock,
		mailQueue:         options.MailQueue,
		hasher:            newPasswordHasher(max(1, runtime.GOMAXPROCS(0)/2)),
		tokenKey:          options.TokenKey,
		signOutKey:        options.SignOutKey,
		publicURL:         options.PublicURL,
		identityProviders: options.IdentityProviders,
		knownFailures:     knownFailures,
	}
	events.SessionsEnded.Subscribe(options.Bus, service.cacheSessionEnd)
	return service, nil
}

// DeleteExpired deletes the expired codes, sessions and attempt counters.
func (s *Service) DeleteExpired(ctx context.Context) error {
	for _, table := range []string{"one_time_codes", "sessions", "attempt_counters"} {
		if err := s.db.WithContext(ctx).Exec("DELETE FROM "+table+" WHERE expires_at <= ?", s.clock.Now()).Error; err != nil {
			return fmt.Errorf("delete expired %s: %w", table, err)
		}
	}
	return nil
}
