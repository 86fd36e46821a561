package files

import (
	"bytes"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"testing"
	"testing/iotest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// plaintext spans four of age's 64 KiB chunks.
var plaintext = bytes.Repeat([]byte("quarterly invoice "), 12_000)

func createStoreWithBlob(t *testing.T) (*BlobStore, uuid.UUID) {
	t.Helper()
	store, err := NewBlobStore(t.TempDir(), []byte("secret key"))
	require.NoError(t, err)
	id := uuid.New()
	_, err = store.Write(id, bytes.NewReader(plaintext))
	require.NoError(t, err)
	return store, id
}

func openBlob(t *testing.T, store *BlobStore, id uuid.UUID) *Blob {
	t.Helper()
	blob, err := store.Open(id)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, blob.Close()) })
	return blob
}

func readCiphertext(t *testing.T, store *BlobStore, id uuid.UUID) []byte {
	t.Helper()
	ciphertext, err := os.ReadFile(store.getPath(id))
	require.NoError(t, err)
	return ciphertext
}

func TestBlobStore_ReturnsWrittenBytes(t *testing.T) {
	store, id := createStoreWithBlob(t)

	content, err := io.ReadAll(openBlob(t, store, id))

	require.NoError(t, err)
	require.Equal(t, plaintext, content)
}

func TestBlobStore_StoresNoPlaintext(t *testing.T) {
	store, id := createStoreWithBlob(t)

	require.NotContains(t, string(readCiphertext(t, store, id)), "invoice")
}

func TestBlobStore_RefusesModifiedChunk(t *testing.T) {
	store, id := createStoreWithBlob(t)
	ciphertext := readCiphertext(t, store, id)
	ciphertext[len(ciphertext)/2] ^= 1
	require.NoError(t, os.WriteFile(store.getPath(id), ciphertext, 0o600))

	_, err := io.ReadAll(openBlob(t, store, id))

	require.ErrorContains(t, err, "authenticate")
}

func TestBlobStore_RefusesTruncatedBlob(t *testing.T) {
	store, id := createStoreWithBlob(t)
	require.NoError(t, os.Truncate(store.getPath(id), 100_000))

	_, err := store.Open(id)

	require.ErrorIs(t, err, ErrCorrupted)
}

func TestBlobStore_RefusesBlobOfAnotherID(t *testing.T) {
	store, id := createStoreWithBlob(t)
	otherID := uuid.New()
	_, err := store.Write(otherID, bytes.NewReader([]byte("other")))
	require.NoError(t, err)
	require.NoError(t, os.Rename(store.getPath(id), store.getPath(otherID)))

	_, err = store.Open(otherID)

	require.ErrorIs(t, err, ErrCorrupted)
}

func TestBlobStore_RefusesAnotherSecretKey(t *testing.T) {
	store, id := createStoreWithBlob(t)
	otherStore, err := NewBlobStore(store.directory, []byte("another secret key"))
	require.NoError(t, err)

	_, err = otherStore.Open(id)

	require.ErrorIs(t, err, ErrCorrupted)
}

func TestBlobStore_LeavesNoFileAfterFailedWrite(t *testing.T) {
	store, err := NewBlobStore(t.TempDir(), []byte("secret key"))
	require.NoError(t, err)

	_, err = store.Write(uuid.New(), iotest.ErrReader(io.ErrUnexpectedEOF))

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	paths, err := filepath.Glob(filepath.Join(store.directory, "*", "*"))
	require.NoError(t, err)
	require.Empty(t, paths)
}

func TestBlobStore_DeletesBlob(t *testing.T) {
	store, id := createStoreWithBlob(t)

	require.NoError(t, store.Delete(id))

	_, err := store.Open(id)
	require.ErrorIs(t, err, fs.ErrNotExist)
}
