package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// PostgreSQL's SQLSTATE for a database that does not exist.
const invalidCatalogName = "3D000"

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err == nil {
		return connection.Close(ctx)
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); !ok || serverError.Code != invalidCatalogName {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}

	name := settings.Database
	settings.Database = "postgres"
	if connection, err = pgx.ConnectConfig(ctx, settings); err != nil {
		return fmt.Errorf("connect to the postgres database: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}
