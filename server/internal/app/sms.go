package app

// SMSOptions holds the outside systems of the sms area that a caller may replace.
type SMSOptions struct{}

// SMSServices holds the services of the sms area.
type SMSServices struct{}

func (a *App) wireSMS() error {
	return nil
}
