package play

import (
	"cmp"
	"context"
	"encoding/json"

	"github.com/golang-jwt/jwt/v5"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/billing"
)

const googleIssuer = "https://accounts.google.com"

type pushTokenClaims struct {
	jwt.RegisteredClaims
	Email         string `json:"email"`
	EmailVerified bool   `json:"email_verified"`
}

type purchaseEvent struct {
	PurchaseToken string `json:"purchaseToken"`
}

type developerNotification struct {
	PackageName                string        `json:"packageName"`
	SubscriptionNotification   purchaseEvent `json:"subscriptionNotification"`
	VoidedPurchaseNotification purchaseEvent `json:"voidedPurchaseNotification"`
}

// ResolveNotification implements billing.Store. The payload is the Pub/Sub message's data.
func (s *Store) ResolveNotification(ctx context.Context, notification billing.Notification) (billing.Purchase, error) {
	if err := s.verifyPushToken(ctx, notification.BearerToken); err != nil {
		return billing.Purchase{}, err
	}
	var payload developerNotification
	if err := json.Unmarshal(notification.Payload, &payload); err != nil {
		return billing.Purchase{}, apperror.New(api.ErrorCodeNotificationInvalid, "message.data is not a developer notification: %v", err)
	}
	// Several apps can share a topic.
	if payload.PackageName != s.credentials.PackageName {
		return billing.Purchase{}, nil
	}
	token := cmp.Or(payload.SubscriptionNotification.PurchaseToken, payload.VoidedPurchaseNotification.PurchaseToken)
	return billing.Purchase{ID: token}, nil
}

func (s *Store) verifyPushToken(ctx context.Context, bearerToken string) error {
	findKey := func(token *jwt.Token) (any, error) {
		keyID, _ := token.Header["kid"].(string)
		return s.signingKeys.findKey(ctx, keyID)
	}
	var claims pushTokenClaims
	_, err := jwt.ParseWithClaims(bearerToken, &claims, findKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodRS256.Alg()}),
		jwt.WithIssuer(googleIssuer),
		jwt.WithAudience(s.credentials.PushAudience),
		jwt.WithExpirationRequired(),
	)
	if apperror.HasCode(err, api.ErrorCodeStoreUnavailable) {
		return err
	}
	if err != nil || claims.Email != s.credentials.PushEmail || !claims.EmailVerified {
		return apperror.New(api.ErrorCodeUnauthorized, "the bearer token was not issued by Google to the push service account")
	}
	return nil
}
