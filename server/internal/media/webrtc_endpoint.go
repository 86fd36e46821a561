package media

import (
	"errors"
	"fmt"
	"io"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/pion/opus"
	"github.com/pion/rtcp"
	"github.com/pion/rtp"
	"github.com/pion/sdp/v3"
	"github.com/pion/webrtc/v4"
)

const maxPacketSize = 1500

// OpenWebRTCLeg opens a leg to a phone. It publishes Offer and later Connected, or else Failed.
// On an open leg it replaces the connection and keeps the state, the playing clip and the recordings.
func (e *Engine) OpenWebRTCLeg(legID uuid.UUID) {
	endpoint, err := addLeg(e, legID, func(leg *leg) (*webrtcEndpoint, error) {
		return newWebRTCEndpoint(leg, e.transport.settings, &e.offerCount)
	})
	if err != nil {
		e.events.Publish(Failed{LegID: legID, Err: err})
		return
	}
	endpoint.negotiator.requestOffer(offerChanges{})
}

// webrtcEndpoint is the connection to one phone.
type webrtcEndpoint struct {
	leg        *leg
	connection *webrtc.PeerConnection
	negotiator *negotiator
	relay      *lossRelay
	audioSlots []*audioSlot
	video      *videoOutput
	// playbackEncoder belongs to the player's goroutine.
	playbackEncoder opusEncoder

	isVideoEnabled      atomic.Bool
	keyframeRequestedAt atomic.Pointer[time.Time]
	isConnected         atomic.Bool

	stateMutex   sync.Mutex
	wasConnected bool
}

func newWebRTCEndpoint(leg *leg, settings webrtc.SettingEngine, offerCount *atomic.Int64) (*webrtcEndpoint, error) {
	endpoint := &webrtcEndpoint{leg: leg, relay: &lossRelay{leg: leg}, video: newVideoOutput(leg)}
	connection, err := createPeerConnection(settings, endpoint.relay)
	if err != nil {
		return nil, err
	}
	endpoint.connection = connection
	endpoint.negotiator = &negotiator{
		leg: leg, connection: connection, connectionID: uuid.New(), offerCount: offerCount, addSlots: endpoint.addSlots,
		pending: offerChanges{addsAudio: true},
	}
	for index := range AudioSlotCount {
		endpoint.audioSlots = append(endpoint.audioSlots, newAudioSlot(index))
	}
	connection.OnConnectionStateChange(func(webrtc.PeerConnectionState) { endpoint.publishConnectionState() })
	connection.OnTrack(endpoint.receiveTrack)
	return endpoint, nil
}

// addSlots adds one m-line per slot. The first of each kind also receives the phone's own stream.
func (e *webrtcEndpoint) addSlots(changes offerChanges) error {
	var errs []error
	if changes.addsAudio {
		for index, slot := range e.audioSlots {
			errs = append(errs, e.addSlot(&slot.slot, index == 0, e.handleAudioFeedback))
		}
	}
	if changes.addsVideo {
		for index, slot := range e.video.slots {
			errs = append(errs, e.addSlot(&slot.slot, index == 0, handleVideoFeedback))
		}
	}
	return errors.Join(errs...)
}

func (e *webrtcEndpoint) addSlot(slot *slot, isReceiving bool, handleFeedback func(*leg, feedback)) error {
	direction := webrtc.RTPTransceiverDirectionSendonly
	if isReceiving {
		direction = webrtc.RTPTransceiverDirectionSendrecv
	}
	transceiver, err := e.connection.AddTransceiverFromTrack(slot, webrtc.RTPTransceiverInit{Direction: direction})
	if err != nil {
		return fmt.Errorf("add slot %s: %w", slot.id, err)
	}
	ssrc := uint32(transceiver.Sender().GetParameters().Encodings[0].SSRC)
	go e.readRTCP(transceiver.Sender(), func(packets []rtcp.Packet) {
		if source := slot.getSource(); source != nil {
			handleFeedback(source, summarizeFeedback(packets, ssrc))
		}
	})
	return nil
}

