package database

import (
	"reflect"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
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

// GetNextUpdateTime makes updatedAt a version number: it grows by at least a millisecond, which is
// JavaScript's precision, even when the clocks of two instances disagree.
func GetNextUpdateTime(now, previous time.Time) time.Time {
	if earliest := previous.Add(time.Millisecond); earliest.After(now) {
		return earliest
	}
	return now
}

// BuildNextUpdateTime is GetNextUpdateTime for a statement that updates many rows.
func BuildNextUpdateTime(now time.Time) clause.Expr {
	return gorm.Expr("GREATEST(?, updated_at + interval '1 millisecond')", now)
}
