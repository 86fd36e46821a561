-- +goose Up

-- The audio is the blob whose id is call_id.
CREATE TABLE voicemails (
    call_id uuid PRIMARY KEY REFERENCES calls (id) ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    duration_sec integer NOT NULL CHECK (duration_sec > 0),
    is_heard boolean NOT NULL DEFAULT false
);

-- The audio is the blob whose id is user_id.
CREATE TABLE greetings (
    user_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    duration_sec integer NOT NULL CHECK (duration_sec > 0)
);

-- A user without a row has the defaults.
CREATE TABLE reachability_settings (
    user_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    is_do_not_disturb boolean NOT NULL DEFAULT false,
    -- NULL means that do-not-disturb lasts until it is turned off.
    do_not_disturb_until timestamptz,
    -- Stored only once it is verified.
    mobile_number text,
    rings_mobile boolean NOT NULL DEFAULT false,
    emails_missed_calls boolean NOT NULL DEFAULT false,
    verification_count integer NOT NULL DEFAULT 0,
    verification_window_ends_at timestamptz,
    CONSTRAINT reachability_mobile_is_verified CHECK (mobile_number IS NOT NULL OR NOT rings_mobile)
);

CREATE INDEX reachability_do_not_disturb_expiry ON reachability_settings (do_not_disturb_until) WHERE is_do_not_disturb;

-- Presence is unlogged: after a database crash each node writes its part again.
CREATE UNLOGGED TABLE presence_nodes (
    id uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- One row for each user who has a socket or a call on a node.
CREATE UNLOGGED TABLE presence_entries (
    user_id uuid NOT NULL,
    node_id uuid NOT NULL REFERENCES presence_nodes (id) ON DELETE CASCADE,
    is_on_call boolean NOT NULL,
    PRIMARY KEY (user_id, node_id)
);

-- +goose Down
DROP TABLE presence_entries, presence_nodes, reachability_settings, greetings, voicemails;
