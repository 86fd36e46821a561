// Package call resolves call targets, applies the dialing policy and keeps the call history. It passes
// commands to the state machine in package pbx, which may run on another node.
package call

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/call/pbx"
	"ringwell/internal/clock"
	"ringwell/internal/events"
	"ringwell/internal/optional"
)

// Options holds the dependencies of a Service.
type Options struct {
	DB       *gorm.DB
	Bus      *events.Bus
	Clock    clock.Clock
	HasTrunk bool
	// GetTimeouts returns the timeouts of an organization. Nil selects pbx.GetDefaultTimeouts.
	GetTimeouts func(organizationID uuid.UUID) pbx.Timeouts
}

// Service executes the call commands of users.
type Service struct {
	db          *gorm.DB
	bus         *events.Bus
	clock       clock.Clock
	hasTrunk    bool
	getTimeouts func(organizationID uuid.UUID) pbx.Timeouts
}

// NewService returns a Service.
func NewService(options Options) *Service {
	getTimeouts := options.GetTimeouts
	if getTimeouts == nil {
		getTimeouts = func(uuid.UUID) pbx.Timeouts { return pbx.GetDefaultTimeouts() }
	}
	return &Service{db: options.DB, bus: options.Bus, clock: options.Clock, hasTrunk: options.HasTrunk, getTimeouts: getTimeouts}
}

// Start calls the targets of request, or the other members of its conversation.
func (s *Service) Start(ctx context.Context, actor auth.Actor, request apitypes.StartCallRequest) (apitypes.CallSnapshot, error) {
	if (request.Targets == nil) == (request.ConversationID == nil) {
		return apitypes.CallSnapshot{}, apperror.NewInvalidField("targets", "or conversationId is required, but not both")
	}
	resolver, err := s.newResolver(ctx, actor)
	if err != nil {
		return apitypes.CallSnapshot{}, err
	}
	resolver.callerID = optional.GetValue(request.CallerID)
	command := pbx.StartCommand{IsVideoEnabled: optional.GetValue(request.IsVideoEnabled)}
	if command.NewCall, err = resolver.describeNewCall(ctx, request.ID); err != nil {
		return apitypes.CallSnapshot{}, err
	}
	if request.ConversationID != nil {
		command.Destinations, err = resolver.resolveConversation(ctx, *request.ConversationID)
	} else {
		command.Destinations, err = resolver.resolveTargets(ctx, *request.Targets)
	}
	if err != nil {
		return apitypes.CallSnapshot{}, err
	}
	return startProcedure.Call(ctx, s.bus, command)
}

// Answer connects a ringing call to the actor's device.
func (s *Service) Answer(ctx context.Context, call pbx.CallRef, request apitypes.AnswerCallRequest) (apitypes.CallSnapshot, error) {
	return answerProcedure.Call(ctx, s.bus, pbx.AnswerCommand{CallRef: call, IsVideoEnabled: optional.GetValue(request.IsVideoEnabled)})
}

// End declines, cancels or leaves call.
func (s *Service) End(ctx context.Context, call pbx.CallRef) error {
	return endProcedure.run(ctx, s.bus, call)
}

// UpdateControls changes hold, mute or video.
func (s *Service) UpdateControls(
	ctx context.Context, call pbx.CallRef, controls apitypes.CallControlsRequest,
) (apitypes.CallSnapshot, error) {
	return controlsProcedure.Call(ctx, s.bus, pbx.ControlsCommand{CallRef: call, Controls: controls})
}

// SendDigits sends DTMF to the outside parties of call.
func (s *Service) SendDigits(ctx context.Context, call pbx.CallRef, digits string) error {
	return digitsProcedure.run(ctx, s.bus, pbx.DigitsCommand{CallRef: call, Digits: digits})
}

// Park puts the other party of call in the lowest free slot.
func (s *Service) Park(ctx context.Context, call pbx.CallRef) (apitypes.ParkSlot, error) {
	return parkProcedure.Call(ctx, s.bus, call)
}

// Retrieve connects parkedCallID to the actor's device as newCall.
func (s *Service) Retrieve(ctx context.Context, newCall pbx.CallRef, parkedCallID uuid.UUID) (apitypes.CallSnapshot, error) {
	described, err := s.describeNewCall(ctx, newCall)
	if err != nil {
		return apitypes.CallSnapshot{}, err
	}
	return retrieveProcedure.Call(ctx, s.bus, pbx.RetrieveCommand{NewCall: described, ParkedCallID: parkedCallID})
}

