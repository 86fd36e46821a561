package isolation_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier/textcarriertest"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
)

// walk sends the intruder's requests with the owner's ids.
type walk struct {
	t               *testing.T
	owner, intruder *account
	// sharedKinds are the resources that the intruder may use.
	sharedKinds []resourceKind
}

func startServer(t *testing.T) *testutil.Server {
	carrier := textcarriertest.Start(t)
	return testutil.StartServer(t, func(setup *testutil.Setup) { carrier.Configure(&setup.Config.SMSConfig) })
}

func TestAnotherOrganizationsIDs_RevealAndChangeNothing(t *testing.T) {
	server := startServer(t)
	tenant := accounttest.CreateOrganization(t, server.DB, 0)
	owner := createAccount(t, server, tenant, "secretofowner")
	owner.parkCall(server, tenant)
	owner.createResource(kindConversation, "/channels", object{"title": owner.secret})
	owner.createResource(kindContact, "/contacts", object{"id": uuid.New(), "scope": "shared", "firstName": owner.secret})
	intruder := createAccount(t, server, accounttest.CreateOrganization(t, server.DB, 0), "secretofintruder")

	walk{t: t, owner: owner, intruder: intruder}.requireIsolation()
}

func TestANonMembersToken_RevealsAndChangesNothing(t *testing.T) {
	server := startServer(t)
	tenant := accounttest.CreateOrganization(t, server.DB, 0)
	owner := createAccount(t, server, tenant, "secretofowner")
	intruder := createAccount(t, server, tenant, "secretofintruder")

	walk{t: t, owner: owner, intruder: intruder, sharedKinds: []resourceKind{kindUser, kindCompanyNumber}}.requireIsolation()
}

func (w walk) requireIsolation() {
	before := w.owner.readAllResources()
	require.Contains(w.t, strings.Join(before, ""), w.owner.secret)
	callsBefore := w.owner.Synchronize(w.t)
	w.owner.Socket.Drain(w.t)

	for _, o := range listOperations(w.t) {
		for _, name := range o.listIDInputs() {
			kind, isKnown := kindByInputName[name]
			require.True(w.t, isKnown, "add input %s of %s to kindByInputName", name, o.OperationID)
			if !slices.Contains(w.sharedKinds, kind) {
				w.checkInput(o, name, kind)
			}
		}
	}

	assert.Equal(w.t, before, w.owner.readAllResources())
	assert.Equal(w.t, callsBefore, w.owner.Synchronize(w.t))
	assert.Empty(w.t, w.owner.Socket.Drain(w.t, "message:new", "call:incoming", "call:state", "conversation:update"))
	for _, response := range w.intruder.readAllResources() {
		assert.NotContains(w.t, response, w.owner.secret)
	}
}

// checkInput sets one input to each of the owner's ids, and the other inputs to the intruder's own.
func (w walk) checkInput(o operation, name string, kind resourceKind) {
	for _, id := range w.owner.ids[kind] {
		description := fmt.Sprintf("%s with the owner's %s as %s", o.OperationID, kind, name)
		response := w.intruder.sendRequestWithID(o, name, id)
		w.intruder.endNewCalls()

		assert.NotContains(w.t, string(response.Body), w.owner.secret, description)
		assert.Less(w.t, response.Status, http.StatusInternalServerError, "%s: %s", description, response.Body)
		if kind == kindClientChosen || kind == kindCompanyNumber {
			continue
		}
		unknown := w.intruder.sendRequestWithID(o, name, uuid.NewString())
		w.intruder.endNewCalls()
		assert.Equal(w.t, unknown.Status, response.Status, "%s differs from an unknown id: %s", description, response.Body)
		if o.hasPathParameter(name) {
			// An idempotent operation answers 204 for whatever does not exist.
			assert.Contains(w.t, []int{http.StatusNotFound, http.StatusNoContent}, response.Status, "%s: %s", description, response.Body)
		}
	}
}

func (a *account) sendRequestWithID(o operation, targetName, id string) testutil.Response {
	return requestBuilder{targetName: targetName, getID: func(name string) string {
		switch kind := kindByInputName[name]; {
		case name == targetName:
			return id
		case kind == kindClientChosen:
			return uuid.NewString()
		default:
			return a.ids[kind][0]
		}
	}}.send(a.t, a.Client, o)
}

// readAllResources returns the response of every GET operation, for each of the account's own ids.
func (a *account) readAllResources() (responses []string) {
	for _, o := range listOperations(a.t) {
		// Presence follows the other accounts' calls.
		if o.method != http.MethodGet || o.OperationID == "listPresence" {
			continue
		}
		responses = append(responses, o.OperationID+" "+string(a.sendRequestWithID(o, "", "").Body))
		for _, name := range o.listIDInputs() {
			for _, id := range a.ids[kindByInputName[name]] {
				responses = append(responses, o.OperationID+" "+string(a.sendRequestWithID(o, name, id).Body))
			}
		}
	}
	return responses
}
