package database_test

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ringwell/internal/database"
	"ringwell/internal/database/databasetest"
	"ringwell/migrations"
)

// firstReleaseVersion is the last migration of the first release.
const firstReleaseVersion = 10

// firstReleaseRows hold a group whose first message was edited after Ben's removal, an answered call and a queued mail.
const firstReleaseRows = `
	INSERT INTO organizations (name, region, time_zone) VALUES ('Northwind', 'US', 'UTC');
	INSERT INTO users (organization_id, name, email) SELECT id, 'Ben', 'ben@northwind.example' FROM organizations;
	INSERT INTO conversations (id, organization_id, type, title, description, revision, created_at, changed_at)
		SELECT gen_random_uuid(), id, 'group', 'Budget', 'Second quarter', 4, now(), now() FROM organizations;
	INSERT INTO memberships (conversation_id, user_id, state, visible_after_sequence_number, visible_through_sequence_number,
			last_read_sequence_number, last_read_at, joined_at)
		SELECT conversations.id, users.id, 'removed', 0, 2, 2, now(), now() FROM conversations, users;
	INSERT INTO messages (id, organization_id, conversation_id, sequence_number, revision, sender_id, kind, body, search_vector, sent_at)
		SELECT gen_random_uuid(), users.organization_id, conversations.id, sequence_number, content.revision, users.id, 'text', body, '', now()
		FROM conversations, users,
			(VALUES (1, 4, 'Edited'), (2, 2, 'Unchanged'), (3, 3, 'After the removal')) AS content (sequence_number, revision, body);
	INSERT INTO calls (id, organization_id, user_id, extension_number, direction, state, remote_number, remote_name,
			started_at, duration_sec, is_conference, is_video)
		SELECT gen_random_uuid(), organization_id, id, '201', 'in', 'ended', '+15551230000', '', now(), 42, false, false FROM users;
	INSERT INTO queued_mails (encrypted_message, next_attempt_at, expires_at) VALUES ('mail', now(), now())`

// upgradeFirstRelease returns a database that held firstReleaseRows before its later migrations ran.
func upgradeFirstRelease(t *testing.T) *gorm.DB {
	t.Helper()
	url := databasetest.CreateEmptyURL(t)
	db, err := database.Open(t.Context(), url, database.Options{})
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	pool, err := db.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), firstReleaseVersion)
	require.NoError(t, err)
	require.NoError(t, db.Exec(firstReleaseRows).Error)
	require.NoError(t, database.Migrate(t.Context(), url))
	return db
}

func TestMigrate_KeepsTheDataOfTheFirstRelease(t *testing.T) {
	db := upgradeFirstRelease(t)

	for name, test := range map[string]struct{ query, expected string }{
		"messages of a former member": {"SELECT string_agg(body, ', ' ORDER BY sequence_number) FROM visible_messages", "Edited, Unchanged"},
		"title for a removed member":  {"SELECT title_at_removal || ', ' || description_at_removal FROM memberships", "Budget, Second quarter"},
		"call duration":               {"SELECT duration_sec::text FROM calls", "42"},
		"queued mail":                 {"SELECT encode(encrypted_message, 'escape') FROM queued_mails", "mail"},
	} {
		t.Run(name, func(t *testing.T) {
			var actual string
			require.NoError(t, db.Raw(test.query).Scan(&actual).Error)
			require.Equal(t, test.expected, actual)
		})
	}
}
