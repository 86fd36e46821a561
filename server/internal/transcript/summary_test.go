package transcript

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSelectExcerpts_KeepsAmountsDatesAndCommitmentsInOrder(t *testing.T) {
	texts := []string{
		"Hello, thanks for calling",
		"The weather turned cold again",
		"The invoice shows 400 dollars for delivery",
		"Okay",
		"Someone parked badly outside",
		"I will send a corrected copy by Friday",
		"My dog barked a lot",
		"We need payment within thirty days",
		"Great, thank you, bye",
	}

	assert.Equal(t, []int{2, 5, 7}, selectExcerpts(texts))
}

func TestSelectExcerpts_LeavesOutARepetition(t *testing.T) {
	texts := []string{"I will send the invoice on Friday", "So you will send the invoice Friday", "The shipment arrived damaged"}

	assert.Equal(t, []int{0, 2}, selectExcerpts(texts))
}

func TestSelectExcerpts_FindsNothingInGreetings(t *testing.T) {
	assert.Empty(t, selectExcerpts([]string{"Hello", "Hi, good morning", "Okay, bye"}))
}

func TestSelectExcerpts_KeepsFiveOfALongCall(t *testing.T) {
	texts := make([]string, 500)
	for index := range texts {
		texts[index] = fmt.Sprintf("%d %d", index, 1000+index)
	}

	assert.Len(t, selectExcerpts(texts), maxExcerptCount)
}
