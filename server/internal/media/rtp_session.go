package media

import (
	"errors"
	"fmt"
	"math/rand/v2"
	"net"
	"net/netip"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/pion/opus"
	"github.com/pion/rtp"
	"github.com/pion/srtp/v3"

	"ringwell/internal/audio"
)

// OpenRTPLeg opens a leg to the carrier on conn, which it closes with the leg.
// The leg is silent until RTPSession.SetParameters.
func (e *Engine) OpenRTPLeg(legID uuid.UUID, conn *net.UDPConn) (*RTPSession, error) {
	return addLeg(e, legID, func(leg *leg) (*RTPSession, error) {
		session := &RTPSession{
			leg:    leg,
			conn:   conn,
			mixer:  newMixer(),
			input:  newJitterBuffer(),
			header: rtp.Header{Version: 2, SSRC: rand.Uint32(), SequenceNumber: uint16(rand.N(1 << 15))},
		}
		session.workers.Go(session.receivePackets)
		session.workers.Go(func() { runFrameClock(session.handleTick) })
		return session, nil
	})
}

// RTPSession is the endpoint of an RTP leg: G.711 in both directions, with optional SRTP.
type RTPSession struct {
	leg     *leg
	conn    *net.UDPConn
	mixer   *mixer
	workers sync.WaitGroup
	// playbackDownsampler belongs to the player's goroutine.
	playbackDownsampler audio.Downsampler
	// encoder and publishedCount belong to the frame clock's goroutine.
	encoder        opusEncoder
	publishedCount uint16

	mutex      sync.Mutex
	parameters RTPParameters
	encrypter  *srtp.Context
	decrypter  *srtp.Context
	input      *jitterBuffer
	receivedAt time.Time
	header     rtp.Header
	// timestamp is the 8 kHz RTP clock, which advances with the 48 kHz frame clock.
	timestamp         uint32
	lastTickTimestamp uint32
	digitSender       digitSender
	digitReceiver     digitReceiver
	isClosed          bool
}

