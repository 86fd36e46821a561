package main

import "context"

func (d *devServer) setUpTranscript(context.Context) error {
	return nil
}
