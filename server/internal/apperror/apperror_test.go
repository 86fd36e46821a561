package apperror_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apperror"
)

var errNameTaken = apperror.New(apperror.KindConflict, "name_taken", "name is taken")

func TestIs_MatchesACopyByCode(t *testing.T) {
	require.ErrorIs(t, fmt.Errorf("create: %w", errNameTaken.WithMessagef("other text")), errNameTaken)
}

func TestIs_MatchesTheGenericErrorOfItsKindOnly(t *testing.T) {
	require.ErrorIs(t, errNameTaken, apperror.ErrConflict)
	require.NotErrorIs(t, errNameTaken, apperror.ErrNotFound)
	require.NotErrorIs(t, apperror.ErrConflict, errNameTaken)
}
