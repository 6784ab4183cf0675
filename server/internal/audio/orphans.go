package audio

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"storypole/server/internal/database"
)

const (
	orphanRetention = 30 * 24 * time.Hour
	// No upload runs this long, so an older upload file was left by a crash.
	maxUploadAge = 24 * time.Hour
	// Any depth, as in the app, so that the inputs of a newer schemaVersion keep their clips.
	clipReferencePath = "strict $.**.audioId"
)

// Counting from the first sweep that finds no reference can only keep a clip longer.
const markUnreferencedClipsSQL = `
	WITH referenced AS (
		SELECT jsonb_path_query(inputs::jsonb, CAST(@path AS jsonpath)) AS id
		FROM calculations WHERE user_id = @user_id
		UNION
		SELECT jsonb_path_query(losing_values::jsonb -> 'inputs', CAST(@path AS jsonpath))
		FROM conflicts WHERE user_id = @user_id
	)
	UPDATE audio_clips SET unreferenced_since =
		CASE WHEN to_jsonb(id) IN (SELECT id FROM referenced) THEN NULL ELSE coalesce(unreferenced_since, @now) END
	WHERE user_id = @user_id`

// DeleteOrphanClips removes the clips that no row, deleted row or conflict has referenced for 30 days.
func (s *Store) DeleteOrphanClips(ctx context.Context) error {
	var userIDs []string
	if err := s.db.WithContext(ctx).Model(&Clip{}).Distinct().Pluck("user_id", &userIDs).Error; err != nil {
		return fmt.Errorf("list users with clips: %w", err)
	}
	var failures []error
	for _, userID := range userIDs {
		// The lock keeps a push from adding a reference between the check and the deletion.
		failures = append(failures, database.RunWithUserLock(ctx, s.db, userID, func(tx *gorm.DB) error {
			return s.deleteUserOrphans(tx, userID)
		}))
	}
	return errors.Join(failures...)
}

// DeleteAbandonedUploads removes the upload files that a crash left behind.
func (s *Store) DeleteAbandonedUploads(context.Context) error {
	entries, err := os.ReadDir(s.getUploadDirectory())
	if err != nil {
		return fmt.Errorf("list upload files: %w", err)
	}
	for _, entry := range entries {
		// Info fails if the upload has finished since the directory was read.
		if info, err := entry.Info(); err != nil || s.now().Sub(info.ModTime()) < maxUploadAge {
			continue
		}
		if err := removeFile(filepath.Join(s.getUploadDirectory(), entry.Name())); err != nil {
			return err
		}
	}
	return nil
}

func (s *Store) deleteUserOrphans(tx *gorm.DB, userID string) error {
	now := s.now()
	parameters := map[string]any{"user_id": userID, "now": now, "path": clipReferencePath}
	if err := tx.Exec(markUnreferencedClipsSQL, parameters).Error; err != nil {
		return fmt.Errorf("mark unreferenced clips: %w", err)
	}
	var orphans []Clip
	err := tx.Clauses(clause.Returning{}).
		Delete(&orphans, "user_id = ? AND unreferenced_since <= ?", userID, now.Add(-orphanRetention)).Error
	if err != nil {
		return fmt.Errorf("delete orphan clips: %w", err)
	}
	for _, orphan := range orphans {
		if err := removeFile(s.getClipPath(orphan)); err != nil {
			return err
		}
	}
	return nil
}

func removeFile(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