// SetParameters starts or redirects the streams. A direction whose key is unchanged keeps its SRTP state.
func (s *RTPSession) SetParameters(parameters RTPParameters) error {
	encrypter, encrypterErr := parameters.LocalKeying.createContext()
	decrypter, decrypterErr := parameters.RemoteKeying.createContext()
	if err := errors.Join(encrypterErr, decrypterErr); err != nil {
		return err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !parameters.LocalKeying.Equal(s.parameters.LocalKeying) {
		s.encrypter = encrypter
	}
	if !parameters.RemoteKeying.Equal(s.parameters.RemoteKeying) {
		s.decrypter = decrypter
	}
	s.parameters, s.receivedAt = parameters, time.Now()
	return nil
}

// GetIdleDuration returns the time since the last valid packet or SetParameters, whichever is later.
func (s *RTPSession) GetIdleDuration() time.Duration {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return time.Since(s.receivedAt)
}

func (s *RTPSession) receivePackets() {
	buffer := make([]byte, maxPacketSize)
	for {
		size, source, err := s.conn.ReadFromUDPAddrPort(buffer)
		if errors.Is(err, net.ErrClosed) {
			return
		}
		if err == nil {
			err = s.handlePacket(buffer[:size], netip.AddrPortFrom(source.Addr().Unmap(), source.Port()))
		}
		if err != nil {
			s.leg.logger.Debug("drop RTP packet", "error", err)
		}
	}
}

func (s *RTPSession) handlePacket(data []byte, source netip.AddrPort) (err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if source != s.parameters.RemoteAddress {
		return fmt.Errorf("source %s is not the negotiated address %s", source, s.parameters.RemoteAddress)
	}
	if s.decrypter != nil {
		if data, err = s.decrypter.DecryptRTP(data, data, nil); err != nil {
			return fmt.Errorf("decrypt: %w", err)
		}
	}
	var packet rtp.Packet
	if err := packet.Unmarshal(data); err != nil {
		return fmt.Errorf("parse: %w", err)
	}
	s.receivedAt = time.Now()
	switch codec := G711Codec(packet.PayloadType); {
	case codec == CodecPCMU || codec == CodecPCMA:
		s.input.writeFrame(frame{timestamp: packet.Timestamp * ticksPerNarrowband, narrowband: codec.decode(packet.Payload)})
	case packet.PayloadType == s.parameters.DTMFPayloadType:
		if digit, isNew := s.digitReceiver.decodeEvent(packet.Timestamp, packet.Payload); isNew {
			s.leg.publishEvent(DigitReceived{LegID: s.leg.id, Digit: digit})
		}
	}
	return nil
}

// handleTick moves 20 ms of audio in each direction.
func (s *RTPSession) handleTick(timestamp uint32) (isOpen bool) {
	mix := s.mixer.readSamples()
	s.mutex.Lock()
	isOpen, isNegotiated := !s.isClosed, s.parameters.RemoteAddress.IsValid()
	received := s.input.readSamples()
	if isOpen && s.canSend() {
		if err := s.sendFrame(mix, timestamp); err != nil {
			s.leg.logger.Debug("send RTP packet", "error", err)
		}
	}
	s.mutex.Unlock()
	if isOpen && isNegotiated {
		s.publishSamples(received, timestamp)
	}
	return isOpen
}

func (s *RTPSession) publishSamples(samples []int16, timestamp uint32) {
	s.publishedCount++
	published := frame{sequenceNumber: s.publishedCount, timestamp: timestamp, level: measureLevel(samples), narrowband: samples}
	if s.leg.bridge.Load() != nil {
		var err error
		if published.opus, err = s.encoder.encode(samples, opus.BandwidthNarrowband); err != nil {
			s.leg.logger.Error("transcode G.711", "error", err)
		}
	}
	s.leg.publishAudio(published)
}

// sendFrame sends samples, or in their place the next step of a queued digit.
func (s *RTPSession) sendFrame(samples []int16, timestamp uint32) error {
	s.timestamp += (timestamp - s.lastTickTimestamp) / ticksPerNarrowband
	s.lastTickTimestamp = timestamp
	step, isPressed := s.digitSender.advanceFrame()
	if isPressed && s.parameters.DTMFPayloadType != 0 {
		s.header.PayloadType, s.header.Marker = s.parameters.DTMFPayloadType, step.index == 0
		if step.index == 0 {
			s.header.Timestamp = s.timestamp
		}
		return s.sendPacket(step.encodeEvent())
	}
	if isPressed {
		samples = step.generateSamples()
	}
	s.header.PayloadType, s.header.Marker, s.header.Timestamp = uint8(s.parameters.Codec), false, s.timestamp
	return s.sendPacket(s.parameters.Codec.encode(samples))
}

func (s *RTPSession) sendPacket(payload []byte) error {
	s.header.SequenceNumber++
	data, err := (&rtp.Packet{Header: s.header, Payload: payload}).Marshal()
	if err == nil && s.encrypter != nil {
		data, err = s.encrypter.EncryptRTP(nil, data, nil)
	}
	if err != nil {
		return fmt.Errorf("encode: %w", err)
	}
	_, err = s.conn.WriteToUDPAddrPort(data, s.parameters.RemoteAddress)
	return err
}

func (s *RTPSession) canSend() bool {
	return s.parameters.RemoteAddress.IsValid() && !s.parameters.IsRemoteOnHold
}

func (s *RTPSession) selectAudioSources(sources []*leg) {
	s.mixer.selectSources(sources)
}

func (s *RTPSession) writeAudio(source *leg, frame frame) {
	s.mixer.writeFrame(source, frame)
}

func (s *RTPSession) encodePlayback(samples []int16) (frame, error) {
	return frame{narrowband: s.playbackDownsampler.Downsample(samples)}, nil
}

func (s *RTPSession) isReady() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.canSend()
}

// A phone line has no video.
func (*RTPSession) enableVideo()                 {}
func (*RTPSession) selectVideoSources([]*leg)    {}
func (*RTPSession) writeVideo(*leg, *rtp.Packet) {}
func (*RTPSession) requestKeyframe()             {}

func (s *RTPSession) close() error {
	s.mutex.Lock()
	s.isClosed = true
	s.mutex.Unlock()
	err := s.conn.Close()
	s.workers.Wait()
	return err
}
