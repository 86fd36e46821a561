package config

import "errors"

// AccountConfig holds the settings of sign-in and mail.
type AccountConfig struct {
	// SMTPHost is empty when mail is not set up. Queued mail then waits until it expires.
	SMTPHost     string `env:"SMTP_HOST"`
	SMTPPort     int    `env:"SMTP_PORT" envDefault:"587"`
	SMTPUsername string `env:"SMTP_USERNAME"`
	SMTPPassword string `env:"SMTP_PASSWORD"`
	SMTPCAFile   string `env:"SMTP_CA_FILE"`
	MailFrom     string `env:"MAIL_FROM"`

	GoogleIOSClientID     string `env:"GOOGLE_IOS_CLIENT_ID"`
	GoogleAndroidClientID string `env:"GOOGLE_ANDROID_CLIENT_ID"`
	MicrosoftClientID     string `env:"MICROSOFT_CLIENT_ID"`
}

// ValidateProvisioning checks the settings with which the provisioning commands encrypt and address invitations.
func (c Config) ValidateProvisioning() error {
	return errors.Join(c.validateSecretKey(), c.validatePublicURL())
}

func (c Config) validateAccount() error {
	if c.SMTPHost != "" && c.MailFrom == "" {
		return errors.New("MAIL_FROM must be set together with SMTP_HOST")
	}
	return nil
}
