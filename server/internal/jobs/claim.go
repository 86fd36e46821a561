package jobs

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ClaimNext claims the row of model T that has been due longest, or returns nil if none is due.
//
// The table has the columns id, attempt_count and next_attempt_at, which is NULL once a row is finished.
// The claim increments attempt_count and sets next_attempt_at to now plus lease, so no other worker
// takes the row until then, and a crashed attempt is repeated afterwards. scopes narrow or order the candidates.
func ClaimNext[T any](
	ctx context.Context, db *gorm.DB, now time.Time, lease time.Duration, scopes ...func(*gorm.DB) *gorm.DB,
) (*T, error) {
	candidate := db.Model(new(T)).Select("id").Where("next_attempt_at <= ?", now)
	for _, scope := range scopes {
		candidate = scope(candidate)
	}
	candidate = candidate.Order("next_attempt_at").Limit(1).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked})

	var claimed []*T
	err := db.WithContext(ctx).Model(&claimed).Clauses(clause.Returning{}).Where("id = (?)", candidate).
		UpdateColumns(map[string]any{"attempt_count": gorm.Expr("attempt_count + 1"), "next_attempt_at": now.Add(lease)}).Error
	if err != nil {
		return nil, fmt.Errorf("claim next row: %w", err)
	}
	if len(claimed) == 0 {
		return nil, nil
	}
	return claimed[0], nil
}

// Backoff is a delay that doubles with each attempt, from Initial up to Max.
type Backoff struct {
	Initial time.Duration
	Max     time.Duration
}

// GetDelay returns the delay that follows attempt number attemptCount, which starts at 1.
func (b Backoff) GetDelay(attemptCount int) time.Duration {
	delay := b.Initial
	for attempt := 1; attempt < attemptCount && delay < b.Max; attempt++ {
		delay *= 2
	}
	return min(delay, b.Max)
}
