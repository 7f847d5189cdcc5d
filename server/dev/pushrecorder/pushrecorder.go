// Package pushrecorder is the watch.PushSender for development and tests.
package pushrecorder

import (
	"context"
	"sync"

	"hearthwatch/server/internal/api"
)

// Push is a recorded push.
type Push struct {
	Platform api.PushPlatform `json:"platform"`
	Token    string           `json:"token"`
	Text     string           `json:"text"`
}

// Recorder keeps the pushes that it is sent.
type Recorder struct {
	mutex   sync.Mutex
	pushes  []Push
	failure error
}

// Send implements watch.PushSender.
func (r *Recorder) Send(_ context.Context, token api.PushToken, text string) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.failure != nil {
		return r.failure
	}
	r.pushes = append(r.pushes, Push{Platform: token.Platform, Token: token.Token, Text: text})
	return nil
}

// SetFailure makes Send return err, until it is called with nil.
func (r *Recorder) SetFailure(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.failure = err
}

// GetPushes returns every push, oldest first.
func (r *Recorder) GetPushes() []Push {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]Push{}, r.pushes...)
}
