package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/config"
)

func validateProduction(t *testing.T, overrides map[string]string) error {
	t.Helper()
	environment := map[string]string{
		"DATABASE_URL":         "postgres:///ringwell",
		"SECRET_KEY":           strings.Repeat("k", 32),
		"PUBLIC_URL":           "https://ringwell.example.com",
		"TLS_CERTIFICATE_FILE": "certificate.pem",
		"TLS_KEY_FILE":         "key.pem",
	}
	maps.Copy(environment, overrides)
	settings, err := config.Parse(environment)
	require.NoError(t, err)
	return settings.Validate()
}

func TestValidate_AcceptsTheMinimalSettings(t *testing.T) {
	require.NoError(t, validateProduction(t, nil))
}

func TestValidate_RefusesAMissingSecretKey(t *testing.T) {
	require.ErrorContains(t, validateProduction(t, map[string]string{"SECRET_KEY": ""}), "SECRET_KEY")
}

func TestValidate_RefusesMissingTLS(t *testing.T) {
	require.ErrorContains(t, validateProduction(t, map[string]string{"TLS_CERTIFICATE_FILE": "", "TLS_KEY_FILE": ""}), "TLS is required")
}

func TestValidate_AcceptsADeclaredProxyInPlaceOfACertificate(t *testing.T) {
	overrides := map[string]string{"TLS_CERTIFICATE_FILE": "", "TLS_KEY_FILE": "", "TRUSTED_PROXIES": "127.0.0.1/32"}

	require.NoError(t, validateProduction(t, overrides))
}

func TestValidate_RefusesAnSMTPHostWithoutASender(t *testing.T) {
	require.ErrorContains(t, validateProduction(t, map[string]string{"SMTP_HOST": "smtp.example.com"}), "MAIL_FROM")
}
