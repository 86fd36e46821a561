package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
)

func TestReaction_CountsEachUserOnce(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "Done")

	for _, reactor := range []*colleague{team.mei, team.ben, team.mei} {
		reactor.setReaction(sent.ID, "👍🏽", true).RequireStatus(t, http.StatusOK)
	}

	require.Equal(t, []apitypes.Reaction{{Emoji: "👍🏽", UserIDs: listIDs(team.mei, team.ben)}}, team.ben.getMessage(sent.ID).Reactions)
}

func TestReaction_DisappearsWithItsLastUser(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "Done")
	team.mei.setReaction(sent.ID, "❤️", true).RequireStatus(t, http.StatusOK)

	team.mei.setReaction(sent.ID, "❤️", false).RequireStatus(t, http.StatusOK)

	require.Empty(t, team.ben.getMessage(sent.ID).Reactions)
}

func TestReaction_RefusesAnythingButOneEmoji(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "Done")

	for _, text := range []string{"ok", "a", "👍👍", "👍 yes"} {
		team.mei.setReaction(sent.ID, text, true).RequireError(t, http.StatusBadRequest, "reaction_invalid")
	}
}

func TestReaction_RefusesTwentyFirstEmoji(t *testing.T) {
	team := startTeam(t)
	sent := team.ben.sendText(team.ben.openDirect(team.mei), "Done")
	for offset := range rune(20) {
		team.mei.setReaction(sent.ID, string('😀'+offset), true).RequireStatus(t, http.StatusOK)
	}

	team.mei.setReaction(sent.ID, "👍", true).RequireError(t, http.StatusConflict, "too_many_reactions")
}
