package main

import "context"

func (d *devServer) setUpChat(context.Context) error {
	return nil
}
