package appstore_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/hex"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/provider/appstore"
)

const (
	bundleID              = "uk.example.app"
	appAppleID            = 1234
	originalTransactionID = "2000000001"
	accountID             = "7e3fb20b-4cdb-47cc-936d-99d65f608138"
)

var (
	signedAt  = time.Date(2020, time.January, 11, 9, 0, 0, 0, time.UTC)
	expiresAt = signedAt.AddDate(1, 0, 0)

	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	unrelatedOID    = asn1.ObjectIdentifier{1, 2, 3}
)

type fields = map[string]any

type identity struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

func generateKey(t *testing.T) *ecdsa.PrivateKey {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

// issueCertificate returns a certificate that is valid for a day either side of signedAt.
// It is self-signed when issuer is nil.
func issueCertificate(t *testing.T, name string, issuer *identity, oid asn1.ObjectIdentifier) identity {
	t.Helper()
	key := generateKey(t)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: name},
		NotBefore:             signedAt.AddDate(0, 0, -1),
		NotAfter:              signedAt.AddDate(0, 0, 1),
		IsCA:                  name != "leaf",
		BasicConstraintsValid: true,
		ExtraExtensions:       []pkix.Extension{{Id: oid, Value: asn1.NullBytes}},
	}
	if issuer == nil {
		issuer = &identity{template, key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, key.Public(), issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return identity{certificate, key}
}

// chain holds the leaf, the intermediate and the root, in that order.
type chain []identity

func issueChain(t *testing.T, root identity, intermediateOID, leafOID asn1.ObjectIdentifier) chain {
	t.Helper()
	intermediate := issueCertificate(t, "intermediate", &root, intermediateOID)
	return chain{issueCertificate(t, "leaf", &intermediate, leafOID), intermediate, root}
}

func issueUntrustedChain(t *testing.T) chain {
	t.Helper()
	return issueChain(t, issueCertificate(t, "root", nil, unrelatedOID), intermediateOID, leafOID)
}

func (c chain) signPayload(t *testing.T, payload fields) string {
	t.Helper()
	claims := jwt.MapClaims{"signedDate": signedAt.UnixMilli()}
	maps.Copy(claims, payload)
	var certificates []string
	for _, entry := range c {
		certificates = append(certificates, base64.StdEncoding.EncodeToString(entry.certificate.Raw))
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = certificates
	jws, err := token.SignedString(c[0].key)
	require.NoError(t, err)
	return jws
}

func (c chain) signTransaction(t *testing.T, overrides fields) string {
	t.Helper()
	payload := fields{
		"transactionId":         "2000000002",
		"originalTransactionId": originalTransactionID,
		"bundleId":              bundleID,
		"productId":             "household.year",
		"expiresDate":           expiresAt.UnixMilli(),
		"environment":           "Production",
		"appAccountToken":       accountID,
	}
	maps.Copy(payload, overrides)
	return c.signPayload(t, payload)
}

// fixture is a client and a local App Store Server API that checks its bearer token.
type fixture struct {
	client     *appstore.Client
	config     appstore.Config
	root       identity
	chain      chain
	apiKey     *ecdsa.PrivateKey
	statusCode int
	body       string
	lastPath   string
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{root: issueCertificate(t, "root", nil, unrelatedOID), apiKey: generateKey(t)}
	f.chain = issueChain(t, f.root, intermediateOID, leafOID)
	server := httptest.NewServer(f)
	t.Cleanup(server.Close)

	keyDER, err := x509.MarshalPKCS8PrivateKey(f.apiKey)
	require.NoError(t, err)
	f.config = appstore.Config{
		BundleID:            bundleID,
		AppAppleID:          appAppleID,
		IssuerID:            "issuer",
		KeyID:               "key",
		PrivateKeyFile:      writeFile(t, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})),
		RootCertificateFile: writeFile(t, f.root.certificate.Raw),
		ProductionURL:       server.URL + "/production",
		SandboxURL:          server.URL + "/sandbox",
	}
	f.client, err = appstore.New(f.config, f.getRootSHA256())
	require.NoError(t, err)
	return f
}

func (f *fixture) getRootSHA256() string {
	digest := sha256.Sum256(f.root.certificate.Raw)
	return hex.EncodeToString(digest[:])
}

func (f *fixture) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	f.lastPath = request.URL.Path
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(
		strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "),
		claims,
		func(*jwt.Token) (any, error) { return f.apiKey.Public(), nil },
		jwt.WithAudience("appstoreconnect-v1"), jwt.WithIssuer("issuer"), jwt.WithExpirationRequired(),
	)
	if err != nil || token.Header["kid"] != "key" || claims["bid"] != bundleID {
		writer.WriteHeader(http.StatusUnauthorized)
		return
	}
	writer.WriteHeader(f.statusCode)
	_, _ = writer.Write([]byte(f.body))
}

func (f *fixture) setSubscription(t *testing.T, status int, signedTransaction string, renewal fields) {
	t.Helper()
	body, err := json.Marshal(fields{"data": []fields{{"lastTransactions": []fields{{
		"status":                status,
		"originalTransactionId": originalTransactionID,
		"signedTransactionInfo": signedTransaction,
		"signedRenewalInfo":     f.chain.signPayload(t, renewal),
	}}}}})
	require.NoError(t, err)
	f.statusCode, f.body = http.StatusOK, string(body)
}

func writeFile(t *testing.T, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}
