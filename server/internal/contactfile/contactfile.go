// Package contactfile reads vCard 2.1, 3.0 and 4.0 and address-book CSV files, and writes vCard 3.0.
// It returns values as the file has them; package contacts validates them.
package contactfile

import (
	"errors"
	"fmt"
	"iter"
	"regexp"
	"slices"
	"strings"

	"ringwell/internal/spreadsheet"
)

// Read returns ErrUnknownFormat. The other errors belong to an Entry.
var (
	ErrUnknownFormat = errors.New("file is neither a vCard nor a CSV file with known column names")
	ErrEncoding      = errors.New("text is not UTF-8 and declares no known character set")
	ErrMalformed     = errors.New("entry is malformed")
)

var cardStartPattern = regexp.MustCompile(`(?i)^\s*BEGIN:VCARD`)

// Phone is a labelled number.
type Phone struct {
	Label  string
	Number string
}

// Card holds the fields of one contact.
type Card struct {
	FirstName string
	LastName  string
	Company   string
	Phones    []Phone
	Emails    []string
	Notes     string
}

// Entry is one card or row of a file.
type Entry struct {
	// LineNumber is the line of the file, from 1, on which the entry starts.
	LineNumber int
	Card       Card
	// Err is nil, ErrEncoding or ErrMalformed. It does not affect other entries.
	Err error
}

// Read recognizes the format of content and returns its entries in order.
func Read(content []byte) (iter.Seq[Entry], error) {
	text, err := spreadsheet.DecodeByteOrderMark(content)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnknownFormat, err)
	}
	if cardStartPattern.Match(text) {
		return readVCards(string(text)), nil
	}
	return readCSV(text)
}

// labelKeywords maps words of vCard types and CSV column names to labels, in order of precedence.
var labelKeywords = []struct{ keyword, label string }{
	{"fax", "Fax"},
	{"pager", "Pager"},
	{"cell", "Mobile"},
	{"mobil", "Mobile"},
	{"iphone", "Mobile"},
	{"main", "Main"},
	{"primary", "Main"},
	{"work", "Work"},
	{"business", "Work"},
	{"gesch", "Work"},
	{"dienstlich", "Work"},
	{"home", "Home"},
	{"privat", "Home"},
}

const defaultLabel = "Other"

// sortVoiceNumbersFirst moves fax and pager numbers to the end, since the app dials the first number.
func sortVoiceNumbersFirst(phones []Phone) {
	getRank := func(phone Phone) int {
		return slices.Index([]string{"Pager", "Fax"}, findLabel(phone.Label))
	}
	slices.SortStableFunc(phones, func(a, b Phone) int { return getRank(a) - getRank(b) })
}

func findLabel(description string) string {
	description = strings.ToLower(description)
	for _, candidate := range labelKeywords {
		if strings.Contains(description, candidate.keyword) {
			return candidate.label
		}
	}
	return defaultLabel
}

// joinNonEmpty joins the trimmed parts that are not empty.
func joinNonEmpty(separator string, parts ...string) string {
	var kept []string
	for _, part := range parts {
		if trimmed := strings.TrimSpace(part); trimmed != "" {
			kept = append(kept, trimmed)
		}
	}
	return strings.Join(kept, separator)
}
