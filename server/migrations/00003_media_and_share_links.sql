-- +goose Up
CREATE TABLE media_items (
    id            text PRIMARY KEY,
    kind          text NOT NULL CHECK (kind IN ('audio', 'video')),
    title         text NOT NULL,
    summary       text NOT NULL,
    duration_sec  integer NOT NULL,
    byte_count    bigint NOT NULL,
    remote_key    text NOT NULL,
    thumbnail_key text,
    transcript    jsonb NOT NULL,
    position      integer NOT NULL,
    source        text NOT NULL CHECK (source IN ('bundle', 'editor')),
    is_deleted    boolean NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE TABLE share_links (
    token      text PRIMARY KEY,
    item_id    text NOT NULL,
    item_title text NOT NULL,
    creator_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON share_links (creator_id, expires_at);

-- +goose Down
DROP TABLE share_links, media_items;
