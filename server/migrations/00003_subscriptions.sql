-- +goose Up
CREATE TABLE store_purchases (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id               uuid REFERENCES users ON DELETE SET NULL,
    store                 text NOT NULL,
    external_id           text NOT NULL,
    is_sandbox            boolean NOT NULL,
    tier                  text NOT NULL,
    period                text NOT NULL,
    status                text NOT NULL,
    period_end            timestamptz NOT NULL,
    is_auto_renewing      boolean NOT NULL,
    renewal_tier          text,
    renewal_period        text,
    has_payment_problem   boolean NOT NULL,
    is_replaced           boolean NOT NULL,
    needs_acknowledgement boolean NOT NULL,
    verified_at           timestamptz NOT NULL,
    created_at            timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON store_purchases (store, external_id) WHERE external_id <> '';
CREATE INDEX ON store_purchases (user_id);

CREATE TABLE subscriptions (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    organiser_user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    store_purchase_id uuid NOT NULL REFERENCES store_purchases,
    seat_count        integer NOT NULL,
    access_ends_at    timestamptz NOT NULL,
    created_at        timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (store_purchase_id);

CREATE TABLE memberships (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    subscription_id uuid NOT NULL REFERENCES subscriptions ON DELETE CASCADE,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    profile_id      uuid UNIQUE REFERENCES profiles ON DELETE CASCADE,
    role            text NOT NULL,
    joined_at       timestamptz NOT NULL,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    CHECK ((role = 'managed') = (profile_id IS NOT NULL))
);
CREATE INDEX ON memberships (subscription_id);
CREATE INDEX ON memberships (user_id);
CREATE UNIQUE INDEX memberships_own_idx ON memberships (user_id) WHERE profile_id IS NULL;

-- The organiser has seat_rank 1, and the others follow in the order in which they joined.
CREATE VIEW ranked_memberships AS
SELECT memberships.*, (
    SELECT count(*) FROM memberships earlier
    WHERE earlier.subscription_id = memberships.subscription_id
        AND (earlier.role <> 'organiser', earlier.sequence_number)
            <= (memberships.role <> 'organiser', memberships.sequence_number)
) AS seat_rank
FROM memberships;
