package call

import (
	"context"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
	"ringwell/internal/optional"
)

// Transfer hands the other party of call to the target or the consultation call of request.
func (s *Service) Transfer(ctx context.Context, call pbx.CallRef, request apitypes.TransferCallRequest) error {
	if request.ConsultationCallID != nil {
		return s.transferAttended(ctx, pbx.AttendedTransferCommand{CallRef: call, ConsultationCallID: *request.ConsultationCallID})
	}
	return s.transferBlind(ctx, call, optional.GetValue(request.Target))
}

func (s *Service) transferBlind(ctx context.Context, call pbx.CallRef, target apitypes.CallTarget) error {
	destinations, err := s.resolveTargets(ctx, call.Actor, []apitypes.CallTarget{target})
	if err != nil {
		return err
	}
	if recipient := destinations[0].Recipient; recipient != nil {
		if err := s.checkNotBlocked(ctx, call, recipient.Party); err != nil {
			return err
		}
	}
	return blindTransferProcedure.run(ctx, s.bus, pbx.BlindTransferCommand{CallRef: call, Destination: destinations[0]})
}

func (s *Service) transferAttended(ctx context.Context, command pbx.AttendedTransferCommand) error {
	consulted, err := remotePartyProcedure.Call(ctx, s.bus, pbx.CallRef{Actor: command.Actor, CallID: command.ConsultationCallID})
	if err != nil {
		return err
	}
	if consulted.IsColleague() {
		if err := s.checkNotBlocked(ctx, command.CallRef, consulted); err != nil {
			return err
		}
	}
	return attendedTransferProcedure.run(ctx, s.bus, command)
}

// checkNotBlocked refuses a target who blocks the other party of call. The error is that of do-not-disturb,
// since a block is private.
func (s *Service) checkNotBlocked(ctx context.Context, call pbx.CallRef, target pbx.Party) error {
	transferee, err := remotePartyProcedure.Call(ctx, s.bus, call)
	if err != nil {
		return err
	}
	remaining, err := s.removeBlockingRecipients(ctx, transferee, []pbx.Recipient{{Party: target}})
	if err == nil && len(remaining) == 0 {
		return pbx.ErrTargetUnavailable
	}
	return err
}
