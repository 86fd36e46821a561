package testutil

import (
	"testing"

	"ringwell/internal/media/mediatest"
)

func applyCallDefaults(_ testing.TB, setup *Setup) {
	setup.Config.Media = mediatest.NewSettings()
}
