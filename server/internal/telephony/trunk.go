package telephony

import (
	"cmp"
	"context"
	"errors"
	"sync"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/call"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media"
	"ringwell/internal/trunk"
)

// routingTimeout limits the lookup of an inbound call.
const routingTimeout = 5 * time.Second

var endReasons = map[trunk.Reason]apitypes.CallEndReason{
	trunk.ReasonHungUp:             apitypes.CallEndReasonHungUp,
	trunk.ReasonBusy:               apitypes.CallEndReasonBusy,
	trunk.ReasonDeclined:           apitypes.CallEndReasonDeclined,
	trunk.ReasonNoAnswer:           apitypes.CallEndReasonNoAnswer,
	trunk.ReasonInvalidNumber:      apitypes.CallEndReasonNumberNotFound,
	trunk.ReasonForbidden:          apitypes.CallEndReasonRejected,
	trunk.ReasonEncryptionRequired: apitypes.CallEndReasonEncryptionRefused,
	trunk.ReasonDurationLimit:      apitypes.CallEndReasonDurationLimit,
	trunk.ReasonMediaTimeout:       apitypes.CallEndReasonConnectionLost,
}

// trunkAdapter implements pbx.Trunk on the SIP trunk, and passes the trunk's events to the machine.
type trunkAdapter struct {
	options Options
	machine *pbx.Machine
	// trunk is nil unless one is configured. The dialing policy then yields no trunk leg.
	trunk *trunk.Trunk
	// inboundEnds passes the last event of each inbound call to its goroutine. Only handleEvent uses the map.
	inboundEnds  map[uuid.UUID]chan<- trunk.Ended
	inboundCalls sync.WaitGroup
}

func (a *trunkAdapter) start(ctx context.Context, machine *pbx.Machine, engine *media.Engine) (err error) {
	if !a.options.Settings.Trunk.IsConfigured() {
		return nil
	}
	a.machine, a.inboundEnds = machine, map[uuid.UUID]chan<- trunk.Ended{}
	// The carrier can call before trunk.New has returned.
	started := make(chan struct{})
	defer close(started)
	a.trunk, err = trunk.New(trunk.Options{
		Settings: a.options.Settings.Trunk,
		Engine:   engine,
		Logger:   a.options.Logger,
		Clock:    a.options.Clock,
		OnEvent: func(event trunk.Event) {
			<-started
			a.handleEvent(context.WithoutCancel(ctx), event)
		},
	})
	return err
}

func (a *trunkAdapter) close() error {
	if a.trunk == nil {
		return nil
	}
	defer a.inboundCalls.Wait()
	return a.trunk.Close()
}

func (a *trunkAdapter) Ring(legID uuid.UUID)   { a.trunk.Ring(legID) }
func (a *trunkAdapter) Answer(legID uuid.UUID) { a.trunk.Answer(legID) }

// HangUp reaches an unanswered inbound call only at shutdown. It is refused as unavailable and not declined,
// so that the carrier may try another route.
func (a *trunkAdapter) HangUp(legID uuid.UUID) { a.trunk.Reject(legID, trunk.ReasonUnavailable) }

func (a *trunkAdapter) Dial(legID uuid.UUID, outbound pbx.OutboundCall) {
	a.trunk.Dial(legID, trunk.DialRequest{From: outbound.From, FromName: outbound.FromName, To: outbound.To})
}

func (a *trunkAdapter) handleEvent(ctx context.Context, event trunk.Event) {
	switch event := event.(type) {
	case trunk.Incoming:
		ended := make(chan trunk.Ended, 1)
		a.inboundEnds[event.LegID] = ended
		a.inboundCalls.Go(func() { a.runInboundCall(ctx, event, ended) })
	case trunk.EarlyMedia:
		a.machine.HandleEarlyMedia(event.LegID)
	case trunk.Answered:
		a.machine.HandleTrunkAnswered(event.LegID)
	case trunk.Ended:
		if ended, isInbound := a.inboundEnds[event.LegID]; isInbound {
			delete(a.inboundEnds, event.LegID)
			ended <- event
		} else {
			a.reportEnd(event)
		}
	}
}

// runInboundCall has its own goroutine, so that a slow lookup delays the events of no other call. It reports
// the end itself, which keeps a caller's hang-up behind the call.
func (a *trunkAdapter) runInboundCall(ctx context.Context, event trunk.Incoming, ended <-chan trunk.Ended) {
	if err := a.receiveCall(ctx, event); err != nil {
		a.rejectCall(event.LegID, err)
	}
	a.reportEnd(<-ended)
}

func (a *trunkAdapter) reportEnd(event trunk.Ended) {
	a.machine.HandleTrunkEnded(event.LegID, cmp.Or(endReasons[event.Reason], apitypes.CallEndReasonCarrierUnavailable))
}

func (a *trunkAdapter) receiveCall(ctx context.Context, event trunk.Incoming) error {
	ctx, cancel := context.WithTimeout(ctx, routingTimeout)
	defer cancel()
	request := call.InboundRequest{LegID: event.LegID, From: event.From, FromName: event.FromName, To: event.To}
	routed, err := a.options.Calls.RouteInbound(ctx, request)
	if err != nil {
		return err
	}
	return a.machine.ReceiveCall(routed)
}

// rejectCall answers a blocked caller with busy, which does not reveal the block.
func (a *trunkAdapter) rejectCall(legID uuid.UUID, cause error) {
	switch {
	case errors.Is(cause, call.ErrUnknownCompanyNumber):
		a.trunk.Reject(legID, trunk.ReasonInvalidNumber)
	case errors.Is(cause, call.ErrNoRecipient):
		a.trunk.Reject(legID, trunk.ReasonBusy)
	default:
		a.options.Logger.Error("route inbound call", "leg_id", legID, "error", cause)
		a.trunk.Reject(legID, trunk.ReasonUnavailable)
	}
}
