// Package scriptedspeech is a speech engine that returns prepared text, for screenshots and browser tests.
package scriptedspeech

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/speech"
)

// The outcomes of a Script. Any other value gives a ready transcript.
const (
	OutcomeFailed  = "failed"
	OutcomePending = "pending"
)

// Script is what the speakers of one organization say in each of its calls.
type Script struct {
	Outcome string `json:"outcome"`
	Lines   []Line `json:"lines"`
}

// Line belongs to the colleague SpeakerUserID or, without one, to the outside party SpeakerNumber.
type Line struct {
	SpeakerUserID uuid.UUID `json:"speakerUserId"`
	SpeakerNumber string    `json:"speakerNumber"`
	StartMs       uint32    `json:"startMs"`
	Text          string    `json:"text"`
}

// Engine follows an organization's script, and otherwise uses its fallback.
type Engine struct {
	fallback speech.Engine

	mutex   sync.Mutex
	scripts map[uuid.UUID]Script
}

// New returns an Engine. With a nil fallback, an organization without a script gets a notice as its text.
func New(fallback speech.Engine) *Engine {
	return &Engine{fallback: fallback, scripts: make(map[uuid.UUID]Script)}
}

// SetScript replaces the script of organizationID.
func (e *Engine) SetScript(organizationID uuid.UUID, script Script) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	e.scripts[organizationID] = script
}

// Recognize implements speech.Engine.
func (e *Engine) Recognize(ctx context.Context, request speech.Request) ([]speech.Phrase, error) {
	e.mutex.Lock()
	script, hasScript := e.scripts[request.OrganizationID]
	e.mutex.Unlock()
	switch {
	case !hasScript && e.fallback != nil:
		return e.fallback.Recognize(ctx, request)
	case !hasScript:
		return []speech.Phrase{{Text: "This is scripted text. Install pocketsphinx to transcribe what was really said."}}, nil
	case script.Outcome == OutcomeFailed:
		return nil, fmt.Errorf("%w: the script's outcome is %s", speech.ErrPermanent, OutcomeFailed)
	case script.Outcome == OutcomePending:
		return nil, errors.New("the script's outcome is " + OutcomePending)
	}
	var phrases []speech.Phrase
	for _, line := range script.Lines {
		if line.SpeakerUserID == request.SpeakerUserID && (line.SpeakerUserID != uuid.Nil || line.SpeakerNumber == request.SpeakerNumber) {
			phrases = append(phrases, speech.Phrase{Start: time.Duration(line.StartMs) * time.Millisecond, Text: line.Text})
		}
	}
	return phrases, nil
}
