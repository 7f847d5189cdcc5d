-- +goose Up
CREATE TABLE household_keys (
    subscription_id uuid PRIMARY KEY REFERENCES subscriptions ON DELETE CASCADE,
    key_version     integer NOT NULL,
    key_check       bytea NOT NULL,
    is_rotation_due boolean NOT NULL
);

CREATE TABLE invites (
    id                      uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    subscription_id         uuid NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
    reconnect_membership_id uuid REFERENCES memberships ON DELETE CASCADE,
    lookup_code             text NOT NULL UNIQUE,
    sealed_key              bytea,
    key_version             integer NOT NULL,
    state                   text NOT NULL,
    expires_at              timestamptz NOT NULL,
    created_at              timestamptz NOT NULL
);
CREATE INDEX ON invites (subscription_id);
CREATE INDEX ON invites (reconnect_membership_id);
CREATE INDEX ON invites (expires_at) WHERE state = 'open';

CREATE TABLE member_devices (
    membership_id     uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
    lookup_code       text NOT NULL,
    sealed_public_key bytea NOT NULL,
    key_envelope      bytea
);

CREATE TABLE shared_scores (
    membership_id uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
    ciphertext    bytea NOT NULL,
    key_version   integer NOT NULL,
    updated_at    timestamptz NOT NULL
);

-- A seat also ends through cascades (a deleted account, a move to another plan), which no handler sees.
-- +goose StatementBegin
CREATE FUNCTION end_score_sharing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE profiles SET share_score = false WHERE user_id = OLD.user_id AND NOT managed;
    UPDATE household_keys SET is_rotation_due = true WHERE subscription_id = OLD.subscription_id;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER end_score_sharing AFTER DELETE ON memberships
    FOR EACH ROW WHEN (OLD.profile_id IS NULL) EXECUTE FUNCTION end_score_sharing();
