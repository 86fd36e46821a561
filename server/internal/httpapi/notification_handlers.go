package httpapi

// NotificationHandlers implements the operations of the notification area.
type NotificationHandlers struct{}
