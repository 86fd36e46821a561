package trunk

import (
	"errors"
	"time"

	"github.com/emiago/sipgo"
	"github.com/emiago/sipgo/sip"
	"github.com/google/uuid"
)

// ringTimeout ends a call that neither side answers or abandons.
const ringTimeout = 3 * time.Minute

// handleNewInvite runs an inbound call from its INVITE to its end.
func (t *Trunk) handleNewInvite(request *sip.Request, transaction sip.ServerTransaction) {
	offer, err := parseOptionalDescription(request.Body(), !t.settings.IsEncryptionDisabled)
	if err != nil {
		t.refuseRequest(request, transaction, statusNotAcceptable, err)
		return
	}
	session, err := t.agent.dialogs.ReadInvite(request, transaction)
	if err != nil {
		t.refuseRequest(request, transaction, statusBadRequest, err)
		return
	}
	call, err := t.openCall(uuid.New())
	if err != nil {
		t.refuseRequest(request, transaction, statusUnavailable, err)
		return
	}
	defer call.finishSignaling()
	call.setDialog(session.ID, session)
	from, fromName := parseCaller(request)
	call.publishEvent(Incoming{LegID: call.legID, From: from, FromName: fromName, To: parseCalledNumber(request, t.settings.Username)})
	if call.waitForAnswer(session) {
		call.acceptInvite(session, offer)
	}
}

// waitForAnswer reports whether Trunk.Answer came before the end of the call.
func (c *call) waitForAnswer(session *sipgo.DialogServerSession) bool {
	timeout := time.NewTimer(ringTimeout)
	defer timeout.Stop()
	for {
		select {
		case <-c.answerRequests:
			return true
		case <-c.ringRequests:
			c.respondToInvite(session, statusRinging)
		case <-timeout.C:
			c.end(ReasonNoAnswer)
		case <-session.Context().Done():
			c.end(ReasonHungUp)
			return false
		case <-c.ended:
			c.respondToInvite(session, c.endReason.getStatus())
			return false
		}
	}
}

func (c *call) acceptInvite(session *sipgo.DialogServerSession, offer *description) {
	body, err := c.negotiation.respondToOffer(offer)
	if err != nil {
		c.fail(ReasonUnavailable, err)
		c.respondToInvite(session, statusUnavailable)
		return
	}
	// RespondSDP retransmits the response and returns with its ACK.
	err = session.RespondSDP(body)
	if errors.Is(err, sip.ErrTransactionCanceled) || session.Context().Err() != nil {
		c.end(ReasonHungUp)
		return
	}
	if err != nil {
		c.fail(ReasonUnavailable, err)
	}
	c.runEstablished()
}

func (c *call) respondToInvite(session *sipgo.DialogServerSession, status status) {
	if err := session.Respond(status.code, status.phrase, nil); err != nil {
		c.logger.Warn("respond to INVITE", "status", status.code, "error", err)
	}
}
