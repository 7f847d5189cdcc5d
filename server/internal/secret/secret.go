// Package secret derives every server-side key from one configured secret.
package secret

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const minLength = 32

// Key is an HMAC-SHA-256 key.
type Key []byte

// NewKey returns the root key for value, which must be random and at least 32 bytes long.
func NewKey(value string) (Key, error) {
	if len(value) < minLength {
		return nil, fmt.Errorf("secret has %d bytes, expected at least %d", len(value), minLength)
	}
	return Key(value), nil
}

// Derive returns an independent key for purpose.
func (k Key) Derive(purpose string) Key {
	return k.ComputeHMAC(purpose)
}

// ComputeHMAC returns the HMAC of parts. Each is prefixed with its length, so ("ab", "c") differs from ("a", "bc").
func (k Key) ComputeHMAC(parts ...string) []byte {
	mac := hmac.New(sha256.New, k)
	for _, part := range parts {
		mac.Write(fmt.Appendf(nil, "%d:%s", len(part), part))
	}
	return mac.Sum(nil)
}

// SignToken returns claims as a JWT.
func (k Key) SignToken(claims jwt.RegisteredClaims) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(k))
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

// ParseToken returns the claims of a token that SignToken made with this key, unless it has expired at now.
func (k Key) ParseToken(token string, now time.Time) (jwt.RegisteredClaims, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return []byte(k), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithTimeFunc(func() time.Time { return now }),
	)
	return claims, err
}
