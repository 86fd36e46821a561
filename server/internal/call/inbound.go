package call

import (
	"context"
	"errors"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apperror"
	"ringwell/internal/blocklist"
	"ringwell/internal/call/pbx"
	"ringwell/internal/organization"
	"ringwell/internal/phonenumber"
)

// InboundRequest is a call as the carrier presents it.
type InboundRequest struct {
	LegID uuid.UUID
	// From is empty when the caller withholds the number.
	From     string
	FromName string
	To       string
}

// RouteInbound returns the users whom request rings. It returns ErrUnknownCompanyNumber unless the number
// belongs to an organization with an active plan, and ErrNoRecipient if its route is empty or every member
// blocks the caller.
func (s *Service) RouteInbound(ctx context.Context, request InboundRequest) (pbx.InboundCall, error) {
	companyNumber, directory, err := s.findCalledNumber(ctx, request.To)
	if err != nil {
		return pbx.InboundCall{}, err
	}
	caller := pbx.Party{
		Name:   removeControlCharacters(request.FromName),
		Number: phonenumber.NormalizeInbound(removeControlCharacters(request.From), directory.organization.Region),
	}
	recipients, err := s.listRouteRecipients(ctx, directory, companyNumber, caller)
	return pbx.InboundCall{LegID: request.LegID, Organization: directory.settings, Caller: caller, Recipients: recipients}, err
}

// findCalledNumber accepts E.164 with or without the plus sign, which many carriers omit.
func (s *Service) findCalledNumber(ctx context.Context, to string) (organization.CompanyNumber, *directory, error) {
	companyNumber, err := organization.FindCompanyNumber(ctx, s.db, "+"+strings.TrimPrefix(removeControlCharacters(to), "+"))
	if errors.Is(err, apperror.ErrNotFound) {
		return companyNumber, nil, ErrUnknownCompanyNumber
	}
	if err != nil {
		return companyNumber, nil, err
	}
	directory, err := s.loadDirectory(ctx, companyNumber.OrganizationID)
	if err == nil && directory.organization.SubscriptionStatus != organization.SubscriptionActive {
		err = ErrUnknownCompanyNumber.WithMessagef("the organization of %s has no active plan", companyNumber.E164)
	}
	return companyNumber, directory, err
}

func (s *Service) listRouteRecipients(
	ctx context.Context, directory *directory, companyNumber organization.CompanyNumber, caller pbx.Party,
) ([]pbx.Recipient, error) {
	colleagues, err := directory.listColleagues(ctx, gorm.Expr(
		"extensions.id IN (SELECT extension_id FROM company_number_routes WHERE company_number_id = ?)", companyNumber.ID))
	if err != nil {
		return nil, err
	}
	recipients, err := directory.buildRecipients(ctx, colleagues)
	if err != nil {
		return nil, err
	}
	for index := range recipients {
		recipients[index].LineLabel = companyNumber.Label
	}
	if recipients, err = s.removeBlockingRecipients(ctx, caller, recipients); err == nil && len(recipients) == 0 {
		return nil, ErrNoRecipient
	}
	return recipients, err
}

// removeBlockingRecipients also adds the call to the blocked log of each user whom it removes.
func (s *Service) removeBlockingRecipients(ctx context.Context, caller pbx.Party, recipients []pbx.Recipient) ([]pbx.Recipient, error) {
	if caller.IsColleague() || len(recipients) == 0 {
		return recipients, nil
	}
	userIDs := make([]uuid.UUID, len(recipients))
	for index, recipient := range recipients {
		userIDs[index] = recipient.Party.UserID
	}
	attempt := blocklist.Attempt{Kind: blocklist.KindCall, E164: caller.Number, OccurredAt: s.clock.Now()}
	blockingUserIDs, err := blocklist.ScreenRecipients(ctx, s.db, attempt, userIDs)
	return slices.DeleteFunc(recipients, func(recipient pbx.Recipient) bool {
		return slices.Contains(blockingUserIDs, recipient.Party.UserID)
	}), err
}

// checkNotBlocked returns the same error as do-not-disturb does, since a block is private.
func (s *Service) checkNotBlocked(ctx context.Context, caller pbx.Party, destination pbx.Destination) error {
	if destination.Recipient == nil {
		return nil
	}
	remaining, err := s.removeBlockingRecipients(ctx, caller, []pbx.Recipient{*destination.Recipient})
	if err == nil && len(remaining) == 0 {
		return pbx.ErrTargetUnavailable
	}
	return err
}

// removeControlCharacters also replaces invalid UTF-8. PostgreSQL would refuse either in the history row.
func removeControlCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) {
			return -1
		}
		return character
	}, text)
}
