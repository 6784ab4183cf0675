// Package digest hashes values that must be matched but not stored.
package digest

import (
	"crypto/sha256"
	"encoding/hex"
)

// HashText returns the SHA-256 of text in lower-case hex.
func HashText(text string) string {
	sum := sha256.Sum256([]byte(text))
	return hex.EncodeToString(sum[:])
}
