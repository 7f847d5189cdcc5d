package database_test

import (
	"context"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/database"
	"hearthwatch/server/test/testdb"
)

func TestConnectionToAnUnresponsiveServerTimesOut(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()

	_, err = database.Open(ctx, "postgres://user@"+listener.Addr().String()+"/name?sslmode=disable", 5)

	require.ErrorContains(t, err, "timeout")
	require.NoError(t, ctx.Err())
}

func TestLockConnectionIsProbedWhileIdle(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	pool, err := db.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(1)

	require.NoError(t, database.WithAdvisoryLock(t.Context(), db, "test", func() error { return nil }))

	var idleSeconds string
	require.NoError(t, db.Raw("SHOW tcp_keepalives_idle").Scan(&idleSeconds).Error)
	require.Equal(t, "30", idleSeconds)
}
