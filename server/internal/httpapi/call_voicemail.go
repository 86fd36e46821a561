package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
)

func (h *CallHandlers) GetVoicemailAudio(
	ctx context.Context, request apitypes.GetVoicemailAudioRequestObject,
) (apitypes.GetVoicemailAudioResponseObject, error) {
	blob, err := h.Voicemail.OpenAudio(ctx, getActor(ctx).UserID, request.CallID)
	if err != nil {
		return nil, err
	}
	return apitypes.GetVoicemailAudio200AudioWavResponse{Body: blob, ContentLength: blob.Size()}, nil
}

func (h *CallHandlers) UpdateVoicemail(
	ctx context.Context, request apitypes.UpdateVoicemailRequestObject,
) (apitypes.UpdateVoicemailResponseObject, error) {
	return apitypes.UpdateVoicemail204Response{}, h.Voicemail.SetHeard(ctx, getActor(ctx).UserID, request.CallID, request.Body.IsHeard)
}

func (h *CallHandlers) DeleteVoicemail(
	ctx context.Context, request apitypes.DeleteVoicemailRequestObject,
) (apitypes.DeleteVoicemailResponseObject, error) {
	return apitypes.DeleteVoicemail204Response{}, h.Voicemail.Delete(ctx, getActor(ctx).UserID, request.CallID)
}

func (h *CallHandlers) GetGreetingAudio(
	ctx context.Context, _ apitypes.GetGreetingAudioRequestObject,
) (apitypes.GetGreetingAudioResponseObject, error) {
	blob, err := h.Voicemail.OpenGreeting(ctx, getActor(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return apitypes.GetGreetingAudio200AudioWavResponse{Body: blob, ContentLength: blob.Size()}, nil
}

func (h *CallHandlers) RecordGreeting(
	ctx context.Context, request apitypes.RecordGreetingRequestObject,
) (apitypes.RecordGreetingResponseObject, error) {
	snapshot, err := h.Calls.RecordGreeting(ctx, getCallRef(ctx, request.Body.ID))
	return apitypes.RecordGreeting201JSONResponse(snapshot), err
}

func (h *CallHandlers) DeleteGreeting(
	ctx context.Context, _ apitypes.DeleteGreetingRequestObject,
) (apitypes.DeleteGreetingResponseObject, error) {
	return apitypes.DeleteGreeting204Response{}, h.Voicemail.DeleteGreeting(ctx, getActor(ctx).UserID)
}
