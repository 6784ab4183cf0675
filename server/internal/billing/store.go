package billing

import (
	"context"
	"time"

	"storypole/server/api"
)

// Store is one app store. A purchase token or a notification only names a subscription; its state
// is always fetched from the store. So a duplicate, late or pre-refund message cannot set an old state.
type Store interface {
	// ResolveToken verifies a token from the app, and returns the purchase that it names.
	ResolveToken(token string) (Purchase, error)
	// ResolveNotification verifies a notification, and returns the purchase that it names, or the
	// zero value if it names none.
	ResolveNotification(ctx context.Context, notification Notification) (Purchase, error)
	// FetchSubscription returns the current state of purchase.
	FetchSubscription(ctx context.Context, purchase Purchase) (Subscription, error)
	// AcknowledgePurchase confirms a subscription that has NeedsAcknowledgement.
	AcknowledgePurchase(ctx context.Context, subscription Subscription) error
}

// Purchase identifies a subscription at a store.
type Purchase struct {
	// ID is the App Store's originalTransactionId or Play's purchase token.
	ID        string
	IsSandbox bool
	// PurchasedAt is the time of the transaction that the app holds, if it is known.
	PurchasedAt time.Time
}

// Notification is a store's message as it was received.
type Notification struct {
	Payload     []byte
	BearerToken string
}

// Subscription is the state of a purchase, and a row of subscriptions.
type Subscription struct {
	Store              api.Store `gorm:"primaryKey"`
	PurchaseID         string    `gorm:"primaryKey"`
	UserID             string
	ReplacesPurchaseID string
	// AccountHash is the SHA-256 of the user id that the purchase names, if it names one.
	AccountHash          string `gorm:"-"`
	ProductID            string
	Plan                 api.Plan
	Status               api.EntitlementStatus
	IsFreePeriod         bool
	IsSandbox            bool
	NeedsAcknowledgement bool
	PeriodEndsAt         time.Time
	// AccessEndsAt includes any grace period. It is nil if the subscription grants nothing.
	AccessEndsAt *time.Time
	FetchedAt    time.Time
}

func (s Subscription) hasAccess(now time.Time) bool {
	return s.AccessEndsAt != nil && s.AccessEndsAt.After(now)
}
