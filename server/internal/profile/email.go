package profile

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/database"
	"hearthwatch/server/internal/emailaddress"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
)

const maxEmailsPerProfile = 3

var (
	errDuplicateEmail    = problem.New(http.StatusConflict, api.ProblemCodeDuplicateEmail)
	errEmailLimitReached = problem.New(http.StatusConflict, api.ProblemCodeEmailLimitReached)
)

// AddEmail adds an address to one of the user's profiles.
func (s *Service) AddEmail(ctx context.Context, request api.AddEmailRequestObject) (api.AddEmailResponseObject, error) {
	user := auth.GetUser(ctx)
	address, err := emailaddress.Normalise(request.Body.Address)
	if err != nil {
		return nil, err
	}
	email := model.WatchedEmail{
		UserID:      user.ID,
		ProfileID:   request.ProfileID,
		Address:     address,
		AddressHMAC: s.addressKey.ComputeHMAC(user.ID.String(), address),
		Verified:    address == user.Email,
	}
	err = s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockUser(tx, user.ID); err != nil {
			return err
		}
		if _, err := FindProfile(tx, user.ID, request.ProfileID); err != nil {
			return err
		}
		if err := checkNewEmail(tx, email); err != nil {
			return err
		}
		err := tx.Raw("SELECT EXISTS (SELECT FROM free_checks WHERE user_id = ? AND address_hmac = ?)", user.ID, email.AddressHMAC).
			Scan(&email.FreeCheckUsed).Error
		if err != nil {
			return err
		}
		return tx.Create(&email).Error
	})
	if err != nil {
		return nil, fmt.Errorf("add email to profile %s: %w", request.ProfileID, err)
	}
	return api.AddEmail201JSONResponse{ID: email.ID, Address: email.Address, Verified: email.Verified}, nil
}

// DeleteEmail deletes an address and its alerts.
func (s *Service) DeleteEmail(ctx context.Context, request api.DeleteEmailRequestObject) (api.DeleteEmailResponseObject, error) {
	deletion := s.core.DB.WithContext(ctx).Delete(&model.WatchedEmail{}, "id = ? AND user_id = ?", request.EmailID, auth.GetUser(ctx).ID)
	if deletion.Error != nil {
		return nil, fmt.Errorf("delete email %s: %w", request.EmailID, deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return nil, problem.ErrNotFound
	}
	return api.DeleteEmail204Response{}, nil
}

// FindEmail returns emailID, or gorm.ErrRecordNotFound unless userID owns it.
func FindEmail(db *gorm.DB, userID, emailID uuid.UUID) (model.WatchedEmail, error) {
	var email model.WatchedEmail
	if err := db.Take(&email, "id = ? AND user_id = ?", emailID, userID).Error; err != nil {
		return email, fmt.Errorf("find email %s: %w", emailID, err)
	}
	return email, nil
}

// MarkVerified records that the owner of address lets userID watch it. It does nothing if userID has no such email.
func MarkVerified(db *gorm.DB, userID uuid.UUID, address string) error {
	err := db.Model(&model.WatchedEmail{}).Where("user_id = ? AND address = ?", userID, address).
		Updates(map[string]any{"verified": true, "stopped_at": nil}).Error
	if err != nil {
		return fmt.Errorf("verify email of user %s: %w", userID, err)
	}
	return nil
}

func checkNewEmail(tx *gorm.DB, email model.WatchedEmail) error {
	var stored []model.WatchedEmail
	err := tx.Find(&stored, "user_id = ? AND (profile_id = ? OR address = ?)", email.UserID, email.ProfileID, email.Address).Error
	switch {
	case err != nil:
		return err
	case slices.ContainsFunc(stored, func(other model.WatchedEmail) bool { return other.Address == email.Address }):
		return errDuplicateEmail
	case len(stored) >= maxEmailsPerProfile:
		return errEmailLimitReached
	}
	return nil
}
