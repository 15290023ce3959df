package database

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
)

const defaultPageSize = 30

// Page is a request for one page of a keyset-paginated list.
type Page struct {
	Cursor string
	Limit  int
}

// NextCursor is the nextCursor field of a list.
type NextCursor = nullable.Nullable[string]

// NewPage builds a Page from the cursor and limit query parameters.
func NewPage(cursor *string, limit *int) Page {
	return Page{Cursor: api.ToValue(cursor), Limit: cmp.Or(api.ToValue(limit), defaultPageSize)}
}

// NewEndCursor returns the nextCursor of a last page.
func NewEndCursor() NextCursor {
	return nullable.NewNullNullable[string]()
}

// EncodeCursor returns a cursor that holds the sort key of a page's last row.
func EncodeCursor(key any) (NextCursor, error) {
	encoded, err := json.Marshal(key)
	return nullable.NewNullableWithValue(base64.RawURLEncoding.EncodeToString(encoded)), err
}

// DecodeCursor returns the sort key in page's cursor, or nil on the first page.
func DecodeCursor[Key any](page Page) (*Key, error) {
	if page.Cursor == "" {
		return nil, nil
	}
	var key Key
	decoded, err := base64.RawURLEncoding.DecodeString(page.Cursor)
	if err != nil || json.Unmarshal(decoded, &key) != nil {
		return nil, apperror.NewForField("cursor", api.ErrorCodeInvalidRequest, "cursor must be a nextCursor of this list")
	}
	return &key, nil
}

// FindPage runs a sorted query that starts after page's cursor, and returns one page of its rows.
func FindPage[Row, Key any](query *gorm.DB, page Page, getKey func(Row) Key) ([]Row, NextCursor, error) {
	return LoadPage(loadWithGORM[Row], query, page, getKey)
}

// LoadPage is FindPage with another RowLoader.
func LoadPage[Row, Key any](loadRows RowLoader[Row], query *gorm.DB, page Page, getKey func(Row) Key) ([]Row, NextCursor, error) {
	rows := make([]Row, 0, page.Limit+1)
	if err := loadRows(query.Limit(page.Limit+1), &rows); err != nil {
		return nil, nil, err
	}
	if len(rows) <= page.Limit {
		return rows, NewEndCursor(), nil
	}
	cursor, err := EncodeCursor(getKey(rows[page.Limit-1]))
	return rows[:page.Limit], cursor, err
}

// TimeKey is the sort key of a list that is ordered by a time and an ID.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// TimeOrder describes a list that is ordered by a time and an ID.
type TimeOrder[Row any] struct {
	TimeColumn  string
	IDColumn    string
	IsAscending bool
	GetKey      func(Row) TimeKey
	// LoadRows replaces GORM's scanner when it is set.
	LoadRows RowLoader[Row]
}

// Apply sorts query and makes it start after key, unless key is nil.
func (o TimeOrder[Row]) Apply(query *gorm.DB, key *TimeKey) *gorm.DB {
	operator, direction := "<", "DESC"
	if o.IsAscending {
		operator, direction = ">", "ASC"
	}
	if key != nil {
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", o.TimeColumn, o.IDColumn, operator), key.Time, key.ID)
	}
	return query.Order(fmt.Sprintf("%s %s, %s %s", o.TimeColumn, direction, o.IDColumn, direction))
}

// FindPage returns one page of query in this order.
func (o TimeOrder[Row]) FindPage(query *gorm.DB, page Page) ([]Row, NextCursor, error) {
	key, err := DecodeCursor[TimeKey](page)
	if err != nil {
		return nil, nil, err
	}
	if o.LoadRows != nil {
		return LoadPage(o.LoadRows, o.Apply(query, key), page, o.GetKey)
	}
	return FindPage(o.Apply(query, key), page, o.GetKey)
}
