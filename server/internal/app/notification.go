package app

// NotificationOptions holds the outside systems of the notification area that a caller may replace.
type NotificationOptions struct{}

// NotificationServices holds the services of the notification area.
type NotificationServices struct{}

func (a *App) wireNotification() error {
	return nil
}
