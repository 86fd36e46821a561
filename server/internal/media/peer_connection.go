package media

import (
	"errors"
	"fmt"

	"github.com/pion/interceptor"
	"github.com/pion/interceptor/pkg/nack"
	"github.com/pion/sdp/v3"
	"github.com/pion/webrtc/v4"

	"ringwell/internal/red"
)

// The server makes every offer, so it chooses the payload types.
const (
	redPayloadType  = 63
	vp8PayloadType  = 96
	opusPayloadType = 111

	videoClockRate = 90000
	// nackHistoryPackets is about two seconds of video at maxVideoBitrate.
	nackHistoryPackets = 256
)

// createPeerConnection returns a connection whose receiver reports pass through relay.
func createPeerConnection(settings webrtc.SettingEngine, relay *lossRelay) (*webrtc.PeerConnection, error) {
	codecs, interceptors := &webrtc.MediaEngine{}, &interceptor.Registry{}
	interceptors.Add(relay) // Only an interceptor that precedes the report generator sees its output.
	err := errors.Join(
		registerCodecs(codecs),
		webrtc.ConfigureRTCPReports(interceptors),
		webrtc.ConfigureNackWithOptions(codecs, interceptors, nil, nack.ResponderSize(nackHistoryPackets)),
	)
	if err != nil {
		return nil, fmt.Errorf("configure codecs and interceptors: %w", err)
	}
	api := webrtc.NewAPI(
		webrtc.WithSettingEngine(settings), webrtc.WithMediaEngine(codecs), webrtc.WithInterceptorRegistry(interceptors))
	connection, err := api.NewPeerConnection(webrtc.Configuration{BundlePolicy: webrtc.BundlePolicyMaxBundle})
	if err != nil {
		return nil, fmt.Errorf("create peer connection: %w", err)
	}
	return connection, nil
}

// registerCodecs lists RED before Opus, since a phone sends with the first codec that it supports.
func registerCodecs(codecs *webrtc.MediaEngine) error {
	registerAudio := func(mimeType string, payloadType webrtc.PayloadType, formatParameters string) error {
		return codecs.RegisterCodec(webrtc.RTPCodecParameters{
			PayloadType: payloadType,
			RTPCodecCapability: webrtc.RTPCodecCapability{
				MimeType: mimeType, ClockRate: audioClockRate, Channels: 2, SDPFmtpLine: formatParameters,
			},
		}, webrtc.RTPCodecTypeAudio)
	}
	return errors.Join(
		registerAudio(red.MimeType, redPayloadType, fmt.Sprintf("%d/%d", opusPayloadType, opusPayloadType)),
		registerAudio(webrtc.MimeTypeOpus, opusPayloadType, "minptime=10;useinbandfec=1"),
		codecs.RegisterHeaderExtension(webrtc.RTPHeaderExtensionCapability{URI: sdp.AudioLevelURI}, webrtc.RTPCodecTypeAudio),
		codecs.RegisterCodec(webrtc.RTPCodecParameters{
			PayloadType: vp8PayloadType,
			RTPCodecCapability: webrtc.RTPCodecCapability{
				MimeType:     webrtc.MimeTypeVP8,
				ClockRate:    videoClockRate,
				RTCPFeedback: []webrtc.RTCPFeedback{{Type: webrtc.TypeRTCPFBGoogREMB}},
			},
		}, webrtc.RTPCodecTypeVideo),
	)
}
