package connection

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	changeTopic      = "channel_changed"
	lockQueryTimeout = 10 * time.Second
	// lockIdleTimeout is when PostgreSQL frees the locks of an instance that froze or lost its network.
	// It exceeds reconcileInterval plus lockQueryTimeout, so that instance has stopped listening by then.
	lockIdleTimeout = 15 * time.Second
)

// lockSession is the PostgreSQL session that holds an instance's channel locks.
type lockSession struct {
	connection *pgx.Conn
}

func openLockSession(ctx context.Context, databaseURL string) (*lockSession, error) {
	ctx, cancel := context.WithTimeout(ctx, lockQueryTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	setup := fmt.Sprintf("SET application_name = 'karwan-listeners'; SET idle_session_timeout = %d; LISTEN %s",
		lockIdleTimeout.Milliseconds(), changeTopic)
	if _, err := connection.Exec(ctx, setup); err != nil {
		return nil, errors.Join(err, connection.Close(ctx))
	}
	return &lockSession{connection: connection}, nil
}

// tryLock locks and returns those of channelIDs that no other session has locked.
func (s *lockSession) tryLock(ctx context.Context, channelIDs []uuid.UUID) ([]uuid.UUID, error) {
	rows, err := s.connection.Query(ctx,
		"SELECT id FROM unnest($1::uuid[]) AS id WHERE pg_try_advisory_lock(hashtextextended('listener:' || id, 0))", channelIDs)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
}

func (s *lockSession) unlock(ctx context.Context, channelID uuid.UUID) error {
	_, err := s.connection.Exec(ctx, "SELECT pg_advisory_unlock(hashtextextended('listener:' || $1::uuid, 0))", channelID)
	return err
}

// waitForChange returns when any instance has changed a channel, or after timeout.
func (s *lockSession) waitForChange(ctx context.Context, timeout time.Duration) (isChanged bool, err error) {
	waitContext, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	if _, err := s.connection.WaitForNotification(waitContext); !pgconn.Timeout(err) {
		return err == nil, err
	}
	return false, ctx.Err()
}

func (s *lockSession) close() {
	ctx, cancel := context.WithTimeout(context.Background(), lockQueryTimeout)
	defer cancel()
	_ = s.connection.Close(ctx) // The socket closes, and the locks with it, even on an error.
}
