package trunk

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/emiago/sipgo"
	"github.com/emiago/sipgo/sip"
	"github.com/google/uuid"
)

const (
	connectTimeout = 10 * time.Second
	// cancelTimeout is how long a canceled INVITE waits for its final response: 64*T1 of RFC 3261.
	cancelTimeout = 32 * time.Second
	// maxChallengeCount allows one challenge from a proxy and one from the server behind it.
	maxChallengeCount = 2
)

// errProvisionalResponse interrupts sipgo's WaitAnswer, which would give up after ten responses.
var errProvisionalResponse = errors.New("provisional response")

// DialRequest describes an outbound call. Numbers are in E.164; an empty From withholds the caller ID.
type DialRequest struct {
	From     string
	FromName string
	To       string
}

// Dial opens the media leg legID and calls request.To. Progress and failure arrive as events.
func (t *Trunk) Dial(legID uuid.UUID, request DialRequest) {
	if !isDialable(request.To) || request.From != "" && !isDialable(request.From) {
		t.events.Publish(Ended{LegID: legID, Reason: ReasonInvalidNumber})
		return
	}
	call, err := t.openCall(legID)
	if err != nil {
		reason := ReasonUnavailable
		if errors.Is(err, errTrunkFull) {
			reason = ReasonCapacity
		}
		t.logger.Warn("dial", "leg_id", legID, "error", err)
		t.events.Publish(Ended{LegID: legID, Reason: reason})
		return
	}
	go func() {
		defer call.finishSignaling()
		(&outboundInvite{call: call, cancelRequests: make(chan *sip.Request, 1)}).run(request)
	}()
}

// outboundInvite is the INVITE transaction of a dialed call.
type outboundInvite struct {
	*call
	session *sipgo.DialogClientSession
	// cancelRequests holds the CANCEL for the current INVITE, once a provisional response permits one.
	cancelRequests chan *sip.Request
	challengeCount int
	isRinging      bool
	hasEarlyMedia  bool
}

func (i *outboundInvite) run(request DialRequest) {
	if err := i.sendInvite(request); err != nil {
		i.fail(ReasonUnavailable, err)
		return
	}
	err := i.waitForFinalResponse()
	if refusal, isRefused := errors.AsType[*sipgo.ErrDialogResponse](err); isRefused {
		i.logger.Info("carrier refused call", "status", refusal.Res.StatusCode)
		i.end(classifyStatus(refusal.Res.StatusCode))
		return
	}
	if err != nil {
		i.fail(ReasonUnavailable, err)
		return
	}
	// An answer that crosses our CANCEL, or that lacks SRTP, still needs an ACK before its BYE.
	i.setDialog(i.session.ID, i.session)
	answerErr := i.applyFinalAnswer(i.session.InviteResponse.Body())
	if err := i.session.Ack(i.trunk.signalingContext); err != nil {
		i.fail(ReasonUnavailable, fmt.Errorf("send ACK: %w", err))
	}
	if answerErr != nil {
		i.fail(classifyNegotiationError(answerErr), answerErr)
	}
	i.publishEvent(Answered{LegID: i.legID})
	i.runEstablished()
}

func (i *outboundInvite) sendInvite(request DialRequest) error {
	offer, err := i.negotiation.createOffer()
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(i.trunk.signalingContext, connectTimeout)
	defer cancel()
	if i.session, err = i.trunk.agent.dialogs.WriteInvite(ctx, i.trunk.agent.createInvite(request, offer)); err != nil {
		return fmt.Errorf("send INVITE: %w", err)
	}
	return nil
}

// waitForFinalResponse cancels the INVITE if the call ends first. It sends the CANCEL itself, since
// sipgo's own cancellation can drop a 200 that crosses it and so leave the carrier's call up.
func (i *outboundInvite) waitForFinalResponse() error {
	ctx, abandon := context.WithCancelCause(context.Background())
	defer abandon(nil)
	stopAbandonOnClose := context.AfterFunc(i.trunk.signalingContext, func() { abandon(sipgo.WaitAnswerForceCancelErr) })
	defer stopAbandonOnClose()
	go i.cancelWhenEnded(ctx, abandon)

	options := sipgo.AnswerOptions{OnResponse: i.handleResponse, Username: i.trunk.settings.Username, Password: i.trunk.settings.Password}
	for {
		if err := i.session.WaitAnswer(ctx, options); !errors.Is(err, errProvisionalResponse) {
			return err
		}
	}
}

// cancelWhenEnded runs until ctx is done, which is when the INVITE has its final response.
func (i *outboundInvite) cancelWhenEnded(ctx context.Context, abandon context.CancelCauseFunc) {
	select {
	case <-ctx.Done():
		return
	case <-time.After(ringTimeout):
		i.end(ReasonNoAnswer)
	case <-i.ended:
	}
	timeout := time.After(cancelTimeout)
	for {
		select {
		case <-ctx.Done():
			return
		case <-timeout:
			abandon(sipgo.WaitAnswerForceCancelErr)
		case request := <-i.cancelRequests:
			if _, err := i.trunk.agent.client.Do(ctx, request); err != nil && ctx.Err() == nil {
				i.logger.Warn("send CANCEL", "error", err)
			}
		}
	}
}

func (i *outboundInvite) handleResponse(response *sip.Response) error {
	if isChallenge(response) {
		if i.challengeCount++; i.challengeCount > maxChallengeCount {
			return &sipgo.ErrDialogResponse{Res: response}
		}
	}
	if !response.IsProvisional() {
		return nil
	}
	select {
	case <-i.cancelRequests: // A CANCEL for an INVITE that was challenged no longer matches.
	default:
	}
	i.cancelRequests <- createCancel(i.session.InviteRequest)
	if response.StatusCode != sip.StatusTrying {
		i.handleProgress(response.Body())
	}
	return errProvisionalResponse
}

func (i *outboundInvite) handleProgress(body []byte) {
	if !i.isRinging {
		i.isRinging = true
		i.publishEvent(Ringing{LegID: i.legID})
	}
	if len(body) == 0 {
		return
	}
	if err := i.negotiation.applyAnswer(body); err != nil {
		i.logger.Warn("ignore early media", "error", err)
	} else if !i.hasEarlyMedia {
		i.hasEarlyMedia = true
		i.publishEvent(EarlyMedia{LegID: i.legID})
	}
}

func (i *outboundInvite) applyFinalAnswer(body []byte) error {
	if len(body) == 0 && i.hasEarlyMedia {
		return nil
	}
	return i.negotiation.applyAnswer(body)
}

func isChallenge(response *sip.Response) bool {
	return response.StatusCode == sip.StatusUnauthorized || response.StatusCode == sip.StatusProxyAuthRequired
}
