-- +goose Up

-- One counter per organization. Its row lock makes revision order equal commit order.
CREATE TABLE contact_revisions (
    organization_id uuid PRIMARY KEY REFERENCES organizations ON DELETE CASCADE,
    revision        bigint NOT NULL
);

-- A deleted contact stays as an emptied row, so devices learn of it and a late write cannot restore it.
CREATE TABLE contacts (
    id              uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    owner_user_id   uuid REFERENCES users ON DELETE CASCADE,
    scope           text NOT NULL CHECK (scope IN ('personal', 'shared')),
    first_name      text NOT NULL,
    last_name       text NOT NULL,
    company         text NOT NULL,
    phones          jsonb NOT NULL,
    emails          jsonb NOT NULL,
    notes           text NOT NULL,
    search_vector   tsvector NOT NULL,
    revision        bigint NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    deleted_at      timestamptz,
    CHECK ((scope = 'personal') = (owner_user_id IS NOT NULL))
);
CREATE INDEX contacts_owner_revision_index ON contacts (organization_id, owner_user_id, revision);
CREATE INDEX contacts_shared_revision_index ON contacts (organization_id, revision) WHERE scope = 'shared';
-- Without a pending list, a caller name lookup stays fast right after an import.
CREATE INDEX contacts_phones_index ON contacts USING gin (phones jsonb_path_ops) WITH (fastupdate = off);
CREATE INDEX contacts_search_index ON contacts USING gin (search_vector);

-- A revoked share stays, so the recipient's devices learn that the contact is gone.
CREATE TABLE contact_shares (
    contact_id        uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    recipient_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    shared_at         timestamptz NOT NULL,
    revoked_at        timestamptz,
    PRIMARY KEY (contact_id, recipient_user_id)
);
CREATE INDEX contact_shares_recipient_index ON contact_shares (recipient_user_id);

CREATE TABLE contact_groups (
    id            uuid PRIMARY KEY,
    owner_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name          text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40)
);
CREATE INDEX contact_groups_owner_index ON contact_groups (owner_user_id);

CREATE TABLE contact_group_members (
    group_id   uuid NOT NULL REFERENCES contact_groups ON DELETE CASCADE,
    contact_id uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    PRIMARY KEY (group_id, contact_id)
);

CREATE TABLE block_entries (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    e164       text NOT NULL CHECK (e164 <> ''),
    contact_id uuid REFERENCES contacts ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, e164)
);
CREATE INDEX block_entries_contact_index ON block_entries (contact_id) WHERE contact_id IS NOT NULL;

CREATE TABLE blocked_attempts (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    e164        text NOT NULL,
    kind        text NOT NULL CHECK (kind IN ('call', 'sms')),
    occurred_at timestamptz NOT NULL
);
CREATE INDEX blocked_attempts_user_index ON blocked_attempts (user_id, id DESC);

-- +goose Down
DROP TABLE blocked_attempts, block_entries, contact_group_members, contact_groups, contact_shares, contacts, contact_revisions;
