package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
)

// ListBlockEntries implements GET /blocks.
func (h *ContactHandlers) ListBlockEntries(ctx context.Context, _ apitypes.ListBlockEntriesRequestObject) (apitypes.ListBlockEntriesResponseObject, error) {
	entries, err := h.Blocks.ListEntries(ctx, getActor(ctx))
	return apitypes.ListBlockEntries200JSONResponse{Entries: entries}, err
}

// BlockNumber implements POST /blocks.
func (h *ContactHandlers) BlockNumber(ctx context.Context, request apitypes.BlockNumberRequestObject) (apitypes.BlockNumberResponseObject, error) {
	entry, err := h.Blocks.BlockNumber(ctx, getActor(ctx), request.Body.Number)
	return apitypes.BlockNumber201JSONResponse(entry), err
}

// BlockContact implements PUT /contacts/{contactId}/block.
func (h *ContactHandlers) BlockContact(ctx context.Context, request apitypes.BlockContactRequestObject) (apitypes.BlockContactResponseObject, error) {
	return apitypes.BlockContact204Response{}, h.Contacts.Block(ctx, getActor(ctx), request.ContactID)
}

// DeleteBlockEntry implements DELETE /blocks/{blockId}.
func (h *ContactHandlers) DeleteBlockEntry(ctx context.Context, request apitypes.DeleteBlockEntryRequestObject) (apitypes.DeleteBlockEntryResponseObject, error) {
	return apitypes.DeleteBlockEntry204Response{}, h.Blocks.DeleteEntry(ctx, getActor(ctx), request.BlockID)
}

// ListBlockedAttempts implements GET /blocked-attempts.
func (h *ContactHandlers) ListBlockedAttempts(ctx context.Context, request apitypes.ListBlockedAttemptsRequestObject) (apitypes.ListBlockedAttemptsResponseObject, error) {
	page, err := h.Blocks.ListAttempts(ctx, getActor(ctx), request.Params.Cursor)
	return apitypes.ListBlockedAttempts200JSONResponse(page), err
}
