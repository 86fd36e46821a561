package media

import "time"

const (
	rankingInterval = 40 * time.Millisecond
	// speechLevel is the quietest RFC 6464 level, in -dBov, that counts as speech.
	speechLevel = 48
	// speakerHysteresis is how long a speaker stays active after a pause, and keeps a slot after gaining it.
	speakerHysteresis = time.Second
	// promotionMarginDB is how much louder a speaker must be to take the slot of another active speaker.
	promotionMarginDB = 6
	// loudnessSmoothing is the weight of one frame in the moving average.
	loudnessSmoothing = 0.1
)

// voiceActivity summarizes the recent audio levels of one member.
type voiceActivity struct {
	// loudnessDB is the moving average of speech frames, in dB above silentLevel.
	loudnessDB float64
	spokeAt    time.Time
	promotedAt time.Time
	isSpeaking bool
}

func (a *voiceActivity) observeLevel(level uint8, now time.Time) {
	if level > speechLevel {
		return
	}
	loudnessDB := float64(silentLevel - level)
	if !a.isActive(now) {
		a.loudnessDB = loudnessDB
	}
	a.loudnessDB += loudnessSmoothing * (loudnessDB - a.loudnessDB)
	a.spokeAt = now
}

func (a *voiceActivity) isActive(now time.Time) bool {
	return now.Sub(a.spokeAt) < speakerHysteresis
}

// isWeakerThan orders inactive members before active ones, then by the age of their speech or by loudness.
func (a *voiceActivity) isWeakerThan(other *voiceActivity, now time.Time) bool {
	if a.isActive(now) && other.isActive(now) {
		return a.loudnessDB < other.loudnessDB
	}
	return a.spokeAt.Before(other.spokeAt)
}

func (a *voiceActivity) yieldsTo(candidate *voiceActivity, now time.Time) bool {
	if !a.isActive(now) {
		return true
	}
	return now.Sub(a.promotedAt) >= speakerHysteresis && candidate.loudnessDB >= a.loudnessDB+promotionMarginDB
}

// promoteSpeakers swaps active speakers into the first AudioSlotCount members, whom everyone hears.
func promoteSpeakers(members []*member, now time.Time) (isChanged bool) {
	for index := AudioSlotCount; index < len(members); index++ {
		candidate := members[index]
		if candidate.isMuted || !candidate.activity.isActive(now) {
			continue
		}
		weakestIndex := findWeakestIndex(members[:AudioSlotCount], now)
		if members[weakestIndex].activity.yieldsTo(&candidate.activity, now) {
			candidate.activity.promotedAt = now
			members[index], members[weakestIndex] = members[weakestIndex], candidate
			isChanged = true
		}
	}
	return isChanged
}

func findWeakestIndex(members []*member, now time.Time) int {
	weakestIndex := 0
	for index, member := range members {
		if member.activity.isWeakerThan(&members[weakestIndex].activity, now) {
			weakestIndex = index
		}
	}
	return weakestIndex
}
