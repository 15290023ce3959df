package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// RequestedID stands for each of the IDs in the query of FindForEachID.
var RequestedID = gorm.Expr("requested_id")

// BuildUUIDArray returns ids as one parameter, for `= ANY (?)` or `unnest(?)`. Use it on a hot path,
// where `IN ?` would prepare another statement for each length.
func BuildUUIDArray(ids []uuid.UUID) clause.Expr {
	return buildArray("uuid[]", ids)
}

// BuildTextArray is BuildUUIDArray for texts.
func BuildTextArray(texts []string) clause.Expr {
	return buildArray("text[]", texts)
}

// buildArray hides the length in a subquery. PostgreSQL plans a statement anew on each call when it sees a short array.
func buildArray[Element any](arrayType string, elements []Element) clause.Expr {
	dimensions := []pgtype.ArrayDimension{{Length: int32(len(elements)), LowerBound: 1}}
	return gorm.Expr("(SELECT ?::"+arrayType+")::"+arrayType, pgtype.Array[Element]{Elements: elements, Dims: dimensions, Valid: true})
}

// FindByIDs returns the rows of query that have one of ids.
func FindByIDs[Row any](query *gorm.DB, ids []uuid.UUID) ([]Row, error) {
	return FindForEachID[Row](query.Where("id = ?", RequestedID), ids)
}

// FindForEachID runs query with each of ids as its RequestedID, in one statement, and returns all their rows.
func FindForEachID[Row any](query *gorm.DB, ids []uuid.UUID) ([]Row, error) {
	rows := make([]Row, 0, len(ids))
	err := query.Session(&gorm.Session{NewDB: true}).Raw("?", BuildQueryForEachID(query, ids)).Find(&rows).Error
	return rows, err
}

// BuildQueryForEachID returns the statement of FindForEachID.
func BuildQueryForEachID(query *gorm.DB, ids []uuid.UUID) clause.Expr {
	// OFFSET 0 keeps the look-ups separate. As a join, planned while the table was small, they would scan it.
	return gorm.Expr("SELECT found.* FROM unnest(?) AS ?, LATERAL (? OFFSET 0) AS found", BuildUUIDArray(ids), RequestedID, query)
}
