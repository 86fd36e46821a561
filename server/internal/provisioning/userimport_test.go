package provisioning_test

import (
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/testutil"
)

const (
	csvHeader = "name,email,department,extensions\n"
	zoeRow    = "Zoë Ng,zoe@northwind.example,Sales,203 305\n"
)

var linkCodePattern = regexp.MustCompile(`code=(\w+)`)

// writeCSV returns the command line that imports content.
func (s *shell) writeCSV(content string) string {
	path := filepath.Join(s.t.TempDir(), "staff.csv")
	require.NoError(s.t, os.WriteFile(path, []byte(content), 0o600))
	return "user import " + path
}

func (s *shell) countQueuedMails() (mailCount int64) {
	require.NoError(s.t, s.DB.Table("queued_mails").Count(&mailCount).Error)
	return mailCount
}

func TestImport_ReadsFilesAsSpreadsheetsSaveThem(t *testing.T) {
	s := startShell(t)

	for name, content := range map[string]string{
		"clean":             csvHeader + zoeRow,
		"byte order mark":   "\ufeff" + strings.ReplaceAll(csvHeader+zoeRow, "\n", "\r\n"),
		"semicolons":        "name;email;department;extensions\nZoë Ng;zoe@northwind.example;Sales;203, 305",
		"header case":       "Full Name,E-MAIL,Dept.,Ext\n" + zoeRow,
		"blank rows":        "\n" + csvHeader + ",,,\n\n" + zoeRow + ",,,\n",
		"title row":         "Northwind staff,,,\n" + csvHeader + zoeRow,
		"repeated header":   csvHeader + zoeRow + csvHeader,
		"split name":        "Ext,Last name,Title,First name,Email,Department\n203/305,Ng,Rep,Zoë,ZOE@northwind.example,Sales",
		"decomposed accent": csvHeader + "Zoe\u0308  Ng ,zoe@northwind.example,Sales,203 305",
	} {
		t.Run(name, func(t *testing.T) {
			output := s.mustRun(s.writeCSV(content) + " --dry-run")

			require.Contains(t, parseRows(output)[0], `created | zoe@northwind.example | Zoë Ng, extensions 203,305, department "Sales"`)
		})
	}
}

func TestImport_CreatesUsersWithTheirDepartmentAndExtensions(t *testing.T) {
	s := startShell(t)

	s.mustRun(s.writeCSV(csvHeader + zoeRow))

	require.Equal(t, []string{"Zoë Ng | zoe@northwind.example | Sales | 203,305 | active"}, s.listRows("user list"))
}

func TestImport_MakesTheFirstExtensionTheDefault(t *testing.T) {
	s := startShell(t)

	s.mustRun(s.writeCSV(csvHeader + "Zoë Ng,zoe@northwind.example,Sales,305 203"))

	var defaultNumbers []string
	require.NoError(t, s.DB.Table("users").Joins("JOIN extensions ON extensions.id = default_extension_id").Pluck("number", &defaultNumbers).Error)
	require.Equal(t, []string{"305"}, defaultNumbers)
}

func TestImport_CreatesOneDepartmentForNamesThatDifferInCase(t *testing.T) {
	s := startShell(t)

	s.mustRun(s.writeCSV(csvHeader + zoeRow + "Al Ng,al@northwind.example,SALES,204"))

	require.Equal(t, []string{"Sales | 2"}, s.listRows("department list"))
}

func TestImport_SavesMoreRowsThanOneStatementHolds(t *testing.T) {
	const rowCount = 1001
	s := startShell(t)
	rows := make([]string, rowCount)
	for index := range rows {
		rows[index] = fmt.Sprintf("User,user%d@northwind.example,Sales,%d", index, 20_000+index)
	}

	s.mustRun(s.writeCSV(csvHeader+strings.Join(rows, "\n")) + " --no-invitations")

	require.Len(t, s.listRows("extension list"), rowCount)
}

func TestImport_DryRunSavesNothing(t *testing.T) {
	s := startShell(t)

	s.mustRun(s.writeCSV(csvHeader+zoeRow) + " --dry-run")

	require.Empty(t, s.listRows("user list"))
	require.Empty(t, s.listRows("department list"))
	require.Zero(t, s.countQueuedMails())
}

