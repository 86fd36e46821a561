package smpp_test

import (
	"strings"
	"testing"

	"github.com/linxGnu/gosmpp/pdu"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ringwell/internal/sms/smpp"
)

func decodeSeparately(t require.TestingT, segments []pdu.ShortMessage) (texts []string) {
	for _, segment := range segments {
		content, err := segment.GetMessageData()
		require.NoError(t, err)
		text, err := smpp.DecodeText(segment.Encoding().DataCoding(), content)
		require.NoError(t, err)
		texts = append(texts, text)
	}
	return texts
}

func TestSplitText_FillsSegmentsToTheirCapacity(t *testing.T) {
	for _, testCase := range []struct {
		character     string
		count         int
		expectedCount int
	}{
		{"a", 160, 1}, {"a", 161, 2}, {"a", 306, 2}, {"a", 307, 3}, {"é", 160, 1}, {"€", 80, 1}, {"€", 81, 2},
		{"ж", 70, 1}, {"ж", 71, 2}, {"ж", 134, 2}, {"ж", 135, 3}, {"😀", 35, 1}, {"😀", 80, 3},
	} {
		segments, err := smpp.SplitText(strings.Repeat(testCase.character, testCase.count), 1)

		require.NoError(t, err)
		require.Len(t, segments, testCase.expectedCount, "%d times %s", testCase.count, testCase.character)
	}
}

func TestSplitText_SplitsNoCharacter(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		alphabet := rapid.SampledFrom([]string{"a@é€[\n", "aж😀€"}).Draw(t, "alphabet")
		text := rapid.StringOfN(rapid.RuneFrom([]rune(alphabet)), 100, 1600, -1).Draw(t, "text")

		segments, err := smpp.SplitText(text, 1)

		require.NoError(t, err)
		require.Equal(t, text, strings.Join(decodeSeparately(t, segments), ""))
	})
}

func TestDecodeText_JoinsASurrogatePairThatTheSenderSplit(t *testing.T) {
	text, err := smpp.DecodeText(8, []byte{0xD8, 0x3D}, []byte{0xDE, 0x00})

	require.NoError(t, err)
	require.Equal(t, "😀", text)
}
