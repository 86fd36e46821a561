package isolation_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
	"ringwell/internal/call/pbx"
	"ringwell/internal/files"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
	"ringwell/internal/testutil/calltest"
)

type resourceKind string

const (
	kindBlock         resourceKind = "block"
	kindCall          resourceKind = "call"
	kindCompanyNumber resourceKind = "company number"
	kindContact       resourceKind = "contact"
	kindConversation  resourceKind = "conversation"
	kindExtension     resourceKind = "extension"
	kindFile          resourceKind = "file"
	kindGroup         resourceKind = "contact group"
	kindMessage       resourceKind = "message"
	kindParticipant   resourceKind = "participant"
	kindSession       resourceKind = "session"
	kindUser          resourceKind = "user"
	// kindClientChosen is an id that the client picks for a new resource, and may set to an existing one.
	kindClientChosen resourceKind = "client-chosen id"
)

// kindByInputName covers every parameter and property of the contract that holds an id. The walk fails on any other.
var kindByInputName = map[string]resourceKind{
	"blockId": kindBlock, "callId": kindCall, "otherCallId": kindCall, "consultationCallId": kindCall, "before": kindCall,
	"companyNumber": kindCompanyNumber, "callerId": kindCompanyNumber,
	"contactId": kindContact, "contactIds": kindContact, "addedContactIds": kindContact, "removedContactIds": kindContact,
	"conversationId": kindConversation, "afterId": kindConversation, "defaultExtensionId": kindExtension,
	"key": kindFile, "attachmentKeys": kindFile, "groupId": kindGroup, "messageId": kindMessage, "replyToMessageId": kindMessage,
	"participantId": kindParticipant, "sessionId": kindSession, "userId": kindUser, "userIds": kindUser, "mentionedUserIds": kindUser,
	"id": kindClientChosen, "clientId": kindClientChosen, "albumId": kindClientChosen,
}

const customerNumber = "+12025550143"

// account is a user who owns a resource of every kind, each of which contains secret.
type account struct {
	*calltest.Device
	t      *testing.T
	secret string
	// ids lists the resources by kind. The first of each kind is a valid input for the account's own requests.
	ids map[resourceKind][]string
}

func createAccount(t *testing.T, server *testutil.Server, tenant *accounttest.Fixture, secret string) *account {
	user, partner := tenant.AddUser(t, "User"), calltest.Connect(t, server, tenant.AddUser(t, "Partner"), 0)
	a := &account{Device: calltest.Connect(t, server, user, 0), t: t, secret: secret, ids: map[resourceKind][]string{}}
	a.addIDs(kindUser, partner.User.ID, user.ID)
	a.addIDs(kindSession, user.Session.ID)
	a.addIDs(kindExtension, user.Extension.ID)
	a.ids[kindCompanyNumber] = []string{tenant.AddCompanyNumber(t, user).E164}
	a.createChats(server, partner)
	a.createContacts()
	a.createCalls(server, partner, calltest.Connect(t, server, tenant.AddUser(t, "Guest"), 0))
	for _, kind := range []resourceKind{kindContact, kindGroup, kindCall, kindMessage} {
		a.ids[kindClientChosen] = append(a.ids[kindClientChosen], a.ids[kind]...)
	}
	return a
}

func (a *account) addIDs(kind resourceKind, ids ...uuid.UUID) {
	a.ids[kind] = append(a.ids[kind], uuid.UUIDs(ids).Strings()...)
}

// createResource posts body to path, and records and returns the id of the response.
func (a *account) createResource(kind resourceKind, path string, body any) uuid.UUID {
	response := a.Post(a.t, path, body)
	require.Less(a.t, response.Status, http.StatusMultipleChoices, "POST %s: %s", path, response.Body)
	id := testutil.Decode[struct{ ID uuid.UUID }](a.t, response, response.Status).ID
	a.addIDs(kind, id)
	return id
}

