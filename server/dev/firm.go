package main

import (
	"context"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/firm"
)

func (c *console) setUpFirms(ctx context.Context) error {
	sources := c.fakes.Firms
	for name, setFailure := range map[api.FirmSourceName]func(error){
		api.FirmSourceNameWarningList:    sources.WarningList.SetFailure,
		api.FirmSourceNameFcaRegister:    sources.Register.SetFailure,
		api.FirmSourceNameCompaniesHouse: sources.Companies.SetFailure,
		api.FirmSourceNameDomainRegistry: sources.Domains.SetFailure,
	} {
		c.addProvider(string(name), func(isTimingOut bool) { setFailure(getTimeoutError(isTimingOut)) })
	}
	return c.app.Scheduler.RunJob(ctx, firm.PollJobName)
}
