package main

import "context"

func (d *devServer) setUpCarrier(context.Context) error {
	return nil
}
