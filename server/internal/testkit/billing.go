package testkit

import (
	"github.com/stretchr/testify/require"

	"storypole/server/api"
	"storypole/server/internal/app"
	"storypole/server/internal/billing"
	"storypole/server/internal/config"
)

// WithStore gives the server one store.
func WithStore(name api.Store, store billing.Store) Option {
	return func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Stores = map[api.Store]billing.Store{name: store}
	}
}

// GetEntitlement reads the account's entitlement.
func (c *Client) GetEntitlement() api.Entitlement {
	c.tb.Helper()
	return Decode[api.Entitlement](c.Get("/entitlement"))
}

// SubmitPurchase posts a store's token.
func (c *Client) SubmitPurchase(store api.Store, token string) Response {
	c.tb.Helper()
	return c.Post("/billing/purchases", api.PurchaseRequest{Store: store, Token: token})
}

// RequireEntitlement fails the test unless the account has tier, plan and status.
func (c *Client) RequireEntitlement(tier api.Tier, plan api.Plan, status api.EntitlementStatus) {
	c.tb.Helper()
	entitlement := c.GetEntitlement()
	require.Equal(c.tb, []any{tier, plan, status}, []any{entitlement.Tier, entitlement.Plan, entitlement.Status})
}
