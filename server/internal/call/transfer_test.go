package call_test

import (
	"net/http"
	"testing"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil/calltest"
)

func TestTransfer_DoesNotRingAUserWhoBlocksTheCustomer(t *testing.T) {
	f, companyNumber := startWithCompanyNumber(t)
	blockCustomer(t, f.Ben)
	f.Carrier.CallCompany(companyNumber)
	callID := f.Rosa.Answer(t)

	response := f.Rosa.Post(t, calltest.GetPath(callID, "/transfer"), apitypes.TransferCallRequest{Target: new(f.Ben.ToTarget())})

	response.RequireError(t, http.StatusConflict, "target_unavailable")
}

func TestTransfer_DoesNotHandARingingConsultationToAUserWhoBlocksTheCustomer(t *testing.T) {
	f, companyNumber := startWithCompanyNumber(t)
	blockCustomer(t, f.Ben)
	f.Carrier.CallCompany(companyNumber)
	callID := f.Rosa.Answer(t)
	consultationID := f.Rosa.StartCall(t, f.Ben.ToTarget())

	response := f.Rosa.Post(t, calltest.GetPath(callID, "/transfer"), apitypes.TransferCallRequest{ConsultationCallID: &consultationID})

	response.RequireError(t, http.StatusConflict, "target_unavailable")
}
