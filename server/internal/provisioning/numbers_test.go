package provisioning_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestNumberCreate_AcceptsNationalFormat(t *testing.T) {
	s := startWithUsers(t)

	s.mustRun("number create (202)555-0100 --label Main --route 202,201")

	require.Equal(t, []string{"+12025550100 | Main | 201,202 | everyone"}, s.listRows("number list"))
}

func TestNumberUpdate_ReplacesLabelRouteAndUsers(t *testing.T) {
	s := startWithUsers(t)
	s.mustRun("number create +12025550100 --label Main --route 201")

	s.mustRun("number update +12025550100 --label Sales --route 202 --users " + meiEmail)

	require.Equal(t, []string{"+12025550100 | Sales | 202 | " + meiEmail}, s.listRows("number list"))
}

func TestNumberUpdate_AssignsToEveryoneAgain(t *testing.T) {
	s := startWithUsers(t)
	s.mustRun("number create +12025550100 --label Main --route 201 --users " + benEmail)

	s.mustRun("number update +12025550100 --everyone")

	require.Equal(t, []string{"+12025550100 | Main | 201 | everyone"}, s.listRows("number list"))
}

func TestNumberDelete_RemovesTheNumber(t *testing.T) {
	s := startWithUsers(t)
	s.mustRun("number create +12025550100 --label Main --route 201")

	s.mustRun("number delete +12025550100")

	require.Empty(t, s.listRows("number list"))
}

func TestCommands_WarnOfANumberThatRingsNobody(t *testing.T) {
	for _, commandLine := range []string{
		"user deactivate " + benEmail,
		"extension delete 305",
		"extension update 305 --owner " + meiEmail,
		"number update +12025550100 --route 202",
	} {
		t.Run(commandLine, func(t *testing.T) {
			s := startWithUsers(t)
			s.mustRun("user deactivate " + meiEmail)
			s.mustRun("extension create 305 --owner " + benEmail)
			s.mustRun("number create +12025550100 --label Main --route 305")

			require.Contains(t, s.mustRun(commandLine), "Warning: +12025550100 (Main) rings nobody.")
		})
	}
}

func TestUserDeactivate_GivesNoWarningWhileAColleagueRings(t *testing.T) {
	s := startWithUsers(t)
	s.mustRun("number create +12025550100 --label Main --route 201,202")

	require.NotContains(t, s.mustRun("user deactivate "+benEmail), "Warning")
}

func TestNumberList_MarksARouteThatRingsNobody(t *testing.T) {
	s := startWithUsers(t)
	s.mustRun("number create +12025550100 --label Main --route 201")

	s.mustRun("user deactivate " + benEmail)

	require.Equal(t, []string{"+12025550100 | Main | 201 (rings nobody) | everyone"}, s.listRows("number list"))
}
