package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/config"
)

// validateWithTrunk always fails, since it leaves out the settings of other areas.
func validateWithTrunk(t *testing.T, changes map[string]string) error {
	t.Helper()
	environment := map[string]string{
		"DATABASE_URL":             "postgres:///ringwell",
		"SIP_ADDRESS":              "sip.carrier.example:5061",
		"SIP_CARRIER_NETWORKS":     "192.0.2.0/24,198.51.100.7/32",
		"SIP_PUBLIC_IP":            "203.0.113.10",
		"SIP_TLS_CERTIFICATE_FILE": "certificate.pem",
		"SIP_TLS_KEY_FILE":         "key.pem",
	}
	maps.Copy(environment, changes)
	parsed, err := config.Parse(environment)
	require.NoError(t, err)
	return parsed.Validate()
}

func TestValidate_AcceptsAMinimalTrunk(t *testing.T) {
	require.NotRegexp(t, "SIP_|MEDIA_|SPEECH_", validateWithTrunk(t, nil).Error())
}

func TestValidate_NamesTheTelephonySettingThatIsWrong(t *testing.T) {
	for expectedName, changes := range map[string]map[string]string{
		"SIP_ADDRESS":              {"SIP_ADDRESS": "sip.carrier.example"},
		"SIP_CARRIER_NETWORKS":     {"SIP_CARRIER_NETWORKS": ""},
		"SIP_PUBLIC_IP":            {"SIP_PUBLIC_IP": ""},
		"SIP_TLS_CERTIFICATE_FILE": {"SIP_TLS_CERTIFICATE_FILE": ""},
		"SIP_RTP_PORT_MIN":         {"SIP_RTP_PORT_MIN": "30000"},
		"MEDIA_TURN_USERNAME":      {"MEDIA_TURN_URL": "turn:turn.example"},
		"SPEECH_ENGINE":            {"SPEECH_ENGINE": "other"},
		"VOSK_URL":                 {"SPEECH_ENGINE": "vosk", "VOSK_URL": "ws://speech.example"},
	} {
		t.Run(expectedName, func(t *testing.T) {
			require.ErrorContains(t, validateWithTrunk(t, changes), expectedName)
		})
	}
}
