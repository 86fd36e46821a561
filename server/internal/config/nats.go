package config

import (
	"net/url"
	"strings"
)

// NATSConfig holds the settings of the bus between several nodes.
type NATSConfig struct {
	// NATSURL is a comma-separated list of servers, or empty for a single node.
	NATSURL    string `env:"NATS_URL"`
	NATSTLS    *bool  `env:"NATS_TLS"`
	NATSCAFile string `env:"NATS_CA_FILE"`
}

// UsesNATSTLS returns NATS_TLS if it is set, and otherwise whether any server is outside loopback.
func (c NATSConfig) UsesNATSTLS() bool {
	if c.NATSTLS != nil {
		return *c.NATSTLS
	}
	for server := range strings.SplitSeq(c.NATSURL, ",") {
		if parsed, err := url.Parse(strings.TrimSpace(server)); err != nil || !IsLoopbackHost(parsed.Hostname()) {
			return true
		}
	}
	return false
}
