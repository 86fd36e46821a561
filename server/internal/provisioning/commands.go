// Package provisioning implements the ringwell commands with which a provider manages organizations.
package provisioning

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"text/tabwriter"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/auth"
	"ringwell/internal/organization"
)

const columnPadding = 2

// Commands is the kong grammar. Each command's Run takes a context.Context and an *Environment.
type Commands struct {
	Organization organizationCommands `cmd:"" help:"Manage organizations and their plans."`
	Department   departmentCommands   `cmd:"" help:"Manage departments."`
	User         userCommands         `cmd:"" help:"Manage users and their access."`
	Extension    extensionCommands    `cmd:"" help:"Manage extensions."`
	Number       numberCommands       `cmd:"" help:"Manage company numbers and their routes."`
}

// Environment holds the dependencies of the commands.
type Environment struct {
	DB     *gorm.DB
	Auth   *auth.Service
	Output io.Writer
}

// OrganizationFlag selects the organization that a command acts on.
type OrganizationFlag struct {
	Organization string `short:"o" required:"" env:"RINGWELL_ORGANIZATION" placeholder:"NAME" help:"Name or id of the organization."`
}

func (f OrganizationFlag) findOrganization(ctx context.Context, environment *Environment) (organization.Organization, error) {
	return organization.FindOrganization(ctx, environment.DB, f.Organization)
}

// UserArgument selects the user that a command acts on.
type UserArgument struct {
	Email string `arg:"" help:"Email address of the user."`
}

func (a UserArgument) findUser(ctx context.Context, environment *Environment) (organization.User, error) {
	return organization.FindUserByEmail(ctx, environment.DB, a.Email)
}

func (e *Environment) printLinef(format string, arguments ...any) error {
	_, err := fmt.Fprintf(e.Output, format+"\n", arguments...)
	return err
}

// printRouteChangef prints the result of a command that can affect routes, and then a warning for each
// number of organizationID that rings nobody.
func (e *Environment) printRouteChangef(ctx context.Context, organizationID uuid.UUID, format string, arguments ...any) error {
	if err := e.printLinef(format, arguments...); err != nil {
		return err
	}
	numbers, err := organization.ListCompanyNumbers(ctx, e.DB, organizationID)
	for _, number := range numbers {
		if !number.RingsActiveUser {
			err = errors.Join(err, e.printLinef(
				"Warning: %s (%s) rings nobody. Give it an active user with `ringwell number update --route` or `ringwell extension update --owner`.",
				number.E164, number.Label))
		}
	}
	return err
}

// printTable writes headings and one aligned line per item.
func printTable[T any](environment *Environment, headings []string, items []T, formatCells func(T) []string) error {
	lines := []string{strings.Join(headings, "\t")}
	for _, item := range items {
		lines = append(lines, strings.Join(formatCells(item), "\t"))
	}
	writer := tabwriter.NewWriter(environment.Output, 0, 0, columnPadding, ' ', 0)
	if _, err := fmt.Fprintln(writer, strings.Join(lines, "\n")); err != nil {
		return err
	}
	return writer.Flush()
}

func formatList(values []string) string {
	if len(values) == 0 {
		return "-"
	}
	return strings.Join(values, ",")
}

func formatOptional(value *string) string {
	if value == nil {
		return "-"
	}
	return *value
}

func formatExample(commandLines ...string) string {
	return "Example:\n\n\tringwell " + strings.Join(commandLines, "\n\tringwell ")
}
