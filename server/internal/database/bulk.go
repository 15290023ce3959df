package database

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"reflect"
	"strings"
	"sync"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/schema"

	"karwan/api"
)

// bulkTable holds what the bulk statements of one GORM model need.
type bulkTable struct {
	insertSQL  string
	updateSQL  string
	selectList string
	// jsonRowType points to a copy of the model's struct whose JSON keys are the column names.
	jsonRowType reflect.Type
}

var bulkTablesByType sync.Map

// BuildInsert returns a statement that inserts rows in order. ON CONFLICT and RETURNING may follow it.
// The rows are one JSON parameter, so any number of them shares one prepared statement.
func BuildInsert[Row any](rows []*Row) clause.Expr {
	return gorm.Expr(getBulkTable[Row]().insertSQL, jsonRows[Row]{rows})
}

// BuildUpdate returns a statement that writes every updatable column of rows, which the caller's locks
// keep from being deleted. It has the form of an upsert, which always finds its rows by the primary
// key: a join with the parameter could be planned as a scan of the table.
func BuildUpdate[Row any](rows []*Row) clause.Expr {
	return gorm.Expr(getBulkTable[Row]().updateSQL, jsonRows[Row]{rows})
}

// BuildSelectList returns the SELECT list of the columns that Row stores.
func BuildSelectList[Row any]() string {
	return getBulkTable[Row]().selectList
}

// getBulkTable panics when Row is not a GORM model.
func getBulkTable[Row any]() bulkTable {
	stored, ok := bulkTablesByType.Load(reflect.TypeFor[Row]())
	if !ok {
		model, err := schema.Parse(new(Row), &sync.Map{}, schema.NamingStrategy{})
		if err != nil {
			panic(err)
		}
		stored, _ = bulkTablesByType.LoadOrStore(model.ModelType, newBulkTable(model))
	}
	return stored.(bulkTable)
}

func newBulkTable(model *schema.Schema) bulkTable {
	var newRowColumns, storedRowColumns, assignments []string
	var jsonFields []reflect.StructField
	for _, field := range model.Fields {
		if field.Creatable && !field.AutoIncrement {
			newRowColumns = append(newRowColumns, field.DBName)
		}
		if field.Creatable {
			storedRowColumns = append(storedRowColumns, field.DBName)
		}
		if field.Updatable {
			assignments = append(assignments, field.DBName+" = excluded."+field.DBName)
		}
		jsonKey := field.DBName
		if field.FieldType.Kind() == reflect.Pointer {
			jsonKey += ",omitempty" // PostgreSQL reads a missing key as NULL.
		}
		jsonFields = append(jsonFields, reflect.StructField{Name: field.Name, Type: field.FieldType, Tag: reflect.StructTag(`json:"` + jsonKey + `"`)})
	}
	buildInsertSQL := func(columns []string) string {
		return fmt.Sprintf("INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM jsonb_populate_recordset(NULL::%[1]s, ?)", model.Table, strings.Join(columns, ", "))
	}
	return bulkTable{
		insertSQL:   buildInsertSQL(newRowColumns),
		updateSQL:   buildInsertSQL(storedRowColumns) + " ON CONFLICT (id) DO UPDATE SET " + strings.Join(assignments, ", "),
		selectList:  model.Table + "." + strings.Join(storedRowColumns, ", "+model.Table+"."),
		jsonRowType: reflect.PointerTo(reflect.StructOf(jsonFields)),
	}
}

// jsonRows is a parameter with a JSON object for each row.
type jsonRows[Row any] struct {
	rows []*Row
}

// Value implements driver.Valuer.
func (j jsonRows[Row]) Value() (driver.Value, error) {
	jsonRowType := getBulkTable[Row]().jsonRowType
	return json.Marshal(api.ToArray(j.rows, func(row *Row) any { return reflect.ValueOf(row).Convert(jsonRowType).Interface() }))
}
