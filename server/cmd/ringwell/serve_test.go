package main

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"ringwell/internal/config"
	"ringwell/internal/database/databasetest"
	"ringwell/internal/realtime"
	"ringwell/internal/testutil"
	"ringwell/internal/tlsconfig"
)

// startServe runs the command on an unmigrated database, and returns a transport that trusts its certificate.
func startServe(t *testing.T) (address string, transport *http.Transport) {
	address = testutil.ReserveAddress(t)
	certificateFile := testutil.WriteCertificate(t)
	settings, err := config.Parse(map[string]string{
		"DATABASE_URL": databasetest.CreateEmptyURL(t), "DATA_DIRECTORY": t.TempDir(), "SECRET_KEY": strings.Repeat("k", 32),
		"LISTEN_ADDRESS": address, "PUBLIC_URL": "https://" + address, "TLS_CERTIFICATE_FILE": certificateFile, "TLS_KEY_FILE": certificateFile,
		"MEDIA_LISTEN_IP": "127.0.0.1", "MEDIA_PORT": "0", "LOG_LEVEL": "error",
	})
	require.NoError(t, err)
	clientConfig, err := tlsconfig.NewClient("127.0.0.1", certificateFile)
	require.NoError(t, err)
	transport = &http.Transport{TLSClientConfig: clientConfig}

	ctx, stop := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- serveCommand{}.Run(ctx, settings) }()
	t.Cleanup(func() {
		stop()
		require.NoError(t, <-result)
	})
	testutil.WaitUntil(t, "the server is ready over HTTPS", func() bool {
		return getStatus(transport, "https://"+address+"/health/ready") == http.StatusNoContent
	})
	return address, transport
}

// getStatus returns 0 if the request fails.
func getStatus(transport *http.Transport, url string) int {
	response, err := (&http.Client{Transport: transport, Timeout: testutil.Timeout}).Get(url)
	if err != nil || response.Body.Close() != nil {
		return 0
	}
	return response.StatusCode
}

func TestServe_RefusesPlaintextHTTP(t *testing.T) {
	address, transport := startServe(t)

	require.NotEqual(t, http.StatusNoContent, getStatus(transport, "http://"+address+"/health/ready"))
}

func TestServe_CarriesWebSocketFramesOverTLS(t *testing.T) {
	address, transport := startServe(t)
	dialer := websocket.Dialer{TLSClientConfig: transport.TLSClientConfig, Subprotocols: []string{"bearer", "unknown"}}
	connection, response, err := dialer.Dial("wss://"+address+"/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())

	_, _, err = connection.ReadMessage()

	require.True(t, websocket.IsCloseError(err, realtime.CloseSessionEnded), "error: %v", err)
}
