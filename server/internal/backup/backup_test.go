//go:build interop

package backup_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier/textcarriertest"
	"ringwell/internal/apitypes"
	"ringwell/internal/backup"
	"ringwell/internal/config"
	"ringwell/internal/database/databasetest"
	"ringwell/internal/files"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
)

// createBackup returns the backup's directory, and the settings of a new host that has only the saved key.
func createBackup(t *testing.T, server *testutil.Server) (directory string, target config.Config) {
	directory, keyFile := filepath.Join(t.TempDir(), "backup"), filepath.Join(t.TempDir(), "key")
	require.NoError(t, backup.Create(t.Context(), server.Config, directory, keyFile))
	key, err := os.ReadFile(keyFile)
	require.NoError(t, err)
	return directory, config.Config{DatabaseURL: databasetest.CreateEmptyURL(t), DataDirectory: t.TempDir(), SecretKey: string(key)}
}

// moveToNewHost backs server up, and restarts it on nothing but the restored data.
func moveToNewHost(t *testing.T, server *testutil.Server) {
	directory, target := createBackup(t, server)
	require.NoError(t, backup.Restore(t.Context(), target, directory))
	server.Restart(t, func(setup *testutil.Setup) {
		setup.Config.DatabaseURL, setup.Config.DataDirectory, setup.Config.SecretKey = target.DatabaseURL, target.DataDirectory, target.SecretKey
	})
	t.Cleanup(server.Stop)
}

func signInAgain(t *testing.T, server *testutil.Server, user accounttest.User) *testutil.Client {
	session, err := server.Auth.StartSession(t.Context(), server.DB, user.User, "")
	require.NoError(t, err)
	user.Session = session
	return server.SignIn(t, user)
}

func openAndSendMessage(t *testing.T, client *testutil.Client, openPath string, openRequest any, request apitypes.SendMessageRequest) apitypes.Message {
	request.ConversationID = testutil.Decode[apitypes.Conversation](t, client.Post(t, openPath, openRequest), http.StatusOK).ID
	request.ClientID = uuid.New()
	return testutil.Decode[apitypes.Message](t, client.Post(t, "/messages", request), http.StatusOK)
}

func getMessage(t *testing.T, client *testutil.Client, messageID uuid.UUID) apitypes.Message {
	return testutil.Decode[apitypes.Message](t, client.Get(t, "/messages/"+messageID.String()), http.StatusOK)
}

func TestInteropRestore_BringsBackAMessageAndItsFile(t *testing.T) {
	server := testutil.StartServer(t)
	users := accounttest.CreateOrganization(t, server.DB, 2).Users
	file, err := server.Files.Store(t.Context(), files.Upload{
		OrganizationID: users[0].OrganizationID, UploaderID: &users[0].ID, Name: "offer.txt", Content: strings.NewReader("Our offer"),
	})
	require.NoError(t, err)
	sent := openAndSendMessage(t, server.SignIn(t, users[0]), "/conversations/direct", apitypes.OpenDirectConversationRequest{UserID: users[1].ID},
		apitypes.SendMessageRequest{Kind: apitypes.MessageKindFile, AttachmentKeys: []uuid.UUID{file.ID}})

	moveToNewHost(t, server)

	recipient := signInAgain(t, server, users[1])
	require.Equal(t, sent.AttachmentKeys, getMessage(t, recipient, sent.ID).AttachmentKeys)
	require.Equal(t, "Our offer", string(recipient.Get(t, "/files/"+file.ID.String()).Body))
}

func TestInteropRestore_SignsEveryDeviceOut(t *testing.T) {
	server := testutil.StartServer(t)
	client := server.SignIn(t, accounttest.CreateOrganization(t, server.DB, 1).Users[0])

	moveToNewHost(t, server)

	client.Get(t, "/me").RequireStatus(t, http.StatusUnauthorized)
}

func TestInteropRestore_DoesNotSendATextThatWasQueuedAtTheBackup(t *testing.T) {
	const customer = "+12025550143"
	carrier := textcarriertest.Start(t)
	carrier.SetDown(true)
	server := testutil.StartServer(t, testutil.WithSystemClock, func(setup *testutil.Setup) { carrier.Configure(&setup.Config.SMSConfig) })
	accounts := accounttest.CreateOrganization(t, server.DB, 1)
	user := accounts.Users[0]
	thread := apitypes.OpenSmsConversationRequest{CompanyNumber: accounts.AddCompanyNumber(t, user).E164, ExternalNumbers: []string{customer}}
	sent := openAndSendMessage(t, server.SignIn(t, user), "/conversations/sms", thread, apitypes.SendMessageRequest{Kind: apitypes.MessageKindText, Body: "Hello"})

	moveToNewHost(t, server)
	carrier.SetDown(false)

	client := signInAgain(t, server, user)
	testutil.WaitUntil(t, "the text is unconfirmed", func() bool {
		return getMessage(t, client, sent.ID).Deliveries[0].Status == apitypes.TextDeliveryStatusUnconfirmed
	})
	require.Empty(t, carrier.ListTexts(customer))
}

func TestInteropRestore_RefusesAnotherKey(t *testing.T) {
	directory, target := createBackup(t, testutil.StartServer(t))
	target.SecretKey += "x"

	require.ErrorContains(t, backup.Restore(t.Context(), target, directory), "SECRET_KEY is not the key of this backup")
}

func TestInteropRestore_RefusesADatabaseThatIsInUse(t *testing.T) {
	server := testutil.StartServer(t)
	directory, _ := createBackup(t, server)

	require.ErrorContains(t, backup.Restore(t.Context(), server.Config, directory), "must be empty")
}

func TestInteropCreate_RefusesAKeyFileInsideTheBackup(t *testing.T) {
	directory := filepath.Join(t.TempDir(), "backup")

	err := backup.Create(t.Context(), config.Config{SecretKey: "key"}, directory, filepath.Join(directory, "key"))

	require.ErrorContains(t, err, "outside the backup directory")
}

func TestInteropCreate_CreatesMissingParentDirectories(t *testing.T) {
	directory, keyFile := filepath.Join(t.TempDir(), "backups", "monday"), filepath.Join(t.TempDir(), "keys", "key")

	require.NoError(t, backup.Create(t.Context(), testutil.StartServer(t).Config, directory, keyFile))
}

func TestInteropCreate_AcceptsATrailingSlash(t *testing.T) {
	directory, keyFile := filepath.Join(t.TempDir(), "monday")+"/", filepath.Join(t.TempDir(), "key")

	require.NoError(t, backup.Create(t.Context(), testutil.StartServer(t).Config, directory, keyFile))
}

func TestInteropCreate_LeavesNoPartialBackup(t *testing.T) {
	directory := filepath.Join(t.TempDir(), "backup")
	settings := config.Config{SecretKey: "key", DataDirectory: t.TempDir(), DatabaseURL: "invalid"}

	require.Error(t, backup.Create(t.Context(), settings, directory, filepath.Join(t.TempDir(), "key")))

	require.NoDirExists(t, directory)
}

func TestInteropCreate_KeepsAnExistingBackup(t *testing.T) {
	server := testutil.StartServer(t)
	directory, _ := createBackup(t, server)

	require.ErrorIs(t, backup.Create(t.Context(), server.Config, directory, filepath.Join(t.TempDir(), "key")), os.ErrExist)

	require.FileExists(t, filepath.Join(directory, "manifest.json"))
}
