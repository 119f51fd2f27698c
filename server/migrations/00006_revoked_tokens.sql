-- +goose Up

-- A token that was signed out. Its row is needed only until the token expires.
CREATE TABLE revoked_tokens (
    id         uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE revoked_tokens;
