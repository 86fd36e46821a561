package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

const (
	maintenanceDatabase = "postgres"
	emptyTemplate       = "template0"
)

// GetServerURL returns DATABASE_URL, or the local socket as the current user if that is unset.
func GetServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///ringwell_dev")
}

// CreateTemporary creates a migrated database with a random name on the server of serverURL.
func CreateTemporary(ctx context.Context, serverURL string) (databaseURL string, drop func(context.Context) error, err error) {
	return createFromTemplate(ctx, serverURL, func(connection *pgx.Conn) (string, error) { return ensureTemplate(ctx, connection, serverURL) })
}

func createFromTemplate(
	ctx context.Context, serverURL string, getTemplate func(*pgx.Conn) (string, error),
) (databaseURL string, drop func(context.Context) error, err error) {
	name := "ringwell_test_" + strings.ToLower(rand.Text())
	if databaseURL, err = replaceDatabaseName(serverURL, name); err != nil {
		return "", nil, err
	}
	err = runMaintenance(ctx, serverURL, func(connection *pgx.Conn) error {
		template, err := getTemplate(connection)
		if err != nil {
			return err
		}
		return createDatabase(ctx, connection, name, template)
	})
	drop = func(ctx context.Context) error {
		return runMaintenance(ctx, serverURL, func(connection *pgx.Conn) error { return dropDatabase(ctx, connection, name) })
	}
	return databaseURL, drop, err
}

// CreateIfMissing creates the database that databaseURL names, empty, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn) error {
		if exists, err := hasDatabase(ctx, connection, config.Database); err != nil || exists {
			return err
		}
		return createDatabase(ctx, connection, config.Database, emptyTemplate)
	})
}

func runMaintenance(ctx context.Context, serverURL string, run func(*pgx.Conn) error) error {
	maintenanceURL, err := replaceDatabaseName(serverURL, maintenanceDatabase)
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		reason := strings.Join(strings.Fields(err.Error()), " ")
		return fmt.Errorf("start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST/NAME (%s)", reason)
	}
	return errors.Join(run(connection), connection.Close(ctx))
}

func replaceDatabaseName(serverURL, name string) (string, error) {
	parsed, err := url.Parse(serverURL)
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") {
		return "", errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST/NAME")
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

func hasDatabase(ctx context.Context, connection *pgx.Conn, name string) (exists bool, err error) {
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}

func createDatabase(ctx context.Context, connection *pgx.Conn, name, template string) error {
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+quote(name)+" ENCODING 'UTF8' TEMPLATE "+quote(template)); err != nil {
		role := quote(connection.Config().User)
		return fmt.Errorf("create database %s; the role needs `ALTER ROLE %s CREATEDB`, or set DATABASE_URL: %w", name, role, err)
	}
	return nil
}

func dropDatabase(ctx context.Context, connection *pgx.Conn, name string) error {
	if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+quote(name)+" WITH (FORCE)"); err != nil {
		return fmt.Errorf("drop database %s: %w", name, err)
	}
	return nil
}

func quote(identifier string) string {
	return pgx.Identifier{identifier}.Sanitize()
}
