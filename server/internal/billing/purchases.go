package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"storypole/server/api"
	"storypole/server/internal/apperror"
)

// maxFetchAge bounds the access that a refund keeps if its notification is lost, as in a restore.
const maxFetchAge = 7 * 24 * time.Hour

var errNoOwner = errors.New("the purchase belongs to no account")

// SubmitPurchase verifies token with its store and grants the subscription to the user.
func (s *Service) SubmitPurchase(ctx context.Context, userID string, storeName api.Store, token string) (api.Entitlement, error) {
	if !storeName.Valid() || token == "" {
		return api.Entitlement{}, apperror.New(api.ErrorCodeInvalidRequest, "store must be app_store or play, and token must not be empty")
	}
	store, err := s.getStore(storeName)
	if err != nil {
		return api.Entitlement{}, err
	}
	purchase, err := store.ResolveToken(token)
	if err != nil {
		return api.Entitlement{}, err
	}
	subscription, err := s.refreshSubscription(ctx, storeName, purchase, userID)
	if err != nil {
		return api.Entitlement{}, err
	}
	if subscription.UserID != userID {
		return api.Entitlement{}, apperror.New(api.ErrorCodePurchaseOwnedByAnotherAccount, "the purchase belongs to another account")
	}
	if !subscription.hasAccess(s.Now()) {
		return api.Entitlement{}, apperror.New(api.ErrorCodePurchaseExpired, "the subscription has lapsed, was replaced or was refunded")
	}
	return s.GetEntitlement(ctx, userID)
}

// ReceiveNotification refreshes the subscription that a store's notification names.
func (s *Service) ReceiveNotification(ctx context.Context, storeName api.Store, notification Notification) error {
	store, err := s.getStore(storeName)
	if err != nil {
		return err
	}
	purchase, err := store.ResolveNotification(ctx, notification)
	if err != nil || purchase.ID == "" {
		return err
	}
	_, err = s.refreshSubscription(ctx, storeName, purchase, "")
	// An error makes the store deliver the notification again, which cannot change these outcomes.
	if errors.Is(err, errNoOwner) || apperror.HasCode(err, api.ErrorCodePurchasePending) || isPurchaseGone(err) {
		return nil
	}
	return err
}

// RefreshStaleSubscriptions fetches the subscriptions that a lost notification or a failed
// acknowledgement may have left out of date.
func (s *Service) RefreshStaleSubscriptions(ctx context.Context) error {
	now := s.Now()
	var subscriptions []Subscription
	err := s.DB.WithContext(ctx).Order("fetched_at").
		Where("status <> ?", api.EntitlementStatusExpired).
		Where("needs_acknowledgement OR access_ends_at IS NULL OR access_ends_at <= ? OR fetched_at <= ?", now, now.Add(-maxFetchAge)).
		Find(&subscriptions).Error
	if err != nil {
		return fmt.Errorf("list stale subscriptions: %w", err)
	}
	var failures []error
	for _, stale := range subscriptions {
		_, err := s.refreshSubscription(ctx, stale.Store, Purchase{ID: stale.PurchaseID, IsSandbox: stale.IsSandbox}, "")
		// A wrong package name also gives this error, and must not end a paid period.
		if isPurchaseGone(err) && !stale.hasAccess(now) {
			err = expireSubscription(s.DB.WithContext(ctx), stale.Store, stale.PurchaseID)
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

// refreshSubscription fetches purchase, stores it under its owner and acknowledges it. claimantID
// becomes the owner of a purchase that has none, and may be empty.
func (s *Service) refreshSubscription(ctx context.Context, storeName api.Store, purchase Purchase, claimantID string) (Subscription, error) {
	store, err := s.getStore(storeName)
	if err != nil {
		return Subscription{}, err
	}
	// Taken before the request, so that a slow response cannot replace a newer one.
	fetchedAt := s.Now()
	subscription, err := store.FetchSubscription(ctx, purchase)
	if err != nil {
		return Subscription{}, err
	}
	subscription.Store, subscription.PurchaseID, subscription.FetchedAt = storeName, purchase.ID, fetchedAt
	if err := s.saveSubscription(ctx, &subscription, claimantID); err != nil {
		return Subscription{}, err
	}
	if subscription.NeedsAcknowledgement && subscription.hasAccess(fetchedAt) {
		if err := store.AcknowledgePurchase(ctx, subscription); err != nil {
			return Subscription{}, err
		}
		if err := s.DB.WithContext(ctx).Model(&subscription).Update("needs_acknowledgement", false).Error; err != nil {
			return Subscription{}, fmt.Errorf("record acknowledgement: %w", err)
		}
	}
	return subscription, nil
}

func (s *Service) getStore(name api.Store) (Store, error) {
	store, isConfigured := s.Stores[name]
	if !isConfigured {
		return nil, apperror.New(api.ErrorCodeStoreNotConfigured, "the server has no credentials for the store %s", name)
	}
	return store, nil
}

// isPurchaseGone reports whether the store does not know the purchase, or no longer does.
func isPurchaseGone(err error) bool {
	return apperror.HasCode(err, api.ErrorCodePurchaseInvalid) || apperror.HasCode(err, api.ErrorCodePurchaseExpired)
}
