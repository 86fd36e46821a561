package sms

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"ringwell/internal/chat"
	"ringwell/internal/sms/mm4"
)

// The keys are X-Mms-MM-Status-Code values in lower case. Deferred, Forwarded and Indeterminate are not final.
var reasonByReportStatus = map[string]failureReason{
	"expired":      reasonExpired,
	"rejected":     reasonRejected,
	"unrecognised": reasonRejected,
	"unreachable":  reasonUnreachable,
}

// HandleMM4 stores a message that the carrier sent to the numbers in envelopeRecipients.
func (s *Service) HandleMM4(ctx context.Context, message mm4.Message, envelopeRecipients []string) (err error) {
	switch message.Type {
	case mm4.ForwardRequest:
		err = s.receiveMultimedia(ctx, message, envelopeRecipients)
	case mm4.DeliveryReportRequest:
		err = s.receiveDeliveryReport(ctx, message)
	case mm4.ForwardResponse:
		return s.receiveForwardResponse(ctx, message)
	default:
		return nil // Read reports have no counterpart in a thread.
	}
	if err == nil && message.ResponseAddress != "" {
		s.queueResponse(mm4.NewResponse(message, s.Clock.Now()))
	}
	return err
}

func (s *Service) receiveMultimedia(ctx context.Context, message mm4.Message, envelopeRecipients []string) error {
	text := chat.InboundText{ID: deriveTextID(message.From, message.MessageID), From: message.From, Body: message.Text}
	if message.ContentError != nil {
		s.Logger.Warn("storing an incomplete MMS", "carrierMessageId", message.MessageID, "error", message.ContentError)
		text.IsIncomplete = true
	}
	for _, recipient := range slices.Concat(envelopeRecipients, message.To) {
		if number := s.normalizeNumber(recipient); !slices.Contains(text.To, number) {
			text.To = append(text.To, number)
		}
	}
	for _, attachment := range message.Attachments {
		text.Attachments = append(text.Attachments, chat.InboundAttachment{Name: attachment.Name, Content: attachment.Content})
	}
	err := s.receiveText(ctx, text)
	if errors.Is(err, chat.ErrUnknownCompanyNumber) {
		return fmt.Errorf("%w: %w", mm4.ErrRefused, err)
	}
	return err
}

func (s *Service) receiveDeliveryReport(ctx context.Context, report mm4.Message) error {
	received := receipt{CarrierMessageID: report.MessageID, Recipient: s.normalizeNumber(report.From)}
	status := strings.ToLower(report.Status)
	if reason, isFailure := reasonByReportStatus[status]; isFailure {
		received.FailureReason = &reason
	} else if status != "retrieved" {
		return nil
	}
	return s.storeReceipt(ctx, received)
}

func (s *Service) receiveForwardResponse(ctx context.Context, response mm4.Message) error {
	if !strings.HasPrefix(strings.ToLower(response.Status), "error") {
		return nil
	}
	s.Logger.Warn("carrier refused an MMS", "carrierMessageId", response.MessageID, "status", response.Status)
	return s.storeReceipt(ctx, receipt{CarrierMessageID: response.MessageID, FailureReason: new(reasonRejected)})
}

// queueResponse may drop response: the carrier then repeats its request, which is stored once.
func (s *Service) queueResponse(response mm4.Message) {
	select {
	case s.mm4Responses <- response:
	default:
		s.Logger.Warn("dropping MM4 response because the queue is full", "carrierMessageId", response.MessageID)
	}
}

// SendMM4Responses sends the queued responses to the carrier's relay until ctx ends.
func (s *Service) SendMM4Responses(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case response := <-s.mm4Responses:
			if _, err := s.MM4.Send(ctx, response, response.To, func() error { return nil }); err != nil && ctx.Err() == nil {
				s.Logger.Warn("send MM4 response", "carrierMessageId", response.MessageID, "error", err)
			}
		}
	}
}
