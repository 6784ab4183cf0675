package appstore_test

import (
	"encoding/pem"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"storypole/server/api"
	"storypole/server/internal/billing/appstore"
	"storypole/server/internal/digest"
	"storypole/server/internal/testkit"
	"storypole/server/internal/wire"
)

func TestEmbeddedRootIsAppleRootCAG3(t *testing.T) {
	block, _ := pem.Decode(appstore.AppleEndpoints.RootCertificatePEM)

	assert.Equal(t, "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179", digest.HashText(string(block.Bytes)))
}

func TestPurchaseGrantsProUntilItsExpiry(t *testing.T) {
	mock := startMockAppStore(t)

	client, transaction := mock.signUpSubscriber()

	entitlement := client.GetEntitlement()
	assert.Equal(t, api.Entitlement{
		UserID: client.User.ID, CheckedAt: entitlement.CheckedAt, Tier: "pro", Plan: "monthly", Status: "active",
		Store: new(api.StoreAppStore), PeriodEndsAt: new(wire.FormatTimestamp(time.UnixMilli(transaction["expiresDate"].(int64)))),
	}, entitlement)
	mock.Clock.Advance(31 * day)
	client.RequireEntitlement("free", "none", "expired")
}

func TestSandboxPurchaseIsAcceptedAndFlagged(t *testing.T) {
	mock := startMockAppStore(t)
	client := mock.SignUp(t)
	transaction := mergeObjects(newTransaction(client.User.ID), object{"environment": "Sandbox"})
	mock.setStatus(1, transaction, nil)

	mock.submitTransaction(client, transaction).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, mock.CountRows(t, "subscriptions WHERE is_sandbox"))
}

func TestForgedOrForeignTransactionIsRefused(t *testing.T) {
	mock := startMockAppStore(t)
	client := mock.SignUp(t)
	transaction := newTransaction(client.User.ID)
	mock.setStatus(1, transaction, nil)
	leaf, intermediate, root := mock.chain[0], mock.chain[1], mock.chain[2]
	plainIntermediate := issueCertificate(t, &root)
	signWith := func(signer ...certificate) string { return chain(signer).signPayload(t, transaction) }
	signChanged := func(changes object) string { return mock.chain.signPayload(t, mergeObjects(transaction, changes)) }

	tokenByName := map[string]string{
		"not a JWS":                      "receipt",
		"another root":                   signWith(generateChain(t)...),
		"another key":                    signWith(certificate{leaf.parsed, generateKey(t)}, intermediate, root),
		"two certificates":               signWith(leaf, intermediate),
		"leaf without extension":         signWith(issueCertificate(t, &intermediate), intermediate, root),
		"intermediate without extension": signWith(issueCertificate(t, &plainIntermediate, appstore.LeafExtensionID), plainIntermediate, root),
		"leaf issued by the root":        signWith(issueCertificate(t, &root, appstore.LeafExtensionID), intermediate, root),
		"signed after the chain expired": signChanged(object{"signedDate": time.Now().Add(400 * day).UnixMilli()}),
		"another app":                    signChanged(object{"bundleId": "com.example.other"}),
		"another product":                signChanged(object{"productId": "storypole.other"}),
		"Xcode environment":              signChanged(object{"environment": "Xcode"}),
	}
	for name, token := range tokenByName {
		t.Log(name)
		client.SubmitPurchase("app_store", token).RequireError(http.StatusUnprocessableEntity, "purchase_invalid")
	}
	client.RequireEntitlement("free", "none", "active")
}

func TestExpiredPurchaseIsRefused(t *testing.T) {
	mock := startMockAppStore(t)
	client := mock.SignUp(t)
	transaction := mergeObjects(newTransaction(client.User.ID), object{"expiresDate": time.Now().Add(-day).UnixMilli()})
	mock.setStatus(2, transaction, nil)

	mock.submitTransaction(client, transaction).RequireError(http.StatusUnprocessableEntity, "purchase_expired")
}

