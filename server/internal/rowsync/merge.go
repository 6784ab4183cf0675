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
		if loser := mergeGroup(result.merged, change, group); loser != nil {
			maps.Copy(result.overwritten, loser)
		}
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
	incoming := pickGroup(change.payload, group)
	if change.baseValues == nil || !isGroupEqual(target, change.getBaseValues(group), group) {
		if target.getText("updatedAt") > change.payload.getText("updatedAt") {
			return incoming
		}
		loser = pickGroup(target, group)
	}
	maps.Copy(target, incoming)
	return loser
}

func (m mutation) isGroupChanged(group []field) bool {
	return m.baseValues == nil || slices.ContainsFunc(group, func(member field) bool {
		_, isChanged := m.baseValues[member.name]
		return isChanged
	})
}

// getBaseValues returns the group as the editor saw it. An unchanged member has its incoming value.
func (m mutation) getBaseValues(group []field) row {
	values := pickGroup(m.payload, group)
	maps.Copy(values, m.baseValues)
	return values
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
