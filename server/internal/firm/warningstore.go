package firm

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/model"
)

const (
	// maxFeedAge is how long the stored feed counts as current. Polls are 15 minutes apart.
	maxFeedAge = time.Hour
	// recentWarningCount bounds the list of recent warnings and the matches of a search.
	recentWarningCount = 200
)

func (s *Service) isFeedConfigured() bool {
	return s.sources.WarningFeed != UnconfiguredFeed{}
}

// pollFeed stores the feed's items. An item that the FCA has revised replaces its earlier version.
func (s *Service) pollFeed(ctx context.Context) error {
	warnings, err := s.sources.WarningFeed.ListWarnings(ctx)
	if err != nil {
		return err
	}
	for _, warning := range warnings {
		searchTerms := append(splitAliases(warning.Title), formatSites(warning.listWarnedSites())...)
		for index, term := range searchTerms {
			searchTerms[index] = getNameKey(term)
		}
		row := model.FirmWarning{
			ID:                      warning.ID,
			Title:                   warning.Title,
			IsClone:                 warning.IsClone,
			URL:                     warning.URL,
			Contacts:                warning.Contacts,
			GenuineReferenceNumbers: warning.GenuineReferenceNumbers,
			GenuineWebsites:         warning.GenuineWebsites,
			MatchKeys:               warning.listMatchKeys(),
			SearchText:              strings.Join(searchTerms, " "),
			PublishedAt:             toOptional(warning.PublishedAt),
		}
		if err := s.core.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return fmt.Errorf("store warning %q: %w", warning.ID, err)
		}
	}
	return nil
}

// readPollTime returns the time of the last successful poll on any replica, or the zero time.
func (s *Service) readPollTime(ctx context.Context) (time.Time, error) {
	var run model.JobRun
	if err := s.core.DB.WithContext(ctx).Where("name = ?", PollJobName).Find(&run).Error; err != nil {
		return time.Time{}, fmt.Errorf("read last warning poll: %w", err)
	}
	return run.SucceededAt, nil
}

// refreshStaleFeed polls now if the stored feed is older than maxFeedAge, and returns the time of the
// last poll. After an error, the absence of a stored warning proves nothing.
func (s *Service) refreshStaleFeed(ctx context.Context) (time.Time, error) {
	if !s.isFeedConfigured() {
		return time.Time{}, ErrNotConfigured
	}
	polledAt, err := s.readPollTime(ctx)
	now := s.core.Clock.Now()
	if err != nil || now.Sub(polledAt) <= maxFeedAge {
		return polledAt, err
	}
	return now, s.core.Scheduler.RunJob(ctx, PollJobName)
}

// findWarningsByKeys returns every stored warning that has one of keys, which must not be empty.
func (s *Service) findWarningsByKeys(ctx context.Context, keys []string) ([]Warning, error) {
	return readWarnings(matchAnyKey(s.core.DB.WithContext(ctx), keys))
}

// findWarningsByText returns the newest stored warnings whose names or sites contain query,
// or that list it as a website, a phone number or the FRN of the firm that they imitate.
func (s *Service) findWarningsByText(ctx context.Context, query string) ([]Warning, error) {
	var given contact
	if website, err := parseSite(query); err == nil {
		given.website = &website
	}
	if email, err := parseEmail(query); err == nil {
		given.email = &email
	}
	given.phone, _ = parsePhone(query)
	referenceNumber, _ := parseQueryNumbers(query)
	keys := append(given.listMatchKeys(), referenceKeyPrefix+referenceNumber)

	// A name key holds only letters and digits, so it needs no LIKE escaping.
	return readNewestWarnings(matchAnyKey(s.core.DB.WithContext(ctx), keys).Or("search_text LIKE ?", "%"+getNameKey(query)+"%"))
}

func matchAnyKey(query *gorm.DB, keys []string) *gorm.DB {
	for _, key := range keys {
		query = query.Or("match_keys @> jsonb_build_array(?::text)", key)
	}
	return query
}

func readNewestWarnings(query *gorm.DB) ([]Warning, error) {
	return readWarnings(query.Limit(recentWarningCount))
}

// readWarnings returns query's rows, newest first.
func readWarnings(query *gorm.DB) ([]Warning, error) {
	var rows []model.FirmWarning
	if err := query.Order("coalesce(published_at, created_at) DESC, id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read stored warnings: %w", err)
	}
	warnings := make([]Warning, len(rows))
	for index, row := range rows {
		warnings[index] = Warning{
			ID:                      row.ID,
			Title:                   row.Title,
			IsClone:                 row.IsClone,
			Contacts:                row.Contacts,
			GenuineReferenceNumbers: row.GenuineReferenceNumbers,
			GenuineWebsites:         row.GenuineWebsites,
			PublishedAt:             fromOptional(row.PublishedAt),
			URL:                     row.URL,
		}
	}
	return warnings, nil
}
