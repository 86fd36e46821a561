package auth

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apperror"
)

func TestHashPassword_DoesNotRunWithoutAFreeSlot(t *testing.T) {
	hasher := newPasswordHasher(1)
	require.NoError(t, hasher.acquireSlot(t.Context()))
	ctx, cancel := context.WithTimeout(t.Context(), hashQueueTimeout/1000)
	defer cancel()

	_, err := hasher.hashPassword(ctx, "password")

	require.ErrorIs(t, err, apperror.ErrUnavailable)
}
