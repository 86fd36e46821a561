package chat

import (
	"math"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/database"
	"ringwell/internal/searchtext"
)

const (
	typeDirect  = apitypes.ConversationTypeDirect
	typeGroup   = apitypes.ConversationTypeGroup
	typeChannel = apitypes.ConversationTypeChannel
	typeSMS     = apitypes.ConversationTypeSmsGroup
)

// Conversation is a row of conversations.
type Conversation struct {
	ID              uuid.UUID
	OrganizationID  uuid.UUID
	Type            apitypes.ConversationType
	UniqueKey       *string
	Title           string
	Description     string
	CompanyNumber   string
	ExternalNumbers database.Array[string]
	Revision        int64
	RosterVersion   int64
	MemberCount     int
	CreatedAt       time.Time
	ChangedAt       time.Time
}

type membershipState string

const (
	stateActive membershipState = "active"
	// statePending is a user outside an SMS thread's route who opened the thread and has not written in it.
	statePending membershipState = "pending"
	stateLeft    membershipState = "left"
	stateRemoved membershipState = "removed"
)

// unboundedSequenceNumber is the VisibleThroughSequenceNumber of an active member.
const unboundedSequenceNumber = math.MaxInt64

// Membership is a row of memberships.
type Membership struct {
	ConversationID               uuid.UUID `gorm:"primaryKey"`
	UserID                       uuid.UUID `gorm:"primaryKey"`
	State                        membershipState
	VisibleAfterSequenceNumber   int64
	VisibleThroughSequenceNumber int64
	LastReadSequenceNumber       int64
	LastReadAt                   time.Time
	Pinned                       bool
	Muted                        bool
	MarkedUnread                 bool
	Version                      int64
	JoinedAt                     time.Time
}

func (m Membership) hasLeft() bool {
	return m.State == stateLeft || m.State == stateRemoved
}

// hasLeftWhilePending relies on every other member who left having seen at least one system line.
func (m Membership) hasLeftWhilePending() bool {
	return m.State == stateLeft && m.VisibleThroughSequenceNumber == 0
}

// messageColumns is what a read selects: every column that is sent to clients.
const messageColumns = `id, conversation_id, sequence_number, revision, sender_id, sender_number, client_id,
	kind, body, file_id, reply_to_message_id, details, sent_at, edited_at, deleted_at`

// message is a row of messages. Its JSON keys are the column names, since appendMessages binds a batch as JSON.
type message struct {
	ID                uuid.UUID            `json:"id"`
	ConversationID    uuid.UUID            `json:"conversation_id"`
	SequenceNumber    int64                `json:"sequence_number"`
	Revision          int64                `json:"-"`
	SenderID          *uuid.UUID           `json:"sender_id,omitempty"`
	SenderNumber      *string              `json:"sender_number,omitempty"`
	ClientID          *uuid.UUID           `json:"client_id,omitempty"`
	Kind              apitypes.MessageKind `json:"kind"`
	Body              string               `json:"body"`
	FileID            *uuid.UUID           `json:"file_id,omitempty"`
	ReplyToMessageID  *uuid.UUID           `json:"reply_to_message_id,omitempty"`
	Details           messageDetails       `json:"details,omitzero" gorm:"serializer:json"`
	HiddenFromUserIDs []uuid.UUID          `json:"hidden_from_user_ids,omitempty" gorm:"-"`
	SearchVector      string               `json:"search_vector"`
	SentAt            time.Time            `json:"sent_at"`
	EditedAt          *time.Time           `json:"-"`
	DeletedAt         *time.Time           `json:"-"`
}

// messageDetails holds the parts that most messages lack.
type messageDetails struct {
	Attachment       *apitypes.Attachment    `json:"attachment,omitempty"`
	AlbumID          *uuid.UUID              `json:"albumId,omitempty"`
	DurationSec      *int                    `json:"durationSec,omitempty"`
	Waveform         []int                   `json:"waveform,omitempty"`
	MentionedUserIDs []uuid.UUID             `json:"mentionedUserIds,omitempty"`
	Reactions        []apitypes.Reaction     `json:"reactions,omitempty"`
	SystemEvent      *apitypes.SystemEvent   `json:"systemEvent,omitempty"`
	Deliveries       []apitypes.TextDelivery `json:"deliveries,omitempty"`
}

func (m *message) isSentBy(userID uuid.UUID) bool {
	return m.SenderID != nil && *m.SenderID == userID
}

func (m *message) getAttachmentName() string {
	if m.Details.Attachment == nil {
		return ""
	}
	return m.Details.Attachment.Name
}

type textOptOut struct {
	OrganizationID uuid.UUID `gorm:"primaryKey"`
	CompanyNumber  string    `gorm:"primaryKey"`
	ExternalNumber string    `gorm:"primaryKey"`
	CreatedAt      time.Time
}

// createOrderedID returns a time-ordered UUID, which keeps inserts at the end of a primary key index.
func createOrderedID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

func (m *message) updateSearchVector() {
	m.SearchVector = searchtext.BuildVector(m.Body, m.getAttachmentName())
}
