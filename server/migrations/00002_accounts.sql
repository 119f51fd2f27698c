-- +goose Up
CREATE TABLE users (
    id                 uuid PRIMARY KEY,
    email              text NOT NULL UNIQUE,
    display_name       text NOT NULL,
    profession         text NOT NULL,
    country            text NOT NULL,
    role               text NOT NULL CHECK (role IN ('user', 'editor')),
    has_accepted_rules boolean NOT NULL,
    is_suspended       boolean NOT NULL,
    created_at         timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
    email_digest  bytea PRIMARY KEY,
    code_digest   bytea NOT NULL,
    failure_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limit_windows (
    key_digest    bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE bookmarks (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    item_id    text NOT NULL,
    is_removed boolean NOT NULL,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, item_id)
);

CREATE TABLE applied_bookmark_changes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id      uuid NOT NULL,
    PRIMARY KEY (user_id, id)
);

-- A deleted run keeps its row, without entry.
CREATE TABLE runs (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id       uuid NOT NULL,
    entry    jsonb,
    revision bigint NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, revision)
);

CREATE TABLE feedback_messages (
    id          uuid PRIMARY KEY,
    user_id     uuid REFERENCES users ON DELETE CASCADE,
    text        text NOT NULL,
    app_version text NOT NULL,
    is_read     boolean NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON feedback_messages (user_id);
CREATE INDEX ON feedback_messages (created_at, id);

-- +goose Down
DROP TABLE feedback_messages, runs, applied_bookmark_changes, bookmarks, rate_limit_windows, sign_in_codes, users;
