package provisioning

import (
	"context"
	"errors"
	"fmt"
	"os"
	"strconv"

	"gorm.io/gorm"

	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/organization"
)

const outcomeFailed organization.ImportOutcome = "failed"

// errDryRun rolls back the transaction of a dry run.
var errDryRun = errors.New("dry run")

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
	importer := userImporter{auth: environment.Auth, tenant: tenant, shouldInvite: !c.NoInvitations, lineNumbersByEmail: map[string]int{}}
	var results []rowResult
	err = environment.DB.Transaction(func(tx *gorm.DB) error {
		if results, err = importer.importRows(ctx, tx, rows); err == nil && c.DryRun {
			return errDryRun
		}
		return err
	})
	if err != nil && !errors.Is(err, errDryRun) {
		return err
	}
	return c.printResults(environment, results)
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

type userImporter struct {
	auth               *auth.Service
	tenant             organization.Organization
	shouldInvite       bool
	lineNumbersByEmail map[string]int
}

func (i userImporter) importRows(ctx context.Context, tx *gorm.DB, rows []userRow) ([]rowResult, error) {
	results := make([]rowResult, len(rows))
	for index, row := range rows {
		result, err := i.importRow(ctx, tx, row)
		if err != nil {
			return nil, fmt.Errorf("import stopped at line %d and saved nothing: %w", row.lineNumber, err)
		}
		results[index] = result
	}
	return results, nil
}

// importRow reports a fault of the row in the result, and returns an error only for a fault of the database.
func (i userImporter) importRow(ctx context.Context, tx *gorm.DB, row userRow) (rowResult, error) {
	if row.err != nil {
		return buildFailure(row, row.err.Error()), nil
	}
	if firstLineNumber, isDuplicate := i.lineNumbersByEmail[organization.NormalizeEmail(row.fields.Email)]; isDuplicate {
		return buildFailure(row, fmt.Sprintf("email repeats line %d", firstLineNumber)), nil
	}
	user, outcome, err := organization.ImportUser(ctx, tx, i.tenant, row.fields)
	if rowErr, isRowError := errors.AsType[*apperror.Error](err); isRowError {
		return buildFailure(row, rowErr.Message), nil
	}
	if err == nil && outcome == organization.OutcomeCreated && i.shouldInvite {
		err = i.auth.EnqueueInvitation(ctx, tx, i.tenant, user)
	}
	i.lineNumbersByEmail[user.Email] = row.lineNumber
	details := fmt.Sprintf("%s, extensions %s, department %q", user.Name, formatList(row.fields.ExtensionNumbers), row.fields.DepartmentName)
	return rowResult{lineNumber: row.lineNumber, outcome: outcome, email: user.Email, details: details}, err
}

// buildFailure quotes the address, which is unvalidated and could hold terminal control characters.
func buildFailure(row userRow, reason string) rowResult {
	return rowResult{lineNumber: row.lineNumber, outcome: outcomeFailed, email: strconv.Quote(row.fields.Email), details: reason}
}
