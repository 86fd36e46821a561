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
	certificateFile, keyFile := testutil.WriteCertificate(t)
	fake := clock.NewFake()
	settings, err := tlsconfig.NewServer(certificateFile, keyFile, fake)
	require.NoError(t, err)
	original, err := settings.GetCertificate(nil)
	require.NoError(t, err)
	renewedCertificateFile, renewedKeyFile := testutil.WriteCertificate(t)
	require.NoError(t, os.Rename(renewedCertificateFile, certificateFile))
	require.NoError(t, os.Rename(renewedKeyFile, keyFile))

	fake.Advance(time.Minute)
	renewed, err := settings.GetCertificate(nil)

	require.NoError(t, err)
	require.NotEqual(t, original.Certificate, renewed.Certificate)
}
