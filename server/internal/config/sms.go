package config

import (
	"errors"
	"fmt"
	"time"

	"ringwell/internal/phonenumber"
)

// SMSConfig holds the settings of the texting carrier. docs/texting-carriers.md describes them.
type SMSConfig struct {
	SMSCarrierRegion string `env:"SMS_CARRIER_REGION" envDefault:"US"`
	SMSCarrierCAFile string `env:"SMS_CARRIER_CA_FILE"`

	SMPPAddress           string        `env:"SMPP_ADDRESS"`
	SMPPSystemID          string        `env:"SMPP_SYSTEM_ID"`
	SMPPPassword          string        `env:"SMPP_PASSWORD"`
	SMPPSystemType        string        `env:"SMPP_SYSTEM_TYPE"`
	SMPPUsesTLS           bool          `env:"SMPP_TLS"                 envDefault:"true"`
	SMPPSegmentsPerSecond float64       `env:"SMPP_SEGMENTS_PER_SECOND" envDefault:"10"`
	SMPPResponseTimeout   time.Duration `env:"SMPP_RESPONSE_TIMEOUT"    envDefault:"30s"`

	MM4RelayAddress    string   `env:"MM4_RELAY_ADDRESS"`
	MM4CarrierDomain   string   `env:"MM4_CARRIER_DOMAIN"`
	MM4Domain          string   `env:"MM4_DOMAIN"`
	MM4Username        string   `env:"MM4_USERNAME"`
	MM4Password        string   `env:"MM4_PASSWORD"`
	MM4ListenAddress   string   `env:"MM4_LISTEN_ADDRESS" envDefault:":2525"`
	MM4CarrierNetworks Networks `env:"MM4_CARRIER_NETWORKS"`
	MM4UsesTLS         bool     `env:"MM4_TLS"            envDefault:"true"`
	MM4CertificateFile string   `env:"MM4_TLS_CERTIFICATE_FILE,expand" envDefault:"${TLS_CERTIFICATE_FILE}"`
	MM4KeyFile         string   `env:"MM4_TLS_KEY_FILE,expand"         envDefault:"${TLS_KEY_FILE}"`
	MM4MaxPictureBytes int64    `env:"MM4_MAX_PICTURE_BYTES"           envDefault:"550000"`
}

// maxSMPPResponseTimeout keeps one exchange well inside the claim of its outbox row.
const maxSMPPResponseTimeout = time.Minute

// IsSMSEnabled reports whether a carrier link is configured.
func (c SMSConfig) IsSMSEnabled() bool {
	return c.SMPPAddress != ""
}

// IsMMSEnabled reports whether group texts and pictures go through MM4.
func (c SMSConfig) IsMMSEnabled() bool {
	return c.IsSMSEnabled() && c.MM4RelayAddress != ""
}

func (c SMSConfig) validateSMS() error {
	switch {
	case c.MM4RelayAddress != "" && !c.IsSMSEnabled():
		return errors.New("MM4_RELAY_ADDRESS requires SMPP_ADDRESS")
	case !c.IsSMSEnabled():
		return nil
	case c.SMPPSystemID == "":
		return errors.New("SMPP_ADDRESS requires SMPP_SYSTEM_ID")
	case c.SMPPSegmentsPerSecond < 0.1:
		return fmt.Errorf("SMPP_SEGMENTS_PER_SECOND is %g, and must be at least 0.1", c.SMPPSegmentsPerSecond)
	case c.SMPPResponseTimeout <= 0 || c.SMPPResponseTimeout > maxSMPPResponseTimeout:
		return fmt.Errorf("SMPP_RESPONSE_TIMEOUT is %s, and must be positive and at most %s", c.SMPPResponseTimeout, maxSMPPResponseTimeout)
	case !phonenumber.IsSupportedRegion(c.SMSCarrierRegion):
		return fmt.Errorf("SMS_CARRIER_REGION is %q, and must be an ISO 3166-1 code such as US", c.SMSCarrierRegion)
	default:
		return c.validateMM4()
	}
}

func (c SMSConfig) validateMM4() error {
	switch {
	case !c.IsMMSEnabled():
		return nil
	case c.MM4Domain == "" || c.MM4CarrierDomain == "" || len(c.MM4CarrierNetworks) == 0:
		return errors.New("MM4_RELAY_ADDRESS requires MM4_DOMAIN, MM4_CARRIER_DOMAIN and MM4_CARRIER_NETWORKS")
	case c.MM4UsesTLS && (c.MM4CertificateFile == "" || c.MM4KeyFile == ""):
		return errors.New("MM4_TLS requires MM4_TLS_CERTIFICATE_FILE and MM4_TLS_KEY_FILE")
	default:
		return nil
	}
}
