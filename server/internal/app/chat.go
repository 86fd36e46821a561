package app

// ChatOptions holds the outside systems of the chat area that a caller may replace.
type ChatOptions struct{}

// ChatServices holds the services of the chat area.
type ChatServices struct{}

func (a *App) wireChat() error {
	return nil
}