func (a *account) createChats(server *testutil.Server, partner *calltest.Device) {
	groupID := a.createResource(kindConversation, "/conversations/group", object{"title": a.secret, "userIds": []uuid.UUID{partner.User.ID}})
	threadID := a.createResource(kindConversation, "/conversations/sms", object{"companyNumber": a.ids[kindCompanyNumber][0], "externalNumbers": []string{customerNumber}})
	directID := a.createResource(kindConversation, "/conversations/direct", object{"userId": partner.User.ID})
	for conversationID, kind := range map[uuid.UUID]string{groupID: "text", directID: "text", threadID: "comment"} {
		a.createResource(kindMessage, "/messages", object{"conversationId": conversationID, "clientId": uuid.New(), "kind": kind, "body": a.secret})
	}
	// The first file stays unattached.
	var fileID uuid.UUID
	for range 2 {
		file, err := server.Files.Store(a.t.Context(), files.Upload{
			OrganizationID: a.User.OrganizationID, UploaderID: &a.User.ID, Name: a.secret, Content: strings.NewReader(a.secret),
		})
		require.NoError(a.t, err)
		fileID = file.ID
		a.addIDs(kindFile, fileID)
	}
	a.createResource(kindMessage, "/messages", object{"conversationId": groupID, "clientId": uuid.New(), "kind": "file", "attachmentKeys": []uuid.UUID{fileID}})
}

func (a *account) createContacts() {
	phones := []object{{"label": "Mobile", "e164": customerNumber}}
	contactID := a.createResource(kindContact, "/contacts", object{"id": uuid.New(), "firstName": a.secret, "phones": phones})
	a.createResource(kindGroup, "/contact-groups", object{"id": uuid.New(), "name": a.secret, "contactIds": []uuid.UUID{contactID}})
	a.Post(a.t, "/blocks", object{"number": "+12025550199"})
	blocks := testutil.Decode[struct{ Entries []struct{ ID uuid.UUID } }](a.t, a.Get(a.t, "/blocks"), http.StatusOK)
	a.addIDs(kindBlock, blocks.Entries[0].ID)
}

// createCalls leaves a conference in progress, and a missed call with a voicemail and a transcript.
func (a *account) createCalls(server *testutil.Server, partner, guest *calltest.Device) {
	callID := a.StartCall(a.t, partner.ToTarget(), guest.ToTarget())
	a.addIDs(kindCall, callID)
	a.addIDs(kindParticipant, partner.Answer(a.t), guest.Answer(a.t))
	a.WaitForState(a.t, callID, apitypes.CallStateActive)

	missed := pbx.Record{
		CallID: uuid.New(), OrganizationID: a.User.OrganizationID, User: pbx.Party{UserID: a.User.ID},
		Remote: pbx.Party{Number: customerNumber, Name: a.secret}, Direction: apitypes.CallDirectionMissed,
		State: apitypes.CallStateEnded, EndReason: apitypes.CallEndReasonNoAnswer, StartedAt: server.Clock.Now(),
	}
	require.NoError(a.t, server.CallHistory.Save(a.t.Context(), missed))
	require.NoError(a.t, server.Voicemail.ConcludeMissedCall(a.t.Context(), missed, audio.GenerateTone(3*time.Second, 440)))
	require.NoError(a.t, server.DB.Exec(`
		INSERT INTO transcripts (id, organization_id, call_id, user_id, status, summary, started_at)
		VALUES (gen_random_uuid(), ?, ?, ?, 'ready', ?, now())`, a.User.OrganizationID, missed.CallID, a.User.ID, a.secret).Error)
	a.addIDs(kindCall, missed.CallID)
}

// parkCall leaves a call between two other users of tenant in a park slot.
func (a *account) parkCall(server *testutil.Server, tenant *accounttest.Fixture) {
	parker, caller := calltest.Connect(a.t, server, tenant.AddUser(a.t, "Parker"), 0), calltest.Connect(a.t, server, tenant.AddUser(a.t, "Caller"), 0)
	caller.StartCall(a.t, parker.ToTarget())
	parker.Post(a.t, calltest.GetPath(parker.Answer(a.t), "/park"), nil)
	a.addIDs(kindCall, a.Synchronize(a.t).ParkSlots[0].CallID)
}

// endNewCalls ends the calls that the walk has started, which also writes their history.
func (a *account) endNewCalls() {
	for _, started := range a.Synchronize(a.t).Calls {
		if started.ID.String() != a.ids[kindCall][0] {
			a.End(a.t, started.ID)
		}
	}
}
