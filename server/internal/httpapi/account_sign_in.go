package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/optional"
)

func (h *AccountHandlers) SignInWithPassword(ctx context.Context, request apitypes.SignInWithPasswordRequestObject) (apitypes.SignInWithPasswordResponseObject, error) {
	session, err := h.Auth.SignInWithPassword(ctx, request.Body.Email, request.Body.Password, getClient(ctx, request.Body.DeviceName))
	if err != nil {
		return nil, err
	}
	result, err := h.buildSignInResult(ctx, session)
	return apitypes.SignInWithPassword200JSONResponse(result), err
}

func (h *AccountHandlers) RequestPasswordReset(ctx context.Context, request apitypes.RequestPasswordResetRequestObject) (apitypes.RequestPasswordResetResponseObject, error) {
	return apitypes.RequestPasswordReset204Response{}, h.Auth.RequestPasswordReset(ctx, request.Body.Email, getClient(ctx, nil))
}

func (h *AccountHandlers) StartSingleSignOn(ctx context.Context, request apitypes.StartSingleSignOnRequestObject) (apitypes.StartSingleSignOnResponseObject, error) {
	authorization, err := h.Auth.StartAuthorization(ctx, auth.ProviderName(request.Body.Provider), string(request.Body.Platform), getClient(ctx, nil))
	return apitypes.StartSingleSignOn200JSONResponse{
		AuthorizationEndpoint: authorization.AuthorizationEndpoint,
		TokenEndpoint:         authorization.TokenEndpoint,
		ClientID:              authorization.ClientID,
		Nonce:                 authorization.Nonce,
	}, err
}

func (h *AccountHandlers) SignInWithGoogle(ctx context.Context, request apitypes.SignInWithGoogleRequestObject) (apitypes.SignInWithGoogleResponseObject, error) {
	result, err := h.signInWithIDToken(ctx, auth.ProviderGoogle, *request.Body)
	return apitypes.SignInWithGoogle200JSONResponse(result), err
}

func (h *AccountHandlers) SignInWithMicrosoft(ctx context.Context, request apitypes.SignInWithMicrosoftRequestObject) (apitypes.SignInWithMicrosoftResponseObject, error) {
	result, err := h.signInWithIDToken(ctx, auth.ProviderMicrosoft, *request.Body)
	return apitypes.SignInWithMicrosoft200JSONResponse(result), err
}

func (h *AccountHandlers) SignInWithQRCode(ctx context.Context, request apitypes.SignInWithQRCodeRequestObject) (apitypes.SignInWithQRCodeResponseObject, error) {
	payload := auth.QRPayload{Org: request.Body.Org, Login: request.Body.Login, OTP: request.Body.Otp}
	session, err := h.Auth.SignInWithQRCode(ctx, payload, getClient(ctx, request.Body.DeviceName))
	if err != nil {
		return nil, err
	}
	result, err := h.buildSignInResult(ctx, session)
	return apitypes.SignInWithQRCode200JSONResponse(result), err
}

func (h *AccountHandlers) signInWithIDToken(ctx context.Context, provider auth.ProviderName, body apitypes.IDTokenSignInRequest) (apitypes.SignInResult, error) {
	session, err := h.Auth.SignInWithIDToken(ctx, provider, body.IDToken, getClient(ctx, body.DeviceName))
	if err != nil {
		return apitypes.SignInResult{}, err
	}
	return h.buildSignInResult(ctx, session)
}

func (h *AccountHandlers) buildSignInResult(ctx context.Context, session auth.Session) (apitypes.SignInResult, error) {
	token, err := h.Auth.IssueToken(session)
	if err != nil {
		return apitypes.SignInResult{}, err
	}
	signOutToken, err := h.Auth.IssueSignOutToken(session)
	if err != nil {
		return apitypes.SignInResult{}, err
	}
	user, err := h.loadUser(ctx, session)
	return apitypes.SignInResult{Token: token, SignOutToken: signOutToken, User: user}, err
}

func getClient(ctx context.Context, deviceName *string) auth.Client {
	return auth.Client{Address: getClientAddress(ctx), DeviceName: optional.GetValue(deviceName)}
}
