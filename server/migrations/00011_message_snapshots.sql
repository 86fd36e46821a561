-- +goose Up
-- A message as a former member last saw it. The first edit or reaction after their departure writes the row.
CREATE TABLE message_snapshots (
    message_id uuid NOT NULL REFERENCES messages (id),
    user_id uuid NOT NULL REFERENCES users (id),
    body text NOT NULL,
    details jsonb,
    search_vector tsvector NOT NULL,
    edited_at timestamptz,
    PRIMARY KEY (message_id, user_id)
);

-- Returns the snapshot that viewer_id has of a message, or else its current content.
-- COST is low because an active member's queries never call it.
-- +goose StatementBegin
CREATE FUNCTION get_message_snapshot(target_id uuid, viewer_id uuid) RETURNS message_snapshots
LANGUAGE plpgsql STABLE PARALLEL SAFE COST 1 AS $$
DECLARE
    content message_snapshots;
BEGIN
    SELECT * INTO content FROM message_snapshots WHERE message_id = target_id AND user_id = viewer_id;
    IF NOT FOUND THEN
        SELECT id, viewer_id, body, details, search_vector, edited_at INTO content FROM messages WHERE id = target_id;
    END IF;
    RETURN content;
END
$$;
-- +goose StatementEnd

-- The columns are those of messages, in order. Sequence numbers and revisions come from one counter, so a
-- revision above visible_through is a change after the member's departure. CASE, unlike a join, leaves
-- every caller's plan as it is.
CREATE OR REPLACE FUNCTION list_visible_messages(membership memberships) RETURNS SETOF messages
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT id, organization_id, conversation_id, sequence_number, revision, sender_id, sender_number, client_id, kind,
        CASE WHEN revision <= membership.visible_through_sequence_number THEN body
            ELSE (get_message_snapshot(id, membership.user_id)).body END,
        file_id, reply_to_message_id,
        CASE WHEN revision <= membership.visible_through_sequence_number THEN details
            ELSE (get_message_snapshot(id, membership.user_id)).details END,
        hidden_from_user_ids,
        CASE WHEN revision <= membership.visible_through_sequence_number THEN search_vector
            ELSE (get_message_snapshot(id, membership.user_id)).search_vector END,
        sent_at,
        CASE WHEN revision <= membership.visible_through_sequence_number THEN edited_at
            ELSE (get_message_snapshot(id, membership.user_id)).edited_at END,
        deleted_at
    FROM messages
    WHERE conversation_id = membership.conversation_id
        AND sequence_number > membership.visible_after_sequence_number
        AND sequence_number <= membership.visible_through_sequence_number
        AND (hidden_from_user_ids IS NULL OR membership.user_id <> ALL (hidden_from_user_ids))
$$;

-- +goose Down
CREATE OR REPLACE FUNCTION list_visible_messages(membership memberships) RETURNS SETOF messages
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM messages
    WHERE conversation_id = membership.conversation_id
        AND sequence_number > membership.visible_after_sequence_number
        AND sequence_number <= membership.visible_through_sequence_number
        AND (hidden_from_user_ids IS NULL OR membership.user_id <> ALL (hidden_from_user_ids))
$$;
DROP FUNCTION get_message_snapshot;
DROP TABLE message_snapshots;
