package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
)

const sessionLifetime = 90 * clock.Day

// caller is the authenticated origin of a request.
type caller struct {
	model.User
	SessionID uuid.UUID
}

type callerKey struct{}

// GetUser returns the signed-in user. It panics in an operation that openapi.yaml declares public.
func GetUser(ctx context.Context) model.User {
	return getCaller(ctx).User
}

func getCaller(ctx context.Context) caller {
	return ctx.Value(callerKey{}).(caller)
}

// Authenticate returns a context for GetUser. It returns problem.ErrUnauthenticated only for a bad token,
// never for a database failure, because the app signs out on it.
func (s *Service) Authenticate(ctx context.Context, token string) (context.Context, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return nil, problem.ErrUnauthenticated
	}
	var authenticated caller
	err = s.core.DB.WithContext(ctx).Raw(`
		SELECT users.*, sessions.id AS session_id
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ?`, sessionID).Take(&authenticated).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, problem.ErrUnauthenticated
	}
	if err != nil {
		return nil, fmt.Errorf("read session %s: %w", sessionID, err)
	}
	return context.WithValue(ctx, callerKey{}, authenticated), nil
}

// StartSession signs in the user with the normalised address, and creates them if they are new.
// The caller has proved ownership of the address.
func (s *Service) StartSession(tx *gorm.DB, address string) (api.SignIn, error) {
	now := s.core.Clock.Now()
	user := model.User{Email: address, LastOpenedAt: now}
	err := tx.Clauses(clause.Returning{}, clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"last_opened_at", "inactivity_reminder_day"}),
	}).Create(&user).Error
	if err != nil {
		return api.SignIn{}, fmt.Errorf("store user: %w", err)
	}
	session := model.Session{UserID: user.ID, ExpiresAt: now.Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return api.SignIn{}, fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	token, err := s.signToken(session)
	return api.SignIn{Token: token, ExpiresAt: session.ExpiresAt, User: ToAPIUser(user)}, err
}

// RecordAppOpen renews the session and restarts the inactivity period.
func (s *Service) RecordAppOpen(ctx context.Context, _ api.RecordAppOpenRequestObject) (api.RecordAppOpenResponseObject, error) {
	caller, now := getCaller(ctx), s.core.Clock.Now()
	session := model.Session{ID: caller.SessionID, ExpiresAt: now.Add(sessionLifetime)}
	err := s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&model.User{}).Where("id = ?", caller.ID).
			Updates(map[string]any{"last_opened_at": now, "inactivity_reminder_day": 0}).Error
		if err != nil {
			return err
		}
		return tx.Model(&session).Update("expires_at", session.ExpiresAt).Error
	})
	if err != nil {
		return nil, fmt.Errorf("renew session %s: %w", session.ID, err)
	}
	token, err := s.signToken(session)
	if err != nil {
		return nil, err
	}
	return api.RecordAppOpen200JSONResponse{Token: token, ExpiresAt: session.ExpiresAt, WasInactive: IsInactive(caller.User, now)}, nil
}

// SignOut revokes the caller's session.
func (s *Service) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	sessionID := getCaller(ctx).SessionID
	if err := s.core.DB.WithContext(ctx).Delete(&model.Session{}, "id = ?", sessionID).Error; err != nil {
		return nil, fmt.Errorf("delete session %s: %w", sessionID, err)
	}
	return api.SignOut204Response{}, nil
}

// SignOutOtherSessions revokes the user's other sessions.
func (s *Service) SignOutOtherSessions(ctx context.Context, _ api.SignOutOtherSessionsRequestObject) (api.SignOutOtherSessionsResponseObject, error) {
	caller := getCaller(ctx)
	err := s.core.DB.WithContext(ctx).Delete(&model.Session{}, "user_id = ? AND id <> ?", caller.ID, caller.SessionID).Error
	if err != nil {
		return nil, fmt.Errorf("delete other sessions of user %s: %w", caller.ID, err)
	}
	return api.SignOutOtherSessions204Response{}, nil
}

// SetPushToken moves a push token to the caller's session, so a phone gets only its current user's pushes.
func (s *Service) SetPushToken(ctx context.Context, request api.SetPushTokenRequestObject) (api.SetPushTokenResponseObject, error) {
	sessionID := getCaller(ctx).SessionID
	err := s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := RemovePushToken(tx.Where("push_token = ?", request.Body.Token)); err != nil {
			return err
		}
		return tx.Model(&model.Session{}).Where("id = ?", sessionID).
			Updates(map[string]any{"push_platform": request.Body.Platform, "push_token": request.Body.Token}).Error
	})
	if err != nil {
		return nil, fmt.Errorf("set push token of session %s: %w", sessionID, err)
	}
	return api.SetPushToken204Response{}, nil
}

// DeletePushToken stops pushes to the caller's session.
func (s *Service) DeletePushToken(ctx context.Context, _ api.DeletePushTokenRequestObject) (api.DeletePushTokenResponseObject, error) {
	if err := RemovePushToken(s.core.DB.WithContext(ctx).Where("id = ?", getCaller(ctx).SessionID)); err != nil {
		return nil, err
	}
	return api.DeletePushToken204Response{}, nil
}

// RemovePushToken clears the push token of the sessions that the conditions of query select.
func RemovePushToken(query *gorm.DB) error {
	if err := query.Model(&model.Session{}).Updates(map[string]any{"push_platform": nil, "push_token": nil}).Error; err != nil {
		return fmt.Errorf("remove push token: %w", err)
	}
	return nil
}

func (s *Service) signToken(session model.Session) (string, error) {
	return s.sessionKey.SignToken(jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)})
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, err error) {
	claims, err := s.sessionKey.ParseToken(token, s.core.Clock.Now())
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
