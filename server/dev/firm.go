package main

import "context"

func (c *console) setUpFirms(context.Context) error {
	return nil
}
