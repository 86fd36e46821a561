package spreadsheet_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/spreadsheet"
)

func isKnownColumn(name string) bool {
	return name == "name" || name == "email"
}

func readCells(t *testing.T, content string) [][]string {
	t.Helper()
	table, err := spreadsheet.Open([]byte(content), isKnownColumn)
	require.NoError(t, err)
	var cells [][]string
	for row, err := range table.Rows() {
		require.NoError(t, err)
		cells = append(cells, row.Cells)
	}
	return cells
}

func TestOpen_ReadsFilesAsSpreadsheetsSaveThem(t *testing.T) {
	for name, content := range map[string]string{
		"clean":            "name,email\nZoë,z@a.example\n",
		"byte order mark":  "\ufeffname,email\r\nZoë,z@a.example\r\n",
		"semicolons":       "name;email\nZoë;z@a.example",
		"tabs":             "name\temail\nZoë\tz@a.example",
		"carriage returns": "name,email\rZoë,z@a.example\r",
		"header case":      " NAME , E-Mail \nZoë, z@a.example",
		"blank rows":       "\nname,email\n,\n\nZoë,z@a.example\n,\n",
		"markdown fence":   "```csv\nname,email\nZoë,z@a.example\n```\n",
		"title row":        "Staff list,\n\nname,email\nZoë,z@a.example",
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, [][]string{{"Zoë", "z@a.example"}}, readCells(t, content))
		})
	}
}

func TestOpen_DecodesUTF16(t *testing.T) {
	require.Equal(t, [][]string{{"ë"}}, readCells(t, "\xff\xfen\x00a\x00m\x00e\x00\n\x00\xeb\x00"))
}

func TestOpen_RejectsOtherEncodings(t *testing.T) {
	_, err := spreadsheet.Open([]byte("name\nZo\xeb"), isKnownColumn)

	require.ErrorIs(t, err, spreadsheet.ErrEncoding)
}

func TestOpen_NamesTheFirstLineThatIsNotUTF8(t *testing.T) {
	_, err := spreadsheet.Open([]byte("name\r\nMei\r\nZo\xeb"), isKnownColumn)

	require.ErrorContains(t, err, "line 3: ")
}

func TestOpen_RejectsAFileWithoutKnownColumns(t *testing.T) {
	_, err := spreadsheet.Open([]byte("1,2\n3,4"), isKnownColumn)

	require.ErrorIs(t, err, spreadsheet.ErrNoHeader)
}

func TestRows_PadsShortRows(t *testing.T) {
	require.Equal(t, [][]string{{"Zoë", ""}}, readCells(t, "name,email\nZoë"))
}

func TestOpen_RejectsOversizedRows(t *testing.T) {
	for separatorCount, expected := range map[int]error{1000: spreadsheet.ErrNoHeader, 1 << 20: spreadsheet.ErrLongLine} {
		_, err := spreadsheet.Open([]byte("name"+strings.Repeat(",a", separatorCount)), isKnownColumn)

		require.ErrorIs(t, err, expected)
	}
}

func TestRows_ContinuesAfterMalformedRows(t *testing.T) {
	table, err := spreadsheet.Open([]byte("name\n\"Zo\"ë\nMei\n\"Unclosed\nBen"), isKnownColumn)
	require.NoError(t, err)

	isValidByLineNumber := map[int]bool{}
	for row, err := range table.Rows() {
		isValidByLineNumber[row.LineNumber] = err == nil
	}

	require.Equal(t, map[int]bool{2: false, 3: true, 4: false, 5: true}, isValidByLineNumber)
}
