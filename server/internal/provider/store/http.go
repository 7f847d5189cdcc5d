package store

import (
	"errors"
	"io"
	"net/http"
	"net/url"
)

const maxResponseBytes = 1 << 20

// SendRequest returns the status code and body of the response to request.
// Its error omits the URL, which holds a purchase token.
func SendRequest(client *http.Client, request *http.Request) (int, []byte, error) {
	response, err := client.Do(request)
	if err != nil {
		if urlErr, ok := errors.AsType[*url.Error](err); ok {
			return 0, nil, urlErr.Err
		}
		return 0, nil, err
	}
	defer func() { _ = response.Body.Close() }()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	return response.StatusCode, body, err
}
