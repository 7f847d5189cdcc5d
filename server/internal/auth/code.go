package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"math/big"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/mail"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/ratelimit"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

var (
	errCodeIncorrect        = problem.New(http.StatusBadRequest, api.ProblemCodeCodeIncorrect)
	errCodeExpired          = problem.New(http.StatusBadRequest, api.ProblemCodeCodeExpired)
	errCodeAttemptsExceeded = problem.New(http.StatusBadRequest, api.ProblemCodeCodeAttemptsExceeded)

	// The per-client limits are generous, because a mobile network puts many phones behind one address.
	codesPerClient    = ratelimit.Rule{Name: "codes per client", Limit: 100, Window: time.Hour}
	codesPerAddress   = ratelimit.Rule{Name: "codes per address", Limit: 5, Window: 15 * time.Minute}
	attemptsPerClient = ratelimit.Rule{Name: "code attempts per client", Limit: 300, Window: time.Hour}
	// failuresPerAddress spans codes, so that asking for new ones does not buy unlimited guesses.
	failuresPerAddress = ratelimit.Rule{Name: "code failures per address", Limit: 20, Window: clock.Day}
)

// CodePurpose is what a code is for. A code works only for the purpose that it was sent with.
type CodePurpose struct {
	scope string
	// action completes the sentence "Enter it in the app to …".
	action string
}

var signInPurpose = CodePurpose{scope: "sign in", action: "sign in"}

// NewEmailChangePurpose returns the purpose of a code that proves a new sign-in address for userID.
func NewEmailChangePurpose(userID uuid.UUID) CodePurpose {
	return CodePurpose{scope: "change email of " + userID.String(), action: "make this your sign-in address"}
}

// SendCode mails a new code to the normalised address, replacing any earlier one for purpose.
func (s *Service) SendCode(ctx context.Context, purpose CodePurpose, address string) error {
	if err := s.core.Limiter.Consume(ctx, codesPerClient, ratelimit.GetClientNetwork(ctx)); err != nil {
		return err
	}
	return s.core.SendLimitedMail(ctx, codesPerAddress, address, func() (mail.Message, error) {
		code, err := s.storeNewCode(ctx, purpose, address)
		return newCodeMail(purpose, address, code), err
	})
}

// RedeemCode checks code and, if it is right, calls apply in the transaction that consumes it.
// If apply fails, the code stays valid.
func (s *Service) RedeemCode(ctx context.Context, purpose CodePurpose, address, code string, apply func(tx *gorm.DB) error) error {
	if err := s.core.Limiter.Consume(ctx, attemptsPerClient, ratelimit.GetClientNetwork(ctx)); err != nil {
		return err
	}
	stored, err := s.countAttempt(ctx, purpose, address)
	if err != nil {
		return err
	}
	// The failure is counted before the comparison, so simultaneous guesses cannot pass the limit.
	if err := s.core.Limiter.Consume(ctx, failuresPerAddress, address); err != nil {
		return err
	}
	if !hmac.Equal(stored.CodeHMAC, s.codeKey.ComputeHMAC(purpose.scope, address, code)) {
		return errCodeIncorrect
	}
	if err := s.core.Limiter.Refund(ctx, failuresPerAddress, address); err != nil {
		return err
	}

	return s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletion := tx.Delete(&model.OneTimeCode{}, "subject_hmac = ? AND code_hmac = ?", stored.SubjectHMAC, stored.CodeHMAC)
		if deletion.Error != nil {
			return fmt.Errorf("consume code: %w", deletion.Error)
		}
		if deletion.RowsAffected == 0 {
			return errCodeExpired
		}
		return apply(tx)
	})
}

func (s *Service) storeNewCode(ctx context.Context, purpose CodePurpose, address string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	err = s.core.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.OneTimeCode{
		SubjectHMAC: s.codeKey.ComputeHMAC(purpose.scope, address),
		CodeHMAC:    s.codeKey.ComputeHMAC(purpose.scope, address, code),
		ExpiresAt:   s.core.Clock.Now().Add(codeLifetime),
	}).Error
	if err != nil {
		return "", fmt.Errorf("store code: %w", err)
	}
	return code, nil
}

// countAttempt atomically counts one attempt at the current code, and returns that code's row.
func (s *Service) countAttempt(ctx context.Context, purpose CodePurpose, address string) (model.OneTimeCode, error) {
	var stored model.OneTimeCode
	update := s.core.DB.WithContext(ctx).Model(&stored).Clauses(clause.Returning{}).
		Where("subject_hmac = ? AND expires_at > ?", s.codeKey.ComputeHMAC(purpose.scope, address), s.core.Clock.Now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	switch {
	case update.Error != nil:
		return stored, fmt.Errorf("count code attempt: %w", update.Error)
	case update.RowsAffected == 0:
		return stored, errCodeExpired
	case stored.AttemptCount > maxCodeAttempts:
		return stored, errCodeAttemptsExceeded
	}
	return stored, nil
}

func newCodeMail(purpose CodePurpose, address, code string) mail.Message {
	return mail.Message{
		To:      address,
		Subject: "Your Hearthwatch code",
		Body: fmt.Sprintf(`Your Hearthwatch code is %s

Enter it in the app to %s. It works once, for %.0f minutes.

Never share this code. We will never ring or text you to ask for it. If you didn’t ask for it, you can ignore this email.
`, code, purpose.action, codeLifetime.Minutes()),
	}
}
