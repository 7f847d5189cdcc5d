package main

import (
	"context"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/test/fake"
)

func (c *console) setUpSubscriptions(context.Context) error {
	c.addControl(control{
		Title:  "Grant a plan to an account",
		Path:   "/plans",
		Fields: []field{{Name: "email"}, {Name: "tier", Default: "household", Options: []string{"single", "household", "extended"}}},
		Run: func(ctx context.Context, values input) (any, error) {
			user, err := c.findUser(ctx, values["email"])
			if err != nil {
				return nil, err
			}
			return nil, c.fakes.GrantPlan(ctx, c.app, user.ID, api.SubscriptionTier(values["tier"]))
		},
	})
	c.addControl(control{
		Title:  "Change an account's plan at the store",
		Path:   "/store-events",
		Fields: []field{{Name: "email"}, {Name: "event", Options: []string{"cancel", "grace", "refund"}}},
		Run: func(ctx context.Context, values input) (any, error) {
			user, err := c.findUser(ctx, values["email"])
			if err != nil {
				return nil, err
			}
			return nil, c.fakes.SendStoreEvent(ctx, c.app, user.ID, fake.StoreEvent(values["event"]))
		},
	})
	c.addProvider("stores", func(isTimingOut bool) {
		c.fakes.AppStore.SetError(getTimeoutError(isTimingOut))
		c.fakes.GooglePlay.SetError(getTimeoutError(isTimingOut))
	})
	return nil
}
