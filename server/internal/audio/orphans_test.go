package audio_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"storypole/server/internal/testkit"
)

func uploadNewClip(client *testkit.Client) (clipID string) {
	clipID = uuid.NewString()
	client.UploadClip(clipID, testkit.NewClip(100)).RequireStatus(http.StatusNoContent)
	return clipID
}

// sweepOverDays runs the sweeps now and again after dayCount days.
func sweepOverDays(t *testing.T, server *testkit.Server, dayCount time.Duration) {
	t.Helper()
	server.RunSweeps(t)
	server.Clock.Advance(dayCount * 24 * time.Hour)
	server.RunSweeps(t)
}

func TestUnreferencedClipIsDeletedAfterThirtyDays(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)
	clipID := uploadNewClip(client)
	client.InsertRows(testkit.NewCalculation().With(testkit.Object{"inputs": testkit.Object{"segments": []any{1, testkit.Object{"audioId": nil}}}}))

	sweepOverDays(t, server, 29)
	client.Get("/audio/" + clipID).RequireStatus(http.StatusOK)

	sweepOverDays(t, server, 1)
	client.Get("/audio/"+clipID).RequireError(http.StatusNotFound, "not_found")
	assert.NoFileExists(t, filepath.Join(server.Settings.AudioDirectory, client.User.ID, clipID))
}

func TestClipsOfRowsDeletedRowsAndConflictsAreKept(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)
	liveID, deletedID, conflictID := uploadNewClip(client), uploadNewClip(client), uploadNewClip(client)
	loser := testkit.NewRunningCalculation(conflictID)
	winner := testkit.NewRunningCalculation(liveID).With(testkit.Object{"id": loser.GetID()})
	client.Push(loser.BuildInsert(), winner.BuildInsert(), testkit.NewRunningCalculation(deletedID).BuildDelete(1))

	sweepOverDays(t, server, 31)

	for _, clipID := range []string{liveID, deletedID, conflictID} {
		client.Get("/audio/" + clipID).RequireStatus(http.StatusOK)
	}
}

func TestClipReferencedAtAnyDepthIsKept(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)
	clipID := uploadNewClip(client)
	newerInputs := testkit.Object{"schemaVersion": 2, "runs": []any{testkit.Object{"note": testkit.Object{"audioId": clipID}}}}
	client.InsertRows(testkit.NewCalculation().With(testkit.Object{"inputs": newerInputs}))

	sweepOverDays(t, server, 31)

	client.Get("/audio/" + clipID).RequireStatus(http.StatusOK)
}

func TestLateReferenceSavesAClip(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignUp(t)
	clipID := uploadNewClip(client)
	sweepOverDays(t, server, 29)

	client.InsertRows(testkit.NewRunningCalculation(clipID))
	sweepOverDays(t, server, 2)

	client.Get("/audio/" + clipID).RequireStatus(http.StatusOK)
}

func TestAbandonedUploadIsDeletedAfterADay(t *testing.T) {
	server := testkit.StartServer(t)
	uploadPath := filepath.Join(server.Settings.AudioDirectory, "uploads", "interrupted")
	require.NoError(t, os.WriteFile(uploadPath, nil, 0o600))

	server.RunSweeps(t)
	assert.FileExists(t, uploadPath)

	sweepOverDays(t, server, 2)
	assert.NoFileExists(t, uploadPath)
}
