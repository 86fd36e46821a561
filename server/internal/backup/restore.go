package backup

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"gorm.io/gorm"

	"ringwell/internal/auth"
	"ringwell/internal/config"
	"ringwell/internal/database"
	"ringwell/internal/sms"
)

// Restore loads the backup in directory into the empty database and the data directory of settings.
// No server may run until it returns.
func Restore(ctx context.Context, settings config.Config, directory string) error {
	if err := checkManifest(settings, directory); err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.DatabaseURL, database.Options{})
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := checkDatabaseIsEmpty(ctx, db); err != nil {
		return err
	}
	if err := copyMissingFiles(ctx, filepath.Join(directory, filesDirectoryName), settings.DataDirectory); err != nil {
		return err
	}
	arguments := []string{"--single-transaction", "--no-owner", "--no-privileges", "--no-comments", filepath.Join(directory, dumpFileName)}
	if err := runPostgresTool(ctx, settings.DatabaseURL, "pg_restore", arguments...); err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	return discardOutdatedState(ctx, db)
}

// discardOutdatedState removes what may have changed after the backup in ways that the backup cannot know.
func discardOutdatedState(ctx context.Context, db *gorm.DB) error {
	// A session may have been revoked since, and each phone's cache is ahead of the restored revisions.
	_, err := gorm.G[auth.Session](db).Where("true").Delete(ctx)
	return errors.Join(err, sms.MarkQueuedUnconfirmed(ctx, db), db.WithContext(ctx).Exec("ANALYZE").Error)
}

func checkManifest(settings config.Config, directory string) error {
	var saved manifest
	content, err := os.ReadFile(filepath.Join(directory, manifestFileName))
	if err == nil {
		err = json.Unmarshal(content, &saved)
	}
	if err != nil {
		return fmt.Errorf("%s is not a complete backup: %w", directory, err)
	}
	if saved.KeyFingerprint != getKeyFingerprint(settings) {
		return errors.New("SECRET_KEY is not the key of this backup; set it to the content of the backup's key file")
	}
	return nil
}

func checkDatabaseIsEmpty(ctx context.Context, db *gorm.DB) error {
	tables, err := db.WithContext(ctx).Migrator().GetTables()
	if err == nil && len(tables) > 0 {
		return fmt.Errorf("the database of DATABASE_URL has %d tables, and must be empty", len(tables))
	}
	return err
}
