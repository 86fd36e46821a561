package call

import (
	"context"
	"errors"
	"fmt"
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

const maxCarrierTextLength = 100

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
	companyNumber, err := s.findCalledNumber(ctx, sanitizeCarrierText(request.To))
	if err != nil {
		return pbx.InboundCall{}, err
	}
	directory, err := s.loadDirectory(ctx, companyNumber.OrganizationID)
	if err != nil {
		return pbx.InboundCall{}, err
	}
	if directory.organization.SubscriptionStatus != organization.SubscriptionActive {
		return pbx.InboundCall{}, ErrUnknownCompanyNumber.WithMessagef("the organization of %s has no active plan", companyNumber.E164)
	}
	caller := pbx.Party{
		Name:   sanitizeCarrierText(request.FromName),
		Number: phonenumber.NormalizeInbound(sanitizeCarrierText(request.From), directory.organization.Region),
	}
	recipients, err := s.listRouteRecipients(ctx, directory, companyNumber, caller)
	return pbx.InboundCall{LegID: request.LegID, Organization: directory.settings, Caller: caller, Recipients: recipients}, err
}

// findCalledNumber accepts the forms that carriers use: E.164 with or without the plus sign, or national.
func (s *Service) findCalledNumber(ctx context.Context, to string) (organization.CompanyNumber, error) {
	var regions []string
	if err := s.db.WithContext(ctx).Model(&organization.Organization{}).Distinct().Order("region").Pluck("region", &regions).Error; err != nil {
		return organization.CompanyNumber{}, fmt.Errorf("list regions: %w", err)
	}
	candidates := []string{"+" + strings.TrimPrefix(to, "+")}
	for _, region := range regions {
		candidates = append(candidates, phonenumber.NormalizeInbound(to, region))
	}
	for _, e164 := range candidates {
		if companyNumber, err := organization.FindCompanyNumber(ctx, s.db, e164); !errors.Is(err, apperror.ErrNotFound) {
			return companyNumber, err
		}
	}
	return organization.CompanyNumber{}, ErrUnknownCompanyNumber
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

// sanitizeCarrierText returns text as short, valid UTF-8 without control characters, so that it can be stored.
func sanitizeCarrierText(text string) string {
	characters := slices.DeleteFunc([]rune(text), unicode.IsControl)
	return string(characters[:min(len(characters), maxCarrierTextLength)])
}
