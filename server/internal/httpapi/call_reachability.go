package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
)

func (h *CallHandlers) ListPresence(
	ctx context.Context, _ apitypes.ListPresenceRequestObject,
) (apitypes.ListPresenceResponseObject, error) {
	list, err := h.Presence.List(ctx, getActor(ctx).OrganizationID)
	return apitypes.ListPresence200JSONResponse(list), err
}

func (h *CallHandlers) GetReachability(
	ctx context.Context, _ apitypes.GetReachabilityRequestObject,
) (apitypes.GetReachabilityResponseObject, error) {
	settings, err := h.Reachability.Get(ctx, getActor(ctx).UserID)
	return apitypes.GetReachability200JSONResponse(settings), err
}

func (h *CallHandlers) UpdateReachability(
	ctx context.Context, request apitypes.UpdateReachabilityRequestObject,
) (apitypes.UpdateReachabilityResponseObject, error) {
	settings, err := h.Reachability.Update(ctx, getActor(ctx).UserID, *request.Body)
	return apitypes.UpdateReachability200JSONResponse(settings), err
}

func (h *CallHandlers) VerifyMobile(
	ctx context.Context, request apitypes.VerifyMobileRequestObject,
) (apitypes.VerifyMobileResponseObject, error) {
	verification, err := h.Reachability.VerifyMobile(ctx, getActor(ctx), request.Body.Number)
	return apitypes.VerifyMobile202JSONResponse(verification), err
}

func (h *CallHandlers) DeleteMobile(
	ctx context.Context, _ apitypes.DeleteMobileRequestObject,
) (apitypes.DeleteMobileResponseObject, error) {
	settings, err := h.Reachability.DeleteMobile(ctx, getActor(ctx).UserID)
	return apitypes.DeleteMobile200JSONResponse(settings), err
}
