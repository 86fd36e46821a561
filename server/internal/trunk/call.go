package trunk

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/emiago/sipgo/sip"
	"github.com/google/uuid"
)

// rtpTimeoutCheckCount is how often a call looks for inactivity within one SIP_RTP_TIMEOUT.
const rtpTimeoutCheckCount = 4

// dialog is what the caller's and the callee's side of an established SIP dialog have in common.
type dialog interface {
	Bye(ctx context.Context) error
	ReadBye(request *sip.Request, transaction sip.ServerTransaction) error
}

// call is one outside call. It ends for the application at once; its goroutine then completes the signaling.
type call struct {
	trunk       *Trunk
	legID       uuid.UUID
	logger      *slog.Logger
	negotiation *negotiation

	ringRequests   chan struct{}
	answerRequests chan struct{}
	// acknowledgements signals an ACK within the dialog.
	acknowledgements chan struct{}

	// dialogID and dialog are guarded by the trunk's mutex, and are set once.
	dialogID string
	dialog   dialog

	mutex sync.Mutex
	// endReason is set before ended is closed.
	endReason Reason
	ended     chan struct{}
}

func newCall(trunk *Trunk, legID uuid.UUID, negotiation *negotiation) *call {
	return &call{
		trunk:            trunk,
		legID:            legID,
		logger:           trunk.logger.With("leg_id", legID),
		negotiation:      negotiation,
		ringRequests:     make(chan struct{}, 1),
		answerRequests:   make(chan struct{}, 1),
		acknowledgements: make(chan struct{}, 1),
		ended:            make(chan struct{}),
	}
}

// publishEvent discards event once the call has ended, so that Ended is its last.
func (c *call) publishEvent(event Event) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.endReason == "" {
		c.trunk.events.Publish(event)
	}
}

// end closes the media leg and publishes Ended. Only the first reason counts.
func (c *call) end(reason Reason) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.endReason != "" {
		return
	}
	c.endReason = reason
	close(c.ended)
	c.trunk.engine.CloseLeg(c.legID)
	c.trunk.mutex.Lock()
	delete(c.trunk.callsByLegID, c.legID)
	c.trunk.mutex.Unlock()
	c.trunk.events.Publish(Ended{LegID: c.legID, Reason: reason})
}

// fail ends the call because of err.
func (c *call) fail(reason Reason, err error) {
	c.logger.Warn("SIP call failed", "reason", reason, "error", err)
	c.end(reason)
}

// setDialog routes the carrier's requests within dialogID to this call.
func (c *call) setDialog(dialogID string, dialog dialog) {
	c.trunk.mutex.Lock()
	defer c.trunk.mutex.Unlock()
	c.dialogID, c.dialog = dialogID, dialog
	c.trunk.callsByDialog[dialogID] = c
}

func (c *call) finishSignaling() {
	c.trunk.mutex.Lock()
	defer c.trunk.mutex.Unlock()
	delete(c.trunk.callsByDialog, c.dialogID)
	c.trunk.callWorkers.Done()
}

// runEstablished enforces the limits of an answered call, and sends BYE unless the carrier already has.
func (c *call) runEstablished() {
	settings := c.trunk.settings
	durationLimit := c.trunk.clock.AfterFunc(settings.MaxCallDuration, func() { c.end(ReasonDurationLimit) })
	defer durationLimit.Stop()
	idleChecks := time.NewTicker(settings.RTPTimeout / rtpTimeoutCheckCount)
	defer idleChecks.Stop()
	for {
		select {
		case <-idleChecks.C:
			if c.negotiation.isIdleFor(settings.RTPTimeout) {
				c.end(ReasonMediaTimeout)
			}
		case <-c.ended:
			if err := c.dialog.Bye(c.trunk.signalingContext); err != nil {
				c.logger.Warn("send BYE", "error", err)
			}
			return
		}
	}
}
