package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
)

func (h *CallHandlers) ListCalls(
	ctx context.Context, request apitypes.ListCallsRequestObject,
) (apitypes.ListCallsResponseObject, error) {
	page, err := h.CallHistory.List(ctx, getActor(ctx).UserID, request.Params)
	return apitypes.ListCalls200JSONResponse(page), err
}

func (h *CallHandlers) GetCall(
	ctx context.Context, request apitypes.GetCallRequestObject,
) (apitypes.GetCallResponseObject, error) {
	record, err := h.CallHistory.Get(ctx, getActor(ctx).UserID, request.CallID)
	return apitypes.GetCall200JSONResponse(record), err
}

func (h *CallHandlers) MarkMissedCallsSeen(
	ctx context.Context, _ apitypes.MarkMissedCallsSeenRequestObject,
) (apitypes.MarkMissedCallsSeenResponseObject, error) {
	return apitypes.MarkMissedCallsSeen204Response{}, h.CallHistory.MarkMissedCallsSeen(ctx, getActor(ctx).UserID)
}
