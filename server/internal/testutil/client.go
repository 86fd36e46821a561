package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"ringwell"
	"ringwell/internal/apitypes"
)

var httpClient = &http.Client{Timeout: Timeout, Transport: &http.Transport{}}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := ringwell.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// Client calls the API with one token. It fails the test when a response violates openapi.yaml.
type Client struct {
	Token string
	// baseURL is a pointer so that the client follows Server.Restart.
	baseURL *string
}

// Response is an HTTP response with its body read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewClient returns a client of s. An empty token makes it anonymous.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, baseURL: &s.URL}
}

// NewRemoteClient returns a client of a server that runs in another process.
func NewRemoteClient(baseURL, token string) *Client {
	return &Client{Token: token, baseURL: &baseURL}
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Do(t, http.MethodGet, path, nil)
}

// Post sends a POST request; see Do.
func (c *Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Do(t, http.MethodPost, path, body)
}

// Do sends body as JSON. A nil body sends none, and a string is sent as it is.
func (c *Client) Do(t testing.TB, method, path string, body any) Response {
	t.Helper()
	if body == nil {
		return c.Send(t, c.NewRequest(t, method, path, nil))
	}
	request := c.NewRequest(t, method, path, bytes.NewReader(encodeJSON(t, body)))
	request.Header.Set("Content-Type", "application/json")
	return c.Send(t, request)
}

// NewRequest returns a request with the client's token, for a test that sets its own headers or body.
func (c *Client) NewRequest(t testing.TB, method, path string, body io.Reader) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, *c.baseURL+path, body)
	require.NoError(t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Send sends request and reads the response.
func (c *Client) Send(t testing.TB, request *http.Request) Response {
	t.Helper()
	raw, err := httpClient.Do(request)
	require.NoError(t, err)
	body, err := io.ReadAll(raw.Body)
	require.NoError(t, err)
	require.NoError(t, raw.Body.Close())
	response := Response{Status: raw.StatusCode, Header: raw.Header, Body: body}
	requireResponseMatchesContract(t, request, response)
	return response
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(t testing.TB, expected int) {
	t.Helper()
	require.Equal(t, expected, r.Status, "response body: %s", r.Body)
}

// RequireError fails the test unless the response is an error with the expected status and code.
func (r Response) RequireError(t testing.TB, expectedStatus int, expectedCode string) apitypes.Error {
	t.Helper()
	body := Decode[apitypes.Error](t, r, expectedStatus)
	require.Equal(t, expectedCode, body.Code, "message: %s", body.Message)
	return body
}

// Decode requires the expected status and returns the JSON body.
func Decode[T any](t testing.TB, response Response, expectedStatus int) T {
	t.Helper()
	response.RequireStatus(t, expectedStatus)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

func encodeJSON(t testing.TB, value any) []byte {
	t.Helper()
	if text, ok := value.(string); ok {
		return []byte(text)
	}
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}

func requireResponseMatchesContract(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		return // The route is outside the contract.
	}
	err = openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   response.Header.Get("Content-Type") != "application/json",
		},
	})
	require.NoError(t, err, "response to %s %s violates openapi.yaml", request.Method, request.URL.Path)
}
