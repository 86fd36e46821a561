// Package databasetest creates disposable PostgreSQL databases for tests and for the dev server.
package databasetest

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ringwell/internal/database"
)

const testPoolSize = 5

// CreateURL returns the URL of a new, migrated database that is dropped when t ends.
func CreateURL(t testing.TB) string {
	t.Helper()
	url, drop, err := CreateTemporary(t.Context(), GetServerURL())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, drop(context.Background())) })
	return url
}

// CreateEmptyURL returns the URL of a new database without tables that is dropped when t ends.
func CreateEmptyURL(t testing.TB) string {
	t.Helper()
	url, drop, err := createFromTemplate(t.Context(), GetServerURL(), func(*pgx.Conn) (string, error) { return emptyTemplate, nil })
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, drop(context.Background())) })
	return url
}

// Open returns a connection pool to a new, migrated database that is dropped when t ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), CreateURL(t), database.Options{PoolSize: testPoolSize})
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	return db
}
