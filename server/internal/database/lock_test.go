package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"storypole/server/internal/database"
	"storypole/server/internal/testkit"
)

func TestTransactionWithTheUserLockHasAnIdleTimeout(t *testing.T) {
	server := testkit.StartServer(t)
	var idleTimeout string

	err := database.RunWithUserLock(t.Context(), server.App.DB, server.SignUp(t).User.ID, func(tx *gorm.DB) error {
		return tx.Raw("SHOW idle_in_transaction_session_timeout").Find(&idleTimeout).Error
	})

	require.NoError(t, err)
	assert.Equal(t, "1min", idleTimeout)
}
