package household

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
)

var (
	errAdultsOnly      = problem.New(http.StatusForbidden, api.ProblemCodeAdultsOnly)
	errScoreSharingOff = problem.New(http.StatusConflict, api.ProblemCodeScoreSharingOff)
)

// SetScoreSharing turns the user's own sharing on, or off, which deletes their stored score.
func (s *Service) SetScoreSharing(ctx context.Context, request api.SetScoreSharingRequestObject) (api.SetScoreSharingResponseObject, error) {
	userID := auth.GetUser(ctx).ID
	err := s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		seat, profile, err := lockSeatAndProfile(tx, userID)
		switch {
		case err != nil:
			return err
		case request.Body.Enabled && !profile.IsAdult:
			return errAdultsOnly
		}
		if err := updateOwnProfile(tx, userID, "share_score", request.Body.Enabled); err != nil || request.Body.Enabled {
			return err
		}
		return tx.Delete(&model.SharedScore{}, "membership_id = ?", seat.ID).Error
	})
	if err != nil {
		return nil, fmt.Errorf("set score sharing of user %s: %w", userID, err)
	}
	return api.SetScoreSharing204Response{}, nil
}

// SaveSharedScore stores the user's encrypted score while they share it.
func (s *Service) SaveSharedScore(ctx context.Context, request api.SaveSharedScoreRequestObject) (api.SaveSharedScoreResponseObject, error) {
	userID := auth.GetUser(ctx).ID
	err := s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		seat, profile, err := lockSeatAndProfile(tx, userID)
		switch {
		case err != nil:
			return err
		case !profile.ShareScore || !profile.IsAdult:
			return errScoreSharingOff
		}
		if err := requireKeyVersion(tx, seat.SubscriptionID, request.Body.KeyVersion); err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.SharedScore{
			MembershipID: seat.ID,
			Ciphertext:   request.Body.Ciphertext,
			KeyVersion:   request.Body.KeyVersion,
		}).Error
	})
	if err != nil {
		return nil, fmt.Errorf("save score of user %s: %w", userID, err)
	}
	return api.SaveSharedScore204Response{}, nil
}

func lockSeatAndProfile(tx *gorm.DB, userID uuid.UUID) (model.Membership, model.Profile, error) {
	seat, err := lockSeat(tx, userID)
	if err != nil {
		return seat, model.Profile{}, err
	}
	profile, err := findOwnProfile(tx, userID)
	return seat, profile, err
}
