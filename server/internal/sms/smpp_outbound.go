package sms

import (
	"context"
	"errors"
	"time"

	"github.com/linxGnu/gosmpp/data"
	"github.com/linxGnu/gosmpp/pdu"

	"ringwell/internal/sms/smpp"
)

var reasonByReceiptState = map[smpp.State]failureReason{
	smpp.StateExpired:       reasonExpired,
	smpp.StateDeleted:       reasonRejected,
	smpp.StateUndeliverable: reasonUnreachable,
	smpp.StateRejected:      reasonRejected,
}

// SubmitSMS sends the due SMS of the outbox, if this node is bound.
func (s *Service) SubmitSMS(ctx context.Context) error {
	return s.submitDueRows(ctx, s.IsBound, selectProtocol(protocolSMPP), s.submitSegments)
}

// submitSegments continues after the segments that an earlier attempt has sent.
func (s *Service) submitSegments(ctx context.Context, row *submission) error {
	isOptedOut, err := s.Chat.IsOptedOut(ctx, row.OrganizationID, row.CompanyNumber, row.Recipients[0])
	if err != nil {
		return err
	}
	if isOptedOut && !row.isAcceptedBySMSC() {
		return s.finishSubmission(ctx, row, newFailure(reasonOptedOut))
	}
	segments, err := smpp.SplitText(row.Body, byte(row.ID))
	if err != nil {
		return err
	}
	for _, segment := range segments[len(row.CarrierMessageIDs):] {
		request, err := smpp.NewSubmission(row.CompanyNumber, row.Recipients[0], segment)
		if err != nil {
			return s.finishSubmission(ctx, row, newFailure(reasonInvalidNumber))
		}
		if err := errors.Join(s.segmentLimiter.Wait(ctx), s.markSubmitting(ctx, row)); err != nil {
			return err
		}
		carrierMessageID, err := s.submitSegment(request)
		if err != nil {
			return s.handleSubmitError(ctx, row, err)
		}
		row.IsSubmitting, row.CarrierMessageIDs = false, append(row.CarrierMessageIDs, carrierMessageID)
		if err := saveProgress(ctx, s.DB, row); err != nil {
			return err
		}
	}
	return s.finishSubmission(ctx, row, outcomeSent)
}

func (s *Service) submitSegment(request *pdu.SubmitSM) (carrierMessageID string, err error) {
	s.sessionMutex.RLock()
	defer s.sessionMutex.RUnlock()
	if s.session == nil {
		return "", smpp.ErrNotSent
	}
	return s.session.Submit(request)
}

func (s *Service) handleSubmitError(ctx context.Context, row *submission, err error) error {
	if errors.Is(err, smpp.ErrNotSent) {
		return s.postponeSubmission(ctx, row, 0)
	}
	s.Logger.Warn("submit_sm failed", "messageId", row.MessageID, "error", err)
	refusal, isRefusal := errors.AsType[smpp.StatusError](err)
	if !isRefusal {
		return s.finishSubmission(ctx, row, outcomeUnconfirmed)
	}
	switch refusal.Status {
	case data.ESME_RTHROTTLED:
		// The carrier's limit covers the whole link, so the next segment waits one more interval.
		s.segmentLimiter.ReserveN(time.Now(), 1)
		return s.postponeSubmission(ctx, row, retryBackoff.GetDelay(row.AttemptCount))
	case data.ESME_RMSGQFUL, data.ESME_RINVBNDSTS, data.ESME_RX_T_APPN:
		return s.postponeSubmission(ctx, row, retryBackoff.GetDelay(row.AttemptCount))
	case data.ESME_RINVDSTADR:
		return s.finishSubmission(ctx, row, newFailure(reasonInvalidNumber))
	case data.ESME_RSYSERR:
		return s.finishSubmission(ctx, row, newFailure(reasonUnknown))
	default:
		return s.finishSubmission(ctx, row, newFailure(reasonRejected))
	}
}

// HandleReceipt implements smpp.Handler.
func (s *Service) HandleReceipt(ctx context.Context, received smpp.Receipt) error {
	if received.State == smpp.StateDelivered {
		return s.storeReceipt(ctx, receipt{CarrierMessageID: received.CarrierMessageID})
	}
	if reason, isFailure := reasonByReceiptState[received.State]; isFailure {
		return s.storeReceipt(ctx, receipt{CarrierMessageID: received.CarrierMessageID, FailureReason: &reason})
	}
	return nil
}
