// Package chat holds conversations, memberships and messages: direct chats, groups, channels and SMS threads.
package chat

import (
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"

	"ringwell/internal/clock"
	"ringwell/internal/events"
	"ringwell/internal/files"
)

// Dependencies are the arguments of NewService.
type Dependencies struct {
	DB     *gorm.DB
	Bus    *events.Bus
	Clock  clock.Clock
	Logger *slog.Logger
	Files  *files.Service
}

// Service implements the chat operations. It is safe for concurrent use, also by several nodes.
type Service struct {
	db     *gorm.DB
	bus    *events.Bus
	clock  clock.Clock
	logger *slog.Logger
	files  *files.Service

	rosters   *lru.Cache[uuid.UUID, *roster]
	sendQueue *sendQueue
	// carrier is nil when texting is not set up.
	carrier TextCarrier
}

// NewService returns a Service that refuses texts until SetTextCarrier is called.
func NewService(dependencies Dependencies) (*Service, error) {
	rosters, err := lru.New[uuid.UUID, *roster](rosterCacheSize)
	if err != nil {
		return nil, fmt.Errorf("create roster cache: %w", err)
	}
	service := &Service{
		db:      dependencies.DB,
		bus:     dependencies.Bus,
		clock:   dependencies.Clock,
		logger:  dependencies.Logger,
		files:   dependencies.Files,
		rosters: rosters,
	}
	service.sendQueue = &sendQueue{flush: service.storeBatch}
	rosterChanged.Subscribe(service.bus, func(conversationID uuid.UUID) { rosters.Remove(conversationID) })
	events.Interrupted.Subscribe(service.bus, func(struct{}) { rosters.Purge() })
	return service, nil
}
