package household

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/auth"
	"hearthwatch/server/internal/model"
	"hearthwatch/server/internal/problem"
	"hearthwatch/server/internal/subscription"
)

var errKeyVersionStale = problem.New(http.StatusConflict, api.ProblemCodeKeyVersionStale)

// SaveHouseholdKeys stores envelopes of the current key, or starts the next key version with them.
func (s *Service) SaveHouseholdKeys(ctx context.Context, request api.SaveHouseholdKeysRequestObject) (api.SaveHouseholdKeysResponseObject, error) {
	userID := auth.GetUser(ctx).ID
	err := s.core.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		plan, err := subscription.LockOrganisedSubscription(tx, userID, s.core.Clock.Now())
		if err != nil {
			return err
		}
		key, err := findKey(tx, plan.ID)
		if err != nil {
			return err
		}
		// Two of the organiser's phones may both create the next version. The second must fail, not join the first.
		expectedVersion := key.KeyVersion
		if request.Body.IsNewKey {
			expectedVersion++
		}
		if request.Body.KeyVersion != expectedVersion {
			return errKeyVersionStale
		}
		if request.Body.IsNewKey {
			newKey := model.HouseholdKey{SubscriptionID: plan.ID, KeyVersion: expectedVersion, KeyCheck: request.Body.KeyCheck}
			if err := startKeyVersion(tx, newKey); err != nil {
				return err
			}
		}
		return storeEnvelopes(tx, plan.ID, request.Body.Envelopes)
	})
	if err != nil {
		return nil, fmt.Errorf("save household keys of user %s: %w", userID, err)
	}
	return api.SaveHouseholdKeys204Response{}, nil
}

// startKeyVersion stores key, and drops the envelopes, scores and open invites of the previous one.
func startKeyVersion(tx *gorm.DB, key model.HouseholdKey) error {
	const isInHousehold = "membership_id IN (SELECT id FROM memberships WHERE subscription_id = ?)"
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&key).Error; err != nil {
		return err
	}
	if err := tx.Model(&model.MemberDevice{}).Where(isInHousehold, key.SubscriptionID).Update("key_envelope", nil).Error; err != nil {
		return err
	}
	if err := tx.Delete(&model.SharedScore{}, isInHousehold, key.SubscriptionID).Error; err != nil {
		return err
	}
	return closeInvites(tx.Where("subscription_id = ?", key.SubscriptionID), api.InviteStateRevoked).Error
}

const storeEnvelopesStatement = `
UPDATE member_devices SET key_envelope = decode(envelope.ciphertext, 'base64')
FROM json_to_recordset(?) AS envelope("profileId" uuid, ciphertext text)
JOIN profiles ON profiles.id = envelope."profileId" AND NOT profiles.managed
JOIN memberships ON memberships.user_id = profiles.user_id AND memberships.role = 'member'
WHERE memberships.subscription_id = ? AND member_devices.membership_id = memberships.id`

// storeEnvelopes skips the envelope of anyone who has left since the organiser read the household.
func storeEnvelopes(tx *gorm.DB, subscriptionID uuid.UUID, envelopes []api.KeyEnvelope) error {
	encoded, err := json.Marshal(envelopes)
	if err != nil {
		return err
	}
	return tx.Exec(storeEnvelopesStatement, string(encoded), subscriptionID).Error
}

// findKey returns version 0 if the organiser has not created a key.
func findKey(db *gorm.DB, subscriptionID uuid.UUID) (model.HouseholdKey, error) {
	var key model.HouseholdKey
	if err := db.Find(&key, "subscription_id = ?", subscriptionID).Error; err != nil {
		return key, fmt.Errorf("find key version of household %s: %w", subscriptionID, err)
	}
	return key, nil
}

func requireKeyVersion(db *gorm.DB, subscriptionID uuid.UUID, keyVersion int) error {
	key, err := findKey(db, subscriptionID)
	if err == nil && key.KeyVersion != keyVersion {
		return errKeyVersionStale
	}
	return err
}
