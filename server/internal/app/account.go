package app

import (
	"context"

	"ringwell/internal/apperror"
	"ringwell/internal/auth"
)

// AccountOptions holds the outside systems of the account area that a caller may replace.
type AccountOptions struct{}

// AccountServices holds the services of the account area.
type AccountServices struct{}

func (a *App) wireAccount() error {
	return nil
}

// Authenticate resolves the bearer token of a request or socket.
func (a *App) Authenticate(context.Context, string) (auth.Actor, error) {
	return auth.Actor{}, apperror.ErrUnauthorized
}
