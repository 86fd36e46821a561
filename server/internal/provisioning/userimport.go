package provisioning

import (
	"context"
	"errors"
	"fmt"
	"os"
	"strconv"

	"gorm.io/gorm"

	"ringwell/internal/organization"
)

const outcomeFailed organization.ImportOutcome = "failed"

type importUsersCommand struct {
	OrganizationFlag
	File          string `arg:"" type:"existingfile" help:"CSV file with the columns name, email, extensions and, optionally, department."`
	DryRun        bool   `help:"Report each row's result and change nothing."`
	NoInvitations bool   `help:"Send no invitation mail to new users."`
}

func (importUsersCommand) Help() string {
	return "Rows are matched by email address, so a corrected file can be imported again. " +
		"A failed row does not stop the others.\n\n" +
		formatExample("user import -o Northwind staff.csv --dry-run", "user import -o Northwind staff.csv")
}

func (c importUsersCommand) Run(ctx context.Context, environment *Environment) error {
	tenant, err := c.findOrganization(ctx, environment)
	if err != nil {
		return err
	}
	rows, err := readUserFile(c.File)
	if err != nil {
		return err
	}
	userImport, err := organization.StartUserImport(ctx, environment.DB, tenant, listUserFields(rows))
	if err != nil {
		return err
	}
	results := addRows(userImport, rows)
	if !c.DryRun {
		if err := c.saveImport(ctx, environment, tenant, userImport); err != nil {
			return fmt.Errorf("import saved nothing: %w", err)
		}
	}
	return c.printResults(environment, results)
}

func (c importUsersCommand) saveImport(
	ctx context.Context, environment *Environment, tenant organization.Organization, userImport *organization.UserImport,
) error {
	return environment.DB.Transaction(func(tx *gorm.DB) error {
		if err := userImport.Save(ctx, tx); err != nil || c.NoInvitations {
			return err
		}
		return environment.Auth.EnqueueInvitations(ctx, tx, tenant, userImport.ListNewUsers()...)
	})
}

func readUserFile(path string) ([]userRow, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	rows, err := parseUserCSV(file)
	return rows, errors.Join(err, file.Close())
}

func (c importUsersCommand) printResults(environment *Environment, results []rowResult) error {
	headings := []string{"LINE", "RESULT", "EMAIL", "DETAILS"}
	if err := printTable(environment, headings, results, rowResult.formatCells); err != nil {
		return err
	}
	counts := map[organization.ImportOutcome]int{}
	for _, result := range results {
		counts[result.outcome]++
	}
	summary := fmt.Sprintf("%d created, %d updated, %d unchanged, %d failed.", counts[organization.OutcomeCreated],
		counts[organization.OutcomeUpdated], counts[organization.OutcomeUnchanged], counts[outcomeFailed])
	if c.DryRun {
		summary += " This was a dry run: nothing was saved."
	}
	if err := environment.printLinef("\n%s", summary); err != nil {
		return err
	}
	if counts[outcomeFailed] > 0 {
		return fmt.Errorf("%d of %d rows failed: correct them and import the file again", counts[outcomeFailed], len(results))
	}
	return nil
}

type rowResult struct {
	lineNumber int
	outcome    organization.ImportOutcome
	email      string
	details    string
}

func (r rowResult) formatCells() []string {
	return []string{strconv.Itoa(r.lineNumber), string(r.outcome), r.email, r.details}
}

func listUserFields(rows []userRow) []organization.UserFields {
	fields := make([]organization.UserFields, len(rows))
	for index, row := range rows {
		fields[index] = row.fields
	}
	return fields
}

func addRows(userImport *organization.UserImport, rows []userRow) []rowResult {
	results := make([]rowResult, len(rows))
	lineNumbersByEmail := map[string]int{}
	for index, row := range rows {
		email := organization.NormalizeEmail(row.fields.Email)
		if firstLineNumber, isDuplicate := lineNumbersByEmail[email]; isDuplicate && row.err == nil {
			row.err = fmt.Errorf("email repeats line %d", firstLineNumber)
		}
		results[index] = addRow(userImport, row)
		if results[index].outcome != outcomeFailed {
			lineNumbersByEmail[email] = row.lineNumber
		}
	}
	return results
}

func addRow(userImport *organization.UserImport, row userRow) rowResult {
	if row.err != nil {
		return buildFailure(row, row.err.Error())
	}
	user, outcome, err := userImport.Add(row.fields)
	if err != nil {
		return buildFailure(row, err.Error())
	}
	details := fmt.Sprintf("%s, extensions %s, department %q", user.Name, formatList(row.fields.ExtensionNumbers), row.fields.DepartmentName)
	if !user.IsActive {
		details += ", still deactivated"
	}
	return rowResult{lineNumber: row.lineNumber, outcome: outcome, email: user.Email, details: details}
}

// buildFailure quotes the address, which is unvalidated and could hold terminal control characters.
func buildFailure(row userRow, reason string) rowResult {
	return rowResult{lineNumber: row.lineNumber, outcome: outcomeFailed, email: strconv.Quote(row.fields.Email), details: reason}
}
