package chat_test

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/testutil"
)

const (
	danaNumber = "+15551230000"
	luisNumber = "+12025550143"
)

// recordingCarrier keeps the texts that chat queues.
type recordingCarrier struct {
	lacksMMS bool
	mutex    sync.Mutex
	texts    []chat.OutboundText
}

func (c *recordingCarrier) SupportsMMS() bool { return !c.lacksMMS }

func (c *recordingCarrier) Wake() {}

func (c *recordingCarrier) EnqueueText(_ context.Context, _ *gorm.DB, text chat.OutboundText) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.texts = append(c.texts, text)
	return nil
}

func (c *recordingCarrier) listTexts() []chat.OutboundText {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return slices.Clone(c.texts)
}

// textingTeam has one company number, which routes to Ben and Mei. Rosa may use it and is outside its route.
type textingTeam struct {
	*team
	t             *testing.T
	carrier       *recordingCarrier
	companyNumber string
}

func startTextingTeam(t *testing.T) *textingTeam {
	t.Helper()
	started := &textingTeam{team: startTeam(t), t: t, carrier: &recordingCarrier{}}
	started.companyNumber = started.accounts.AddCompanyNumber(t, started.ben.User, started.mei.User).E164
	started.Chat.SetTextCarrier(started.carrier)
	return started
}

func (m *textingTeam) postThread(opener *colleague, numbers ...string) testutil.Response {
	return opener.post("/conversations/sms", apitypes.OpenSmsConversationRequest{CompanyNumber: m.companyNumber, ExternalNumbers: numbers})
}

func (m *textingTeam) openThread(opener *colleague, numbers ...string) uuid.UUID {
	return testutil.Decode[apitypes.Conversation](m.t, m.postThread(opener, numbers...), http.StatusOK).ID
}

func (m *textingTeam) buildInbound(from, body string) chat.InboundText {
	return chat.InboundText{ID: uuid.New(), From: from, To: []string{m.companyNumber}, Body: body}
}

func (m *textingTeam) receive(text chat.InboundText) {
	require.NoError(m.t, m.Chat.ReceiveText(m.t.Context(), text))
}

func (m *textingTeam) receiveText(from, body string) {
	m.receive(m.buildInbound(from, body))
}

// receiveGroupText returns Ben's only conversation after a text from the first of externalNumberCount customers.
func (m *textingTeam) receiveGroupText(externalNumberCount int, body string) apitypes.Conversation {
	numbers := listExternalNumbers(externalNumberCount)
	text := m.buildInbound(numbers[0], body)
	text.To = append(text.To, numbers[1:]...)
	m.receive(text)
	return m.ben.listConversations()[0]
}

func (m *textingTeam) receiveConsent(from string, change chat.ConsentChange) {
	text := m.buildInbound(from, "Keyword")
	text.Consent = change
	m.receive(text)
}

func (m *textingTeam) blockNumber(blocker *colleague, e164 string) {
	require.NoError(m.t, m.DB.Exec("INSERT INTO block_entries (user_id, e164, created_at) VALUES (?, ?, now())", blocker.ID, e164).Error)
}

func (m *textingTeam) setDelivery(messageID uuid.UUID, delivery apitypes.TextDelivery) {
	require.NoError(m.t, m.Chat.UpdateDeliveries(m.t.Context(), messageID, func(*gorm.DB) ([]apitypes.TextDelivery, error) {
		return []apitypes.TextDelivery{delivery}, nil
	}))
}

func buildComment(conversationID uuid.UUID, body string) apitypes.SendMessageRequest {
	request := buildText(conversationID, body)
	request.Kind = apitypes.MessageKindComment
	return request
}

func listExternalNumbers(count int) (numbers []string) {
	for index := range count {
		numbers = append(numbers, fmt.Sprintf("+120255501%02d", index))
	}
	return numbers
}
