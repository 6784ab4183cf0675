package play

import (
	"cmp"
	"errors"
	"slices"
	"time"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/billing"
)

const productID = "storypole.pro"

var planByBasePlanID = map[string]api.Plan{"monthly": api.PlanMonthly, "yearly": api.PlanYearly}

// subscriptionPurchase is the API's SubscriptionPurchaseV2.
type subscriptionPurchase struct {
	SubscriptionState          string             `json:"subscriptionState"`
	AcknowledgementState       string             `json:"acknowledgementState"`
	LinkedPurchaseToken        string             `json:"linkedPurchaseToken"`
	LineItems                  []lineItem         `json:"lineItems"`
	TestPurchase               *struct{}          `json:"testPurchase"`
	ExternalAccountIdentifiers accountIdentifiers `json:"externalAccountIdentifiers"`
	// OutOfAppPurchaseContext identifies the user of a resubscription made in the Play Store.
	OutOfAppPurchaseContext struct {
		ExpiredExternalAccountIdentifiers accountIdentifiers `json:"expiredExternalAccountIdentifiers"`
		ExpiredPurchaseToken              string             `json:"expiredPurchaseToken"`
	} `json:"outOfAppPurchaseContext"`
}

type accountIdentifiers struct {
	ObfuscatedExternalAccountID string `json:"obfuscatedExternalAccountId"`
}

type lineItem struct {
	ProductID    string    `json:"productId"`
	ExpiryTime   time.Time `json:"expiryTime"`
	OfferDetails struct {
		BasePlanID string `json:"basePlanId"`
	} `json:"offerDetails"`
	OfferPhase struct {
		FreeTrial *struct{} `json:"freeTrial"`
	} `json:"offerPhase"`
}

func (p subscriptionPurchase) buildSubscription() (billing.Subscription, error) {
	status, hasAccess, err := mapSubscriptionState(p.SubscriptionState)
	if err != nil {
		return billing.Subscription{}, err
	}
	item, err := p.findLineItem()
	if err != nil {
		return billing.Subscription{}, err
	}
	subscription := billing.Subscription{
		ReplacesPurchaseID: cmp.Or(p.LinkedPurchaseToken, p.OutOfAppPurchaseContext.ExpiredPurchaseToken),
		AccountHash: cmp.Or(
			p.ExternalAccountIdentifiers.ObfuscatedExternalAccountID,
			p.OutOfAppPurchaseContext.ExpiredExternalAccountIdentifiers.ObfuscatedExternalAccountID,
		),
		ProductID:            item.ProductID,
		Plan:                 planByBasePlanID[item.OfferDetails.BasePlanID],
		Status:               status,
		IsFreePeriod:         item.OfferPhase.FreeTrial != nil,
		IsSandbox:            p.TestPurchase != nil,
		NeedsAcknowledgement: p.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING",
		PeriodEndsAt:         item.ExpiryTime,
	}
	if hasAccess {
		// Play extends expiryTime through a grace period.
		subscription.AccessEndsAt = &item.ExpiryTime
	}
	return subscription, nil
}

// findLineItem returns the Storypole plan that expires last.
func (p subscriptionPurchase) findLineItem() (lineItem, error) {
	plans := slices.DeleteFunc(slices.Clone(p.LineItems), func(item lineItem) bool {
		return item.ProductID != productID || planByBasePlanID[item.OfferDetails.BasePlanID] == ""
	})
	if len(plans) == 0 {
		return lineItem{}, apperror.New(api.ErrorCodePurchaseInvalid, "the purchase has no monthly or yearly plan of %s", productID)
	}
	return slices.MaxFunc(plans, func(first, second lineItem) int { return first.ExpiryTime.Compare(second.ExpiryTime) }), nil
}

func mapSubscriptionState(state string) (status api.EntitlementStatus, hasAccess bool, err error) {
	switch state {
	case "SUBSCRIPTION_STATE_ACTIVE":
		return api.EntitlementStatusActive, true, nil
	case "SUBSCRIPTION_STATE_CANCELED":
		return api.EntitlementStatusCanceled, true, nil
	case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
		return api.EntitlementStatusPastDue, true, nil
	case "SUBSCRIPTION_STATE_ON_HOLD":
		return api.EntitlementStatusPastDue, false, nil
	case "SUBSCRIPTION_STATE_PAUSED", "SUBSCRIPTION_STATE_EXPIRED":
		return api.EntitlementStatusExpired, false, nil
	case "SUBSCRIPTION_STATE_PENDING":
		return "", false, apperror.New(api.ErrorCodePurchasePending, "the payment has not completed yet")
	case "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
		return "", false, apperror.New(api.ErrorCodePurchaseExpired, "the pending payment was canceled")
	default:
		return "", false, billing.NewUnavailableError(errors.New("unknown subscriptionState " + state))
	}
}
