package fake

import (
	"time"

	"hearthwatch/server/internal/firm"
)

// NewFirmSources returns sources that hold invented firms, dated back from the time of the call.
// Websites end in ".example", and phone numbers are in Ofcom's ranges for drama.
func NewFirmSources(now func() time.Time) FirmSources {
	start := now()
	getPastTime := func(dayCount int) time.Time { return start.AddDate(0, 0, -dayCount) }
	return FirmSources{
		Register:  &FirmRegister{firmSourceState: firmSourceState{now: now}, records: sampleFirms},
		Companies: &FirmRegister{firmSourceState: firmSourceState{now: now}, records: sampleCompanies},
		Domains: &DomainRegistry{firmSourceState: firmSourceState{now: now}, registrationTimes: map[string]time.Time{
			"northgate.example":           getPastTime(4500),
			"northgate-capital.example":   getPastTime(12),
			"northgate-bonds.example":     getPastTime(40),
			"northgate-private.example":   getPastTime(700),
			"northgate-mortgages.example": getPastTime(2200),
			"harbourlight.example":        getPastTime(5200),
			"fernhill.example":            getPastTime(3000),
			"brightwell-roofing.example":  getPastTime(95),
		}},
		WarningList: &WarningList{
			firmSourceState: firmSourceState{now: now},
			feed: []firm.Warning{
				{
					ID: "1", Title: "Northgate Capital (Clone of FCA authorised firm)", IsClone: true, PublishedAt: getPastTime(1),
					Contacts:                []string{"www.northgate-bonds.example", "bonds@northgate-bonds.example", "+447700900123"},
					GenuineReferenceNumbers: []string{"999001"}, GenuineWebsites: []string{"https://northgate.example/"},
				},
				{ID: "2", Title: "Quillon Crypto Yield / QCY Markets", PublishedAt: getPastTime(2), Contacts: []string{"https://quillon-yield.example/en", "qcy-markets.example"}},
				{ID: "3", Title: "Swiftmoor Loans", PublishedAt: getPastTime(4), Contacts: []string{"swiftmoor-loans.example"}},
				{ID: "4", Title: "Aldermere Fund Recovery", PublishedAt: getPastTime(5), Contacts: []string{"aldermere-recovery.example"}},
				{ID: "5", Title: "Tarnwick Car Cover", PublishedAt: getPastTime(9)},
			},
			archive: []firm.Warning{
				{Title: "Northgate Private Wealth / northgate-private.example (clone of FCA authorised firm)", IsClone: true},
				{Title: "Larchmont Bonds (clone of FCA authorised firm)", IsClone: true},
				{Title: "Ravensmoor Binary Options"},
			},
		},
	}
}

var sampleFirms = []firm.Record{
	{
		Number: "999002", Name: "Northgate Mortgage Advice Ltd", Standing: firm.StandingLimited, Status: "Appointed representative", Location: "M1 9ZZ",
		Websites: []string{"northgate-mortgages.example"}, Phones: []string{"+441614960002"},
	},
	{
		Number: "999001", Name: "Northgate Capital Ltd", Standing: firm.StandingCurrent, Status: "Authorised", Location: "LS1 9ZZ",
		CompanyNumber: "09990001", Websites: []string{"www.northgate.example"}, Phones: []string{"+441134960001"},
		TradingNames: []string{"Larchmont Bonds", "Northgate Capital", "Northgate Direct"},
	},
	{
		Number: "999003", Name: "Harbourlight Investments Ltd", Standing: firm.StandingEnded, Status: "No longer authorised", Location: "BS1 9ZZ",
		CompanyNumber: "09990003", Websites: []string{"harbourlight.example"},
	},
	{
		Number: "999004", Name: "Fernhill Savings plc", Standing: firm.StandingCurrent, Status: "Authorised", Location: "EH1 9ZZ",
		CompanyNumber: "SC999004", Websites: []string{"fernhill.example"}, Phones: []string{"+441314960004"},
		Notices: []string{"In Administration", "CAUTION: This firm must not take new money from customers."},
	},
}

var sampleCompanies = []firm.Record{
	{
		Number: "09990001", Name: "NORTHGATE CAPITAL LIMITED", Standing: firm.StandingCurrent, Status: "active",
		Location: "1 Sample Street, Leeds, LS1 9ZZ", IncorporatedOn: time.Date(2014, time.March, 12, 0, 0, 0, 0, time.UTC),
	},
	{Number: "09990003", Name: "HARBOURLIGHT INVESTMENTS LTD", Standing: firm.StandingEnded, Status: "dissolved", Location: "3 Sample Quay, Bristol, BS1 9ZZ"},
	{Number: "SC999004", Name: "FERNHILL SAVINGS PLC", Standing: firm.StandingLimited, Status: "administration", Location: "4 Sample Row, Edinburgh, EH1 9ZZ"},
	{
		Number: "09990005", Name: "BRIGHTWELL ROOFING LTD", Standing: firm.StandingCurrent, Status: "active",
		Location: "5 Sample Road, Cardiff, CF10 9ZZ", IncorporatedOn: time.Date(2021, time.June, 1, 0, 0, 0, 0, time.UTC),
	},
	{Number: "09990006", Name: "SWIFTMOOR LOANS LTD", Standing: firm.StandingCurrent, Status: "active", Location: "6 Sample Lane, London, N1 9ZZ"},
}
