package chat

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
)

const (
	maxBatchSize = 256
	batchTimeout = 20 * time.Second
)

// queuedSend is a validated message that waits for a group commit.
type queuedSend struct {
	row    *message
	roster *roster
	// isStored receives one value. After false, the sender falls back to its own transaction.
	isStored chan bool
}

// sendQueue groups the sends that arrive during one commit into the next. A lone send is flushed at once.
type sendQueue struct {
	flush func([]queuedSend)

	mutex      sync.Mutex
	waiting    []queuedSend
	isDraining bool
}

// submit blocks until row is committed and published, or is known to need the transactional path.
func (q *sendQueue) submit(row *message, members *roster) (isStored bool) {
	send := queuedSend{row: row, roster: members, isStored: make(chan bool, 1)}
	q.mutex.Lock()
	q.waiting = append(q.waiting, send)
	if !q.isDraining {
		q.isDraining = true
		go q.drain()
	}
	q.mutex.Unlock()
	return <-send.isStored
}

func (q *sendQueue) drain() {
	for batch := q.takeBatch(); len(batch) > 0; batch = q.takeBatch() {
		q.flush(batch)
	}
}

func (q *sendQueue) takeBatch() []queuedSend {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	size := min(len(q.waiting), maxBatchSize)
	batch := q.waiting[:size]
	q.waiting = q.waiting[size:]
	q.isDraining = size > 0
	return batch
}

// storeBatch commits batch and publishes it in order. A repeated clientId fails the whole statement;
// each send then takes the transactional path, which also reports any other cause to its sender.
func (s *Service) storeBatch(batch []queuedSend) {
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	groups := groupByConversation(batch)
	if err := appendMessages(s.db.WithContext(ctx), groups, s.clock.Now()); err != nil {
		s.logger.Debug("store batch of messages", "error", err)
	}
	for _, send := range batch {
		group := groups[send.row.ConversationID]
		isStored := group.isStored && group.rosterVersion == send.roster.RosterVersion
		if isStored {
			s.bus.SendToUsers(send.roster.UserIDs, FrameMessageNew, send.row.toAPI())
			s.announceMessage(send.roster, send.row)
		} else {
			s.rosters.Remove(send.row.ConversationID)
		}
		send.isStored <- isStored
	}
}

// groupByConversation omits a send that saw another roster version than the first send of its conversation.
func groupByConversation(batch []queuedSend) map[uuid.UUID]*appendGroup {
	groups := map[uuid.UUID]*appendGroup{}
	for _, send := range batch {
		group := groups[send.row.ConversationID]
		if group == nil {
			group = &appendGroup{rosterVersion: send.roster.RosterVersion}
			groups[send.row.ConversationID] = group
		}
		if group.rosterVersion == send.roster.RosterVersion {
			group.rows = append(group.rows, send.row)
		}
	}
	return groups
}
