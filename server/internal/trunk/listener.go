package trunk

import (
	"crypto/tls"
	"fmt"
	"io"
	"math/rand/v2"
	"net"
	"net/netip"
	"sync"
	"time"

	"github.com/emiago/sipgo"

	"ringwell/internal/clock"
	"ringwell/internal/config"
	"ringwell/internal/tlsconfig"
)

const (
	transportUDP = "UDP"
	transportTLS = "TLS"

	unlistedConnectionTimeout = 10 * time.Second
)

// signalingListener is the socket on which the carrier reaches the trunk.
type signalingListener interface {
	io.Closer
	getTransport() string
	getAddress() net.Addr
	serve(server *sipgo.Server) error
	waitUntilServing()
}

func listenSignaling(settings config.Trunk) (signalingListener, error) {
	if settings.IsEncryptionDisabled {
		conn, err := net.ListenUDP("udp", net.UDPAddrFromAddrPort(settings.ListenAddress))
		if err != nil {
			return nil, fmt.Errorf("listen on SIP_LISTEN_ADDRESS: %w", err)
		}
		return &udpListener{PacketConn: conn, serving: make(chan struct{})}, nil
	}
	tlsConfig, err := tlsconfig.NewServer(settings.CertificateFile, settings.KeyFile, clock.System{})
	if err != nil {
		return nil, fmt.Errorf("load SIP_TLS_CERTIFICATE_FILE and SIP_TLS_KEY_FILE: %w", err)
	}
	listener, err := tls.Listen("tcp", settings.ListenAddress.String(), tlsConfig)
	if err != nil {
		return nil, fmt.Errorf("listen on SIP_LISTEN_ADDRESS: %w", err)
	}
	return tlsListener{Listener: listener, carrierNetworks: settings.CarrierNetworks}, nil
}

type tlsListener struct {
	net.Listener
	carrierNetworks config.Networks
}

// Accept gives a connection from outside the carrier's networks just the time to be refused.
func (l tlsListener) Accept() (net.Conn, error) {
	conn, err := l.Listener.Accept()
	if err != nil || isInNetworks(conn.RemoteAddr().String(), l.carrierNetworks) {
		return conn, err
	}
	return conn, conn.SetDeadline(time.Now().Add(unlistedConnectionTimeout))
}

func (l tlsListener) getTransport() string             { return transportTLS }
func (l tlsListener) getAddress() net.Addr             { return l.Addr() }
func (l tlsListener) serve(server *sipgo.Server) error { return server.ServeTLS(l) }
func (l tlsListener) waitUntilServing()                {}

// udpListener detects its first read, before which sipgo cannot send from the socket.
type udpListener struct {
	net.PacketConn
	firstRead sync.Once
	serving   chan struct{}
}

// ReadFrom implements net.PacketConn.
func (l *udpListener) ReadFrom(buffer []byte) (int, net.Addr, error) {
	l.firstRead.Do(func() { close(l.serving) })
	return l.PacketConn.ReadFrom(buffer)
}

func (l *udpListener) getTransport() string             { return transportUDP }
func (l *udpListener) getAddress() net.Addr             { return l.LocalAddr() }
func (l *udpListener) serve(server *sipgo.Server) error { return server.ServeUDP(l) }
func (l *udpListener) waitUntilServing()                { <-l.serving }

// listenRTP binds an even port of the configured range, starting from a random one.
func listenRTP(settings config.Trunk) (conn *net.UDPConn, err error) {
	firstPort := int(settings.RTPPortMin) + int(settings.RTPPortMin)%2
	portCount := max(1, (int(settings.RTPPortMax)-firstPort)/2+1)
	startIndex := rand.N(portCount)
	for attempt := range portCount {
		port := firstPort + (startIndex+attempt)%portCount*2
		if conn, err = net.ListenUDP("udp", &net.UDPAddr{IP: settings.ListenAddress.Addr().AsSlice(), Port: port}); err == nil {
			return conn, nil
		}
	}
	return nil, fmt.Errorf("bind an RTP port from %d to %d: %w", settings.RTPPortMin, settings.RTPPortMax, err)
}

// getAddrPort converts the address of a bound TCP or UDP socket.
func getAddrPort(address net.Addr) netip.AddrPort {
	return netip.MustParseAddrPort(address.String())
}
