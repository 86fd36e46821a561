// Package migrations embeds the numbered goose migrations of the database schema.
package migrations

import "embed"

// Files holds the migrations in its root directory.
//
//go:embed *.sql
var Files embed.FS
