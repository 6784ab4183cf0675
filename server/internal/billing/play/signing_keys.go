package play

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/go-jose/go-jose/v4"

	"storypole/server/internal/billing"
)

// Pub/Sub delivers a refused message again, so a key that is newer than the cache loses nothing.
const signingKeyLifetime = 5 * time.Minute

// signingKeyCache holds the public keys that sign Google's OIDC tokens.
type signingKeyCache struct {
	url    string
	client *http.Client

	mutex     sync.Mutex
	keys      jose.JSONWebKeySet
	fetchedAt time.Time
}

func (c *signingKeyCache) findKey(ctx context.Context, keyID string) (any, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()

	if time.Since(c.fetchedAt) > signingKeyLifetime {
		request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.url, nil)
		if err != nil {
			return nil, fmt.Errorf("build signing key request: %w", err)
		}
		var keys jose.JSONWebKeySet
		if _, err := billing.CallStore(c.client, request, &keys); err != nil {
			return nil, err
		}
		c.keys, c.fetchedAt = keys, time.Now()
	}
	matches := c.keys.Key(keyID)
	if len(matches) == 0 {
		return nil, fmt.Errorf("no signing key has the id %q", keyID)
	}
	return matches[0].Key, nil
}
