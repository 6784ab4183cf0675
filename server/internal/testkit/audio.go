package testkit

import (
	"bytes"
	"crypto/rand"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"
)

// NewClip returns byteCount bytes that start like an M4A file and are otherwise random.
func NewClip(byteCount int) []byte {
	content := make([]byte, byteCount)
	_, _ = rand.Read(content)
	copy(content, "\x00\x00\x00\x1cftypM4A ")
	return content
}

// UploadClip sends content as the multipart field "file".
func (c *Client) UploadClip(clipID string, content []byte) Response {
	c.tb.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "clip")
	require.NoError(c.tb, err)
	_, err = file.Write(content)
	require.NoError(c.tb, err)
	require.NoError(c.tb, form.Close())

	uploader := *c
	uploader.Header = http.Header{"Content-Type": {form.FormDataContentType()}}
	return uploader.Put("/audio/"+clipID, &body)
}
