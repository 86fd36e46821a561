package main

import "context"

func (d *devServer) setUpAccount(context.Context) error {
	return nil
}
