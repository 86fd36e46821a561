package provisioning

import (
	"context"

	"gorm.io/gorm"

	"ringwell/internal/organization"
)

type numberCommands struct {
	Create createNumberCommand `cmd:"" help:"Add a company number with its route."`
	List   listNumbersCommand  `cmd:"" help:"List an organization's numbers and routes."`
	Update updateNumberCommand `cmd:"" help:"Change a number's label, route or users."`
	Delete deleteNumberCommand `cmd:"" help:"Remove a company number."`
}

// NumberArgument selects the company number that a command acts on.
type NumberArgument struct {
	OrganizationFlag
	Number string `arg:"" help:"Phone number, in international or national format."`
}

func (a NumberArgument) findNumber(ctx context.Context, environment *Environment) (organization.CompanyNumber, error) {
	tenant, err := a.findOrganization(ctx, environment)
	if err != nil {
		return organization.CompanyNumber{}, err
	}
	return organization.ResolveCompanyNumber(ctx, environment.DB, tenant, a.Number)
}

type createNumberCommand struct {
	NumberArgument
	Label string   `required:"" help:"Name in the caller-ID picker."`
	Route []string `required:"" placeholder:"EXTENSION" help:"Extensions that get its calls and texts. Several ring together."`
	Users []string `placeholder:"EMAIL" help:"Users who may call and text from it. The default is everyone."`
}

func (createNumberCommand) Help() string {
	return formatExample(`number create -o Northwind +12025550100 --label "Main line" --route 100,201`)
}

func (c createNumberCommand) Run(ctx context.Context, environment *Environment) error {
	tenant, err := c.findOrganization(ctx, environment)
	if err != nil {
		return err
	}
	fields := organization.CompanyNumberFields{Number: c.Number, Label: c.Label, ExtensionNumbers: c.Route, AssigneeEmails: c.Users}
	number, err := organization.CreateCompanyNumber(ctx, environment.DB, tenant, fields)
	if err != nil {
		return err
	}
	return environment.printRouteChangef(ctx, tenant.ID, "Created number %s.", number.E164)
}

type listNumbersCommand struct {
	OrganizationFlag
}

func (listNumbersCommand) Help() string {
	return formatExample("number list -o Northwind")
}

func (c listNumbersCommand) Run(ctx context.Context, environment *Environment) error {
	tenant, err := c.findOrganization(ctx, environment)
	if err != nil {
		return err
	}
	numbers, err := organization.ListCompanyNumbers(ctx, environment.DB, tenant.ID)
	if err != nil {
		return err
	}
	headings := []string{"NUMBER", "LABEL", "ROUTE", "USERS"}
	return printTable(environment, headings, numbers, func(number organization.CompanyNumberSummary) []string {
		users := formatList(number.AssigneeEmails)
		if number.IsAssignedToEveryone {
			users = "everyone"
		}
		route := formatList(number.ExtensionNumbers)
		if !number.RingsActiveUser {
			route += " (rings nobody)"
		}
		return []string{number.E164, number.Label, route, users}
	})
}

type updateNumberCommand struct {
	NumberArgument
	Label    *string  `help:"New label."`
	Route    []string `placeholder:"EXTENSION" help:"Extensions that replace the route."`
	Users    []string `xor:"users" placeholder:"EMAIL" help:"Users who replace those who may call and text from it."`
	Everyone bool     `xor:"users" help:"Let everyone call and text from it."`
}

func (updateNumberCommand) Help() string {
	return formatExample(
		"number update -o Northwind +12025550100 --route 100,201,202",
		"number update -o Northwind +12025550100 --users ben@northwind.example",
	)
}

func (c updateNumberCommand) Run(ctx context.Context, environment *Environment) error {
	number, err := c.findNumber(ctx, environment)
	if err != nil {
		return err
	}
	if err := environment.DB.Transaction(func(tx *gorm.DB) error { return c.applyTo(ctx, tx, number) }); err != nil {
		return err
	}
	return environment.printRouteChangef(ctx, number.OrganizationID, "Updated number %s.", number.E164)
}

func (c updateNumberCommand) applyTo(ctx context.Context, tx *gorm.DB, number organization.CompanyNumber) error {
	if c.Label != nil {
		if err := organization.SetLabel(ctx, tx, number, *c.Label); err != nil {
			return err
		}
	}
	if len(c.Route) > 0 {
		if err := organization.SetRoute(ctx, tx, number, c.Route); err != nil {
			return err
		}
	}
	if len(c.Users) > 0 || c.Everyone {
		return organization.SetAssignees(ctx, tx, &number, c.Users)
	}
	return nil
}

type deleteNumberCommand struct {
	NumberArgument
}

func (deleteNumberCommand) Help() string {
	return "Its calls and texts stay in the users' history.\n\n" + formatExample("number delete -o Northwind +12025550100")
}

func (c deleteNumberCommand) Run(ctx context.Context, environment *Environment) error {
	number, err := c.findNumber(ctx, environment)
	if err != nil {
		return err
	}
	if err := organization.DeleteCompanyNumber(ctx, environment.DB, number); err != nil {
		return err
	}
	return environment.printLinef("Deleted number %s.", number.E164)
}
