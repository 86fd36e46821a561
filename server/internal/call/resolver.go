package call

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/call/pbx"
	"ringwell/internal/optional"
	"ringwell/internal/organization"
	"ringwell/internal/phonenumber"
)

// resolver turns the targets that one actor names into destinations. Dialing, transfers, invitations and
// verification all use it, so none of them can bypass the dialing policy.
type resolver struct {
	*directory
	actor auth.Actor
	// callerID is the company number that the actor has chosen, or empty for the default.
	callerID string
}

func (s *Service) newResolver(ctx context.Context, actor auth.Actor) (*resolver, error) {
	directory, err := s.loadDirectory(ctx, actor.OrganizationID)
	if err != nil {
		return nil, err
	}
	return &resolver{directory: directory, actor: actor}, nil
}

// describeNewCall refuses a callID that the history already holds, unless it is the actor's call in progress.
func (r *resolver) describeNewCall(ctx context.Context, callID uuid.UUID) (pbx.NewCall, error) {
	conflictCount, err := gorm.G[callRow](r.db).
		Where("id = ? AND (user_id <> ? OR state = ?)", callID, r.actor.UserID, apitypes.CallStateEnded).
		Count(ctx, "*")
	if err != nil {
		return pbx.NewCall{}, fmt.Errorf("check call id %s: %w", callID, err)
	}
	if conflictCount > 0 {
		return pbx.NewCall{}, pbx.ErrInvalidState.WithMessagef("call id %s is not available", callID)
	}
	callers, err := r.listColleagues(ctx, gorm.Expr("users.id = ?", r.actor.UserID))
	if err != nil {
		return pbx.NewCall{}, err
	}
	if len(callers) == 0 {
		return pbx.NewCall{}, apperror.ErrUnauthorized
	}
	return pbx.NewCall{
		CallRef:      pbx.CallRef{Actor: r.actor, CallID: callID},
		Organization: r.settings,
		Caller:       callers[0].toParty(),
	}, nil
}

func (r *resolver) resolveTargets(ctx context.Context, targets []apitypes.CallTarget) ([]pbx.Destination, error) {
	if len(targets) == 0 {
		return nil, apperror.NewInvalidField("targets", "must not be empty")
	}
	destinations := make([]pbx.Destination, len(targets))
	for index, target := range targets {
		var err error
		if destinations[index], err = r.resolveTarget(ctx, target); err != nil {
			return nil, err
		}
	}
	return destinations, nil
}

func (r *resolver) resolveTarget(ctx context.Context, target apitypes.CallTarget) (pbx.Destination, error) {
	if target.UserID != nil {
		notFound := apperror.ErrNotFound.WithMessagef("user %s does not exist", *target.UserID)
		return r.findRecipient(ctx, gorm.Expr("users.id = ?", *target.UserID), notFound)
	}
	dialed, err := classifyNumber(optional.GetValue(target.Number), r.organization)
	if err != nil {
		return pbx.Destination{}, err
	}
	if dialed.Kind == phonenumber.KindExtension {
		notFound := ErrUnknownExtension.WithMessagef("extension %s does not exist", dialed.Number)
		return r.findRecipient(ctx, gorm.Expr("extensions.number = ?", dialed.Number), notFound)
	}
	outbound, err := r.authorizeOutboundCall(ctx, r.actor.UserID, r.callerID, dialed.Number)
	outbound.PostDialDigits = dialed.PostDialDigits
	return pbx.Destination{Outbound: &outbound}, err
}

func (r *resolver) resolveMobileNumber(ctx context.Context, number string) (pbx.OutboundCall, error) {
	dialed, err := classifyNumber(number, r.organization)
	if err != nil {
		return pbx.OutboundCall{}, err
	}
	if dialed.Kind != phonenumber.KindExternal || dialed.PostDialDigits != "" {
		return pbx.OutboundCall{}, ErrInvalidNumber.WithMessagef("number must be a direct outside number")
	}
	return r.authorizeOutboundCall(ctx, r.actor.UserID, "", dialed.Number)
}

// resolveConversation returns the other active members of a team chat that the actor is a member of.
func (r *resolver) resolveConversation(ctx context.Context, conversationID uuid.UUID) ([]pbx.Destination, error) {
	colleagues, err := r.listColleagues(ctx, gorm.Expr(`users.id IN (
		SELECT others.user_id FROM memberships own
		JOIN conversations ON conversations.id = own.conversation_id AND conversations.type <> 'sms_group'
		JOIN memberships others ON others.conversation_id = own.conversation_id AND others.state = 'active'
		WHERE own.conversation_id = ? AND own.user_id = ? AND own.state = 'active' AND others.user_id <> own.user_id)`,
		conversationID, r.actor.UserID))
	switch {
	case err != nil:
		return nil, err
	case len(colleagues) == 0:
		return nil, apperror.ErrNotFound.WithMessagef("conversation %s does not exist or has no other member", conversationID)
	case len(colleagues) >= pbx.MaxConferenceSize:
		return nil, pbx.ErrConferenceFull.WithMessagef("conversation has more than %d members", pbx.MaxConferenceSize)
	}
	recipients, err := r.buildRecipients(ctx, colleagues)
	destinations := make([]pbx.Destination, len(recipients))
	for index := range recipients {
		destinations[index].Recipient = &recipients[index]
	}
	return destinations, err
}

func classifyNumber(input string, dialing organization.Organization) (phonenumber.Destination, error) {
	dialed, err := phonenumber.Classify(input, dialing.Region)
	if err != nil {
		return dialed, ErrInvalidNumber.WithMessagef("number is not a possible phone number in region %s", dialing.Region)
	}
	if dialed.Kind == phonenumber.KindEmergency {
		return dialed, ErrEmergencyNumber
	}
	return dialed, nil
}
