package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"ringwell/internal/clock"
)

const listenRetryInterval = time.Second

// Channel names a PostgreSQL notification channel, through which a command signals every serving node.
type Channel string

// Notify signals the listeners of c.
func (c Channel) Notify(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT pg_notify(?, '')", string(c)).Error
}

// Listen calls handler for each notification on c until ctx ends. It holds a connection outside the pool.
// It also calls handler each time it connects, since PostgreSQL keeps no notification for an absent listener.
func (c Channel) Listen(ctx context.Context, databaseURL string, logger *slog.Logger, handler func(context.Context) error) {
	for {
		if err := c.listenOnce(ctx, databaseURL, handler); ctx.Err() == nil {
			logger.Warn("listener ended", "channel", string(c), "error", err)
		}
		if clock.Sleep(ctx, clock.System{}, listenRetryInterval) != nil {
			return
		}
	}
}

func (c Channel) listenOnce(ctx context.Context, databaseURL string, handler func(context.Context) error) (err error) {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	defer func() { err = errors.Join(err, connection.Close(context.WithoutCancel(ctx))) }()
	if _, err := connection.Exec(ctx, "LISTEN "+pgx.Identifier{string(c)}.Sanitize()); err != nil {
		return fmt.Errorf("start listening: %w", err)
	}
	for {
		if err := handler(ctx); err != nil {
			return err
		}
		if _, err := connection.WaitForNotification(ctx); err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
	}
}
