package chat

import (
	"context"
	"errors"
	"regexp"
	"slices"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/organization"
)

const (
	maxTextLength = 1600
	// maxExternalNumberCount limits sending only: a larger group that a customer started still receives.
	maxExternalNumberCount = 9
)

// reachableNumberPattern matches E.164 numbers and short codes, and not withheld or alphanumeric senders.
var reachableNumberPattern = regexp.MustCompile(`^\+?[0-9]+$`)

// TextCarrier queues texts for the carrier.
type TextCarrier interface {
	// SupportsMMS reports whether pictures can be sent.
	SupportsMMS() bool
	// EnqueueText stores text in tx. A resend repeats text.MessageID with the recipients that failed.
	EnqueueText(ctx context.Context, tx *gorm.DB, text OutboundText) error
	// Wake is called after tx commits.
	Wake()
}

// OutboundText is everything of a message that a customer receives.
type OutboundText struct {
	MessageID      uuid.UUID
	OrganizationID uuid.UUID
	CompanyNumber  string
	Recipients     []string
	// Participants are all external numbers of the thread. A resend has fewer Recipients.
	Participants []string
	Body         string
	// FileID is the picture, or nil.
	FileID *uuid.UUID
}

// SetTextCarrier turns texting on. Call it before the server accepts requests.
func (s *Service) SetTextCarrier(carrier TextCarrier) {
	s.carrier = carrier
}

// buildOutboundText is the only way from a message to the carrier. It accepts the kinds that a customer may receive.
func buildOutboundText(thread Conversation, row *message, recipients []string) (OutboundText, error) {
	if row.Kind != apitypes.MessageKindText && row.Kind != apitypes.MessageKindImage {
		return OutboundText{}, ErrSMSAttachmentUnsupported.WithMessagef("a message of kind %s cannot be sent to a customer", row.Kind)
	}
	if utf8.RuneCountInString(row.Body) > maxTextLength {
		return OutboundText{}, ErrSMSTooLong
	}
	if len(thread.ExternalNumbers) > maxExternalNumberCount {
		return OutboundText{}, ErrTooManyRecipients
	}
	return OutboundText{
		MessageID:      row.ID,
		OrganizationID: thread.OrganizationID,
		CompanyNumber:  thread.CompanyNumber,
		Recipients:     recipients,
		Participants:   thread.ExternalNumbers,
		Body:           row.Body,
		FileID:         row.FileID,
	}, nil
}

// sendText appends row and queues it for every external number of the thread.
func (t *transaction) sendText(ctx context.Context, row *message) error {
	for _, number := range t.conversation.ExternalNumbers {
		row.Details.Deliveries = append(row.Details.Deliveries, apitypes.TextDelivery{E164: number, Status: apitypes.TextDeliveryStatusQueued})
	}
	if err := t.appendMessage(row); err != nil {
		return err
	}
	return t.enqueueText(ctx, row, t.conversation.ExternalNumbers)
}

func (t *transaction) enqueueText(ctx context.Context, row *message, recipients []string) error {
	carrier := t.service.carrier
	if carrier == nil {
		return ErrSMSNotConfigured
	}
	text, err := buildOutboundText(t.conversation, row, recipients)
	if err != nil {
		return err
	}
	if text.FileID != nil && !carrier.SupportsMMS() {
		return ErrMMSNotConfigured
	}
	if err := checkAddresses(ctx, t.db, text); err != nil {
		return err
	}
	t.onCommit(carrier.Wake)
	return carrier.EnqueueText(ctx, t.db, text)
}

// checkAddresses returns an error unless the organization still owns the sending number and may text every recipient.
func checkAddresses(ctx context.Context, db *gorm.DB, text OutboundText) error {
	companyNumber, err := organization.FindCompanyNumber(ctx, db, text.CompanyNumber)
	if errors.Is(err, apperror.ErrNotFound) || (err == nil && companyNumber.OrganizationID != text.OrganizationID) {
		return ErrCompanyNumberNotAllowed.WithMessagef("the organization no longer owns the thread's companyNumber")
	}
	if err != nil {
		return err
	}
	if slices.ContainsFunc(text.Recipients, func(number string) bool { return !reachableNumberPattern.MatchString(number) }) {
		return ErrRecipientUnreachable
	}
	isOptedOut, err := hasOptOut(db, text.OrganizationID, text.CompanyNumber, text.Recipients)
	if isOptedOut {
		return ErrOptedOut
	}
	return err
}
