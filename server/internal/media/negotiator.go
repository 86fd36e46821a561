package media

import (
	"fmt"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/pion/webrtc/v4"
)

// ApplyAnswer completes the outstanding offer of legID.
// It returns ErrUnknownLeg, ErrStaleOffer or ErrInvalidAnswer.
func (e *Engine) ApplyAnswer(legID uuid.UUID, offerID int, sdp string) error {
	endpoint, isFound := findEndpoint[*webrtcEndpoint](e, legID)
	if !isFound {
		return ErrUnknownLeg
	}
	return endpoint.negotiator.applyAnswer(offerID, sdp)
}

// ResendOffer publishes the outstanding offer of legID again, if there is one.
func (e *Engine) ResendOffer(legID uuid.UUID) {
	if endpoint, isFound := findEndpoint[*webrtcEndpoint](e, legID); isFound {
		endpoint.negotiator.resendOffer()
	}
}

// RestartICE publishes an offer with new ICE credentials, once any outstanding offer is answered.
func (e *Engine) RestartICE(legID uuid.UUID) {
	if endpoint, isFound := findEndpoint[*webrtcEndpoint](e, legID); isFound {
		endpoint.negotiator.resendOffer()
		endpoint.negotiator.requestOffer(offerChanges{restartsICE: true})
	}
}

// offerChanges are the reasons for an offer.
type offerChanges struct {
	addsAudio   bool
	addsVideo   bool
	restartsICE bool
}

// negotiator keeps at most one offer outstanding, because Pion cannot roll one back.
type negotiator struct {
	leg          *leg
	connection   *webrtc.PeerConnection
	connectionID uuid.UUID
	offerCount   *atomic.Int64
	addSlots     func(offerChanges) error
	worker       sync.WaitGroup

	mutex       sync.Mutex
	pending     offerChanges
	isCreating  bool
	outstanding *Offer
	isClosed    bool
}

func (n *negotiator) requestOffer(changes offerChanges) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	n.pending.addsAudio = n.pending.addsAudio || changes.addsAudio
	n.pending.addsVideo = n.pending.addsVideo || changes.addsVideo
	n.pending.restartsICE = n.pending.restartsICE || changes.restartsICE
	n.startPendingOffer()
}

func (n *negotiator) resendOffer() {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	if n.outstanding != nil {
		n.leg.publishEvent(*n.outstanding)
	}
}

func (n *negotiator) applyAnswer(offerID int, sdp string) error {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	if n.outstanding == nil || n.outstanding.OfferID != offerID {
		return ErrStaleOffer
	}
	if err := n.connection.SetRemoteDescription(webrtc.SessionDescription{Type: webrtc.SDPTypeAnswer, SDP: sdp}); err != nil {
		return fmt.Errorf("%w: %w", ErrInvalidAnswer, err)
	}
	n.outstanding = nil
	n.startPendingOffer()
	return nil
}

func (n *negotiator) close() {
	n.mutex.Lock()
	n.isClosed = true
	n.mutex.Unlock()
	n.worker.Wait()
}

func (n *negotiator) startPendingOffer() {
	if n.isClosed || n.isCreating || n.outstanding != nil || n.pending == (offerChanges{}) {
		return
	}
	changes := n.pending
	n.pending, n.isCreating = offerChanges{}, true
	n.worker.Go(func() { n.publishOffer(n.createOffer(changes)) })
}

func (n *negotiator) publishOffer(sdp string, err error) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	n.isCreating = false
	if err != nil {
		n.leg.publishEvent(Failed{LegID: n.leg.id, Err: err})
		return
	}
	n.outstanding = &Offer{LegID: n.leg.id, ConnectionID: n.connectionID, OfferID: int(n.offerCount.Add(1)), SDP: sdp}
	n.leg.publishEvent(*n.outstanding)
}

// createOffer returns SDP that lists all candidates. Gathering needs no network, since they are local ports.
func (n *negotiator) createOffer(changes offerChanges) (string, error) {
	if err := n.addSlots(changes); err != nil {
		return "", err
	}
	offer, err := n.connection.CreateOffer(&webrtc.OfferOptions{ICERestart: changes.restartsICE})
	if err != nil {
		return "", fmt.Errorf("create offer: %w", err)
	}
	gathered := webrtc.GatheringCompletePromise(n.connection)
	if err := n.connection.SetLocalDescription(offer); err != nil {
		return "", fmt.Errorf("set local description: %w", err)
	}
	<-gathered
	return n.connection.LocalDescription().SDP, nil
}
