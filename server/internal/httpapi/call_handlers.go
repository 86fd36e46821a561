package httpapi

import (
	"context"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/call"
	"ringwell/internal/call/pbx"
	"ringwell/internal/presence"
	"ringwell/internal/reachability"
	"ringwell/internal/voicemail"
)

// CallHandlers implements the operations of the call area.
type CallHandlers struct {
	Calls        *call.Service
	CallHistory  *call.History
	Presence     *presence.Service
	Reachability *reachability.Service
	Voicemail    *voicemail.Service
}

func getCallRef(ctx context.Context, callID uuid.UUID) pbx.CallRef {
	return pbx.CallRef{Actor: getActor(ctx), CallID: callID}
}

func (h *CallHandlers) StartCall(
	ctx context.Context, request apitypes.StartCallRequestObject,
) (apitypes.StartCallResponseObject, error) {
	snapshot, err := h.Calls.Start(ctx, getActor(ctx), *request.Body)
	return apitypes.StartCall201JSONResponse(snapshot), err
}

func (h *CallHandlers) AnswerCall(
	ctx context.Context, request apitypes.AnswerCallRequestObject,
) (apitypes.AnswerCallResponseObject, error) {
	snapshot, err := h.Calls.Answer(ctx, getCallRef(ctx, request.CallID), *request.Body)
	return apitypes.AnswerCall200JSONResponse(snapshot), err
}

func (h *CallHandlers) EndCall(
	ctx context.Context, request apitypes.EndCallRequestObject,
) (apitypes.EndCallResponseObject, error) {
	return apitypes.EndCall204Response{}, h.Calls.End(ctx, getCallRef(ctx, request.CallID))
}

func (h *CallHandlers) UpdateCallControls(
	ctx context.Context, request apitypes.UpdateCallControlsRequestObject,
) (apitypes.UpdateCallControlsResponseObject, error) {
	snapshot, err := h.Calls.UpdateControls(ctx, getCallRef(ctx, request.CallID), *request.Body)
	return apitypes.UpdateCallControls200JSONResponse(snapshot), err
}

func (h *CallHandlers) SendCallDigits(
	ctx context.Context, request apitypes.SendCallDigitsRequestObject,
) (apitypes.SendCallDigitsResponseObject, error) {
	return apitypes.SendCallDigits204Response{}, h.Calls.SendDigits(ctx, getCallRef(ctx, request.CallID), request.Body.Digits)
}

func (h *CallHandlers) TransferCall(
	ctx context.Context, request apitypes.TransferCallRequestObject,
) (apitypes.TransferCallResponseObject, error) {
	return apitypes.TransferCall204Response{}, h.Calls.Transfer(ctx, getCallRef(ctx, request.CallID), *request.Body)
}

func (h *CallHandlers) ParkCall(
	ctx context.Context, request apitypes.ParkCallRequestObject,
) (apitypes.ParkCallResponseObject, error) {
	slot, err := h.Calls.Park(ctx, getCallRef(ctx, request.CallID))
	return apitypes.ParkCall200JSONResponse(slot), err
}

func (h *CallHandlers) RetrieveParkedCall(
	ctx context.Context, request apitypes.RetrieveParkedCallRequestObject,
) (apitypes.RetrieveParkedCallResponseObject, error) {
	snapshot, err := h.Calls.Retrieve(ctx, getCallRef(ctx, request.Body.ID), request.CallID)
	return apitypes.RetrieveParkedCall201JSONResponse(snapshot), err
}

func (h *CallHandlers) InviteCallParticipants(
	ctx context.Context, request apitypes.InviteCallParticipantsRequestObject,
) (apitypes.InviteCallParticipantsResponseObject, error) {
	snapshot, err := h.Calls.Invite(ctx, getCallRef(ctx, request.CallID), request.Body.Targets)
	return apitypes.InviteCallParticipants200JSONResponse(snapshot), err
}

func (h *CallHandlers) RemoveCallParticipant(
	ctx context.Context, request apitypes.RemoveCallParticipantRequestObject,
) (apitypes.RemoveCallParticipantResponseObject, error) {
	return apitypes.RemoveCallParticipant204Response{}, h.Calls.RemoveParticipant(ctx, getCallRef(ctx, request.CallID), request.ParticipantID)
}

func (h *CallHandlers) MergeCalls(
	ctx context.Context, request apitypes.MergeCallsRequestObject,
) (apitypes.MergeCallsResponseObject, error) {
	snapshot, err := h.Calls.Merge(ctx, getCallRef(ctx, request.CallID), request.Body.OtherCallID)
	return apitypes.MergeCalls200JSONResponse(snapshot), err
}

func (h *CallHandlers) EndConference(
	ctx context.Context, request apitypes.EndConferenceRequestObject,
) (apitypes.EndConferenceResponseObject, error) {
	return apitypes.EndConference204Response{}, h.Calls.EndConference(ctx, getCallRef(ctx, request.CallID))
}

func (h *CallHandlers) GetCallerContext(
	ctx context.Context, request apitypes.GetCallerContextRequestObject,
) (apitypes.GetCallerContextResponseObject, error) {
	callerContext, err := h.Calls.GetCallerContext(ctx, getCallRef(ctx, request.CallID))
	return apitypes.GetCallerContext200JSONResponse(callerContext), err
}
