package sms

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"ringwell/internal/jobs"
)

// otherLinkTimeout limits the wait for a predecessor on the other link, so that an MM4 outage does not stop SMS.
const otherLinkTimeout = 10 * time.Minute

// submitDueRows claims the due rows that scope selects, oldest first, and passes each to submit.
func (s *Service) submitDueRows(
	ctx context.Context, canSubmit func() bool, scope func(*gorm.DB) *gorm.DB, submit func(context.Context, *submission) error,
) error {
	for ctx.Err() == nil && canSubmit() {
		// Shutdown does not interrupt a claimed row, whose outcome would then be unknown.
		rowContext := context.WithoutCancel(ctx)
		row, err := s.claimOldestRow(rowContext, scope)
		if err != nil || row == nil {
			return err
		}
		switch {
		case row.IsSubmitting:
			err = s.finishSubmission(rowContext, row, outcomeUnconfirmed)
		case s.Clock.Now().Sub(row.CreatedAt) >= queueTimeout && !row.isAcceptedBySMSC():
			err = s.finishSubmission(rowContext, row, newFailure(reasonExpired))
		default:
			err = submit(rowContext, row)
		}
		if err != nil {
			return fmt.Errorf("submit text %d: %w", row.ID, err)
		}
	}
	return nil
}

// claimOldestRow claims the oldest due row of scope that has no unfinished predecessor to the same recipient,
// which keeps their order across retries, links and nodes. It returns nil if there is none, or another worker is claiming it.
func (s *Service) claimOldestRow(ctx context.Context, scope func(*gorm.DB) *gorm.DB) (*submission, error) {
	// After an outage the statistics still describe an empty outbox, and the planner then looks for the predecessors
	// of every row before it sorts. Each OFFSET 0 is an optimization fence, so the search stops at the first match.
	now := s.Clock.Now()
	due := scope(s.DB.Model(&submission{}).Select("id, protocol, company_number, recipients, created_at").Where("next_attempt_at <= ?", now))
	oldestID := gorm.Expr(`
		SELECT id FROM (? ORDER BY id OFFSET 0) AS due
		WHERE NOT EXISTS (
			SELECT FROM text_submissions AS earlier
			WHERE earlier.next_attempt_at IS NOT NULL AND earlier.id < due.id AND earlier.company_number = due.company_number
				AND earlier.recipients && due.recipients AND (earlier.protocol = due.protocol OR due.created_at > ?)
			OFFSET 0)
		ORDER BY id LIMIT 1`, due, now.Add(-otherLinkTimeout))
	selectOldest := func(query *gorm.DB) *gorm.DB { return query.Where("id = (?)", oldestID) }
	return jobs.ClaimNext[submission](ctx, s.DB, now, claimDuration, scope, selectOldest)
}

func selectProtocol(selected protocol) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB { return query.Where("protocol = ?", selected) }
}

// finishStaleSubmissions reports interrupted and expired rows, also while the link is down.
func (s *Service) finishStaleSubmissions(ctx context.Context) error {
	selectStale := func(query *gorm.DB) *gorm.DB {
		return query.Where("is_submitting OR created_at <= ?", s.Clock.Now().Add(-queueTimeout))
	}
	return s.submitDueRows(ctx, func() bool { return true }, selectStale, func(ctx context.Context, row *submission) error {
		return s.finishSubmission(ctx, row, outcomeSent)
	})
}
