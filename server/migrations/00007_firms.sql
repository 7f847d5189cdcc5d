-- +goose Up
CREATE TABLE firm_warnings (
    id                        text PRIMARY KEY,
    title                     text NOT NULL,
    is_clone                  boolean NOT NULL,
    url                       text NOT NULL,
    contacts                  jsonb,
    genuine_reference_numbers jsonb,
    genuine_websites          jsonb,
    match_keys                jsonb,
    search_text               text NOT NULL,
    published_at              timestamptz,
    created_at                timestamptz NOT NULL
);

CREATE INDEX ON firm_warnings USING gin (match_keys jsonb_path_ops);
CREATE INDEX ON firm_warnings ((coalesce(published_at, created_at)));
