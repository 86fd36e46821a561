package app

import (
	"context"
	"crypto/tls"
	"fmt"
	"net"
	"time"

	"ringwell/internal/lease"
	"ringwell/internal/sms"
	"ringwell/internal/sms/mm4"
	"ringwell/internal/sms/smpp"
	"ringwell/internal/tlsconfig"
)

// The names of the texting jobs.
const (
	SubmitSMSJob  = "submit SMS"
	SubmitMMSJob  = "submit MMS"
	SweepTextsJob = "sweep texts"
)

const outboxSweepInterval = 2 * time.Second

// SMSServices holds the services of the texting carrier. Its fields are nil when their link is not configured.
type SMSServices struct {
	SMS *sms.Service
	// MM4Address is where this node receives MM4 mail.
	MM4Address net.Addr
}

func (a *App) wireSMS() error {
	if !a.Config.IsSMSEnabled() {
		return nil
	}
	dependencies, err := a.createSMSDependencies()
	if err != nil {
		return err
	}
	a.SMS = sms.NewService(dependencies)
	a.Chat.SetTextCarrier(a.SMS)
	a.Capabilities.Sms, a.Capabilities.Mms = true, a.SMS.SupportsMMS()
	a.Metrics.AddFlag("smpp_bound", "Whether this node is bound to the SMSC.", a.SMS.IsBound)
	a.addCountGauge("queued_texts", "Texts of all nodes that wait for the carrier.", a.SMS.CountQueued)
	a.addOutboxWorker(SubmitSMSJob, a.SMS.SubmitSMS)
	a.RunInBackground(func(ctx context.Context) {
		lease.Lease{DatabaseURL: a.Config.DatabaseURL, Name: "smpp", Logger: a.Logger}.Run(ctx, a.SMS.RunSMPPLink)
	})
	if a.Config.IsMMSEnabled() {
		if err := a.wireMM4(); err != nil {
			return err
		}
	}
	return a.Jobs.Schedule(SweepTextsJob, "@every 1m", a.SMS.Sweep)
}

func (a *App) addOutboxWorker(name string, submit func(context.Context) error) {
	wake := a.Jobs.AddWorker(name, outboxSweepInterval, submit)
	sms.OutboxReady.Subscribe(a.Bus, func(struct{}) { wake() })
}

func (a *App) createSMSDependencies() (dependencies sms.Dependencies, err error) {
	settings := a.Config.SMSConfig
	dependencies = sms.Dependencies{
		DB: a.DB, Bus: a.Bus, Clock: a.Clock, Logger: a.Logger, Chat: a.Chat, Files: a.Files,
		Region: settings.SMSCarrierRegion, SegmentsPerSecond: settings.SMPPSegmentsPerSecond, MaxPictureBytes: settings.MM4MaxPictureBytes,
		SMPP: smpp.Settings{
			Address: settings.SMPPAddress, SystemID: settings.SMPPSystemID, Password: settings.SMPPPassword,
			SystemType: settings.SMPPSystemType, ResponseTimeout: settings.SMPPResponseTimeout,
		},
	}
	if dependencies.SMPP.TLS, err = a.createCarrierTLS(settings.SMPPAddress, settings.SMPPUsesTLS); err != nil {
		return dependencies, fmt.Errorf("SMPP_ADDRESS: %w", err)
	}
	if !settings.IsMMSEnabled() {
		return dependencies, nil
	}
	dependencies.MM4 = &mm4.Client{
		Address: settings.MM4RelayAddress, LocalDomain: settings.MM4Domain, RemoteDomain: settings.MM4CarrierDomain,
		Username: settings.MM4Username, Password: settings.MM4Password,
	}
	if dependencies.MM4.TLS, err = a.createCarrierTLS(settings.MM4RelayAddress, settings.MM4UsesTLS); err != nil {
		return dependencies, fmt.Errorf("MM4_RELAY_ADDRESS: %w", err)
	}
	return dependencies, nil
}

// createCarrierTLS checks address, and returns nil unless usesTLS.
func (a *App) createCarrierTLS(address string, usesTLS bool) (*tls.Config, error) {
	host, _, err := net.SplitHostPort(address)
	if err != nil || !usesTLS {
		return nil, err
	}
	return tlsconfig.NewClient(host, a.Config.SMSCarrierCAFile)
}

func (a *App) wireMM4() (err error) {
	server := &mm4.Server{Domain: a.Config.MM4Domain, AllowedNetworks: a.Config.MM4CarrierNetworks, Logger: a.Logger, Handle: a.SMS.HandleMM4}
	if a.Config.MM4UsesTLS {
		if server.TLS, err = tlsconfig.NewServer(a.Config.MM4CertificateFile, a.Config.MM4KeyFile, a.Clock); err != nil {
			return err
		}
	}
	listener, err := net.Listen("tcp", a.Config.MM4ListenAddress)
	if err != nil {
		return fmt.Errorf("open MM4_LISTEN_ADDRESS: %w", err)
	}
	a.MM4Address = listener.Addr()
	a.RunInBackground(func(ctx context.Context) { server.Serve(ctx, listener) })
	a.RunInBackground(a.SMS.SendMM4Responses)
	a.addOutboxWorker(SubmitMMSJob, a.SMS.SubmitMMS)
	return nil
}
