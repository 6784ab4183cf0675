// Package billing derives each user's entitlement from the trial and from store subscriptions.
package billing

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/database"
	"storypole/server/internal/wire"
)

// TrialDuration is the length of the trial that the server grants.
const TrialDuration = 14 * 24 * time.Hour

// Service holds the dependencies of the billing operations.
type Service struct {
	DB *gorm.DB
	// Stores holds the stores that have credentials.
	Stores map[api.Store]Store
	Now    func() time.Time
}

// GetEntitlement computes the entitlement at the current time, so that it lapses without a sweep.
func (s *Service) GetEntitlement(ctx context.Context, userID string) (api.Entitlement, error) {
	return s.readEntitlement(s.DB.WithContext(ctx), userID)
}

// StartTrial starts the user's one trial.
func (s *Service) StartTrial(ctx context.Context, userID string) (api.Entitlement, error) {
	err := database.RunWithUserLock(ctx, s.DB, userID, func(tx *gorm.DB) error {
		entitlement, err := s.readEntitlement(tx, userID)
		if err != nil {
			return err
		}
		if !entitlement.IsTrialAvailable {
			return apperror.New(api.ErrorCodeTrialUnavailable, "the account has already had a trial or a subscription")
		}
		return tx.Table("users").Where("id = ?", userID).Update("trial_ends_at", s.Now().Add(TrialDuration)).Error
	})
	if err != nil {
		return api.Entitlement{}, err
	}
	return s.GetEntitlement(ctx, userID)
}

func (s *Service) readEntitlement(db *gorm.DB, userID string) (api.Entitlement, error) {
	var user struct{ TrialEndsAt *time.Time }
	err := db.Table("users").Select("trial_ends_at").Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Entitlement{}, apperror.ErrUnauthorized
	}
	if err != nil {
		return api.Entitlement{}, fmt.Errorf("read trial: %w", err)
	}
	var subscriptions []Subscription
	if err := db.Order("period_ends_at DESC").Find(&subscriptions, "user_id = ?", userID).Error; err != nil {
		return api.Entitlement{}, fmt.Errorf("read subscriptions: %w", err)
	}
	entitlement := computeEntitlement(user.TrialEndsAt, subscriptions, s.Now())
	entitlement.UserID = userID
	return entitlement, nil
}

// computeEntitlement takes subscriptions with the latest period end first.
func computeEntitlement(trialEndsAt *time.Time, subscriptions []Subscription, now time.Time) api.Entitlement {
	entitlement := api.Entitlement{
		Tier:             api.TierFree,
		Plan:             api.PlanNone,
		Status:           api.EntitlementStatusActive,
		TrialEndsAt:      wire.FormatNullableTimestamp(trialEndsAt),
		IsTrialAvailable: trialEndsAt == nil && len(subscriptions) == 0,
		CheckedAt:        wire.FormatTimestamp(now),
	}
	accessIndex := slices.IndexFunc(subscriptions, func(s Subscription) bool { return s.hasAccess(now) })
	pastDueIndex := slices.IndexFunc(subscriptions, func(s Subscription) bool {
		return s.Status == api.EntitlementStatusPastDue
	})

	switch {
	case accessIndex >= 0:
		describeSubscription(&entitlement, subscriptions[accessIndex])
		entitlement.Tier = api.TierPro
		if subscriptions[accessIndex].IsFreePeriod {
			entitlement.Tier, entitlement.TrialEndsAt = api.TierTrial, entitlement.PeriodEndsAt
		}
	case trialEndsAt != nil && trialEndsAt.After(now):
		entitlement.Tier = api.TierTrial
	case pastDueIndex >= 0:
		describeSubscription(&entitlement, subscriptions[pastDueIndex])
	case !entitlement.IsTrialAvailable:
		entitlement.Status = api.EntitlementStatusExpired
	}
	return entitlement
}

func describeSubscription(entitlement *api.Entitlement, subscription Subscription) {
	entitlement.Plan = subscription.Plan
	entitlement.Status = subscription.Status
	entitlement.Store = &subscription.Store
	entitlement.PeriodEndsAt = wire.FormatNullableTimestamp(&subscription.PeriodEndsAt)
}
