package rowsync

import (
	"encoding/json"
	"strings"
)

// encodeJSON leaves <, > and & unescaped, so that a size matches the one that JavaScript measures.
func encodeJSON(value any) (string, error) {
	var text strings.Builder
	encoder := json.NewEncoder(&text)
	encoder.SetEscapeHTML(false)
	err := encoder.Encode(value)
	return strings.TrimSuffix(text.String(), "\n"), err
}

// decodeObject returns nil for JSON that is not an object. A number beyond float64 is an error,
// but the other members are still decoded.
func decodeObject(encoded []byte) (map[string]any, error) {
	// Decoding into an interface avoids the reflection that a typed map needs.
	var decoded any
	err := json.Unmarshal(encoded, &decoded)
	members, _ := decoded.(map[string]any)
	return members, err
}

// replaceNUL returns a copy of a decoded JSON value with U+FFFD for each NUL, which PostgreSQL
// cannot store. encoding/json has already replaced lone surrogates and invalid UTF-8.
func replaceNUL(value any) any {
	switch value := value.(type) {
	case string:
		return replaceNULInText(value)
	case []any:
		elements := make([]any, len(value))
		for index, element := range value {
			elements[index] = replaceNUL(element)
		}
		return elements
	case map[string]any:
		members := make(map[string]any, len(value))
		for name, member := range value {
			members[replaceNULInText(name)] = replaceNUL(member)
		}
		return members
	default:
		return value
	}
}

func replaceNULInText(text string) string {
	return strings.ReplaceAll(text, "\x00", "\uFFFD")
}

// measureDepth returns the nesting depth of a decoded JSON value: 0 for a scalar.
func measureDepth(value any) int {
	childDepth := 0
	switch value := value.(type) {
	case []any:
		for _, element := range value {
			childDepth = max(childDepth, measureDepth(element))
		}
	case map[string]any:
		for _, member := range value {
			childDepth = max(childDepth, measureDepth(member))
		}
	default:
		return 0
	}
	return childDepth + 1
}
