package notification

import (
	"context"
	"time"

	"golang.org/x/sync/errgroup"

	"karwan/internal/model"
)

const (
	// maxForwardedCount bounds the notifications that one alert or digest is built from.
	maxForwardedCount     = 100
	forwardingConcurrency = 4
	// forwardingLease is how long a user's claim lasts, and so the delay before a failed send is retried.
	forwardingLease = 2 * time.Minute
)

// isUnresolved holds for a notification that no teammate has dealt with yet.
const isUnresolved = `CASE
	WHEN notifications.kind = 'channel_error' THEN channels.status = 'error'
	WHEN conversations.deleted THEN false
	WHEN notifications.kind IN ('reminder', 'escalation') THEN conversations.needs_reply_since IS NOT NULL
	ELSE conversations.unread_count > 0
END`

// hasTelegramRoute holds for a user whose linked bot can reach them.
const hasTelegramRoute = `EXISTS (SELECT FROM channels WHERE channels.id = users.telegram_channel_id AND status = 'connected')`

// forwardingRoute reaches a user whose phone has not acknowledged its notifications.
type forwardingRoute struct {
	// userCondition and notificationCondition are SQL that selects what takes this route.
	userCondition         string
	notificationCondition string
	// delay is how long a phone has to acknowledge a notification.
	delay time.Duration
	// minInterval is the least time between two sends to one user.
	minInterval time.Duration
	// send receives at least one notification, newest first.
	send func(context.Context, model.User, []notification) error
}

// forwardNotifications sends each of route's users what has stayed unacknowledged since their last
// send. One user's failure is logged and holds back nobody else.
func (s *Service) forwardNotifications(ctx context.Context, route forwardingRoute) error {
	now := s.Clock.Now()
	var users []model.User
	err := s.DB.WithContext(ctx).Select("users.*").Joins("LEFT JOIN forwarding_cursors ON user_id = users.id").
		Where("active AND push_enabled AND first_signed_in_at IS NOT NULL").Where(route.userCondition).
		Where(`COALESCE(next_attempt_at, '-infinity') <= ? AND COALESCE(forwarded_through, '-infinity') < (
			SELECT max(created_at) FROM notifications WHERE organization_id = users.organization_id AND created_at <= ?
		)`, now, now.Add(-route.delay)).Find(&users).Error
	if err != nil {
		return err
	}
	var group errgroup.Group
	group.SetLimit(forwardingConcurrency)
	for _, user := range users {
		group.Go(func() error {
			if err := s.forwardToUser(ctx, route, user); err != nil {
				s.Logger.Warn("forwarding notifications failed", "userId", user.ID, "error", err)
			}
			return nil
		})
	}
	return group.Wait()
}

func (s *Service) forwardToUser(ctx context.Context, route forwardingRoute, user model.User) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var forwardedThrough time.Time
	// Of several instances that run this job at once, one claims the user.
	claim := db.Raw(`
		INSERT INTO forwarding_cursors (user_id, forwarded_through, next_attempt_at) VALUES (?, 'epoch', ?)
		ON CONFLICT (user_id) DO UPDATE SET next_attempt_at = excluded.next_attempt_at WHERE forwarding_cursors.next_attempt_at <= ?
		RETURNING forwarded_through`, user.ID, now.Add(forwardingLease), now).Scan(&forwardedThrough)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	cutoff, nextAttemptAt := now.Add(-route.delay), now
	var missed []notification
	err := newestFirst.Apply(selectUnacknowledged(db, user.OrganizationID, user.ID), nil).Where("("+route.notificationCondition+")").
		Where("notifications.created_at > ? AND notifications.created_at <= ?", forwardedThrough, cutoff).
		Limit(maxForwardedCount).Find(&missed).Error
	if err == nil && len(missed) > 0 {
		nextAttemptAt = now.Add(route.minInterval)
		err = route.send(ctx, user, missed)
	}
	if err != nil {
		return err
	}
	return db.Exec("UPDATE forwarding_cursors SET forwarded_through = GREATEST(forwarded_through, ?), next_attempt_at = ? WHERE user_id = ?",
		cutoff, nextAttemptAt, user.ID).Error
}
