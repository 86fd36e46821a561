package phonenumber_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/phonenumber"
)

func TestParse_NormalizesTypedAndPastedInput(t *testing.T) {
	for input, expected := range map[string]phonenumber.Number{
		"+15551230000":                          {E164: "+15551230000"},
		"(202) 555-0143":                        {E164: "+12025550143"},
		"1.202.555.0143":                        {E164: "+12025550143"},
		"\u202a+1\u00a0202\u2011555 0143\u202c": {E164: "+12025550143"},
		"＋１２０２５５５０１４３":                          {E164: "+12025550143"},
		"011 44 20 7946 0018":                   {E164: "+442079460018"},
		"+44 (0)20 7946 0018":                   {E164: "+442079460018"},
		"202-555-0143,,204#":                    {E164: "+12025550143", PostDialDigits: ",,204#"},
		"202-555-0143 ext. 204":                 {E164: "+12025550143", PostDialDigits: ",204"},
		"tel:+1-202-555-0143;ext=204":           {E164: "+12025550143", PostDialDigits: ",204"},
	} {
		t.Run(input, func(t *testing.T) {
			number, err := phonenumber.Parse(input, "US")

			require.NoError(t, err)
			require.Equal(t, expected, number)
		})
	}
}

func TestParse_RejectsImpossibleNumbers(t *testing.T) {
	for _, input := range []string{"", "555-0143", "204", "hello", "+1202555014399", "+999123456789", "2025550143,abc"} {
		t.Run(input, func(t *testing.T) {
			_, err := phonenumber.Parse(input, "US")

			require.ErrorIs(t, err, phonenumber.ErrInvalid)
		})
	}
}

func TestClassify_AppliesPrecedence(t *testing.T) {
	for input, expected := range map[string]phonenumber.Destination{
		"911":           {Kind: phonenumber.KindEmergency, Number: "911"},
		"9-1-1":         {Kind: phonenumber.KindEmergency, Number: "911"},
		"988":           {Kind: phonenumber.KindEmergency, Number: "988"},
		"9115":          {Kind: phonenumber.KindExtension, Number: "9115"},
		" 204 ":         {Kind: phonenumber.KindExtension, Number: "204"},
		"2025550143,12": {Kind: phonenumber.KindExternal, Number: "+12025550143", PostDialDigits: ",12"},
	} {
		t.Run(input, func(t *testing.T) {
			destination, err := phonenumber.Classify(input, "US")

			require.NoError(t, err)
			require.Equal(t, expected, destination)
		})
	}
}

func TestIsEmergency_DependsOnRegion(t *testing.T) {
	require.True(t, phonenumber.IsEmergency("999", "GB"))
	require.False(t, phonenumber.IsEmergency("999", "US"))
}

func TestNormalizeInbound_NeverRejects(t *testing.T) {
	for input, expected := range map[string]string{
		"2025550143":   "+12025550143",
		"12025550143":  "+12025550143",
		"442079460018": "+442079460018",
		"Anonymous":    "",
		"72345":        "72345",
		"HARBORBANK":   "HARBORBANK",
	} {
		t.Run(input, func(t *testing.T) {
			require.Equal(t, expected, phonenumber.NormalizeInbound(input, "US"))
		})
	}
}

func TestIsDomestic_DistinguishesRegionsThatShareACallingCode(t *testing.T) {
	for e164, expected := range map[string]bool{
		"+12025550143":  true,
		"+15551230000":  true,
		"+18765230143":  false,
		"+442079460018": false,
	} {
		t.Run(e164, func(t *testing.T) {
			require.Equal(t, expected, phonenumber.IsDomestic(e164, "US"))
		})
	}
}

func TestIsDomestic_AcceptsASharedTollFreeRange(t *testing.T) {
	require.True(t, phonenumber.IsDomestic("+18002345678", "CA"))
}

func TestIsPremiumRate_DetectsPremiumRanges(t *testing.T) {
	require.True(t, phonenumber.IsPremiumRate("+19002345678"))
	require.False(t, phonenumber.IsPremiumRate("+12025550143"))
}

func TestFormat_UsesTheReadersRegion(t *testing.T) {
	for e164, expected := range map[string]string{
		"+12025550143":  "(202) 555-0143",
		"+442079460018": "+44 20 7946 0018",
		"72345":         "72345",
	} {
		t.Run(e164, func(t *testing.T) {
			require.Equal(t, expected, phonenumber.Format(e164, "US"))
		})
	}
}

func FuzzParse(f *testing.F) {
	f.Add("(202) 555-0143,,204#")
	f.Add("tel:+44-20-7946-0018;ext=9")
	f.Fuzz(func(t *testing.T, input string) {
		number, err := phonenumber.Parse(input, "US")
		if err != nil {
			require.ErrorIs(t, err, phonenumber.ErrInvalid)
			return
		}
		require.Regexp(t, `^\+[1-9][0-9]+$`, number.E164)
	})
}
