// Package lease elects one node to run a task, with a PostgreSQL advisory lock.
package lease

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"

	"ringwell/internal/clock"
)

const (
	retryInterval   = time.Second
	renewalInterval = 3 * time.Second
	renewalTimeout  = 10 * time.Second
	// PostgreSQL ends the session of a holder that stops renewing, which releases the lock. The value exceeds
	// renewalInterval plus renewalTimeout, so such a holder has stopped before another node starts.
	idleSessionTimeout = "20s"
)

// Lease is a named lock that at most one node holds. It is released as soon as its holder's process ends.
type Lease struct {
	DatabaseURL string
	Name        string
	Logger      *slog.Logger
}

// Run calls task whenever this node acquires the lease, until ctx ends. The context of task ends when
// the lease is lost. If task returns earlier, the lease is released and contested again.
func (l Lease) Run(ctx context.Context, task func(context.Context) error) {
	for {
		if err := l.holdOnce(ctx, task); err != nil && ctx.Err() == nil {
			l.Logger.Warn("lease ended", "lease", l.Name, "error", err)
		}
		if clock.Sleep(ctx, clock.System{}, retryInterval) != nil {
			return
		}
	}
}

func (l Lease) holdOnce(ctx context.Context, task func(context.Context) error) (err error) {
	connection, err := pgx.Connect(ctx, l.DatabaseURL)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	defer func() { err = errors.Join(err, connection.Close(context.WithoutCancel(ctx))) }()
	if err := l.acquire(ctx, connection); err != nil {
		return err
	}

	taskContext, stopTask := context.WithCancel(ctx)
	// Renewal continues while task shuts down, so that no other node starts before task has returned.
	renewalContext, stopRenewal := context.WithCancel(context.WithoutCancel(ctx))
	renewalResult := make(chan error, 1)
	go func() {
		renewalResult <- renew(renewalContext, connection)
		stopTask()
	}()
	err = task(taskContext)
	stopRenewal()
	return errors.Join(err, <-renewalResult)
}

func (l Lease) acquire(ctx context.Context, connection *pgx.Conn) error {
	if _, err := connection.Exec(ctx, "SELECT set_config('idle_session_timeout', $1, false)", idleSessionTimeout); err != nil {
		return fmt.Errorf("set idle_session_timeout: %w", err)
	}
	// The lock is polled because a blocked statement holds a snapshot, which stops vacuum.
	for {
		var isAcquired bool
		err := connection.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtextextended($1, 0))", l.Name).Scan(&isAcquired)
		if err != nil || isAcquired {
			return err
		}
		if err := clock.Sleep(ctx, clock.System{}, retryInterval); err != nil {
			return err
		}
	}
}

// renew returns nil when ctx ends, and an error when the lock may have been lost.
func renew(ctx context.Context, connection *pgx.Conn) error {
	for {
		err := renewOnce(ctx, connection)
		if ctx.Err() != nil {
			return nil
		}
		if err != nil {
			return fmt.Errorf("renew lease: %w", err)
		}
	}
}

func renewOnce(ctx context.Context, connection *pgx.Conn) error {
	// No notification is expected. The wait is a read that fails as soon as PostgreSQL closes the connection.
	waitContext, cancelWait := context.WithTimeout(ctx, renewalInterval)
	defer cancelWait()
	if err := connection.PgConn().WaitForNotification(waitContext); waitContext.Err() == nil {
		return err
	}
	pingContext, cancelPing := context.WithTimeout(ctx, renewalTimeout)
	defer cancelPing()
	return connection.Ping(pingContext)
}
