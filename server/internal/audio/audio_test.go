package audio_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/api"
	"storypole/server/internal/audio"
	"storypole/server/internal/testkit"
)

func TestClipDownloadsIntactOnAnotherDevice(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	otherDevice := client.LogInAgain()
	contentByType := map[string][]byte{
		"audio/mp4":  testkit.NewClip(audio.MaxClipBytes),
		"audio/webm": []byte("\x1a\x45\xdf\xa3 and the rest of a WebM file"),
	}
	for contentType, content := range contentByType {
		clipID := uuid.NewString()
		client.UploadClip(clipID, content).RequireStatus(http.StatusNoContent)

		download := otherDevice.Get("/audio/" + clipID).RequireStatus(http.StatusOK)

		assert.Equal(t, contentType, download.Header.Get("Content-Type"))
		assert.Equal(t, content, download.Body)
	}
}

func TestListOfANewAccountIsEmpty(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	assert.JSONEq(t, `{"ids":[]}`, string(client.Get("/audio").Body))
}

func TestListOmitsAClipThatLostItsRowOrItsFile(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)
	intactIDs := []string{uploadNewClip(client), uploadNewClip(client), uploadNewClip(client)}
	require.NoError(t, server.App.DB.Delete(&audio.Clip{UserID: client.User.ID, ID: uploadNewClip(client)}).Error)
	require.NoError(t, os.Remove(filepath.Join(server.Settings.AudioDirectory, client.User.ID, uploadNewClip(client))))

	list := testkit.Decode[api.AudioList](client.Get("/audio"))

	assert.ElementsMatch(t, intactIDs, list.Ids)
}

func TestRefusedUploadKeepsTheStoredClipAndLeavesNoFile(t *testing.T) {
	server := testkit.StartServer(t)
	client, clipID, content := server.SignUp(t), uuid.NewString(), testkit.NewClip(100)
	client.UploadClip(clipID, content).RequireStatus(http.StatusNoContent)

	client.UploadClip(clipID, testkit.NewClip(audio.MaxClipBytes+1)).RequireError(http.StatusRequestEntityTooLarge, "audio_too_large")
	client.UploadClip(clipID, []byte("<html></html>")).RequireError(http.StatusUnsupportedMediaType, "audio_type_unsupported")
	client.UploadClip(clipID, nil).RequireError(http.StatusUnsupportedMediaType, "audio_type_unsupported")

	assert.Equal(t, content, client.Get("/audio/"+clipID).Body)
	uploads, err := os.ReadDir(filepath.Join(server.Settings.AudioDirectory, "uploads"))
	require.NoError(t, err)
	assert.Empty(t, uploads)
}

func TestUploadRejectsAMalformedBody(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)
	client.Header.Set("Content-Type", "multipart/form-data; boundary=b")
	bodies := []string{
		"not multipart",
		"--b\r\nContent-Disposition: form-data; name=\"other\"\r\n\r\n0000ftyp\r\n--b--\r\n",
		"--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n0000ftyp without a closing boundary",
	}
	for _, body := range bodies {
		client.Put("/audio/"+uuid.NewString(), strings.NewReader(body)).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestClipIDMustBeAUUID(t *testing.T) {
	client := testkit.StartServer(t).SignUp(t)

	client.UploadClip("..", testkit.NewClip(100)).RequireError(http.StatusBadRequest, "invalid_request")
	client.Get("/audio/clip.m4a").RequireError(http.StatusBadRequest, "invalid_request")
}

func TestUploadPastTheAccountsQuotaIsRefused(t *testing.T) {
	server := testkit.StartServer(t)
	client, lastClipID := server.SignUp(t), uuid.NewString()
	existing := audio.Clip{UserID: client.User.ID, ID: uuid.NewString(), ByteCount: audio.MaxAccountBytes - 100}
	require.NoError(t, server.App.DB.Create(&existing).Error)
	client.UploadClip(lastClipID, testkit.NewClip(100)).RequireStatus(http.StatusNoContent)

	client.UploadClip(uuid.NewString(), testkit.NewClip(100)).RequireError(http.StatusRequestEntityTooLarge, "audio_quota_exceeded")
	client.UploadClip(lastClipID, testkit.NewClip(100)).RequireStatus(http.StatusNoContent)
}
