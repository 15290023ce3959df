package database

import (
	"context"
	"encoding"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerCodecs makes a connection return times in UTC and send UUIDs as their 16 bytes.
func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	types.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	return nil
}

// uuidCodec spares pgx from formatting each UUID as text, failing to encode that, and parsing it again.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return c
		}
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

// Encode implements pgtype.EncodePlan. pgx never passes it a nil pointer.
func (uuidCodec) Encode(value any, buffer []byte) ([]byte, error) {
	encoded, err := value.(encoding.BinaryMarshaler).MarshalBinary()
	return append(buffer, encoded...), err
}
