package testutil

import "testing"

func applyAccountDefaults(testing.TB, *Setup) {}
