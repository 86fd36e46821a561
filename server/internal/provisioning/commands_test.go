package provisioning_test

import (
	"image/png"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/alecthomas/kong"
	"github.com/stretchr/testify/require"

	"ringwell/internal/mail"
	"ringwell/internal/organization"
	"ringwell/internal/provisioning"
	"ringwell/internal/testutil"
)

func TestHelp_HasAnExampleForEveryCommand(t *testing.T) {
	commands := kong.Must(&provisioning.Commands{}).Model.Leaves(false)

	require.NotEmpty(t, commands)
	for _, command := range commands {
		require.Contains(t, command.Detail, "Example:\n\n\tringwell "+command.Path())
	}
}

func TestOrganizationUpdate_ChangesOnlyTheGivenSettings(t *testing.T) {
	s := startShell(t)
	s.mustRun("organization update Northwind --transcription on --allowed-countries gb,CA")

	s.mustRun("organization update Northwind --plan lapsed")

	require.Contains(t, s.listRows("organization list")[0], "Northwind | lapsed | US | America/New_York | on | off | CA,GB | - |")
}

func TestOrganizationUpdate_ClearsSettingsWithEmptyValues(t *testing.T) {
	s := startShell(t)
	s.mustRun("organization update Northwind --allowed-countries CA --microsoft-tenant 11111111-1111-4111-8111-111111111111")

	s.mustRun("organization update Northwind --allowed-countries= --microsoft-tenant=")

	require.Contains(t, s.listRows("organization list")[0], "| off | - | - |")
}

func TestCommands_NameTheInvalidValue(t *testing.T) {
	s := startWithUsers(t)
	s.mustRun("extension create 999 --owner " + benEmail)
	s.mustRun("organization create Contoso --region US --time-zone UTC")
	const newUser = "user create new@northwind.example --name New "

	for commandLine, expectedMessage := range map[string]string{
		"organization create NORTHWIND --region US --time-zone UTC":           `"Northwind" already exists`,
		"organization create Other --region USA --time-zone UTC":              `region "USA" is not`,
		"organization create Other --region US --time-zone Eastern":           `time zone "Eastern" is not`,
		"organization update Northwind --region GB":                           `"999" is an emergency number in region GB`,
		"organization update Northwind --microsoft-tenant northwind":          `"northwind" is not a directory (tenant) id`,
		"user list -o Missing":                                                `organization "Missing" does not exist`,
		newUser + "--extension 911":                                           `"911" is an emergency number`,
		newUser + "--extension 12":                                            `"12" must have 3 to 6 digits`,
		newUser + "--extension 201":                                           `"201" already belongs to ` + benEmail,
		"user create new@northwind --name New --extension 300":                `"new@northwind" is not an address`,
		"user create BEN@northwind.example --name Ben --extension 300":        "already exists",
		"user create -o Contoso " + benEmail + " --name Ben --extension 300":  "another organization",
		"user update " + benEmail + " --email " + meiEmail:                    "already exists",
		"department create sales":                                             `"sales" already exists`,
		"extension create -o Contoso 300 --owner " + benEmail:                 "another organization",
		"extension delete 202":                                                "would own no extension",
		"number create 555-0143 --label Main --route 201":                     `"555-0143" is not a complete phone number`,
		"number create +12025550100 --label Main --route 404":                 `extension "404" does not exist`,
		"number create -o Contoso +12025550100 --label Main --route 201":      `extension "201" does not exist`,
		"number create +12025550100 --label Main --route 201 --users a@b.com": `user "a@b.com" does not exist`,
	} {
		t.Run(commandLine, func(t *testing.T) {
			_, err := s.run(commandLine)

			require.ErrorContains(t, err, expectedMessage)
		})
	}
}

func TestUserCreate_MailsAnInvitation(t *testing.T) {
	mailbox, withInbox := testutil.StartInbox(t)
	s := startShell(t, withInbox)

	s.mustRun("user create " + benEmail + " --name Ben --extension 201")
	require.NoError(t, s.Jobs.RunNow(t.Context(), mail.JobName))

	require.Contains(t, testutil.WaitForMail(t, mailbox, benEmail, 1).Text, s.URL+"/password?code=")
}

func TestUserUpdate_ChangesNameEmailAndDepartment(t *testing.T) {
	s := startWithUsers(t)

	s.mustRun("user update " + benEmail + " --name Benjamin --email benjamin@northwind.example --department Finance")

	require.Equal(t, "Benjamin | benjamin@northwind.example | Finance | 201 | active", s.listRows("user list")[0])
}

