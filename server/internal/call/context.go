package call

import (
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
)

const maxExcerptLength = 200

// GetCallerContext returns the actor's latest answered call or text with the outside party of call.
// It reads only the actor's own transcripts and the messages that the actor may see.
func (s *Service) GetCallerContext(ctx context.Context, call pbx.CallRef) (apitypes.CallerContext, error) {
	remote, err := remotePartyProcedure.Call(ctx, s.bus, call)
	if err != nil || remote.IsColleague() || remote.Number == "" {
		return apitypes.CallerContext{}, err
	}
	found, err := gorm.G[apitypes.CallerContext](s.db).Raw(`
		SELECT kind, occurred_at, nullif(left(excerpt, @maxLength), '') AS excerpt, duration_sec FROM (
			(SELECT 'call' AS kind, calls.started_at AS occurred_at, calls.duration_sec,
				split_part(transcripts.summary, E'\n', 1) AS excerpt
			FROM calls LEFT JOIN transcripts ON transcripts.call_id = calls.id
			WHERE calls.user_id = @userID AND remote_number = @number AND state = 'ended' AND answered_at IS NOT NULL
			ORDER BY calls.started_at DESC LIMIT 1)
			UNION ALL
			SELECT 'text', latest.sent_at, NULL, latest.body
			FROM conversations CROSS JOIN LATERAL (
				SELECT sent_at, body FROM visible_messages
				WHERE viewer_id = @userID AND conversation_id = conversations.id AND kind = 'text' AND deleted_at IS NULL
					AND (sender_number IS NULL OR sender_number = @number)
				ORDER BY sequence_number DESC LIMIT 1) latest
			WHERE conversations.organization_id = @organizationID AND conversations.external_numbers @> ARRAY[CAST(@number AS text)]
		) candidates
		ORDER BY occurred_at DESC LIMIT 1`,
		sql.Named("organizationID", call.Actor.OrganizationID),
		sql.Named("userID", call.Actor.UserID),
		sql.Named("number", remote.Number),
		sql.Named("maxLength", maxExcerptLength)).Find(ctx)
	if err != nil {
		return apitypes.CallerContext{}, fmt.Errorf("find caller context of call %s: %w", call.CallID, err)
	}
	if len(found) == 0 {
		return apitypes.CallerContext{}, nil
	}
	return found[0], nil
}
