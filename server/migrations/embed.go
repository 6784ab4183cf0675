// Package migrations embeds the goose migrations, so that the binary needs no files beside it.
package migrations

import "embed"

// Files holds every SQL migration.
//
//go:embed *.sql
var Files embed.FS
