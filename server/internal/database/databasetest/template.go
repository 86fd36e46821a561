package databasetest

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5"

	"ringwell/internal/database"
	"ringwell/migrations"
)

// ensureTemplate returns the name of a database that holds the current migrations, and builds it if needed.
// The build has another name until it is complete, so no process copies a partial template.
func ensureTemplate(ctx context.Context, connection *pgx.Conn, serverURL string) (string, error) {
	name, err := getTemplateName(connection.Config().User)
	if err != nil {
		return "", err
	}
	if exists, err := hasDatabase(ctx, connection, name); err != nil || exists {
		return name, err
	}
	// The lock is released when connection closes.
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", fmt.Errorf("lock template %s: %w", name, err)
	}
	if exists, err := hasDatabase(ctx, connection, name); err != nil || exists {
		return name, err
	}
	buildName := name + "_build"
	if err := buildTemplate(ctx, connection, serverURL, buildName); err != nil {
		return "", err
	}
	if _, err := connection.Exec(ctx, "ALTER DATABASE "+quote(buildName)+" RENAME TO "+quote(name)); err != nil {
		return "", fmt.Errorf("rename template %s: %w", buildName, err)
	}
	return name, nil
}

func buildTemplate(ctx context.Context, connection *pgx.Conn, serverURL, name string) error {
	if err := dropDatabase(ctx, connection, name); err != nil {
		return err
	}
	if err := createDatabase(ctx, connection, name, emptyTemplate); err != nil {
		return err
	}
	url, err := replaceDatabaseName(serverURL, name)
	if err != nil {
		return err
	}
	return database.Migrate(ctx, url)
}

// getTemplateName hashes role with the migrations, since only its owner may copy a template.
func getTemplateName(role string) (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", fmt.Errorf("list migrations: %w", err)
	}
	content := []byte(role)
	for _, fileName := range fileNames {
		statements, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", fmt.Errorf("read migration: %w", err)
		}
		content = append(append(content, fileName...), statements...)
	}
	hash := sha256.Sum256(content)
	return fmt.Sprintf("ringwell_template_%x", hash[:8]), nil
}
