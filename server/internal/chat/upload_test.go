package chat_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/app"
	"ringwell/internal/files"
	"ringwell/internal/testutil"
)

func TestUpload_ReadsTypeAndSizeFromBytes(t *testing.T) {
	content := encodePNG(t)

	attachment := startTeam(t).ben.upload("report.pdf", content)

	require.Equal(t, apitypes.Attachment{
		Key: attachment.Key, Name: "report.pdf", ContentType: "image/png", SizeBytes: int64(len(content)), Width: 40, Height: 30,
	}, attachment)
}

func TestUpload_AcceptsLargestFile(t *testing.T) {
	response := startTeam(t).ben.postFile("large.bin", io.LimitReader(zeroReader{}, 104_857_600))

	require.EqualValues(t, 104_857_600, testutil.Decode[apitypes.Attachment](t, response, http.StatusCreated).SizeBytes)
}

func TestUpload_RefusesOneByteMoreAndKeepsNothing(t *testing.T) {
	team := startTeam(t)

	response := team.ben.postFile("large.bin", io.LimitReader(zeroReader{}, 104_857_601))

	response.RequireError(t, http.StatusRequestEntityTooLarge, "file_too_large")
	require.Empty(t, team.listBlobPaths(t))
}

func TestUpload_RefusesBodyThatEndsEarly(t *testing.T) {
	response := startTeam(t).ben.postMultipart("notes.txt", strings.NewReader(partHeader+"Half of the"))

	response.RequireError(t, http.StatusBadRequest, "upload_incomplete")
}

func TestUpload_RefusesBodyWithoutFilePart(t *testing.T) {
	response := startTeam(t).ben.postMultipart("notes.txt", strings.NewReader("--boundary--\r\n"))

	response.RequireError(t, http.StatusBadRequest, "file_missing")
}

func TestExpiry_DeletesUnattachedAndDeletedFilesOnly(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	kept := team.ben.sendFile(conversationID, "kept.txt", "Kept")
	team.ben.deleteMessage(team.ben.sendFile(conversationID, "deleted.txt", "Deleted").ID)
	team.ben.upload("unattached.txt", []byte("Unattached"))
	team.FakeClock.Advance(files.UnattachedLifetime)

	require.NoError(t, team.Jobs.RunNow(t.Context(), app.DeleteExpiredFilesJob))

	require.Len(t, team.listBlobPaths(t), 1)
	require.Equal(t, "Kept", string(team.mei.download(kept.Attachment.Key).Body))
}
