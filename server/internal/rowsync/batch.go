package rowsync

import (
	"cmp"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"storypole/server/api"
	"storypole/server/internal/wire"
)

type rowKey struct {
	table *table
	id    string
}

// batch applies the mutations of one push in memory, between one bulk read and one bulk write.
type batch struct {
	now         time.Time
	headVersion int64
	// rows holds the stored rows that the push can touch, and its changes to them.
	rows map[rowKey]row
	// newVersions holds the version of each row to write.
	newVersions map[rowKey]int64
	// isApplied holds the ids of the push's mutations that an earlier push or this one has applied.
	isApplied map[string]bool
}

func (b *batch) applyMutation(change mutation) {
	key := rowKey{change.table, change.payload.getText("id")}
	stored, isStored := b.rows[key]
	if b.isApplied[change.id] {
		// The device never saw the first response. A new version makes it pull the merged row.
		if isStored {
			b.writeRow(key, stored)
		}
		return
	}
	b.isApplied[change.id] = true

	// A device whose clock runs ahead must not win every later conflict.
	change.payload["updatedAt"] = min(change.payload.getText("updatedAt"), wire.FormatTimestamp(b.now))
	if !isStored {
		b.writeRow(key, change.payload)
		return
	}
	result := mergeRow(stored, change)
	// Conflicts take the lower versions, so that no page replaces a value before delivering its conflict.
	b.writeConflict(change.table, result.merged, api.ConflictRowReasonOverwritten, result.overwritten)
	b.writeConflict(change.table, result.merged, api.ConflictRowReasonDeleted, result.unseenByDeleter)
	b.writeRow(key, result.merged)
}

func (b *batch) writeRow(key rowKey, content row) {
	// Following the clock keeps a restored server from issuing a version a second time.
	b.headVersion = max(b.headVersion+1, b.now.UnixMicro())
	b.rows[key] = content
	b.newVersions[key] = b.headVersion
}

func (b *batch) writeConflict(source *table, merged row, reason api.ConflictRowReason, losingValues row) {
	if len(losingValues) == 0 {
		return
	}
	var jobID any
	if source.jobField != "" {
		jobID = merged[source.jobField]
	}
	id := uuid.NewString()
	b.writeRow(rowKey{conflictsTable, id}, row{
		"id":           id,
		"table":        string(source.name),
		"rowId":        merged["id"],
		"jobId":        jobID,
		"reason":       string(reason),
		"losingValues": losingValues,
		"updatedAt":    wire.FormatTimestamp(b.now),
	})
}

// stopEarlierTimers stops each running timer but the latest, at the start of the next one.
func (b *batch) stopEarlierTimers() error {
	var timers []row
	for key, entry := range b.rows {
		if key.table == timeEntriesTable && entry["running"] == true && !entry.isDeleted() {
			timers = append(timers, entry)
		}
	}
	slices.SortFunc(timers, func(first, second row) int {
		return cmp.Or(
			cmp.Compare(first.getText("startAt"), second.getText("startAt")),
			cmp.Compare(first.getText("id"), second.getText("id")),
		)
	})
	for index := 1; index < len(timers); index++ {
		earlier := timers[index-1]
		if err := stopTimer(earlier, timers[index].getText("startAt")); err != nil {
			return err
		}
		b.writeRow(rowKey{timeEntriesTable, earlier.getText("id")}, earlier)
	}
	return nil
}

// stopTimer leaves updatedAt unchanged, so that a stop made on the timer's own device wins later.
func stopTimer(timer row, endAt string) error {
	start, err := time.Parse(wire.TimestampLayout, timer.getText("startAt"))
	if err != nil {
		return err
	}
	end, err := time.Parse(wire.TimestampLayout, endAt)
	if err != nil {
		return err
	}
	// Past 24 hours the entry keeps both times and counts nothing until the user corrects it.
	minutes := 0.0
	if elapsedMinutes := end.Sub(start).Minutes(); elapsedMinutes <= maxMinutes {
		breakMinutes, _ := timer["breakMinutes"].(float64)
		minutes = max(0, math.Round(elapsedMinutes)-breakMinutes)
	}
	timer["endAt"], timer["minutes"], timer["running"] = endAt, minutes, false
	return nil
}
