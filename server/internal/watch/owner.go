package watch

import (
	"bytes"
	"context"
	_ "embed"
	"errors"
	"fmt"
	"html/template"
	"io"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/clock"
	"hearthwatch/server/internal/mail"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/profile"
	"hearthwatch/server/internal/ratelimit"
)

// confirmationLifetime limits a link's power to confirm. Its power to stop Watch does not expire.
const confirmationLifetime = 7 * clock.Day

var (
	verificationsPerUser    = ratelimit.Rule{Name: "verification mails per user", Limit: 60, Window: clock.Day}
	verificationsPerAddress = ratelimit.Rule{Name: "verification mails per address", Limit: 3, Window: clock.Day}

	//go:embed owner.html
	ownerPageSource   string
	ownerPageTemplate = template.Must(template.New("owner").Parse(ownerPageSource))
)

// ownerPage is what a link stands for. The zero value is a link that is damaged, or whose email was deleted.
type ownerPage struct {
	model.WatchedEmail
	Requester  string
	URL        string
	CanConfirm bool
}

// IsKnown reports whether the link names an email.
func (p ownerPage) IsKnown() bool {
	return p.ID != uuid.Nil
}

func (p ownerPage) render() (io.Reader, error) {
	var html bytes.Buffer
	if err := ownerPageTemplate.Execute(&html, p); err != nil {
		return nil, fmt.Errorf("render address owner page: %w", err)
	}
	return &html, nil
}

// SendEmailVerification mails an address's owner the link to their page. The mail names the user by their
// sign-in address, which is proved, and not by a name that they could make up.
func (s *Service) SendEmailVerification(ctx context.Context, request api.SendEmailVerificationRequestObject) (api.SendEmailVerificationResponseObject, error) {
	db, user, now := s.core.DB.WithContext(ctx), auth.GetUser(ctx), s.core.Clock.Now()
	email, err := profile.FindEmail(db, user.ID, request.EmailID)
	if err != nil {
		return nil, err
	}
	if email.Verified {
		return api.SendEmailVerification204Response{}, nil
	}
	if err := requireCoverage(db, email.ProfileID, now); err != nil {
		return nil, err
	}
	if err := s.core.Limiter.Consume(ctx, verificationsPerUser, user.ID.String()); err != nil {
		return nil, err
	}
	err = s.core.SendLimitedMail(ctx, verificationsPerAddress, email.Address, func() (mail.Message, error) {
		token, err := s.signOwnerToken(email.ID, now)
		return newVerificationMail(email.Address, user.Email, s.getOwnerURL(token)), err
	})
	if err != nil {
		return nil, fmt.Errorf("send verification for email %s: %w", email.ID, err)
	}
	if err := db.Model(&email).Update("verification_sent_at", now).Error; err != nil {
		return nil, fmt.Errorf("record verification mail for email %s: %w", email.ID, err)
	}
	return api.SendEmailVerification204Response{}, nil
}

// GetAddressOwnerPage changes nothing, because mail scanners open links.
func (s *Service) GetAddressOwnerPage(ctx context.Context, request api.GetAddressOwnerPageRequestObject) (api.GetAddressOwnerPageResponseObject, error) {
	page, err := s.findOwnerPage(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	body, err := page.render()
	if !page.IsKnown() {
		return api.GetAddressOwnerPage404TextHTMLResponse{Body: body}, err
	}
	return api.GetAddressOwnerPage200TextHTMLResponse{PageTextHTMLResponse: api.PageTextHTMLResponse{Body: body}}, err
}

// ConfirmAddress verifies the link's email, unless the link is too old.
func (s *Service) ConfirmAddress(ctx context.Context, request api.ConfirmAddressRequestObject) (api.ConfirmAddressResponseObject, error) {
	page, err := s.findOwnerPage(ctx, request.Token)
	if err == nil && page.CanConfirm {
		err = profile.MarkVerified(s.core.DB.WithContext(ctx), page.UserID, page.Address)
	}
	if err != nil {
		return nil, err
	}
	if !page.IsKnown() {
		body, err := page.render()
		return api.ConfirmAddress404TextHTMLResponse{PageTextHTMLResponse: api.PageTextHTMLResponse{Body: body}}, err
	}
	return api.ConfirmAddress303Response{Headers: api.PageRedirectResponseHeaders{Location: s.getOwnerURL(request.Token)}}, nil
}

// StopWatchingAddress refuses or ends Watch for the link's email.
func (s *Service) StopWatchingAddress(ctx context.Context, request api.StopWatchingAddressRequestObject) (api.StopWatchingAddressResponseObject, error) {
	page, err := s.findOwnerPage(ctx, request.Token)
	if err == nil && page.IsKnown() {
		err = s.core.DB.WithContext(ctx).Model(&page.WatchedEmail).
			Updates(map[string]any{"verified": false, "stopped_at": s.core.Clock.Now()}).Error
	}
	if err != nil {
		return nil, fmt.Errorf("stop watching email %s: %w", page.ID, err)
	}
	if !page.IsKnown() {
		body, err := page.render()
		return api.StopWatchingAddress404TextHTMLResponse{PageTextHTMLResponse: api.PageTextHTMLResponse{Body: body}}, err
	}
	return api.StopWatchingAddress303Response{Headers: api.PageRedirectResponseHeaders{Location: s.getOwnerURL(request.Token)}}, nil
}

// findOwnerPage returns the zero page, and no error, for a link that names no email.
func (s *Service) findOwnerPage(ctx context.Context, token string) (ownerPage, error) {
	emailID, issuedAt, isValid := s.parseOwnerToken(token)
	if !isValid {
		return ownerPage{}, nil
	}
	var page ownerPage
	err := s.core.DB.WithContext(ctx).Raw(`
		SELECT emails.*, users.email AS requester FROM watched_emails emails JOIN users ON users.id = emails.user_id
		WHERE emails.id = ?`, emailID).Take(&page).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ownerPage{}, nil
	}
	if err != nil {
		return ownerPage{}, fmt.Errorf("read email %s: %w", emailID, err)
	}
	page.URL = s.getOwnerURL(token)
	page.CanConfirm = s.core.Clock.Now().Sub(issuedAt) < confirmationLifetime
	return page, nil
}

func (s *Service) getOwnerURL(token string) string {
	return s.dependencies.PublicURL + "/address-owner/" + token
}

func (s *Service) signOwnerToken(emailID uuid.UUID, now time.Time) (string, error) {
	return s.linkKey.SignToken(jwt.RegisteredClaims{ID: emailID.String(), IssuedAt: jwt.NewNumericDate(now)})
}

func (s *Service) parseOwnerToken(token string) (emailID uuid.UUID, issuedAt time.Time, isValid bool) {
	claims, err := s.linkKey.ParseToken(token, s.core.Clock.Now())
	if err != nil || claims.IssuedAt == nil {
		return uuid.Nil, time.Time{}, false
	}
	emailID, err = uuid.Parse(claims.ID)
	return emailID, claims.IssuedAt.Time, err == nil
}
