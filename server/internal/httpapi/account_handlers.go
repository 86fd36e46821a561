package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/organization"
)

// AccountHandlers implements the operations of the account area.
type AccountHandlers struct {
	Auth      *auth.Service
	Directory *organization.Service
}

func (h *AccountHandlers) GetCurrentUser(ctx context.Context, _ apitypes.GetCurrentUserRequestObject) (apitypes.GetCurrentUserResponseObject, error) {
	user, err := h.loadCurrentUser(ctx)
	return apitypes.GetCurrentUser200JSONResponse(user), err
}

func (h *AccountHandlers) UpdateCurrentUser(ctx context.Context, request apitypes.UpdateCurrentUserRequestObject) (apitypes.UpdateCurrentUserResponseObject, error) {
	if err := h.Directory.UpdateSettings(ctx, getActor(ctx).UserID, *request.Body); err != nil {
		return nil, err
	}
	user, err := h.loadCurrentUser(ctx)
	return apitypes.UpdateCurrentUser200JSONResponse(user), err
}

func (h *AccountHandlers) ListColleagues(ctx context.Context, _ apitypes.ListColleaguesRequestObject) (apitypes.ListColleaguesResponseObject, error) {
	colleagues, err := h.Directory.ListColleagues(ctx, getActor(ctx).OrganizationID)
	return apitypes.ListColleagues200JSONResponse{Colleagues: colleagues}, err
}

func (h *AccountHandlers) loadCurrentUser(ctx context.Context) (apitypes.User, error) {
	session, err := h.Auth.GetSession(ctx, getActor(ctx))
	if err != nil {
		return apitypes.User{}, err
	}
	return h.loadUser(ctx, session)
}

func (h *AccountHandlers) loadUser(ctx context.Context, session auth.Session) (apitypes.User, error) {
	user, err := h.Directory.GetProfile(ctx, session.OrganizationID, session.UserID)
	user.PushToken = session.PushToken
	return user, err
}
