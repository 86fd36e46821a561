-- +goose Up
CREATE TABLE organizations (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name                  text NOT NULL CHECK (name <> ''),
    region                text NOT NULL CHECK (region ~ '^[A-Z]{2}$'),
    time_zone             text NOT NULL,
    subscription_status   text NOT NULL DEFAULT 'active' CHECK (subscription_status IN ('active', 'lapsed')),
    transcription_enabled boolean NOT NULL DEFAULT false,
    microsoft_tenant_id   uuid,
    -- JSON array of the ISO 3166-1 regions that may be dialed in addition to region.
    allowed_countries     jsonb NOT NULL DEFAULT '[]',
    premium_rate_allowed  boolean NOT NULL DEFAULT false,
    created_at            timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE departments (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name            text NOT NULL CHECK (name <> '')
);
CREATE UNIQUE INDEX departments_name_key ON departments (organization_id, lower(name));

CREATE TABLE users (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id      uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name                 text NOT NULL CHECK (name <> ''),
    -- Stored trimmed and in lower case.
    email                text NOT NULL UNIQUE,
    -- NULL until the user accepts the invitation.
    password_hash        text,
    department_id        uuid REFERENCES departments ON DELETE SET NULL,
    default_extension_id uuid,
    ringtone_id          text NOT NULL DEFAULT 'marimba',
    show_in_recents      boolean NOT NULL DEFAULT true,
    is_active            boolean NOT NULL DEFAULT true,
    created_at           timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_organization_id_idx ON users (organization_id);

CREATE TABLE extensions (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    number          text NOT NULL CHECK (number ~ '^[0-9]{3,6}$'),
    owner_user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    department_id   uuid REFERENCES departments ON DELETE SET NULL,
    UNIQUE (organization_id, number)
);
CREATE INDEX extensions_owner_user_id_idx ON extensions (owner_user_id);

ALTER TABLE users ADD FOREIGN KEY (default_extension_id) REFERENCES extensions ON DELETE SET NULL;

CREATE TABLE company_numbers (
    id                      uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id         uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    e164                    text NOT NULL UNIQUE CHECK (e164 ~ '^\+[1-9][0-9]{1,14}$'),
    label                   text NOT NULL,
    is_assigned_to_everyone boolean NOT NULL,
    created_at              timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX company_numbers_organization_id_idx ON company_numbers (organization_id);

-- The users who may call and text from a number that is not assigned to everyone.
CREATE TABLE company_number_assignments (
    company_number_id uuid NOT NULL REFERENCES company_numbers ON DELETE CASCADE,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (company_number_id, user_id)
);

-- The extensions that receive a number's inbound calls and texts. Several rows form a ring group.
CREATE TABLE company_number_routes (
    company_number_id uuid NOT NULL REFERENCES company_numbers ON DELETE CASCADE,
    extension_id      uuid NOT NULL REFERENCES extensions ON DELETE CASCADE,
    PRIMARY KEY (company_number_id, extension_id)
);

-- One row per signed-in device. Revocation deletes the row.
CREATE TABLE sessions (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name     text NOT NULL DEFAULT '',
    push_token      text,
    created_at      timestamptz NOT NULL DEFAULT now(),
    renewed_at      timestamptz NOT NULL DEFAULT now(),
    expires_at      timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_push_token_idx ON sessions (push_token);

-- +goose Down
DROP TABLE sessions, company_number_routes, company_number_assignments, company_numbers,
    extensions, users, departments, organizations;
