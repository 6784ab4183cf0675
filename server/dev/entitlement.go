package main

import (
	"cmp"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"storypole/server/api"
	"storypole/server/internal/billing"
	"storypole/server/internal/database"
	"storypole/server/internal/httpapi"
)

const gracePeriod = 7 * 24 * time.Hour

type entitlementRequest struct {
	Tier             api.Tier              `binding:"oneof=free trial pro"                             json:"tier"`
	Plan             api.Plan              `binding:"omitempty,oneof=monthly yearly none"              json:"plan"`
	Status           api.EntitlementStatus `binding:"omitempty,oneof=active past_due canceled expired" json:"status"`
	Store            api.Store             `binding:"omitempty,oneof=app_store play"                   json:"store"`
	TrialEndsAt      *time.Time            `json:"trialEndsAt"`
	PeriodEndsAt     *time.Time            `json:"periodEndsAt"`
	IsTrialAvailable *bool                 `json:"isTrialAvailable"`
}

// newEntitlementRoute stores a trial and a subscription from which the real rules derive the
// requested entitlement.
func newEntitlementRoute(service *billing.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request entitlementRequest
		if err := c.ShouldBindJSON(&request); err != nil {
			httpapi.AbortWithRequestError(c, err)
			return
		}
		ctx, userID := c.Request.Context(), httpapi.GetSession(c).UserID
		err := database.RunWithUserLock(ctx, service.DB, userID, func(tx *gorm.DB) error {
			return request.replaceBillingState(tx, userID, service.Now())
		})
		if err != nil {
			httpapi.AbortWithError(c, err)
			return
		}
		entitlement, err := service.GetEntitlement(ctx, userID)
		if err != nil {
			httpapi.AbortWithError(c, err)
			return
		}
		c.JSON(http.StatusOK, entitlement)
	}
}

func (r entitlementRequest) replaceBillingState(tx *gorm.DB, userID string, now time.Time) error {
	if err := tx.Table("users").Where("id = ?", userID).Update("trial_ends_at", r.getTrialEnd(now)).Error; err != nil {
		return err
	}
	if err := tx.Delete(&billing.Subscription{}, "user_id = ?", userID).Error; err != nil {
		return err
	}
	if !r.hasSubscription() {
		return nil
	}
	return tx.Create(new(r.buildSubscription(userID, now))).Error
}

func (r entitlementRequest) hasSubscription() bool {
	return r.Tier == api.TierPro || r.Status == api.EntitlementStatusPastDue || cmp.Or(r.Plan, api.PlanNone) != api.PlanNone
}

func (r entitlementRequest) getTrialEnd(now time.Time) *time.Time {
	isTrialUsed := r.Status == api.EntitlementStatusExpired || (r.IsTrialAvailable != nil && !*r.IsTrialAvailable)
	switch {
	case r.TrialEndsAt != nil && r.Tier == api.TierFree && r.TrialEndsAt.After(now):
		return &now
	case r.TrialEndsAt != nil || r.hasSubscription():
		return r.TrialEndsAt
	case r.Tier == api.TierTrial:
		return new(now.Add(billing.TrialDuration))
	case isTrialUsed:
		return &now
	default:
		return nil
	}
}

func (r entitlementRequest) buildSubscription(userID string, now time.Time) billing.Subscription {
	subscription := billing.Subscription{
		Store:        cmp.Or(r.Store, api.StoreAppStore),
		PurchaseID:   "dev:" + userID,
		UserID:       userID,
		Plan:         api.PlanMonthly,
		Status:       cmp.Or(r.Status, api.EntitlementStatusActive),
		IsFreePeriod: r.Tier == api.TierTrial,
		IsSandbox:    true,
		FetchedAt:    now,
	}
	if r.Plan == api.PlanYearly {
		subscription.Plan = api.PlanYearly
	}
	subscription.PeriodEndsAt = *cmp.Or(r.PeriodEndsAt, new(addBillingPeriod(now, subscription.Plan)))
	switch {
	case r.Tier == api.TierFree:
		subscription.AccessEndsAt = nil
	case r.Status == api.EntitlementStatusPastDue:
		subscription.AccessEndsAt = new(now.Add(gracePeriod))
	default:
		subscription.AccessEndsAt = &subscription.PeriodEndsAt
	}
	return subscription
}
