package mediatest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Timeout and PollInterval suit conditions on live media, also on a busy machine.
const (
	Timeout      = 20 * time.Second
	PollInterval = 50 * time.Millisecond
)

// FrequencyDetector is anything that hears audio.
type FrequencyDetector interface {
	DetectFrequencies() []int
}

// WaitForFrequencies waits until detector hears exactly expectedHz. With none, it waits for silence.
func WaitForFrequencies(t testing.TB, detector FrequencyDetector, expectedHz ...int) {
	t.Helper()
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.ElementsMatch(collect, expectedHz, detector.DetectFrequencies())
	}, Timeout, PollInterval)
}
