package chat

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/organization"
	"ringwell/internal/phonenumber"
)

// OpenSMSConversation returns the thread of a company number and a set of external numbers, and creates it if needed.
// A member of the number's route sees all of it; anyone else sees it from their own first message onward.
func (s *Service) OpenSMSConversation(
	ctx context.Context, actor auth.Actor, request apitypes.OpenSmsConversationRequest,
) (apitypes.Conversation, error) {
	if s.carrier == nil {
		return apitypes.Conversation{}, ErrSMSNotConfigured
	}
	companyNumber, err := s.getUsableCompanyNumber(ctx, actor, request.CompanyNumber)
	if err != nil {
		return apitypes.Conversation{}, err
	}
	externalNumbers, err := s.parseExternalNumbers(ctx, companyNumber, request.ExternalNumbers)
	if err != nil {
		return apitypes.Conversation{}, err
	}
	return s.transactAndGet(ctx, actor, func(t *transaction) error {
		if err := t.lockTextThread(companyNumber, externalNumbers); err != nil {
			return err
		}
		return t.enterTextThread(ctx, actor.UserID, companyNumber)
	})
}

func (s *Service) getUsableCompanyNumber(ctx context.Context, actor auth.Actor, e164 string) (organization.CompanyNumber, error) {
	numbers, err := organization.ListUsableCompanyNumbers(ctx, s.db, actor.OrganizationID, actor.UserID)
	if err != nil {
		return organization.CompanyNumber{}, err
	}
	index := slices.IndexFunc(numbers, func(number organization.CompanyNumber) bool { return number.E164 == e164 })
	if index < 0 {
		return organization.CompanyNumber{}, ErrCompanyNumberNotAllowed
	}
	return numbers[index], nil
}

func (s *Service) parseExternalNumbers(ctx context.Context, companyNumber organization.CompanyNumber, inputs []string) ([]string, error) {
	tenant, err := organization.GetOrganization(ctx, s.db, companyNumber.OrganizationID)
	if err != nil {
		return nil, err
	}
	numbers := make([]string, len(inputs))
	for index, input := range inputs {
		number, err := phonenumber.Parse(input, tenant.Region)
		if err != nil || number.E164 == companyNumber.E164 {
			return nil, ErrExternalNumberInvalid.WithField(fmt.Sprintf("externalNumbers.%d", index), "must be a phone number other than companyNumber")
		}
		numbers[index] = number.E164
	}
	return numbers, nil
}

// lockTextThread gets or creates the thread. The order and repeats of externalNumbers do not matter.
func (t *transaction) lockTextThread(companyNumber organization.CompanyNumber, externalNumbers []string) error {
	externalNumbers = slices.Compact(slices.Sorted(slices.Values(externalNumbers)))
	_, err := t.createConversation(Conversation{
		OrganizationID:  companyNumber.OrganizationID,
		Type:            typeSMS,
		UniqueKey:       new(companyNumber.E164 + ":" + strings.Join(externalNumbers, ",")),
		CompanyNumber:   companyNumber.E164,
		ExternalNumbers: externalNumbers,
	})
	return err
}

// enterTextThread gives userID a membership, and leaves an active or ended one as it is.
func (t *transaction) enterTextThread(ctx context.Context, userID uuid.UUID, companyNumber organization.CompanyNumber) error {
	membership, err := getMembership(t.db, t.conversation.ID, userID)
	if !errors.Is(err, ErrConversationNotFound) && membership.State != statePending {
		return err
	}
	routeUserIDs, err := listRouteUserIDs(ctx, t.db, companyNumber)
	if err != nil {
		return err
	}
	if slices.Contains(routeUserIDs, userID) {
		return t.activateMembers([]uuid.UUID{userID}, 0)
	}
	// The zero bounds make the visible range empty.
	pending := Membership{ConversationID: t.conversation.ID, UserID: userID, State: statePending, LastReadAt: t.now, JoinedAt: t.now}
	return t.db.Clauses(clause.OnConflict{DoNothing: true}).Create(&pending).Error
}

// activateTeammates adds userIDs to the locked SMS thread. Anyone may open one, so a user
// outside its route gets no more history than adder sees.
func (t *transaction) activateTeammates(ctx context.Context, adder Membership, userIDs []uuid.UUID) error {
	companyNumber, err := organization.FindCompanyNumber(ctx, t.db, t.conversation.CompanyNumber)
	var routeUserIDs []uuid.UUID
	if err == nil {
		routeUserIDs, err = listRouteUserIDs(ctx, t.db, companyNumber)
	}
	if err != nil && !errors.Is(err, apperror.ErrNotFound) {
		return err
	}
	unroutedIDs := excludeIDs(userIDs, routeUserIDs...)
	if err := t.activateMembers(unroutedIDs, adder.VisibleAfterSequenceNumber); err != nil {
		return err
	}
	return t.activateMembers(excludeIDs(userIDs, unroutedIDs...), 0)
}

func listRouteUserIDs(ctx context.Context, db *gorm.DB, companyNumber organization.CompanyNumber) ([]uuid.UUID, error) {
	extensions, err := organization.ListRouteExtensions(ctx, db, companyNumber.ID)
	var userIDs []uuid.UUID
	for _, extension := range extensions {
		if !slices.Contains(userIDs, extension.OwnerUserID) {
			userIDs = append(userIDs, extension.OwnerUserID)
		}
	}
	return userIDs, err
}
