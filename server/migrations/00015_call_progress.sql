-- +goose Up
-- The last time at which the call was known to be in progress. After a crash it becomes ended_at.
ALTER TABLE calls ADD COLUMN checked_at timestamptz;

-- +goose Down
ALTER TABLE calls DROP COLUMN checked_at;
