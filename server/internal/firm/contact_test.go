package firm

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseSiteFindsTheOwner(t *testing.T) {
	inputsByKey := map[string][]string{
		"acme.co.uk": {
			"acme.co.uk", " WWW.ACME.CO.UK. ", "https://login.acme.co.uk:8443/a?b#c", "hxxps://acme[.]co[.]uk", "<https://acme.co.uk>",
			"ac\u200bme.co.uk", "ａｃｍｅ.co.uk", "“acme.co.uk”", "http:/acme.co.uk",
		},
		"other.example": {
			"https://acme.co.uk@other.example", "acme.co.uk.other.example", `https://other.example\@acme.co.uk`,
			"other.example/acme.co.uk", "other.example#@acme.co.uk",
		},
		"xn--cme-5cd.example":            {"\u0430cme.example", "xn--cme-5cd.example"},
		"acme.pages.dev":                 {"https://www.acme.pages.dev/invest"},
		"acme.wordpress.com":             {"acme.wordpress.com/about"},
		"facebook.com/acme":              {"https://m.facebook.com/Acme/?ref=share"},
		"facebook.com/profile.php?id=12": {"facebook.com/profile.php?ref=share&id=12"},
		"203.0.113.7":                    {"http://203.0.113.7/login"},
	}
	for expected, inputs := range inputsByKey {
		for _, input := range inputs {
			parsed, err := parseSite(input)

			require.NoError(t, err, input)
			assert.Equal(t, expected, parsed.key, input)
		}
	}
}

func TestParseSiteRejectsOtherText(t *testing.T) {
	inputs := []string{"", "acme", "co.uk", "acme ltd.com", "acme.example/ other.example", "ftp://acme.example", "javascript:alert(1)", "0113.496.0000", "acme..example", "www.acme", "N.A"}
	for _, input := range inputs {
		_, err := parseSite(input)

		require.ErrorIs(t, err, errInvalidWebsite, input)
	}
}

func TestParseSiteMarksSharedHosts(t *testing.T) {
	for _, input := range []string{"acme.github.io", "pages.dev", "acme.uk.com", "acme.weebly.com", "sites.google.com/view/acme", "linktr.ee/acme", "bit.ly/a1"} {
		parsed, err := parseSite(input)

		require.NoError(t, err, input)
		assert.True(t, parsed.isShared, input)
	}
}

func TestParseEmailAcceptsPastedForms(t *testing.T) {
	inputs := []string{" Sam@Acme.Example ", "mailto:sam@acme.example", "Sam Jones <sam@acme.example>", `"boss@bank.example" <sam@acme.example>`, "<sam@acme[.]example>", "sam@acme.example <sam@acme.example>"}
	for _, input := range inputs {
		parsed, err := parseEmail(input)

		require.NoError(t, err, input)
		assert.Equal(t, "sam@acme.example", parsed.address, input)
	}
}

func TestParseEmailRejectsOtherText(t *testing.T) {
	for _, input := range []string{"acme.example", "sam@acme", "sam@acme.example@other.example", "sam@acme.example, jo@other.example", "sam@acme.example/other.example"} {
		_, err := parseEmail(input)

		require.ErrorIs(t, err, errInvalidEmail, input)
	}
}

func TestParseEmailRejectsASecondAddress(t *testing.T) {
	inputs := []string{
		"jo@other.example, Sam <sam@acme.example>", `jo@other.example, "Sam" <sam@acme.example>`,
		"jo@other.example <sam@acme.example>", "sam@acme.example (jo@other.example).",
	}
	for _, input := range inputs {
		_, err := parseEmail(input)

		require.ErrorIs(t, err, errInvalidEmail, input)
	}
}

func TestParsePhoneAcceptsPrintedForms(t *testing.T) {
	inputs := []string{
		"0113 496 0000", "(0113) 496-0000", "+44 113 496 0000", "+44 (0)113 496 0000", "0044 113 496 0000", "441134960000",
		"+4401134960000", "1134960000", "tel:0113.496.0000", "0113\u00a0496\u20110000 ext. 12", "\u202a+44 113 496 0000\u202c",
		"Tel. 0113 496 0000", "Phone: (+44) 113 496 0000",
	}
	for _, input := range inputs {
		phone, err := parsePhone(input)

		require.NoError(t, err, input)
		assert.Equal(t, "+441134960000", phone, input)
	}
}

