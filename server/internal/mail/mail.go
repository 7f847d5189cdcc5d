// Package mail defines outgoing mail.
package mail

import "context"

// Message is a plain-text mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender delivers mail. Its errors never quote the recipient, so they can be logged.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
