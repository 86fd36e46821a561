package config_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestValidate_RefusesAnSMTPHostWithoutASender(t *testing.T) {
	require.ErrorContains(t, parseWith(t, map[string]string{"SMTP_HOST": "smtp.example.com"}).Validate(), "MAIL_FROM")
}

func TestValidateProvisioning_RefusesAMissingSecretKey(t *testing.T) {
	require.ErrorContains(t, parseWith(t, map[string]string{"SECRET_KEY": ""}).ValidateProvisioning(), "SECRET_KEY")
}
