package rowsync

import (
	"errors"
	"fmt"
	"math"
	"time"
	"unicode/utf8"

	"storypole/server/internal/wire"
)

const maxObjectDepth = 64

var errTooLarge = errors.New("is too large")

// valueType is the SQL type of a field and the check of its decoded JSON value. An error reads as
// the rest of a sentence that starts with the field's name.
type valueType struct {
	sqlType  string
	validate func(value any) error
	// timeLayout is the wire format of a date or a timestamp.
	timeLayout string
}

var (
	uuidType      = newScalarType("uuid", "a lower-case UUID", wire.IsUUID)
	booleanType   = newScalarType("boolean", "a boolean", func(bool) bool { return true })
	timestampType = newTimeType("timestamptz", wire.TimestampLayout)
	dateType      = newTimeType("date", time.DateOnly)
	minutesType   = newScalarType("integer", fmt.Sprintf("an integer from 0 to %d", maxMinutes),
		func(minutes float64) bool {
			return minutes == math.Trunc(minutes) && minutes >= 0 && minutes <= maxMinutes
		})
)

func newScalarType[T any](sqlType, description string, isValid func(T) bool) valueType {
	invalidError := errors.New("must be " + description)
	return valueType{sqlType: sqlType, validate: func(value any) error {
		if scalar, ok := value.(T); !ok || !isValid(scalar) {
			return invalidError
		}
		return nil
	}}
}

func newTextType(minLength, maxLength int) valueType {
	description := fmt.Sprintf("a string of %d to %d characters", minLength, maxLength)
	return newScalarType("text", description, func(text string) bool {
		length := utf8.RuneCountInString(text)
		return length >= minLength && length <= maxLength
	})
}

type enum interface {
	~string
	Valid() bool
}

func newEnumType[T enum]() valueType {
	return newScalarType("text", "one of the values of its enum", func(text string) bool { return T(text).Valid() })
}

// newTimeType accepts only text that PostgreSQL returns unchanged. It has no year 0.
func newTimeType(sqlType, layout string) valueType {
	timeType := newScalarType(sqlType, "a valid "+sqlType+" in the form "+layout, func(text string) bool {
		instant, err := time.Parse(layout, text)
		return err == nil && instant.Year() > 0 && instant.Format(layout) == text
	})
	timeType.timeLayout = layout
	return timeType
}

func newObjectType(maxBytes, maxDepth int) valueType {
	return valueType{sqlType: "json", validate: func(value any) error {
		if _, isObject := value.(map[string]any); !isObject || measureDepth(value) > maxDepth {
			return fmt.Errorf("must be an object nested at most %d deep", maxDepth)
		}
		encoded, err := encodeJSON(value)
		if err != nil {
			return err
		}
		if len(encoded) > maxBytes {
			return fmt.Errorf("%w: %d bytes of JSON, and the limit is %d", errTooLarge, len(encoded), maxBytes)
		}
		return nil
	}}
}

func allowNull(required valueType) valueType {
	nullable := required
	nullable.validate = func(value any) error {
		if value == nil {
			return nil
		}
		return required.validate(value)
	}
	return nullable
}
