// Package loopback reserves addresses for servers that must know their port before they listen.
package loopback

import (
	"errors"
	"fmt"
	"math/rand/v2"
	"net"
	"net/netip"
	"sync"
)

// The range is below the ephemeral ports, which the kernel may give to any socket, and below the trunk's RTP ports.
const (
	firstPort       = 10000
	portCount       = 5000
	maxAttemptCount = 100
)

// locks keeps the garbage collector from closing the listeners that mark ports as reserved.
var locks struct {
	sync.Mutex
	listeners []net.Listener
}

// ReserveAddress returns a loopback address on which nothing listens. No process gets it again until this one
// exits: a listener at portCount above the port is the lock.
func ReserveAddress() (netip.AddrPort, error) {
	var err error
	for range maxAttemptCount {
		// Only odd ports are given out, because baresip also binds the port below its TLS port.
		port := uint16(firstPort+rand.N(portCount)) | 1
		if err = lockPort(port); err == nil {
			return buildAddress(port), nil
		}
	}
	return netip.AddrPort{}, fmt.Errorf("reserve a port in %d attempts: %w", maxAttemptCount, err)
}

func lockPort(port uint16) error {
	lock, err := net.Listen("tcp", buildAddress(port+portCount).String())
	if err != nil {
		return err
	}
	probe, err := net.Listen("tcp", buildAddress(port).String())
	if err != nil {
		return errors.Join(err, lock.Close())
	}
	locks.Lock()
	defer locks.Unlock()
	locks.listeners = append(locks.listeners, lock)
	return probe.Close()
}

func buildAddress(port uint16) netip.AddrPort {
	return netip.AddrPortFrom(netip.MustParseAddr("127.0.0.1"), port)
}
