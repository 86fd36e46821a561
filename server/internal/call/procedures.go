package call

import (
	"context"
	"errors"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/call/pbx"
	"ringwell/internal/events"
)

// The commands of pbx.Machine. Any node calls them; the node that runs the machine serves them.
const (
	startProcedure       = events.Procedure[pbx.StartCommand, apitypes.CallSnapshot]("call.start")
	answerProcedure      = events.Procedure[pbx.AnswerCommand, apitypes.CallSnapshot]("call.answer")
	controlsProcedure    = events.Procedure[pbx.ControlsCommand, apitypes.CallSnapshot]("call.controls")
	retrieveProcedure    = events.Procedure[pbx.RetrieveCommand, apitypes.CallSnapshot]("call.retrieve")
	inviteProcedure      = events.Procedure[pbx.InviteCommand, apitypes.CallSnapshot]("call.invite")
	mergeProcedure       = events.Procedure[pbx.MergeCommand, apitypes.CallSnapshot]("call.merge")
	greetingProcedure    = events.Procedure[pbx.NewCall, apitypes.CallSnapshot]("call.record_greeting")
	parkProcedure        = events.Procedure[pbx.CallRef, apitypes.ParkSlot]("call.park")
	remotePartyProcedure = events.Procedure[pbx.CallRef, pbx.Party]("call.get_remote_party")

	endProcedure              = voidProcedure[pbx.CallRef]("call.end")
	digitsProcedure           = voidProcedure[pbx.DigitsCommand]("call.send_digits")
	blindTransferProcedure    = voidProcedure[pbx.BlindTransferCommand]("call.transfer_blind")
	attendedTransferProcedure = voidProcedure[pbx.AttendedTransferCommand]("call.transfer_attended")
	removeProcedure           = voidProcedure[pbx.RemoveCommand]("call.remove_participant")
	endConferenceProcedure    = voidProcedure[pbx.CallRef]("call.end_conference")
	verificationProcedure     = voidProcedure[pbx.Verification]("call.verify_mobile")
	synchronizeProcedure      = voidProcedure[auth.Actor]("call.synchronize")
	sdpAnswerProcedure        = voidProcedure[pbx.SDPAnswerCommand]("call.apply_answer")
	reconnectProcedure        = voidProcedure[pbx.ReconnectCommand]("call.reconnect")
)

// voidProcedure is an events.Procedure without a result.
type voidProcedure[Command any] string

func (p voidProcedure[Command]) run(ctx context.Context, bus *events.Bus, command Command) error {
	_, err := events.Procedure[Command, struct{}](p).Call(ctx, bus, command)
	return err
}

// ServeCommands directs the commands of every node to machine until stop is called.
func ServeCommands(bus *events.Bus, machine *pbx.Machine) (stop func(), err error) {
	r := &registry{bus: bus}
	registerHandler(r, startProcedure, machine.Start)
	registerHandler(r, answerProcedure, machine.Answer)
	registerHandler(r, controlsProcedure, machine.UpdateControls)
	registerHandler(r, retrieveProcedure, machine.Retrieve)
	registerHandler(r, inviteProcedure, machine.Invite)
	registerHandler(r, mergeProcedure, machine.Merge)
	registerHandler(r, greetingProcedure, machine.RecordGreeting)
	registerHandler(r, parkProcedure, machine.Park)
	registerHandler(r, remotePartyProcedure, machine.GetRemoteParty)
	registerVoidHandler(r, endProcedure, machine.End)
	registerVoidHandler(r, digitsProcedure, machine.SendDigits)
	registerVoidHandler(r, blindTransferProcedure, machine.TransferBlind)
	registerVoidHandler(r, attendedTransferProcedure, machine.TransferAttended)
	registerVoidHandler(r, removeProcedure, machine.RemoveParticipant)
	registerVoidHandler(r, endConferenceProcedure, machine.EndConference)
	registerVoidHandler(r, verificationProcedure, machine.VerifyMobile)
	registerVoidHandler(r, synchronizeProcedure, machine.Synchronize)
	registerVoidHandler(r, sdpAnswerProcedure, machine.ApplyAnswer)
	registerVoidHandler(r, reconnectProcedure, machine.Reconnect)
	r.stopFuncs = append(r.stopFuncs, events.SessionsEnded.Subscribe(bus, func(end events.SessionEnd) {
		machine.EndSessions(end.SessionIDs)
	}))
	if r.err != nil {
		r.stop()
		return nil, r.err
	}
	return r.stop, nil
}

// registry collects the handlers of ServeCommands and the errors of their registration.
type registry struct {
	bus       *events.Bus
	stopFuncs []func()
	err       error
}

func (r *registry) stop() {
	for _, stop := range r.stopFuncs {
		stop()
	}
}

func registerHandler[Command, Result any](r *registry, procedure events.Procedure[Command, Result], handler func(Command) (Result, error)) {
	stop, err := procedure.Handle(r.bus, func(_ context.Context, command Command) (Result, error) { return handler(command) })
	if err != nil {
		r.err = errors.Join(r.err, err)
		return
	}
	r.stopFuncs = append(r.stopFuncs, stop)
}

func registerVoidHandler[Command any](r *registry, procedure voidProcedure[Command], handler func(Command) error) {
	registerHandler(r, events.Procedure[Command, struct{}](procedure), func(command Command) (struct{}, error) {
		return struct{}{}, handler(command)
	})
}
