package appstore_test

import (
	"encoding/base64"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/provider/store"
)

// FuzzForgedJWSIsRefused replaces the header, the payload or both in a genuine JWS, and keeps its signature.
func FuzzForgedJWSIsRefused(f *testing.F) {
	f.Add(`{"alg":"ES256","x5c":["MAA=","MAA=","MAA="]}`, "")
	f.Add(`{"alg":"none"}`, "")
	f.Add("", `{"originalTransactionId":"1","signedDate":1799625600000,"data":{"signedTransactionInfo":".."}}`)
	f.Fuzz(func(t *testing.T, header, payload string) {
		if header+payload == "" {
			t.Skip()
		}
		apple := newFixture(t)
		segments := strings.Split(apple.chain.signTransaction(t, nil), ".")
		for index, replacement := range []string{header, payload} {
			if replacement != "" {
				segments[index] = base64.RawURLEncoding.EncodeToString([]byte(replacement))
			}
		}
		forged := strings.Join(segments, ".")

		_, tokenErr := apple.client.ParseToken(forged)
		_, notificationErr := apple.client.ParseNotification(store.Notification{Payload: forged})

		require.ErrorIs(t, tokenErr, store.ErrInvalidPurchase)
		require.ErrorIs(t, notificationErr, store.ErrInvalidNotification)
	})
}
