// Package database opens PostgreSQL and provides its locks.
package database

import (
	"cmp"
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"hearthwatch/server/internal/model"
	"hearthwatch/server/migrations"
)

// defaultConnectTimeout applies to a URL without connect_timeout, for which the driver would wait indefinitely.
const defaultConnectTimeout = 5 * time.Second

// enableKeepalives makes PostgreSQL end the session a minute after this host stops responding.
// With the operating system's default, a host that lost power would keep its lock for two hours.
const enableKeepalives = "SET tcp_keepalives_idle = 30; SET tcp_keepalives_interval = 10; SET tcp_keepalives_count = 3"

// Open connects to url with a pool of maxConnections, and applies pending migrations.
func Open(ctx context.Context, url string, maxConnections int) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	config.ConnectTimeout = cmp.Or(config.ConnectTimeout, defaultConnectTimeout)
	pool := stdlib.OpenDB(*config)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(time.Minute)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints query parameters, which include addresses.
		Logger:                 logger.Discard,
		TranslateError:         true,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	if err := migrations.Apply(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// ForUpdate is a clause that locks the selected rows until the transaction ends,
// without blocking inserts that refer to them.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// LockUser serialises the transactions that enforce a limit for userID.
// To avoid deadlocks, lock a user before their profiles, and a profile before its emails.
func LockUser(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Clauses(ForUpdate).Select("id").Take(&model.User{}, "id = ?", userID).Error; err != nil {
		return fmt.Errorf("lock user %s: %w", userID, err)
	}
	return nil
}

// WithAdvisoryLock waits until no other caller on any replica holds the lock called name, and then calls run.
// PostgreSQL releases the lock if this process or its host dies.
func WithAdvisoryLock(ctx context.Context, db *gorm.DB, name string, run func() error) error {
	// A session lock belongs to one connection, so every statement must use the same one.
	return db.WithContext(ctx).Connection(func(connection *gorm.DB) (err error) {
		if err := connection.Exec(enableKeepalives).Error; err != nil {
			return fmt.Errorf("enable keepalives for lock %q: %w", name, err)
		}
		if err := connection.Exec("SELECT pg_advisory_lock(hashtextextended(?, 0))", name).Error; err != nil {
			return fmt.Errorf("acquire lock %q: %w", name, err)
		}
		defer func() {
			unlock := connection.WithContext(context.WithoutCancel(ctx)).Exec("SELECT pg_advisory_unlock(hashtextextended(?, 0))", name)
			err = errors.Join(err, unlock.Error)
		}()
		return run()
	})
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable, restarting or overloaded.
func IsUnavailable(err error) bool {
	var serverError interface{ SQLState() string }
	if errors.As(err, &serverError) {
		// Connection exception, transaction rollback, insufficient resources and operator intervention.
		for _, class := range []string{"08", "40", "53", "57"} {
			if strings.HasPrefix(serverError.SQLState(), class) {
				return true
			}
		}
		return false
	}
	var networkError net.Error
	// The driver's connection errors, such as "conn closed", have this method.
	var connectionError interface{ SafeToRetry() bool }
	return errors.As(err, &networkError) || errors.As(err, &connectionError) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
}
