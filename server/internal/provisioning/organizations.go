package provisioning

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"ringwell/internal/apperror"
	"ringwell/internal/organization"
)

const switchOn = "on"

type organizationCommands struct {
	Create createOrganizationCommand `cmd:"" help:"Create an organization."`
	List   listOrganizationsCommand  `cmd:"" help:"List the organizations."`
	Update updateOrganizationCommand `cmd:"" help:"Change an organization's plan or settings."`
}

// OrganizationSettings holds the optional flags that create and update share.
type OrganizationSettings struct {
	Plan             *string  `enum:"active,lapsed" help:"active or lapsed. A lapsed plan signs everyone out and deletes nothing."`
	Transcription    *string  `enum:"on,off" help:"Transcribe calls: on or off."`
	MicrosoftTenant  *string  `placeholder:"ID" help:"Microsoft Entra tenant id whose accounts may sign in. An empty value removes it."`
	AllowedCountries []string `placeholder:"REGION" help:"Other countries that users may call. An empty value removes all."`
	PremiumRate      *string  `enum:"on,off" help:"Allow calls to premium-rate numbers: on or off."`
}

func (s OrganizationSettings) applyTo(tenant *organization.Organization) error {
	if s.Plan != nil {
		tenant.SubscriptionStatus = organization.SubscriptionStatus(*s.Plan)
	}
	if s.Transcription != nil {
		tenant.TranscriptionEnabled = *s.Transcription == switchOn
	}
	if s.PremiumRate != nil {
		tenant.PremiumRateAllowed = *s.PremiumRate == switchOn
	}
	if s.AllowedCountries != nil {
		tenant.AllowedCountries = s.AllowedCountries
	}
	if s.MicrosoftTenant == nil {
		return nil
	}
	if *s.MicrosoftTenant == "" {
		tenant.MicrosoftTenantID = nil
		return nil
	}
	tenantID, err := uuid.Parse(*s.MicrosoftTenant)
	if err != nil {
		return fmt.Errorf("--microsoft-tenant %q is not a directory (tenant) id: %w", *s.MicrosoftTenant, err)
	}
	tenant.MicrosoftTenantID = &tenantID
	return nil
}

type createOrganizationCommand struct {
	Name     string `arg:"" help:"Name of the company, which is also its caller name."`
	Region   string `required:"" help:"Country in which national numbers are dialed, such as US."`
	TimeZone string `required:"" help:"IANA time zone, such as America/New_York."`
	OrganizationSettings
}

func (createOrganizationCommand) Help() string {
	return "The plan starts active, with transcription and premium-rate calls off.\n\n" +
		formatExample("organization create Northwind --region US --time-zone America/New_York")
}

func (c createOrganizationCommand) Run(ctx context.Context, environment *Environment) error {
	if existing, err := organization.FindOrganization(ctx, environment.DB, c.Name); err == nil {
		return fmt.Errorf("organization %q already exists with id %s", existing.Name, existing.ID)
	} else if !errors.Is(err, apperror.ErrNotFound) {
		return err
	}
	tenant := organization.Organization{
		Name:               c.Name,
		Region:             c.Region,
		TimeZone:           c.TimeZone,
		SubscriptionStatus: organization.SubscriptionActive,
	}
	if err := c.applyTo(&tenant); err != nil {
		return err
	}
	if err := organization.SaveOrganization(ctx, environment.DB, &tenant); err != nil {
		return err
	}
	return environment.printLinef("Created organization %s with id %s.", tenant.Name, tenant.ID)
}

type listOrganizationsCommand struct{}

func (listOrganizationsCommand) Help() string {
	return formatExample("organization list")
}

func (listOrganizationsCommand) Run(ctx context.Context, environment *Environment) error {
	tenants, err := organization.ListOrganizations(ctx, environment.DB)
	if err != nil {
		return err
	}
	headings := []string{"NAME", "PLAN", "REGION", "TIME ZONE", "TRANSCRIPTION", "PREMIUM RATE", "ALLOWED COUNTRIES", "MICROSOFT TENANT", "ID"}
	return printTable(environment, headings, tenants, formatOrganizationCells)
}

func formatOrganizationCells(tenant organization.Organization) []string {
	var microsoftTenant *string
	if tenant.MicrosoftTenantID != nil {
		microsoftTenant = new(tenant.MicrosoftTenantID.String())
	}
	return []string{
		tenant.Name, string(tenant.SubscriptionStatus), tenant.Region, tenant.TimeZone,
		formatSwitch(tenant.TranscriptionEnabled), formatSwitch(tenant.PremiumRateAllowed),
		formatList(tenant.AllowedCountries), formatOptional(microsoftTenant), tenant.ID.String(),
	}
}

func formatSwitch(isOn bool) string {
	if isOn {
		return switchOn
	}
	return "off"
}

type updateOrganizationCommand struct {
	Organization string  `arg:"" help:"Name or id of the organization."`
	Name         *string `help:"New name."`
	Region       *string `help:"Country in which national numbers are dialed."`
	TimeZone     *string `help:"IANA time zone."`
	OrganizationSettings
}

func (updateOrganizationCommand) Help() string {
	return formatExample(
		"organization update Northwind --plan lapsed",
		"organization update Northwind --transcription on --allowed-countries CA,GB",
	)
}

func (c updateOrganizationCommand) Run(ctx context.Context, environment *Environment) error {
	tenant, err := organization.FindOrganization(ctx, environment.DB, c.Organization)
	if err != nil {
		return err
	}
	replaceIfSet(&tenant.Name, c.Name)
	replaceIfSet(&tenant.Region, c.Region)
	replaceIfSet(&tenant.TimeZone, c.TimeZone)
	if err := c.applyTo(&tenant); err != nil {
		return err
	}
	if err := environment.Auth.SaveOrganization(ctx, &tenant); err != nil {
		return err
	}
	return environment.printLinef("Updated organization %s.", tenant.Name)
}

func replaceIfSet(target, value *string) {
	if value != nil {
		*target = *value
	}
}
