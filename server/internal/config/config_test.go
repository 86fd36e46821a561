package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/config"
)

func parseWith(t *testing.T, overrides map[string]string) config.Config {
	environment := map[string]string{
		"DATABASE_URL": "postgres:///ringwell", "SECRET_KEY": strings.Repeat("k", 32), "PUBLIC_URL": "https://ringwell.example",
		"TLS_CERTIFICATE_FILE": "certificate.pem", "TLS_KEY_FILE": "key.pem",
	}
	maps.Copy(environment, overrides)
	settings, err := config.Parse(environment)
	require.NoError(t, err)
	return settings
}

func TestValidate_AcceptsADeclaredProxyInPlaceOfACertificate(t *testing.T) {
	settings := parseWith(t, map[string]string{"TLS_CERTIFICATE_FILE": "", "TLS_KEY_FILE": "", "TRUSTED_PROXIES": "127.0.0.1/32"})

	require.NoError(t, settings.Validate())
}

func TestValidate_NamesTheSettingThatIsUnsafeOrIncomplete(t *testing.T) {
	for expectedMessage, overrides := range map[string]map[string]string{
		"SECRET_KEY must have at least 32": {"SECRET_KEY": "short"},
		"TLS is required":                  {"TLS_CERTIFICATE_FILE": "", "TLS_KEY_FILE": ""},
		"must be set together":             {"TLS_KEY_FILE": ""},
		"PUBLIC_URL":                       {"PUBLIC_URL": "http://ringwell.example"},
		"SMPP_SYSTEM_ID":                   {"SMPP_ADDRESS": "smsc.example:3550"},
		"MM4_CARRIER_NETWORKS":             {"SMPP_ADDRESS": "smsc.example:3550", "SMPP_SYSTEM_ID": "id", "MM4_RELAY_ADDRESS": "mmsc.example:25"},
	} {
		require.ErrorContains(t, parseWith(t, overrides).Validate(), expectedMessage)
	}
}

func TestParse_NamesTheVariableOfAnInvalidValue(t *testing.T) {
	_, err := config.Parse(map[string]string{"DATABASE_URL": "postgres:///ringwell", "SMPP_TLS": "maybe"})

	require.ErrorContains(t, err, "SMPP_TLS")
}

func TestParse_AcceptsNetworksAsPeopleTypeThem(t *testing.T) {
	settings := parseWith(t, map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8, 127.0.0.1"})

	require.Equal(t, "127.0.0.1/32", settings.TrustedProxies[1].String())
}

func TestCarrierLinks_UseTLSByDefault(t *testing.T) {
	settings := parseWith(t, nil)

	require.True(t, settings.SMPPUsesTLS && settings.MM4UsesTLS)
}

func TestMM4_UsesTheServersCertificateByDefault(t *testing.T) {
	require.Equal(t, "certificate.pem", parseWith(t, nil).MM4CertificateFile)
}

func TestNATS_UsesTLSByDefaultUnlessEveryServerIsOnLoopback(t *testing.T) {
	for url, expected := range map[string]bool{"nats://127.0.0.1:4222": false, "nats://localhost:4222,nats://nats.example:4222": true} {
		require.Equal(t, expected, parseWith(t, map[string]string{"NATS_URL": url}).UsesNATSTLS(), url)
	}
}

func TestDeriveKey_DiffersByPurpose(t *testing.T) {
	settings := parseWith(t, nil)

	require.NotEqual(t, settings.DeriveKey("files"), settings.DeriveKey("session token"))
}
