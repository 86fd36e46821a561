// Package config reads the server's settings from environment variables.
package config

import (
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
)

const minSecretKeyLength = 32

// Config holds every setting. Each area declares its own in an embedded struct.
type Config struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"12"`
	ListenAddress    string `env:"LISTEN_ADDRESS"     envDefault:":8443"`
	// PublicURL is the address at which phones and mail recipients reach the server, without a trailing slash.
	PublicURL string `env:"PUBLIC_URL"`
	// SecretKey is the root of every key. Use DeriveKey instead of reading it.
	SecretKey          string `env:"SECRET_KEY"`
	TLSCertificateFile string `env:"TLS_CERTIFICATE_FILE"`
	TLSKeyFile         string `env:"TLS_KEY_FILE"`
	// TrustedProxies are the networks of the reverse proxies that terminate TLS and set X-Forwarded-For.
	TrustedProxies Networks   `env:"TRUSTED_PROXIES"`
	DataDirectory  string     `env:"DATA_DIRECTORY" envDefault:"/var/lib/ringwell"`
	LogLevel       slog.Level `env:"LOG_LEVEL"      envDefault:"info"`
	// MetricsAddress is where Prometheus scrapes this node, or empty for no listener.
	MetricsAddress string `env:"METRICS_ADDRESS"`

	NATSConfig
	AccountConfig
	CallConfig
	TranscriptConfig
	SMSConfig
}

// Validate returns every reason why the server must not serve production traffic with c.
func (c Config) Validate() error {
	return errors.Join(
		c.validateSecretKey(), c.validateTLS(), c.validatePublicURL(),
		c.validateAccount(), c.validateCall(), c.validateTranscript(), c.validateSMS(),
	)
}

// DeriveKey returns a 32-byte key that depends on SecretKey and is independent for each purpose.
func (c Config) DeriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(c.SecretKey))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}

func (c Config) validateSecretKey() error {
	if len(c.SecretKey) < minSecretKeyLength {
		return fmt.Errorf("SECRET_KEY must have at least %d characters; create one with `openssl rand -base64 32`", minSecretKeyLength)
	}
	return nil
}

func (c Config) validateTLS() error {
	if (c.TLSCertificateFile == "") != (c.TLSKeyFile == "") {
		return errors.New("TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together")
	}
	if c.TLSCertificateFile == "" && len(c.TrustedProxies) == 0 {
		return errors.New("TLS is required: set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES for a proxy that terminates TLS")
	}
	return nil
}

func (c Config) validatePublicURL() error {
	if parsed, err := url.Parse(c.PublicURL); err != nil || parsed.Scheme != "https" || parsed.Host == "" {
		return fmt.Errorf("PUBLIC_URL is %q, and must have the form https://HOST", c.PublicURL)
	}
	return nil
}
