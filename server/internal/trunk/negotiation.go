package trunk

import (
	"crypto/rand"
	"fmt"
	"net/netip"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/pion/sdp/v3"

	"ringwell/internal/media"
)

const (
	defaultDTMFPayloadType = 101
	g711ClockRate          = 8000
	packetDurationMs       = 20
)

var (
	codecNames = map[media.G711Codec]string{media.CodecPCMU: "PCMU", media.CodecPCMA: "PCMA"}
	// answerDirections follow RFC 3264 section 6.1.
	answerDirections = map[sdp.Direction]sdp.Direction{
		sdp.DirectionSendRecv: sdp.DirectionSendRecv,
		sdp.DirectionSendOnly: sdp.DirectionRecvOnly,
		sdp.DirectionRecvOnly: sdp.DirectionSendOnly,
		sdp.DirectionInactive: sdp.DirectionInactive,
	}
)

// negotiation runs the SDP exchanges of one call and applies their outcome to its RTP session.
type negotiation struct {
	session      *media.RTPSession
	localAddress netip.AddrPort
	isEncrypted  bool
	sessionID    uint64

	mutex          sync.Mutex
	sessionVersion uint64
	localCrypto    cryptoAttribute
	remote         *description
	// expectsLateAnswer is set while the answer to an offer in a 200 is due in the ACK.
	expectsLateAnswer bool
}

func newNegotiation(session *media.RTPSession, localAddress netip.AddrPort, isEncrypted bool) *negotiation {
	negotiation := &negotiation{session: session, localAddress: localAddress, isEncrypted: isEncrypted, sessionID: uint64(time.Now().UnixMilli())}
	if isEncrypted {
		negotiation.localCrypto = cryptoAttribute{tag: 1, suite: suiteSHA80, keyAndSalt: make([]byte, media.SRTPKeyingSize)}
		rand.Read(negotiation.localCrypto.keyAndSalt)
	}
	return negotiation
}

func (n *negotiation) createOffer() ([]byte, error) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	return n.encodeOffer()
}

// respondToOffer returns the body of a 200: the answer to offer, or an offer of ours if offer is nil.
func (n *negotiation) respondToOffer(offer *description) ([]byte, error) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	if n.expectsLateAnswer = offer == nil; n.expectsLateAnswer {
		return n.encodeOffer()
	}
	n.localCrypto.tag, n.localCrypto.suite = offer.crypto.tag, offer.crypto.suite
	if err := n.applyRemote(offer); err != nil {
		return nil, err
	}
	return n.encodeDescription([]media.G711Codec{offer.codec}, offer.dtmfPayloadType, answerDirections[offer.direction])
}

func (n *negotiation) applyAnswer(body []byte) error {
	answer, err := parseDescription(body, n.isEncrypted)
	if err != nil {
		return err
	}
	n.mutex.Lock()
	defer n.mutex.Unlock()
	if answer.crypto.suite != n.localCrypto.suite {
		return fmt.Errorf("answer selects %s, which was not offered: %w", answer.crypto.suite, errEncryptionRequired)
	}
	return n.applyRemote(answer)
}

// applyLateAnswer applies the body of an ACK if an answer is due.
func (n *negotiation) applyLateAnswer(body []byte) error {
	n.mutex.Lock()
	isDue := n.expectsLateAnswer
	n.expectsLateAnswer = false
	n.mutex.Unlock()
	if !isDue {
		return nil
	}
	return n.applyAnswer(body)
}

// isIdleFor reports whether RTP has been missing for timeout, unless the carrier has put the call on hold.
func (n *negotiation) isIdleFor(timeout time.Duration) bool {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	isOnHold := n.remote != nil && (!n.remote.isReceiving() || n.remote.direction != sdp.DirectionSendRecv)
	return !isOnHold && n.session.GetIdleDuration() >= timeout
}

func (n *negotiation) applyRemote(remote *description) error {
	err := n.session.SetParameters(media.RTPParameters{
		RemoteAddress:   remote.address,
		Codec:           remote.codec,
		DTMFPayloadType: remote.dtmfPayloadType,
		IsRemoteOnHold:  !remote.isReceiving(),
		LocalKeying:     n.localCrypto.getKeying(),
		RemoteKeying:    remote.crypto.getKeying(),
	})
	if err != nil {
		return fmt.Errorf("apply SDP: %w", err)
	}
	n.remote = remote
	return nil
}

func (n *negotiation) encodeOffer() ([]byte, error) {
	dtmfPayloadType := uint8(defaultDTMFPayloadType)
	if n.remote != nil {
		dtmfPayloadType = n.remote.dtmfPayloadType
	}
	return n.encodeDescription([]media.G711Codec{media.CodecPCMU, media.CodecPCMA}, dtmfPayloadType, sdp.DirectionSendRecv)
}

func (n *negotiation) encodeDescription(codecs []media.G711Codec, dtmfPayloadType uint8, direction sdp.Direction) ([]byte, error) {
	n.sessionVersion++
	addressType, ip := "IP4", n.localAddress.Addr().String()
	if n.localAddress.Addr().Is6() {
		addressType = "IP6"
	}
	session := sdp.SessionDescription{
		Origin: sdp.Origin{
			Username: "-", SessionID: n.sessionID, SessionVersion: n.sessionVersion,
			NetworkType: "IN", AddressType: addressType, UnicastAddress: ip,
		},
		SessionName:           "Ringwell",
		ConnectionInformation: &sdp.ConnectionInformation{NetworkType: "IN", AddressType: addressType, Address: &sdp.Address{Address: ip}},
		TimeDescriptions:      []sdp.TimeDescription{{}},
		MediaDescriptions:     n.listStreams(n.createAudioStream(codecs, dtmfPayloadType, direction)),
	}
	body, err := session.Marshal()
	if err != nil {
		return nil, fmt.Errorf("encode SDP: %w", err)
	}
	return body, nil
}

func (n *negotiation) createAudioStream(codecs []media.G711Codec, dtmfPayloadType uint8, direction sdp.Direction) *sdp.MediaDescription {
	stream := &sdp.MediaDescription{MediaName: sdp.MediaName{
		Media:  "audio",
		Port:   sdp.RangedPort{Value: int(n.localAddress.Port())},
		Protos: strings.Split(getProfile(n.isEncrypted), "/"),
	}}
	for _, codec := range codecs {
		stream.WithCodec(uint8(codec), codecNames[codec], g711ClockRate, 0, "")
	}
	if dtmfPayloadType != 0 {
		stream.WithCodec(dtmfPayloadType, "telephone-event", g711ClockRate, 0, "0-15")
	}
	if n.isEncrypted {
		stream.WithValueAttribute("crypto", n.localCrypto.format())
	}
	return stream.WithValueAttribute("ptime", strconv.Itoa(packetDurationMs)).WithPropertyAttribute(direction.String())
}

// listStreams puts audio at the index that the carrier gave it, and declines the carrier's other streams.
func (n *negotiation) listStreams(audio *sdp.MediaDescription) []*sdp.MediaDescription {
	if n.remote == nil {
		return []*sdp.MediaDescription{audio}
	}
	var streams []*sdp.MediaDescription
	for _, declined := range n.remote.streams {
		declined.Port = sdp.RangedPort{}
		streams = append(streams, &sdp.MediaDescription{MediaName: declined})
	}
	streams[n.remote.audioIndex] = audio
	return streams
}
