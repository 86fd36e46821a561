// Package backup copies a deployment's database, files and secret key, and restores them.
package backup

import (
	"context"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"ringwell/internal/config"
)

const (
	dumpFileName         = "database.dump"
	manifestFileName     = "manifest.json"
	filesDirectoryName   = "files"
	privateFileMode      = 0o600
	privateDirectoryMode = 0o700
)

// manifest is written last, so its presence marks a complete backup.
type manifest struct {
	CreatedAt time.Time `json:"createdAt"`
	// KeyFingerprint identifies SECRET_KEY without revealing it.
	KeyFingerprint string `json:"keyFingerprint"`
}

// Create writes a backup into directory, which must not exist, and SECRET_KEY into keyFile.
// The server may keep running. After a failure directory is removed, so that the command can be repeated.
func Create(ctx context.Context, settings config.Config, directory, keyFile string) error {
	switch {
	case settings.SecretKey == "":
		return errors.New("SECRET_KEY is not set")
	case isInside(directory, keyFile):
		return errors.New("the key file must be outside the backup directory, whose files it decrypts")
	case isInside(settings.DataDirectory, directory):
		return errors.New("the backup directory must be outside DATA_DIRECTORY")
	}
	for _, path := range []string{directory, keyFile} {
		if err := os.MkdirAll(filepath.Dir(filepath.Clean(path)), privateDirectoryMode); err != nil {
			return err
		}
	}
	if err := saveKey(keyFile, settings.SecretKey); err != nil {
		return err
	}
	if err := os.Mkdir(directory, privateDirectoryMode); err != nil {
		return fmt.Errorf("create backup directory: %w", err)
	}
	if err := writeBackup(ctx, settings, directory); err != nil {
		return errors.Join(err, os.RemoveAll(directory))
	}
	return nil
}

func writeBackup(ctx context.Context, settings config.Config, directory string) error {
	// The first copy keeps the files that are deleted during the dump, and the second adds those created before it.
	filesDirectory := filepath.Join(directory, filesDirectoryName)
	if err := copyMissingFiles(ctx, settings.DataDirectory, filesDirectory); err != nil {
		return err
	}
	if err := runPostgresTool(ctx, settings.DatabaseURL, "pg_dump", "--format=custom", "--file", filepath.Join(directory, dumpFileName)); err != nil {
		return err
	}
	if err := copyMissingFiles(ctx, settings.DataDirectory, filesDirectory); err != nil {
		return err
	}
	content, err := json.Marshal(manifest{CreatedAt: time.Now().UTC(), KeyFingerprint: getKeyFingerprint(settings)})
	if err != nil {
		return fmt.Errorf("encode manifest: %w", err)
	}
	return os.WriteFile(filepath.Join(directory, manifestFileName), content, privateFileMode)
}

// saveKey never replaces another key, which older backups may need.
func saveKey(keyFile, secretKey string) error {
	switch existing, err := os.ReadFile(keyFile); {
	case errors.Is(err, fs.ErrNotExist):
		return os.WriteFile(keyFile, []byte(secretKey), privateFileMode)
	case err == nil && string(existing) != secretKey:
		return fmt.Errorf("%s exists and holds something other than SECRET_KEY", keyFile)
	default:
		return err
	}
}

func getKeyFingerprint(settings config.Config) string {
	return hex.EncodeToString(settings.DeriveKey("backup fingerprint"))
}

func isInside(directory, path string) bool {
	absoluteDirectory, directoryError := filepath.Abs(directory)
	absolutePath, pathError := filepath.Abs(path)
	relative, relativeError := filepath.Rel(absoluteDirectory, absolutePath)
	return errors.Join(directoryError, pathError, relativeError) == nil && filepath.IsLocal(relative)
}
