package testutil

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/trunk/trunktest"
)

// WriteCertificate returns a PEM file with a self-signed certificate for 127.0.0.1 and its key.
// The file also serves as a client's certificate authority.
func WriteCertificate(t testing.TB) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "certificate.pem")
	require.NoError(t, trunktest.WriteCertificate(path))
	return path
}
