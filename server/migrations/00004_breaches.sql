-- +goose Up
CREATE TABLE breaches (
    name           text PRIMARY KEY,
    title          text NOT NULL,
    domain         text,
    breach_date    date NOT NULL,
    added_date     timestamptz NOT NULL,
    modified_date  timestamptz NOT NULL,
    account_count  bigint NOT NULL,
    description    text NOT NULL,
    attribution    text,
    data_classes   jsonb NOT NULL,
    is_verified    boolean NOT NULL,
    is_fabricated  boolean NOT NULL,
    is_spam_list   boolean NOT NULL,
    is_malware     boolean NOT NULL,
    is_stealer_log boolean NOT NULL,
    is_searchable  boolean NOT NULL,
    change_seen_at timestamptz NOT NULL
);

CREATE TABLE alerts (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email_id    uuid NOT NULL REFERENCES watched_emails ON DELETE CASCADE,
    breach_name text NOT NULL REFERENCES breaches,
    state       text NOT NULL,
    created_at  timestamptz NOT NULL,
    deleted_at  timestamptz,
    UNIQUE (email_id, breach_name)
);

CREATE TABLE free_checks (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    address_hmac bytea NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, address_hmac)
);

CREATE TABLE notifications (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind       text NOT NULL,
    sweep_id   uuid NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, kind, sweep_id)
);
