package sms

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/chat"
	"ringwell/internal/database"
	"ringwell/internal/jobs"
	"ringwell/internal/sms/smpp"
)

type protocol string

const (
	protocolSMPP protocol = "smpp"
	protocolMM4  protocol = "mm4"
)

const (
	// claimDuration exceeds the time of one exchange with the carrier. Each segment renews the claim.
	claimDuration = 90 * time.Second
	// queueTimeout is how long a text waits for the carrier before it is reported as expired.
	queueTimeout = 24 * time.Hour
)

var retryBackoff = jobs.Backoff{Initial: 2 * time.Second, Max: time.Minute}

var errClaimLost = errors.New("another worker has claimed the submission")

type submission struct {
	ID                int64
	OrganizationID    uuid.UUID
	MessageID         uuid.UUID
	Protocol          protocol
	CompanyNumber     string
	Recipients        database.Array[string]
	Participants      database.Array[string]
	Body              string
	FileID            *uuid.UUID
	SegmentCount      int
	CarrierMessageIDs database.Array[string] `gorm:"column:carrier_message_ids"`
	IsSubmitting      bool
	AttemptCount      int
	NextAttemptAt     *time.Time
	CreatedAt         time.Time
}

func (submission) TableName() string {
	return "text_submissions"
}

func (row *submission) isAcceptedBySMSC() bool {
	return row.Protocol == protocolSMPP && len(row.CarrierMessageIDs) == row.SegmentCount
}

// EnqueueText implements chat.TextCarrier. Without MM4, each member of a group gets a separate SMS.
func (s *Service) EnqueueText(ctx context.Context, tx *gorm.DB, text chat.OutboundText) error {
	row := submission{
		OrganizationID: text.OrganizationID, MessageID: text.MessageID, CompanyNumber: text.CompanyNumber,
		Recipients: text.Recipients, Participants: text.Participants, Body: text.Body, FileID: text.FileID,
		NextAttemptAt: new(s.Clock.Now()),
	}
	if s.SupportsMMS() && (text.FileID != nil || len(row.Participants) > 1) {
		row.Protocol, row.SegmentCount, row.CarrierMessageIDs = protocolMM4, 1, []string{uuid.NewString()}
		return gorm.G[submission](tx).Create(ctx, &row)
	}
	segments, err := smpp.SplitText(text.Body, 0)
	if err != nil {
		return err
	}
	rows := make([]submission, len(text.Recipients))
	for index, recipient := range text.Recipients {
		row.Protocol, row.SegmentCount, row.Recipients = protocolSMPP, len(segments), []string{recipient}
		rows[index] = row
	}
	return gorm.G[submission](tx).CreateInBatches(ctx, &rows, len(rows))
}

// CountQueued returns the number of unfinished rows in the outbox.
func (s *Service) CountQueued(ctx context.Context) (int64, error) {
	return gorm.G[submission](s.DB).Where("next_attempt_at IS NOT NULL").Count(ctx, "*")
}

// MarkQueuedUnconfirmed makes every queued text end as unconfirmed and unsent. A restore calls it,
// since those texts may have gone out after the backup.
func MarkQueuedUnconfirmed(ctx context.Context, db *gorm.DB) error {
	_, err := gorm.G[submission](db).Where("next_attempt_at IS NOT NULL").Update(ctx, "is_submitting", true)
	return err
}

// markSubmitting commits the intent to write a segment. A row that is claimed with this mark is never sent again.
func (s *Service) markSubmitting(ctx context.Context, row *submission) error {
	row.IsSubmitting, row.NextAttemptAt = true, new(s.Clock.Now().Add(claimDuration))
	return saveProgress(ctx, s.DB, row)
}

// postponeSubmission releases a row whose current segment the carrier certainly does not have.
func (s *Service) postponeSubmission(ctx context.Context, row *submission, delay time.Duration) error {
	row.IsSubmitting, row.NextAttemptAt = false, new(s.Clock.Now().Add(delay))
	return saveProgress(ctx, s.DB, row)
}

// finishSubmission ends the attempts of row. fallback is the outcome of the recipients that have no receipt yet.
// It wakes the workers, since a text on the other link may be waiting for row.
func (s *Service) finishSubmission(ctx context.Context, row *submission, fallback outcome) error {
	row.IsSubmitting, row.NextAttemptAt, row.Body = false, nil, ""
	defer s.Wake()
	return s.reportOutcomes(ctx, row, fallback, func(tx *gorm.DB) error { return saveProgress(ctx, tx, row) })
}

// saveProgress fails if the claim has expired and another worker has taken row.
func saveProgress(ctx context.Context, db *gorm.DB, row *submission) error {
	rowCount, err := gorm.G[submission](db).Where("id = ? AND attempt_count = ?", row.ID, row.AttemptCount).
		Select("body", "carrier_message_ids", "is_submitting", "next_attempt_at").Updates(ctx, *row)
	if err == nil && rowCount == 0 {
		return errClaimLost
	}
	return err
}
