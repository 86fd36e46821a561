package config

// TranscriptConfig holds the settings of the speech engines.
type TranscriptConfig struct{}

func (c Config) validateTranscript() error {
	return nil
}
