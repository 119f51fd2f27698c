-- +goose Up

-- A writer holds the lock on its counter's row until it commits, so revisions become visible in ascending order.
CREATE TABLE revision_counters (
    name     text PRIMARY KEY,
    revision bigint NOT NULL
);

CREATE TABLE reference_rows (
    collection text NOT NULL,
    id         text NOT NULL,
    document   jsonb NOT NULL,
    checksum   bytea NOT NULL,
    byte_count integer NOT NULL,
    source     text NOT NULL CHECK (source IN ('bundle', 'official', 'editor')),
    is_deleted boolean NOT NULL,
    revision   bigint NOT NULL UNIQUE,
    PRIMARY KEY (collection, id)
);

-- A sync cursor names its batch. A database restored from a backup reuses revisions, but never a batch id.
CREATE TABLE reference_batches (
    last_revision bigint PRIMARY KEY,
    id            uuid NOT NULL
);

-- +goose Down
DROP TABLE reference_batches, reference_rows, revision_counters;
