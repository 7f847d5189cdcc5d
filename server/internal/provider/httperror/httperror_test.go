package httperror_test

import (
	"context"
	"crypto/tls"
	"errors"
	"net"
	"net/url"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/provider/httperror"
)

func newClientError(cause error) error {
	return &url.Error{Op: "Get", URL: "https://registry.example/domain/private.example", Err: cause}
}

func TestTextNamesOnlyTheKindOfFailure(t *testing.T) {
	for expected, cause := range map[string]error{
		"context deadline exceeded":                             context.DeadlineExceeded,
		"connection refused":                                    &net.OpError{Op: "dial", Err: syscall.ECONNREFUSED},
		"DNS lookup failed":                                     &net.DNSError{Name: "private.example.registry.example"},
		"TLS certificate verification failed":                   &tls.CertificateVerificationError{Err: errors.New("not valid for private.example")},
		"request or response was invalid (*errors.errorString)": errors.New(`malformed HTTP response "private.example"`),
	} {
		require.EqualError(t, httperror.Redact(newClientError(cause)), expected)
	}
}

func TestCauseCanStillBeMatched(t *testing.T) {
	require.ErrorIs(t, httperror.Redact(newClientError(context.Canceled)), context.Canceled)
}
