// Package migrations embeds the schema migrations. Each file holds one statement, because MySQL cannot roll back DDL.
package migrations

import "embed"

// Files holds the migrations in golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS
