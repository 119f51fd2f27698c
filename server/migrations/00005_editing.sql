-- +goose Up
CREATE TABLE contributions (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    item_id      text,
    base_version integer NOT NULL,
    base         jsonb,
    kind         text NOT NULL,
    title        text NOT NULL,
    summary      text NOT NULL,
    body_md      text NOT NULL,
    comment      text NOT NULL,
    state        text NOT NULL CHECK (state IN ('submitted', 'accepted', 'rejected')),
    editor_note  text NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX ON contributions (user_id, created_at, id);
CREATE INDEX ON contributions (created_at) WHERE state = 'submitted';

-- editor_id has no foreign key, because null marks a bundled version.
CREATE TABLE item_versions (
    item_id      text NOT NULL,
    version      integer NOT NULL,
    item         jsonb NOT NULL,
    is_withdrawn boolean NOT NULL,
    editor_id    uuid,
    PRIMARY KEY (item_id, version)
);

-- +goose Down
DROP TABLE item_versions, contributions;
