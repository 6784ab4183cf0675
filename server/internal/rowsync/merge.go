package rowsync

import (
	"maps"
	"reflect"
	"slices"
)

// mergeResult is a merged row with the content that the merge would otherwise lose.
type mergeResult struct {
	merged row
	// overwritten holds the values that lost to a later edit of the same field.
	overwritten row
	// unseenByDeleter holds the values of a deleted result that the deleting device never saw.
	unseenByDeleter row
}

// mergeRow applies change to stored, field by field. It modifies neither.
func mergeRow(stored row, change mutation) mergeResult {
	result := mergeResult{merged: maps.Clone(stored), overwritten: row{}, unseenByDeleter: row{}}
	for _, group := range change.table.content {
		maps.Copy(result.overwritten, mergeGroup(result.merged, change, group))
	}
	for _, metadataField := range change.table.metadata {
		mergeGroup(result.merged, change, []field{metadataField})
	}
	result.merged["updatedAt"] = max(stored.getText("updatedAt"), change.payload.getText("updatedAt"))

	if result.merged.isDeleted() {
		seenByDeleter := change.payload
		if stored.isDeleted() {
			seenByDeleter = stored
		}
		for _, group := range change.table.content {
			if !isGroupEqual(result.merged, seenByDeleter, group) {
				maps.Copy(result.unseenByDeleter, pickGroup(result.merged, group))
			}
		}
	}
	return result
}

// mergeGroup merges one group of fields into target. If both sides changed the group, it returns
// the losing values.
func mergeGroup(target row, change mutation, group []field) (loser row) {
	if !change.isGroupChanged(group) || isGroupEqual(target, change.payload, group) {
		return nil
	}
	if !change.isBasedOn(target, group) {
		if target.getText("updatedAt") > change.payload.getText("updatedAt") {
			return pickGroup(change.payload, group)
		}
		loser = pickGroup(target, group)
	}
	for _, member := range group {
		target[member.name] = change.payload[member.name]
	}
	return loser
}

func (m mutation) isGroupChanged(group []field) bool {
	return m.baseValues == nil || slices.ContainsFunc(group, func(member field) bool {
		_, isChanged := m.baseValues[member.name]
		return isChanged
	})
}

// isBasedOn reports whether the editor saw the group as stored has it. It saw the incoming value
// of any member that it did not change.
func (m mutation) isBasedOn(stored row, group []field) bool {
	return m.baseValues != nil && !slices.ContainsFunc(group, func(member field) bool {
		baseValue, isChanged := m.baseValues[member.name]
		if !isChanged {
			baseValue = m.payload[member.name]
		}
		return !reflect.DeepEqual(stored[member.name], baseValue)
	})
}

func isGroupEqual(first, second row, group []field) bool {
	return !slices.ContainsFunc(group, func(member field) bool {
		return !reflect.DeepEqual(first[member.name], second[member.name])
	})
}

func pickGroup(source row, group []field) row {
	values := make(row, len(group))
	for _, member := range group {
		values[member.name] = source[member.name]
	}
	return values
}
