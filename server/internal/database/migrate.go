package database

import (
	"context"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"ringwell/migrations"
)

// Migrate applies the pending migrations to the database at url. An advisory lock serializes concurrent callers.
func Migrate(ctx context.Context, url string) error {
	db, err := Open(ctx, url, Options{})
	if err != nil {
		return err
	}
	defer Close(db)
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 600))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
