package main

import "context"

func (d *devServer) setUpSMS(context.Context) error {
	return nil
}
