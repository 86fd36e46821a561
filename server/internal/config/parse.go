package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Parse reads a Config from environment, which maps variable names to values.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, describeParseError(err)
	}
	if config.DatabasePoolSize < 2 {
		return Config{}, fmt.Errorf("DATABASE_POOL_SIZE is %d, and must be at least 2", config.DatabasePoolSize)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, nil
}

// describeParseError names the variable, where the library names the struct field.
func describeParseError(err error) error {
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		if field, ok := reflect.TypeFor[Config]().FieldByName(parseError.Name); ok {
			variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			return fmt.Errorf("%s is invalid: %w", variable, parseError.Err)
		}
	}
	return fmt.Errorf("read settings: %w", err)
}
