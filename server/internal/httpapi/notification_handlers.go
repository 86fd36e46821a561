package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/notification"
)

// NotificationHandlers implements the operations of the notification area.
type NotificationHandlers struct {
	Auth          *auth.Service
	Notifications *notification.Service
}

// SetPushToken implements PUT /me/push-token.
func (h *NotificationHandlers) SetPushToken(ctx context.Context, request apitypes.SetPushTokenRequestObject) (apitypes.SetPushTokenResponseObject, error) {
	return apitypes.SetPushToken204Response{}, h.Auth.SetPushToken(ctx, getActor(ctx), request.Body.PushToken)
}

// ListMissedNotifications implements GET /me/notifications.
func (h *NotificationHandlers) ListMissedNotifications(ctx context.Context, request apitypes.ListMissedNotificationsRequestObject) (apitypes.ListMissedNotificationsResponseObject, error) {
	list, err := h.Notifications.ListMissed(ctx, getActor(ctx), request.Params.Since)
	return apitypes.ListMissedNotifications200JSONResponse(list), err
}

// GetNotificationPreferences implements GET /me/notification-preferences.
func (h *NotificationHandlers) GetNotificationPreferences(ctx context.Context, _ apitypes.GetNotificationPreferencesRequestObject) (apitypes.GetNotificationPreferencesResponseObject, error) {
	preferences, err := h.Notifications.GetPreferences(ctx, getActor(ctx))
	return apitypes.GetNotificationPreferences200JSONResponse(preferences), err
}

// UpdateNotificationPreferences implements PATCH /me/notification-preferences.
func (h *NotificationHandlers) UpdateNotificationPreferences(ctx context.Context, request apitypes.UpdateNotificationPreferencesRequestObject) (apitypes.UpdateNotificationPreferencesResponseObject, error) {
	preferences, err := h.Notifications.UpdatePreferences(ctx, getActor(ctx), *request.Body)
	return apitypes.UpdateNotificationPreferences200JSONResponse(preferences), err
}
