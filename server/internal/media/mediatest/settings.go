// Package mediatest provides a phone and settings for tests that carry real media.
package mediatest

import (
	"net/netip"

	"ringwell/internal/config"
)

// NewSettings returns media settings for a free port on loopback.
func NewSettings() config.Media {
	return config.Media{ListenIP: netip.MustParseAddr("127.0.0.1")}
}
