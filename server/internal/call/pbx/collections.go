package pbx

import (
	"slices"

	"github.com/google/uuid"
)

// removeItem returns a copy of items without removed, so that loops over items stay valid.
func removeItem[T comparable](items []T, removed T) []T {
	return filterItems(items, func(item T) bool { return item != removed })
}

func filterItems[T any](items []T, isKept func(T) bool) []T {
	return slices.DeleteFunc(slices.Clone(items), func(item T) bool { return !isKept(item) })
}

func removeFromIndex[T comparable](index map[uuid.UUID][]T, key uuid.UUID, removed T) {
	index[key] = removeItem(index[key], removed)
	if len(index[key]) == 0 {
		delete(index, key)
	}
}
