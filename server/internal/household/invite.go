package household

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/ratelimit"
	"hearthwatch/server/internal/subscription"
)

const (
	inviteLifetime = 7 * clock.Day
	// inviteListingPeriod is how long after its expiry the organiser still sees an invite.
	inviteListingPeriod = 7 * clock.Day
)

var (
	errInviteCodeTaken = problem.New(http.StatusConflict, api.ProblemCodeInviteCodeTaken)

	invitesPerUser = ratelimit.Rule{Name: "invites per user", Limit: 40, Window: clock.Day}
)

// CreateInvite stores an invite to a free seat, or one that reconnects a member.
func (s *Service) CreateInvite(ctx context.Context, request api.CreateInviteRequestObject) (api.CreateInviteResponseObject, error) {
	userID, now := auth.GetUser(ctx).ID, s.core.Clock.Now()
	if err := s.core.Limiter.Consume(ctx, invitesPerUser, userID.String()); err != nil {
		return nil, err
	}
	invite := model.Invite{
		LookupCode: request.Body.LookupCode,
		SealedKey:  request.Body.SealedKey,
		KeyVersion: request.Body.KeyVersion,
		State:      api.InviteStateOpen,
		ExpiresAt:  now.Add(inviteLifetime),
	}
	err := s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		plan, err := subscription.LockOrganisedSubscription(tx, userID, now)
		if err != nil {
			return err
		}
		// The invite shows the organiser's name.
		if _, err := findOwnProfile(tx, userID); err != nil {
			return err
		}
		if err := requireKeyVersion(tx, plan.ID, invite.KeyVersion); err != nil {
			return err
		}
		invite.SubscriptionID = plan.ID
		if invite.ReconnectMembershipID, err = findInvitedSeat(tx, plan, request.Body.ReconnectProfileID); err != nil {
			return err
		}
		return tx.Create(&invite).Error
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return nil, errInviteCodeTaken
	}
	if err != nil {
		return nil, fmt.Errorf("create invite of user %s: %w", userID, err)
	}
	return api.CreateInvite201JSONResponse(toAPIInvite(invite, request.Body.ReconnectProfileID, now)), nil
}

// findInvitedSeat returns the id of reconnectProfileID's seat. Without one, it requires a free seat and returns nil.
func findInvitedSeat(tx *gorm.DB, plan model.Subscription, reconnectProfileID *uuid.UUID) (*uuid.UUID, error) {
	if reconnectProfileID == nil {
		return nil, subscription.RequireFreeSeat(tx, plan)
	}
	seat, err := findMemberSeat(tx, plan.ID, *reconnectProfileID)
	return &seat.ID, err
}

// RevokeInvite closes one of the organiser's invites, unless it is closed already.
func (s *Service) RevokeInvite(ctx context.Context, request api.RevokeInviteRequestObject) (api.RevokeInviteResponseObject, error) {
	db := s.core.DB.WithContext(ctx)
	subscriptionID, err := findOrganisedHousehold(db, auth.GetUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	err = db.Take(&model.Invite{}, "id = ? AND subscription_id = ?", request.InviteID, subscriptionID).Error
	if err == nil {
		err = closeInvites(db.Where("id = ?", request.InviteID), api.InviteStateRevoked).Error
	}
	if err != nil {
		return nil, fmt.Errorf("revoke invite %s: %w", request.InviteID, err)
	}
	return api.RevokeInvite204Response{}, nil
}

func (s *Service) expireInvites(ctx context.Context) error {
	expired := s.core.DB.WithContext(ctx).Where("expires_at <= ?", s.core.Clock.Now())
	if err := closeInvites(expired, api.InviteStateExpired).Error; err != nil {
		return fmt.Errorf("expire invites: %w", err)
	}
	return nil
}

// closeInvites gives state to the open invites that query selects, and erases their sealed keys.
func closeInvites(query *gorm.DB, state api.InviteState) *gorm.DB {
	return query.Model(&model.Invite{}).Where("state = 'open'").Updates(map[string]any{"state": state, "sealed_key": nil})
}

const invitesQuery = `
SELECT invites.*, profiles.id AS reconnect_profile_id
FROM invites
LEFT JOIN memberships ON memberships.id = invites.reconnect_membership_id
LEFT JOIN profiles ON profiles.user_id = memberships.user_id AND NOT profiles.managed
WHERE invites.subscription_id = ? AND invites.expires_at > ?
ORDER BY invites.created_at DESC`

func listInvites(db *gorm.DB, subscriptionID uuid.UUID, now time.Time) ([]api.Invite, error) {
	var rows []struct {
		model.Invite
		ReconnectProfileID *uuid.UUID
	}
	if err := db.Raw(invitesQuery, subscriptionID, now.Add(-inviteListingPeriod)).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list invites of household %s: %w", subscriptionID, err)
	}
	invites := make([]api.Invite, len(rows))
	for index, row := range rows {
		invites[index] = toAPIInvite(row.Invite, row.ReconnectProfileID, now)
	}
	return invites, nil
}

// getState accounts for an expiry that the clean-up job has not reached yet.
func getState(invite model.Invite, now time.Time) api.InviteState {
	if invite.State == api.InviteStateOpen && !now.Before(invite.ExpiresAt) {
		return api.InviteStateExpired
	}
	return invite.State
}

func toAPIInvite(invite model.Invite, reconnectProfileID *uuid.UUID, now time.Time) api.Invite {
	return api.Invite{
		ID:                 invite.ID,
		LookupCode:         invite.LookupCode,
		State:              getState(invite, now),
		ReconnectProfileID: reconnectProfileID,
		CreatedAt:          invite.CreatedAt,
		ExpiresAt:          invite.ExpiresAt,
	}
}
