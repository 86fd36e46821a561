package chat_test

import (
	"bytes"
	"image"
	"image/png"
	"io"
	"mime"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/app"
	"ringwell/internal/files"
	"ringwell/internal/testutil"
)

const (
	partHeader  = "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"part.bin\"\r\nContent-Type: image/png\r\n\r\n"
	partTrailer = "\r\n--boundary--\r\n"
	// m4aHeader is the file type box that starts an AAC recording.
	m4aHeader = "\x00\x00\x00\x1cftypM4A \x00\x00\x00\x00M4A mp42isom"
)

type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}

func encodePNG(t *testing.T) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 40, 30))))
	return encoded.Bytes()
}

func (c *colleague) postMultipart(name string, body io.Reader) testutil.Response {
	request := c.client.NewRequest(c.t, http.MethodPost, "/files?name="+url.QueryEscape(name), body)
	request.Header.Set("Content-Type", "multipart/form-data; boundary=boundary")
	return c.client.Send(c.t, request)
}

func (c *colleague) postFile(name string, content io.Reader) testutil.Response {
	return c.postMultipart(name, io.MultiReader(strings.NewReader(partHeader), content, strings.NewReader(partTrailer)))
}

func (c *colleague) upload(name string, content []byte) apitypes.Attachment {
	return testutil.Decode[apitypes.Attachment](c.t, c.postFile(name, bytes.NewReader(content)), http.StatusCreated)
}

func (c *colleague) download(key uuid.UUID) testutil.Response {
	return c.get("/files/" + key.String())
}

func (c *colleague) sendFile(conversationID uuid.UUID, name, content string) apitypes.Message {
	return c.send(buildAttachmentMessage(conversationID, apitypes.MessageKindFile, c.upload(name, []byte(content))))
}

func buildAttachmentMessage(conversationID uuid.UUID, kind apitypes.MessageKind, attachment apitypes.Attachment) apitypes.SendMessageRequest {
	return apitypes.SendMessageRequest{ConversationID: conversationID, ClientID: uuid.New(), Kind: kind, AttachmentKeys: []uuid.UUID{attachment.Key}}
}

func (m *team) listBlobPaths(t *testing.T) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(m.Config.DataDirectory, "files", "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestDownload_ReturnsUploadedBytesAndName(t *testing.T) {
	team := startTeam(t)
	content := strings.Repeat("\x00\xff\r\n--", 50_000)
	sent := team.ben.sendFile(team.ben.openDirect(team.mei), `見積 "Été" 100%.pdf`, content)

	response := team.mei.download(sent.Attachment.Key)

	require.Equal(t, content, string(response.Body))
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

func TestSendAttachment_RefusesKeyOfAnotherUser(t *testing.T) {
	team := startTeam(t)
	request := buildAttachmentMessage(team.ben.openDirect(team.mei), apitypes.MessageKindFile, team.rosa.upload("draft.txt", []byte("Draft")))

	team.ben.post("/messages", request).RequireError(t, http.StatusNotFound, "attachment_not_found")
}

func TestSendAttachment_RefusesImageKindForOtherContent(t *testing.T) {
	team := startTeam(t)
	request := buildAttachmentMessage(team.ben.openDirect(team.mei), apitypes.MessageKindImage, team.ben.upload("photo.png", []byte("Text")))

	team.ben.post("/messages", request).RequireError(t, http.StatusBadRequest, "attachment_invalid")
}

func TestSendAttachment_RetryReturnsFirstMessage(t *testing.T) {
	team := startTeam(t)
	request := buildAttachmentMessage(team.ben.openDirect(team.mei), apitypes.MessageKindImage, team.ben.upload("photo.png", encodePNG(t)))

	first := team.ben.send(request)

	require.Equal(t, first, team.ben.send(request))
}

func TestSendAudio_KeepsDurationAndWaveform(t *testing.T) {
	team := startTeam(t)
	request := buildAttachmentMessage(team.ben.openDirect(team.mei), apitypes.MessageKindAudio, team.ben.upload("voice.m4a", []byte(m4aHeader)))
	request.DurationSec, request.Waveform = new(300), []int{0, 40, 100}

	received := team.mei.getMessage(team.ben.send(request).ID)

	require.Equal(t, request.DurationSec, received.DurationSec)
	require.Equal(t, request.Waveform, received.Waveform)
}

func TestListAttachments_FiltersByKindNewestFirst(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	older := team.ben.sendFile(conversationID, "older.txt", "Older")
	team.ben.sendText(conversationID, "No attachment")
	team.ben.send(buildAttachmentMessage(conversationID, apitypes.MessageKindImage, team.ben.upload("photo.png", encodePNG(t))))
	newer := team.ben.sendFile(conversationID, "newer.txt", "Newer")

	response := team.mei.get(buildConversationPath(conversationID, "/attachments?kind=file"))

	require.Equal(t, []apitypes.Message{newer, older}, testutil.Decode[apitypes.AttachmentMessagePage](t, response, http.StatusOK).Messages)
}
