// Package httperror makes the errors of an HTTP client safe to log.
package httperror

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/url"
	"syscall"
)

// Redact returns an error that wraps err, and whose text names only the kind of failure.
// The errors of net/http quote the request URL, a redirect's target and malformed response lines,
// any of which can hold an address, a purchase token or a checked domain.
func Redact(err error) error {
	return redactedError{cause: err}
}

type redactedError struct {
	cause error
}

func (e redactedError) Unwrap() error {
	return e.cause
}

func (e redactedError) Error() string {
	err := e.cause
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		err = urlError.Err
	}
	if errno, ok := errors.AsType[syscall.Errno](err); ok {
		return errno.Error()
	}
	if _, ok := errors.AsType[*net.DNSError](err); ok {
		return "DNS lookup failed"
	}
	if _, ok := errors.AsType[*tls.CertificateVerificationError](err); ok {
		return "TLS certificate verification failed"
	}
	for _, constantError := range []error{context.DeadlineExceeded, context.Canceled, io.EOF, io.ErrUnexpectedEOF} {
		if errors.Is(err, constantError) {
			return constantError.Error()
		}
	}
	return fmt.Sprintf("request or response was invalid (%T)", err)
}
