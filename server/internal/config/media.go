package config

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"time"
)

// Media configures the WebRTC transport between phones and the server.
type Media struct {
	// ListenIP restricts media to one local address. The zero value selects every non-loopback IPv4 address.
	ListenIP netip.Addr `env:"MEDIA_LISTEN_IP"`
	// PublicIP is advertised in place of the local address when the server is behind one-to-one NAT.
	PublicIP netip.Addr `env:"MEDIA_PUBLIC_IP"`
	// Port carries all media, over UDP with TCP as the fallback.
	Port           uint16 `env:"MEDIA_PORT" envDefault:"7882"`
	TURNURL        string `env:"MEDIA_TURN_URL"`
	TURNUsername   string `env:"MEDIA_TURN_USERNAME"`
	TURNCredential string `env:"MEDIA_TURN_CREDENTIAL"`
}

// ICEServer is a TURN server that phones may relay media through.
type ICEServer struct {
	URL        string
	Username   string
	Credential string
}

// GetICEServers returns the configured TURN server, if any.
func (m Media) GetICEServers() []ICEServer {
	if m.TURNURL == "" {
		return nil
	}
	return []ICEServer{{URL: m.TURNURL, Username: m.TURNUsername, Credential: m.TURNCredential}}
}

// Validate reports the first inconsistent media setting.
func (m Media) Validate() error {
	if m.TURNURL != "" && (m.TURNUsername == "" || m.TURNCredential == "") {
		return errors.New("MEDIA_TURN_URL requires MEDIA_TURN_USERNAME and MEDIA_TURN_CREDENTIAL")
	}
	return nil
}

// Trunk configures the SIP trunk to the voice carrier.
type Trunk struct {
	// Address is the carrier's host:port. The trunk is off while it is empty.
	Address string `env:"SIP_ADDRESS"`
	// Domain is the host part of SIP URIs. It defaults to the host of Address.
	Domain string `env:"SIP_DOMAIN"`
	// Username and Password answer digest challenges.
	Username string `env:"SIP_USERNAME"`
	Password string `env:"SIP_PASSWORD"`
	// SkipsRegistration suits a carrier that challenges calls but routes to a static address.
	SkipsRegistration bool `env:"SIP_SKIP_REGISTRATION"`
	// CarrierNetworks are the only sources from which requests are accepted.
	CarrierNetworks Networks `env:"SIP_CARRIER_NETWORKS"`
	// ListenAddress receives signaling. Its IP also receives RTP.
	ListenAddress netip.AddrPort `env:"SIP_LISTEN_ADDRESS" envDefault:"0.0.0.0:5061"`
	// PublicIP is advertised in Contact and SDP. It defaults to the IP of ListenAddress.
	PublicIP netip.Addr `env:"SIP_PUBLIC_IP"`
	// IsEncryptionDisabled selects UDP and plain RTP in place of TLS and SRTP.
	IsEncryptionDisabled bool   `env:"SIP_DISABLE_ENCRYPTION"`
	CertificateFile      string `env:"SIP_TLS_CERTIFICATE_FILE"`
	KeyFile              string `env:"SIP_TLS_KEY_FILE"`
	// CAFile replaces the system roots when verifying the carrier's certificate.
	CAFile string `env:"SIP_TLS_CA_FILE"`
	// RTPPortMin and RTPPortMax bound the UDP ports of calls. Zero for both selects ephemeral ports.
	RTPPortMin      uint16        `env:"SIP_RTP_PORT_MIN" envDefault:"20000"`
	RTPPortMax      uint16        `env:"SIP_RTP_PORT_MAX" envDefault:"20999"`
	RTPTimeout      time.Duration `env:"SIP_RTP_TIMEOUT" envDefault:"60s"`
	MaxCalls        int           `env:"SIP_MAX_CALLS" envDefault:"100"`
	MaxCallDuration time.Duration `env:"SIP_MAX_CALL_DURATION" envDefault:"4h"`
}

// IsConfigured reports whether outside calls are set up.
func (t Trunk) IsConfigured() bool {
	return t.Address != ""
}

// Validate reports the first missing or inconsistent setting of a configured trunk.
func (t Trunk) Validate() error {
	if !t.IsConfigured() {
		return nil
	}
	if _, _, err := net.SplitHostPort(t.Address); err != nil {
		return fmt.Errorf("SIP_ADDRESS must be host:port: %w", err)
	}
	switch {
	case len(t.CarrierNetworks) == 0:
		return errors.New("SIP_ADDRESS requires SIP_CARRIER_NETWORKS, such as 192.0.2.0/24,198.51.100.7")
	case t.ListenAddress.Addr().IsUnspecified() && !t.PublicIP.IsValid():
		return fmt.Errorf("SIP_PUBLIC_IP is required when SIP_LISTEN_ADDRESS is %s", t.ListenAddress)
	case !t.IsEncryptionDisabled && (t.CertificateFile == "" || t.KeyFile == ""):
		return errors.New("SIP_ADDRESS requires SIP_TLS_CERTIFICATE_FILE and SIP_TLS_KEY_FILE")
	case t.RTPPortMin > t.RTPPortMax:
		return fmt.Errorf("SIP_RTP_PORT_MIN %d exceeds SIP_RTP_PORT_MAX %d", t.RTPPortMin, t.RTPPortMax)
	case t.MaxCalls <= 0 || t.MaxCallDuration <= 0 || t.RTPTimeout <= 0:
		return errors.New("SIP_MAX_CALLS, SIP_MAX_CALL_DURATION and SIP_RTP_TIMEOUT must be positive")
	}
	return nil
}
