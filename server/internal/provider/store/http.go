package store

import (
	"io"
	"net/http"

	"hearthwatch/server/internal/provider/httperror"
)

const maxResponseBytes = 1 << 20

// SendRequest returns the status code and body of the response to request.
// Its error omits the URL, which holds a purchase token.
func SendRequest(client *http.Client, request *http.Request) (int, []byte, error) {
	response, err := client.Do(request)
	if err != nil {
		return 0, nil, httperror.Redact(err)
	}
	defer func() { _ = response.Body.Close() }()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	return response.StatusCode, body, err
}
