package rowsync

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// convertToSQL returns a valid wire value as a type that pgx sends in binary, which spares
// PostgreSQL from parsing it.
func (t valueType) convertToSQL(value any) (any, error) {
	text, isText := value.(string)
	switch {
	case isText && t.timeLayout != "":
		return time.Parse(t.timeLayout, text)
	case isText && t.sqlType == "uuid":
		id, err := uuid.Parse(text)
		return pgtype.UUID{Bytes: id, Valid: true}, err
	case t.sqlType == "json":
		return encodeJSON(value)
	default:
		return value, nil
	}
}

// convertFromSQL returns a column's value as it would be decoded from the wire format.
func (t valueType) convertFromSQL(value any) (any, error) {
	switch value := value.(type) {
	case time.Time:
		return value.UTC().Format(t.timeLayout), nil
	case int64:
		return float64(value), nil
	case []byte:
		return decodeObject(value)
	default:
		return value, nil
	}
}

// newSQLArray makes one parameter of elements. GORM would expand a slice to one parameter each.
func newSQLArray[T any](elements []T) pgtype.Array[T] {
	length := int32(len(elements)) //nolint:gosec // A push has at most 500 mutations.
	return pgtype.Array[T]{Elements: elements, Dims: []pgtype.ArrayDimension{{Length: length, LowerBound: 1}}, Valid: true}
}
