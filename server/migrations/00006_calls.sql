-- +goose Up

-- One row per leg of a user. Outside parties have no row.
CREATE TABLE calls (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    extension_id uuid REFERENCES extensions (id) ON DELETE SET NULL,
    extension_number text NOT NULL,
    direction text NOT NULL CHECK (direction IN ('in', 'out', 'missed')),
    state text NOT NULL CHECK (state IN ('ringing', 'active', 'held', 'parked', 'ended')),
    remote_user_id uuid REFERENCES users (id) ON DELETE SET NULL,
    -- E.164, a colleague's extension, or empty when the caller withheld it.
    remote_number text NOT NULL,
    -- The colleague's name or the carrier's caller name. Never a contact's name.
    remote_name text NOT NULL,
    caller_id_used text,
    started_at timestamptz NOT NULL,
    answered_at timestamptz,
    ended_at timestamptz,
    duration_sec integer NOT NULL CHECK (duration_sec >= 0),
    is_conference boolean NOT NULL,
    is_video boolean NOT NULL,
    end_reason text,
    is_seen boolean NOT NULL DEFAULT false
);

CREATE INDEX calls_history ON calls (user_id, started_at DESC, id DESC);
CREATE INDEX calls_by_remote_number ON calls (user_id, remote_number, started_at DESC);
CREATE INDEX calls_by_remote_user ON calls (user_id, remote_user_id, started_at DESC) WHERE remote_user_id IS NOT NULL;
CREATE INDEX calls_unseen_missed ON calls (user_id) WHERE direction = 'missed' AND NOT is_seen;
CREATE INDEX calls_in_progress ON calls (organization_id) WHERE state <> 'ended';

-- The other parties that the user of a call talked to.
CREATE TABLE call_participants (
    call_id uuid NOT NULL REFERENCES calls (id) ON DELETE CASCADE,
    leg_id uuid NOT NULL,
    user_id uuid REFERENCES users (id) ON DELETE SET NULL,
    -- E.164, a colleague's extension, or empty when the caller withheld it.
    identity text NOT NULL,
    name text NOT NULL,
    joined_at timestamptz NOT NULL,
    removed_at timestamptz,
    PRIMARY KEY (call_id, leg_id)
);

CREATE INDEX call_participants_by_identity ON call_participants (identity);

-- +goose Down
DROP TABLE call_participants;
DROP TABLE calls;
