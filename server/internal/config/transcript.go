package config

import (
	"fmt"
	"net/netip"
	"net/url"
)

// The values of SPEECH_ENGINE.
const (
	SpeechEnginePocketsphinx = "pocketsphinx"
	SpeechEngineVosk         = "vosk"
)

// TranscriptConfig holds the settings of the speech engines.
type TranscriptConfig struct {
	// SpeechEngine is empty when there is none, in which case every transcript fails.
	SpeechEngine string `env:"SPEECH_ENGINE"`
	VoskURL      string `env:"VOSK_URL"`
	// VoskCAFile replaces the system roots when verifying the Vosk server's certificate.
	VoskCAFile string `env:"VOSK_CA_FILE"`
}

func (c Config) validateTranscript() error {
	switch c.SpeechEngine {
	case "", SpeechEnginePocketsphinx:
		return nil
	case SpeechEngineVosk:
		return validateVoskURL(c.VoskURL)
	default:
		return fmt.Errorf("SPEECH_ENGINE is %q, and must be %s or %s", c.SpeechEngine, SpeechEnginePocketsphinx, SpeechEngineVosk)
	}
}

func validateVoskURL(rawURL string) error {
	parsed, err := url.Parse(rawURL)
	if err != nil {
		return fmt.Errorf("parse VOSK_URL: %w", err)
	}
	address, err := netip.ParseAddr(parsed.Hostname())
	isLoopback := parsed.Hostname() == "localhost" || err == nil && address.IsLoopback()
	if parsed.Scheme == "wss" && parsed.Host != "" || parsed.Scheme == "ws" && isLoopback {
		return nil
	}
	return fmt.Errorf("VOSK_URL is %q, and must be a wss:// URL, or a ws:// URL on loopback", parsed.Redacted())
}
