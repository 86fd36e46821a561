-- +goose Up
-- A user without a row has every preference on.
CREATE TABLE notification_preferences (
    user_id  uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    calls    boolean NOT NULL,
    chats    boolean NOT NULL,
    texts    boolean NOT NULL,
    previews boolean NOT NULL
);

-- +goose Down
DROP TABLE notification_preferences;
