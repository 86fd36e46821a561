package provisioning_test

import (
	"context"
	"regexp"
	"strings"
	"testing"

	"github.com/alecthomas/kong"
	"github.com/stretchr/testify/require"

	"ringwell/internal/provisioning"
	"ringwell/internal/testutil"
)

const (
	benEmail = "ben@northwind.example"
	meiEmail = "mei@northwind.example"
)

var columnGapPattern = regexp.MustCompile(` {2,}`)

// shell runs commands against a server that has the organization Northwind.
type shell struct {
	*testutil.Server
	t *testing.T
}

func startShell(t *testing.T, options ...testutil.Option) *shell {
	t.Helper()
	t.Setenv("RINGWELL_ORGANIZATION", "northwind")
	s := &shell{Server: testutil.StartServer(t, options...), t: t}
	s.mustRun("organization create Northwind --region us --time-zone America/New_York")
	return s
}

// startWithUsers adds Ben with extension 201 in Sales, and Mei with 202.
func startWithUsers(t *testing.T) *shell {
	t.Helper()
	s := startShell(t)
	s.mustRun("user create " + benEmail + " --name Ben --extension 201 --department Sales --no-invitation")
	s.mustRun("user create " + meiEmail + " --name Mei --extension 202 --no-invitation")
	return s
}

// run splits commandLine at spaces, and returns the command's output.
func (s *shell) run(commandLine string) (string, error) {
	var output strings.Builder
	environment := &provisioning.Environment{DB: s.DB, Auth: s.Auth, Output: &output}
	parser := kong.Must(&provisioning.Commands{}, kong.BindTo(s.t.Context(), (*context.Context)(nil)), kong.Bind(environment))
	command, err := parser.Parse(strings.Fields(commandLine))
	if err == nil {
		err = command.Run()
	}
	return output.String(), err
}

func (s *shell) mustRun(commandLine string) string {
	s.t.Helper()
	output, err := s.run(commandLine)
	require.NoError(s.t, err, output)
	return output
}

func (s *shell) requireFailure(commandLine, expectedMessage string) {
	s.t.Helper()
	_, err := s.run(commandLine)
	require.ErrorContains(s.t, err, expectedMessage)
}

// listRows returns the lines that a list command prints below its headings, with " | " between the cells.
func (s *shell) listRows(commandLine string) []string {
	s.t.Helper()
	return parseRows(s.mustRun(commandLine))
}

func parseRows(table string) []string {
	return strings.Split(columnGapPattern.ReplaceAllString(strings.TrimSpace(table), " | "), "\n")[1:]
}
