package database

import (
	"reflect"

	"gorm.io/gorm"
)

// UpdateChangedFields writes the columns in which row differs from original.
func UpdateChangedFields[Row comparable](tx *gorm.DB, original, row *Row) error {
	before, after := reflect.ValueOf(original).Elem(), reflect.ValueOf(row).Elem()
	valuesByField := map[string]any{}
	for index := range after.NumField() {
		if !after.Field(index).Equal(before.Field(index)) {
			valuesByField[after.Type().Field(index).Name] = after.Field(index).Interface()
		}
	}
	return tx.Model(row).Updates(valuesByField).Error
}
