// Package spool stores a recording while it is being made, so that a crash loses only its last seconds.
// A recording is a sequence of parts, each an encrypted blob.
package spool

import (
	"bytes"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"strconv"

	"github.com/google/uuid"

	"ringwell/internal/clock"
	"ringwell/internal/files"
)

// Store holds recordings in a files.BlobStore.
type Store struct {
	blobs  *files.BlobStore
	clock  clock.Clock
	logger *slog.Logger
}

// NewStore returns a Store.
func NewStore(blobs *files.BlobStore, timeSource clock.Clock, logger *slog.Logger) *Store {
	return &Store{blobs: blobs, clock: timeSource, logger: logger}
}

// Read returns what has been stored of recording id. The error wraps fs.ErrNotExist if it has no part.
func (s *Store) Read(id uuid.UUID) ([]byte, error) {
	var content bytes.Buffer
	for partIndex := 0; ; partIndex++ {
		part, err := s.blobs.Open(getPartID(id, partIndex))
		if errors.Is(err, fs.ErrNotExist) && partIndex > 0 {
			return content.Bytes(), nil
		}
		if err != nil {
			return nil, err
		}
		_, err = content.ReadFrom(part)
		if err := errors.Join(err, part.Close()); err != nil {
			return nil, fmt.Errorf("read part %d of recording %s: %w", partIndex, id, err)
		}
	}
}

// Delete removes recording id, whose Writer must be closed. A missing recording is not an error.
func (s *Store) Delete(id uuid.UUID) error {
	partCount, err := s.countParts(id)
	if err != nil {
		return err
	}
	// Index partCount may be an interrupted write. Descending order lets a second attempt find what the first left.
	for partIndex := partCount; partIndex >= 0; partIndex-- {
		if err := s.blobs.Delete(getPartID(id, partIndex)); err != nil {
			return err
		}
	}
	return nil
}

func (s *Store) countParts(id uuid.UUID) (int, error) {
	for partCount := 0; ; partCount++ {
		part, err := s.blobs.Open(getPartID(id, partCount))
		if errors.Is(err, fs.ErrNotExist) {
			return partCount, nil
		}
		if err == nil {
			err = part.Close()
		}
		if err != nil && !errors.Is(err, files.ErrCorrupted) {
			return 0, err
		}
	}
}

// getPartID gives the first part the id of its recording, so that a single blob is a recording too.
func getPartID(id uuid.UUID, partIndex int) uuid.UUID {
	if partIndex == 0 {
		return id
	}
	return uuid.NewSHA1(id, []byte(strconv.Itoa(partIndex)))
}
