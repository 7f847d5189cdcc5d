package subscription

import (
	"context"
	"errors"
	"fmt"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/provider/store"
)

// ReceiveAppleNotification handles an App Store server notification.
func (s *Service) ReceiveAppleNotification(ctx context.Context, request api.ReceiveAppleNotificationRequestObject) (api.ReceiveAppleNotificationResponseObject, error) {
	notification := store.Notification{Payload: request.Body.SignedPayload}
	if err := s.HandleNotification(ctx, api.StoreAppStore, notification); err != nil {
		return nil, err
	}
	return api.ReceiveAppleNotification204Response{}, nil
}

// ReceiveGoogleNotification handles a Google Play real-time developer notification.
func (s *Service) ReceiveGoogleNotification(ctx context.Context, request api.ReceiveGoogleNotificationRequestObject) (api.ReceiveGoogleNotificationResponseObject, error) {
	notification := store.Notification{Payload: string(request.Body.Message.Data)}
	if request.Params.Token != nil {
		notification.Secret = *request.Params.Token
	}
	if err := s.HandleNotification(ctx, api.StoreGooglePlay, notification); err != nil {
		return nil, err
	}
	return api.ReceiveGoogleNotification204Response{}, nil
}

// HandleNotification re-reads the purchase that notification names. It uses nothing else from it,
// so a repeated or late notification is harmless. An error makes the store send it again.
func (s *Service) HandleNotification(ctx context.Context, name api.Store, notification store.Notification) error {
	client, err := s.getStore(name)
	if err != nil {
		return err
	}
	reference, err := client.ParseNotification(notification)
	if errors.Is(err, store.ErrNoPurchase) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("%w: %w", problem.ErrInvalidRequest, err)
	}
	latest, err := s.fetchPurchase(ctx, name, reference)
	if errors.Is(err, store.ErrInvalidPurchase) {
		return nil
	}
	if err != nil {
		return err
	}
	_, err = s.recordPurchase(ctx, latest, nil)
	return err
}
