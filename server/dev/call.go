package main

import "context"

func (d *devServer) setUpCall(context.Context) error {
	return nil
}
