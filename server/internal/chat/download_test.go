package chat_test

import (
	"bytes"
	"mime"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestDownload_ReturnsUploadedBytes(t *testing.T) {
	team := startTeam(t)
	content := strings.Repeat("\x00\xff\r\n--", 50_000)
	sent := team.ben.sendFile(team.ben.openDirect(team.mei), "report.pdf", content)

	response := team.mei.download(sent.Attachment.Key)

	require.Equal(t, content, string(response.Body))
}

func TestDownload_ReturnsUploadedName(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendFile(team.ben.openDirect(team.mei), `見積 "Été" 100%.pdf`, "Estimate")

	response := team.mei.download(sent.Attachment.Key)

	_, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
	require.NoError(t, err)
	require.Equal(t, `見積 "Été" 100%.pdf`, parameters["filename"])
}

func TestDownload_ServesRange(t *testing.T) {
	team := startTeam(t)
	attachment := team.ben.upload("digits.txt", bytes.Repeat([]byte("0123456789"), 20_000))
	request := team.ben.client.NewRequest(t, http.MethodGet, "/files/"+attachment.Key.String(), nil)
	request.Header.Set("Range", "bytes=65533-65538")

	response := team.ben.client.Send(t, request)

	response.RequireStatus(t, http.StatusPartialContent)
	require.Equal(t, "345678", string(response.Body))
}

func TestDownload_NeverServesActiveContent(t *testing.T) {
	team := startTeam(t)
	for _, content := range []string{"<html><script>1</script></html>", `<svg xmlns="http://www.w3.org/2000/svg"><script>1</script></svg>`} {
		response := team.ben.download(team.ben.upload("photo.png", []byte(content)).Key)

		require.Equal(t, "application/octet-stream", response.Header.Get("Content-Type"))
		require.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
	}
}

func TestDownload_RefusesTamperedFile(t *testing.T) {
	team := startTeam(t)
	attachment := team.ben.upload("notes.txt", []byte("Pay 100"))
	path := team.listBlobPaths(t)[0]
	ciphertext, err := os.ReadFile(path)
	require.NoError(t, err)
	ciphertext[len(ciphertext)-20] ^= 1
	require.NoError(t, os.WriteFile(path, ciphertext, 0o600))

	team.ben.download(attachment.Key).RequireError(t, http.StatusInternalServerError, "file_corrupted")
}

func TestDownload_RefusesNonMemberAndOtherOrganization(t *testing.T) {
	team := startTeam(t)
	key := team.ben.sendFile(team.ben.openDirect(team.mei), "notes.txt", "Private").Attachment.Key

	team.rosa.download(key).RequireError(t, http.StatusNotFound, "file_not_found")
	team.signInOutsider(t).download(key).RequireError(t, http.StatusNotFound, "file_not_found")
}

func TestDownload_RefusesUnsentUploadOfAnotherUser(t *testing.T) {
	team := startTeam(t)

	team.mei.download(team.ben.upload("draft.txt", []byte("Draft")).Key).RequireError(t, http.StatusNotFound, "file_not_found")
}

func TestDownload_RefusesFileSentWhileMemberWasAway(t *testing.T) {
	team := startTeam(t)
	groupID := team.mei.createGroup(team.ben)
	team.ben.leave(groupID)
	sent := team.mei.sendFile(groupID, "notes.txt", "While Ben was away")

	team.ben.join(groupID)

	team.ben.download(sent.Attachment.Key).RequireError(t, http.StatusNotFound, "file_not_found")
}

func TestDownload_RefusesFileOfDeletedMessage(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendFile(team.ben.openDirect(team.mei), "notes.txt", "Wrong chat")

	team.ben.deleteMessage(sent.ID)

	team.mei.download(sent.Attachment.Key).RequireError(t, http.StatusNotFound, "file_not_found")
	team.ben.download(sent.Attachment.Key).RequireError(t, http.StatusNotFound, "file_not_found")
}
