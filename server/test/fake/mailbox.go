package fake

import (
	"context"
	"regexp"
	"slices"
	"sync"

	"hearthwatch/server/internal/mail"
)

var codePattern = regexp.MustCompile(`code is ([0-9]{6})`)

// Mailbox is a mail.Sender that keeps what it is sent.
type Mailbox struct {
	// OnReceive, if set before the first Send, is called with each message.
	OnReceive func(mail.Message)

	mutex    sync.Mutex
	messages []mail.Message
	failure  error
}

// Send implements mail.Sender.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.failure != nil {
		return m.failure
	}
	m.messages = append(m.messages, message)
	if m.OnReceive != nil {
		m.OnReceive(message)
	}
	return nil
}

// SetFailure makes Send return err, until it is called with nil.
func (m *Mailbox) SetFailure(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.failure = err
}

// GetMessages returns every message, oldest first.
func (m *Mailbox) GetMessages() []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]mail.Message{}, m.messages...)
}

// GetMessagesTo returns the messages sent to address, oldest first.
func (m *Mailbox) GetMessagesTo(address string) []mail.Message {
	return slices.DeleteFunc(m.GetMessages(), func(message mail.Message) bool { return message.To != address })
}

// GetLatestCode returns the six-digit code that was last mailed to address, or "".
func (m *Mailbox) GetLatestCode(address string) string {
	for _, message := range slices.Backward(m.GetMessagesTo(address)) {
		if match := codePattern.FindStringSubmatch(message.Body); match != nil {
			return match[1]
		}
	}
	return ""
}
