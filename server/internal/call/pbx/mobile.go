package pbx

import (
	"strings"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
)

// maxChallengeDigits allows three attempts at a six-digit code.
const maxChallengeDigits = 18

// challenge makes an answered trunk leg wait for digits. It tells a person from the mobile's own voicemail.
type challenge struct {
	prompt   audio.Prompt
	expected string
	entered  string
	// verification is nil when the digits accept a call.
	verification *Verification
}

// Verification proves that a user controls a mobile number.
type Verification struct {
	Organization Organization
	UserID       uuid.UUID
	Call         OutboundCall
	Code         string
}

// VerifyMobile calls the number of verification and asks for its code. The result goes to the Observer.
func (m *Machine) VerifyMobile(verification Verification) error {
	return m.runCommand(func() error {
		if err := m.checkOutboundCapacity(verification.Organization.ID, 1); err != nil {
			return err
		}
		l := m.dialOutbound(newBridge(verification.Organization), Party{Number: verification.Call.To}, verification.Call)
		l.challenge = &challenge{prompt: audio.PromptEnterVerificationCode, expected: verification.Code, verification: &verification}
		return nil
	})
}

// ringMobile adds mobile as a competitor of appLeg. It skips conferences, a call from that very mobile, and a
// call from the caller ID that the mobile is rung with, which the mobile has forwarded back to the company.
func (m *Machine) ringMobile(appLeg *leg, mobile *OutboundCall) {
	b := appLeg.bridge
	if mobile == nil || b.isConference() || b.hasParty(Party{Number: mobile.To}) || b.hasParty(Party{Number: mobile.From}) ||
		m.checkOutboundCapacity(b.organization.ID, 1) != nil {
		return
	}
	l := m.dialOutbound(b, appLeg.party, *mobile)
	l.remote = appLeg.remote
	l.challenge = &challenge{prompt: audio.PromptPressOneToAccept, expected: "1"}
}

func (m *Machine) cancelMobileLeg(appLeg *leg) {
	for _, l := range appLeg.bridge.legs {
		if l.isInvited && l.party.isSameAs(appLeg.party) {
			m.endLeg(l, apitypes.CallEndReasonCanceled)
		}
	}
}

// HandleDigit processes a DTMF digit received on a trunk leg.
func (m *Machine) HandleDigit(legID uuid.UUID, digit string) {
	m.updateLeg(legID, func(l *leg) {
		if l.challenge == nil {
			return
		}
		l.challenge.entered += digit
		switch {
		case strings.HasSuffix(l.challenge.entered, l.challenge.expected):
			m.passChallenge(l)
		case len(l.challenge.entered) >= maxChallengeDigits:
			m.disconnectLeg(l, apitypes.CallEndReasonDeclined)
		}
	})
}

func (m *Machine) passChallenge(l *leg) {
	verification := l.challenge.verification
	l.challenge = nil
	if verification != nil {
		m.observer.ReportVerification(*verification, true)
		m.media.PlayPrompt(l.id, audio.PromptGoodbye)
		return
	}
	m.media.StopPrompt(l.id)
	m.joinBridge(l)
}

func (m *Machine) reportFailedVerification(l *leg) {
	if l.challenge != nil && l.challenge.verification != nil {
		m.observer.ReportVerification(*l.challenge.verification, false)
	}
}
