// Package calltest places calls through a running server, with real WebRTC phones and a real SIP carrier.
package calltest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
	"ringwell/internal/trunk/trunktest"
)

// The tones that the parties play. They lie above ringback and hold music.
const (
	BenToneHz      = 900
	MeiToneHz      = 1200
	RosaToneHz     = 1500
	CustomerToneHz = 1800
)

// CustomerNumber is a possible number in the organization's region.
const CustomerNumber = "+15551230000"

// Fixture is a server with one organization of three connected colleagues.
type Fixture struct {
	*accounttest.Fixture
	Server         *testutil.Server
	Ben, Mei, Rosa *Device
	// Carrier is nil unless the fixture has a trunk.
	Carrier *Carrier
}

// Start returns a Fixture without a trunk.
func Start(t testing.TB, options ...testutil.Option) *Fixture {
	t.Helper()
	server := testutil.StartServer(t, options...)
	f := &Fixture{Fixture: accounttest.CreateOrganization(t, server.DB, 3), Server: server}
	f.Ben = Connect(t, server, f.Users[0], BenToneHz)
	f.Mei = Connect(t, server, f.Users[1], MeiToneHz)
	f.Rosa = Connect(t, server, f.Users[2], RosaToneHz)
	return f
}

// StartWithTrunk returns a Fixture whose server has a trunk to Carrier.
func StartWithTrunk(t testing.TB, options ...testutil.Option) *Fixture {
	t.Helper()
	companySettings, carrierSettings, err := trunktest.CreateSettingsPair(t.TempDir())
	require.NoError(t, err)
	carrier := startCarrier(t, carrierSettings)
	f := Start(t, append(options, func(setup *testutil.Setup) { setup.Config.Trunk = companySettings })...)
	f.Carrier = carrier
	return f
}

// AddRoutedNumber returns a new company number that rings devices.
func (f *Fixture) AddRoutedNumber(t testing.TB, devices ...*Device) string {
	t.Helper()
	users := make([]accounttest.User, len(devices))
	for index, device := range devices {
		users[index] = device.User
	}
	return f.AddCompanyNumber(t, users...).E164
}

// BuildMissedCall returns the record of a customer's unanswered call to Ben, which has just ended.
func (f *Fixture) BuildMissedCall() pbx.Record {
	return pbx.Record{
		CallID:         uuid.New(),
		OrganizationID: f.Organization.ID,
		User:           pbx.Party{UserID: f.Ben.User.ID},
		Remote:         pbx.Party{Number: CustomerNumber},
		Direction:      apitypes.CallDirectionMissed,
		State:          apitypes.CallStateEnded,
		EndReason:      apitypes.CallEndReasonNoAnswer,
		StartedAt:      f.Server.Clock.Now(),
		EndedAt:        f.Server.Clock.Now(),
	}
}

// SpeakAfterTone waits for the start of a recording of at most maxDuration, and has phone send two seconds of toneHz.
func (f *Fixture) SpeakAfterTone(t testing.TB, phone *mediatest.Phone, maxDuration time.Duration, toneHz float64) {
	t.Helper()
	testutil.WaitUntil(t, "the recording starts", func() bool { return f.Server.FakeClock.HasTimer(maxDuration) })
	phone.Speak(audio.GenerateTone(2*time.Second, toneHz))
	testutil.WaitUntil(t, "the phone has spoken", func() bool { return !phone.IsSpeaking() })
}
