package pbx

import (
	"slices"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

// ListActors returns the device of each connected app leg.
func (m *Machine) ListActors() []auth.Actor {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	var actors []auth.Actor
	for _, l := range m.legs {
		if l.hasDevice() {
			actors = append(actors, auth.Actor{UserID: l.party.UserID, OrganizationID: l.bridge.organization.ID, SessionID: l.sessionID})
		}
	}
	return actors
}

// EndSessions ends the calls of devices that have been signed out.
func (m *Machine) EndSessions(sessionIDs []uuid.UUID) {
	m.update(func() {
		// The loop does not visit the entries that disconnectLeg deletes, and those that it adds are invited.
		for _, l := range m.legs {
			if l.hasDevice() && slices.Contains(sessionIDs, l.sessionID) {
				m.disconnectLeg(l, apitypes.CallEndReasonSignedOut)
			}
		}
	})
}
