package spool_test

import (
	"io"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/clock"
	"ringwell/internal/files"
	"ringwell/internal/spool"
)

// fixture is a store with one recording in progress.
type fixture struct {
	store     *spool.Store
	writer    *spool.Writer
	id        uuid.UUID
	clock     *clock.Fake
	directory string
}

func startRecording(t *testing.T) fixture {
	t.Helper()
	f := fixture{id: uuid.New(), clock: clock.NewFake(), directory: t.TempDir()}
	blobs, err := files.NewBlobStore(f.directory, []byte("secret key"))
	require.NoError(t, err)
	f.store = spool.NewStore(blobs, f.clock, slog.New(slog.DiscardHandler))
	f.writer = f.store.NewWriter(f.id)
	f.writer.StartFlushing()
	return f
}

func (f fixture) writeText(t *testing.T, text string) {
	t.Helper()
	_, err := io.WriteString(f.writer, text)
	require.NoError(t, err)
}

func (f fixture) writePart(t *testing.T, text string) {
	t.Helper()
	f.writeText(t, text)
	f.clock.Advance(spool.FlushInterval)
}

func (f fixture) readText(t *testing.T) string {
	t.Helper()
	content, err := f.store.Read(f.id)
	require.NoError(t, err)
	return string(content)
}

func (f fixture) listFiles(t *testing.T) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(f.directory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestRead_ReturnsTheFlushedPartsOfAnUnclosedRecording(t *testing.T) {
	f := startRecording(t)

	f.writePart(t, "first ")
	f.writePart(t, "second ")
	f.writeText(t, "pending")

	assert.Equal(t, "first second ", f.readText(t))
}

func TestRead_ReturnsNoContentForASilentRecording(t *testing.T) {
	f := startRecording(t)

	assert.Empty(t, f.readText(t))
}

func TestRead_ReportsARecordingThatWasNeverStored(t *testing.T) {
	f := startRecording(t)

	_, err := f.store.Read(uuid.New())

	require.ErrorIs(t, err, fs.ErrNotExist)
}

func TestWriter_StoresNoPlaintext(t *testing.T) {
	f := startRecording(t)

	f.writePart(t, "quarterly invoice")

	require.Len(t, f.listFiles(t), 2)
	for _, path := range f.listFiles(t) {
		stored, err := os.ReadFile(path)
		require.NoError(t, err)
		assert.NotContains(t, string(stored), "quarterly invoice")
	}
}

func TestWriter_KeepsTheDataOfAFailedFlush(t *testing.T) {
	f := startRecording(t)
	movedDirectory := filepath.Join(t.TempDir(), "moved")
	require.NoError(t, os.Rename(f.directory, movedDirectory))
	f.writePart(t, "first ")
	require.NoError(t, os.Rename(movedDirectory, f.directory))

	f.writePart(t, "second")

	assert.Equal(t, "first second", f.readText(t))
}

func TestClose_StoresThePendingData(t *testing.T) {
	f := startRecording(t)
	f.writePart(t, "first ")
	f.writeText(t, "pending")

	require.NoError(t, f.writer.Close())

	assert.Equal(t, "first pending", f.readText(t))
}

func TestClose_StopsFlushing(t *testing.T) {
	f := startRecording(t)

	require.NoError(t, f.writer.Close())

	assert.Zero(t, f.clock.CountTimers())
}

func TestDelete_RemovesEveryPart(t *testing.T) {
	f := startRecording(t)
	f.writePart(t, "first ")
	f.writePart(t, "second")
	require.NoError(t, f.writer.Close())

	require.NoError(t, f.store.Delete(f.id))

	assert.Empty(t, f.listFiles(t))
}

func TestDelete_RemovesCorruptedParts(t *testing.T) {
	f := startRecording(t)
	f.writePart(t, "first")
	require.NoError(t, f.writer.Close())
	for _, path := range f.listFiles(t) {
		require.NoError(t, os.WriteFile(path, []byte("corrupted"), 0o600))
	}

	require.NoError(t, f.store.Delete(f.id))

	assert.Empty(t, f.listFiles(t))
}
