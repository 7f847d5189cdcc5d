package household

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/ratelimit"
	"hearthwatch/server/internal/subscription"
)

var (
	errInviteNotFound = problem.New(http.StatusNotFound, api.ProblemCodeInviteNotFound)
	errorsByState     = map[api.InviteState]error{
		api.InviteStateUsed:    problem.New(http.StatusGone, api.ProblemCodeInviteUsed),
		api.InviteStateExpired: problem.New(http.StatusGone, api.ProblemCodeInviteExpired),
		api.InviteStateRevoked: problem.New(http.StatusGone, api.ProblemCodeInviteRevoked),
	}

	codeAttemptsPerUser   = ratelimit.Rule{Name: "invite attempts per user", Limit: 20, Window: time.Hour}
	codeAttemptsPerClient = ratelimit.Rule{Name: "invite attempts per client", Limit: 300, Window: time.Hour}
)

const previewQuery = `
SELECT profiles.display_name AS organiser_name, store_purchases.tier,
	EXISTS (SELECT FROM memberships WHERE subscription_id = subscriptions.id AND user_id = ? AND role = 'member') AS is_reconnect
FROM subscriptions
JOIN store_purchases ON store_purchases.id = subscriptions.store_purchase_id
LEFT JOIN profiles ON profiles.user_id = subscriptions.organiser_user_id AND NOT profiles.managed
WHERE subscriptions.id = ?`

// LookUpInvite returns the sealed key of an open invite, so that the phone can test the rest of the code first.
func (s *Service) LookUpInvite(ctx context.Context, request api.LookUpInviteRequestObject) (api.LookUpInviteResponseObject, error) {
	invite, err := s.tryLookupCode(ctx, request.Body.LookupCode)
	if err != nil {
		return nil, err
	}
	var plan struct {
		OrganiserName string
		Tier          api.SubscriptionTier
		IsReconnect   bool
	}
	if err := s.core.DB.WithContext(ctx).Raw(previewQuery, auth.GetUser(ctx).ID, invite.SubscriptionID).Scan(&plan).Error; err != nil {
		return nil, fmt.Errorf("read plan of invite %s: %w", invite.ID, err)
	}
	return api.LookUpInvite200JSONResponse{
		HouseholdID:   invite.SubscriptionID,
		OrganiserName: plan.OrganiserName,
		Tier:          plan.Tier,
		IsReconnect:   plan.IsReconnect,
		SealedKey:     invite.SealedKey,
		KeyVersion:    invite.KeyVersion,
		ExpiresAt:     invite.ExpiresAt,
	}, nil
}

// AcceptInvite uses an invite. A member keeps their seat, and only their device is replaced.
func (s *Service) AcceptInvite(ctx context.Context, request api.AcceptInviteRequestObject) (api.AcceptInviteResponseObject, error) {
	invite, err := s.tryLookupCode(ctx, request.Body.LookupCode)
	if err != nil {
		return nil, err
	}
	userID, now := auth.GetUser(ctx).ID, s.core.Clock.Now()
	var household api.Household
	err = s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := seatInvitee(tx, invite, userID, *request.Body, now); err != nil {
			return err
		}
		household, err = Read(tx, userID, now)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("accept invite %s: %w", invite.ID, err)
	}
	return api.AcceptInvite200JSONResponse(household), nil
}

func seatInvitee(tx *gorm.DB, invite model.Invite, userID uuid.UUID, acceptance api.InviteAcceptance, now time.Time) error {
	seat, err := subscription.AddMember(tx, invite.SubscriptionID, userID, now)
	if err != nil {
		return err
	}
	if _, err := findOwnProfile(tx, userID); err != nil {
		return err
	}
	use := closeInvites(tx.Where("id = ?", invite.ID), api.InviteStateUsed)
	if use.Error != nil {
		return use.Error
	}
	if use.RowsAffected == 0 {
		// A simultaneous request closed the invite; reading it again gives the reason.
		_, err := findOpenInvite(tx, invite.LookupCode, userID, now)
		return err
	}
	if err := updateOwnProfile(tx, userID, "is_adult", acceptance.IsAdult); err != nil {
		return err
	}
	device := model.MemberDevice{MembershipID: seat.ID, LookupCode: invite.LookupCode, SealedPublicKey: acceptance.SealedPublicKey}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&device).Error
}

// tryLookupCode counts one attempt against the limits on guessing, and returns the open invite.
func (s *Service) tryLookupCode(ctx context.Context, lookupCode string) (model.Invite, error) {
	userID := auth.GetUser(ctx).ID
	if err := s.core.Limiter.Consume(ctx, codeAttemptsPerUser, userID.String()); err != nil {
		return model.Invite{}, err
	}
	if err := s.core.Limiter.Consume(ctx, codeAttemptsPerClient, ratelimit.GetClientNetwork(ctx)); err != nil {
		return model.Invite{}, err
	}
	return findOpenInvite(s.core.DB.WithContext(ctx), lookupCode, userID, s.core.Clock.Now())
}

// findOpenInvite treats an invite that reconnects someone other than userID as unknown.
func findOpenInvite(db *gorm.DB, lookupCode string, userID uuid.UUID, now time.Time) (model.Invite, error) {
	var invite model.Invite
	err := db.Where("lookup_code = ?", lookupCode).
		Where("reconnect_membership_id IS NULL OR reconnect_membership_id IN (SELECT id FROM memberships WHERE user_id = ?)", userID).
		Take(&invite).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return invite, errInviteNotFound
	}
	if err != nil {
		return invite, fmt.Errorf("find invite: %w", err)
	}
	return invite, errorsByState[getState(invite, now)]
}
