package database

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"sync"

	"karwan/api"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/schema"
)

var schemaCache sync.Map

// BuildInsert returns a statement that inserts rows in order. ON CONFLICT and RETURNING may follow it.
// The rows are one JSON parameter, so any number of them shares one prepared statement.
func BuildInsert[Row any](rows []*Row) clause.Expr {
	table := getSchema[Row]()
	fields := slices.DeleteFunc(slices.Clone(table.Fields), func(field *schema.Field) bool { return !field.Creatable || field.AutoIncrement })
	statement := fmt.Sprintf("INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM jsonb_populate_recordset(NULL::%[1]s, ?)",
		table.Table, joinColumns(fields, ", "))
	return gorm.Expr(statement, jsonRows[Row]{rows: rows, fields: fields})
}

// BuildUpdate returns a statement that writes every updatable column of rows, whose locks the caller
// holds. It has the form of an upsert, which always finds its rows by the primary key: a join with the
// parameter could be planned as a scan of the table.
func BuildUpdate[Row any](rows []*Row) clause.Expr {
	fields := slices.DeleteFunc(slices.Clone(getSchema[Row]().Fields), func(field *schema.Field) bool { return !field.Updatable })
	statement := fmt.Sprintf("? ON CONFLICT (id) DO UPDATE SET (%s) = (excluded.%s)", joinColumns(fields, ", "), joinColumns(fields, ", excluded."))
	return gorm.Expr(statement, BuildInsert(rows))
}

// UpdateRows runs BuildUpdate's statement.
func UpdateRows[Row any](tx *gorm.DB, rows []*Row) error {
	if len(rows) == 0 {
		return nil
	}
	return tx.Exec("?", BuildUpdate(rows)).Error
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

// getSchema panics when Row is not a GORM model.
func getSchema[Row any]() *schema.Schema {
	table, err := schema.Parse((*Row)(nil), &schemaCache, schema.NamingStrategy{})
	if err != nil {
		panic(err)
	}
	return table
}

func joinColumns(fields []*schema.Field, separator string) string {
	return strings.Join(api.ToArray(fields, func(field *schema.Field) string { return field.DBName }), separator)
}

// jsonRows is a parameter with an object for each row, keyed by column name.
type jsonRows[Row any] struct {
	rows   []*Row
	fields []*schema.Field
}

// Value implements driver.Valuer.
func (j jsonRows[Row]) Value() (driver.Value, error) {
	objects := make([]map[string]any, len(j.rows))
	for index, row := range j.rows {
		objects[index] = make(map[string]any, len(j.fields))
		for _, field := range j.fields {
			// PostgreSQL reads a missing key as NULL.
			if value := reflect.ValueOf(row).Elem().FieldByIndex(field.StructField.Index); value.Kind() != reflect.Pointer || !value.IsNil() {
				objects[index][field.DBName] = value.Addr().Interface()
			}
		}
	}
	return json.Marshal(objects)
}
