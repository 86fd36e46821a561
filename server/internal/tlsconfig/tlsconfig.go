// Package tlsconfig builds the TLS settings of the server's listeners and outbound connections.
package tlsconfig

import (
	"crypto/tls"
	"crypto/x509"
	"fmt"
	"log/slog"
	"os"
	"sync"
	"time"

	"ringwell/internal/clock"
)

const reloadInterval = time.Minute

// NewClient returns settings that verify the peer against the PEM file caFile, or against the
// system's authorities if caFile is empty.
func NewClient(serverName, caFile string) (*tls.Config, error) {
	config := &tls.Config{ServerName: serverName, MinVersion: tls.VersionTLS12}
	if caFile == "" {
		return config, nil
	}
	authorities, err := os.ReadFile(caFile)
	if err != nil {
		return nil, fmt.Errorf("read certificate authorities: %w", err)
	}
	config.RootCAs = x509.NewCertPool()
	if !config.RootCAs.AppendCertsFromPEM(authorities) {
		return nil, fmt.Errorf("%s holds no PEM certificate", caFile)
	}
	return config, nil
}

// NewServer returns settings that present the certificate in the two PEM files.
// The files are read again at most once a minute, so a renewed certificate needs no restart.
func NewServer(certificateFile, keyFile string, source clock.Clock) (*tls.Config, error) {
	loader := &certificateLoader{certificateFile: certificateFile, keyFile: keyFile, clock: source}
	if err := loader.load(); err != nil {
		return nil, err
	}
	return &tls.Config{GetCertificate: loader.getCertificate, MinVersion: tls.VersionTLS12}, nil
}

type certificateLoader struct {
	certificateFile, keyFile string
	clock                    clock.Clock

	mutex       sync.Mutex
	certificate *tls.Certificate
	loadedAt    time.Time
}

func (l *certificateLoader) getCertificate(*tls.ClientHelloInfo) (*tls.Certificate, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.clock.Now().Sub(l.loadedAt) >= reloadInterval {
		if err := l.load(); err != nil {
			slog.Error("keeping the previous TLS certificate", "error", err)
		}
	}
	return l.certificate, nil
}

func (l *certificateLoader) load() error {
	l.loadedAt = l.clock.Now()
	certificate, err := tls.LoadX509KeyPair(l.certificateFile, l.keyFile)
	if err != nil {
		return fmt.Errorf("load TLS certificate %s with key %s: %w", l.certificateFile, l.keyFile, err)
	}
	l.certificate = &certificate
	return nil
}