func TestImport_MailsEachUserTheirOwnLink(t *testing.T) {
	mailbox, withInbox := testutil.StartInbox(t)
	s := startShell(t, withInbox)

	s.mustRun(s.writeCSV(csvHeader + "Ben," + benEmail + ",,201\nMei," + meiEmail + ",,202"))
	s.MailQueue.Wake()

	for _, email := range []string{benEmail, meiEmail} {
		code := linkCodePattern.FindStringSubmatch(testutil.WaitForMail(t, mailbox, email, 1).Text)[1]
		user, err := s.Auth.FindPasswordLinkUser(t.Context(), code)
		require.NoError(t, err)
		require.Equal(t, email, user.Email)
	}
}

func TestImport_IsIdempotent(t *testing.T) {
	s := startShell(t)
	commandLine := s.writeCSV(csvHeader + zoeRow)
	s.mustRun(commandLine)

	require.Contains(t, s.mustRun(commandLine), "0 created, 0 updated, 1 unchanged, 0 failed.")
}

func TestImport_SendsNoSecondInvitation(t *testing.T) {
	s := startShell(t)
	commandLine := s.writeCSV(csvHeader + zoeRow)
	s.mustRun(commandLine)

	s.mustRun(commandLine)

	require.EqualValues(t, 1, s.countQueuedMails())
}

func TestImport_SaysThatADeactivatedUserStaysSo(t *testing.T) {
	s := startWithUsers(t)
	s.mustRun("user deactivate " + benEmail)

	require.Contains(t, s.mustRun(s.writeCSV(csvHeader+"Ben,"+benEmail+",Sales,201")), "still deactivated")
}

func TestImport_RemovesNothingFromAnExistingUser(t *testing.T) {
	s := startWithUsers(t)

	s.mustRun(s.writeCSV(csvHeader + "Ben Carter," + benEmail + ",,305"))

	require.Equal(t, "Ben Carter | "+benEmail+" | Sales | 201,305 | active", s.listRows("user list")[0])
}

func TestImport_ReportsEachFailedRowByLine(t *testing.T) {
	s := startShell(t)

	output, err := s.run(s.writeCSV(csvHeader + zoeRow +
		"No Address,,Sales,204\n\n" +
		"Taken,taken@northwind.example,Sales,305\n" +
		"Twice,ZOE@northwind.example,Sales,206\n" +
		"No Extension,none@northwind.example,Sales,\n" +
		"Ng, Al,al@northwind.example,Sales,207\n"))

	require.ErrorContains(t, err, "5 of 6 rows failed")
	require.Equal(t, []string{
		`3 | failed | "" | email "" is not an address of the form name@example.com`,
		`5 | failed | "taken@northwind.example" | extension "305" already belongs to zoe@northwind.example`,
		`6 | failed | "ZOE@northwind.example" | email repeats line 2`,
		`7 | failed | "none@northwind.example" | extension is required for a new user`,
		`8 | failed | "Al" | row has 5 cells but the header has 4: quote any cell that contains the delimiter`,
	}, parseRows(output)[1:6])
}

func TestImport_SavesTheRowsAfterAFailedOne(t *testing.T) {
	s := startShell(t)

	s.requireFailure(s.writeCSV(csvHeader+"Bad,bad@northwind.example,Unused,911\n"+zoeRow), "1 of 2 rows failed")

	require.Equal(t, []string{"Sales | 1"}, s.listRows("department list"))
}

func TestImport_RefusesAFileAndNamesTheCause(t *testing.T) {
	s := startShell(t)

	for expectedMessage, content := range map[string]string{
		`needs the columns "email" and "name"`: "name,extension\nZoë,203",
		"columns 2 and 3 both hold the email":  "name,email,work email\n",
		"save it as CSV UTF-8":                 csvHeader + "Zo\xeb,zoe@northwind.example,Sales,203",
		"limit of 50000 rows":                  csvHeader + strings.Repeat("a\n", 50_001),
		"limit of 20 MiB":                      strings.Repeat("a", 20<<20+1),
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			_, err := s.run(s.writeCSV(content))

			require.ErrorContains(t, err, expectedMessage)
		})
	}
}
