package tlsconfig_test

import (
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ringwell/internal/clock"
	"ringwell/internal/testutil"
	"ringwell/internal/tlsconfig"
)

func TestNewServer_PresentsARenewedCertificateWithinAMinute(t *testing.T) {
	certificateFile := testutil.WriteCertificate(t)
	fake := clock.NewFake()
	settings, err := tlsconfig.NewServer(certificateFile, certificateFile, fake)
	require.NoError(t, err)
	original, err := settings.GetCertificate(nil)
	require.NoError(t, err)
	require.NoError(t, os.Rename(testutil.WriteCertificate(t), certificateFile))

	fake.Advance(time.Minute)
	renewed, err := settings.GetCertificate(nil)

	require.NoError(t, err)
	require.NotEqual(t, original.Certificate, renewed.Certificate)
}