// publishConnectionState reads the state itself, because Pion runs its callbacks in no fixed order.
func (e *webrtcEndpoint) publishConnectionState() {
	e.stateMutex.Lock()
	defer e.stateMutex.Unlock()
	state := e.connection.ConnectionState()
	isConnected := state == webrtc.PeerConnectionStateConnected
	isChanged := e.isConnected.Swap(isConnected) != isConnected
	switch {
	case isChanged && isConnected:
		e.wasConnected = true
		e.leg.publishEvent(Connected{LegID: e.leg.id})
	case isChanged:
		e.leg.publishEvent(Disconnected{LegID: e.leg.id})
	case state == webrtc.PeerConnectionStateFailed && !e.wasConnected:
		e.leg.publishEvent(Failed{LegID: e.leg.id, Err: errors.New("ICE or DTLS negotiation failed")})
	}
}

func (e *webrtcEndpoint) receiveTrack(track *webrtc.TrackRemote, receiver *webrtc.RTPReceiver) {
	go e.readRTCP(receiver, func([]rtcp.Packet) {}) // Reading passes sender reports to the interceptors.
	if track.Kind() == webrtc.RTPCodecTypeVideo {
		e.relay.videoSSRC.Store(uint32(track.SSRC()))
		e.readRTP(track, func(packet *rtp.Packet) error {
			e.leg.publishVideo(packet)
			return nil
		})
		return
	}
	audioReceiver := audioReceiver{publish: e.leg.publishAudio}
	for _, extension := range receiver.GetParameters().HeaderExtensions {
		if extension.URI == sdp.AudioLevelURI {
			audioReceiver.levelExtensionID = uint8(extension.ID)
		}
	}
	e.readRTP(track, audioReceiver.handlePacket)
}

// readRTP runs until the connection closes. The packet is valid only during handlePacket.
func (e *webrtcEndpoint) readRTP(track *webrtc.TrackRemote, handlePacket func(*rtp.Packet) error) {
	buffer := make([]byte, maxPacketSize)
	var packet rtp.Packet
	for {
		size, _, err := track.Read(buffer)
		if err != nil && !errors.Is(err, webrtc.ErrCodecNotFound) && !errors.Is(err, io.ErrShortBuffer) {
			return
		}
		if err == nil {
			err = packet.Unmarshal(buffer[:size])
		}
		if err == nil {
			err = handlePacket(&packet)
		}
		if err != nil {
			e.leg.logger.Debug("drop RTP packet", "error", err)
		}
	}
}

func (e *webrtcEndpoint) selectAudioSources(sources []*leg) {
	assignSlots(e.audioSlots, sources)
}

func (e *webrtcEndpoint) writeAudio(source *leg, frame frame) {
	if !e.isReady() {
		return
	}
	for _, slot := range e.audioSlots {
		if err := slot.writeFrame(source, frame); err != nil {
			e.leg.logger.Debug("write audio", "error", err)
		}
	}
}

func (e *webrtcEndpoint) encodePlayback(samples []int16) (frame, error) {
	packet, err := e.playbackEncoder.encode(samples, opus.BandwidthWideband)
	return frame{opus: packet}, err
}

func (e *webrtcEndpoint) isReady() bool {
	return e.isConnected.Load()
}

func (e *webrtcEndpoint) enableVideo() {
	if !e.isVideoEnabled.Swap(true) {
		e.negotiator.requestOffer(offerChanges{addsVideo: true})
	}
}

func (e *webrtcEndpoint) selectVideoSources(sources []*leg) {
	e.video.selectSources(sources)
}

func (e *webrtcEndpoint) writeVideo(source *leg, packet *rtp.Packet) {
	if e.isReady() {
		e.video.writePacket(source, packet)
	}
}

func (e *webrtcEndpoint) close() error {
	e.video.close()
	e.negotiator.close()
	return e.connection.GracefulClose()
}
