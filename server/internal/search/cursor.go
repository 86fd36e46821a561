package search

import (
	"bytes"
	"cmp"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apperror"
)

const cursorFormat = "%d %d %s"

// cursor is the sort key of the last item of a page. The zero value selects the first page.
type cursor struct {
	time time.Time
	// ordinal is a message's sequence number, 0 for a call, or the number of contacts already listed.
	ordinal int64
	id      uuid.UUID
}

func decodeCursor(encoded *string) (cursor, error) {
	if encoded == nil {
		return cursor{}, nil
	}
	errInvalid := apperror.NewInvalidField("cursor", "must be the nextCursor of a previous page")
	text, err := base64.RawURLEncoding.DecodeString(*encoded)
	if err != nil {
		return cursor{}, errInvalid
	}
	var microseconds, ordinal int64
	var idText string
	if _, err := fmt.Sscanf(string(text), cursorFormat, &microseconds, &ordinal, &idText); err != nil || microseconds < 0 || ordinal < 0 {
		return cursor{}, errInvalid
	}
	id, err := uuid.Parse(idText)
	if err != nil {
		return cursor{}, errInvalid
	}
	return cursor{time.UnixMicro(microseconds), ordinal, id}, nil
}

func (c cursor) encode() *string {
	return new(base64.RawURLEncoding.EncodeToString(fmt.Appendf(nil, cursorFormat, max(0, c.time.UnixMicro()), c.ordinal, c.id)))
}

func (c cursor) compare(other cursor) int {
	return cmp.Or(c.time.Compare(other.time), cmp.Compare(c.ordinal, other.ordinal), bytes.Compare(c.id[:], other.id[:]))
}

// filterOlder keeps the rows whose sort key is below c. The separate time condition can use an index.
func (c cursor) filterOlder(query *gorm.DB, timeColumn, ordinalColumn string) *gorm.DB {
	if c.time.IsZero() {
		return query
	}
	return query.Where(timeColumn+" <= ?", c.time).
		Where("("+timeColumn+", "+ordinalColumn+", id) < (?, ?::bigint, ?)", c.time, c.ordinal, c.id)
}

// cutPage takes rows that were fetched with a limit of size+1, and returns one page and the next page's cursor.
func cutPage[T any](rows []T, size int, getCursor func(T) cursor) ([]T, *string) {
	if len(rows) <= size {
		return rows, nil
	}
	return rows[:size], getCursor(rows[size-1]).encode()
}
