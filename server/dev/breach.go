package main

import (
	"context"
	"errors"
	"fmt"
	"hash/crc32"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/emailaddress"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/test/fake"
)

// The sample data goes by the start of an address. Any other address is in two to four sample breaches.
const (
	noBreachPrefix     = "clean"
	allSamplesPrefix   = "varied"
	manyBreachesPrefix = "many"
	manyBreachesCount  = 200
)

func (c *console) setUpBreaches() {
	source := c.fakes.Breaches
	samples := newSampleBreaches()
	for _, breach := range samples {
		source.AddBreach(breach)
	}
	source.SetBeforeLookup(func(_ context.Context, address string) error {
		for _, breach := range pickSampleBreaches(samples, address) {
			source.AddBreach(breach, address)
		}
		return nil
	})

	c.addProvider("breaches", func(isTimingOut bool) { source.SetFailure(getTimeoutError(isTimingOut)) })
	c.addControl(control{
		Title: "Add a breach for an address",
		Path:  "/breaches",
		Fields: []field{
			{Name: "email"},
			{Name: "title", Default: "Marlow Pet Supplies"},
			{Name: "dataClasses", Default: "Email addresses, Names, Passwords"},
		},
		Run: c.addBreach,
	})
	c.engine.GET("/lookups", func(request *gin.Context) {
		request.JSON(http.StatusOK, gin.H{"count": source.GetLookupCount(request.Query("email"))})
	})
}

func (c *console) addBreach(_ context.Context, values input) (any, error) {
	address, err := emailaddress.Normalise(values["email"])
	if err != nil {
		return nil, err
	}
	if strings.TrimSpace(values["title"]) == "" {
		return nil, errors.New("title is empty")
	}
	now := c.fakes.Clock.Now()
	breach := newSampleBreach(values["title"], now.AddDate(0, 0, -12).Format(time.DateOnly), 184_302, values["dataClasses"],
		values["title"]+" confirmed that an attacker had copied its customer database.")
	breach.AddedDate, breach.ModifiedDate = now, now
	c.fakes.Breaches.AddBreach(breach, address)
	return gin.H{"name": breach.Name}, nil
}

// pickSampleBreaches gives an address the same breaches every time, always with a breach of passwords among them.
func pickSampleBreaches(samples []model.Breach, address string) []model.Breach {
	switch {
	case strings.HasPrefix(address, noBreachPrefix):
		return nil
	case strings.HasPrefix(address, allSamplesPrefix):
		return samples[:variedSampleCount]
	case strings.HasPrefix(address, manyBreachesPrefix):
		return samples
	}
	hash := int(crc32.ChecksumIEEE([]byte(address)) >> 1)
	start := 1 + hash%(variedSampleCount-3)
	return append([]model.Breach{samples[0]}, samples[start:start+1+hash/10%3]...)
}

const variedSampleCount = 9

// newSampleBreaches returns an invented catalogue of manyBreachesCount breaches.
func newSampleBreaches() []model.Breach {
	stealerLog := newSampleBreach("Stealer Logs, Spring 2026", "2026-04-02", 23_118_640, "Email addresses, Passwords",
		"Passwords that malware had captured from infected computers were found for sale online.")
	stealerLog.Domain, stealerLog.IsStealerLog = nil, true
	spamList := newSampleBreach("Bulk Mail List", "2022-06-30", 88_402_117, "Email addresses, Names, Physical addresses",
		"A list used to send spam was left open on the internet. No website was broken into.")
	spamList.Domain, spamList.IsSpamList = nil, true
	unverified := newSampleBreach("Pixel Quest Forum", "2017-02-11", 301_554, "Email addresses, IP addresses, Passwords, Usernames",
		"Data said to come from the gaming forum was traded online. Its source could not be confirmed.")
	unverified.IsVerified = false
	socialNetwork := newSampleBreach("Chatterly", "2021-04-03", 52_907_215, "Dates of birth, Email addresses, Names, Phone numbers, Social media profiles",
		"Public profiles were copied from the social network and matched with their owners’ phone numbers.")
	socialNetwork.Attribution = new("Example Security Research")

	samples := []model.Breach{
		newSampleBreach("Thistle & Thread", "2026-09-14", 1_204_877, "Email addresses, Names, Passwords, Phone numbers, Physical addresses",
			"The clothing shop’s customer database was copied and posted on a hacking forum. The passwords were weakly protected."),
		newSampleBreach("Parcelwing", "2025-11-20", 3_650_912, "Email addresses, Names, Phone numbers, Physical addresses",
			"A fault in the courier’s tracking page exposed the contact details of people who had received a parcel."),
		socialNetwork,
		newSampleBreach("Tickethall", "2024-05-18", 742_093, "Email addresses, Names, Partial credit card data, Purchases",
			"Order records were taken from the ticket seller, including each card’s type, expiry date and last four digits."),
		spamList,
		newSampleBreach("Brightwater Loans", "2023-03-07", 96_410, "Bank account numbers, Dates of birth, Email addresses, Government issued IDs, Names",
			"A ransomware group published loan applications that it had taken from the lender."),
		stealerLog,
		unverified,
		newSampleBreach("Stridewell", "2019-08-25", 8_311_760, "Email addresses, Genders, Passwords, Security questions and answers",
			"Account details from the fitness app were offered for sale a year after they were taken."),
	}
	places := strings.Fields("Alder Birch Cedar Dove Elm Fern Gorse Hazel Ivy Juniper Kestrel Larch Maple Nettle Otter Poppy Quince Rowan Sorrel Teasel")
	trades := strings.Fields("Books Cycles Energy Games Holidays Lettings Motors Music Recipes Telecom")
	for index := len(samples); index < manyBreachesCount; index++ {
		title := places[index%len(places)] + " " + trades[index/len(places)]
		date := fmt.Sprintf("%d-%02d-15", 2012+index%14, 1+index%12)
		dataClasses := strings.Join(samples[index%variedSampleCount].DataClasses, ",")
		samples = append(samples, newSampleBreach(title, date, int64(index)*7_919, dataClasses, "Customer records from "+title+" were posted online."))
	}
	return samples
}

// newSampleBreach takes breachDate as YYYY-MM-DD, and dataClasses separated by commas.
func newSampleBreach(title, breachDate string, accountCount int64, dataClasses, description string) model.Breach {
	name := strings.Join(strings.FieldsFunc(title, func(r rune) bool { return strings.ContainsRune(" &,", r) }), "")
	date, err := time.Parse(time.DateOnly, breachDate)
	if err != nil {
		panic(err)
	}
	breach := fake.NewBreach(name)
	breach.Title, breach.Description, breach.AccountCount = title, description, accountCount
	breach.Domain = new(strings.ToLower(name) + ".example")
	breach.BreachDate, breach.AddedDate, breach.ModifiedDate = date, date.Add(40*clock.Day), date.Add(40*clock.Day)
	breach.DataClasses = []string{}
	for dataClass := range strings.SplitSeq(dataClasses, ",") {
		breach.DataClasses = append(breach.DataClasses, strings.TrimSpace(dataClass))
	}
	return breach
}
