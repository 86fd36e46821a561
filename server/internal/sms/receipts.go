package sms

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"ringwell/internal/apitypes"
)

// failureReason is a value of TextDelivery.reason.
type failureReason string

const (
	reasonExpired       failureReason = "expired"
	reasonInvalidNumber failureReason = "invalid_number"
	reasonOptedOut      failureReason = "opted_out"
	reasonRejected      failureReason = "rejected"
	reasonTooLarge      failureReason = "too_large"
	reasonUnknown       failureReason = "unknown"
	reasonUnreachable   failureReason = "unreachable"
)

// outcome is what is known of a text for one recipient.
type outcome struct {
	status apitypes.TextDeliveryStatus
	reason failureReason
}

var (
	outcomeQueued      = outcome{status: apitypes.TextDeliveryStatusQueued}
	outcomeSent        = outcome{status: apitypes.TextDeliveryStatusSent}
	outcomeDelivered   = outcome{status: apitypes.TextDeliveryStatusDelivered}
	outcomeUnconfirmed = outcome{status: apitypes.TextDeliveryStatusUnconfirmed}
)

func newFailure(reason failureReason) outcome {
	return outcome{status: apitypes.TextDeliveryStatusUndelivered, reason: reason}
}

// receipt is a final outcome of one segment. Intermediate states are not stored.
type receipt struct {
	ID               int64
	CarrierMessageID string
	// Recipient is empty when the receipt applies to every recipient.
	Recipient string
	// FailureReason is nil when the segment was delivered.
	FailureReason *failureReason
	CreatedAt     time.Time
}

func (receipt) TableName() string {
	return "text_receipts"
}

// storeReceipt commits received before it looks for its submission, and a submission commits its
// carrier ids before it looks for receipts. Whichever comes second therefore sees both.
func (s *Service) storeReceipt(ctx context.Context, received receipt) error {
	if err := gorm.G[receipt](s.DB).Create(ctx, &received); err != nil {
		return fmt.Errorf("store receipt: %w", err)
	}
	// With ORDER BY id and LIMIT 1, the planner would scan the primary key instead of the index on carrier_message_ids.
	rows, err := gorm.G[submission](s.DB).Where("carrier_message_ids @> ARRAY[?::text]", received.CarrierMessageID).Find(ctx)
	if err != nil {
		return fmt.Errorf("find submission of receipt: %w", err)
	}
	if len(rows) == 0 {
		return nil
	}
	// A carrier may reuse an id, so the newest submission takes the receipt.
	newest := slices.MaxFunc(rows, func(first, second submission) int { return cmp.Compare(first.ID, second.ID) })
	return s.reportOutcomes(ctx, &newest, outcomeQueued, func(*gorm.DB) error { return nil })
}

// reportOutcomes runs save and updates the message's deliveries in one transaction.
// chat ignores an outcome that is less definite than the one it has.
func (s *Service) reportOutcomes(ctx context.Context, row *submission, fallback outcome, save func(tx *gorm.DB) error) error {
	err := s.Chat.UpdateDeliveries(ctx, row.MessageID, func(tx *gorm.DB) ([]apitypes.TextDelivery, error) {
		if err := save(tx); err != nil {
			return nil, err
		}
		return listDeliveries(ctx, tx, row, fallback)
	})
	if err != nil {
		return fmt.Errorf("report outcome of text %d: %w", row.ID, err)
	}
	return nil
}

// listDeliveries leaves out the recipients to whom the user has resent the message since.
func listDeliveries(ctx context.Context, tx *gorm.DB, row *submission, fallback outcome) ([]apitypes.TextDelivery, error) {
	receipts, err := gorm.G[receipt](tx).
		Where("carrier_message_id = ANY(?) AND created_at >= ?", row.CarrierMessageIDs, row.CreatedAt).Order("id").Find(ctx)
	if err != nil {
		return nil, err
	}
	resends, err := gorm.G[submission](tx).Where("message_id = ? AND id > ?", row.MessageID, row.ID).Find(ctx)
	if err != nil {
		return nil, err
	}
	var deliveries []apitypes.TextDelivery
	for _, recipient := range row.Recipients {
		if !slices.ContainsFunc(resends, func(resend submission) bool { return slices.Contains(resend.Recipients, recipient) }) {
			result := row.getOutcome(recipient, receipts, fallback)
			deliveries = append(deliveries, apitypes.TextDelivery{E164: recipient, Status: result.status, Reason: string(result.reason)})
		}
	}
	return deliveries, nil
}

// getOutcome is delivered when every segment is, and undelivered when any is. A segment's first receipt counts.
func (row *submission) getOutcome(recipient string, receipts []receipt, fallback outcome) outcome {
	deliveredCount := 0
	for _, carrierMessageID := range row.CarrierMessageIDs {
		index := slices.IndexFunc(receipts, func(candidate receipt) bool {
			return candidate.CarrierMessageID == carrierMessageID && (candidate.Recipient == "" || candidate.Recipient == recipient)
		})
		switch {
		case index < 0:
		case receipts[index].FailureReason != nil:
			return newFailure(*receipts[index].FailureReason)
		default:
			deliveredCount++
		}
	}
	if deliveredCount == row.SegmentCount {
		return outcomeDelivered
	}
	return fallback
}
