package searchtext_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/searchtext"
)

func TestTokenize_FoldsAndSplitsText(t *testing.T) {
	for text, expected := range map[string][]string{
		"Éloïse DUPRÉ":        {"eloise", "dupre"},
		"cafe\u0301":          {"cafe"},
		"Straße Søren Łukasz": {"strasse", "soren", "lukasz"},
		"INV2041_final.pdf":   {"inv", "2041", "final", "pdf"},
		"Счёт":                {"счет"},
		"請求書です":               {"請求", "求書", "書で", "です", "す"},
		"청구서":                 {"청구", "구서", "서"},
		"ok👍👍":                {"ok", "👍", "👍"},
		`' \ & | ! :* ()`:     nil,
	} {
		t.Run(text, func(t *testing.T) {
			require.Equal(t, expected, searchtext.Tokenize(text))
		})
	}
}

func TestTokenize_TruncatesLongTokens(t *testing.T) {
	require.Equal(t, []string{strings.Repeat("a", 64)}, searchtext.Tokenize(strings.Repeat("a", 10_000)))
}

func TestBuildVector_IndexesANumberWithoutPunctuation(t *testing.T) {
	require.Contains(t, searchtext.BuildVector("Call (202) 555-0143 today"), "'2025550143'")
}

func TestBuildQuery_RequiresEveryTokenAsAPrefix(t *testing.T) {
	require.Equal(t, "'march':* & 'inv':*", searchtext.BuildQuery("March, inv"))
}

func TestBuildQuery_IsEmptyWithoutTokens(t *testing.T) {
	require.Empty(t, searchtext.BuildQuery(" &!? "))
}

func TestExtractNumberDigits_IgnoresPrefixAndPunctuation(t *testing.T) {
	for query, expected := range map[string]string{
		"+44 20 7946 0018": "079460018",
		"020 7946 0018":    "079460018",
		"0143":             "0143",
		"room 0143":        "",
	} {
		t.Run(query, func(t *testing.T) {
			require.Equal(t, expected, searchtext.ExtractNumberDigits(query))
		})
	}
}

func FuzzTokenize(f *testing.F) {
	f.Add("O'Brien \\ 請求書 ＇ +1 (202) 555-0143")
	f.Fuzz(func(t *testing.T, text string) {
		for _, token := range searchtext.Tokenize(text) {
			require.NotEmpty(t, token)
			require.False(t, strings.ContainsAny(token, "'\\ \x00"), "token %q would break a literal", token)
		}
	})
}
