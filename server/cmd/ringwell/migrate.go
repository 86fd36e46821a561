package main

import (
	"context"

	"ringwell/internal/config"
	"ringwell/internal/database"
)

type migrateCommand struct{}

func (migrateCommand) Help() string {
	return "Example:\n\n  DATABASE_URL=postgres://ringwell@localhost/ringwell ringwell migrate"
}

func (migrateCommand) Run(ctx context.Context, settings config.Config) error {
	return database.Migrate(ctx, settings.DatabaseURL)
}
