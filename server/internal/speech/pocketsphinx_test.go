package speech

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const pocketsphinxOutput = `hello there
<s> 0.000 0.110 0.999
hello(2) 0.120 0.500 0.91
[NOISE] 0.510 0.600 0.50
there 0.610 0.900 1.0002
</s> 0.910 1.000 1.000
it's due
it's 2.000 2.200 0.8
due 2.210 2.500 0.7
`

func TestParseWordLines_GivesPhrasesWithoutNoiseOrVariants(t *testing.T) {
	words, err := parseWordLines(pocketsphinxOutput)

	require.NoError(t, err)
	assert.Equal(t, []Phrase{{Start: 120 * time.Millisecond, Text: "Hello there"}, {Start: 2 * time.Second, Text: "It's due"}}, groupWords(words))
}

func TestNewPocketsphinx_NamesTheMissingPackages(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := NewPocketsphinx()

	require.ErrorContains(t, err, "pocketsphinx-en-us")
}

func FuzzParseWordLines(f *testing.F) {
	f.Add(pocketsphinxOutput)
	f.Fuzz(func(t *testing.T, output string) {
		words, err := parseWordLines(output)

		require.NoError(t, err)
		for _, phrase := range groupWords(words) {
			assert.NotEmpty(t, phrase.Text)
		}
	})
}
