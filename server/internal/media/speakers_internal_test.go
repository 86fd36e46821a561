package media

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPromoteSpeakers_KeepsAnActiveSpeakerAgainstOneOfSimilarLoudness(t *testing.T) {
	now := time.Now()
	members := createSpeakers(now, 30, 30, 30, 28)

	assert.False(t, promoteSpeakers(members, now))
}

func TestPromoteSpeakers_ReplacesTheQuietestSpeakerWithAMuchLouderOne(t *testing.T) {
	now := time.Now()
	members := createSpeakers(now, 30, 40, 30, 20)
	loudest := members[3]

	require.True(t, promoteSpeakers(members, now))

	assert.Same(t, loudest, members[1])
}

func createSpeakers(now time.Time, levels ...uint8) (members []*member) {
	for _, level := range levels {
		speaker := &member{}
		speaker.activity.observeLevel(level, now)
		members = append(members, speaker)
	}
	return members
}
