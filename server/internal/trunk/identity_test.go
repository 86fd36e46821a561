package trunk

import (
	"strings"
	"testing"

	"github.com/emiago/sipgo/sip"
	"github.com/stretchr/testify/assert"
)

func FuzzParseCaller(f *testing.F) {
	f.Add("%2B15551230000;npdi", "Dana", `"Reed, Dana" <sip:+15559990000@127.0.0.1>, <tel:+15558880000>`)
	f.Add("a%0D%0Ab", "\"\x00", "<")
	f.Fuzz(func(t *testing.T, user, displayName, assertedIdentity string) {
		request := sip.NewRequest(sip.INVITE, sip.Uri{})
		request.AppendHeader(&sip.FromHeader{DisplayName: displayName, Address: sip.Uri{User: user}})
		request.AppendHeader(sip.NewHeader("P-Asserted-Identity", assertedIdentity))

		number, name := parseCaller(request)

		assert.False(t, strings.ContainsAny(number+name, "\r\n\x00\""))
	})
}
