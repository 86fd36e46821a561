// Package speech turns one speaker's audio into timed text.
package speech

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/audio"
	"ringwell/internal/config"
)

const (
	// A window of silenceWindow counts as silent below minSpeechRMS, about -50 dBFS.
	silenceWindow = 100 * time.Millisecond
	minSpeechRMS  = 100
)

// ErrPermanent marks a failure that another attempt would repeat.
var ErrPermanent = errors.New("speech recognition cannot succeed")

// Engine is a speech recognizer.
type Engine interface {
	// Recognize returns the phrases of request.Clip in order.
	Recognize(ctx context.Context, request Request) ([]Phrase, error)
}

// Request is the audio of one speaker.
type Request struct {
	OrganizationID uuid.UUID
	// SpeakerUserID is uuid.Nil for an outside party.
	SpeakerUserID uuid.UUID
	SpeakerNumber string
	Clip          audio.Clip
}

// Phrase is text that was spoken without a pause.
type Phrase struct {
	// Start is the offset within the clip.
	Start time.Duration
	Text  string
}

// NewEngine returns the engine that settings select. Without one, every recognition fails with ErrPermanent.
func NewEngine(settings config.TranscriptConfig) (Engine, error) {
	switch settings.SpeechEngine {
	case config.SpeechEnginePocketsphinx:
		return NewPocketsphinx()
	case config.SpeechEngineVosk:
		return NewVosk(settings.VoskURL, settings.VoskCAFile)
	default:
		return missingEngine{}, nil
	}
}

type missingEngine struct{}

// Recognize implements Engine.
func (missingEngine) Recognize(context.Context, Request) ([]Phrase, error) {
	return nil, fmt.Errorf("%w: SPEECH_ENGINE is not set", ErrPermanent)
}

// wordEngine adapts a recognizer of timed words. It spares the recognizer the silent listeners of a conference.
type wordEngine func(ctx context.Context, clip audio.Clip) ([]word, error)

// Recognize implements Engine.
func (recognizeWords wordEngine) Recognize(ctx context.Context, request Request) ([]Phrase, error) {
	if len(collectSpeech(request.Clip, silenceWindow)) == 0 {
		return nil, nil
	}
	words, err := recognizeWords(ctx, request.Clip)
	return groupWords(words), err
}

// collectSpeech returns the first windows of clip that are not silent, up to maxDuration of them.
func collectSpeech(clip audio.Clip, maxDuration time.Duration) (speech audio.Clip) {
	for window := range slices.Chunk(clip, audio.CountSamples(silenceWindow)) {
		if speech.Duration() >= maxDuration {
			break
		}
		if audio.MeasureRMS(window) >= minSpeechRMS {
			speech = append(speech, window...)
		}
	}
	return speech
}
