package speech

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGroupWords_SplitsSpeechThatNeverPauses(t *testing.T) {
	words := make([]word, 2*maxPhraseWords+1)
	for index := range words {
		words[index].text = "word"
	}

	assert.Len(t, groupWords(words), 3)
}
