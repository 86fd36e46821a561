package search_test

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
)

func TestSearch_MatchesMessagesHoweverTheQueryIsTyped(t *testing.T) {
	f := createFixture(t)
	chatID := f.openDirectChat(f.Ben, f.Mei)
	bodiesByQuery := map[string]string{
		"INV mar":          "The March invoice",
		"resume":           "Her résumé",
		"請求書":              "三月の請求書です",
		"счет":             "Счёт готов",
		"فاتور":            "وصلت فاتورة",
		"2025550143":       "Call (202) 555-0143",
		"+1 415 555 0188":  "Call 4155550188",
		"o'brien & (co):*": "O'Brien & Co",
	}
	for _, body := range bodiesByQuery {
		f.sendText(f.Mei, chatID, body)
	}

	for query, body := range bodiesByQuery {
		require.Equal(t, []string{body}, listBodies(f.search(f.Ben, query)), "query %q", query)
	}
}

func TestSearch_FindsNothingForPunctuation(t *testing.T) {
	f := createFixture(t)
	f.sendText(f.Mei, f.openDirectChat(f.Ben, f.Mei), "100% done")

	require.Empty(t, listBodies(f.search(f.Ben, `%' \`)))
}

func TestSearch_OmitsMessagesSentWhileTheUserHadLeft(t *testing.T) {
	f := createFixture(t)
	channelID := f.createChannel(f.Mei, f.Ben)
	f.changeMembership(f.Ben, channelID, "leave")
	f.sendText(f.Mei, channelID, "invoice while away")
	f.changeMembership(f.Ben, channelID, "join")
	f.sendText(f.Mei, channelID, "invoice after rejoining")

	require.Equal(t, []string{"invoice after rejoining"}, listBodies(f.search(f.Ben, "invoice")))
}

func TestSearch_OmitsOtherPeoplesChats(t *testing.T) {
	f := createFixture(t)
	f.sendText(f.Mei, f.openDirectChat(f.Mei, f.Rosa), "invoice")

	require.Empty(t, listBodies(f.search(f.Ben, "invoice")))
}

func TestSearch_OmitsADeletedMessage(t *testing.T) {
	f := createFixture(t)
	message := f.sendText(f.Mei, f.openDirectChat(f.Ben, f.Mei), "invoice")
	f.Mei.Do(t, http.MethodDelete, "/messages/"+message.ID.String(), nil).RequireStatus(t, http.StatusOK)

	require.Empty(t, listBodies(f.search(f.Ben, "invoice")))
}

func TestSearch_ShowsABlockedTextOnlyToTeammates(t *testing.T) {
	f := createFixture(t)
	companyNumber := f.Accounts.AddCompanyNumber(t, f.Ben.User, f.Mei.User).E164
	f.Ben.Post(t, "/blocks", apitypes.BlockNumberRequest{Number: danaNumber}).RequireStatus(t, http.StatusCreated)

	f.receiveText(danaNumber, companyNumber, "invoice")

	require.Empty(t, listBodies(f.search(f.Ben, "invoice")))
	require.Equal(t, []string{"invoice"}, listBodies(f.search(f.Mei, "invoice")))
}

func TestSearch_FindsAFileByName(t *testing.T) {
	f := createFixture(t)
	chatID := f.openDirectChat(f.Ben, f.Mei)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("file", "content"))
	require.NoError(t, form.Close())
	upload := f.Mei.NewRequest(t, http.MethodPost, "/files?name=Quote_2041.pdf", &body)
	upload.Header.Set("Content-Type", form.FormDataContentType())
	key := testutil.Decode[apitypes.Attachment](t, f.Mei.Send(t, upload), http.StatusCreated).Key
	f.sendMessage(f.Mei, apitypes.SendMessageRequest{ConversationID: chatID, Kind: apitypes.MessageKindFile, AttachmentKeys: []uuid.UUID{key}})
	f.sendText(f.Mei, chatID, "That is quote 2041")

	files := f.searchWith(f.Ben, url.Values{"query": {"2041"}, "type": {"files"}}).Messages.Items

	require.Len(t, files, 1)
	require.Equal(t, "Quote_2041.pdf", files[0].FileName)
}

func TestSearch_FiltersMessagesByPerson(t *testing.T) {
	f := createFixture(t)
	channelID := f.createChannel(f.Mei, f.Ben, f.Rosa)
	f.sendText(f.Mei, channelID, "invoice from Mei")
	f.sendText(f.Rosa, channelID, "invoice from Rosa")
	f.sendText(f.Ben, f.openDirectChat(f.Ben, f.Mei), "invoice to Mei")

	results := f.searchWith(f.Ben, url.Values{"query": {"invoice"}, "userId": {f.Mei.ID.String()}})

	require.Equal(t, []string{"invoice to Mei", "invoice from Mei"}, listBodies(results))
}

func TestSearch_FiltersMessagesByDate(t *testing.T) {
	f := createFixture(t)
	chatID := f.openDirectChat(f.Ben, f.Mei)
	f.sendText(f.Mei, chatID, "invoice one")
	since := f.sendText(f.Mei, chatID, "invoice two").SentAt
	until := f.sendText(f.Mei, chatID, "invoice three").SentAt

	results := f.searchWith(f.Ben, url.Values{"query": {"invoice"}, "since": {since.Format(time.RFC3339Nano)}, "until": {until.Format(time.RFC3339Nano)}})

	require.Equal(t, []string{"invoice two"}, listBodies(results))
}

func TestSearch_PagesThroughMessagesWithEqualTimes(t *testing.T) {
	f := createFixture(t)
	chatID := f.openDirectChat(f.Ben, f.Mei)
	for range 32 {
		f.sendText(f.Mei, chatID, "invoice")
	}
	require.NoError(t, f.DB.Exec("UPDATE messages SET sent_at = ?", f.Clock.Now()).Error)
	parameters := url.Values{"query": {"invoice"}, "type": {"messages"}}

	parameters.Set("cursor", *f.searchWith(f.Ben, parameters).Messages.NextCursor)
	secondPage := f.searchWith(f.Ben, parameters).Messages

	require.Len(t, secondPage.Items, 2)
	require.EqualValues(t, 2, secondPage.Items[0].SequenceNumber)
	require.Nil(t, secondPage.NextCursor)
}

func TestSearch_FindsAMessageOlderThanTheRecentScan(t *testing.T) {
	f := createFixture(t)
	message := f.sendText(f.Mei, f.openDirectChat(f.Ben, f.Mei), "invoice")
	require.NoError(t, f.DB.Exec(`
		INSERT INTO messages (id, organization_id, conversation_id, sequence_number, revision, sender_id, kind, body, search_vector, sent_at)
		SELECT gen_random_uuid(), organization_id, conversation_id, 1 + n, 1 + n, sender_id, kind, 'ok', 'ok', sent_at + n * interval '1 ms'
		FROM messages, generate_series(1, 20001) AS n WHERE id = ?`, message.ID).Error)

	require.Equal(t, []string{"invoice"}, listBodies(f.search(f.Ben, "invoice")))
}

func TestSearch_CoversAUserWithHundredsOfConversations(t *testing.T) {
	f := createFixture(t)
	companyNumber := f.Accounts.AddCompanyNumber(t, f.Ben.User).E164
	for index := range 201 {
		f.receiveText(fmt.Sprintf("+1202555%04d", index), companyNumber, fmt.Sprintf("order %03d", index))
	}

	require.Equal(t, []string{"order 200"}, listBodies(f.search(f.Ben, "order 200")))
}

func TestSearch_RejectsAForgedCursor(t *testing.T) {
	f := createFixture(t)

	f.Ben.Get(t, "/search?query=a&cursor=forged").RequireError(t, http.StatusBadRequest, "invalid_request")
}
