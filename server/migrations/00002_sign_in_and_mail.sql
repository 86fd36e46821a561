-- +goose Up
-- Password links, QR codes and single sign-on nonces. Use deletes the row.
CREATE TABLE one_time_codes (
    code_hash          bytea PRIMARY KEY,
    purpose            text NOT NULL CHECK (purpose IN ('password', 'qr', 'nonce')),
    user_id            uuid REFERENCES users ON DELETE CASCADE,
    issuing_session_id uuid REFERENCES sessions ON DELETE CASCADE,
    expires_at         timestamptz NOT NULL,
    CHECK ((user_id IS NULL) = (purpose = 'nonce'))
);
CREATE INDEX one_time_codes_user_id_idx ON one_time_codes (user_id);
CREATE INDEX one_time_codes_issuing_session_id_idx ON one_time_codes (issuing_session_id);

CREATE TABLE identity_bindings (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    provider text NOT NULL CHECK (provider IN ('google', 'microsoft')),
    issuer   text NOT NULL,
    subject  text NOT NULL,
    PRIMARY KEY (user_id, provider),
    UNIQUE (issuer, subject)
);

-- Fixed-window rate limit counters, shared by all nodes.
CREATE TABLE attempt_counters (
    key_hash      bytea PRIMARY KEY,
    email_hash    bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- Mail that the SMTP server has not accepted yet. It is encrypted because it can hold a password link.
CREATE TABLE queued_mails (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    encrypted_message bytea NOT NULL,
    attempt_count     integer NOT NULL DEFAULT 0,
    next_attempt_at   timestamptz NOT NULL,
    expires_at        timestamptz NOT NULL
);
CREATE INDEX queued_mails_next_attempt_at_idx ON queued_mails (next_attempt_at);

-- +goose Down
DROP TABLE queued_mails, attempt_counters, identity_bindings, one_time_codes;
