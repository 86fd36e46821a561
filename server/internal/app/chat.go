package app

import (
	"path/filepath"

	"ringwell/internal/chat"
	"ringwell/internal/files"
	"ringwell/internal/httpapi"
)

// DeleteExpiredFilesJob is the name of the job that removes unattached uploads.
const DeleteExpiredFilesJob = "delete expired files"

// ChatServices holds the services of the chat area.
type ChatServices struct {
	Chat  *chat.Service
	Files *files.Service
}

func (a *App) wireChat() error {
	blobs, err := files.NewBlobStore(filepath.Join(a.Config.DataDirectory, "files"), a.Config.DeriveKey("files"))
	if err != nil {
		return err
	}
	a.Files = files.NewService(a.DB, blobs, a.Clock)
	a.Chat, err = chat.NewService(chat.Dependencies{DB: a.DB, Bus: a.Bus, Clock: a.Clock, Logger: a.Logger, Files: a.Files})
	if err != nil {
		return err
	}
	a.Handlers.ChatHandlers = httpapi.ChatHandlers{Chat: a.Chat, Files: a.Files}
	a.Handlers.RegisterFrames(a.Hub)
	a.Hub.OnCheck(a.Chat.SendRecentRevisions)
	return a.Jobs.Schedule(DeleteExpiredFilesJob, "@every 10m", a.Files.DeleteExpired)
}
