package calltest

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

const maxDatagramSize = 1500

var udpCandidatePattern = regexp.MustCompile(`( udp \d+ )(\S+) (\d+)( typ host)`)

// Relay is the network between one phone and the server's media port. It can drop every packet.
type Relay struct {
	// phoneSide receives the packets of the phone.
	phoneSide     *net.UDPConn
	serverAddress atomic.Pointer[netip.AddrPort]
	isDropping    atomic.Bool
	workers       sync.WaitGroup
}

// StartRelay returns a Relay that stops when the test ends.
func StartRelay(t testing.TB) *Relay {
	t.Helper()
	phoneSide, err := net.ListenUDP("udp4", &net.UDPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	relay := &Relay{phoneSide: phoneSide}
	result := make(chan error, 1)
	go func() { result <- relay.forwardToServer() }()
	t.Cleanup(func() {
		require.NoError(t, phoneSide.Close())
		require.NoError(t, <-result)
		relay.workers.Wait()
	})
	return relay
}

// StartOutage drops the packets of both directions until EndOutage.
func (r *Relay) StartOutage() {
	r.isDropping.Store(true)
}

// EndOutage passes packets on again.
func (r *Relay) EndOutage() {
	r.isDropping.Store(false)
}

// redirectOffer returns sdp with the relay in place of the server's UDP candidate.
func (r *Relay) redirectOffer(t testing.TB, sdp string) string {
	t.Helper()
	candidate := udpCandidatePattern.FindStringSubmatch(sdp)
	require.NotNil(t, candidate, "offer has no UDP candidate")
	r.serverAddress.Store(new(netip.MustParseAddrPort(net.JoinHostPort(candidate[2], candidate[3]))))
	port := netip.MustParseAddrPort(r.phoneSide.LocalAddr().String()).Port()
	return udpCandidatePattern.ReplaceAllString(sdp, fmt.Sprintf("${1}127.0.0.1 %d${4}", port))
}

// forwardToServer gives each address of the phone its own socket towards the server, as a NAT does.
func (r *Relay) forwardToServer() (err error) {
	serverSides := map[netip.AddrPort]*net.UDPConn{}
	r.readPackets(r.phoneSide, func(packet []byte, phoneAddress netip.AddrPort) error {
		if serverSides[phoneAddress] == nil {
			serverSide, dialErr := net.DialUDP("udp4", nil, net.UDPAddrFromAddrPort(*r.serverAddress.Load()))
			if dialErr != nil {
				return dialErr
			}
			serverSides[phoneAddress] = serverSide
			r.workers.Go(func() { r.forwardToPhone(serverSide, phoneAddress) })
		}
		_, writeErr := serverSides[phoneAddress].Write(packet)
		return writeErr
	})
	for _, serverSide := range serverSides {
		err = errors.Join(err, serverSide.Close())
	}
	return err
}

func (r *Relay) forwardToPhone(serverSide *net.UDPConn, phoneAddress netip.AddrPort) {
	r.readPackets(serverSide, func(packet []byte, _ netip.AddrPort) error {
		_, err := r.phoneSide.WriteToUDPAddrPort(packet, phoneAddress)
		return err
	})
}

// readPackets passes on what conn receives outside an outage, until reading or forwarding fails.
func (r *Relay) readPackets(conn *net.UDPConn, forward func(packet []byte, source netip.AddrPort) error) {
	buffer := make([]byte, maxDatagramSize)
	for {
		size, source, err := conn.ReadFromUDPAddrPort(buffer)
		if err == nil && !r.isDropping.Load() {
			err = forward(buffer[:size], source)
		}
		if err != nil {
			return
		}
	}
}
