package billing

import (
	"cmp"
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"storypole/server/api"
)

// The account that the purchase names comes first: a resubscription keeps the App Store's
// originalTransactionId even when another account pays for it.
const findOwnerSQL = `
	SELECT coalesce(
		(SELECT id::text FROM users WHERE account_hash = @account_hash),
		(SELECT user_id::text FROM subscriptions WHERE store = @store AND purchase_id = @purchase_id),
		(SELECT user_id::text FROM subscriptions WHERE store = @store AND purchase_id = @replaces_purchase_id),
		''
	)`

// saveSubscription sets the subscription's UserID and stores it, unless a later fetch is stored.
func (s *Service) saveSubscription(ctx context.Context, subscription *Subscription, claimantID string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The row may not exist yet, so an advisory lock orders two accounts that claim it at once.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", subscription.PurchaseID).Error; err != nil {
			return fmt.Errorf("lock purchase: %w", err)
		}
		var ownerID string
		err := tx.Raw(findOwnerSQL, map[string]any{
			"account_hash":         subscription.AccountHash,
			"store":                subscription.Store,
			"purchase_id":          subscription.PurchaseID,
			"replaces_purchase_id": subscription.ReplacesPurchaseID,
		}).Find(&ownerID).Error
		if err != nil {
			return fmt.Errorf("find owner of purchase: %w", err)
		}
		if subscription.UserID = cmp.Or(ownerID, claimantID); subscription.UserID == "" {
			return errNoOwner
		}
		if err := applyReplacement(tx, subscription); err != nil {
			return err
		}

		isNewer := clause.Expr{SQL: "subscriptions.fetched_at <= excluded.fetched_at"}
		onConflict := clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isNewer}}}
		if err := tx.Clauses(onConflict).Create(subscription).Error; err != nil {
			return fmt.Errorf("upsert subscription: %w", err)
		}
		return nil
	})
}

// applyReplacement ends the access of a purchase that a plan change replaced, in whichever order
// the two arrive. Play can go on reporting the replaced one as valid.
func applyReplacement(tx *gorm.DB, subscription *Subscription) error {
	var replacementCount int64
	err := tx.Model(&Subscription{}).
		Where("store = ? AND replaces_purchase_id = ?", subscription.Store, subscription.PurchaseID).
		Count(&replacementCount).Error
	if err != nil {
		return fmt.Errorf("count replacements of purchase: %w", err)
	}
	if replacementCount > 0 {
		subscription.Status, subscription.AccessEndsAt = api.EntitlementStatusExpired, nil
	}
	if subscription.ReplacesPurchaseID == "" {
		return nil
	}
	return expireSubscription(tx, subscription.Store, subscription.ReplacesPurchaseID)
}

func expireSubscription(db *gorm.DB, storeName api.Store, purchaseID string) error {
	err := db.Model(&Subscription{Store: storeName, PurchaseID: purchaseID}).
		Updates(map[string]any{"status": api.EntitlementStatusExpired, "access_ends_at": nil}).Error
	if err != nil {
		return fmt.Errorf("expire subscription: %w", err)
	}
	return nil
}
