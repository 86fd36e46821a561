package sms_test

import (
	"bytes"
	"image/jpeg"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
)

func TestSmallPicture_IsSentUnchanged(t *testing.T) {
	f := startFixture(t)
	content := createNoisePicture(t, 40, 30)

	f.sendPicture(content, dana)

	require.Equal(t, content, f.carrier.ListTexts(dana)[0].Pictures[0].Content)
}

func TestLargePicture_IsReducedToTheCarriersLimit(t *testing.T) {
	const limitBytes = 60_000
	f := startFixture(t, func(setup *testutil.Setup) { setup.Config.MM4MaxPictureBytes = limitBytes })

	f.sendPicture(createNoisePicture(t, 800, 400), dana)

	content := f.carrier.ListTexts(dana)[0].Pictures[0].Content
	size, err := jpeg.DecodeConfig(bytes.NewReader(content))
	require.NoError(t, err)
	require.LessOrEqual(t, len(content), limitBytes)
	require.InDelta(t, 2, float64(size.Width)/float64(size.Height), 0.02)
}

func TestPictureThatCannotBeReducedEnough_IsUndelivered(t *testing.T) {
	f := startFixture(t, func(setup *testutil.Setup) { setup.Config.MM4MaxPictureBytes = 100 })

	message := f.sendPicture(createNoisePicture(t, 40, 30), dana)

	require.Equal(t, "undelivered: too_large", f.getDelivery(message, dana))
}

// queuePictureWithoutContent returns a queued picture message whose stored file is gone.
func queuePictureWithoutContent(f *fixture) apitypes.Message {
	f.beginOutage()
	message := f.sendPicture(createNoisePicture(f.t, 4, 3), dana, luis)
	require.NoError(f.t, os.RemoveAll(f.Config.DataDirectory))
	return message
}

func TestUnreadablePicture_IsUndelivered(t *testing.T) {
	f := startFixture(t)
	message := queuePictureWithoutContent(f)

	f.endOutage()

	require.Equal(t, "undelivered: unknown", f.getDelivery(message, dana))
}

func TestUnreadablePicture_DoesNotDelayLaterTexts(t *testing.T) {
	f := startFixture(t)
	queuePictureWithoutContent(f)
	f.sendText("Did you get it?", dana, luis)

	f.endOutage()

	require.Equal(t, []string{"Did you get it?"}, f.listCarrierBodies(dana))
}
