package auth

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"ringwell/internal/apperror"
	"ringwell/internal/organization"
)

// Limits per attemptWindow. Sign-ins with valid credentials are not counted.
const (
	attemptWindow = 15 * time.Minute
	// maxAttemptsPerAddress leaves five to each of 200 people behind one address.
	maxAttemptsPerAddress = 1000
	// maxAttemptsPerAccountAndAddress stops one address before it can lock the account for its owner.
	maxAttemptsPerAccountAndAddress = 10
	maxAttemptsPerAccount           = 50
	maxResetsPerAccount             = 5
)

// ipv6PrefixLength is the size of the network that one subscriber controls.
const ipv6PrefixLength = 64

// Client describes the origin of a sign-in request.
type Client struct {
	// Address is the IP address.
	Address    string
	DeviceName string
}

type attemptCounter struct {
	KeyHash      []byte `gorm:"primaryKey"`
	EmailHash    []byte
	AttemptCount int
	ExpiresAt    time.Time
}

type attemptLimit struct {
	key string
	// email is empty for a limit that covers all accounts.
	email    string
	maxCount int
}

func (l attemptLimit) getKeyHash() []byte {
	return hashText(l.key + " " + l.email)
}

func buildAddressLimit(operation string, client Client) attemptLimit {
	return attemptLimit{key: operation + " " + getNetwork(client.Address), maxCount: maxAttemptsPerAddress}
}

// buildSignInLimits orders the limits so that an address that is refused adds nothing to the account's counter.
func buildSignInLimits(operation, email string, client Client) []attemptLimit {
	email = organization.NormalizeEmail(email)
	return []attemptLimit{
		buildAddressLimit(operation, client),
		{key: operation + " pair " + getNetwork(client.Address), email: email, maxCount: maxAttemptsPerAccountAndAddress},
		{key: operation + " account", email: email, maxCount: maxAttemptsPerAccount},
	}
}

func getNetwork(address string) string {
	parsed, err := netip.ParseAddr(address)
	if err != nil {
		return address
	}
	if parsed = parsed.Unmap(); parsed.Is4() {
		return parsed.String()
	}
	return netip.PrefixFrom(parsed, ipv6PrefixLength).Masked().String()
}

// limitFailures runs signIn unless a limit is exhausted. The attempt is counted first, so that parallel
// requests cannot exceed the limit, and refunded if its credentials are valid.
func (s *Service) limitFailures(ctx context.Context, limits []attemptLimit, signIn func() (Session, error)) (Session, error) {
	if err := s.countAttempt(ctx, limits...); err != nil {
		return Session{}, err
	}
	session, err := signIn()
	if err != nil && !errors.Is(err, apperror.ErrPaymentRequired) {
		return Session{}, err
	}
	return session, errors.Join(err, s.refundAttempt(ctx, limits))
}

func (s *Service) refundAttempt(ctx context.Context, limits []attemptLimit) error {
	for _, limit := range limits {
		_, err := gorm.G[attemptCounter](s.db).
			Where("key_hash = ? AND attempt_count > 0", limit.getKeyHash()).
			Update(ctx, "attempt_count", gorm.Expr("attempt_count - 1"))
		if err != nil {
			return fmt.Errorf("refund attempt: %w", err)
		}
	}
	return nil
}

// countAttempt increments each limit's counter, and stops with apperror.ErrRateLimited at the first that is exhausted.
// It then refunds the earlier limits, so that retries on one account do not exhaust its address.
func (s *Service) countAttempt(ctx context.Context, limits ...attemptLimit) error {
	now := s.clock.Now()
	for index, limit := range limits {
		counter, err := gorm.G[attemptCounter](s.db).Raw(`
			INSERT INTO attempt_counters AS counter (attempt_count, key_hash, email_hash, expires_at) VALUES (1, ?, ?, ?)
			ON CONFLICT (key_hash) DO UPDATE SET
				attempt_count = CASE WHEN counter.expires_at > ? THEN counter.attempt_count + 1 ELSE 1 END,
				expires_at = CASE WHEN counter.expires_at > ? THEN counter.expires_at ELSE excluded.expires_at END
			RETURNING *`, limit.getKeyHash(), hashText(limit.email), now.Add(attemptWindow), now, now).Take(ctx)
		if err != nil {
			return fmt.Errorf("count attempt: %w", err)
		}
		if counter.AttemptCount > limit.maxCount {
			if err := s.refundAttempt(ctx, limits[:index]); err != nil {
				return err
			}
			return apperror.ErrRateLimited.
				WithMessagef("attempts exceed the limit of %d per %.0f minutes", limit.maxCount, attemptWindow.Minutes()).
				WithRetryAfter(counter.ExpiresAt.Sub(now))
		}
	}
	return nil
}

// clearAccountAttempts lifts the limits on email, whose owner has just proved control of the mailbox.
func clearAccountAttempts(ctx context.Context, db *gorm.DB, email string) error {
	_, err := gorm.G[attemptCounter](db).Where("email_hash = ?", hashText(email)).Delete(ctx)
	return err
}
