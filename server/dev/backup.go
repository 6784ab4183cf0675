package main

import (
	"fmt"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/database"
	"storypole/server/internal/httpapi"
)

var backupTables = []string{
	"clients", "jobs", "calculations", "time_entries", "conflicts", "applied_mutations", "head_versions", "audio_clips",
}

const listWritableColumnsSQL = `
	SELECT string_agg(quote_ident(attname), ', ') FROM pg_attribute
	WHERE attrelid = to_regclass(?) AND attnum > 0 AND NOT attisdropped AND attgenerated = ''`

const restoreHeadVersionSQL = `
	UPDATE users SET head_version = (SELECT coalesce(max(version), 0) FROM head_versions WHERE user_id = users.id)
	WHERE id = ?`

// backup maps a table's name to the account's rows in it, as a JSON array.
type backup map[string]string

// backupRoutes keeps the latest backup of each account in memory.
type backupRoutes struct {
	db             *gorm.DB
	backupByUserID sync.Map
}

func (r *backupRoutes) backUpAccount(c *gin.Context) {
	r.runForAccount(c, func(tx *gorm.DB, userID string) error {
		saved := backup{}
		for _, table := range backupTables {
			var rows string
			query := fmt.Sprintf("SELECT coalesce(json_agg(%[1]s), '[]') FROM %[1]s WHERE user_id = ?", table)
			if err := tx.Raw(query, userID).Find(&rows).Error; err != nil {
				return fmt.Errorf("back up %s: %w", table, err)
			}
			saved[table] = rows
		}
		r.backupByUserID.Store(userID, saved)
		return nil
	})
}

func (r *backupRoutes) restoreAccount(c *gin.Context) {
	r.runForAccount(c, func(tx *gorm.DB, userID string) error {
		saved, hasBackup := r.backupByUserID.Load(userID)
		if !hasBackup {
			return apperror.New(api.ErrorCodeNotFound, "the account has no backup; call POST /dev/backup first")
		}
		for table, rows := range saved.(backup) {
			if err := restoreTable(tx, userID, table, rows); err != nil {
				return fmt.Errorf("restore %s: %w", table, err)
			}
		}
		return tx.Exec(restoreHeadVersionSQL, userID).Error
	})
}

func (r *backupRoutes) runForAccount(c *gin.Context, work func(tx *gorm.DB, userID string) error) {
	userID := httpapi.GetSession(c).UserID
	err := database.RunWithUserLock(c.Request.Context(), r.db, userID, func(tx *gorm.DB) error { return work(tx, userID) })
	if err != nil {
		httpapi.AbortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func restoreTable(tx *gorm.DB, userID, table, rows string) error {
	var columns string
	if err := tx.Raw(listWritableColumnsSQL, table).Find(&columns).Error; err != nil {
		return err
	}
	if err := tx.Exec(fmt.Sprintf("DELETE FROM %s WHERE user_id = ?", table), userID).Error; err != nil {
		return err
	}
	insert := "INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM json_populate_recordset(NULL::%[1]s, ?)"
	return tx.Exec(fmt.Sprintf(insert, table, columns), rows).Error
}
