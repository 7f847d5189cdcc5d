package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
)

// Client is one phone.
type Client struct {
	Token string
	User  api.User
	// Header is added to each request.
	Header  http.Header
	t       testing.TB
	handler http.Handler
}

// NewClient returns a client of handler, without a session.
func NewClient(t testing.TB, handler http.Handler) *Client {
	return &Client{t: t, handler: handler}
}

// Response is a reply that matches openapi.yaml.
type Response struct {
	Status int
	Header http.Header
	Body   string
	t      testing.TB
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	openapi3filter.RegisterBodyDecoder("text/html", openapi3filter.PlainBodyDecoder)
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

// Send makes a request. body is sent as it is if it is a string, and otherwise as JSON unless it is nil.
// It is safe to call from several goroutines.
func (c *Client) Send(method, path string, body any) *Response {
	c.t.Helper()
	var encoded []byte
	if text, isString := body.(string); isString {
		encoded = []byte(text)
	} else if body != nil {
		var err error
		encoded, err = json.Marshal(body)
		assert.NoError(c.t, err)
	}
	request := httptest.NewRequest(method, path, bytes.NewReader(encoded))
	maps.Copy(request.Header, c.Header)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	recorder := httptest.NewRecorder()
	c.handler.ServeHTTP(recorder, request)

	assert.NoError(c.t, validateResponse(request, recorder), "response to %s %s", method, path)
	return &Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.String(), t: c.t}
}

func validateResponse(request *http.Request, recorder *httptest.ResponseRecorder) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		if recorder.Code == http.StatusNotFound {
			return nil
		}
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 recorder.Code,
		Header:                 recorder.Header(),
		Body:                   io.NopCloser(bytes.NewReader(recorder.Body.Bytes())),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

// GetProblemCode returns the code of an error response, or "" for a success.
func (r *Response) GetProblemCode() api.ProblemCode {
	r.t.Helper()
	if r.Status < http.StatusBadRequest {
		return ""
	}
	var body api.Problem
	assert.NoError(r.t, json.Unmarshal([]byte(r.Body), &body), r.Body)
	return body.Code
}

// RequireSuccess requires a 2xx status.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, r.Body)
}

// RequireProblem requires an error response with code, and returns its body.
func (r *Response) RequireProblem(code api.ProblemCode) api.Problem {
	r.t.Helper()
	require.Equal(r.t, code, r.GetProblemCode(), "status %d: %s", r.Status, r.Body)
	var body api.Problem
	require.NoError(r.t, json.Unmarshal([]byte(r.Body), &body))
	return body
}

// Decode requires a 2xx status, and returns the body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal([]byte(response.Body), &body))
	return body
}

// SendSimultaneously calls send from count goroutines, and counts the responses by problem code, with "" for success.
func SendSimultaneously(count int, send func(index int) *Response) map[api.ProblemCode]int {
	codes := make([]api.ProblemCode, count)
	var requests sync.WaitGroup
	for index := range count {
		requests.Go(func() { codes[index] = send(index).GetProblemCode() })
	}
	requests.Wait()
	countsByCode := map[api.ProblemCode]int{}
	for _, code := range codes {
		countsByCode[code]++
	}
	return countsByCode
}

// GetOverview reads the overview.
func (c *Client) GetOverview() api.Overview {
	c.t.Helper()
	return Decode[api.Overview](c.Send(http.MethodGet, "/overview", nil))
}

// AddOwnProfile registers the user's own profile, as an adult.
func (c *Client) AddOwnProfile(displayName string) uuid.UUID {
	c.t.Helper()
	return c.addProfile(api.ProfileInput{DisplayName: displayName, IsAdult: true})
}

// AddManagedProfile registers a managed profile, as an adult.
func (c *Client) AddManagedProfile(displayName string) uuid.UUID {
	c.t.Helper()
	return c.addProfile(api.ProfileInput{DisplayName: displayName, IsAdult: true, Managed: true})
}

func (c *Client) addProfile(input api.ProfileInput) uuid.UUID {
	c.t.Helper()
	profileID := uuid.New()
	c.Send(http.MethodPut, "/profiles/"+profileID.String(), input).RequireSuccess()
	return profileID
}

// AddEmail adds address to profileID, and returns the email's id.
func (c *Client) AddEmail(profileID uuid.UUID, address string) uuid.UUID {
	c.t.Helper()
	return Decode[api.AddedEmail](c.Send(http.MethodPost, "/profiles/"+profileID.String()+"/emails", api.EmailInput{Address: address})).ID
}

// CheckEmail runs an on-screen check.
func (c *Client) CheckEmail(emailID uuid.UUID) *Response {
	c.t.Helper()
	return c.Send(http.MethodPost, "/emails/"+emailID.String()+"/checks", nil)
}

// SetWatchConsent gives or withdraws the consent of profileID.
func (c *Client) SetWatchConsent(profileID uuid.UUID, granted bool) *Response {
	c.t.Helper()
	return c.Send(http.MethodPut, "/profiles/"+profileID.String()+"/watch-consent", api.WatchConsent{Granted: granted})
}
