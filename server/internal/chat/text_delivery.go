package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

// UpdateDeliveries records the carrier's outcomes for messageID, as listOutcomes returns them. listOutcomes runs in
// the same transaction and under the conversation's lock, so no resend commits between its reads and the update.
func (s *Service) UpdateDeliveries(
	ctx context.Context, messageID uuid.UUID, listOutcomes func(tx *gorm.DB) ([]apitypes.TextDelivery, error),
) error {
	return s.transact(ctx, func(t *transaction) error {
		if err := t.lockConversation("id = (SELECT conversation_id FROM messages WHERE id = ?)", messageID); err != nil {
			return fmt.Errorf("lock conversation of message %s: %w", messageID, err)
		}
		outcomes, err := listOutcomes(t.db)
		if err != nil {
			return err
		}
		var row message
		if err := t.db.Select(messageColumns).Take(&row, "id = ?", messageID).Error; err != nil {
			return fmt.Errorf("load message %s: %w", messageID, err)
		}
		if !row.applyOutcomes(outcomes) {
			return nil
		}
		return t.saveMessage(&row)
	})
}

// applyOutcomes ignores a status that would undo a more definite one, such as a late "sent" after "undelivered".
func (m *message) applyOutcomes(outcomes []apitypes.TextDelivery) (isChanged bool) {
	for _, outcome := range outcomes {
		for index, current := range m.Details.Deliveries {
			if current.E164 == outcome.E164 && getDeliveryRank(outcome.Status) > getDeliveryRank(current.Status) {
				m.Details.Deliveries[index] = outcome
				isChanged = true
			}
		}
	}
	return isChanged
}

// getDeliveryRank orders statuses by how definite they are.
func getDeliveryRank(status apitypes.TextDeliveryStatus) int {
	switch status {
	case apitypes.TextDeliveryStatusQueued:
		return 0
	case apitypes.TextDeliveryStatusUnconfirmed:
		return 1
	case apitypes.TextDeliveryStatusSent:
		return 2
	default:
		return 3
	}
}

// ResendText queues actor's own text again for the recipients whose delivery is undelivered or unconfirmed.
func (s *Service) ResendText(ctx context.Context, actor auth.Actor, messageID uuid.UUID) (apitypes.Message, error) {
	return s.changeMessage(ctx, actor, messageID, func(t *transaction, row *message) error {
		if !row.isSentBy(actor.UserID) {
			return ErrNotSender
		}
		var recipients []string
		for index, delivery := range row.Details.Deliveries {
			if delivery.Status == apitypes.TextDeliveryStatusUndelivered || delivery.Status == apitypes.TextDeliveryStatusUnconfirmed {
				recipients = append(recipients, delivery.E164)
				row.Details.Deliveries[index] = apitypes.TextDelivery{E164: delivery.E164, Status: apitypes.TextDeliveryStatusQueued}
			}
		}
		if len(recipients) == 0 {
			return ErrNothingToResend
		}
		if err := t.enqueueText(ctx, row, recipients); err != nil {
			return err
		}
		return t.saveMessage(row)
	})
}
