package media

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/pion/ice/v4"
	"github.com/pion/logging"
	"github.com/pion/webrtc/v4"

	"ringwell/internal/config"
)

const (
	// udpBufferBytes absorbs scheduling pauses. The system default loses packets at about 160 calls.
	udpBufferBytes       = 4 << 20
	tcpReadBufferPackets = 64
	// tcpWriteBufferBytes makes writes to a stalled TCP peer drop packets instead of blocking its bridge.
	tcpWriteBufferBytes = 512 << 10

	iceDisconnectedTimeout = 5 * time.Second
	// iceFailedTimeout outlasts the time for which a call waits for a phone to reconnect.
	iceFailedTimeout     = time.Minute
	iceKeepAliveInterval = 2 * time.Second
	// dtlsRetransmissionInterval replaces the default of 1 s, which delays audio on a lossy link.
	dtlsRetransmissionInterval = 100 * time.Millisecond
)

// transport is the UDP and TCP port that all WebRTC legs share.
type transport struct {
	settings webrtc.SettingEngine
	udpMux   ice.UDPMux
	tcpMux   ice.TCPMux
}

func listenTransport(settings config.Media, logger *slog.Logger) (*transport, error) {
	loggerFactory := &logging.DefaultLoggerFactory{
		Writer:          slog.NewLogLogger(logger.Handler(), slog.LevelDebug).Writer(),
		DefaultLogLevel: logging.LogLevelWarn,
	}
	settingEngine, err := createSettingEngine(settings)
	if err != nil {
		return nil, err
	}
	settingEngine.LoggerFactory = loggerFactory

	udpMux, err := ice.NewMultiUDPMuxFromPort(int(settings.Port),
		ice.UDPMuxFromPortWithIPFilter(createIPFilter(settings)),
		ice.UDPMuxFromPortWithLoopback(),
		ice.UDPMuxFromPortWithReadBufferSize(udpBufferBytes),
		ice.UDPMuxFromPortWithWriteBufferSize(udpBufferBytes),
		ice.UDPMuxFromPortWithLogger(loggerFactory.NewLogger("udp")))
	if err != nil {
		return nil, fmt.Errorf("listen on UDP MEDIA_PORT %d: %w", settings.Port, err)
	}
	if len(udpMux.GetListenAddresses()) == 0 {
		return nil, errors.New("no network interface can carry media: set MEDIA_LISTEN_IP to an address of this host")
	}
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: settings.ListenIP.AsSlice(), Port: int(settings.Port)})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("listen on TCP MEDIA_PORT %d: %w", settings.Port, err), udpMux.Close())
	}
	tcpMux := ice.NewTCPMuxDefault(ice.TCPMuxParams{
		Listener:        listener,
		Logger:          loggerFactory.NewLogger("tcp"),
		ReadBufferSize:  tcpReadBufferPackets,
		WriteBufferSize: tcpWriteBufferBytes,
	})
	settingEngine.SetICEUDPMux(udpMux)
	settingEngine.SetICETCPMux(tcpMux)
	return &transport{settings: settingEngine, udpMux: udpMux, tcpMux: tcpMux}, nil
}

func (t *transport) close() error {
	return errors.Join(t.udpMux.Close(), t.tcpMux.Close())
}

// createSettingEngine selects ICE lite, so that the server never sends to an address that an answer names.
func createSettingEngine(settings config.Media) (webrtc.SettingEngine, error) {
	var engine webrtc.SettingEngine
	engine.SetLite(true)
	engine.DisableActiveTCP(true)
	engine.SetICEMulticastDNSMode(ice.MulticastDNSModeDisabled)
	engine.SetNetworkTypes([]webrtc.NetworkType{
		webrtc.NetworkTypeUDP4, webrtc.NetworkTypeTCP4, webrtc.NetworkTypeUDP6, webrtc.NetworkTypeTCP6,
	})
	engine.SetIncludeLoopbackCandidate(true)
	engine.SetIPFilter(createIPFilter(settings))
	engine.SetICETimeouts(iceDisconnectedTimeout, iceFailedTimeout, iceKeepAliveInterval)
	engine.SetDTLSRetransmissionInterval(dtlsRetransmissionInterval)
	// ICE has already verified the peer's address, so the DTLS cookie exchange would only cost a round trip.
	engine.SetDTLSInsecureSkipHelloVerify(true)
	if !settings.PublicIP.IsValid() {
		return engine, nil
	}
	err := engine.SetICEAddressRewriteRules(webrtc.ICEAddressRewriteRule{
		External:        []string{settings.PublicIP.String()},
		AsCandidateType: webrtc.ICECandidateTypeHost,
		Mode:            webrtc.ICEAddressRewriteReplace,
	})
	if err != nil {
		return engine, fmt.Errorf("advertise MEDIA_PUBLIC_IP %s: %w", settings.PublicIP, err)
	}
	return engine, nil
}

func createIPFilter(settings config.Media) func(net.IP) bool {
	if settings.ListenIP.IsValid() && !settings.ListenIP.IsUnspecified() {
		return net.IP(settings.ListenIP.AsSlice()).Equal
	}
	return func(ip net.IP) bool { return ip.To4() != nil && ip.IsGlobalUnicast() }
}
