// Command ringwell runs and administers the Ringwell server. Settings come from environment variables.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"
	_ "time/tzdata" // Embeds the time zones of organizations, which a minimal host may lack.

	"github.com/alecthomas/kong"
	"github.com/caarlos0/env/v11"

	"ringwell/internal/config"
	"ringwell/internal/provisioning"
)

type commandLine struct {
	Serve   serveCommand   `cmd:"" help:"Apply pending migrations, then serve until SIGINT or SIGTERM."`
	Migrate migrateCommand `cmd:"" help:"Apply pending database migrations."`
	Backup  backupCommand  `cmd:"" help:"Copy the database, the files and the secret key."`
	Restore restoreCommand `cmd:"" help:"Load a backup into an empty database."`
	provisioning.Commands
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)

	command := kong.Parse(&commandLine{},
		kong.Name("ringwell"),
		kong.Description("The Ringwell server. Settings are environment variables; see docs/deployment.md."),
		kong.ConfigureHelp(kong.HelpOptions{NoExpandSubcommands: true}),
		kong.BindTo(ctx, (*context.Context)(nil)),
		kong.BindSingletonProvider(func() (config.Config, error) { return config.Parse(env.ToMap(os.Environ())) }),
		kong.BindSingletonProvider(openEnvironment),
	)
	command.FatalIfErrorf(command.Run())
}
