-- +goose Up
-- Every send updates a row of this table. The free space keeps those updates heap-only.
CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    type text NOT NULL CHECK (type IN ('direct', 'group', 'channel', 'sms_group')),
    -- The sorted user ids of a direct chat, the case-folded name of a channel,
    -- or the company number and sorted external numbers of an SMS thread.
    unique_key text,
    title text NOT NULL DEFAULT '',
    description text NOT NULL DEFAULT '',
    company_number text NOT NULL DEFAULT '',
    external_numbers text[] NOT NULL DEFAULT '{}',
    -- The counter that sequence numbers and message revisions are taken from.
    revision bigint NOT NULL DEFAULT 0,
    -- Increases when the set of active members, or of those who muted, changes.
    roster_version bigint NOT NULL DEFAULT 0,
    member_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    changed_at timestamptz NOT NULL,
    UNIQUE (organization_id, type, unique_key),
    CHECK ((type = 'group') = (unique_key IS NULL))
) WITH (fillfactor = 70);
CREATE INDEX conversations_external_numbers_idx ON conversations USING gin (external_numbers);

CREATE TABLE memberships (
    conversation_id uuid NOT NULL REFERENCES conversations (id),
    user_id uuid NOT NULL REFERENCES users (id),
    -- 'pending': opened an SMS thread from outside its route and has not written in it yet.
    state text NOT NULL CHECK (state IN ('active', 'pending', 'left', 'removed')),
    -- The member sees the sequence numbers in (visible_after, visible_through].
    -- visible_through is the largest bigint while the member is active.
    visible_after_sequence_number bigint NOT NULL,
    visible_through_sequence_number bigint NOT NULL,
    last_read_sequence_number bigint NOT NULL,
    last_read_at timestamptz NOT NULL,
    pinned boolean NOT NULL DEFAULT false,
    muted boolean NOT NULL DEFAULT false,
    marked_unread boolean NOT NULL DEFAULT false,
    version bigint NOT NULL DEFAULT 0,
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, conversation_id)
);
CREATE INDEX memberships_conversation_id_idx ON memberships (conversation_id);

-- organization_id, conversation_id and sender_id have no foreign keys: the only statement that inserts
-- messages joins the locked conversation row, and each key would add a lookup to every send.
CREATE TABLE messages (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    sequence_number bigint NOT NULL,
    revision bigint NOT NULL,
    sender_id uuid,
    sender_number text,
    client_id uuid,
    kind text NOT NULL CHECK (kind IN ('text', 'image', 'file', 'audio', 'comment', 'system')),
    body text NOT NULL,
    file_id uuid,
    reply_to_message_id uuid,
    -- attachment, albumId, durationSec, waveform, mentionedUserIds, reactions, systemEvent and deliveries,
    -- in the shapes of the API. NULL for a plain text.
    details jsonb,
    -- The members who blocked sender_number when the message arrived.
    hidden_from_user_ids uuid[],
    -- The body and the attachment's name. Empty for deleted and system messages.
    search_vector tsvector NOT NULL,
    sent_at timestamptz NOT NULL,
    edited_at timestamptz,
    deleted_at timestamptz,
    UNIQUE (conversation_id, sequence_number),
    UNIQUE (sender_id, client_id),
    CHECK ((sender_id IS NULL) <> (sender_number IS NULL)),
    CHECK (kind <> 'comment' OR file_id IS NULL)
);
-- Catch-up finds new messages by sequence number, so only changed ones are indexed by revision.
CREATE INDEX messages_changed_idx ON messages (conversation_id, revision) WHERE revision > sequence_number;
CREATE INDEX messages_attachments_idx ON messages (conversation_id, sequence_number) WHERE file_id IS NOT NULL;
CREATE UNIQUE INDEX messages_file_id_idx ON messages (file_id) WHERE file_id IS NOT NULL;
CREATE INDEX messages_organization_sent_at_idx ON messages (organization_id, sent_at);
CREATE INDEX messages_search_vector_idx ON messages USING gin (search_vector);

-- The one definition of what a member may see. The planner inlines it, so a LATERAL call
-- with ORDER BY and LIMIT is a bounded index scan.
CREATE FUNCTION list_visible_messages(membership memberships) RETURNS SETOF messages
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM messages
    WHERE conversation_id = membership.conversation_id
        AND sequence_number > membership.visible_after_sequence_number
        AND sequence_number <= membership.visible_through_sequence_number
        AND (hidden_from_user_ids IS NULL OR membership.user_id <> ALL (hidden_from_user_ids))
$$;

-- The same scope across conversations. Always filter it by viewer_id.
CREATE VIEW visible_messages AS
SELECT memberships.user_id AS viewer_id, messages.*
FROM memberships, list_visible_messages(memberships) AS messages;

CREATE TABLE text_opt_outs (
    organization_id uuid NOT NULL REFERENCES organizations (id),
    company_number text NOT NULL,
    external_number text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (organization_id, company_number, external_number)
);

-- +goose Down
DROP TABLE text_opt_outs;
DROP VIEW visible_messages;
DROP FUNCTION list_visible_messages;
DROP TABLE messages, memberships, conversations;
