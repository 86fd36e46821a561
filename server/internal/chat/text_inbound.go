package chat

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/blocklist"
	"ringwell/internal/files"
	"ringwell/internal/organization"
	"ringwell/internal/phonenumber"
)

const incompleteTextNotice = "[Part of this message was too large or unreadable. Ask the sender to send it again.]"

// InboundText is an SMS or MMS from a customer.
type InboundText struct {
	// ID makes ReceiveText idempotent: a text with the same ID is stored once.
	ID   uuid.UUID
	From string
	// To lists every recipient. Company numbers must be in E.164.
	To          []string
	Body        string
	Attachments []InboundAttachment
	// IsIncomplete appends a notice of the missing content to Body.
	IsIncomplete bool
	Consent      ConsentChange
}

// InboundAttachment is one media part of an MMS.
type InboundAttachment struct {
	Name    string
	Content []byte
}

// ReceiveText stores text in the thread of each company number in text.To, and returns after the commit.
// It returns ErrUnknownCompanyNumber when there is no such number.
func (s *Service) ReceiveText(ctx context.Context, text InboundText) error {
	var result error = ErrUnknownCompanyNumber
	for _, recipient := range text.To {
		companyNumber, err := organization.FindCompanyNumber(ctx, s.db, recipient)
		if errors.Is(err, apperror.ErrNotFound) {
			continue
		}
		if err == nil {
			err = s.receiveTextAt(ctx, companyNumber, text)
		}
		if err != nil {
			return fmt.Errorf("receive text %s: %w", text.ID, err)
		}
		result = nil
	}
	return result
}

func (s *Service) receiveTextAt(ctx context.Context, companyNumber organization.CompanyNumber, text InboundText) error {
	tenant, err := organization.GetOrganization(ctx, s.db, companyNumber.OrganizationID)
	if err != nil {
		return err
	}
	sender := phonenumber.NormalizeInbound(text.From, tenant.Region)
	externalNumbers := []string{sender}
	for _, recipient := range text.To {
		if number := phonenumber.NormalizeInbound(recipient, tenant.Region); number != companyNumber.E164 {
			externalNumbers = append(externalNumbers, number)
		}
	}
	rows, err := s.buildInboundMessages(ctx, companyNumber, sender, text)
	if err != nil {
		return err
	}
	return s.transact(ctx, func(t *transaction) error {
		if err := t.lockTextThread(companyNumber, externalNumbers); err != nil {
			return err
		}
		var storedCount int64
		if err := t.db.Model(&message{}).Where("id = ?", rows[0].ID).Count(&storedCount).Error; err != nil || storedCount > 0 {
			return err
		}
		if err := t.applyConsent(sender, text.Consent); err != nil {
			return err
		}
		blockingIDs, isDiscarded, err := t.routeText(ctx, companyNumber, sender)
		if err != nil || isDiscarded {
			return err
		}
		return t.appendInboundMessages(ctx, rows, blockingIDs)
	})
}

// buildInboundMessages stores the attachments and returns one message for each, then one for the body.
// The files expire unless appendInboundMessages claims them.
func (s *Service) buildInboundMessages(
	ctx context.Context, companyNumber organization.CompanyNumber, sender string, text InboundText,
) ([]*message, error) {
	albumID := uuid.NewSHA1(text.ID, []byte(companyNumber.E164))
	var rows []*message
	for _, attachment := range text.Attachments {
		file, err := s.files.Store(ctx, files.Upload{
			OrganizationID: companyNumber.OrganizationID, Name: attachment.Name, Content: bytes.NewReader(attachment.Content),
		})
		if err != nil {
			return nil, err
		}
		row := &message{Kind: apitypes.MessageKindFile, FileID: &file.ID, Details: messageDetails{Attachment: new(file.ToAttachment())}}
		if file.IsImage() {
			row.Kind = apitypes.MessageKindImage
			row.Details.AlbumID = &albumID
		}
		rows = append(rows, row)
	}
	if text.IsIncomplete {
		text.Body = strings.TrimSpace(text.Body + "\n" + incompleteTextNotice)
	}
	if len(rows) == 0 || !isBlank(text.Body) {
		// PostgreSQL's text type cannot hold NUL.
		rows = append(rows, &message{Kind: apitypes.MessageKindText, Body: strings.ReplaceAll(text.Body, "\x00", "")})
	}
	for index, row := range rows {
		row.ID = uuid.NewSHA1(albumID, fmt.Append(nil, index))
		row.SenderNumber = &sender
	}
	return rows, nil
}

// routeText activates the route members who should get a text from sender. It returns the recipients who
// block sender, and whether that is all of them.
func (t *transaction) routeText(
	ctx context.Context, companyNumber organization.CompanyNumber, sender string,
) (blockingIDs []uuid.UUID, isDiscarded bool, err error) {
	activeIDs, joiningIDs, err := t.listTextRecipients(ctx, companyNumber)
	if err != nil {
		return nil, false, err
	}
	recipientIDs := slices.Concat(activeIDs, joiningIDs)
	attempt := blocklist.Attempt{Kind: blocklist.KindSMS, E164: sender, OccurredAt: t.now}
	if blockingIDs, err = blocklist.ScreenRecipients(ctx, t.db, attempt, recipientIDs); err != nil {
		return nil, false, err
	}
	// A number with no route has no recipients. Its texts are kept for whoever is routed later.
	isDiscarded = len(recipientIDs) > 0 && len(blockingIDs) == len(recipientIDs)
	return blockingIDs, isDiscarded, t.activateMembers(excludeIDs(joiningIDs, blockingIDs...), 0)
}

// listTextRecipients returns the active members, and the route members who never joined.
// When no member remains, the route members who left are among the latter.
func (t *transaction) listTextRecipients(
	ctx context.Context, companyNumber organization.CompanyNumber,
) (activeIDs, joiningIDs []uuid.UUID, err error) {
	var memberships []Membership
	err = t.db.Joins("JOIN users ON users.id = user_id AND users.is_active").
		Where("conversation_id = ?", t.conversation.ID).Find(&memberships).Error
	if err != nil {
		return nil, nil, fmt.Errorf("list members of conversation %s: %w", t.conversation.ID, err)
	}
	var leftIDs []uuid.UUID
	for _, membership := range memberships {
		if membership.State == stateActive {
			activeIDs = append(activeIDs, membership.UserID)
		} else if membership.hasLeft() {
			leftIDs = append(leftIDs, membership.UserID)
		}
	}
	routeUserIDs, err := listRouteUserIDs(ctx, t.db, companyNumber)
	if len(activeIDs) == 0 {
		return nil, routeUserIDs, err
	}
	return activeIDs, excludeIDs(routeUserIDs, slices.Concat(activeIDs, leftIDs)...), err
}

func (t *transaction) appendInboundMessages(ctx context.Context, rows []*message, blockingIDs []uuid.UUID) error {
	for _, row := range rows {
		if row.FileID != nil {
			if _, err := t.service.files.Claim(ctx, t.db, nil, *row.FileID); err != nil {
				return err
			}
		}
		row.HiddenFromUserIDs = blockingIDs
		if err := t.appendMessage(row); err != nil {
			return err
		}
	}
	return nil
}
