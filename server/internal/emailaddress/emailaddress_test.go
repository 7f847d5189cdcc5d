package emailaddress

import (
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestNormaliseAcceptsAddressesAsPeopleTypeThem(t *testing.T) {
	for input, expected := range map[string]string{
		"Ann@Example.COM":             "ann@example.com",
		" ann@example.com\n":          "ann@example.com",
		"\u00a0ann@example.com":       "ann@example.com",
		"\u202aann@example.com\u202c": "ann@example.com",
		"ann.lee+shop@example.co.uk":  "ann.lee+shop@example.co.uk",
		"o'neill@example.ie":          "o'neill@example.ie",
		"ann@bücher.example":          "ann@xn--bcher-kva.example",
	} {
		address, err := Normalise(input)

		require.NoError(t, err, input)
		require.Equal(t, expected, address)
	}
}

func TestNormaliseRefusesTextThatIsNotOneAddress(t *testing.T) {
	for _, input := range []string{
		"", "ann", "ann@", "@example.com", "ann@example", "ann@@example.com", "ann lee@example.com", "ann..lee@example.com",
		"Ann <ann@example.com>", "ann@example.com,bob@example.com", "ann@example.com\r\nBcc: bob@example.com",
		"ann@example.com.", "ann@-example.com", "ann@127.0.0.1", strings.Repeat("a", 65) + "@example.com",
	} {
		_, err := Normalise(input)

		require.ErrorIs(t, err, ErrInvalid, input)
	}
}

func FuzzNormalise(f *testing.F) {
	for _, seed := range []string{"Ann+a@Example.com ", "ann@bücher.example", "a@b", "<a@b.example>"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		address, err := Normalise(input)
		if err != nil {
			return
		}
		again, err := Normalise(address)
		require.NoError(t, err)
		require.Equal(t, address, again)
		parsed, err := netmail.ParseAddress(address)
		require.NoError(t, err)
		require.Equal(t, address, parsed.Address)
	})
}
