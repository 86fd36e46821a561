package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/clock"
	"ringwell/internal/config"
	"ringwell/internal/database"
	"ringwell/internal/events"
	"ringwell/internal/httpapi"
	"ringwell/internal/mail"
	"ringwell/internal/organization"
)

// ExpiryJobName is the name of the job that deletes expired codes, sessions and mail.
const ExpiryJobName = "delete expired account rows"

// AccountOptions holds the outside systems of the account area that a caller may replace.
type AccountOptions struct {
	// IdentityProviders replaces Google and Microsoft.
	IdentityProviders []auth.IdentityProvider
}

// AccountServices holds the services of the account area.
type AccountServices struct {
	Auth      *auth.Service
	MailQueue *mail.Queue
	// Capabilities is reported to every user. The areas with a carrier link set their fields while they wire.
	Capabilities apitypes.Capabilities
}

// OpenAccounts migrates the database and returns an App with only DB, Auth and MailQueue, for the
// provisioning commands. The serving nodes deliver its mail and close the sockets of the sessions that it ends.
func OpenAccounts(ctx context.Context, settings config.Config) (a *App, err error) {
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return nil, err
	}
	a = &App{Config: settings, Clock: clock.System{}, Logger: slog.Default(), Bus: events.NewBus()}
	if a.DB, err = database.Open(ctx, settings.DatabaseURL, database.Options{}); err != nil {
		return nil, err
	}
	a.announceEndedSessions(ctx)
	return a, a.createAccountServices()
}

// Authenticate resolves the bearer token of a request or socket.
func (a *App) Authenticate(ctx context.Context, token string) (auth.Actor, error) {
	return a.Auth.Authenticate(ctx, token)
}

// AuthenticateDespiteOutage resolves the bearer token of a command for a call in progress.
func (a *App) AuthenticateDespiteOutage(ctx context.Context, token string) (auth.Actor, error) {
	return a.Auth.AuthenticateDespiteOutage(ctx, token)
}

func (a *App) wireAccount() error {
	if err := a.createAccountServices(); err != nil {
		return err
	}
	a.Handlers.AccountHandlers = httpapi.AccountHandlers{Auth: a.Auth, Directory: organization.NewService(a.DB, &a.Capabilities)}
	httpapi.RegisterPasswordPage(a.Echo, a.Auth)
	a.watchEndedSessions()
	if err := a.addMailDeliveryJob(); err != nil {
		return err
	}
	return a.Jobs.Schedule(ExpiryJobName, "@every 5m", func(ctx context.Context) error {
		return errors.Join(a.Auth.DeleteExpired(ctx), a.MailQueue.DeleteExpired(ctx))
	})
}

func (a *App) createAccountServices() (err error) {
	if a.MailQueue, err = mail.NewQueue(a.DB, a.Clock, a.Config.DeriveKey("mail queue")); err != nil {
		return err
	}
	a.Auth, err = auth.NewService(auth.Options{
		DB:                a.DB,
		Bus:               a.Bus,
		Clock:             a.Clock,
		MailQueue:         a.MailQueue,
		TokenKey:          a.Config.DeriveKey("session token"),
		SignOutKey:        a.Config.DeriveKey("sign-out token"),
		PublicURL:         a.Config.PublicURL,
		IdentityProviders: a.listIdentityProviders(),
	})
	return err
}

func (a *App) listIdentityProviders() []auth.IdentityProvider {
	if a.Options.IdentityProviders != nil {
		return a.Options.IdentityProviders
	}
	return []auth.IdentityProvider{
		auth.NewGoogleProvider(auth.ClientIDs{IOS: a.Config.GoogleIOSClientID, Android: a.Config.GoogleAndroidClientID}),
		auth.NewMicrosoftProvider(auth.ClientIDs{IOS: a.Config.MicrosoftClientID, Android: a.Config.MicrosoftClientID}),
	}
}

func (a *App) addMailDeliveryJob() error {
	if a.Config.SMTPHost == "" {
		a.Logger.Info("SMTP_HOST is not set, so invitations and password resets stay queued")
		return nil
	}
	sender, err := mail.NewSender(mail.SMTPOptions{
		Host:     a.Config.SMTPHost,
		Port:     a.Config.SMTPPort,
		Username: a.Config.SMTPUsername,
		Password: a.Config.SMTPPassword,
		CAFile:   a.Config.SMTPCAFile,
		From:     a.Config.MailFrom,
	})
	if err != nil {
		return fmt.Errorf("read MAIL_FROM and the SMTP settings: %w", err)
	}
	a.MailQueue.AddDeliveryJob(a.Jobs, sender)
	return nil
}
