// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"storypole/server/migrations"
)

const (
	maxConnections     = 20
	maxIdleTime        = 5 * time.Minute
	slowQueryThreshold = time.Second
)

// Open connects to databaseURL and applies pending migrations. The caller closes the returned pool.
func Open(ctx context.Context, databaseURL string, logger *slog.Logger) (*gorm.DB, *sql.DB, error) {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// Plans each execution. Accounts differ in size by orders of magnitude, and the generic plan
	// that a prepared statement adopts for small ones is quadratic for large ones.
	settings.DefaultQueryExecMode = pgx.QueryExecModeCacheDescribe
	pool := stdlib.OpenDB(*settings)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		Logger: gormlogger.NewSlogLogger(logger, gormlogger.Config{
			LogLevel:                  gormlogger.Warn,
			SlowThreshold:             slowQueryThreshold,
			IgnoreRecordNotFoundError: true,
			// Keeps notes and emails out of the logs.
			ParameterizedQueries: true,
		}),
	})
	if err != nil {
		return nil, nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	if err := applyMigrations(ctx, pool); err != nil {
		return nil, nil, errors.Join(fmt.Errorf("migrate database: %w", err), pool.Close())
	}
	return db, pool, nil
}

// applyMigrations holds an advisory lock, so that instances can start at the same time.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	const retrySeconds, maxAttempts = 1, 600
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retrySeconds, maxAttempts))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable, restarting or overloaded.
func IsUnavailable(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		const connectionException, insufficientResources, operatorIntervention = "08", "53", "57"
		return strings.HasPrefix(serverError.Code, connectionException) ||
			strings.HasPrefix(serverError.Code, insufficientResources) ||
			strings.HasPrefix(serverError.Code, operatorIntervention)
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, io.ErrUnexpectedEOF) || pgconn.SafeToRetry(err)
}
