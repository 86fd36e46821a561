package call

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"ringwell/internal/call/pbx"
	"ringwell/internal/organization"
	"ringwell/internal/phonenumber"
)

// authorizeOutboundCall is the only source of a pbx.OutboundCall. An empty callerID selects the first
// company number of userID.
func (d *directory) authorizeOutboundCall(ctx context.Context, userID uuid.UUID, callerID, e164 string) (pbx.OutboundCall, error) {
	if !d.hasTrunk {
		return pbx.OutboundCall{}, ErrOutsideCallsUnavailable
	}
	if err := checkDestination(d.organization, e164); err != nil {
		return pbx.OutboundCall{}, err
	}
	from, err := d.selectCallerID(ctx, userID, callerID)
	return pbx.OutboundCall{To: e164, From: from, FromName: d.organization.Name}, err
}

// checkDestination refuses premium-rate numbers and foreign countries unless the provider has allowed them.
func checkDestination(dialing organization.Organization, e164 string) error {
	if phonenumber.IsPremiumRate(e164) && !dialing.PremiumRateAllowed {
		return ErrDestinationNotAllowed.WithMessagef("%s is a premium-rate number", e164)
	}
	isInRegion := func(region string) bool { return phonenumber.IsDomestic(e164, region) }
	if !isInRegion(dialing.Region) && !slices.ContainsFunc(dialing.AllowedCountries, isInRegion) {
		return ErrDestinationNotAllowed.WithMessagef("%s is outside the allowed countries", e164)
	}
	return nil
}

func (d *directory) selectCallerID(ctx context.Context, userID uuid.UUID, callerID string) (string, error) {
	usable, err := organization.ListUsableCompanyNumbers(ctx, d.db, d.organization.ID, userID)
	if err != nil {
		return "", fmt.Errorf("list company numbers of user %s: %w", userID, err)
	}
	for _, number := range usable {
		if callerID == "" || callerID == number.E164 {
			return number.E164, nil
		}
	}
	if callerID == "" {
		return "", ErrOutsideCallsUnavailable.WithMessagef("no company number is assigned to user %s", userID)
	}
	return "", ErrInvalidCallerID
}

// FilterLapsedOrganizations returns those of organizationIDs that have no active plan.
func (s *Service) FilterLapsedOrganizations(ctx context.Context, organizationIDs []uuid.UUID) ([]uuid.UUID, error) {
	var lapsedIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&organization.Organization{}).
		Where("id IN ? AND subscription_status <> ?", organizationIDs, organization.SubscriptionActive).Pluck("id", &lapsedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("check plans of %d organizations: %w", len(organizationIDs), err)
	}
	return lapsedIDs, nil
}
