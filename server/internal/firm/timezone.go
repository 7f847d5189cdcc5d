package firm

import (
	"fmt"
	"time"
	_ "time/tzdata" // The production image may have no zone database.
)

// UKTimeZone is the zone of the FCA's timestamps and of the dates that users see.
var UKTimeZone = mustLoadLocation("Europe/London")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(fmt.Sprintf("load time zone %q: %v", name, err))
	}
	return location
}
