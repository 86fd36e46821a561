// Package textcarriertest runs the stand-in texting carrier in a test.
package textcarriertest

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
)

// Start returns a carrier that logs nothing and closes when the test ends.
func Start(t testing.TB) *textcarrier.Carrier {
	t.Helper()
	carrier, err := textcarrier.Start(slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(carrier.Close)
	return carrier
}
