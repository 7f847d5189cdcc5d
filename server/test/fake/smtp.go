package fake

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"

	gosmtp "github.com/emersion/go-smtp"

	"hearthwatch/server/internal/mail"
	"hearthwatch/server/internal/provider/smtp"
)

// SMTPServer accepts mail on a loopback port, decodes it and passes it on.
type SMTPServer struct {
	// Config points a sender at this server.
	Config   smtp.Config
	server   *gosmtp.Server
	listener net.Listener
}

// StartSMTPServer starts a server that delivers to destination.
func StartSMTPServer(destination mail.Sender) (*SMTPServer, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	started := &SMTPServer{
		Config: smtp.Config{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Hearthwatch <hello@hearthwatch.example>"},
		server: gosmtp.NewServer(gosmtp.BackendFunc(func(*gosmtp.Conn) (gosmtp.Session, error) {
			return &smtpSession{destination: destination}, nil
		})),
		listener: listener,
	}
	go started.server.Serve(listener) //nolint:errcheck // Serve returns only when Close closes the listener.
	return started, nil
}

// Close stops the server.
func (s *SMTPServer) Close() {
	// The listener is closed separately, because Serve may not have registered it yet.
	_ = errors.Join(s.server.Close(), s.listener.Close())
}

type smtpSession struct {
	destination mail.Sender
	recipient   string
}

func (*smtpSession) Reset()                                 {}
func (*smtpSession) Logout() error                          { return nil }
func (*smtpSession) Mail(string, *gosmtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *gosmtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	message := mail.Message{To: s.recipient, Subject: subject, Body: strings.ReplaceAll(string(body), "\r\n", "\n")}
	return s.destination.Send(context.Background(), message)
}
