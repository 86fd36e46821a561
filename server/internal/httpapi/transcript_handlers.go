package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
	"ringwell/internal/transcript"
)

// TranscriptHandlers implements the operations of the transcript area.
type TranscriptHandlers struct {
	Transcripts *transcript.Service
}

func (h *TranscriptHandlers) GetTranscript(ctx context.Context, request apitypes.GetTranscriptRequestObject) (apitypes.GetTranscriptResponseObject, error) {
	found, err := h.Transcripts.GetTranscript(ctx, getActor(ctx), request.CallID)
	return apitypes.GetTranscript200JSONResponse(found), err
}
