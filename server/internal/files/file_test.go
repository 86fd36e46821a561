package files

import (
	"bytes"
	"image"
	"image/jpeg"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func TestSanitizeName(t *testing.T) {
	for _, testCase := range []struct{ name, input, expected string }{
		{"keeps any script", "報告書 تقرير 👩‍🔧.pdf", "報告書 تقرير 👩‍🔧.pdf"},
		{"drops directories", `../../C:\Users\notes.txt`, "notes.txt"},
		{"drops line breaks", "a\r\nb.txt", "ab.txt"},
		{"drops direction overrides", "photo\u202egpj.exe", "photogpj.exe"},
		{"replaces a name of dots", "..", "file"},
		{"shortens before the extension", strings.Repeat("é", 200) + ".pdf", strings.Repeat("é", 125) + ".pdf"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			require.Equal(t, testCase.expected, sanitizeName(testCase.input))
		})
	}
}

func TestGetImageSize_AppliesEXIFRotation(t *testing.T) {
	// An APP1 segment whose only tag is Orientation = 6, a quarter turn.
	const exifSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, 40, 30)), nil))

	width, height := getImageSize(bytes.NewReader(slices.Insert(encoded.Bytes(), 2, []byte(exifSegment)...)))

	require.Equal(t, []int{30, 40}, []int{width, height})
}

func FuzzSanitizeName(f *testing.F) {
	f.Add("../a\x00\xff.txt")
	f.Add(strings.Repeat("語", 100) + ".pdf")
	f.Fuzz(func(t *testing.T, input string) {
		name := sanitizeName(input)

		require.True(t, utf8.ValidString(name))
		require.LessOrEqual(t, len(name), maxNameBytes)
		require.False(t, strings.ContainsAny(name, "/\\\x00\r\n"))
		require.NotContains(t, []string{"", ".", ".."}, name)
	})
}
