package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/httpapi"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
)

func startSignedInClient(t *testing.T) *testutil.Client {
	server := testutil.StartServer(t)
	return server.SignIn(t, accounttest.CreateOrganization(t, server.DB, 1).Users[0])
}

func TestInvalidBody_NamesItsCause(t *testing.T) {
	client := startSignedInClient(t)
	for body, expectedMessage := range map[string]string{
		`{"title": "Sales`:                     "body: is not valid JSON",
		``:                                     "body: value is required",
		`[]`:                                   "body: value must be an object",
		`{}`:                                   `title: property "title" is missing`,
		`{"title": 17}`:                        "title: value must be a string",
		`{"title": "Sales", "TITLE": "Other"}`: `property "TITLE" is unsupported`,
	} {
		response := client.Post(t, "/channels", body).RequireError(t, http.StatusBadRequest, "invalid_request")

		require.Contains(t, response.Message, expectedMessage, body)
	}
}

func TestInvalidField_IsNotQuotedInTheResponse(t *testing.T) {
	response := startSignedInClient(t).Post(t, "/channels", map[string]string{"title": strings.Repeat("confidential ", 100)})

	require.Equal(t, "title", response.RequireError(t, http.StatusBadRequest, "invalid_request").FieldErrors[0].Field)
	require.NotContains(t, string(response.Body), "confidential")
}

func TestInvalidParameter_IsNamed(t *testing.T) {
	client := startSignedInClient(t)
	for path, expectedName := range map[string]string{"/conversations/17": "conversationId", "/conversations?limit=many": "limit"} {
		response := client.Get(t, path).RequireError(t, http.StatusBadRequest, "invalid_request")

		require.Contains(t, response.Message, expectedName)
	}
}

func TestTextWithNUL_IsRefused(t *testing.T) {
	startSignedInClient(t).Post(t, "/channels", `{"title": "Sales", "description": "a\u0000b"}`).RequireStatus(t, http.StatusBadRequest)
}

func TestOversizedBody_NamesTheLimit(t *testing.T) {
	client := startSignedInClient(t)
	content := strings.Repeat(" ", httpapi.MaxBodyBytes+1)
	// MultiReader hides the length, which makes the request chunked.
	for _, body := range []io.Reader{strings.NewReader(content), io.MultiReader(strings.NewReader(content))} {
		request := client.NewRequest(t, http.MethodPost, "/channels", body)
		request.Header.Set("Content-Type", "application/json")

		response := client.Send(t, request).RequireError(t, http.StatusRequestEntityTooLarge, "too_large")

		require.Contains(t, response.Message, "1048576 bytes")
	}
}

func TestForgedToken_IsRefused(t *testing.T) {
	client := startSignedInClient(t)
	// The token of another deployment has the right form and another key's signature.
	client.Token = startSignedInClient(t).Token

	client.Get(t, "/me").RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestWrongMethod_AnswersWithTheErrorShape(t *testing.T) {
	startSignedInClient(t).Do(t, http.MethodDelete, "/channels", nil).RequireError(t, http.StatusMethodNotAllowed, "invalid_request")
}
