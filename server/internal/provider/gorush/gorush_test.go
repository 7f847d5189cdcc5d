package gorush

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/watch"
)

const successJSON = `{"success":"ok","counts":1,"logs":[]}`

// sendPush sends one push to a gateway that answers with replyBody, and returns the request's body.
func sendPush(t *testing.T, platform api.PushPlatform, replyBody string) (requestBody string, err error) {
	bodies := make(chan []byte, 1)
	gateway := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "POST /api/push", request.Method+" "+request.URL.Path)
		body, _ := io.ReadAll(request.Body)
		bodies <- body
		_, _ = io.WriteString(writer, replyBody)
	}))
	defer gateway.Close()
	err = New(Config{URL: gateway.URL, Topic: "uk.example.app"}).Send(t.Context(), api.PushToken{Platform: platform, Token: "ab12"}, "Hello")
	return string(<-bodies), err
}

func TestIOSPushHasTheTopic(t *testing.T) {
	body, err := sendPush(t, api.PushPlatformIos, successJSON)

	require.NoError(t, err)
	require.JSONEq(t, `{"notifications":[{"tokens":["ab12"],"platform":1,"topic":"uk.example.app","priority":"high","message":"Hello"}]}`, body)
}

func TestAndroidPushHasNoTopic(t *testing.T) {
	body, err := sendPush(t, api.PushPlatformAndroid, successJSON)

	require.NoError(t, err)
	require.JSONEq(t, `{"notifications":[{"tokens":["ab12"],"platform":2,"priority":"high","message":"Hello"}]}`, body)
}

func TestUnregisteredTokenIsGone(t *testing.T) {
	_, err := sendPush(t, api.PushPlatformIos, `{"success":"ok","counts":1,"logs":[{"type":"failed-push","error":"Unregistered"}]}`)

	require.ErrorIs(t, err, watch.ErrPushTokenGone)
}

func TestOtherFailuresKeepTheToken(t *testing.T) {
	for name, replyBody := range map[string]string{
		"wrong APNs environment": `{"success":"ok","counts":1,"logs":[{"type":"failed-push","error":"BadDeviceToken"}]}`,
		"disabled platform":      `{"success":"ok","counts":0,"logs":[]}`,
		"HTML":                   "<html></html>",
	} {
		_, err := sendPush(t, api.PushPlatformIos, replyBody)

		require.Error(t, err, name)
		require.NotErrorIs(t, err, watch.ErrPushTokenGone, name)
	}
}
