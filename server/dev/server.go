package main

import (
	"context"
	"net/http"
	"net/url"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"ringwell/internal/app"
	"ringwell/internal/config"
	"ringwell/internal/httpapi"
)

const (
	devSecretKey           = "ringwell-development-key-not-a-secret"
	preflightMaxAgeSeconds = 600
)

// devServer is the app together with its stand-ins. Each area's setUp method runs before the app
// exists: it changes config and options, adds routes, and defers the rest through onAppCreated.
type devServer struct {
	flags   flags
	config  config.Config
	options app.Options
	// routes serves the paths under /dev/. They need no token, and errors are mapped as in the API.
	routes *echo.Echo
	// app is nil until the onAppCreated hooks run.
	app      *app.App
	appHooks []func(context.Context) error
}

func newDevServer(parsed flags, databaseURL, publicURL string) (*devServer, error) {
	environment := env.ToMap(os.Environ())
	environment["DATABASE_URL"] = databaseURL
	environment["PUBLIC_URL"] = publicURL
	environment["SECRET_KEY"] = devSecretKey
	environment["DATA_DIRECTORY"] = parsed.DataDirectory
	settings, err := config.Parse(environment)
	if err != nil {
		return nil, err
	}
	routes := echo.New()
	routes.HTTPErrorHandler = httpapi.HandleError
	return &devServer{flags: parsed, config: settings, routes: routes}, nil
}

// onAppCreated registers a hook that runs after the app is wired and before it serves.
func (d *devServer) onAppCreated(hook func(context.Context) error) {
	d.appHooks = append(d.appHooks, hook)
}

// start sets up the stand-ins, which run until ctx ends, and creates the app.
func (d *devServer) start(ctx context.Context) (err error) {
	for _, setUp := range []func(context.Context) error{d.setUpAccount, d.setUpChat, d.setUpSMS, d.setUpTranscript, d.setUpCarrier, d.setUpCall} {
		if err := setUp(ctx); err != nil {
			return err
		}
	}
	if d.app, err = app.New(ctx, d.config, d.options); err != nil {
		return err
	}
	for _, hook := range d.appHooks {
		if err := hook(ctx); err != nil {
			return err
		}
	}
	d.routes.Logger = d.app.Logger
	d.routes.Pre(allowLoopbackOrigins())
	d.app.Echo.Pre(allowLoopbackOrigins())
	router := http.NewServeMux()
	router.Handle("/dev/", d.routes)
	router.Handle("/", d.app.Handler)
	d.app.Handler = router
	return nil
}

// allowLoopbackOrigins lets the preview, which has an origin of its own, call the server.
func allowLoopbackOrigins() echo.MiddlewareFunc {
	return middleware.CORSWithConfig(middleware.CORSConfig{
		UnsafeAllowOriginFunc: func(_ *echo.Context, origin string) (string, bool, error) {
			parsed, err := url.Parse(origin)
			return origin, err == nil && config.IsLoopbackHost(parsed.Hostname()), nil
		},
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		ExposeHeaders: []string{"*"},
		MaxAge:        preflightMaxAgeSeconds,
	})
}
