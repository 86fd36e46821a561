package provisioning

import (
	"context"
	"strconv"

	"ringwell/internal/organization"
)

type departmentCommands struct {
	Create createDepartmentCommand `cmd:"" help:"Create a department."`
	List   listDepartmentsCommand  `cmd:"" help:"List an organization's departments."`
	Rename renameDepartmentCommand `cmd:"" help:"Rename a department."`
	Delete deleteDepartmentCommand `cmd:"" help:"Delete a department and keep its users."`
}

// DepartmentArgument selects the department that a command acts on.
type DepartmentArgument struct {
	OrganizationFlag
	Name string `arg:"" help:"Name of the department."`
}

func (a DepartmentArgument) findDepartment(ctx context.Context, environment *Environment) (organization.Department, error) {
	tenant, err := a.findOrganization(ctx, environment)
	if err != nil {
		return organization.Department{}, err
	}
	return organization.FindDepartment(ctx, environment.DB, tenant.ID, a.Name)
}

type createDepartmentCommand struct {
	DepartmentArgument
}

func (createDepartmentCommand) Help() string {
	return formatExample(`department create -o Northwind "Field service"`)
}

func (c createDepartmentCommand) Run(ctx context.Context, environment *Environment) error {
	tenant, err := c.findOrganization(ctx, environment)
	if err != nil {
		return err
	}
	department := organization.Department{OrganizationID: tenant.ID, Name: c.Name}
	if err := organization.SaveDepartment(ctx, environment.DB, &department); err != nil {
		return err
	}
	return environment.printLinef("Created department %s.", department.Name)
}

type listDepartmentsCommand struct {
	OrganizationFlag
}

func (listDepartmentsCommand) Help() string {
	return formatExample("department list -o Northwind")
}

func (c listDepartmentsCommand) Run(ctx context.Context, environment *Environment) error {
	tenant, err := c.findOrganization(ctx, environment)
	if err != nil {
		return err
	}
	departments, err := organization.ListDepartments(ctx, environment.DB, tenant.ID)
	if err != nil {
		return err
	}
	return printTable(environment, []string{"NAME", "ACTIVE USERS"}, departments, func(department organization.DepartmentSummary) []string {
		return []string{department.Name, strconv.Itoa(department.UserCount)}
	})
}

type renameDepartmentCommand struct {
	DepartmentArgument
	NewName string `arg:"" help:"New name."`
}

func (renameDepartmentCommand) Help() string {
	return formatExample(`department rename -o Northwind Support "Customer care"`)
}

func (c renameDepartmentCommand) Run(ctx context.Context, environment *Environment) error {
	department, err := c.findDepartment(ctx, environment)
	if err != nil {
		return err
	}
	department.Name = c.NewName
	if err := organization.SaveDepartment(ctx, environment.DB, &department); err != nil {
		return err
	}
	return environment.printLinef("Renamed department %s to %s.", c.Name, department.Name)
}

type deleteDepartmentCommand struct {
	DepartmentArgument
}

func (deleteDepartmentCommand) Help() string {
	return formatExample("department delete -o Northwind Support")
}

func (c deleteDepartmentCommand) Run(ctx context.Context, environment *Environment) error {
	department, err := c.findDepartment(ctx, environment)
	if err != nil {
		return err
	}
	if err := organization.DeleteDepartment(ctx, environment.DB, department); err != nil {
		return err
	}
	return environment.printLinef("Deleted department %s.", department.Name)
}
