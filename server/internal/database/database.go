// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"ringwell/internal/clock"
)

// DefaultPoolSize is the default limit of open connections.
const DefaultPoolSize = 12

const (
	connectTimeout = 10 * time.Second
	maxIdleTime    = 5 * time.Minute
)

// Options configures Open. The zero value selects DefaultPoolSize and the system clock.
type Options struct {
	PoolSize int
	// Clock supplies the CreatedAt and UpdatedAt values that GORM sets.
	Clock clock.Clock
}

// Open connects to the database at url. GORM's own log is off, since statements contain users' text;
// callers log the errors that queries return.
func Open(ctx context.Context, url string, options Options) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}
	if options.PoolSize == 0 {
		options.PoolSize = DefaultPoolSize
	}
	if options.Clock == nil {
		options.Clock = clock.System{}
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanTimestampsAsUTC))
	pool.SetMaxOpenConns(options.PoolSize)
	pool.SetMaxIdleConns(options.PoolSize)
	pool.SetConnMaxIdleTime(maxIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		NowFunc:                options.Clock.Now,
		SkipDefaultTransaction: true,
		TranslateError:         true,
		DisableAutomaticPing:   true,
	})
}

func scanTimestampsAsUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Ping returns an error unless db answers.
func Ping(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT 1").Error
}

// Close closes the connections of db, and logs a failure.
func Close(db *gorm.DB) {
	pool, err := db.DB()
	if err == nil {
		err = pool.Close()
	}
	if err != nil {
		slog.Error("close database", "error", err)
	}
}
