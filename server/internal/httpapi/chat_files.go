package httpapi

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"ringwell/internal/apitypes"
	"ringwell/internal/files"
)

const (
	filePartName = "file"
	// maxUploadBodyBytes leaves room for the multipart framing around the largest file.
	maxUploadBodyBytes  = files.MaxSizeBytes + 64<<10
	downloadBufferBytes = 1 << 20
)

func (h *ChatHandlers) UploadFile(ctx context.Context, request apitypes.UploadFileRequestObject) (apitypes.UploadFileResponseObject, error) {
	if getEchoContext(ctx).Request().ContentLength > maxUploadBodyBytes {
		return nil, files.ErrTooLarge
	}
	part, err := getFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	actor := getActor(ctx)
	upload := files.Upload{OrganizationID: actor.OrganizationID, UploaderID: &actor.UserID, Name: part.FileName(), Content: part}
	if request.Params.Name != nil {
		upload.Name = *request.Params.Name
	}
	file, err := h.Files.Store(ctx, upload)
	return apitypes.UploadFile201JSONResponse(file.ToAttachment()), err
}

// getFilePart reads no further than the first part, so a body cannot stream unlimited data in other parts.
func getFilePart(body *multipart.Reader) (*multipart.Part, error) {
	part, err := body.NextPart()
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, files.ErrUploadIncomplete
	}
	if err != nil || part.FormName() != filePartName {
		return nil, files.ErrMissing
	}
	return part, nil
}

func (h *ChatHandlers) DownloadFile(ctx context.Context, request apitypes.DownloadFileRequestObject) (apitypes.DownloadFileResponseObject, error) {
	file, blob, err := h.Chat.OpenAttachment(ctx, getActor(ctx), request.Key)
	return fileResponse{request: getEchoContext(ctx).Request(), file: file, blob: blob}, err
}

// fileResponse serves a blob with range support, as content that a browser never executes.
type fileResponse struct {
	request *http.Request
	file    files.File
	blob    *files.Blob
}

func (r fileResponse) VisitDownloadFileResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set(echo.HeaderContentType, r.file.GetServedType())
	header.Set(echo.HeaderContentDisposition, mime.FormatMediaType("attachment", map[string]string{"filename": r.file.Name}))
	header.Set(echo.HeaderContentSecurityPolicy, "default-src 'none'; sandbox")
	header.Set("ETag", fmt.Sprintf("%q", r.file.ID))
	content := newDownloadReader(r.blob)
	http.ServeContent(writer, r.request, "", time.Time{}, content)
	return errors.Join(content.err, r.blob.Close())
}

// downloadReader reads a blob in large blocks: age allocates 64 KiB per read, which at the 32 KiB reads
// of http.ServeContent is twice the file's size in garbage.
type downloadReader struct {
	blob     *files.Blob
	buffered *bufio.Reader
	// err is kept because http.ServeContent discards it. After a modified chunk it is logged,
	// and the client sees a body that ends before its Content-Length.
	err error
}

func newDownloadReader(blob *files.Blob) *downloadReader {
	return &downloadReader{blob: blob, buffered: bufio.NewReaderSize(blob, int(min(blob.Size(), downloadBufferBytes)))}
}

func (r *downloadReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.buffered.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		r.err = err
	}
	return byteCount, err
}

func (r *downloadReader) Seek(offset int64, whence int) (int64, error) {
	if whence == io.SeekCurrent {
		offset -= int64(r.buffered.Buffered())
	}
	r.buffered.Reset(r.blob)
	return r.blob.Seek(offset, whence)
}
