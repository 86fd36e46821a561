package app

// CallOptions holds the outside systems of the call area that a caller may replace.
type CallOptions struct{}

// CallServices holds the services of the call area.
type CallServices struct{}

func (a *App) wireCall() error {
	return nil
}
