package mediatest

import (
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// EventLog records the events of an engine or a trunk.
type EventLog[Event any] struct {
	mutex  sync.Mutex
	events []Event
}

// Append records event. It suits an OnEvent option.
func (l *EventLog[Event]) Append(event Event) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.events = append(l.events, event)
}

// List returns the events so far, oldest first.
func (l *EventLog[Event]) List() []Event {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.Clone(l.events)
}

// WaitFor waits until the log contains expected.
func (l *EventLog[Event]) WaitFor(t testing.TB, expected Event) {
	t.Helper()
	require.EventuallyWithT(t, func(collect *assert.CollectT) { assert.Contains(collect, l.List(), expected) }, Timeout, PollInterval/5)
}

// WaitForEvents waits until log contains at least count events of type Selected, and returns all of them.
func WaitForEvents[Selected, Event any](t testing.TB, log *EventLog[Event], count int) []Selected {
	t.Helper()
	require.Eventually(t, func() bool { return len(SelectEvents[Selected](log)) >= count }, Timeout, PollInterval/5)
	return SelectEvents[Selected](log)
}

// SelectEvents returns the events of type Selected in log, oldest first.
func SelectEvents[Selected, Event any](log *EventLog[Event]) []Selected {
	var selected []Selected
	for _, event := range log.List() {
		if event, isSelected := any(event).(Selected); isSelected {
			selected = append(selected, event)
		}
	}
	return selected
}
