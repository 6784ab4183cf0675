package main

import (
	"context"
	"regexp"
	"time"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/billing"
)

var fakeTokenPattern = regexp.MustCompile(`^fake:(monthly|yearly):[[:graph:]]{1,200}$`)

// fakeStore treats every well-formed token as a subscription that has just renewed.
type fakeStore struct{}

func (fakeStore) ResolveToken(token string) (billing.Purchase, error) {
	return billing.Purchase{ID: token}, nil
}

func (fakeStore) ResolveNotification(context.Context, billing.Notification) (billing.Purchase, error) {
	return billing.Purchase{}, apperror.New(api.ErrorCodeNotificationInvalid, "the fake store sends no notifications")
}

func (fakeStore) FetchSubscription(_ context.Context, purchase billing.Purchase) (billing.Subscription, error) {
	match := fakeTokenPattern.FindStringSubmatch(purchase.ID)
	if match == nil {
		return billing.Subscription{}, apperror.New(api.ErrorCodePurchaseInvalid, "token must be fake:monthly:<id> or fake:yearly:<id>")
	}
	plan := api.Plan(match[1])
	periodEndsAt := addBillingPeriod(time.Now(), plan)
	return billing.Subscription{
		Plan: plan, Status: api.EntitlementStatusActive, IsSandbox: true, PeriodEndsAt: periodEndsAt, AccessEndsAt: &periodEndsAt,
	}, nil
}

func (fakeStore) AcknowledgePurchase(context.Context, billing.Subscription) error { return nil }

func addBillingPeriod(start time.Time, plan api.Plan) time.Time {
	if plan == api.PlanYearly {
		return start.AddDate(1, 0, 0)
	}
	return start.AddDate(0, 1, 0)
}
