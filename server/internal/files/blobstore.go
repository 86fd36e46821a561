// Package files stores uploads, encrypted at rest, and provides the blob store that other packages use for audio.
package files

import (
	"crypto/cipher"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"filippo.io/age"
	"github.com/google/uuid"

	"ringwell/internal/apperror"
)

const (
	directoryMode      = 0o700
	temporaryDirectory = "tmp"
)

// ErrCorrupted reports a blob that fails authentication.
var ErrCorrupted = apperror.New(apperror.KindInternal, "file_corrupted",
	"stored file was modified, or was written with another secret key")

// BlobStore keeps byte streams in a directory in the age format. Several nodes may share the directory.
type BlobStore struct {
	directory      string
	wrappingCipher cipher.AEAD
}

// NewBlobStore creates directory if needed. The encryption key is derived from secretKey.
func NewBlobStore(directory string, secretKey []byte) (*BlobStore, error) {
	wrappingCipher, err := deriveWrappingCipher(secretKey)
	if err != nil {
		return nil, err
	}
	if err := os.MkdirAll(filepath.Join(directory, temporaryDirectory), directoryMode); err != nil {
		return nil, fmt.Errorf("create blob directory: %w", err)
	}
	return &BlobStore{directory: directory, wrappingCipher: wrappingCipher}, nil
}

// Write stores content as blob id and returns its size. After an error nothing is stored.
func (s *BlobStore) Write(id uuid.UUID, content io.Reader) (int64, error) {
	writer, err := s.Create(id)
	if err != nil {
		return 0, err
	}
	size, err := io.Copy(writer, content)
	if err != nil {
		return 0, errors.Join(fmt.Errorf("write blob %s: %w", id, err), writer.Abort())
	}
	return size, writer.Close()
}

// Create starts blob id, which exists once the writer's Close returns nil.
func (s *BlobStore) Create(id uuid.UUID) (*BlobWriter, error) {
	file, err := os.Create(s.getTemporaryPath(id))
	if err != nil {
		return nil, fmt.Errorf("create blob %s: %w", id, err)
	}
	writer := &BlobWriter{file: file, path: s.getPath(id)}
	writer.encryptor, err = age.Encrypt(file, keyWrapper{s.wrappingCipher, id})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("encrypt blob %s: %w", id, err), writer.Abort())
	}
	return writer, nil
}

// Open returns the plaintext of blob id. The error wraps fs.ErrNotExist when there is no such blob,
// and ErrCorrupted when its header or last chunk was modified. Other chunks are authenticated as they are read.
func (s *BlobStore) Open(id uuid.UUID) (*Blob, error) {
	file, err := os.Open(s.getPath(id))
	if err != nil {
		return nil, fmt.Errorf("open blob %s: %w", id, err)
	}
	info, err := file.Stat()
	if err != nil {
		return nil, errors.Join(fmt.Errorf("stat blob %s: %w", id, err), file.Close())
	}
	plaintext, size, err := age.DecryptReaderAt(file, info.Size(), keyWrapper{s.wrappingCipher, id})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("decrypt blob %s: %w: %w", id, ErrCorrupted, err), file.Close())
	}
	return &Blob{SectionReader: io.NewSectionReader(plaintext, 0, size), Closer: file}, nil
}

// Delete removes blob id, and what an interrupted write of it left behind. A missing blob is not an error.
func (s *BlobStore) Delete(id uuid.UUID) error {
	for _, path := range []string{s.getTemporaryPath(id), s.getPath(id)} {
		if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("delete blob %s: %w", id, err)
		}
	}
	return nil
}

// getPath spreads blobs over 256 subdirectories by the last byte of id, which is random in every UUID version.
func (s *BlobStore) getPath(id uuid.UUID) string {
	name := id.String()
	return filepath.Join(s.directory, name[len(name)-2:], name)
}

func (s *BlobStore) getTemporaryPath(id uuid.UUID) string {
	return filepath.Join(s.directory, temporaryDirectory, id.String())
}

// Blob is the seekable plaintext of a stored blob.
type Blob struct {
	*io.SectionReader
	io.Closer
}

// BlobWriter encrypts a blob as it is written. Call either Close or Abort.
type BlobWriter struct {
	file      *os.File
	encryptor io.WriteCloser
	path      string
}

// Write implements io.Writer.
func (w *BlobWriter) Write(plaintext []byte) (int, error) {
	return w.encryptor.Write(plaintext)
}

// Close makes the blob durable and visible. After an error nothing is stored.
func (w *BlobWriter) Close() error {
	if err := w.commit(); err != nil {
		return errors.Join(fmt.Errorf("commit blob %s: %w", filepath.Base(w.path), err), w.Abort())
	}
	return w.file.Close()
}

// Abort discards what was written.
func (w *BlobWriter) Abort() error {
	return errors.Join(w.file.Close(), os.Remove(w.file.Name()))
}

func (w *BlobWriter) commit() error {
	if err := w.encryptor.Close(); err != nil {
		return err
	}
	if err := w.file.Sync(); err != nil {
		return err
	}
	directory := filepath.Dir(w.path)
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	if err := os.Rename(w.file.Name(), w.path); err != nil {
		return err
	}
	return syncDirectory(directory)
}

func syncDirectory(path string) error {
	directory, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
