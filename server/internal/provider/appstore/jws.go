package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

var (
	receiptSigningOID    = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	appleIntermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

type signedClaims interface {
	jwt.Claims
	getSignedAt() time.Time
}

// signedPayload holds the field that every App Store JWS has.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (p *signedPayload) getSignedAt() time.Time {
	return time.UnixMilli(p.SignedDate)
}

// verifyJWS decodes jws into claims, and fails unless a certificate under the pinned root signed it.
func (c *Client) verifyJWS(jws string, claims signedClaims) error {
	getLeafKey := func(token *jwt.Token) (any, error) {
		chain, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		leaf, intermediate := chain[0], chain[1]
		return leaf.PublicKey, c.verifyChain(leaf, intermediate, claims.getSignedAt())
	}
	_, err := jwt.ParseWithClaims(jws, claims, getLeafKey, jwt.WithValidMethods([]string{"ES256"}))
	return err
}

func parseChain(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	chain := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

// verifyChain checks the chain against the pinned root. The root that the JWS supplies is unused.
func (c *Client) verifyChain(leaf, intermediate *x509.Certificate, signedAt time.Time) error {
	if !hasExtension(leaf, receiptSigningOID) || !hasExtension(intermediate, appleIntermediateOID) {
		return errors.New("x5c lacks the App Store certificate extensions")
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err := leaf.Verify(x509.VerifyOptions{
		Roots:         c.roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	return err
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool {
		return extension.Id.Equal(oid)
	})
}
