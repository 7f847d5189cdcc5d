-- +goose Up
CREATE TABLE users (
    id                      uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                   text NOT NULL UNIQUE,
    region                  text,
    last_opened_at          timestamptz NOT NULL,
    inactivity_reminder_day integer NOT NULL DEFAULT 0,
    created_at              timestamptz NOT NULL
);

CREATE TABLE sessions (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    push_platform text,
    push_token    text,
    expires_at    timestamptz NOT NULL,
    created_at    timestamptz NOT NULL,
    CHECK ((push_platform IS NULL) = (push_token IS NULL))
);
CREATE INDEX ON sessions (user_id);
-- A hash index has no limit on the length of its key.
CREATE INDEX ON sessions USING hash (push_token);

CREATE TABLE one_time_codes (
    subject_hmac  bytea PRIMARY KEY,
    code_hmac     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hmac      bytea PRIMARY KEY,
    request_count integer NOT NULL,
    resets_at     timestamptz NOT NULL
);

CREATE TABLE job_runs (
    name         text PRIMARY KEY,
    succeeded_at timestamptz NOT NULL
);
