package config

import (
	"errors"
	"fmt"
)

// CallConfig holds the settings of calls, media and the SIP trunk.
type CallConfig struct {
	Media Media
	Trunk Trunk
	// MaxOutboundCalls caps each organization's simultaneous calls to outside numbers.
	MaxOutboundCalls int `env:"CALL_MAX_OUTBOUND_PER_ORGANIZATION" envDefault:"50"`
}

func (c Config) validateCall() error {
	if c.MaxOutboundCalls < 1 {
		return fmt.Errorf("CALL_MAX_OUTBOUND_PER_ORGANIZATION is %d, and must be at least 1", c.MaxOutboundCalls)
	}
	return errors.Join(c.Media.Validate(), c.Trunk.Validate())
}
