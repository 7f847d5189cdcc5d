package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/emailaddress"
	"hearthwatch/server/internal/mail"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/profile"
)

var errEmailInUse = problem.New(http.StatusConflict, api.ProblemCodeEmailInUse)

// RequestEmailChangeCode mails a code to the new address, without revealing whether it has an account.
func (s *Service) RequestEmailChangeCode(ctx context.Context, request api.RequestEmailChangeCodeRequestObject) (api.RequestEmailChangeCodeResponseObject, error) {
	address, err := emailaddress.Normalise(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := s.auth.SendCode(ctx, auth.NewEmailChangePurpose(auth.GetUser(ctx).ID), address); err != nil {
		return nil, err
	}
	return api.RequestEmailChangeCode204Response{}, nil
}

// VerifyEmailChangeCode changes the sign-in address, and tells the previous one.
func (s *Service) VerifyEmailChangeCode(ctx context.Context, request api.VerifyEmailChangeCodeRequestObject) (api.VerifyEmailChangeCodeResponseObject, error) {
	user := auth.GetUser(ctx)
	address, err := emailaddress.Normalise(request.Body.Email)
	if err != nil {
		return nil, err
	}
	err = s.auth.RedeemCode(ctx, auth.NewEmailChangePurpose(user.ID), address, request.Body.Code, func(tx *gorm.DB) error {
		if err := tx.Model(&model.User{}).Where("id = ?", user.ID).Update("email", address).Error; err != nil {
			return err
		}
		return profile.MarkVerified(tx, user.ID, address)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return nil, errEmailInUse
	}
	if err != nil {
		return nil, fmt.Errorf("change address of user %s: %w", user.ID, err)
	}

	// People often change address because the old mailbox has closed, so a failed notice does not undo the change.
	if address != user.Email {
		if err := s.core.SendMail(context.WithoutCancel(ctx), newChangeNotice(user.Email, address)); err != nil {
			s.core.Logger.WarnContext(ctx, "address change notice was not sent", "user_id", user.ID, "error", err)
		}
	}
	user.Email = address
	return api.VerifyEmailChangeCode200JSONResponse(auth.ToAPIUser(user)), nil
}

func newChangeNotice(previousAddress, address string) mail.Message {
	return mail.Message{
		To:      previousAddress,
		Subject: "Your Hearthwatch sign-in address has changed",
		Body: fmt.Sprintf(`Your Hearthwatch account now signs in with %s instead of this address.

If that was you, there’s nothing to do.

If it wasn’t, open Hearthwatch on your phone and go to Settings. Choose “Sign out of other phones”, then change the address back.
`, address),
	}
}
