package trunk

import (
	"errors"
	"fmt"
	"net/netip"
	"slices"
	"time"

	"github.com/emiago/sipgo"
	"github.com/emiago/sipgo/sip"
)

// allowedMethods omits REFER, which would let the far end place calls at the company's expense.
const allowedMethods = "INVITE, ACK, CANCEL, BYE, OPTIONS"

var errUnknownDialog = errors.New("request matches no dialog")

func (t *Trunk) registerHandlers() {
	server := t.agent.server
	server.OnInvite(t.requireCarrier(t.handleInvite))
	server.OnAck(t.requireCarrier(t.handleAck))
	server.OnBye(t.requireCarrier(t.handleBye))
	server.OnOptions(t.requireCarrier(t.createResponder(statusOK)))
	// The transaction layer answers a CANCEL that matches an INVITE.
	server.OnCancel(t.requireCarrier(t.createResponder(statusNoSuchDialog)))
	server.OnNoRoute(t.requireCarrier(t.createResponder(statusMethodNotAllowed)))
}

// requireCarrier admits a request only from SIP_CARRIER_NETWORKS, and only with the headers of RFC 3261 section 8.1.1.
func (t *Trunk) requireCarrier(handle sipgo.RequestHandler) sipgo.RequestHandler {
	return func(request *sip.Request, transaction sip.ServerTransaction) {
		switch {
		case !isInNetworks(request.Source(), t.settings.CarrierNetworks):
			t.refuseRequest(request, transaction, statusForbidden, errors.New("source is not in SIP_CARRIER_NETWORKS"))
		case request.From() == nil || request.To() == nil || request.CallID() == nil || request.CSeq() == nil:
			t.refuseRequest(request, transaction, statusBadRequest, errors.New("a From, To, Call-ID or CSeq header is missing"))
		default:
			handle(request, transaction)
		}
	}
}

func isInNetworks(source string, networks []netip.Prefix) bool {
	address, err := netip.ParseAddrPort(source)
	return err == nil && slices.ContainsFunc(networks, func(network netip.Prefix) bool {
		return network.Contains(address.Addr().Unmap())
	})
}

func (t *Trunk) handleInvite(request *sip.Request, transaction sip.ServerTransaction) {
	if extensions := request.GetHeader("Require"); extensions != nil {
		t.respond(request, transaction, statusBadExtension, sip.NewHeader("Unsupported", extensions.Value()))
		return
	}
	if !request.To().Params.Has("tag") {
		t.handleNewInvite(request, transaction)
		return
	}
	call := t.findCallByDialog(request)
	if call == nil {
		t.refuseRequest(request, transaction, statusNoSuchDialog, errUnknownDialog)
		return
	}
	if err := call.handleReinvite(request, transaction); err != nil {
		t.refuseRequest(request, transaction, statusNotAcceptable, err)
	}
}

// handleReinvite applies a change of address, key or direction. On error the session stays as it was.
func (c *call) handleReinvite(request *sip.Request, transaction sip.ServerTransaction) error {
	offer, err := parseOptionalDescription(request.Body(), c.negotiation.isEncrypted)
	if err != nil {
		return err
	}
	body, err := c.negotiation.respondToOffer(offer)
	if err != nil {
		return err
	}
	response := sip.NewSDPResponseFromRequest(request, body)
	response.AppendHeader(c.trunk.agent.dialogs.ContactHDR.Clone())
	if err := c.respondUntilAcknowledged(response, transaction); err != nil {
		c.logger.Warn("answer re-INVITE", "error", err)
	}
	return nil
}

// respondUntilAcknowledged retransmits a 2xx response as RFC 3261 section 13.3.1.4 requires.
func (c *call) respondUntilAcknowledged(response *sip.Response, transaction sip.ServerTransaction) error {
	select {
	case <-c.acknowledgements: // It belongs to an earlier INVITE.
	default:
	}
	for interval := sip.T1; ; interval = min(2*interval, sip.T2) {
		if err := transaction.Respond(response); err != nil {
			return fmt.Errorf("send response: %w", err)
		}
		select {
		case <-time.After(interval):
		case <-transaction.Done():
			return errors.New("no ACK arrived")
		case <-c.acknowledgements:
			return nil
		case <-c.ended:
			return nil
		}
	}
}

func (t *Trunk) handleAck(request *sip.Request, transaction sip.ServerTransaction) {
	call := t.findCallByDialog(request)
	if call == nil {
		return
	}
	if err := call.negotiation.applyLateAnswer(request.Body()); err != nil {
		call.fail(classifyNegotiationError(err), err)
	}
	if session, isInbound := call.dialog.(*sipgo.DialogServerSession); isInbound && session.LoadState() == sip.DialogStateEstablished {
		if err := session.ReadAck(request, transaction); err != nil {
			call.logger.Warn("read ACK", "error", err)
		}
	}
	sendSignal(call.acknowledgements)
}

func (t *Trunk) handleBye(request *sip.Request, transaction sip.ServerTransaction) {
	call := t.findCallByDialog(request)
	if call == nil {
		t.refuseRequest(request, transaction, statusNoSuchDialog, errUnknownDialog)
		return
	}
	if err := call.dialog.ReadBye(request, transaction); err != nil {
		call.logger.Warn("read BYE", "error", err)
	}
	call.end(ReasonHungUp)
}

// findCallByDialog tries both orders of the tags, since the carrier may be the caller or the callee.
func (t *Trunk) findCallByDialog(request *sip.Request) *call {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	for _, getDialogID := range []func(*sip.Request) (string, error){sip.DialogIDFromRequestUAS, sip.DialogIDFromRequestUAC} {
		if dialogID, err := getDialogID(request); err == nil && t.callsByDialog[dialogID] != nil {
			return t.callsByDialog[dialogID]
		}
	}
	return nil
}

func (t *Trunk) createResponder(status status) sipgo.RequestHandler {
	return func(request *sip.Request, transaction sip.ServerTransaction) {
		t.respond(request, transaction, status, sip.NewHeader("Allow", allowedMethods))
	}
}

func (t *Trunk) refuseRequest(request *sip.Request, transaction sip.ServerTransaction, status status, cause error) {
	t.logger.Warn("refuse SIP request", "method", request.Method, "source", request.Source(), "status", status.code, "error", cause)
	if !request.IsAck() {
		t.respond(request, transaction, status)
	}
}

func (t *Trunk) respond(request *sip.Request, transaction sip.ServerTransaction, status status, headers ...sip.Header) {
	response := sip.NewResponseFromRequest(request, status.code, status.phrase, nil)
	for _, header := range headers {
		response.AppendHeader(header)
	}
	if err := transaction.Respond(response); err != nil {
		t.logger.Warn("send SIP response", "status", status.code, "error", err)
		return
	}
	if request.IsInvite() {
		// The transaction retransmits a refusal until its ACK, but only while the handler runs.
		select {
		case <-transaction.Acks():
		case <-transaction.Done():
		}
	}
}
