package main

import (
	"context"
	"os"

	"ringwell/internal/app"
	"ringwell/internal/config"
	"ringwell/internal/provisioning"
)

// openEnvironment connects the provisioning commands to the database. The process's exit closes it.
func openEnvironment(ctx context.Context, settings config.Config) (*provisioning.Environment, error) {
	if err := settings.ValidateProvisioning(); err != nil {
		return nil, err
	}
	accounts, err := app.OpenAccounts(ctx, settings)
	if err != nil {
		return nil, err
	}
	return &provisioning.Environment{DB: accounts.DB, Auth: accounts.Auth, Output: os.Stdout}, nil
}
