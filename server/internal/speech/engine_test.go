package speech

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/config"
)

func TestNewEngine_FailsPermanentlyWithoutAnEngine(t *testing.T) {
	engine, err := NewEngine(config.TranscriptConfig{})
	require.NoError(t, err)

	_, err = engine.Recognize(t.Context(), Request{})

	require.ErrorIs(t, err, ErrPermanent)
}
