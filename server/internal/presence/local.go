package presence

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// localUser is what this node knows of a user. The zero value is a user who is not on this node.
type localUser struct {
	socketCount int
	isOnCall    bool
}

func (u localUser) isPresent() bool {
	return u.socketCount > 0 || u.isOnCall
}

// localState holds the users of this node and which of them have yet to be flushed.
type localState struct {
	mutex      sync.Mutex
	users      map[uuid.UUID]localUser
	changedIDs map[uuid.UUID]struct{}
}

func newLocalState() *localState {
	return &localState{users: map[uuid.UUID]localUser{}, changedIDs: map[uuid.UUID]struct{}{}}
}

// updateUser applies change and reports whether that can alter the user's presence.
func (s *localState) updateUser(userID uuid.UUID, change func(*localUser)) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	before := s.users[userID]
	after := before
	change(&after)
	if after == (localUser{}) {
		delete(s.users, userID)
	} else {
		s.users[userID] = after
	}
	isChanged := before.isPresent() != after.isPresent() || before.isOnCall != after.isOnCall
	if isChanged {
		s.changedIDs[userID] = struct{}{}
	}
	return isChanged
}

func (s *localState) markChanged(userIDs []uuid.UUID) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, userID := range userIDs {
		s.changedIDs[userID] = struct{}{}
	}
}

func (s *localState) listUserIDs() []uuid.UUID {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Collect(maps.Keys(s.users))
}

// changeSet lists the changed users. presentIDs is a subset of changedIDs, and onCallIDs of presentIDs.
type changeSet struct {
	changedIDs []uuid.UUID
	presentIDs []uuid.UUID
	onCallIDs  []uuid.UUID
}

// takeChanges returns the changes since the previous call.
func (s *localState) takeChanges() changeSet {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	changes := changeSet{changedIDs: slices.Collect(maps.Keys(s.changedIDs))}
	s.changedIDs = map[uuid.UUID]struct{}{}
	for _, userID := range changes.changedIDs {
		if s.users[userID].isPresent() {
			changes.presentIDs = append(changes.presentIDs, userID)
		}
		if s.users[userID].isOnCall {
			changes.onCallIDs = append(changes.onCallIDs, userID)
		}
	}
	return changes
}
