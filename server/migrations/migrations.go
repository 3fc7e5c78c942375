// Package migrations embeds the goose SQL migrations.
package migrations

import "embed"

// Files holds the migrations, named by version.
//
//go:embed *.sql
var Files embed.FS
