package audio

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/database"
)

// The size limits of one clip and of all the clips of an account.
const (
	MaxClipBytes    = 10 << 20
	MaxAccountBytes = 1 << 30
)

// ErrClipTooLarge reports a clip of more than MaxClipBytes.
var ErrClipTooLarge = apperror.New(api.ErrorCodeAudioTooLarge, "the clip is larger than %d bytes", MaxClipBytes)

// SaveClip stores content durably, replacing a clip of the same id.
func (s *Store) SaveClip(ctx context.Context, userID, clipID string, content io.Reader) error {
	if err := validateClipID(clipID); err != nil {
		return err
	}
	upload, err := os.CreateTemp(s.getUploadDirectory(), "")
	if err != nil {
		return fmt.Errorf("create upload file: %w", err)
	}
	defer os.Remove(upload.Name())
	defer upload.Close()

	clip := Clip{UserID: userID, ID: clipID}
	if clip.ByteCount, err = writeUpload(upload, content); err != nil {
		return err
	}
	if clip.ContentType, err = detectContentType(upload); err != nil {
		return err
	}
	return database.RunWithUserLock(ctx, s.db, userID, func(tx *gorm.DB) error {
		if err := checkQuota(tx, clip); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&clip).Error; err != nil {
			return fmt.Errorf("upsert clip: %w", err)
		}
		return s.moveUpload(upload.Name(), clip)
	})
}

func writeUpload(upload *os.File, content io.Reader) (byteCount int64, err error) {
	byteCount, err = io.Copy(upload, io.LimitReader(content, MaxClipBytes+1))
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return 0, fmt.Errorf("write upload file: %w", err)
	}
	if err != nil {
		return 0, apperror.Wrap(err, api.ErrorCodeInvalidRequest, "the file part is incomplete")
	}
	if byteCount > MaxClipBytes {
		return 0, ErrClipTooLarge
	}
	if err := upload.Sync(); err != nil {
		return 0, fmt.Errorf("sync upload file: %w", err)
	}
	return byteCount, nil
}

// detectContentType reads the container's signature. http.DetectContentType is not used because it
// requires an "mp4" brand, which an M4A file need not list.
func detectContentType(upload *os.File) (string, error) {
	header := make([]byte, 8)
	if _, err := upload.ReadAt(header, 0); err != nil && !errors.Is(err, io.EOF) {
		return "", fmt.Errorf("read upload file: %w", err)
	}
	switch {
	case bytes.HasSuffix(header, []byte("ftyp")):
		return ContentTypeMP4, nil
	case bytes.HasPrefix(header, []byte("\x1a\x45\xdf\xa3")):
		return ContentTypeWebM, nil
	default:
		return "", apperror.New(api.ErrorCodeAudioTypeUnsupported, "the clip is neither MP4 nor WebM")
	}
}

func checkQuota(tx *gorm.DB, clip Clip) error {
	var otherClipBytes int64
	err := tx.Model(&Clip{}).Where("user_id = ? AND id <> ?", clip.UserID, clip.ID).
		Pluck("coalesce(sum(byte_count), 0)", &otherClipBytes).Error
	if err != nil {
		return fmt.Errorf("sum clip sizes: %w", err)
	}
	if otherClipBytes+clip.ByteCount > MaxAccountBytes {
		return apperror.New(api.ErrorCodeAudioQuotaExceeded, "the account's clips would exceed %d bytes", MaxAccountBytes)
	}
	return nil
}

func (s *Store) moveUpload(uploadPath string, clip Clip) error {
	userDirectory := s.getUserDirectory(clip.UserID)
	if err := os.MkdirAll(userDirectory, directoryMode); err != nil {
		return fmt.Errorf("create clip directory: %w", err)
	}
	if err := os.Rename(uploadPath, s.getClipPath(clip)); err != nil {
		return fmt.Errorf("move upload file: %w", err)
	}
	return errors.Join(syncDirectory(userDirectory), syncDirectory(s.directory))
}

// syncDirectory makes the directory's entries survive a power failure.
func syncDirectory(path string) error {
	directory, err := os.Open(path) //nolint:gosec // The path is AUDIO_DIRECTORY or a user id in it.
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
