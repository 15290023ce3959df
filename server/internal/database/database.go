// Package database opens and migrates PostgreSQL, and holds the query helpers that domain packages share.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"karwan/internal/clock"
)

func init() {
	// Scan formats each statement with its values for the logger, even one that discards it.
	logger.RecorderParamsFilter = func(context.Context, string, ...any) (string, []any) { return "", nil }
}

// Open connects to databaseURL with a pool of poolSize connections.
func Open(databaseURL string, poolSize int, clock clock.Clock) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error can repeat the password.
		return nil, errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	// JIT compilation costs more than any query here takes.
	config.RuntimeParams["jit"] = "off"
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(registerUTCCodec))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		NowFunc:                clock.Now,
		// GORM's logger prints bound values, which include message text.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	return db, nil
}

// registerUTCCodec makes a connection return times in UTC.
func registerUTCCodec(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	return nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}
