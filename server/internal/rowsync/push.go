// Package rowsync implements push and pull for the synced tables. api/openapi.yaml states the rules.
package rowsync

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"time"

	"gorm.io/gorm"

	"storypole/server/api"
	"storypole/server/internal/apperror"
	"storypole/server/internal/database"
	"storypole/server/internal/events"
)

// MaxMutationCount is the size limit of a push.
const MaxMutationCount = 500

// Service holds the dependencies of push and pull.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Push applies the valid mutations in one transaction, and reports each invalid one in its result.
func (s *Service) Push(ctx context.Context, userID string, request api.PushRequest) (api.PushResponse, error) {
	if request.Mutations == nil {
		return api.PushResponse{}, apperror.New(api.ErrorCodeInvalidRequest, "mutations must be an array")
	}
	if len(request.Mutations) > MaxMutationCount {
		return api.PushResponse{}, apperror.New(api.ErrorCodeTooManyMutations,
			"the push has %d mutations, and the limit is %d", len(request.Mutations), MaxMutationCount)
	}
	mutations, results := parseMutations(request.Mutations)

	response := api.PushResponse{Results: results}
	err := database.RunWithUserLock(ctx, s.DB, userID, func(tx *gorm.DB) (err error) {
		response.HeadVersion, err = readHeadVersion(tx, userID, request.LastHeadVersion)
		if err != nil || len(mutations) == 0 {
			return err
		}
		response.HeadVersion, err = s.applyMutations(tx, userID, response.HeadVersion, mutations)
		return err
	})
	return response, err
}

// parseMutations uses every core, because decoding is most of a push's time outside PostgreSQL.
func parseMutations(encodedMutations []api.Mutation) (valid []mutation, results []api.MutationResult) {
	const chunkLength = 32
	mutations, rejections := make([]mutation, len(encodedMutations)), make([]*apperror.Error, len(encodedMutations))
	var group sync.WaitGroup
	for start := 0; start < len(mutations); start += chunkLength {
		group.Go(func() {
			for index := start; index < min(start+chunkLength, len(mutations)); index++ {
				mutations[index], rejections[index] = parseMutation(encodedMutations[index])
			}
		})
	}
	group.Wait()

	results = make([]api.MutationResult, len(mutations))
	for index, parsed := range mutations {
		if rejection := rejections[index]; rejection != nil {
			results[index] = api.MutationResult{
				MutationID: parsed.id, Status: rejection.Status(), Code: &rejection.Code, Message: &rejection.Message,
			}
			continue
		}
		results[index] = api.MutationResult{MutationID: parsed.id, Status: http.StatusOK}
		valid = append(valid, parsed)
	}
	return valid, results
}

// applyMutations returns the new head version. tx holds the user's row lock.
func (s *Service) applyMutations(tx *gorm.DB, userID string, headVersion int64, mutations []mutation) (int64, error) {
	isApplied, err := logMutations(tx, userID, mutations)
	if err != nil {
		return 0, err
	}
	budget := &jsonBudget{}
	rows, err := readAffectedRows(tx, userID, mutations, budget)
	if err != nil {
		return 0, err
	}

	changes := &batch{
		now: s.Now(), headVersion: headVersion, rows: rows, newVersions: make(map[rowKey]int64, len(mutations)), isApplied: isApplied,
	}
	for _, change := range mutations {
		changes.applyMutation(change)
	}
	if err := changes.stopEarlierTimers(); err != nil {
		return 0, fmt.Errorf("stop earlier timers: %w", err)
	}
	if changes.headVersion == headVersion {
		return headVersion, nil
	}

	if err := writeRows(tx, userID, changes, budget); err != nil {
		return 0, err
	}
	if err := writeHeadVersion(tx, userID, changes.headVersion); err != nil {
		return 0, err
	}
	return changes.headVersion, events.PublishRowsChanged(tx, userID)
}
