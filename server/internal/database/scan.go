package database

import (
	"context"
	"database/sql"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// RowLoader runs query and stores its rows in result.
type RowLoader[Row any] func(query *gorm.DB, result *[]Row) error

func loadWithGORM[Row any](query *gorm.DB, result *[]Row) error {
	return query.Find(result).Error
}

// LoadWithDriver is a RowLoader that scans wide rows faster than GORM does. Each column needs a
// field of Row. It takes a connection from the pool, so query must not belong to a transaction.
func LoadWithDriver[Row any](query *gorm.DB, result *[]Row) error {
	ctx := query.Statement.Context
	connection, err := acquireConnection(ctx, query)
	if err != nil {
		return err
	}
	defer connection.Close()
	built := query.Session(&gorm.Session{NewDB: true}).Raw("?", query).Statement
	return runOnDriverConnection(connection, func(driver *pgx.Conn) error {
		rows, err := driver.Query(ctx, built.SQL.String(), built.Vars...)
		if err == nil {
			*result, err = pgx.AppendRows(*result, rows, pgx.RowToStructByNameLax[Row])
		}
		return err
	})
}

func acquireConnection(ctx context.Context, db *gorm.DB) (*sql.Conn, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	return pool.Conn(ctx)
}

func runOnDriverConnection(connection *sql.Conn, callback func(*pgx.Conn) error) error {
	return connection.Raw(func(driver any) error { return callback(driver.(*stdlib.Conn).Conn()) })
}
