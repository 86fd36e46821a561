package pbx

import (
	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

// HandleEarlyMedia lets the caller hear what the carrier plays before legID is answered.
func (m *Machine) HandleEarlyMedia(legID uuid.UUID) {
	m.updateLeg(legID, func(l *leg) {
		l.hasEarlyMedia = true
		m.markChanged(l.bridge)
	})
}

// HandleTrunkAnswered connects an outbound leg, or starts its challenge.
func (m *Machine) HandleTrunkAnswered(legID uuid.UUID) {
	m.updateLeg(legID, func(l *leg) {
		if l.challenge != nil {
			m.media.PlayPrompt(l.id, l.challenge.prompt)
			return
		}
		m.joinBridge(l)
		if l.postDialDigits != "" {
			m.media.SendDigits(l.id, l.postDialDigits)
		}
	})
}

// HandleTrunkEnded ends a leg that the carrier has refused or disconnected.
func (m *Machine) HandleTrunkEnded(legID uuid.UUID, reason apitypes.CallEndReason) {
	m.updateLeg(legID, func(l *leg) { m.disconnectLeg(l, reason) })
}
