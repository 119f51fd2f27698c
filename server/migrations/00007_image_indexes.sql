-- +goose Up

-- Each request for a content image looks up the items that use it.
CREATE INDEX reference_rows_media_keys ON reference_rows USING gin ((document -> 'mediaKeys')) WHERE collection = 'contentItems';
CREATE INDEX item_versions_media_keys ON item_versions USING gin ((item -> 'mediaKeys'));

-- +goose Down
DROP INDEX item_versions_media_keys, reference_rows_media_keys;
