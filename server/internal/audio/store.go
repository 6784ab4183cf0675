// Package audio stores voice clips: a file at <directory>/<user id>/<clip id>, and a row that
// makes the file visible.
package audio

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"time"

	"gorm.io/gorm"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/wire"
)

// The formats that a clip can have.
const (
	ContentTypeMP4  = "audio/mp4"
	ContentTypeWebM = "audio/webm"
)

const directoryMode = 0o700

var errClipNotFound = apperror.New(api.ErrorCodeNotFound, "the account has no clip with this id")

// Store reads and writes clips.
type Store struct {
	db        *gorm.DB
	directory string
	now       func() time.Time
}

// Clip is a row of audio_clips.
type Clip struct {
	UserID            string `gorm:"primaryKey"`
	ID                string `gorm:"primaryKey"`
	ContentType       string
	ByteCount         int64
	UnreferencedSince *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Clip) TableName() string { return "audio_clips" }

// NewStore creates directory if it is missing.
func NewStore(db *gorm.DB, directory string, now func() time.Time) (*Store, error) {
	store := &Store{db: db, directory: directory, now: now}
	if err := os.MkdirAll(store.getUploadDirectory(), directoryMode); err != nil {
		return nil, fmt.Errorf("create AUDIO_DIRECTORY: %w", err)
	}
	return store, nil
}

// ListClipIDs returns the ids of the user's clips that have both a row and a file. A restore of only
// the database or only the directory leaves clips that lack one, and devices upload those again.
func (s *Store) ListClipIDs(ctx context.Context, userID string) ([]string, error) {
	var rowIDs []string
	if err := s.db.WithContext(ctx).Model(&Clip{}).Where("user_id = ?", userID).Order("id").Pluck("id", &rowIDs).Error; err != nil {
		return nil, fmt.Errorf("list clips: %w", err)
	}
	files, err := os.ReadDir(s.getUserDirectory(userID))
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("list clip files: %w", err)
	}
	clipIDs := make([]string, 0, len(files))
	for _, file := range files {
		if _, hasRow := slices.BinarySearch(rowIDs, file.Name()); hasRow {
			clipIDs = append(clipIDs, file.Name())
		}
	}
	return clipIDs, nil
}

// OpenClip returns a clip of the user and its content, which the caller closes.
func (s *Store) OpenClip(ctx context.Context, userID, clipID string) (Clip, io.ReadCloser, error) {
	if err := validateClipID(clipID); err != nil {
		return Clip{}, nil, err
	}
	clip := Clip{UserID: userID, ID: clipID}
	err := s.db.WithContext(ctx).Take(&clip).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Clip{}, nil, errClipNotFound
	}
	if err != nil {
		return Clip{}, nil, fmt.Errorf("read clip: %w", err)
	}
	file, err := os.Open(s.getClipPath(clip))
	if errors.Is(err, fs.ErrNotExist) {
		return Clip{}, nil, errClipNotFound
	}
	if err != nil {
		return Clip{}, nil, fmt.Errorf("open clip: %w", err)
	}
	return clip, file, nil
}

// DeleteUserFiles removes every clip file of the user. The caller holds the user's row lock.
func (s *Store) DeleteUserFiles(userID string) error {
	if err := os.RemoveAll(s.getUserDirectory(userID)); err != nil {
		return fmt.Errorf("delete clip files: %w", err)
	}
	return nil
}

func (s *Store) getUserDirectory(userID string) string {
	return filepath.Join(s.directory, userID)
}

func (s *Store) getClipPath(clip Clip) string {
	return filepath.Join(s.getUserDirectory(clip.UserID), clip.ID)
}

// getUploadDirectory is on the clips' file system, so that moving a finished upload is atomic.
func (s *Store) getUploadDirectory() string {
	return filepath.Join(s.directory, "uploads")
}

func validateClipID(clipID string) error {
	if !wire.IsUUID(clipID) {
		return apperror.New(api.ErrorCodeInvalidRequest, "id must be a lower-case UUID")
	}
	return nil
}
