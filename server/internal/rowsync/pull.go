package rowsync

import (
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"storypole/server/api"
	"storypole/server/internal/apperror"
)

const (
	defaultPageRows = 2000
	maxPageRows     = 5000
	maxPageBytes    = 4 << 20
)

// The page takes each row that starts within the byte budget, so its first row always fits.
const findPageEndSQL = `
	SELECT max(version) FROM (
		SELECT version, sum(payload_byte_count) OVER (ORDER BY version) - payload_byte_count AS byte_offset
		FROM (
			SELECT version, payload_byte_count FROM sync_rows
			WHERE user_id = ? AND version > ? ORDER BY version LIMIT ?
		) AS candidates
	) AS measured
	WHERE byte_offset < ?`

const readPageSQL = `
	SELECT concat('{"table":"', table_name, '","row":', payload, '}') FROM sync_rows
	WHERE user_id = ? AND version > ? AND version <= ? ORDER BY version`

// Pull returns the next page of the user's rows from one snapshot of all the tables.
func (s *Service) Pull(ctx context.Context, userID string, params api.PullRowsParams) (api.PullResponse, error) {
	since := getOrDefault(params.Since, 0)
	if since < 0 {
		return api.PullResponse{}, apperror.New(api.ErrorCodeInvalidRequest, "since must not be negative")
	}
	limit := getOrDefault(params.Limit, defaultPageRows)
	if limit < 1 || limit > maxPageRows {
		return api.PullResponse{}, apperror.New(api.ErrorCodeInvalidRequest, "limit must be from 1 to %d", maxPageRows)
	}

	page := api.PullResponse{Rows: []api.PulledRow{}, Cursor: since}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		page.HeadVersion, err = readHeadVersion(tx, userID, getOrDefault(params.LastHeadVersion, 0))
		if err != nil || since >= page.HeadVersion {
			return err
		}
		// The head version always belongs to a row, so the page is not empty.
		if err := tx.Raw(findPageEndSQL, userID, since, limit, maxPageBytes).Find(&page.Cursor).Error; err != nil {
			return fmt.Errorf("find end of page: %w", err)
		}
		page.HasMore = page.Cursor < page.HeadVersion
		if page.Rows, err = readPage(tx, userID, since, page.Cursor); err != nil {
			return fmt.Errorf("read page: %w", err)
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return page, err
}

func readPage(tx *gorm.DB, userID string, since, lastVersion int64) ([]api.PulledRow, error) {
	result, err := tx.Raw(readPageSQL, userID, since, lastVersion).Rows()
	if err != nil {
		return nil, err
	}
	defer result.Close()

	var rows []api.PulledRow
	for result.Next() {
		var encoded []byte
		if err := result.Scan(&encoded); err != nil {
			return nil, err
		}
		rows = append(rows, encoded)
	}
	return rows, result.Err()
}

func getOrDefault[T any](value *T, defaultValue T) T {
	if value == nil {
		return defaultValue
	}
	return *value
}
