package main

import "context"

func (c *console) setUpHousehold(context.Context) error {
	return nil
}
