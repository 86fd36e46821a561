// Command dev runs the server for development and browser tests. It listens on loopback only, hands
// the server local stand-ins for its outside systems, and adds control routes under /dev/.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"os"
	"os/signal"
	"syscall"

	"github.com/alecthomas/kong"

	"ringwell/internal/database"
	"ringwell/internal/database/databasetest"
)

type flags struct {
	Listen            netip.AddrPort `default:"127.0.0.1:8080" help:"Loopback address to listen on. Port 0 selects a free port."`
	DataDirectory     string         `default:"../.dev-data"   help:"Directory of the stored files."                             type:"path"`
	TemporaryDatabase bool           `help:"Create a database at start and drop it at exit."`
	Logins            string         `help:"JSON file of the organization to provision and its test logins." type:"existingfile"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	var parsed flags
	command := kong.Parse(&parsed, kong.Name("dev"), kong.Description("The Ringwell server with local stand-ins."))
	command.FatalIfErrorf(run(ctx, parsed))
}

func run(ctx context.Context, parsed flags) (err error) {
	if !parsed.Listen.Addr().IsLoopback() {
		return fmt.Errorf("--listen is %s, and must be a loopback address", parsed.Listen)
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", parsed.Listen.String())
	if err != nil {
		return err
	}
	databaseURL, drop, err := prepareDatabase(ctx, parsed.TemporaryDatabase)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, drop(context.WithoutCancel(ctx))) }()

	server, err := newDevServer(parsed, databaseURL, "http://"+listener.Addr().String())
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(server.config.LogLevel)
	if err := server.start(ctx); err != nil {
		return err
	}
	fmt.Println("Ringwell server listening on", server.config.PublicURL)
	return server.app.Serve(ctx, listener)
}

func prepareDatabase(ctx context.Context, isTemporary bool) (url string, drop func(context.Context) error, err error) {
	url = databasetest.GetServerURL()
	if isTemporary {
		return databasetest.CreateTemporary(ctx, url)
	}
	if err := databasetest.CreateIfMissing(ctx, url); err != nil {
		return "", nil, err
	}
	return url, func(context.Context) error { return nil }, database.Migrate(ctx, url)
}
