// Package wire implements the API's string formats for timestamps and UUIDs.
package wire

import (
	"time"

	"github.com/google/uuid"
)

// TimestampLayout is the form of JavaScript's toISOString. Such strings sort in time order.
const TimestampLayout = "2006-01-02T15:04:05.000Z"

// FormatTimestamp formats instant in UTC, truncated to milliseconds.
func FormatTimestamp(instant time.Time) string {
	return instant.UTC().Format(TimestampLayout)
}

// FormatNullableTimestamp is FormatTimestamp for an optional value.
func FormatNullableTimestamp(instant *time.Time) *string {
	if instant == nil {
		return nil
	}
	return new(FormatTimestamp(*instant))
}

// IsUUID reports whether text is a UUID in lower case with hyphens, as PostgreSQL returns it.
func IsUUID(text string) bool {
	id, err := uuid.Parse(text)
	return err == nil && id.String() == text
}
