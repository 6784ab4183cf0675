package httpapi

import (
	"context"

	"storypole/server/api"
	"storypole/server/internal/billing"
	"storypole/server/internal/ratelimit"
)

// GetEntitlement handles GET /entitlement.
func (h *Handlers) GetEntitlement(c context.Context, _ api.GetEntitlementRequestObject) (api.GetEntitlementResponseObject, error) {
	entitlement, err := h.Billing.GetEntitlement(getRequestContext(c), GetSession(c).UserID)
	return api.GetEntitlement200JSONResponse{CurrentEntitlementJSONResponse: api.CurrentEntitlementJSONResponse(entitlement)}, err
}

// StartTrial handles POST /billing/trial.
func (h *Handlers) StartTrial(c context.Context, _ api.StartTrialRequestObject) (api.StartTrialResponseObject, error) {
	entitlement, err := h.Billing.StartTrial(getRequestContext(c), GetSession(c).UserID)
	return api.StartTrial200JSONResponse{CurrentEntitlementJSONResponse: api.CurrentEntitlementJSONResponse(entitlement)}, err
}

// SubmitPurchase handles POST /billing/purchases.
func (h *Handlers) SubmitPurchase(c context.Context, request api.SubmitPurchaseRequestObject) (api.SubmitPurchaseResponseObject, error) {
	ctx, userID := getRequestContext(c), GetSession(c).UserID
	if err := h.Limiter.CountRequest(ctx, ratelimit.PurchasePerUser, userID); err != nil {
		return nil, err
	}
	entitlement, err := h.Billing.SubmitPurchase(ctx, userID, request.Body.Store, request.Body.Token)
	return api.SubmitPurchase200JSONResponse{CurrentEntitlementJSONResponse: api.CurrentEntitlementJSONResponse(entitlement)}, err
}

// ReceiveAppStoreNotification handles POST /billing/notifications/app-store.
func (h *Handlers) ReceiveAppStoreNotification(c context.Context, request api.ReceiveAppStoreNotificationRequestObject) (api.ReceiveAppStoreNotificationResponseObject, error) {
	notification := billing.Notification{Payload: []byte(request.Body.SignedPayload)}
	return api.ReceiveAppStoreNotification204Response{}, h.Billing.ReceiveNotification(getRequestContext(c), api.StoreAppStore, notification)
}

// ReceivePlayNotification handles POST /billing/notifications/play.
func (h *Handlers) ReceivePlayNotification(c context.Context, request api.ReceivePlayNotificationRequestObject) (api.ReceivePlayNotificationResponseObject, error) {
	notification := billing.Notification{Payload: request.Body.Message.Data, BearerToken: getBearerToken(getGinContext(c))}
	return api.ReceivePlayNotification204Response{}, h.Billing.ReceiveNotification(getRequestContext(c), api.StorePlay, notification)
}
