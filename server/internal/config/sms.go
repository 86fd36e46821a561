package config

// SMSConfig holds the settings of the texting carrier.
type SMSConfig struct{}

func (c Config) validateSMS() error {
	return nil
}
