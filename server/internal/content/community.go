package content

import (
	"bytes"
	"fmt"
	"os"
	"path/filepath"

	"go.yaml.in/yaml/v4"

	"canthus/internal/model"
)

type community struct {
	Forums []model.Forum
	Feeds  []model.Feed
}

// readCommunity reads forums.yaml and feeds.yaml in directory. Neither has to exist.
func readCommunity(directory string) (community, error) {
	var result community
	for _, fileName := range []string{"forums.yaml", "feeds.yaml"} {
		if err := ignoreMissingFile(readYAML(filepath.Join(directory, fileName), &result)); err != nil {
			return community{}, err
		}
	}
	return result, nil
}

func readYAML(path string, target any) error {
	data, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	if err := decoder.Decode(target); err != nil {
		return fmt.Errorf("parse %s: %w", path, err)
	}
	return nil
}
