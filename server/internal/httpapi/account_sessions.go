package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

func (h *AccountHandlers) RenewSession(ctx context.Context, _ apitypes.RenewSessionRequestObject) (apitypes.RenewSessionResponseObject, error) {
	session, err := h.Auth.RenewSession(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	result, err := h.buildSignInResult(ctx, session)
	return apitypes.RenewSession200JSONResponse(result), err
}

func (h *AccountHandlers) SignOut(ctx context.Context, _ apitypes.SignOutRequestObject) (apitypes.SignOutResponseObject, error) {
	return apitypes.SignOut204Response{}, h.Auth.SignOut(ctx, getBearerToken(getEchoContext(ctx)))
}

func (h *AccountHandlers) ListSessions(ctx context.Context, _ apitypes.ListSessionsRequestObject) (apitypes.ListSessionsResponseObject, error) {
	actor := getActor(ctx)
	sessions, err := h.Auth.ListSessions(ctx, actor)
	response := apitypes.ListSessions200JSONResponse{Sessions: make([]apitypes.Session, len(sessions))}
	for index, session := range sessions {
		response.Sessions[index] = apitypes.Session{
			ID:         session.ID,
			DeviceName: session.DeviceName,
			CreatedAt:  session.CreatedAt,
			IsCurrent:  session.ID == actor.SessionID,
		}
	}
	return response, err
}

func (h *AccountHandlers) RevokeSession(ctx context.Context, request apitypes.RevokeSessionRequestObject) (apitypes.RevokeSessionResponseObject, error) {
	return apitypes.RevokeSession204Response{}, h.Auth.RevokeSession(ctx, getActor(ctx), request.SessionID)
}

func (h *AccountHandlers) CreateSignInQRCode(ctx context.Context, _ apitypes.CreateSignInQRCodeRequestObject) (apitypes.CreateSignInQRCodeResponseObject, error) {
	code, err := h.Auth.IssueOwnQRCode(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	image, err := code.RenderPNG()
	return apitypes.CreateSignInQRCode201JSONResponse{Image: image, ExpiresInSec: int(auth.QRCodeLifetime.Seconds())}, err
}
