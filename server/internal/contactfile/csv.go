package contactfile

import (
	"bytes"
	"fmt"
	"iter"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"ringwell/internal/spreadsheet"
)

// multiValueSeparator joins several values in one cell of a Google export.
const multiValueSeparator = ":::"

// The normalized column names of Google, Outlook and Thunderbird exports, in English and German.
var (
	firstNameColumns  = []string{"firstname", "givenname", "vorname"}
	middleNameColumns = []string{"middlename", "additionalname", "2vorname", "weiterevornamen"}
	lastNameColumns   = []string{"lastname", "familyname", "surname", "nachname"}
	fullNameColumns   = []string{"name", "fullname", "contactname", "displayname", "anzeigename"}
	companyColumns    = []string{"company", "companyname", "organization", "organizationname", "organization1name", "organisation", "firma"}
	notesColumns      = []string{"notes", "note", "notizen"}
	textColumns       = slices.Concat(firstNameColumns, middleNameColumns, lastNameColumns, fullNameColumns, companyColumns, notesColumns)

	emailColumnPattern = regexp.MustCompile(`^(primary|secondary|primä?re|sekundä?re)?email\d*(address|adresse|value)?\d*$`)
	// phoneColumnPattern excludes "Phonetic First Name" and "Phone 1 - Label".
	phoneColumnPattern = regexp.MustCompile(
		`(phone|fax|pager|mobile|cell)(number|nummer|no)?\d*(value)?$|^(callback|telefon.*|mobiltel.*|tel|tel(privat|dienstlich)|fax(privat|geschä?ftlich))$`)
)

var labelOrder = []string{"Mobile", "Main", "Work", "Home", defaultLabel, "Pager", "Fax"}

func isKnownColumn(name string) bool {
	return slices.Contains(textColumns, name) || emailColumnPattern.MatchString(name) || phoneColumnPattern.MatchString(name)
}

type phoneColumn struct {
	index int
	// labelIndex is the column that holds the label, or -1 when the column's name implies it.
	labelIndex int
	label      string
}

// csvLayout holds the column indexes of a table. A missing text column has index -1.
type csvLayout struct {
	firstName, middleName, lastName, fullName, company, notes int
	emails                                                    []int
	phones                                                    []phoneColumn
}

func readCSV(content []byte) (iter.Seq[Entry], error) {
	// Bytes that are not UTF-8 fail only the rows that would import them.
	table, err := spreadsheet.Open(bytes.ToValidUTF8(content, []byte(string(utf8.RuneError))), isKnownColumn)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnknownFormat, err)
	}
	layout := findLayout(table.Columns)
	if max(layout.firstName, layout.lastName, layout.fullName, layout.company) < 0 {
		return nil, fmt.Errorf("%w: the header has no name or company column", ErrUnknownFormat)
	}
	return func(yield func(Entry) bool) {
		for row, err := range table.Rows() {
			entry := Entry{LineNumber: row.LineNumber, Err: ErrMalformed}
			if err == nil {
				entry.Card = layout.readCard(row.Cells)
				entry.Err = checkEncoding(entry.Card)
			}
			if !yield(entry) {
				return
			}
		}
	}, nil
}

func findLayout(columns []string) csvLayout {
	findIndex := func(names ...string) int {
		return slices.IndexFunc(columns, func(column string) bool { return slices.Contains(names, column) })
	}
	layout := csvLayout{
		firstName:  findIndex(firstNameColumns...),
		middleName: findIndex(middleNameColumns...),
		lastName:   findIndex(lastNameColumns...),
		fullName:   findIndex(fullNameColumns...),
		company:    findIndex(companyColumns...),
		notes:      findIndex(notesColumns...),
	}
	for index, column := range columns {
		if emailColumnPattern.MatchString(column) {
			layout.emails = append(layout.emails, index)
		} else if phoneColumnPattern.MatchString(column) {
			prefix := strings.TrimSuffix(column, "value")
			layout.phones = append(layout.phones, phoneColumn{index, findIndex(prefix+"type", prefix+"label"), findLabel(column)})
		}
	}
	// The first number is the one that the app dials, and Outlook lists the assistant's first.
	slices.SortStableFunc(layout.phones, func(a, b phoneColumn) int {
		return slices.Index(labelOrder, a.label) - slices.Index(labelOrder, b.label)
	})
	return layout
}

func checkEncoding(card Card) error {
	texts := append([]string{card.FirstName, card.LastName, card.Company, card.Notes}, card.Emails...)
	for _, phone := range card.Phones {
		texts = append(texts, phone.Label, phone.Number)
	}
	if strings.ContainsRune(strings.Join(texts, ""), utf8.RuneError) {
		return ErrEncoding
	}
	return nil
}

func (l csvLayout) readCard(cells []string) Card {
	card := Card{
		FirstName: joinNonEmpty(" ", getElement(cells, l.firstName), getElement(cells, l.middleName)),
		LastName:  getElement(cells, l.lastName),
		Company:   getElement(cells, l.company),
		Notes:     getElement(cells, l.notes),
	}
	if card.FirstName == "" && card.LastName == "" {
		card.FirstName = getElement(cells, l.fullName)
	}
	for _, index := range l.emails {
		card.Emails = append(card.Emails, splitValues(cells[index])...)
	}
	for _, column := range l.phones {
		// Google marks the primary value's label with an asterisk.
		label := strings.TrimPrefix(getElement(cells, column.labelIndex), "* ")
		if label == "" {
			label = column.label
		}
		for _, number := range splitValues(cells[column.index]) {
			// Spreadsheets put an apostrophe before a plus sign, or save the digits as a decimal number.
			number = strings.TrimSuffix(strings.TrimPrefix(number, "'"), ".0")
			card.Phones = append(card.Phones, Phone{Label: label, Number: number})
		}
	}
	sortVoiceNumbersFirst(card.Phones)
	return card
}

// getElement returns values[index], or "" when index is out of range.
func getElement(values []string, index int) string {
	if index < 0 || index >= len(values) {
		return ""
	}
	return values[index]
}

func splitValues(cell string) []string {
	var values []string
	for value := range strings.SplitSeq(cell, multiValueSeparator) {
		if trimmed := strings.TrimSpace(value); trimmed != "" {
			values = append(values, trimmed)
		}
	}
	return values
}
