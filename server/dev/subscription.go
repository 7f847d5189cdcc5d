package main

import (
	"context"

	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/subscription"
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
	c.addControl(control{
		Title:  "Seat an account on another's plan, without an invite",
		Path:   "/seats",
		Fields: []field{{Name: "organiserEmail"}, {Name: "memberEmail"}},
		Run:    c.seatMember,
	})
	c.addProvider("stores", func(isTimingOut bool) {
		c.fakes.AppStore.SetError(getTimeoutError(isTimingOut))
		c.fakes.GooglePlay.SetError(getTimeoutError(isTimingOut))
	})
	return nil
}

func (c *console) seatMember(ctx context.Context, values input) (any, error) {
	organiser, err := c.findUser(ctx, values["organiserEmail"])
	if err != nil {
		return nil, err
	}
	member, err := c.findUser(ctx, values["memberEmail"])
	if err != nil {
		return nil, err
	}
	now := c.app.Clock.Now()
	return nil, c.app.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		plan, err := subscription.LockOrganisedSubscription(tx, organiser.ID, now)
		if err != nil {
			return err
		}
		_, err = subscription.AddMember(tx, plan.ID, member.ID, now)
		return err
	})
}