// Invite adds targets to call, which becomes a conference.
func (s *Service) Invite(ctx context.Context, call pbx.CallRef, targets []apitypes.CallTarget) (apitypes.CallSnapshot, error) {
	destinations, err := s.resolveTargets(ctx, call.Actor, targets)
	if err != nil {
		return apitypes.CallSnapshot{}, err
	}
	return inviteProcedure.Call(ctx, s.bus, pbx.InviteCommand{CallRef: call, Destinations: destinations})
}

// Merge moves the parties of otherCallID into call.
func (s *Service) Merge(ctx context.Context, call pbx.CallRef, otherCallID uuid.UUID) (apitypes.CallSnapshot, error) {
	return mergeProcedure.Call(ctx, s.bus, pbx.MergeCommand{CallRef: call, OtherCallID: otherCallID})
}

// RemoveParticipant disconnects participantID or cancels its invitation.
// It returns pbx.ErrNotOrganizer unless the actor is the organizer of call.
func (s *Service) RemoveParticipant(ctx context.Context, call pbx.CallRef, participantID uuid.UUID) error {
	return removeProcedure.run(ctx, s.bus, pbx.RemoveCommand{CallRef: call, ParticipantID: participantID})
}

// EndConference disconnects every participant of call.
func (s *Service) EndConference(ctx context.Context, call pbx.CallRef) error {
	return endConferenceProcedure.run(ctx, s.bus, call)
}

// RecordGreeting starts newCall, in which the actor records a voicemail greeting.
func (s *Service) RecordGreeting(ctx context.Context, newCall pbx.CallRef) (apitypes.CallSnapshot, error) {
	described, err := s.describeNewCall(ctx, newCall)
	if err != nil {
		return apitypes.CallSnapshot{}, err
	}
	return greetingProcedure.Call(ctx, s.bus, described)
}

// PrepareVerification returns the call that would verify number, which must pass the dialing policy.
func (s *Service) PrepareVerification(ctx context.Context, actor auth.Actor, number, code string) (pbx.Verification, error) {
	resolver, err := s.newResolver(ctx, actor)
	if err != nil {
		return pbx.Verification{}, err
	}
	outbound, err := resolver.resolveMobileNumber(ctx, number)
	return pbx.Verification{Organization: resolver.settings, UserID: actor.UserID, Call: outbound, Code: code}, err
}

// StartVerification places the call of verification.
func (s *Service) StartVerification(ctx context.Context, verification pbx.Verification) error {
	return verificationProcedure.run(ctx, s.bus, verification)
}

// Synchronize sends the actor's device its calls, the park slots and its outstanding offers.
func (s *Service) Synchronize(ctx context.Context, actor auth.Actor) error {
	return synchronizeProcedure.run(ctx, s.bus, actor)
}

// ApplyAnswer completes the SDP exchange of a call on the actor's device.
func (s *Service) ApplyAnswer(ctx context.Context, actor auth.Actor, answer apitypes.CallAnswer) error {
	return ignoreEndedCall(sdpAnswerProcedure.run(ctx, s.bus, pbx.SDPAnswerCommand{Actor: actor, Answer: answer}))
}

// Reconnect renegotiates the media connection of a call on the actor's device.
func (s *Service) Reconnect(ctx context.Context, actor auth.Actor, request apitypes.CallReconnect) error {
	command := pbx.ReconnectCommand{
		CallRef:         pbx.CallRef{Actor: actor, CallID: request.CallID},
		IsNewConnection: optional.GetValue(request.IsNewConnection),
	}
	return ignoreEndedCall(reconnectProcedure.run(ctx, s.bus, command))
}

// ignoreEndedCall drops the error of a frame that crossed the end of its call.
func ignoreEndedCall(err error) error {
	if errors.Is(err, pbx.ErrCallNotFound) {
		return nil
	}
	return err
}

func (s *Service) describeNewCall(ctx context.Context, newCall pbx.CallRef) (pbx.NewCall, error) {
	resolver, err := s.newResolver(ctx, newCall.Actor)
	if err != nil {
		return pbx.NewCall{}, err
	}
	return resolver.describeNewCall(ctx, newCall.CallID)
}

func (s *Service) resolveTargets(ctx context.Context, actor auth.Actor, targets []apitypes.CallTarget) ([]pbx.Destination, error) {
	resolver, err := s.newResolver(ctx, actor)
	if err != nil {
		return nil, err
	}
	return resolver.resolveTargets(ctx, targets)
}
