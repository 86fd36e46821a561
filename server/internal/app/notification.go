package app

import (
	"ringwell/internal/call"
	"ringwell/internal/httpapi"
	"ringwell/internal/notification"
	"ringwell/internal/voicemail"
)

// NotificationServices holds the services of the notification area.
type NotificationServices struct {
	Notifications *notification.Service
}

func (a *App) wireNotification() error {
	a.Notifications = notification.NewService(a.DB, a.Bus, a.Clock, a.Logger)
	a.Handlers.NotificationHandlers = httpapi.NotificationHandlers{Auth: a.Auth, Notifications: a.Notifications}
	a.Chat.OnMessage(a.Notifications.NotifyMessage)
	call.MissedCalls.Subscribe(a.Bus, a.Notifications.NotifyMissedCall)
	voicemail.Received.Subscribe(a.Bus, a.Notifications.NotifyVoicemail)
	a.RunInBackground(a.Notifications.Run)
	return nil
}
