package app

import (
	"fmt"
	"path/filepath"

	"ringwell/internal/files"
	"ringwell/internal/httpapi"
	"ringwell/internal/speech"
	"ringwell/internal/transcript"
)

// TranscriptOptions holds the outside systems of the transcript area that a caller may replace.
type TranscriptOptions struct {
	// SpeechEngine replaces the engine that the configuration selects.
	SpeechEngine speech.Engine
}

// TranscriptServices holds the services of the transcript area.
type TranscriptServices struct {
	Transcripts *transcript.Service
}

func (a *App) wireTranscript() error {
	blobs, err := files.NewBlobStore(filepath.Join(a.Config.DataDirectory, "recordings"), a.Config.DeriveKey("recordings"))
	if err != nil {
		return fmt.Errorf("open recording store: %w", err)
	}
	engine := a.Options.SpeechEngine
	if engine == nil {
		if engine, err = speech.NewEngine(a.Config.TranscriptConfig); err != nil {
			return err
		}
	}
	a.Transcripts = transcript.NewService(transcript.Options{
		DB: a.DB, Bus: a.Bus, Clock: a.Clock, Logger: a.Logger, Jobs: a.Jobs, Blobs: blobs, Engine: engine,
	})
	a.Handlers.TranscriptHandlers = httpapi.TranscriptHandlers{Transcripts: a.Transcripts}
	return nil
}
