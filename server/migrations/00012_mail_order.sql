-- +goose Up
-- Mail is delivered in order of expiry.
CREATE INDEX queued_mails_expires_at_idx ON queued_mails (expires_at, next_attempt_at);

-- +goose Down
DROP INDEX queued_mails_expires_at_idx;
