package trunktest

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
)

// ReserveAddress returns a loopback address on which nothing listens. It leaves the port in TIME_WAIT, so for
// a minute Linux assigns it to no other TCP socket, while a listener that names it can still bind it.
func ReserveAddress() (address netip.AddrPort, err error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: LoopbackIP.AsSlice()})
	if err != nil {
		return address, fmt.Errorf("find a free port: %w", err)
	}
	defer func() { err = errors.Join(err, listener.Close()) }()
	client, err := net.Dial("tcp", listener.Addr().String())
	if err != nil {
		return address, fmt.Errorf("connect to the free port: %w", err)
	}
	defer func() { err = errors.Join(err, client.Close()) }()
	accepted, err := listener.Accept()
	if err != nil {
		return address, fmt.Errorf("accept on the free port: %w", err)
	}
	// The side that closes first enters TIME_WAIT.
	return netip.MustParseAddrPort(listener.Addr().String()), accepted.Close()
}
