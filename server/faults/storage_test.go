//go:build faults

package faults_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/database/databasetest"
	"ringwell/internal/testutil"
)

func uploadFile(t *testing.T, client *testutil.Client, sizeBytes int) testutil.Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", "report.bin")
	require.NoError(t, err)
	_, err = part.Write(make([]byte, sizeBytes))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	request := client.NewRequest(t, http.MethodPost, "/files?name=report.bin", &body)
	request.Header.Set("Content-Type", writer.FormDataContentType())
	return client.Send(t, request)
}

func TestFullFileStore_RefusesOnlyTheUploadThatDoesNotFit(t *testing.T) {
	d := createDeployment(t, databasetest.CreateURL(t))
	// The node gets a 256 KiB file system in a mount namespace of its own.
	d.startNode(t, "unshare", "--map-root-user", "--mount", "sh", "-c", `mount -t tmpfs -o size=256k tmpfs "$DATA_DIRECTORY" && exec "$@"`, "sh")
	load := prepareTraffic(t, d, messageCount, shortBodyLength).start()

	uploadFile(t, d.newClient(0), 300<<10).RequireError(t, http.StatusServiceUnavailable, "storage_full")
	uploadFile(t, d.newClient(0), 200<<10).RequireStatus(t, http.StatusCreated)

	load.requireConvergence()
}
