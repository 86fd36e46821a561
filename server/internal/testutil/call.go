package testutil

import "testing"

func applyCallDefaults(testing.TB, *Setup) {}
