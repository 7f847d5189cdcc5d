package auth_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/server"
	"hearthwatch/server/test/testserver"
)

const address = "ann@example.com"

func requestCode(client *testserver.Client, email string) *testserver.Response {
	return client.Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: email})
}

func verifyCode(client *testserver.Client, email, code string) *testserver.Response {
	return client.Send(http.MethodPost, "/auth/verify", api.CodeVerification{Email: email, Code: code})
}

// newCodeFixture returns a server that has mailed code to address.
func newCodeFixture(t *testing.T) (s *testserver.Server, client *testserver.Client, code string) {
	s = testserver.New(t)
	client = s.NewClient()
	requestCode(client, address).RequireSuccess()
	return s, client, s.GetLatestCode(address)
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestMailedCodeSignsIn(t *testing.T) {
	t.Parallel()
	_, client, code := newCodeFixture(t)

	client.Token = testserver.Decode[api.SignIn](verifyCode(client, address, code)).Token

	require.Equal(t, address, client.GetOverview().User.Email)
}

func TestAddressWithCapitalsAndSpacesSignsInToTheSameAccount(t *testing.T) {
	t.Parallel()
	s, client, code := newCodeFixture(t)
	existing := s.SignIn(address)

	signIn := testserver.Decode[api.SignIn](verifyCode(client, " Ann@Example.COM ", code))

	require.Equal(t, existing.User.ID, signIn.User.ID)
}

func TestCodeIsStoredOnlyAsAnHMAC(t *testing.T) {
	t.Parallel()
	s, _, code := newCodeFixture(t)

	var stored model.OneTimeCode
	require.NoError(t, s.DB.Take(&stored).Error)

	require.NotContains(t, string(stored.CodeHMAC), code)
	require.NotContains(t, string(stored.SubjectHMAC), address)
}

func TestWrongCodeIsRefused(t *testing.T) {
	t.Parallel()
	_, client, code := newCodeFixture(t)

	verifyCode(client, address, getWrongCode(code)).RequireProblem(api.ProblemCodeCodeIncorrect)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	s, client, code := newCodeFixture(t)

	s.Clock.Advance(10 * time.Minute)

	verifyCode(client, address, code).RequireProblem(api.ProblemCodeCodeExpired)
}

func TestCodeWorksOnlyForItsOwnAddress(t *testing.T) {
	t.Parallel()
	_, client, code := newCodeFixture(t)

	verifyCode(client, "bob@example.com", code).RequireProblem(api.ProblemCodeCodeExpired)
}

func TestCodeSignsInOnceWhenSentSimultaneously(t *testing.T) {
	t.Parallel()
	s, client, code := newCodeFixture(t)

	counts := testserver.SendSimultaneously(20, func(int) *testserver.Response { return verifyCode(client, address, code) })

	require.Equal(t, 1, counts[""])
	require.Equal(t, 1, s.CountRows("sessions"))
}

func TestSimultaneousGuessesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	_, client, code := newCodeFixture(t)

	counts := testserver.SendSimultaneously(20, func(int) *testserver.Response { return verifyCode(client, address, getWrongCode(code)) })

	require.Equal(t, map[api.ProblemCode]int{api.ProblemCodeCodeIncorrect: 5, api.ProblemCodeCodeAttemptsExceeded: 15}, counts)
	verifyCode(client, address, code).RequireProblem(api.ProblemCodeCodeAttemptsExceeded)
}

func TestNewCodeHasItsOwnAttempts(t *testing.T) {
	t.Parallel()
	s, client, code := newCodeFixture(t)
	for range 5 {
		verifyCode(client, address, getWrongCode(code))
	}

	requestCode(client, address).RequireSuccess()

	verifyCode(client, address, s.GetLatestCode(address)).RequireSuccess()
}

func TestFailuresAreCappedAcrossCodes(t *testing.T) {
	t.Parallel()
	s, client, _ := newCodeFixture(t)
	for range 4 {
		for range 5 {
			verifyCode(client, address, getWrongCode(s.GetLatestCode(address))).RequireProblem(api.ProblemCodeCodeIncorrect)
		}
		requestCode(client, address).RequireSuccess()
	}

	verifyCode(client, address, s.GetLatestCode(address)).RequireProblem(api.ProblemCodeRateLimited)
}

func TestCodeRequestsAreLimitedPerAddressUntilTheWindowEnds(t *testing.T) {
	t.Parallel()
	s, client, _ := newCodeFixture(t)
	for range 4 {
		requestCode(client, address).RequireSuccess()
	}

	refusal := requestCode(client, address).RequireProblem(api.ProblemCodeRateLimited)
	s.Clock.Advance(time.Duration(*refusal.RetryAfterSeconds) * time.Second)

	requestCode(client, address).RequireSuccess()
}

// requestCodesAsProxy asks for 101 codes, each for a new address and forwarded for a new client.
func requestCodesAsProxy(s *testserver.Server, headerName string) (last *testserver.Response) {
	client := s.NewClient()
	for index := range 101 {
		client.Header = http.Header{headerName: {fmt.Sprintf("198.51.100.%d", index)}}
		last = requestCode(client, fmt.Sprintf("user%d@example.com", index))
	}
	return last
}

func TestForwardedForHeaderDoesNotEvadeTheClientLimit(t *testing.T) {
	t.Parallel()

	requestCodesAsProxy(testserver.New(t), "X-Forwarded-For").RequireProblem(api.ProblemCodeRateLimited)
}

func TestClientsBehindATrustedProxyHaveSeparateLimits(t *testing.T) {
	t.Parallel()
	s := testserver.New(t, func(dependencies *server.Dependencies) { dependencies.TrustedProxies = []string{"192.0.2.0/24"} })

	requestCodesAsProxy(s, "X-Forwarded-For").RequireSuccess()
}

func TestRealIPHeaderDoesNotEvadeTheClientLimitBehindATrustedProxy(t *testing.T) {
	t.Parallel()
	s := testserver.New(t, func(dependencies *server.Dependencies) { dependencies.TrustedProxies = []string{"192.0.2.0/24"} })

	requestCodesAsProxy(s, "X-Real-Ip").RequireProblem(api.ProblemCodeRateLimited)
}

func TestMailOutageDoesNotUseUpTheAddressLimit(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)
	client := s.NewClient()
	s.Mailbox.SetFailure(errors.New("relay is down"))
	for range 6 {
		requestCode(client, address).RequireProblem(api.ProblemCodeMailUnavailable)
	}

	s.Mailbox.SetFailure(nil)

	requestCode(client, address).RequireSuccess()
}

func TestInvalidAddressGetsNoMail(t *testing.T) {
	t.Parallel()
	s := testserver.New(t)

	requestCode(s.NewClient(), "Ann <ann@example.com>").RequireProblem(api.ProblemCodeInvalidEmail)

	require.Empty(t, s.Mailbox.GetMessages())
}

func TestLogHoldsNoAddressOrToken(t *testing.T) {
	t.Parallel()
	s, client, code := newCodeFixture(t)
	client.Token = testserver.Decode[api.SignIn](verifyCode(client, address, code)).Token
	client.GetOverview()
	verifyCode(client, address, "secret-text")

	for _, private := range []string{address, client.Token, "secret-text"} {
		require.NotContains(t, s.GetLog(), private)
	}
}
