package chat_test

import (
	"bytes"
	"image"
	"image/png"
	"io"
	"net/http"
	"net/url"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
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
