// Package spreadsheet reads CSV files as spreadsheet programs and address books save them.
package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"strings"
	"unicode"
	"unicode/utf8"

	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	// maxTitleRowCount is the number of non-blank rows that may precede the header.
	maxTitleRowCount = 10
	// maxColumnCount and maxLineBytes bound the memory of one row.
	maxColumnCount = 1000
	maxLineBytes   = 1 << 20
)

var delimiters = []rune{',', ';', '\t', '|'}

// The errors that Open returns.
var (
	ErrEncoding = errors.New("file is not UTF-8; save it as CSV UTF-8")
	ErrNoHeader = errors.New("file has no header row with a known column name and at most 1,000 columns")
	ErrLongLine = errors.New("file has a line longer than 1 MiB")
)

// Table is a CSV file whose header has been read.
type Table struct {
	// Columns holds the header's names, as NormalizeColumnName returns them.
	Columns []string
	reader  *csv.Reader
	// text is the input of reader, which starts after skippedLineCount lines of the file.
	text             []byte
	skippedLineCount int
}

// Row is one non-blank record after the header.
type Row struct {
	// LineNumber is the line of the file, from 1, on which the record starts.
	LineNumber int
	// Cells holds the trimmed values. It has at least one element per column.
	Cells []string
}

// DecodeByteOrderMark converts content to UTF-8 if it starts with a byte order mark, and removes the mark.
func DecodeByteOrderMark(content []byte) ([]byte, error) {
	decoded, _, err := transform.Bytes(textunicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrEncoding, err)
	}
	return decoded, nil
}

// Open finds the delimiter and the header of content: the first rows' candidate with the most
// names for which isKnownColumn is true. isKnownColumn receives normalized names.
func Open(content []byte, isKnownColumn func(name string) bool) (*Table, error) {
	text, err := DecodeByteOrderMark(content)
	if err != nil {
		return nil, err
	}
	// Spreadsheets on old Macs end lines with a lone carriage return.
	text = bytes.ReplaceAll(bytes.ReplaceAll(text, []byte("\r\n"), []byte("\n")), []byte("\r"), []byte("\n"))
	if err := validateLines(text); err != nil {
		return nil, err
	}
	delimiter, rowIndex, isFound := findHeader(text, isKnownColumn)
	if !isFound {
		return nil, ErrNoHeader
	}
	table := &Table{reader: newReader(text, delimiter), text: text}
	var header Row
	for range rowIndex + 1 {
		if header, err = table.readRow(); err != nil {
			return nil, err
		}
	}
	for _, name := range header.Cells {
		table.Columns = append(table.Columns, NormalizeColumnName(name))
	}
	return table, nil
}

func validateLines(text []byte) error {
	lineNumber := 0
	for line := range bytes.Lines(text) {
		lineNumber++
		if !utf8.Valid(line) {
			return fmt.Errorf("line %d: %w", lineNumber, ErrEncoding)
		}
		if len(line) > maxLineBytes {
			return ErrLongLine
		}
	}
	return nil
}

// NormalizeColumnName lowercases name and keeps only its letters and digits: "E-mail 2" becomes "email2".
func NormalizeColumnName(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, name)
}

// Rows yields the remaining rows. A record with malformed quoting yields its line number and an
// error, and reading continues after it.
func (t *Table) Rows() iter.Seq2[Row, error] {
	return func(yield func(Row, error) bool) {
		for {
			row, err := t.readRow()
			if errors.Is(err, io.EOF) || !yield(row, err) {
				return
			}
		}
	}
}

func (t *Table) readRow() (Row, error) {
	for {
		cells, err := t.reader.Read()
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			t.restartAfterLine(parseError.StartLine)
			return Row{LineNumber: t.skippedLineCount}, err
		}
		if err != nil {
			return Row{}, err
		}
		for index, cell := range cells {
			cells[index] = strings.TrimSpace(cell)
		}
		if hasData(cells) {
			lineNumber, _ := t.reader.FieldPos(0)
			padding := make([]string, max(0, len(t.Columns)-len(cells)))
			return Row{LineNumber: t.skippedLineCount + lineNumber, Cells: append(cells, padding...)}, nil
		}
	}
}

// hasData is false for a blank row, and for the Markdown fence around a table that was pasted from a chat.
func hasData(cells []string) bool {
	text := strings.Join(cells, "")
	return text != "" && text != "```" && text != "```csv"
}

// restartAfterLine makes reading continue on the next line, since an unclosed quote consumes the rows after it.
func (t *Table) restartAfterLine(readerLineNumber int) {
	for range readerLineNumber {
		_, t.text, _ = bytes.Cut(t.text, []byte("\n"))
	}
	t.skippedLineCount += readerLineNumber
	t.reader = newReader(t.text, t.reader.Comma)
}

func findHeader(text []byte, isKnownColumn func(name string) bool) (delimiter rune, rowIndex int, isFound bool) {
	bestCount := 0
	for _, candidate := range delimiters {
		table := Table{reader: newReader(text, candidate), text: text}
		for index := range maxTitleRowCount + 1 {
			row, err := table.readRow()
			if err != nil {
				break
			}
			if count := countKnownColumns(row.Cells, isKnownColumn); count > bestCount && len(row.Cells) <= maxColumnCount {
				bestCount, delimiter, rowIndex = count, candidate, index
			}
		}
	}
	return delimiter, rowIndex, bestCount > 0
}

func countKnownColumns(names []string, isKnownColumn func(name string) bool) int {
	count := 0
	for _, name := range names {
		if isKnownColumn(NormalizeColumnName(name)) {
			count++
		}
	}
	return count
}

func newReader(text []byte, delimiter rune) *csv.Reader {
	reader := csv.NewReader(bytes.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
