package smtp_test

import (
	"bytes"
	"errors"
	"io"
	"net"
	"strings"
	"testing"

	gosmtp "github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/mail"
	"hearthwatch/server/internal/provider/smtp"
	"hearthwatch/server/test/fake"
)

var message = mail.Message{
	To:      "o'neill+shop@example.com",
	Subject: "New security alert — open the app",
	Body:    "You didn’t ask for £5.\n\nhttps://hearthwatch.example/" + strings.Repeat("a=", 100) + "\n",
}

func sendThroughRelay(t *testing.T, mailbox *fake.Mailbox, host string) error {
	relay, err := fake.StartSMTPServer(mailbox)
	require.NoError(t, err)
	t.Cleanup(relay.Close)
	relay.Config.Host = host
	sender, err := smtp.New(relay.Config)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestMailArrivesUnchanged(t *testing.T) {
	mailbox := &fake.Mailbox{}

	require.NoError(t, sendThroughRelay(t, mailbox, "127.0.0.1"))

	require.Equal(t, []mail.Message{message}, mailbox.GetMessages())
}

func TestRelayIsGivenTheSenderDomainInsteadOfTheHostName(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	var transcript bytes.Buffer
	relay := gosmtp.NewServer(gosmtp.BackendFunc(func(*gosmtp.Conn) (gosmtp.Session, error) { return acceptingSession{}, nil }))
	relay.Debug = &transcript
	go relay.Serve(listener) //nolint:errcheck // Serve returns only when Shutdown closes the listener.
	sender, err := smtp.New(smtp.Config{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "hello@sender.example"})
	require.NoError(t, err)

	require.NoError(t, sender.Send(t.Context(), message))

	require.NoError(t, relay.Shutdown(t.Context()))
	require.Contains(t, transcript.String(), "EHLO sender.example")
	require.Regexp(t, `Message-ID: <\w+@sender\.example>`, transcript.String())
}

type acceptingSession struct{}

func (acceptingSession) Reset()                                 {}
func (acceptingSession) Logout() error                          { return nil }
func (acceptingSession) Mail(string, *gosmtp.MailOptions) error { return nil }
func (acceptingSession) Rcpt(string, *gosmtp.RcptOptions) error { return nil }
func (acceptingSession) Data(io.Reader) error                   { return nil }

func TestNamedHostMustOfferTLS(t *testing.T) {
	require.ErrorContains(t, sendThroughRelay(t, &fake.Mailbox{}, "localhost"), "STARTTLS")
}

func TestRefusalDoesNotQuoteTheRecipient(t *testing.T) {
	mailbox := &fake.Mailbox{}
	mailbox.SetFailure(errors.New("no mailbox for " + message.To))

	err := sendThroughRelay(t, mailbox, "127.0.0.1")

	require.ErrorContains(t, err, "SMTP code 554")
	require.NotContains(t, err.Error(), "neill")
}
