package spool

import (
	"bytes"
	"sync"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/clock"
)

// FlushInterval is the time between two parts, and so the most that a crash loses of a recording.
const FlushInterval = 5 * time.Second

// Writer collects one recording. It stores nothing before StartFlushing or Close, so that its owner can first
// commit the row through which the recording is found and deleted.
type Writer struct {
	store *Store
	id    uuid.UUID

	// pendingMutex is never held during I/O.
	pendingMutex sync.Mutex
	pending      []byte

	flushMutex sync.Mutex
	partCount  int
	timer      clock.Timer
	isClosed   bool
	closeErr   error
}

// NewWriter returns the Writer of recording id.
func (s *Store) NewWriter(id uuid.UUID) *Writer {
	return &Writer{store: s, id: id}
}

// Write implements io.Writer. It does not block or fail, and never divides data between two parts.
func (w *Writer) Write(data []byte) (int, error) {
	w.pendingMutex.Lock()
	defer w.pendingMutex.Unlock()
	w.pending = append(w.pending, data...)
	return len(data), nil
}

// StartFlushing stores a part now and after every FlushInterval, until Close. Call it at most once.
func (w *Writer) StartFlushing() {
	w.flushAndReschedule()
}

func (w *Writer) flushAndReschedule() {
	w.flushMutex.Lock()
	defer w.flushMutex.Unlock()
	if w.isClosed {
		return
	}
	if err := w.flush(); err != nil {
		w.store.logger.Error("store part of recording", "recording_id", w.id, "error", err)
	}
	w.timer = w.store.clock.AfterFunc(FlushInterval, w.flushAndReschedule)
}

// Close stores the rest of the recording. A repeated call returns the result of the first.
func (w *Writer) Close() error {
	w.flushMutex.Lock()
	defer w.flushMutex.Unlock()
	if w.timer != nil {
		w.timer.Stop()
	}
	if !w.isClosed {
		w.isClosed, w.closeErr = true, w.flush()
	}
	return w.closeErr
}

// flush keeps the pending data after an error. It stores the first part even if that is empty, which
// distinguishes a silent recording from a lost one.
func (w *Writer) flush() error {
	w.pendingMutex.Lock()
	part := w.pending
	w.pendingMutex.Unlock()
	if len(part) == 0 && w.partCount > 0 {
		return nil
	}
	if _, err := w.store.blobs.Write(getPartID(w.id, w.partCount), bytes.NewReader(part)); err != nil {
		return err
	}
	w.partCount++

	w.pendingMutex.Lock()
	defer w.pendingMutex.Unlock()
	w.pending = w.pending[len(part):]
	return nil
}
