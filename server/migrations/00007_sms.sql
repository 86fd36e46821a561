-- +goose Up
-- The outbox. An SMS has one row per recipient. An MMS has one row, since it is one SMTP transaction.
CREATE TABLE text_submissions (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id),
    message_id uuid NOT NULL,
    protocol text NOT NULL CHECK (protocol IN ('smpp', 'mm4')),
    company_number text NOT NULL,
    recipients text[] NOT NULL CHECK (cardinality(recipients) > 0),
    -- Every external number of the thread. A resend goes to fewer, and still names the whole group.
    participants text[] NOT NULL,
    -- Cleared when the row is finished.
    body text NOT NULL,
    file_id uuid,
    segment_count integer NOT NULL,
    -- SMPP: the id of each segment that the carrier has accepted. MM4: the id that we chose.
    carrier_message_ids text[] NOT NULL,
    -- True from before a segment is written until its response is stored.
    is_submitting boolean NOT NULL,
    attempt_count integer NOT NULL,
    -- NULL once the row is finished.
    next_attempt_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX text_submissions_pending_idx ON text_submissions (protocol, id) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX text_submissions_predecessors_idx ON text_submissions (company_number, id) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX text_submissions_message_id_idx ON text_submissions (message_id);
-- Every receipt reads this index, and would also scan its whole pending list.
CREATE INDEX text_submissions_carrier_message_ids_idx ON text_submissions USING gin (carrier_message_ids) WITH (fastupdate = off);

-- Final outcomes from the carrier. One may arrive before the response that tells us its carrier_message_id.
CREATE TABLE text_receipts (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    carrier_message_id text NOT NULL,
    -- Empty when the receipt applies to every recipient.
    recipient text NOT NULL,
    -- NULL when the text was delivered.
    failure_reason text,
    created_at timestamptz NOT NULL
);
CREATE INDEX text_receipts_carrier_message_id_idx ON text_receipts (carrier_message_id);

-- Concatenated inbound texts. A row outlives its text for a while, to recognize retransmitted segments.
CREATE TABLE text_assemblies (
    id uuid PRIMARY KEY,
    sender text NOT NULL,
    recipient text NOT NULL,
    reference integer NOT NULL,
    -- One element per segment, null until it arrives.
    segments jsonb NOT NULL,
    is_finished boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX text_assemblies_key_idx ON text_assemblies (sender, recipient, reference);

-- +goose Down
DROP TABLE text_assemblies, text_receipts, text_submissions;
