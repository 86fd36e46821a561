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

func TestIs_MatchesTheGenericErrorOfItsKind(t *testing.T) {
	require.ErrorIs(t, errNameTaken, apperror.ErrConflict)
}

func TestIs_DoesNotMatchAnotherKind(t *testing.T) {
	require.NotErrorIs(t, errNameTaken, apperror.ErrNotFound)
}

func TestIs_DoesNotMatchAGenericErrorToASpecificOne(t *testing.T) {
	require.NotErrorIs(t, apperror.ErrConflict, errNameTaken)
}
