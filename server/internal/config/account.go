package config

// AccountConfig holds the settings of sign-in and mail.
type AccountConfig struct{}

func (c Config) validateAccount() error {
	return nil
}
