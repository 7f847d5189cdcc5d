package smtp_test

import (
	"errors"
	"strings"
	"testing"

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
