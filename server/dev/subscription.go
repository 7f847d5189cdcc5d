package main

import (
	"context"

	"hearthwatch/server/internal/api"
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
	return nil
}
