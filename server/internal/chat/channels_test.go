package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
)

func TestRename_RefusesNameOfAnotherChannel(t *testing.T) {
	team := startTeam(t)
	team.ben.createChannel("sales")

	response := team.ben.rename(team.ben.createChannel("support"), "Sales")

	response.RequireError(t, http.StatusConflict, "channel_name_taken")
}

func TestCreateChannel_RefusesNameThatDiffersOnlyInCase(t *testing.T) {
	team := startTeam(t)
	team.ben.createChannel("équipe")

	response := team.mei.post("/channels", apitypes.CreateChannelRequest{Title: "#E\u0301QUIPE"})

	response.RequireError(t, http.StatusConflict, "channel_name_taken")
}

func TestCreateChannel_RefusesNameThatDiffersOnlyInInvisibleCharacters(t *testing.T) {
	team := startTeam(t)
	team.ben.createChannel("sales")

	response := team.mei.post("/channels", apitypes.CreateChannelRequest{Title: "\u202asales\u200b"})

	response.RequireError(t, http.StatusConflict, "channel_name_taken")
}

func TestCreateChannel_RefusesNameThatIsTooShortWhenTrimmed(t *testing.T) {
	response := startTeam(t).ben.post("/channels", apitypes.CreateChannelRequest{Title: " ab "})

	response.RequireError(t, http.StatusBadRequest, "title_invalid")
}

func TestListChannels_ShowsOwnOrganizationWithMemberCounts(t *testing.T) {
	team := startTeam(t)
	salesID, fieldID := team.ben.createChannel("Sales"), team.ben.createChannel("field-team")
	team.signInOutsider(t).createChannel("Sales")
	team.mei.join(fieldID)

	list := testutil.Decode[apitypes.ChannelList](t, team.mei.get("/channels"), http.StatusOK)

	require.Equal(t, []apitypes.Channel{
		{ID: fieldID, Title: "field-team", MemberCount: 2, MembershipState: new(apitypes.MembershipStateActive)},
		{ID: salesID, Title: "Sales", MemberCount: 1},
	}, list.Channels)
}

func TestJoinChannel_RefusesAnotherOrganization(t *testing.T) {
	team := startTeam(t)

	response := team.signInOutsider(t).post(buildConversationPath(team.ben.createChannel("sales"), "/join"), nil)

	response.RequireError(t, http.StatusNotFound, "conversation_not_found")
}
