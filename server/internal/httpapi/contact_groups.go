package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
)

// ListContactGroups implements GET /contact-groups.
func (h *ContactHandlers) ListContactGroups(ctx context.Context, _ apitypes.ListContactGroupsRequestObject) (apitypes.ListContactGroupsResponseObject, error) {
	groups, err := h.Contacts.ListGroups(ctx, getActor(ctx))
	return apitypes.ListContactGroups200JSONResponse{Groups: groups}, err
}

// CreateContactGroup implements POST /contact-groups.
func (h *ContactHandlers) CreateContactGroup(ctx context.Context, request apitypes.CreateContactGroupRequestObject) (apitypes.CreateContactGroupResponseObject, error) {
	group, err := h.Contacts.CreateGroup(ctx, getActor(ctx), *request.Body)
	return apitypes.CreateContactGroup201JSONResponse(group), err
}

// UpdateContactGroup implements PATCH /contact-groups/{groupId}.
func (h *ContactHandlers) UpdateContactGroup(ctx context.Context, request apitypes.UpdateContactGroupRequestObject) (apitypes.UpdateContactGroupResponseObject, error) {
	group, err := h.Contacts.UpdateGroup(ctx, getActor(ctx), request.GroupID, *request.Body)
	return apitypes.UpdateContactGroup200JSONResponse(group), err
}

// DeleteContactGroup implements DELETE /contact-groups/{groupId}.
func (h *ContactHandlers) DeleteContactGroup(ctx context.Context, request apitypes.DeleteContactGroupRequestObject) (apitypes.DeleteContactGroupResponseObject, error) {
	return apitypes.DeleteContactGroup204Response{}, h.Contacts.DeleteGroup(ctx, getActor(ctx), request.GroupID)
}
