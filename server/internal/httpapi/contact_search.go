package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
)

// Search implements GET /search.
func (h *ContactHandlers) Search(ctx context.Context, request apitypes.SearchRequestObject) (apitypes.SearchResponseObject, error) {
	results, err := h.Searches.Search(ctx, getActor(ctx), request.Params)
	return apitypes.Search200JSONResponse(results), err
}

// ListPartyHistory implements GET /history.
func (h *ContactHandlers) ListPartyHistory(ctx context.Context, request apitypes.ListPartyHistoryRequestObject) (apitypes.ListPartyHistoryResponseObject, error) {
	page, err := h.Searches.ListHistory(ctx, getActor(ctx), request.Params)
	return apitypes.ListPartyHistory200JSONResponse(page), err
}
