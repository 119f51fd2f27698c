package content

import (
	"fmt"
	"os"
	"path/filepath"

	"canthus/internal/model"
)

// readMediaItems returns the items of directory/media.json, which need not exist, and the paths of their files.
func readMediaItems(directory string) ([]model.MediaItem, []string, error) {
	items, err := readJSON[[]model.MediaItem](filepath.Join(directory, "media.json"))
	if err != nil {
		return nil, nil, ignoreMissingFile(err)
	}
	paths := make([]string, len(items))
	for index, item := range items {
		paths[index] = filepath.Join(directory, item.RemoteKey)
		info, err := os.Stat(paths[index])
		if err != nil {
			return nil, nil, fmt.Errorf("remoteKey of media item %q: %w", item.ID, err)
		}
		items[index].ByteCount = info.Size()
	}
	return items, paths, nil
}
