package breach

import (
	"context"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
)

const insertBatchSize = 200

// LookUp asks the source about address, and stores any breach that the catalogue lacks.
// A failure of the source is returned as problem.ErrProviderUnavailable, wrapping its cause.
func (s *Service) LookUp(ctx context.Context, address string) (Result, error) {
	result := Result{CheckedAt: s.core.Clock.Now()}
	lookupCtx, cancel := context.WithTimeout(ctx, lookupTimeout)
	defer cancel()
	breaches, err := s.source.Lookup(lookupCtx, address)
	if err != nil {
		return result, s.reportSourceError(ctx, err)
	}
	for _, breach := range breaches {
		result.BreachNames = append(result.BreachNames, breach.Name)
	}
	return result, s.storeUnknownBreaches(s.core.DB.WithContext(ctx), breaches, result.BreachNames)
}

// RefreshCatalogue stores the breaches that the source has added or changed. It creates no alert.
func (s *Service) RefreshCatalogue(ctx context.Context) error {
	listCtx, cancel := context.WithTimeout(ctx, catalogueTimeout)
	defer cancel()
	listed, err := s.source.ListBreaches(listCtx)
	if err != nil {
		return s.reportSourceError(ctx, err)
	}
	db := s.core.DB.WithContext(ctx)
	var stored []model.Breach
	if err := db.Find(&stored).Error; err != nil {
		return fmt.Errorf("read catalogue: %w", err)
	}
	return insertBreaches(db, findChanges(stored, listed, s.core.Clock.Now()), clause.OnConflict{UpdateAll: true})
}

// GetLatestChange returns when this server last saw a searchable breach added or changed, or the zero time.
func GetLatestChange(db *gorm.DB) (time.Time, error) {
	var latest model.Breach
	if err := db.Select("change_seen_at").Where("is_searchable").Order("change_seen_at DESC").Limit(1).Find(&latest).Error; err != nil {
		return time.Time{}, fmt.Errorf("read latest catalogue change: %w", err)
	}
	return latest.ChangeSeenAt, nil
}

func (s *Service) reportSourceError(ctx context.Context, err error) error {
	if ctx.Err() == nil {
		s.core.Metrics.CountProviderError(providerName)
	}
	return fmt.Errorf("%w: %w", problem.ErrProviderUnavailable, err)
}

func (s *Service) storeUnknownBreaches(db *gorm.DB, breaches []model.Breach, names []string) error {
	if len(breaches) == 0 {
		return nil
	}
	var knownNames []string
	if err := db.Model(&model.Breach{}).Where("name IN ?", names).Pluck("name", &knownNames).Error; err != nil {
		return fmt.Errorf("read breach names: %w", err)
	}
	var unknown []model.Breach
	for _, breach := range breaches {
		if !slices.Contains(knownNames, breach.Name) {
			breach.ChangeSeenAt = s.core.Clock.Now()
			unknown = append(unknown, breach)
		}
	}
	return insertBreaches(db, unknown, clause.OnConflict{DoNothing: true})
}

// findChanges returns the listed breaches that differ from the stored ones. ChangeSeenAt moves to now
// only for a change that can alter a lookup's result, so a corrected title does not start a sweep.
func findChanges(stored, listed []model.Breach, now time.Time) []model.Breach {
	storedByName := make(map[string]model.Breach, len(stored))
	for _, breach := range stored {
		storedByName[breach.Name] = breach
	}
	var changes []model.Breach
	for _, breach := range listed {
		previous, isKnown := storedByName[breach.Name]
		breach.ChangeSeenAt = previous.ChangeSeenAt
		if !isKnown || !previous.ModifiedDate.Equal(breach.ModifiedDate) || previous.IsSearchable != breach.IsSearchable {
			breach.ChangeSeenAt = now
		}
		if !reflect.DeepEqual(withUTCTimes(previous), withUTCTimes(breach)) {
			changes = append(changes, breach)
		}
	}
	return changes
}

func withUTCTimes(breach model.Breach) model.Breach {
	breach.BreachDate, breach.AddedDate = breach.BreachDate.UTC(), breach.AddedDate.UTC()
	breach.ModifiedDate, breach.ChangeSeenAt = breach.ModifiedDate.UTC(), breach.ChangeSeenAt.UTC()
	return breach
}

func insertBreaches(db *gorm.DB, breaches []model.Breach, onConflict clause.OnConflict) error {
	if len(breaches) == 0 {
		return nil
	}
	// Simultaneous inserts take their row locks in the same order, so they cannot deadlock.
	slices.SortFunc(breaches, func(a, b model.Breach) int { return strings.Compare(a.Name, b.Name) })
	if err := db.Clauses(onConflict).CreateInBatches(breaches, insertBatchSize).Error; err != nil {
		return fmt.Errorf("store %d breaches: %w", len(breaches), err)
	}
	return nil
}
