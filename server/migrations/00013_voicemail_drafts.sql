-- +goose Up
-- A voicemail that is being recorded. Its audio is in the spool under id, and is deleted with the row once the
-- voicemail is stored. call_ids has no foreign key, because the missed calls may be written later.
CREATE TABLE voicemail_drafts (
    id uuid PRIMARY KEY,
    call_ids uuid[] NOT NULL
);

-- +goose Down
DROP TABLE voicemail_drafts;
