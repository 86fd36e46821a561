package mail

import (
	"cmp"
	"context"
	"crypto/aes"
	"crypto/cipher"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"
	"gorm.io/gorm"

	"ringwell/internal/clock"
	"ringwell/internal/jobs"
)

// JobName is the name of the delivery job.
const JobName = "deliver mail"

const insertBatchSize = 1000

const (
	defaultLifetime = 3 * 24 * time.Hour
	sweepInterval   = 5 * time.Second
	attemptLease    = 5 * time.Minute
	initialDelay    = 5 * time.Second
	maxDelay        = 5 * time.Minute
)

type queuedMail struct {
	ID               uuid.UUID `gorm:"default:gen_random_uuid()"`
	EncryptedMessage []byte
	AttemptCount     int
	NextAttemptAt    time.Time
	ExpiresAt        time.Time
}

// Queue stores messages, encrypted, until the SMTP server accepts them or they expire.
type Queue struct {
	db     *gorm.DB
	clock  clock.Clock
	cipher cipher.AEAD
	wake   func()
}

// NewQueue returns a Queue that encrypts with the 32-byte key. It delivers nothing until AddDeliveryJob.
func NewQueue(db *gorm.DB, source clock.Clock, key []byte) (*Queue, error) {
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create block cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	return &Queue{db: db, clock: source, cipher: aead, wake: func() {}}, nil
}

// AddDeliveryJob makes runner deliver the queue through sender.
func (q *Queue) AddDeliveryJob(runner *jobs.Runner, sender *Sender) {
	q.wake = runner.AddWorker(JobName, sweepInterval, func(ctx context.Context) error {
		return q.DeliverDue(ctx, sender)
	})
}

// Enqueue stores messages in the caller's transaction tx. Call Wake after the commit.
func (q *Queue) Enqueue(ctx context.Context, tx *gorm.DB, messages ...Message) error {
	now := q.clock.Now()
	rows := make([]queuedMail, len(messages))
	for index, message := range messages {
		plaintext, err := json.Marshal(message)
		if err != nil {
			return fmt.Errorf("encode mail: %w", err)
		}
		rows[index] = queuedMail{
			EncryptedMessage: q.cipher.Seal(nil, nil, plaintext, nil),
			NextAttemptAt:    now,
			ExpiresAt:        now.Add(cmp.Or(message.Lifetime, defaultLifetime)),
		}
	}
	if err := gorm.G[queuedMail](tx).CreateInBatches(ctx, &rows, insertBatchSize); err != nil {
		return fmt.Errorf("insert mail: %w", err)
	}
	return nil
}

// Wake starts delivery without waiting for the next sweep. It does not block.
func (q *Queue) Wake() {
	q.wake()
}

// DeliverDue sends the messages that are due. A refused message does not stop the others; an
// unreachable server ends the run. Both are retried with backoff.
func (q *Queue) DeliverDue(ctx context.Context, sender *Sender) error {
	var refusals error
	for {
		row, err := q.claimNext(ctx)
		if err != nil || row == nil {
			return errors.Join(refusals, err)
		}
		err = q.deliver(ctx, sender, row)
		if _, isRefusal := errors.AsType[*gomail.SendError](err); err != nil && !isRefusal {
			return errors.Join(refusals, err)
		}
		refusals = errors.Join(refusals, err)
	}
}

// claimNext takes the message that expires first, so a password reset precedes the invitations of an import.
func (q *Queue) claimNext(ctx context.Context) (*queuedMail, error) {
	now := q.clock.Now()
	return jobs.ClaimNext[queuedMail](ctx, q.db, now, attemptLease, func(query *gorm.DB) *gorm.DB {
		return query.Where("expires_at > ?", now).Order("expires_at")
	})
}

// DeleteExpired drops the messages whose lifetime has passed.
func (q *Queue) DeleteExpired(ctx context.Context) error {
	_, err := gorm.G[queuedMail](q.db).Where("expires_at <= ?", q.clock.Now()).Delete(ctx)
	return err
}

func (q *Queue) deliver(ctx context.Context, sender *Sender, row *queuedMail) error {
	message, err := q.decryptMessage(row)
	if err == nil {
		err = sender.send(ctx, row.ID, message)
	}
	// The outcome is recorded even during shutdown, or an accepted message would be sent again.
	db := q.db.WithContext(context.WithoutCancel(ctx))
	if err == nil {
		return db.Delete(row).Error
	}
	delay := jobs.Backoff{Initial: initialDelay, Max: maxDelay}.GetDelay(row.AttemptCount)
	return errors.Join(
		fmt.Errorf("deliver mail %s, attempt %d: %w", row.ID, row.AttemptCount, err),
		db.Model(row).Update("next_attempt_at", q.clock.Now().Add(delay)).Error,
	)
}

func (q *Queue) decryptMessage(row *queuedMail) (message Message, err error) {
	plaintext, err := q.cipher.Open(nil, nil, row.EncryptedMessage, nil)
	if err != nil {
		return message, fmt.Errorf("decrypt message, which was queued with another secret key: %w", err)
	}
	err = json.Unmarshal(plaintext, &message)
	return message, err
}
