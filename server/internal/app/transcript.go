package app

// TranscriptOptions holds the outside systems of the transcript area that a caller may replace.
type TranscriptOptions struct{}

// TranscriptServices holds the services of the transcript area.
type TranscriptServices struct{}

func (a *App) wireTranscript() error {
	return nil
}
