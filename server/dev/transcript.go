package main

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"ringwell/dev/scriptedspeech"
	"ringwell/internal/apperror"
	"ringwell/internal/speech"
	"ringwell/internal/transcript"
)

// setUpTranscript uses the configured engine, else pocketsphinx if it is installed, unless an organization has a script.
func (d *devServer) setUpTranscript(context.Context) error {
	fallback, err := speech.NewPocketsphinx()
	if d.config.SpeechEngine != "" {
		if fallback, err = speech.NewEngine(d.config.TranscriptConfig); err != nil {
			return err
		}
	}
	if err != nil {
		slog.Info("transcripts will hold scripted text", "cause", err)
	}
	engine := scriptedspeech.New(fallback)
	d.options.SpeechEngine = engine
	d.routes.PUT("/dev/organizations/:id/transcript-script", func(c *echo.Context) error { return d.setTranscriptScript(c, engine) })
	return nil
}

// setTranscriptScript also retries the recordings that an earlier script left pending.
func (d *devServer) setTranscriptScript(c *echo.Context, engine *scriptedspeech.Engine) error {
	organizationID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return apperror.NewInvalidField("id", "must be a UUID")
	}
	var script scriptedspeech.Script
	if err := c.Bind(&script); err != nil {
		return err
	}
	engine.SetScript(organizationID, script)
	ctx := c.Request().Context()
	retry := d.app.DB.WithContext(ctx).
		Exec("UPDATE transcript_recordings SET next_attempt_at = ? WHERE organization_id = ? AND attempt_count > 0", d.app.Clock.Now(), organizationID)
	if retry.Error != nil {
		return retry.Error
	}
	if retry.RowsAffected > 0 {
		if err := d.app.Jobs.RunNow(ctx, transcript.JobName); err != nil {
			return err
		}
	}
	return c.NoContent(http.StatusNoContent)
}
