package testenv

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"net/textproto"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/media"
	"hoverspot/internal/openapi"
)

// Upload is the multipart body of POST /media.
type Upload struct {
	Purpose media.Purpose
	Data    []byte
	// DeclaredType is the Content-Type of the file part.
	DeclaredType string
	// ID is omitted when it is empty.
	ID string
}

// NewPhotoUpload returns the upload of a black JPEG image.
func NewPhotoUpload(t testing.TB, purpose media.Purpose, width, height int) Upload {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return Upload{Purpose: purpose, Data: encoded.Bytes(), DeclaredType: "image/jpeg"}
}

// SendUpload sends POST /media.
func (c Client) SendUpload(upload Upload) Response {
	c.t.Helper()
	response, err := c.TrySendUpload(upload)
	require.NoError(c.t, err)
	return response
}

// TrySendUpload is SendUpload that returns a connection error instead of failing the test.
func (c Client) TrySendUpload(upload Upload) (Response, error) {
	c.t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {multipart.FileContentDisposition("file", "upload")},
		"Content-Type":        {upload.DeclaredType},
	})
	require.NoError(c.t, err)
	_, err = part.Write(upload.Data)
	require.NoError(c.t, err)
	require.NoError(c.t, writer.WriteField("purpose", string(upload.Purpose)))
	if upload.ID != "" {
		require.NoError(c.t, writer.WriteField("id", upload.ID))
	}
	require.NoError(c.t, writer.Close())
	return c.WithHeader("Content-Type", writer.FormDataContentType()).TrySend(http.MethodPost, "/media", &body)
}

// UploadPhoto uploads a small photo and returns its id.
func (c Client) UploadPhoto(purpose media.Purpose) uuid.UUID {
	c.t.Helper()
	return Decode[openapi.Media](c.SendUpload(NewPhotoUpload(c.t, purpose, 8, 8)).RequireStatus(http.StatusCreated)).ID
}

// Download sends GET /media/{id}.
func (c Client) Download(id uuid.UUID) Response {
	c.t.Helper()
	return c.Get(fmt.Sprint("/media/", id))
}

// ListMediaFiles returns the paths of the files in the media directory. A photo has two.
func (e *Env) ListMediaFiles() []string {
	e.t.Helper()
	paths, err := filepath.Glob(filepath.Join(e.Config.MediaDirectory, "*", "*"))
	require.NoError(e.t, err)
	return paths
}
