package provisioning

import (
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode"

	"ringwell/internal/organization"
	"ringwell/internal/spreadsheet"
)

const (
	maxImportSizeBytes = 20 << 20
	maxImportRowCount  = 50_000
)

type field string

const (
	fieldName       field = "name"
	fieldFirstName  field = "first name"
	fieldLastName   field = "last name"
	fieldEmail      field = "email"
	fieldDepartment field = "department"
	fieldExtensions field = "extensions"
)

// fieldsByColumnName is keyed by the result of spreadsheet.NormalizeColumnName.
var fieldsByColumnName = map[string]field{
	"name": fieldName, "fullname": fieldName, "displayname": fieldName,
	"firstname": fieldFirstName, "givenname": fieldFirstName,
	"lastname": fieldLastName, "familyname": fieldLastName, "surname": fieldLastName,
	"email": fieldEmail, "emailaddress": fieldEmail, "workemail": fieldEmail, "mail": fieldEmail,
	"department": fieldDepartment, "dept": fieldDepartment,
	"extension": fieldExtensions, "extensions": fieldExtensions, "ext": fieldExtensions,
}

var errMissingColumns = errors.New(`the header row needs the columns "email" and "name" (or "first name" and "last name")`)

// userRow is one data row. err is set when the row could not be parsed.
type userRow struct {
	lineNumber int
	fields     organization.UserFields
	err        error
}

// userTable is an open file with the column index of each field.
type userTable struct {
	*spreadsheet.Table
	indexesByField map[field]int
}

// parseUserCSV returns the rows below the header, without blank rows and repeated headers.
func parseUserCSV(source io.Reader) ([]userRow, error) {
	table, err := openUserTable(source)
	if err != nil {
		return nil, err
	}
	var rows []userRow
	for row, err := range table.Rows() {
		switch {
		case err != nil:
			rows = append(rows, userRow{lineNumber: row.LineNumber, err: err})
		case !table.isRepeatedHeader(row):
			rows = append(rows, table.parseRow(row))
		}
		if len(rows) > maxImportRowCount {
			return nil, fmt.Errorf("file exceeds the limit of %d rows", maxImportRowCount)
		}
	}
	return rows, nil
}

func openUserTable(source io.Reader) (userTable, error) {
	content, err := io.ReadAll(io.LimitReader(source, maxImportSizeBytes+1))
	if err != nil {
		return userTable{}, fmt.Errorf("read file: %w", err)
	}
	if len(content) > maxImportSizeBytes {
		return userTable{}, fmt.Errorf("file exceeds the limit of %d MiB", maxImportSizeBytes>>20)
	}
	table, err := spreadsheet.Open(content, func(name string) bool { return fieldsByColumnName[name] != "" })
	if errors.Is(err, spreadsheet.ErrNoHeader) {
		return userTable{}, errMissingColumns
	}
	if err != nil {
		return userTable{}, err
	}
	indexesByField, err := indexFields(table.Columns)
	return userTable{Table: table, indexesByField: indexesByField}, err
}

func indexFields(columnNames []string) (map[field]int, error) {
	indexesByField := map[field]int{}
	for index, columnName := range columnNames {
		name, isKnown := fieldsByColumnName[columnName]
		if !isKnown {
			continue
		}
		if firstIndex, isDuplicate := indexesByField[name]; isDuplicate {
			return nil, fmt.Errorf("columns %d and %d both hold the %s: remove one", firstIndex+1, index+1, name)
		}
		indexesByField[name] = index
	}
	_, hasEmail := indexesByField[fieldEmail]
	_, hasName := indexesByField[fieldName]
	_, hasFirstName := indexesByField[fieldFirstName]
	if !hasEmail || (!hasName && !hasFirstName) {
		return nil, errMissingColumns
	}
	return indexesByField, nil
}

func (t userTable) isRepeatedHeader(row spreadsheet.Row) bool {
	return fieldsByColumnName[spreadsheet.NormalizeColumnName(t.getCell(row, fieldEmail))] == fieldEmail
}

func (t userTable) parseRow(row spreadsheet.Row) userRow {
	name := t.getCell(row, fieldName)
	if name == "" {
		name = t.getCell(row, fieldFirstName) + " " + t.getCell(row, fieldLastName)
	}
	parsed := userRow{lineNumber: row.LineNumber, fields: organization.UserFields{
		Name:             name,
		Email:            t.getCell(row, fieldEmail),
		DepartmentName:   t.getCell(row, fieldDepartment),
		ExtensionNumbers: strings.FieldsFunc(t.getCell(row, fieldExtensions), isListSeparator),
	}}
	if slices.ContainsFunc(row.Cells[len(t.Columns):], func(cell string) bool { return cell != "" }) {
		parsed.err = fmt.Errorf("row has %d cells but the header has %d: quote any cell that contains the delimiter",
			len(row.Cells), len(t.Columns))
	}
	return parsed
}

func (t userTable) getCell(row spreadsheet.Row, name field) string {
	if index, isPresent := t.indexesByField[name]; isPresent {
		return row.Cells[index]
	}
	return ""
}

func isListSeparator(character rune) bool {
	return unicode.IsSpace(character) || strings.ContainsRune(",;/|", character)
}
