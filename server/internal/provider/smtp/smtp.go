// Package smtp sends mail through an SMTP relay.
package smtp

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/netip"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"hearthwatch/server/internal/mail"
)

const (
	// timeout bounds a stalled relay, for which go-mail ignores the context's deadline.
	timeout         = 8 * time.Second
	implicitTLSPort = 465
)

// Config is read from the environment.
type Config struct {
	Host     string `env:"SMTP_HOST,required,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// From is an address, with or without a display name.
	From string `env:"SMTP_FROM,required,notEmpty"`
}

// Sender implements mail.Sender.
type Sender struct {
	client *gomail.Client
	from   string
	// domain is the domain of from. It replaces this machine's host name, which recipients would see in the headers.
	domain string
}

// New returns a sender. It requires TLS unless Host is a loopback IP address.
func New(config Config) (*Sender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	domain := from.Address[strings.LastIndex(from.Address, "@")+1:]
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(timeout), gomail.WithHELO(domain)}
	if config.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	if address, err := netip.ParseAddr(config.Host); err == nil && address.IsLoopback() {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: config.From, domain: domain}, nil
}

// Send implements mail.Sender.
func (s *Sender) Send(ctx context.Context, message mail.Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if errors.Join(outgoing.From(s.from), outgoing.To(message.To)) != nil {
		return errors.New("send mail: the recipient is not a valid address")
	}
	outgoing.SetMessageIDWithValue(rand.Text() + "@" + s.domain)
	outgoing.Subject(message.Subject)
	outgoing.SetGenHeader("Auto-Submitted", "auto-generated")
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := s.client.DialAndSendWithContext(ctx, outgoing)
	// The text of a SendError quotes the recipient.
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send mail: %s: SMTP code %d", sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
