package icd

import (
	"errors"
	"strings"

	"canthus/internal/model"
)

// ErrNoChapters reports that the official codes would have no chapter to be listed under.
var ErrNoChapters = errors.New("the database has no code chapters: run canthus import-content first")

// MergeCodes gives officialCodes what the files lack: their parents, and the aliases of storedCodes.
// It also returns the ids of the stored codes that the files no longer list.
func MergeCodes(officialCodes, storedCodes []model.Code) (mergedCodes []model.Code, retiredIDs []string, err error) {
	tree := hierarchy{hasID: make(map[string]bool, len(officialCodes))}
	for _, code := range officialCodes {
		tree.hasID[code.ID] = true
	}
	storedByID := make(map[string]model.Code, len(storedCodes))
	for _, code := range storedCodes {
		storedByID[code.ID] = code
		switch {
		case isRange(code):
			tree.ranges = append(tree.ranges, code)
		case code.System == systemICD9 && !code.Billable:
			// Version 32 lists no headings, so their absence does not retire them.
			tree.hasID[code.ID] = true
		case !tree.hasID[code.ID]:
			retiredIDs = append(retiredIDs, code.ID)
		}
	}
	if len(tree.ranges) == 0 {
		return nil, nil, ErrNoChapters
	}

	mergedCodes = make([]model.Code, len(officialCodes))
	for index, code := range officialCodes {
		if stored, isStored := storedByID[code.ID]; isStored {
			code.Aliases, code.ParentCode = stored.Aliases, stored.ParentCode
		}
		code.ParentCode = tree.findParent(code)
		mergedCodes[index] = code
	}
	return mergedCodes, retiredIDs, nil
}

type hierarchy struct {
	hasID  map[string]bool
	ranges []model.Code
}

// findParent returns the longest prefix of code that exists, or else its block, or else its chapter.
func (h hierarchy) findParent(code model.Code) *string {
	for length := len(code.Code) - 1; length > 0; length-- {
		if prefix := code.Code[:length]; h.hasID[formatCodeID(code.System, prefix)] {
			return &prefix
		}
	}

	category, _, _ := strings.Cut(code.Code, ".")
	var chapterCode *string
	for _, candidate := range h.ranges {
		start, end, _ := strings.Cut(candidate.Code, "-")
		// A category with a letter can sort outside its block, as C4A does outside C43-C44.
		isStoredParent := code.ParentCode != nil && *code.ParentCode == candidate.Code
		isMember := isStoredParent || (start <= category && category <= end)
		if candidate.System != code.System || !isMember {
			continue
		}
		if candidate.ParentCode != nil {
			return &candidate.Code
		}
		chapterCode = &candidate.Code
	}
	return chapterCode
}
