// Package api holds the OpenAPI contract and the types and Gin interfaces generated from it.
package api

import (
	_ "embed"

	"github.com/oapi-codegen/nullable"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Contract is the text of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte

// ToNullable converts nil to an explicit null. Build every nullable response field with it:
// an unset Nullable is encoded as the zero value of T instead of null.
func ToNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// ToPointer converts null and unset values to nil.
func ToPointer[T any](field nullable.Nullable[T]) *T {
	value, err := field.Get()
	if err != nil {
		return nil
	}
	return &value
}

// ToOptional converts the zero value of T to nil.
func ToOptional[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// ToValue converts nil to the zero value of T.
func ToValue[T any](value *T) T {
	if value == nil {
		var zero T
		return zero
	}
	return *value
}

// ToArray converts each row. The result is never nil, so it is encoded as [] instead of null.
func ToArray[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

// ToMap indexes rows by getKey.
func ToMap[Row any, Key comparable](rows []Row, getKey func(Row) Key) map[Key]Row {
	rowsByKey := make(map[Key]Row, len(rows))
	for _, row := range rows {
		rowsByKey[getKey(row)] = row
	}
	return rowsByKey
}
