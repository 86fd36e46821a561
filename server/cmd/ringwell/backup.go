package main

import (
	"context"
	"fmt"

	"ringwell/internal/backup"
	"ringwell/internal/config"
)

type backupCommand struct {
	Directory string `arg:""      help:"Directory to create."                                       type:"path"`
	KeyFile   string `required:"" help:"File that receives SECRET_KEY. Keep it apart from backups." placeholder:"FILE" type:"path"`
}

func (backupCommand) Help() string {
	return "Needs pg_dump. The server may keep running.\n\nExample:\n\n  ringwell backup /backups/monday --key-file /keys/ringwell.key"
}

func (c backupCommand) Run(ctx context.Context, settings config.Config) error {
	if err := backup.Create(ctx, settings, c.Directory, c.KeyFile); err != nil {
		return err
	}
	_, err := fmt.Printf("Wrote the backup to %s and its key to %s.\n", c.Directory, c.KeyFile)
	return err
}

type restoreCommand struct {
	Directory string `arg:"" help:"Directory that backup created." type:"existingdir"`
}

func (restoreCommand) Help() string {
	return "Needs pg_restore, and no running server. Every user must sign in again afterwards.\n\n" +
		"Example:\n\n  SECRET_KEY=\"$(cat /keys/ringwell.key)\" ringwell restore /backups/monday"
}

func (c restoreCommand) Run(ctx context.Context, settings config.Config) error {
	if err := backup.Restore(ctx, settings, c.Directory); err != nil {
		return err
	}
	_, err := fmt.Printf("Restored %s. Start the server; every user must sign in again.\n", c.Directory)
	return err
}
