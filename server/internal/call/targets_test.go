package call_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/organization"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
	"ringwell/internal/testutil/calltest"
)

func TestStartCall_ShowsTheDialedExtensionOfAUserWithSeveral(t *testing.T) {
	f := calltest.Start(t)
	f.AddExtension(t, f.Ben.User, "310")

	f.Mei.StartCall(t, calltest.ToNumber("310"))

	assert.Equal(t, "310", f.Ben.WaitForRing(t).Extension)
}

func TestStartCall_PresentsTheCallersDefaultExtension(t *testing.T) {
	f := calltest.Start(t)
	added := f.AddExtension(t, f.Mei.User, "310")
	f.Mei.Do(t, http.MethodPatch, "/me", map[string]uuid.UUID{"defaultExtensionId": added.ID}).RequireStatus(t, http.StatusOK)

	f.Mei.StartCall(t, f.Ben.ToTarget())

	assert.Equal(t, new("310"), f.Ben.WaitForRing(t).Remote.Extension)
}

func TestStartCall_RejectsAnUnusableNumber(t *testing.T) {
	f := calltest.Start(t)
	for _, example := range []struct {
		number         string
		expectedStatus int
		expectedCode   string
	}{
		{"999", http.StatusNotFound, "unknown_extension"},
		{"555-0143", http.StatusBadRequest, "invalid_number"},
		{"911", http.StatusBadRequest, "emergency_number"},
		{calltest.CustomerNumber, http.StatusConflict, "outside_calls_unavailable"},
	} {
		t.Run(example.number, func(t *testing.T) {
			f.Mei.RequestCall(t, calltest.ToNumber(example.number)).RequireError(t, example.expectedStatus, example.expectedCode)
		})
	}
}

func TestStartCall_RejectsAUserOfAnotherOrganization(t *testing.T) {
	f := calltest.Start(t)
	otherTenantUser := accounttest.CreateOrganization(t, f.Server.DB, 1).Users[0]

	response := f.Mei.RequestCall(t, apitypes.CallTarget{UserID: &otherTenantUser.ID})

	response.RequireError(t, http.StatusNotFound, "not_found")
}

func TestStartCall_RejectsADeactivatedUser(t *testing.T) {
	f := calltest.Start(t)
	require.NoError(t, organization.SetUserActive(t.Context(), f.Server.DB, f.Ben.User.User, false))

	response := f.Mei.RequestCall(t, calltest.ToNumber(f.Ben.User.Extension.Number))

	response.RequireError(t, http.StatusNotFound, "unknown_extension")
}

func TestStartCall_RequiresTargetsOrAConversation(t *testing.T) {
	f := calltest.Start(t)

	response := f.Mei.Post(t, "/calls", apitypes.StartCallRequest{ID: uuid.New()})

	response.RequireError(t, http.StatusBadRequest, "invalid_request")
}

func TestStartCall_InvitesTheMembersOfAGroupChat(t *testing.T) {
	f := calltest.Start(t)
	request := apitypes.CreateGroupConversationRequest{UserIDs: []uuid.UUID{f.Ben.User.ID, f.Mei.User.ID}}
	group := testutil.Decode[apitypes.Conversation](t, f.Rosa.Post(t, "/conversations/group", request), http.StatusCreated)

	response := f.Rosa.Post(t, "/calls", apitypes.StartCallRequest{ID: uuid.New(), ConversationID: &group.ID})

	assert.Len(t, testutil.Decode[apitypes.CallSnapshot](t, response, http.StatusCreated).Participants, 3)
	assert.True(t, f.Ben.WaitForRing(t).IsConference)
}

func TestStartCall_RejectsAConversationOfOthers(t *testing.T) {
	f := calltest.Start(t)
	direct, err := f.Server.Chat.OpenDirectConversation(t.Context(), f.Ben.User.Actor, f.Mei.User.ID)
	require.NoError(t, err)

	response := f.Rosa.Post(t, "/calls", apitypes.StartCallRequest{ID: uuid.New(), ConversationID: &direct.ID})

	response.RequireError(t, http.StatusNotFound, "not_found")
}
