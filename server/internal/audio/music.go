package audio

import (
	"math"
	"time"
)

const (
	noteInterval  = 375 * time.Millisecond
	noteDuration  = 1500 * time.Millisecond
	noteAttack    = 12 * time.Millisecond
	noteAmplitude = 3200
)

// holdMusicBars lists the arpeggio of each bar as MIDI note numbers, from G3 (196 Hz) to F5 (698 Hz).
var holdMusicBars = [][]int{
	{60, 67, 72, 76, 74, 72, 67, 64},
	{57, 64, 69, 72, 71, 69, 64, 60},
	{65, 69, 72, 77, 76, 72, 69, 65},
	{55, 62, 67, 71, 74, 71, 67, 62},
	{60, 64, 67, 72, 76, 74, 72, 67},
	{64, 67, 71, 76, 74, 71, 67, 64},
	{62, 65, 69, 74, 72, 69, 65, 62},
	{55, 62, 65, 67, 71, 74, 71, 67},
}

// GenerateHoldMusic returns a 24 s piece that loops without a gap.
func GenerateHoldMusic() Clip {
	var notes []int
	for _, bar := range holdMusicBars {
		notes = append(notes, bar...)
	}
	intervalSamples := CountSamples(noteInterval)
	music := make(Clip, len(notes)*intervalSamples)
	for noteIndex, midiNote := range notes {
		note := generateNote(midiNote)
		remainder := music[noteIndex*intervalSamples:]
		fittingCount := min(len(note), len(remainder))
		MixInto(remainder, note[:fittingCount])
		MixInto(music, note[fittingCount:]) // The last notes decay into the next repetition.
	}
	return music
}

func generateNote(midiNote int) Clip {
	const concertPitchHz, concertPitchNote, semitonesPerOctave = 440, 69, 12
	frequencyHz := concertPitchHz * math.Exp2(float64(midiNote-concertPitchNote)/semitonesPerOctave)
	note := GenerateSilence(noteDuration)
	for index := range note {
		attack := min(1, float64(index)/float64(CountSamples(noteAttack)))
		remaining := 1 - float64(index)/float64(len(note))
		decay := remaining * remaining * remaining
		note[index] = clampSample(noteAmplitude * attack * decay * sampleSine(frequencyHz, index))
	}
	return note
}
