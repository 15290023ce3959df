package database

import (
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/internal/apperror"
)

const uniqueViolationCode = "23505"

// UpdateLock locks the selected rows. FOR UPDATE would deadlock with concurrent inserts of rows that reference them.
var UpdateLock = clause.Locking{Strength: "NO KEY UPDATE"}

// UpdateLockOrSkip is UpdateLock, but leaves out the rows that it would have to wait for.
var UpdateLockOrSkip = clause.Locking{Strength: UpdateLock.Strength, Options: clause.LockingOptionsSkipLocked}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// FindOne returns the first row of query, or nil when it has none.
func FindOne[Row any](query *gorm.DB) (*Row, error) {
	var row Row
	result := query.Limit(1).Find(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &row, nil
}

// FilterByID restricts query to the organization's row with id, which is a UUID or RequestedID.
func FilterByID(query *gorm.DB, organizationID uuid.UUID, id any) *gorm.DB {
	// No index serves this operator. With =, a plan that was cached while the table was small can read all of the organization's rows.
	return query.Where("id = ? AND organization_id IS NOT DISTINCT FROM ?", id, organizationID)
}

// GetByID returns the organization's row with id, or a not_found error that names resource.
func GetByID[Row any](db *gorm.DB, resource string, organizationID, id uuid.UUID) (*Row, error) {
	row, err := FindOne[Row](FilterByID(db, organizationID, id))
	if err == nil && row == nil {
		return nil, apperror.NewNotFound(resource, id)
	}
	return row, err
}

// LockKeys takes an advisory lock on each key, in sorted order, until the transaction ends.
func LockKeys(tx *gorm.DB, keys ...string) error {
	return tx.Exec("?", BuildKeyLocks(keys...)).Error
}

// BuildKeyLocks returns the statement of LockKeys.
func BuildKeyLocks(keys ...string) clause.Expr {
	sorted := slices.Sorted(slices.Values(keys))
	return gorm.Expr("SELECT pg_advisory_xact_lock(hashtextextended(key, 0)) FROM unnest(?) AS key", BuildTextArray(sorted))
}

// BuildKeyLockAttempts is BuildKeyLocks, but never waits. Its result is an array that says for each key whether it was locked.
func BuildKeyLockAttempts(keys ...string) clause.Expr {
	return gorm.Expr("SELECT ARRAY (SELECT pg_try_advisory_xact_lock(hashtextextended(key, 0)) FROM unnest(?) AS key)", BuildTextArray(keys))
}

// IsUniqueViolation reports whether err is a violation of a unique index.
func IsUniqueViolation(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == uniqueViolationCode
}

// BuildSubstringPattern returns a LIKE pattern that matches text literally, anywhere in a value.
func BuildSubstringPattern(text string) string {
	return "%" + likeEscaper.Replace(text) + "%"
}
