package mediatest

import (
	"errors"
	"fmt"
	"net"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/pion/ice/v4"
	"github.com/pion/interceptor"
	"github.com/pion/rtcp"
	"github.com/pion/rtp"
	"github.com/pion/sdp/v3"
	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/require"

	"ringwell/internal/red"
)

const (
	redPayloadType  = 63
	vp8PayloadType  = 96
	opusPayloadType = 111
	microphoneMid   = "0"
	cameraMid       = "3"
)

// PhoneOptions select how a Phone behaves.
type PhoneOptions struct {
	// ToneHz is the frequency that the microphone captures. Zero is silence.
	ToneHz int
	// DeclinesRED makes the phone negotiate plain Opus.
	DeclinesRED bool
	// UsesTCP restricts the phone to ICE-TCP.
	UsesTCP bool
	// OnAudioPacket receives each audio packet in place of the Speaker.
	OnAudioPacket func(*rtp.Packet)
}

// Phone is a WebRTC client that answers the server's offers as the app does.
type Phone struct {
	*Microphone
	*Speaker
	*Camera
	connection    *webrtc.PeerConnection
	onAudioPacket func(*rtp.Packet)
	// reportedLoss is the fraction lost in the server's newest report on the microphone's stream.
	reportedLoss atomic.Uint32
	offerMutex   sync.Mutex
}

// NewPhone returns a phone that is closed when the test ends.
func NewPhone(t testing.TB, options PhoneOptions) *Phone {
	t.Helper()
	connection, err := createConnection(options)
	require.NoError(t, err)
	phone := &Phone{Microphone: newMicrophone(t, options), Speaker: newSpeaker(), Camera: newCamera(t), connection: connection}
	if phone.onAudioPacket = options.OnAudioPacket; phone.onAudioPacket == nil {
		phone.onAudioPacket = phone.receiveAudio
	}
	connection.OnTrack(phone.receiveTrack)
	t.Cleanup(func() { require.NoError(t, phone.Close()) })
	return phone
}

// Close disconnects the phone.
func (p *Phone) Close() error {
	return p.connection.GracefulClose()
}

// HandleOffer returns the answer to offer.
func (p *Phone) HandleOffer(offer string) (string, error) {
	p.offerMutex.Lock()
	defer p.offerMutex.Unlock()
	if err := p.connection.SetRemoteDescription(webrtc.SessionDescription{Type: webrtc.SDPTypeOffer, SDP: offer}); err != nil {
		return "", fmt.Errorf("set offer: %w", err)
	}
	if err := errors.Join(p.attachTrack(microphoneMid, p.Microphone.track), p.attachTrack(cameraMid, p.Camera.track)); err != nil {
		return "", err
	}
	answer, err := p.connection.CreateAnswer(nil)
	if err != nil {
		return "", fmt.Errorf("create answer: %w", err)
	}
	if err := p.connection.SetLocalDescription(answer); err != nil {
		return "", fmt.Errorf("set answer: %w", err)
	}
	return answer.SDP, nil
}

// ReportAudioLoss sends a receiver report with fractionLost, in units of 1/256, on each stream that the phone has heard.
func (p *Phone) ReportAudioLoss(fractionLost uint8) error {
	report := &rtcp.ReceiverReport{}
	for _, ssrc := range p.listSSRCs() {
		report.Reports = append(report.Reports, rtcp.ReceptionReport{SSRC: ssrc, FractionLost: fractionLost})
	}
	return p.connection.WriteRTCP([]rtcp.Packet{report})
}

// GetReportedLoss returns the fraction lost in the server's newest report on this phone's audio.
func (p *Phone) GetReportedLoss() uint8 {
	return uint8(p.reportedLoss.Load())
}

func (p *Phone) attachTrack(mid string, track webrtc.TrackLocal) error {
	for _, transceiver := range p.connection.GetTransceivers() {
		if transceiver.Mid() == mid && transceiver.Sender() == nil {
			sender, err := p.connection.AddTrack(track)
			if err != nil {
				return fmt.Errorf("add track for mid %s: %w", mid, err)
			}
			go p.readFeedback(sender, track.Kind())
		}
	}
	return nil
}

func (p *Phone) readFeedback(sender *webrtc.RTPSender, kind webrtc.RTPCodecType) {
	for {
		packets, _, err := sender.ReadRTCP()
		if err != nil {
			return
		}
		for _, packet := range packets {
			switch packet := packet.(type) {
			case *rtcp.PictureLossIndication:
				p.keyframeRequestCount.Add(1)
			case *rtcp.ReceiverReport:
				if kind == webrtc.RTPCodecTypeAudio && len(packet.Reports) > 0 {
					p.reportedLoss.Store(uint32(packet.Reports[0].FractionLost))
				}
			}
		}
	}
}

func (p *Phone) receiveTrack(track *webrtc.TrackRemote, _ *webrtc.RTPReceiver) {
	for {
		packet, _, err := track.ReadRTP()
		if err != nil {
			return
		}
		if track.Kind() == webrtc.RTPCodecTypeAudio {
			p.onAudioPacket(packet)
		} else {
			p.receiveVideo(track.ID(), packet)
		}
	}
}

func createConnection(options PhoneOptions) (*webrtc.PeerConnection, error) {
	var settings webrtc.SettingEngine
	settings.SetIncludeLoopbackCandidate(true)
	settings.SetIPFilter(net.IP.IsLoopback)
	settings.SetICEMulticastDNSMode(ice.MulticastDNSModeDisabled)
	settings.SetNetworkTypes([]webrtc.NetworkType{webrtc.NetworkTypeUDP4})
	if options.UsesTCP {
		settings.SetNetworkTypes([]webrtc.NetworkType{webrtc.NetworkTypeTCP4})
	}
	codecs := &webrtc.MediaEngine{}
	var redErr error
	if !options.DeclinesRED {
		redErr = codecs.RegisterCodec(redCodec, webrtc.RTPCodecTypeAudio)
	}
	err := errors.Join(
		redErr,
		codecs.RegisterCodec(opusCodec, webrtc.RTPCodecTypeAudio),
		codecs.RegisterCodec(vp8Codec, webrtc.RTPCodecTypeVideo),
		codecs.RegisterHeaderExtension(webrtc.RTPHeaderExtensionCapability{URI: sdp.AudioLevelURI}, webrtc.RTPCodecTypeAudio),
	)
	if err != nil {
		return nil, fmt.Errorf("register codecs: %w", err)
	}
	api := webrtc.NewAPI(webrtc.WithSettingEngine(settings), webrtc.WithMediaEngine(codecs), webrtc.WithInterceptorRegistry(&interceptor.Registry{}))
	return api.NewPeerConnection(webrtc.Configuration{})
}

var (
	redCodec = webrtc.RTPCodecParameters{
		PayloadType:        redPayloadType,
		RTPCodecCapability: webrtc.RTPCodecCapability{MimeType: red.MimeType, ClockRate: 48000, Channels: 2, SDPFmtpLine: "111/111"},
	}
	opusCodec = webrtc.RTPCodecParameters{
		PayloadType:        opusPayloadType,
		RTPCodecCapability: webrtc.RTPCodecCapability{MimeType: webrtc.MimeTypeOpus, ClockRate: 48000, Channels: 2},
	}
	vp8Codec = webrtc.RTPCodecParameters{
		PayloadType:        vp8PayloadType,
		RTPCodecCapability: webrtc.RTPCodecCapability{MimeType: webrtc.MimeTypeVP8, ClockRate: 90000},
	}
)
