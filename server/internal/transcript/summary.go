package transcript

import (
	"cmp"
	"math"
	"slices"
	"strings"
	"unicode"

	"ringwell/internal/searchtext"
)

const (
	minExcerptCount = 3
	maxExcerptCount = 5
	// textsPerExcerpt sets the length of a summary between those bounds.
	textsPerExcerpt = 8
	// minExcerptTerms leaves out greetings and acknowledgements.
	minExcerptTerms = 2
	// maxExcerptOverlap is the share of terms from which two texts repeat each other.
	maxExcerptOverlap = 0.6
	// cueBonus multiplies a score once for each kind of cue that the text contains.
	cueBonus = 1.4
)

var (
	stopWords = createSet(`a about afternoon all also alright am an and any are as at be been but by bye call called calling can could d did
		do does don evening fine for from get go going good goodbye got great had has have he hello her here hey hi him his how i if in is it
		its just know let like ll m me morning much my no not now of oh ok okay on or our out re really right s say see she so some sure t
		thank thanks that the their them then there they think this to too uh um up us ve very was we well were what when which who will with
		would yeah yes you your`)
	amountCues = createSet(`two three four five six seven eight nine ten twelve fifteen twenty thirty forty fifty sixty seventy eighty
		ninety hundred thousand million dollar dollars euros pounds percent`)
	dateCues = createSet(`monday tuesday wednesday thursday friday saturday sunday today tomorrow tonight week month noon clock january
		february march april june july august september october november december deadline`)
	commitmentCues = createSet(`ll will agree agreed confirm need needs must promise schedule send sending`)
)

func createSet(words string) map[string]bool {
	set := make(map[string]bool)
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

// candidate is a text that may become an excerpt.
type candidate struct {
	index  int
	tokens []string
	// terms are the distinct tokens that are not stop words, sorted.
	terms []string
	score float64
}

// selectExcerpts returns, in ascending order, the indexes of the texts that summarize a conversation.
func selectExcerpts(texts []string) []int {
	candidates := listCandidates(texts)
	scoreCandidates(candidates)
	slices.SortStableFunc(candidates, func(a, b *candidate) int { return cmp.Compare(b.score, a.score) })
	excerptCount := min(maxExcerptCount, max(minExcerptCount, len(texts)/textsPerExcerpt))
	var selected []*candidate
	var indexes []int
	for _, next := range candidates {
		if len(selected) < excerptCount && !slices.ContainsFunc(selected, next.repeats) {
			selected, indexes = append(selected, next), append(indexes, next.index)
		}
	}
	slices.Sort(indexes)
	return indexes
}

func listCandidates(texts []string) []*candidate {
	var candidates []*candidate
	for index, text := range texts {
		tokens := searchtext.Tokenize(text)
		terms := slices.DeleteFunc(slices.Sorted(slices.Values(tokens)), func(token string) bool { return stopWords[token] })
		if terms = slices.Compact(terms); len(terms) >= minExcerptTerms {
			candidates = append(candidates, &candidate{index: index, tokens: tokens, terms: terms})
		}
	}
	return candidates
}

// scoreCandidates weighs each term by TF-IDF. Its frequency is counted over the whole conversation,
// so that the topic outweighs a word that was said, or misrecognized, once.
func scoreCandidates(candidates []*candidate) {
	textCountByTerm := make(map[string]float64)
	for _, candidate := range candidates {
		for _, term := range candidate.terms {
			textCountByTerm[term]++
		}
	}
	for _, candidate := range candidates {
		for _, term := range candidate.terms {
			textCount := textCountByTerm[term]
			candidate.score += (1 + math.Log(textCount)) * math.Log(1+float64(len(candidates))/textCount)
		}
		candidate.score *= math.Pow(cueBonus, float64(candidate.countCueKinds())) / math.Sqrt(float64(len(candidate.terms)))
	}
}

// countCueKinds returns how many of an amount, a date and a commitment the text mentions.
func (c *candidate) countCueKinds() (kindCount int) {
	for _, isCue := range []func(token string) bool{
		func(token string) bool { return amountCues[token] || strings.ContainsFunc(token, unicode.IsDigit) },
		func(token string) bool { return dateCues[token] },
		func(token string) bool { return commitmentCues[token] },
	} {
		if slices.ContainsFunc(c.tokens, isCue) {
			kindCount++
		}
	}
	return kindCount
}

func (c *candidate) repeats(other *candidate) bool {
	sharedCount := 0
	for _, term := range c.terms {
		if _, isShared := slices.BinarySearch(other.terms, term); isShared {
			sharedCount++
		}
	}
	return float64(sharedCount) >= maxExcerptOverlap*float64(min(len(c.terms), len(other.terms)))
}
