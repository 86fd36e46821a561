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

// ListOrganizationIDs returns each organization that has a call.
func (m *Machine) ListOrganizationIDs() []uuid.UUID {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	var organizationIDs []uuid.UUID
	for _, l := range m.legs {
		if !slices.Contains(organizationIDs, l.bridge.organization.ID) {
			organizationIDs = append(organizationIDs, l.bridge.organization.ID)
		}
	}
	return organizationIDs
}

// EndOrganizationCalls ends every call of organizationIDs, including those that have no device in them.
func (m *Machine) EndOrganizationCalls(organizationIDs []uuid.UUID) {
	m.update(func() {
		// The loop does not visit the entries that closeBridge deletes.
		for _, l := range m.legs {
			if slices.Contains(organizationIDs, l.bridge.organization.ID) {
				m.closeBridge(l.bridge, apitypes.CallEndReasonSignedOut)
			}
		}
	})
}
