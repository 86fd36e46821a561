-- +goose Up
-- What a removed member sees in place of the group's current title and description.
ALTER TABLE memberships
    ADD COLUMN title_at_removal text NOT NULL DEFAULT '',
    ADD COLUMN description_at_removal text NOT NULL DEFAULT '';

UPDATE memberships SET title_at_removal = title, description_at_removal = description
FROM conversations WHERE id = conversation_id AND state = 'removed';

-- +goose Down
ALTER TABLE memberships DROP COLUMN title_at_removal, DROP COLUMN description_at_removal;
