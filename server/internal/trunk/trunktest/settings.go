// Package trunktest configures SIP trunks on loopback.
package trunktest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/pem"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"os"
	"path/filepath"
	"time"

	"ringwell/internal/config"
	"ringwell/internal/testutil/loopback"
)

// MaxCallDuration is the duration limit of every trunk that this package configures.
const MaxCallDuration = 4 * time.Hour

// LoopbackIP is the address of every trunk that this package configures.
var LoopbackIP = netip.MustParseAddr("127.0.0.1")

// CreateSettingsPair returns the settings of two trunks that are each other's carrier, over TLS and SRTP.
// It writes their certificate into directory.
func CreateSettingsPair(directory string) (company, carrier config.Trunk, err error) {
	certificateFile := filepath.Join(directory, "sip-certificate.pem")
	if err := WriteCertificate(certificateFile); err != nil {
		return company, carrier, err
	}
	companyAddress, companyErr := loopback.ReserveAddress()
	carrierAddress, carrierErr := loopback.ReserveAddress()
	if err := errors.Join(companyErr, carrierErr); err != nil {
		return company, carrier, err
	}
	company = config.Trunk{
		CarrierNetworks: []netip.Prefix{netip.PrefixFrom(LoopbackIP, LoopbackIP.BitLen())},
		CertificateFile: certificateFile,
		KeyFile:         certificateFile,
		CAFile:          certificateFile,
		RTPTimeout:      time.Minute,
		MaxCalls:        100,
		MaxCallDuration: MaxCallDuration,
	}
	carrier = company
	company.ListenAddress, company.Address = companyAddress, carrierAddress.String()
	carrier.ListenAddress, carrier.Address = carrierAddress, companyAddress.String()
	return company, carrier, nil
}

// WriteCertificate writes a self-signed certificate for LoopbackIP and its key into one PEM file.
func WriteCertificate(path string) error {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return fmt.Errorf("generate key: %w", err)
	}
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: LoopbackIP.String()},
		IPAddresses:           []net.IP{LoopbackIP.AsSlice()},
		NotBefore:             time.Now().Add(-time.Hour),
		NotAfter:              time.Now().AddDate(1, 0, 0),
		IsCA:                  true,
		BasicConstraintsValid: true,
	}
	certificateDER, certificateErr := x509.CreateCertificate(rand.Reader, template, template, key.Public(), key)
	keyDER, keyErr := x509.MarshalPKCS8PrivateKey(key)
	if err := errors.Join(certificateErr, keyErr); err != nil {
		return fmt.Errorf("encode certificate and key: %w", err)
	}
	contents := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateDER})
	contents = append(contents, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})...)
	return os.WriteFile(path, contents, 0o600)
}
