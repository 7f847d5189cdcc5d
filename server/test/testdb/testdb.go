// Package testdb creates PostgreSQL databases for tests, benchmarks and development.
// It needs a role with LOGIN and CREATEDB, and no superuser.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"hearthwatch/server/internal/database"
)

const (
	defaultURL = "postgres://hearthwatch:hearthwatch@127.0.0.1:5432/hearthwatch_dev"
	// testConnections keeps parallel tests within PostgreSQL's default of 100 connections.
	testConnections = 5
)

// GetURL returns DATABASE_URL, or the default for a local PostgreSQL.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// New returns a migrated database that is dropped when the test ends.
func New(t testing.TB) *gorm.DB {
	t.Helper()
	return Open(t, NewURL(t))
}

// NewURL returns the URL of an empty database that is dropped when the test ends.
func NewURL(t testing.TB) string {
	t.Helper()
	databaseURL, drop, err := CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, drop()) })
	return databaseURL
}

// Open migrates the database at databaseURL, and keeps it open until the test ends.
func Open(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, testConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// CreateTemporary creates an empty database with a random name beside the one at GetURL.
func CreateTemporary(ctx context.Context) (databaseURL string, drop func() error, err error) {
	name := "hearthwatch_temporary_" + strings.ToLower(rand.Text())
	err = withMaintenanceDatabase(ctx, func(db *gorm.DB) error {
		return db.Exec("CREATE DATABASE ?", clause.Table{Name: name}).Error
	})
	if err != nil {
		return "", nil, err
	}
	drop = func() error {
		return withMaintenanceDatabase(context.WithoutCancel(ctx), func(db *gorm.DB) error {
			// FORCE cannot end an autovacuum worker without a superuser, and a plain DROP cannot end a leaked connection.
			if db.Exec("DROP DATABASE ? WITH (FORCE)", clause.Table{Name: name}).Error == nil {
				return nil
			}
			return db.Exec("DROP DATABASE ?", clause.Table{Name: name}).Error
		})
	}
	databaseURL, err = getSiblingURL(name)
	return databaseURL, drop, err
}

// CreateIfMissing creates the database at GetURL.
func CreateIfMissing(ctx context.Context) error {
	parsed, err := parseURL()
	if err != nil {
		return err
	}
	name := strings.TrimPrefix(parsed.Path, "/")
	return withMaintenanceDatabase(ctx, func(db *gorm.DB) error {
		var count int64
		if err := db.Table("pg_database").Where("datname = ?", name).Count(&count).Error; err != nil || count > 0 {
			return err
		}
		return db.Exec("CREATE DATABASE ?", clause.Table{Name: name}).Error
	})
}

func withMaintenanceDatabase(ctx context.Context, run func(db *gorm.DB) error) error {
	maintenanceURL, err := getSiblingURL("postgres")
	if err != nil {
		return err
	}
	db, err := gorm.Open(postgres.Open(maintenanceURL), &gorm.Config{Logger: logger.Discard})
	if err != nil {
		return fmt.Errorf(`%w

Cannot connect to PostgreSQL. Install and start it, and create the development role:
  sudo -u postgres psql -c "CREATE ROLE hearthwatch LOGIN CREATEDB PASSWORD 'hearthwatch'"
Or set DATABASE_URL to use another role that has CREATEDB`, err)
	}
	return errors.Join(run(db.WithContext(ctx)), database.Close(db))
}

func getSiblingURL(name string) (string, error) {
	parsed, err := parseURL()
	if err != nil {
		return "", err
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

func parseURL() (*url.URL, error) {
	parsed, err := url.Parse(GetURL())
	if err != nil || parsed.Scheme == "" {
		return nil, errors.New("DATABASE_URL must have the form postgres://user:password@host:port/name")
	}
	return parsed, nil
}
