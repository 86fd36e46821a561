package config

// CallConfig holds the settings of calls, media and the SIP trunk.
type CallConfig struct{}

func (c Config) validateCall() error {
	return nil
}