func TestParsePhoneKeepsAnotherCountryCode(t *testing.T) {
	phone, err := parsePhone("+1 134 960 0000")

	require.NoError(t, err)
	assert.Equal(t, "+11349600000", phone)
}

func TestParsePhoneRejectsOtherText(t *testing.T) {
	for _, input := range []string{"159", "call me", "0113 496 0000 0207 946 0000", "+44"} {
		_, err := parsePhone(input)

		require.ErrorIs(t, err, errInvalidPhone, input)
	}
}

func TestParsePhoneRejectsAUKNumberOfTheWrongLength(t *testing.T) {
	for _, input := range []string{"496 0000", "0113 496 000", "0113 496 00000", "+44 20 7946 000", "0113 496 0000 x 07700900123"} {
		_, err := parsePhone(input)

		require.ErrorIs(t, err, errInvalidPhone, input)
	}
}

func TestFormatPhone(t *testing.T) {
	for _, expected := range []string{"020 7946 0000", "0113 496 0000", "0161 496 0000", "01632 960000", "07700 900000", "0808 157 0000", "0163296000", "+11349600000"} {
		phone, err := parsePhone(expected)

		require.NoError(t, err)
		assert.Equal(t, expected, formatPhone(phone))
	}
}

func TestNameKeyIgnoresCasePunctuationAndLegalForm(t *testing.T) {
	assert.Equal(t, getNameKey("O’Neil & Sons P.L.C."), getNameKey("the oneil and sons limited"))
}

func TestNameKeyIgnoresASpelledOutLegalForm(t *testing.T) {
	assert.Equal(t, getNameKey("Acme plc"), getNameKey("Acme Public Limited Company"))
}

func TestGetSearchText(t *testing.T) {
	expectedByName := map[string]string{
		"Acme Capital Limited": "Acme Capital", "Acme, Ltd.": "Acme", "A.B.Capital": "A.B.Capital", "A/B Capital": "A/B Capital",
		"https://www.acme.example/offer?token=1": "acme.example", "sam@acme.example": "acme.example", "Acme / Apex (clone of a firm)": "Acme",
	}
	for name, expected := range expectedByName {
		assert.Equal(t, expected, getSearchText(name), name)
	}
}

func TestParseQueryNumbers(t *testing.T) {
	expectedNumbers := map[string][2]string{
		"999001": {"999001", "00999001"}, "FRN: 999 001": {"999001", "00999001"}, "01234567": {"", "01234567"},
		"sc1234": {"", "SC001234"}, "Company no. NI 012345": {"", "NI012345"}, "IP28137R": {"", "IP28137R"},
		"FCA registration number 999001.": {"999001", "00999001"}, "FRN-999001": {"999001", "00999001"},
		"Companies House reg. no. 01234567": {"", "01234567"}, "ipc12345": {"", "IPC12345"},
		"O2": {}, "Acme 2000": {}, "123456789": {},
	}
	for query, expected := range expectedNumbers {
		referenceNumber, companyNumber := parseQueryNumbers(query)

		assert.Equal(t, expected, [2]string{referenceNumber, companyNumber}, query)
	}
}

func FuzzNormalisationIsIdempotent(f *testing.F) {
	for _, seed := range []string{"hxxps://WWW.acme[.]co.uk/a", "t.me/Acme?id=1", "\u0430cme.example", "Sam <sam@acme.example>", "+44 (0)113 496 0000"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if parsed, err := parseSite(text); err == nil && !parsed.isShared && !parsed.isIPAddress {
			reparsed, err := parseSite(parsed.key)
			require.NoError(t, err)
			assert.Equal(t, parsed.key, reparsed.key)
			assert.Regexp(t, `^[a-z0-9.-]+$`, parsed.key)
		}
		if email, err := parseEmail(text); err == nil {
			assert.Contains(t, email.address, "@"+email.site.host)
		}
		if phone, err := parsePhone(text); err == nil {
			reparsed, err := parsePhone(phone)
			require.NoError(t, err)
			assert.Equal(t, phone, reparsed)
		}
	})
}
