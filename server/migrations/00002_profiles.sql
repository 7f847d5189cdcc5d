-- +goose Up
CREATE TABLE profiles (
    id                      uuid PRIMARY KEY,
    user_id                 uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    display_name            text NOT NULL,
    is_adult                boolean NOT NULL,
    managed                 boolean NOT NULL,
    management_consent_at   timestamptz,
    watch_consent_at        timestamptz,
    watch_loss_notified_at  timestamptz,
    watch_loss_dismissed_at timestamptz,
    share_score             boolean NOT NULL DEFAULT false,
    created_at              timestamptz NOT NULL
);
CREATE INDEX ON profiles (user_id);
CREATE UNIQUE INDEX profiles_own_idx ON profiles (user_id) WHERE NOT managed;

CREATE TABLE watched_emails (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    profile_id           uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    address              text NOT NULL,
    address_hmac         bytea NOT NULL,
    verified             boolean NOT NULL,
    free_check_used      boolean NOT NULL DEFAULT false,
    verification_sent_at timestamptz,
    stopped_at           timestamptz,
    last_checked_at      timestamptz,
    lookup_failed_at     timestamptz,
    created_at           timestamptz NOT NULL,
    UNIQUE (user_id, address)
);
CREATE INDEX ON watched_emails (profile_id);
CREATE INDEX ON watched_emails (address);
