package provisioning

import (
	"context"

	"ringwell/internal/organization"
)

type extensionCommands struct {
	Create createExtensionCommand `cmd:"" help:"Give a user another extension."`
	List   listExtensionsCommand  `cmd:"" help:"List an organization's extensions."`
	Update updateExtensionCommand `cmd:"" help:"Change an extension's number, owner or department."`
	Delete deleteExtensionCommand `cmd:"" help:"Delete an extension and remove it from every route."`
}

// ExtensionArgument selects the extension that a command acts on.
type ExtensionArgument struct {
	OrganizationFlag
	Extension string `arg:"" help:"Extension of 3 to 6 digits."`
}

func (a ExtensionArgument) findExtension(ctx context.Context, environment *Environment) (organization.Organization, organization.Extension, error) {
	tenant, err := a.findOrganization(ctx, environment)
	if err != nil {
		return tenant, organization.Extension{}, err
	}
	extension, err := organization.FindExtension(ctx, environment.DB, tenant.ID, a.Extension)
	return tenant, extension, err
}

type createExtensionCommand struct {
	ExtensionArgument
	Owner      string `required:"" placeholder:"EMAIL" help:"User whom the extension rings."`
	Department string `help:"Department, if it is not the owner's."`
}

func (createExtensionCommand) Help() string {
	return formatExample("extension create -o Northwind 305 --owner ben@northwind.example --department Support")
}

func (c createExtensionCommand) Run(ctx context.Context, environment *Environment) error {
	tenant, err := c.findOrganization(ctx, environment)
	if err != nil {
		return err
	}
	owner, err := organization.FindUserByEmail(ctx, environment.DB, c.Owner)
	if err != nil {
		return err
	}
	if err := organization.CreateExtension(ctx, environment.DB, tenant, owner, c.Extension, c.Department); err != nil {
		return err
	}
	return environment.printLinef("Created extension %s for %s.", c.Extension, owner.Email)
}

type listExtensionsCommand struct {
	OrganizationFlag
}

func (listExtensionsCommand) Help() string {
	return formatExample("extension list -o Northwind")
}

func (c listExtensionsCommand) Run(ctx context.Context, environment *Environment) error {
	tenant, err := c.findOrganization(ctx, environment)
	if err != nil {
		return err
	}
	extensions, err := organization.ListExtensions(ctx, environment.DB, tenant.ID)
	if err != nil {
		return err
	}
	headings := []string{"EXTENSION", "OWNER", "DEPARTMENT"}
	return printTable(environment, headings, extensions, func(extension organization.ExtensionSummary) []string {
		return []string{extension.Number, extension.OwnerEmail, formatOptional(extension.DepartmentName)}
	})
}

type updateExtensionCommand struct {
	ExtensionArgument
	Number     *string `help:"New number."`
	Owner      *string `placeholder:"EMAIL" help:"New owner."`
	Department *string `help:"New department. With an empty value the extension follows its owner's."`
}

func (updateExtensionCommand) Help() string {
	return "Routes follow the extension.\n\n" + formatExample("extension update -o Northwind 305 --owner mei@northwind.example")
}

func (c updateExtensionCommand) Run(ctx context.Context, environment *Environment) error {
	tenant, extension, err := c.findExtension(ctx, environment)
	if err != nil {
		return err
	}
	changes := organization.ExtensionChanges{Number: c.Number, DepartmentName: c.Department}
	if c.Owner != nil {
		owner, err := organization.FindUserByEmail(ctx, environment.DB, *c.Owner)
		if err != nil {
			return err
		}
		changes.Owner = &owner
	}
	if err := organization.UpdateExtension(ctx, environment.DB, tenant, extension, changes); err != nil {
		return err
	}
	return environment.printRouteChangef(ctx, tenant.ID, "Updated extension %s.", extension.Number)
}

type deleteExtensionCommand struct {
	ExtensionArgument
}

func (deleteExtensionCommand) Help() string {
	return formatExample("extension delete -o Northwind 305")
}

func (c deleteExtensionCommand) Run(ctx context.Context, environment *Environment) error {
	_, extension, err := c.findExtension(ctx, environment)
	if err != nil {
		return err
	}
	if err := organization.DeleteExtension(ctx, environment.DB, extension); err != nil {
		return err
	}
	return environment.printRouteChangef(ctx, extension.OrganizationID, "Deleted extension %s.", extension.Number)
}
