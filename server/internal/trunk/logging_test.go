package trunk

import (
	"bytes"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRedactingHandler_DropsTheTextOfAnUnparsableMessage(t *testing.T) {
	var output bytes.Buffer
	logger := slog.New(redactingHandler{slog.NewTextHandler(&output, nil)}).With("caller", "Transport")

	logger.Error("failed to parse", "error", "bad line "+testKey, "data", testKey)

	assert.Contains(t, output.String(), "failed to parse")
	assert.NotContains(t, output.String(), testKey)
}
