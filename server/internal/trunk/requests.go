package trunk

import (
	"fmt"

	"github.com/emiago/sipgo/sip"
)

const tagLength = 16

// createRequest addresses a request to the carrier, whatever the domain of its URI.
func (a *userAgent) createRequest(method sip.RequestMethod, recipientUser string, from sip.FromHeader) *sip.Request {
	request := sip.NewRequest(method, a.createURI(recipientUser))
	from.Params.Add("tag", sip.GenerateTagN(tagLength))
	request.AppendHeader(&from)
	request.AppendHeader(a.dialogs.ContactHDR.Clone())
	request.SetTransport(a.transport)
	request.SetDestination(a.carrierAddress)
	return request
}

func (a *userAgent) createURI(user string) sip.Uri {
	return sip.Uri{Scheme: "sip", User: user, Host: a.domain}
}

func (a *userAgent) createInvite(dial DialRequest, offer []byte) *sip.Request {
	from := sip.FromHeader{DisplayName: sanitizeText(dial.FromName), Address: a.createURI(dial.From)}
	if dial.From == "" {
		from = sip.FromHeader{DisplayName: "Anonymous", Address: sip.Uri{Scheme: "sip", User: "anonymous", Host: "anonymous.invalid"}}
	}
	invite := a.createRequest(sip.INVITE, dial.To, from)
	if dial.From != "" {
		invite.AppendHeader(sip.NewHeader("P-Asserted-Identity", fmt.Sprintf(`"%s" <%s>`, from.DisplayName, from.Address.String())))
	}
	invite.AppendHeader(sip.NewHeader("Allow", allowedMethods))
	invite.AppendHeader(sip.NewHeader("Content-Type", "application/sdp"))
	invite.SetBody(offer)
	return invite
}

func (a *userAgent) createRegister(username string) *sip.Request {
	addressOfRecord := a.createURI(username)
	register := a.createRequest(sip.REGISTER, "", sip.FromHeader{Address: addressOfRecord})
	register.AppendHeader(&sip.ToHeader{Address: addressOfRecord})
	return register
}

// createCancel follows RFC 3261 section 9.1.
func createCancel(invite *sip.Request) *sip.Request {
	cancel := sip.NewRequest(sip.CANCEL, *invite.Recipient.Clone())
	for _, header := range []sip.Header{invite.Via(), invite.From(), invite.To(), invite.CallID()} {
		cancel.AppendHeader(sip.HeaderClone(header))
	}
	cancel.AppendHeader(&sip.CSeqHeader{SeqNo: invite.CSeq().SeqNo, MethodName: sip.CANCEL})
	cancel.SetTransport(invite.Transport())
	cancel.SetDestination(invite.Destination())
	return cancel
}
