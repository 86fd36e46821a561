package sms

import (
	"context"
	"errors"

	"ringwell/internal/sms/mm4"
)

// SubmitMMS sends the due MMS of the outbox. Every node may run it.
func (s *Service) SubmitMMS(ctx context.Context) error {
	return s.submitDueRows(ctx, s.SupportsMMS, selectProtocol(protocolMM4), s.submitMultimedia)
}

func (s *Service) submitMultimedia(ctx context.Context, row *submission) error {
	recipients, err := s.listOpenRecipients(ctx, row)
	if err != nil {
		return err
	}
	if len(recipients) == 0 {
		return s.finishSubmission(ctx, row, outcomeQueued)
	}
	message, err := s.buildForwardRequest(ctx, row)
	if err != nil {
		return s.handlePictureError(ctx, row, err)
	}
	refused, err := s.MM4.Send(ctx, message, recipients, func() error { return s.markSubmitting(ctx, row) })
	for _, recipient := range refused {
		if err := s.failRecipient(ctx, row, recipient, reasonInvalidNumber); err != nil {
			return err
		}
	}
	if err != nil {
		return s.handleSendError(ctx, row, err)
	}
	return s.finishSubmission(ctx, row, outcomeSent)
}

// handlePictureError never postpones row, since that would delay its recipients' later MMS for up to queueTimeout.
func (s *Service) handlePictureError(ctx context.Context, row *submission, err error) error {
	s.Logger.Warn("load MMS picture", "messageId", row.MessageID, "error", err)
	if errors.Is(err, errPictureTooLarge) {
		return s.finishSubmission(ctx, row, newFailure(reasonTooLarge))
	}
	return s.finishSubmission(ctx, row, newFailure(reasonUnknown))
}

func (s *Service) handleSendError(ctx context.Context, row *submission, err error) error {
	s.Logger.Warn("MM4 submission failed", "messageId", row.MessageID, "error", err)
	switch {
	case errors.Is(err, mm4.ErrUnconfirmed):
		return s.finishSubmission(ctx, row, outcomeUnconfirmed)
	case errors.Is(err, mm4.ErrRejected):
		return s.finishSubmission(ctx, row, newFailure(reasonRejected))
	default:
		return s.postponeSubmission(ctx, row, retryBackoff.GetDelay(row.AttemptCount))
	}
}

// listOpenRecipients reports those who have opted out as undelivered, and returns the recipients that
// have no outcome yet. A retry therefore never reaches someone whom an earlier attempt gave up on.
func (s *Service) listOpenRecipients(ctx context.Context, row *submission) (recipients []string, err error) {
	for _, recipient := range row.Recipients {
		isOptedOut, err := s.Chat.IsOptedOut(ctx, row.OrganizationID, row.CompanyNumber, recipient)
		if isOptedOut {
			err = s.failRecipient(ctx, row, recipient, reasonOptedOut)
		}
		if err != nil {
			return nil, err
		}
	}
	deliveries, err := listDeliveries(ctx, s.DB, row, outcomeQueued)
	for _, delivery := range deliveries {
		if delivery.Status == outcomeQueued.status {
			recipients = append(recipients, delivery.E164)
		}
	}
	return recipients, err
}

func (s *Service) failRecipient(ctx context.Context, row *submission, recipient string, reason failureReason) error {
	return s.storeReceipt(ctx, receipt{CarrierMessageID: row.CarrierMessageIDs[0], Recipient: recipient, FailureReason: &reason})
}

func (s *Service) buildForwardRequest(ctx context.Context, row *submission) (mm4.Message, error) {
	message := mm4.Message{
		Type: mm4.ForwardRequest, TransactionID: row.CarrierMessageIDs[0], MessageID: row.CarrierMessageIDs[0],
		From: row.CompanyNumber, To: row.Participants, ResponseAddress: mm4.GetSystemAddress(s.MM4.LocalDomain),
		Date: s.Clock.Now(), Text: row.Body,
	}
	if row.FileID == nil {
		return message, nil
	}
	picture, err := s.loadPicture(ctx, *row.FileID)
	message.Attachments = []mm4.Attachment{picture}
	return message, err
}
