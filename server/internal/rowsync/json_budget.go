package rowsync

import (
	"storypole/server/api"
	"storypole/server/internal/apperror"
)

// maxPushJSONBytes is more than any one mutation needs, so halving a refused push always helps.
const maxPushJSONBytes = 32 << 20

// jsonBudget counts the bytes of the json columns that one push reads and writes. The body limit
// does not bound them: a small mutation can name a large stored row, and copy it to a conflict.
type jsonBudget struct{ usedBytes int }

// addBytes returns a too_many_mutations error once the total is past maxPushJSONBytes.
func (b *jsonBudget) addBytes(byteCount int) error {
	b.usedBytes += byteCount
	if b.usedBytes > maxPushJSONBytes {
		return apperror.New(api.ErrorCodeTooManyMutations, "the push reads and writes more than %d bytes of JSON", maxPushJSONBytes)
	}
	return nil
}
