package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/alexedwards/argon2id"
	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"

	"ringwell/internal/apperror"
)

// hashQueueTimeout bounds the wait for a free hashing slot.
const hashQueueTimeout = 15 * time.Second

// passwordHasher runs argon2id in a fixed number of slots, so that a burst of sign-ins can
// exhaust neither the memory nor the CPU that calls need.
type passwordHasher struct {
	slots      *semaphore.Weighted
	parameters *argon2id.Params
}

func newPasswordHasher(slotCount int) *passwordHasher {
	return &passwordHasher{
		slots:      semaphore.NewWeighted(int64(slotCount)),
		parameters: &argon2id.Params{Memory: 19 * 1024, Iterations: 2, Parallelism: 1, SaltLength: 16, KeyLength: 32},
	}
}

func (h *passwordHasher) hashPassword(ctx context.Context, password string) (string, error) {
	if err := h.acquireSlot(ctx); err != nil {
		return "", err
	}
	defer h.slots.Release(1)
	return argon2id.CreateHash(normalizePassword(password), h.parameters)
}

// verifyPassword reports whether password matches hash. A nil hash costs the same time and matches
// nothing, so that timing does not reveal which accounts exist.
func (h *passwordHasher) verifyPassword(ctx context.Context, password string, hash *string) (bool, error) {
	if hash == nil {
		_, err := h.hashPassword(ctx, password)
		return false, err
	}
	if err := h.acquireSlot(ctx); err != nil {
		return false, err
	}
	defer h.slots.Release(1)
	isMatch, err := argon2id.ComparePasswordAndHash(normalizePassword(password), *hash)
	if err != nil {
		return false, fmt.Errorf("compare password hash: %w", err)
	}
	return isMatch, nil
}

func (h *passwordHasher) acquireSlot(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, hashQueueTimeout)
	defer cancel()
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return apperror.ErrUnavailable.WithMessagef("no password hashing slot became free within %s", hashQueueTimeout)
	}
	return nil
}

// normalizePassword makes a password independent of how a keyboard encodes its accents.
func normalizePassword(password string) string {
	return norm.NFKC.String(password)
}
