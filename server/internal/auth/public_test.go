package auth_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func TestOperations_RequireATokenUnlessListedAsPublic(t *testing.T) {
	expectedPublicOperations := []string{
		"GET /health/live", "GET /health/ready",
		"POST /auth/login", "POST /auth/reset", "POST /auth/qr",
		"POST /auth/sso/start", "POST /auth/sso/google", "POST /auth/sso/microsoft",
	}
	f := startFixture(t)
	contract, err := ringwell.LoadContract()
	require.NoError(t, err)

	var answeredOperations []string
	for path, pathItem := range contract.Paths.Map() {
		for method := range pathItem.Operations() {
			response := f.anonymous.Do(t, method, pathParameterPattern.ReplaceAllString(path, uuid.NewString()), nil)
			if response.Status != http.StatusUnauthorized {
				answeredOperations = append(answeredOperations, method+" "+path)
			}
		}
	}

	require.ElementsMatch(t, expectedPublicOperations, answeredOperations)
}
