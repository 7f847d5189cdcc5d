package appstore

import (
	"crypto/sha256"
	"crypto/x509"
	"encoding/hex"
	"encoding/pem"
	"fmt"
	"os"
)

// AppleRootSHA256 is the SHA-256 fingerprint of Apple Root CA - G3.
const AppleRootSHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"

// Config holds the App Store Connect settings of the app.
type Config struct {
	BundleID   string `env:"APP_STORE_BUNDLE_ID"`
	AppAppleID int64  `env:"APP_STORE_APP_APPLE_ID"`
	IssuerID   string `env:"APP_STORE_ISSUER_ID"`
	KeyID      string `env:"APP_STORE_KEY_ID"`
	// PrivateKeyFile is the path of the In-App Purchase key (.p8).
	PrivateKeyFile string `env:"APP_STORE_PRIVATE_KEY_FILE"`
	// RootCertificateFile is the path of Apple Root CA - G3, in DER or PEM.
	RootCertificateFile string `env:"APP_STORE_ROOT_CERTIFICATE_FILE"`
	ProductionURL       string `env:"APP_STORE_PRODUCTION_URL" envDefault:"https://api.storekit.apple.com"`
	SandboxURL          string `env:"APP_STORE_SANDBOX_URL" envDefault:"https://api.storekit-sandbox.apple.com"`
}

// IsConfigured reports whether the operator has supplied an App Store key.
func (c Config) IsConfigured() bool {
	return c.PrivateKeyFile != ""
}

func loadRootCertificate(path, expectedSHA256 string) (*x509.Certificate, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	if block, _ := pem.Decode(content); block != nil {
		content = block.Bytes
	}
	digest := sha256.Sum256(content)
	if actualSHA256 := hex.EncodeToString(digest[:]); actualSHA256 != expectedSHA256 {
		return nil, fmt.Errorf("certificate has SHA-256 %s, expected %s", actualSHA256, expectedSHA256)
	}
	return x509.ParseCertificate(content)
}