func (s *shell) printPasswordLink() string {
	return strings.TrimPrefix(strings.TrimSpace(s.mustRun("user invite --print-link "+benEmail)), s.URL)
}

func TestUserInvite_PrintsAWorkingLink(t *testing.T) {
	s := startWithUsers(t)

	s.NewClient("").Get(t, s.printPasswordLink()).RequireStatus(t, http.StatusOK)
}

func TestUserList_OmitsAUserWithAPasswordFromTheInvited(t *testing.T) {
	s := startWithUsers(t)
	code := linkCodePattern.FindStringSubmatch(s.printPasswordLink())[1]

	require.NoError(t, s.Auth.SetPassword(t.Context(), code, "a long password"))

	require.Equal(t, []string{"Mei | " + meiEmail + " | - | 202 | active"}, s.listRows("user list --invited"))
}

func TestUserCommands_CancelPasswordLinks(t *testing.T) {
	for _, command := range []string{"sign-out", "unlink-sso", "deactivate", "update --email new@northwind.example"} {
		t.Run(command, func(t *testing.T) {
			s := startWithUsers(t)
			linkPath := s.printPasswordLink()

			s.mustRun("user " + command + " " + benEmail)

			s.NewClient("").Get(t, linkPath).RequireStatus(t, http.StatusBadRequest)
		})
	}
}

func TestUserActivate_UndoesADeactivation(t *testing.T) {
	s := startWithUsers(t)
	s.mustRun("user deactivate " + benEmail)
	s.mustRun("user deactivate " + meiEmail)

	s.mustRun("user activate " + benEmail)

	require.Equal(t, []string{
		"Ben | " + benEmail + " | Sales | 201 | active",
		"Mei | " + meiEmail + " | - | 202 | deactivated",
	}, s.listRows("user list"))
}

func TestUserActivate_RequiresAnExtension(t *testing.T) {
	s := startWithUsers(t)
	s.mustRun("user deactivate " + benEmail)
	s.mustRun("extension update 201 --owner " + meiEmail)

	s.requireFailure("user activate "+benEmail, "owns no extension")
}

func TestUserQR_PrintsBlockCharacters(t *testing.T) {
	require.Contains(t, startWithUsers(t).mustRun("user qr "+benEmail), "█▀")
}

func TestUserQR_WritesAPNGImage(t *testing.T) {
	s := startWithUsers(t)
	path := filepath.Join(t.TempDir(), "ben.png")

	s.mustRun("user qr " + benEmail + " --output " + path)

	content, err := os.ReadFile(path)
	require.NoError(t, err)
	_, err = png.Decode(strings.NewReader(string(content)))
	require.NoError(t, err)
}

func TestDepartmentRename_KeepsItsUsers(t *testing.T) {
	s := startWithUsers(t)

	s.mustRun("department rename sales Revenue")

	require.Equal(t, []string{"Revenue | 1"}, s.listRows("department list"))
}

func TestDepartmentDelete_KeepsItsUsers(t *testing.T) {
	s := startWithUsers(t)

	s.mustRun("department delete Sales")

	require.Equal(t, "Ben | "+benEmail+" | - | 201 | active", s.listRows("user list")[0])
}

func TestExtensionList_ShowsTheOwnersDepartmentUnlessItHasItsOwn(t *testing.T) {
	s := startWithUsers(t)

	s.mustRun("extension create 305 --owner " + benEmail + " --department Support")

	require.Equal(t, []string{"201 | " + benEmail + " | Sales", "202 | " + meiEmail + " | -", "305 | " + benEmail + " | Support"}, s.listRows("extension list"))
}

func TestExtensionUpdate_GivesThePreviousOwnerAnotherDefault(t *testing.T) {
	s := startWithUsers(t)
	s.mustRun("extension create 305 --owner " + benEmail)

	s.mustRun("extension update 201 --owner " + meiEmail)

	ben, err := organization.FindUserByEmail(t.Context(), s.DB, benEmail)
	require.NoError(t, err)
	remaining, err := organization.FindExtension(t.Context(), s.DB, ben.OrganizationID, "305")
	require.NoError(t, err)
	require.Equal(t, &remaining.ID, ben.DefaultExtensionID)
}
