package app

// ContactOptions holds the outside systems of the contact area that a caller may replace.
type ContactOptions struct{}

// ContactServices holds the services of the contact area.
type ContactServices struct{}

func (a *App) wireContact() error {
	return nil
}
