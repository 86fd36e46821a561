package backup

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
)

// runPostgresTool passes the password in the environment, since any user can read a command line.
func runPostgresTool(ctx context.Context, databaseURL, program string, arguments ...string) error {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme == "" {
		return errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST/NAME")
	}
	environment := os.Environ()
	if password, ok := parsed.User.Password(); ok {
		environment = append(environment, "PGPASSWORD="+password)
		parsed.User = url.User(parsed.User.Username())
	}
	command := exec.CommandContext(ctx, program, append([]string{"--no-password", "--dbname", parsed.String()}, arguments...)...)
	command.Env = environment
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("%s: %w: %s", program, err, bytes.TrimSpace(output))
	}
	return nil
}

// copyMissingFiles copies the files of source that destination lacks or has with another size.
// Stored files never change, and one that is deleted during the walk is left out.
func copyMissingFiles(ctx context.Context, source, destination string) error {
	if _, err := os.Stat(source); err != nil {
		return fmt.Errorf("copy files: %w", err)
	}
	return fs.WalkDir(os.DirFS(source), ".", func(path string, entry fs.DirEntry, err error) error {
		switch {
		case err != nil:
		case entry.IsDir():
			err = os.MkdirAll(filepath.Join(destination, path), privateDirectoryMode)
		default:
			err = copyFile(filepath.Join(source, path), filepath.Join(destination, path))
		}
		if errors.Is(err, fs.ErrNotExist) {
			return ctx.Err()
		}
		return errors.Join(err, ctx.Err())
	})
}

func copyFile(sourcePath, destinationPath string) (err error) {
	original, err := os.Stat(sourcePath)
	if err != nil {
		return err
	}
	if existing, err := os.Stat(destinationPath); err == nil && existing.Size() == original.Size() {
		return nil
	}
	source, err := os.Open(sourcePath)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, source.Close()) }()
	destination, err := os.OpenFile(destinationPath, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, privateFileMode)
	if err != nil {
		return err
	}
	_, err = io.Copy(destination, source)
	return errors.Join(err, destination.Sync(), destination.Close())
}
