// Package migrations embeds the versioned SQL files that goose applies.
package migrations

import "embed"

// Files holds every migration. A released file never changes: add a new one.
//
//go:embed *.sql
var Files embed.FS
