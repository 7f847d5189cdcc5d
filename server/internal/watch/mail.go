package watch

import (
	"fmt"
	"strings"
	"time"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/mail"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/profile"
)

var lossExplanations = map[api.WatchReason]string{
	api.WatchReasonPlanExpired:   "the plan has ended",
	api.WatchReasonOverSeatLimit: "the plan now covers fewer people",
	api.WatchReasonNoSeat:        "they no longer have a seat on the plan",
	api.WatchReasonNoPlan:        "you are no longer on a plan",
}

func newAlertMail(address string) mail.Message {
	return mail.Message{
		To:      address,
		Subject: PushText,
		Body: PushText + `

Hearthwatch has something for you to look at. To keep the details private, we show them only in the app. Open Hearthwatch on your phone and tap the bell on Home.

We never put a link in an alert, and we never ask for a password or a payment.
`,
	}
}

func newInactivityMail(user model.User, now time.Time) mail.Message {
	subject := "Open Hearthwatch to keep Watch running"
	outlook := "Watch will pause within a day."
	if remaining := user.LastOpenedAt.Add(auth.InactivityLimit).Sub(now); remaining <= 0 {
		subject, outlook = "Watch has paused", "Watch has paused, so your email addresses are not being checked."
	} else if remaining > clock.Day {
		outlook = fmt.Sprintf("Watch will pause in less than %d days.", remaining/clock.Day+1)
	}
	return mail.Message{
		To:      user.Email,
		Subject: subject,
		Body: fmt.Sprintf(`You haven’t opened Hearthwatch for %d days. %s

Watch checks for new data breaches as long as you open the app once every %d days. Just open it on your phone to keep Watch running.

This reminder may show on your phone as “%s”. A new breach shows the same words, so check your alerts while you are there.
`, now.Sub(user.LastOpenedAt)/clock.Day, outlook, auth.InactivityLimit/clock.Day, PushText),
	}
}

func newLossMail(address string, lost []profile.Details) mail.Message {
	var lines strings.Builder
	for _, details := range lost {
		name := "you"
		if details.Managed {
			name = details.DisplayName
		}
		fmt.Fprintf(&lines, "Watch has stopped for %s, because %s.\n", name, lossExplanations[api.WatchReason(details.Coverage)])
	}
	return mail.Message{
		To:      address,
		Subject: "Watch has stopped",
		Body: lines.String() + `
Those email addresses are no longer checked for new data breaches. The addresses and their past alerts are still in the app, and scam help, the check-up and the tools stay free.

To start Watch again, open Hearthwatch and go to Settings, then Plan.
`,
	}
}

func newVerificationMail(address, requester, link string) mail.Message {
	return mail.Message{
		To:      address,
		Subject: "May Hearthwatch watch this email address?",
		Body: fmt.Sprintf(`%s has asked Hearthwatch to watch this email address for data breaches.

Hearthwatch is an app that warns people when a company has lost their details, so that they can act before a scammer does.

If you agree, they will see which breaches it appears in, and what kinds of data were taken. They will not see your emails or your passwords.

To agree or refuse, open this page within %d days:
%s

Keep this email: the same page lets you stop at any time, without an account.

If you don’t know this person, ignore this email. Watch will not start unless you agree.
`, requester, confirmationLifetime/clock.Day, link),
	}
}
