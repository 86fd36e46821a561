package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/blocklist"
	"ringwell/internal/contacts"
	"ringwell/internal/search"
)

// ContactHandlers implements the operations of the contact area.
type ContactHandlers struct {
	Blocks   *blocklist.Service
	Contacts *contacts.Service
	Searches *search.Service
}

// ListContactChanges implements GET /contacts.
func (h *ContactHandlers) ListContactChanges(ctx context.Context, request apitypes.ListContactChangesRequestObject) (apitypes.ListContactChangesResponseObject, error) {
	changes, err := h.Contacts.ListChanges(ctx, getActor(ctx), request.Params.AfterRevision)
	return apitypes.ListContactChanges200JSONResponse(changes), err
}

// CreateContact implements POST /contacts.
func (h *ContactHandlers) CreateContact(ctx context.Context, request apitypes.CreateContactRequestObject) (apitypes.CreateContactResponseObject, error) {
	contact, err := h.Contacts.Create(ctx, getActor(ctx), *request.Body)
	return apitypes.CreateContact201JSONResponse(contact), err
}

// UpdateContact implements PATCH /contacts/{contactId}.
func (h *ContactHandlers) UpdateContact(ctx context.Context, request apitypes.UpdateContactRequestObject) (apitypes.UpdateContactResponseObject, error) {
	contact, err := h.Contacts.Update(ctx, getActor(ctx), request.ContactID, *request.Body)
	return apitypes.UpdateContact200JSONResponse(contact), err
}

// DeleteContact implements DELETE /contacts/{contactId}.
func (h *ContactHandlers) DeleteContact(ctx context.Context, request apitypes.DeleteContactRequestObject) (apitypes.DeleteContactResponseObject, error) {
	return apitypes.DeleteContact204Response{}, h.Contacts.Delete(ctx, getActor(ctx), request.ContactID)
}

// SetContactShares implements PUT /contacts/{contactId}/shares.
func (h *ContactHandlers) SetContactShares(ctx context.Context, request apitypes.SetContactSharesRequestObject) (apitypes.SetContactSharesResponseObject, error) {
	contact, err := h.Contacts.SetShares(ctx, getActor(ctx), request.ContactID, request.Body.UserIds)
	return apitypes.SetContactShares200JSONResponse(contact), err
}

// PublishContact implements PUT /contacts/{contactId}/publication.
func (h *ContactHandlers) PublishContact(ctx context.Context, request apitypes.PublishContactRequestObject) (apitypes.PublishContactResponseObject, error) {
	contact, err := h.Contacts.Publish(ctx, getActor(ctx), request.ContactID)
	return apitypes.PublishContact200JSONResponse(contact), err
}

// ExportContact implements GET /contacts/{contactId}/vcard.
func (h *ContactHandlers) ExportContact(ctx context.Context, request apitypes.ExportContactRequestObject) (apitypes.ExportContactResponseObject, error) {
	content, err := h.Contacts.Export(ctx, getActor(ctx), request.ContactID)
	return apitypes.ExportContact200JSONResponse{Content: content}, err
}

// ImportContacts implements POST /contact-imports.
func (h *ContactHandlers) ImportContacts(ctx context.Context, request apitypes.ImportContactsRequestObject) (apitypes.ImportContactsResponseObject, error) {
	part, err := request.Body.NextPart()
	if err != nil || part.FormName() != "file" {
		return nil, apperror.NewInvalidField("file", "must be the first part of the multipart body")
	}
	result, err := h.Contacts.Import(ctx, getActor(ctx), part)
	return apitypes.ImportContacts200JSONResponse(result), err
}
