package httpapi

// TranscriptHandlers implements the operations of the transcript area.
type TranscriptHandlers struct{}
