// Package blocklist holds each user's blocked numbers and the log of what they blocked.
package blocklist

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Kind is the channel of an inbound attempt.
type Kind string

// The kinds of inbound attempt.
const (
	KindCall Kind = "call"
	KindSMS  Kind = "sms"
)

// Attempt is an inbound call or text.
type Attempt struct {
	Kind Kind
	// E164 is the result of phonenumber.NormalizeInbound.
	E164       string
	OccurredAt time.Time
}

// ScreenRecipients returns those of userIDs who block attempt.E164, and adds attempt to their logs.
// db may be a transaction.
func ScreenRecipients(ctx context.Context, db *gorm.DB, attempt Attempt, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	var blockingUserIDs []uuid.UUID
	err := db.WithContext(ctx).Raw(`
		INSERT INTO blocked_attempts (user_id, e164, kind, occurred_at)
		SELECT user_id, e164, ?, ? FROM block_entries WHERE e164 = ? AND user_id IN ?
		RETURNING user_id`,
		attempt.Kind, attempt.OccurredAt, attempt.E164, userIDs).Scan(&blockingUserIDs).Error
	if err != nil {
		return nil, fmt.Errorf("screen recipients of inbound %s: %w", attempt.Kind, err)
	}
	return blockingUserIDs, nil
}