func TestTransactionSignedBeforeItsRefundGrantsNothing(t *testing.T) {
	mock := startMockAppStore(t)
	buyer, transaction := mock.signUpSubscriber()
	mock.setStatus(5, mergeObjects(transaction, object{"revocationDate": time.Now().UnixMilli()}), nil)
	buyer.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)

	mock.submitTransaction(mock.SignUp(t), transaction).RequireError(http.StatusUnprocessableEntity, "purchase_expired")
}

func TestPurchaseThatNamesAnotherAccountIsRefused(t *testing.T) {
	mock := startMockAppStore(t)
	buyer, otherUser := mock.SignUp(t), mock.SignUp(t)
	transaction := newTransaction(strings.ToUpper(buyer.User.ID))
	mock.setStatus(1, transaction, nil)

	mock.submitTransaction(otherUser, transaction).RequireError(http.StatusConflict, "purchase_owned_by_another_account")

	otherUser.RequireEntitlement("free", "none", "active")
	buyer.RequireEntitlement("pro", "monthly", "active")
}

func TestPurchaseThatNamesNoAccountGoesToOneClaimant(t *testing.T) {
	mock := startMockAppStore(t)
	clients, transaction := []*testkit.Client{mock.SignUp(t), mock.SignUp(t), mock.SignUp(t)}, newTransaction("")
	mock.setStatus(1, transaction, nil)
	body := api.PurchaseRequest{Store: "app_store", Token: mock.chain.signPayload(t, transaction)}

	statuses := testkit.SendConcurrently(t, len(clients), func(index int) (testkit.Response, error) {
		return clients[index].TrySend(http.MethodPost, "/billing/purchases", body)
	})

	assert.ElementsMatch(t, []int{200, 409, 409}, statuses)
}

func TestPurchaseOfADeletedAccountCanBeRestored(t *testing.T) {
	mock := startMockAppStore(t)
	buyer, transaction := mock.signUpSubscriber()
	buyer.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)
	newAccount := mock.SignUp(t)

	mock.submitTransaction(newAccount, transaction).RequireStatus(http.StatusOK)

	newAccount.RequireEntitlement("pro", "monthly", "active")
}

func TestResubscriptionMovesToTheAccountThatPaid(t *testing.T) {
	mock := startMockAppStore(t)
	firstAccount, transaction := mock.signUpSubscriber()
	secondAccount := mock.SignUp(t)
	resubscription := mergeObjects(transaction, object{"appAccountToken": secondAccount.User.ID})
	mock.setStatus(1, resubscription, nil)

	mock.submitTransaction(secondAccount, resubscription).RequireStatus(http.StatusOK)

	assert.Equal(t, api.TierFree, firstAccount.GetEntitlement().Tier)
}

func TestPurchaseIsRetriedWhileTheAPILagsBehindIt(t *testing.T) {
	mock := startMockAppStore(t)
	client := mock.SignUp(t)
	transaction := newTransaction(client.User.ID)
	mock.submitTransaction(client, transaction).RequireError(http.StatusServiceUnavailable, "store_unavailable")

	mock.setStatus(2, mergeObjects(transaction, object{"purchaseDate": time.Now().Add(-90 * day).UnixMilli()}), nil)

	mock.submitTransaction(client, transaction).RequireError(http.StatusServiceUnavailable, "store_unavailable")
}

func TestUpgradeByAnotherAccountIsRetriedWhileTheAPILagsBehindIt(t *testing.T) {
	mock := startMockAppStore(t)
	_, transaction := mock.signUpSubscriber()
	payer := mock.SignUp(t)
	upgrade := mergeObjects(transaction, object{
		"productId": "storypole.pro.yearly", "appAccountToken": payer.User.ID, "purchaseDate": time.Now().Add(time.Minute).UnixMilli(),
	})

	mock.submitTransaction(payer, upgrade).RequireError(http.StatusServiceUnavailable, "store_unavailable")
}

func TestUnreachableStoreKeepsTheTier(t *testing.T) {
	mock := startMockAppStore(t)
	client, transaction := mock.signUpSubscriber()
	mock.api.Close()

	mock.submitTransaction(client, transaction).RequireError(http.StatusServiceUnavailable, "store_unavailable")

	client.RequireEntitlement("pro", "monthly", "active")
}
