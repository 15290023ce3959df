package database

import (
	"encoding/json"
	"fmt"
	"reflect"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/schema"
)

// encodedRows holds rows as one JSON parameter, so that any number of them shares one prepared statement.
type encodedRows struct {
	table   string
	columns []string
	json    string
}

// BuildInsert returns a statement that inserts rows in order. ON CONFLICT and RETURNING may follow it.
func BuildInsert[Row any](db *gorm.DB, rows []*Row) (clause.Expr, error) {
	encoded, err := encodeRows(db, rows, func(field *schema.Field) bool { return field.Creatable && !field.AutoIncrement })
	statement := fmt.Sprintf("INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM jsonb_populate_recordset(NULL::%[1]s, ?)",
		encoded.table, strings.Join(encoded.columns, ", "))
	return gorm.Expr(statement, encoded.json), err
}

// BuildUpdate returns a statement that writes every updatable column of rows, by their id. AND may follow it.
func BuildUpdate[Row any](db *gorm.DB, rows []*Row) (clause.Expr, error) {
	encoded, err := encodeRows(db, rows, func(field *schema.Field) bool { return field.Updatable })
	statement := fmt.Sprintf(
		"UPDATE %[1]s SET (%[2]s) = (changed.%[3]s) FROM jsonb_populate_recordset(NULL::%[1]s, ?) AS changed WHERE %[1]s.id = changed.id",
		encoded.table, strings.Join(encoded.columns, ", "), strings.Join(encoded.columns, ", changed."))
	return gorm.Expr(statement, encoded.json), err
}

// ExecTogether runs writes in one round trip. None of them sees what another writes.
func ExecTogether(db *gorm.DB, writes []clause.Expr) error {
	if len(writes) == 0 {
		return nil
	}
	definitions, arguments := make([]string, len(writes)), make([]any, len(writes))
	for index, write := range writes {
		definitions[index], arguments[index] = fmt.Sprintf("write_%d AS (?)", index), write
	}
	return db.Exec("WITH "+strings.Join(definitions, ", ")+" SELECT", arguments...).Error
}

func encodeRows[Row any](db *gorm.DB, rows []*Row, isWritten func(*schema.Field) bool) (encodedRows, error) {
	parsed := gorm.Statement{DB: db}
	if err := parsed.Parse(new(Row)); err != nil {
		return encodedRows{}, err
	}
	encoded := encodedRows{table: parsed.Table}
	objects := make([]map[string]any, len(rows))
	for index := range objects {
		objects[index] = make(map[string]any, len(parsed.Schema.Fields))
	}
	for _, field := range parsed.Schema.Fields {
		if isWritten(field) {
			encoded.columns = append(encoded.columns, field.DBName)
		} else if !field.PrimaryKey {
			continue
		}
		for index, row := range rows {
			// PostgreSQL reads a missing key as NULL.
			if value := field.ReflectValueOf(db.Statement.Context, reflect.ValueOf(row)); value.Kind() != reflect.Pointer || !value.IsNil() {
				objects[index][field.DBName] = value.Addr().Interface()
			}
		}
	}
	content, err := json.Marshal(objects)
	encoded.json = string(content)
	return encoded, err
}
